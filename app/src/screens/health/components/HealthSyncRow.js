// The way from logging by hand to health sync: to its switch while it is off, then to what it brought in.
import { useNavigation } from '@react-navigation/native';
import { HeartPulse } from '../../../components/icons';
import Row from '../../../components/Row';
import { useHealthSync } from '../../../stores/healthSync';

const INVITATION = {
  title: 'Use a watch or fitness app?',
  hint: 'Its workouts can log themselves',
  screen: 'Settings',
};
const RESULTS = { title: 'Synced workouts', hint: 'Already logged for you', screen: 'HealthWorkouts' };

export default function HealthSyncRow() {
  const navigation = useNavigation();
  const { screen, ...words } = useHealthSync((sync) => sync.on) ? RESULTS : INVITATION;
  return <Row icon={HeartPulse} tone="body" {...words} onPress={() => navigation.navigate(screen)} />;
}
