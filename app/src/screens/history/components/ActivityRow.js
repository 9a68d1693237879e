// One activity in History.
import { useNavigation } from '@react-navigation/native';
import { activityType } from '@wellbeing/rules/catalogue';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import { Clock } from '../../../components/icons';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { amountOf, joinFacts } from '../../../data/activityText';
import { PILLARS } from '../../../data/pillars';
import { space } from '../../../theme';
import TypeIcon from '../../log/components/TypeIcon';
import { sourceOf } from '../sources';

export default function ActivityRow({ activity, units }) {
  const navigation = useNavigation();
  const { id, typeId, pillar, source, xp, buddy, pending } = activity;
  const facts = joinFacts(
    amountOf(activity, units) || PILLARS[pillar].name,
    buddy && 'Buddy',
    source === 'gps' && 'GPS',
  );

  return (
    <Card flush style={styles.card}>
      <Row
        leading={<TypeIcon typeId={typeId} />}
        title={activityType(typeId).name}
        hint={source === 'health' ? `${facts}\n${sourceOf(activity)}` : facts}
        trailing={
          <View style={styles.earned}>
            <Text variant="label" tone={pillar}>
              +{xp} XP
            </Text>
            {pending && <Pill label="Pending" icon={Clock} tone="warning" />}
          </View>
        }
        onPress={() => navigation.navigate('ActivityDetail', { id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.sm },
  earned: { alignItems: 'flex-end', gap: space.xs },
});
