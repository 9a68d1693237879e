// One workout from the health store, with what became of it.
import { useNavigation } from '@react-navigation/native';
import { activityType } from '@wellbeing/rules/catalogue';
import { dayOf } from '@wellbeing/rules/days';
import { appName } from '@wellbeing/rules/healthApps';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import Pill from '../../../components/Pill';
import Text from '../../../components/Text';
import { amountOf } from '../../../data/activityText';
import { formatDay } from '../../../data/format';
import { layout, space } from '../../../theme';
import TypeIcon from '../../log/components/TypeIcon';
import { fateOf } from '../fates';
import CountThisOne from './CountThisOne';

// The time on the clock where the workout happened.
const clockTimeOf = (instant) => instant.slice(11, 16);

export default function WorkoutCard({ workout, units }) {
  const navigation = useNavigation();
  const { id, typeId, status, startedAt, origin } = workout;
  const { label, tone, why } = fateOf(workout);

  return (
    <Card
      style={styles.card}
      onPress={status === 'counted' ? () => navigation.navigate('ActivityDetail', { id }) : undefined}
    >
      <View style={layout.row}>
        <TypeIcon typeId={typeId} />
        <View style={layout.grow}>
          <View style={styles.ends}>
            <Text variant="strong" weight="500" style={styles.name}>
              {activityType(typeId).name}
            </Text>
            <Pill label={label} tone={tone} />
          </View>
          <Text variant="caption">{amountOf(workout, units)}</Text>
          <View style={styles.ends}>
            <Text variant="caption">{`${formatDay(dayOf(startedAt))}, ${clockTimeOf(startedAt)}`}</Text>
            <Text variant="caption">From {appName(origin)}</Text>
          </View>
        </View>
      </View>
      {why ? <Text>{why}</Text> : null}
      {status === 'copy-of-deleted' && <CountThisOne id={id} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg },
  ends: { ...layout.wrap, justifyContent: 'space-between', rowGap: 0 },
  name: { flexShrink: 1 },
});
