// The way from typing an activity to recording it live.
import { useNavigation } from '@react-navigation/native';
import { MapPin } from '../../../components/icons';
import Row from '../../../components/Row';

export default function GpsRow({ typeId }) {
  const navigation = useNavigation();
  return (
    <Row
      icon={MapPin}
      title="Record with GPS"
      hint="A live map, distance and pace"
      onPress={() => navigation.navigate('GpsRecord', typeId && { typeId })}
    />
  );
}
