// One workout from the health store, with what became of it.
import { useNavigation } from '@react-navigation/native';
import { activityType } from '@wellbeing/rules/catalogue';
import { dayOf } from '@wellbeing/rules/days';
import { appName } from '@wellbeing/rules/healthApps';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import Pill from '../../../components/Pill';
import Text from '../../../components/Text';
import { formatDay, formatDistance, formatDuration } from '../../../data/format';
import { layout, space } from '../../../theme';
import TypeIcon from '../../log/components/TypeIcon';
import { fateOf } from '../fates';
import CountThisOne from './CountThisOne';

// The time on the clock where the workout happened.
const clockTimeOf = (instant) => instant.slice(11, 16);

export default function WorkoutCard({ workout, units }) {
  const navigation = useNavigation();
  const { id, typeId, status, startedAt, durationSec, distanceM, origin } = workout;
  const { label, tone, why } = fateOf(workout);
  const facts = [
    `${formatDay(dayOf(startedAt))}, ${clockTimeOf(startedAt)}`,
    formatDuration(durationSec),
    distanceM && formatDistance(distanceM, units),
  ];

  return (
    <Card
      style={styles.card}
      onPress={status === 'counted' ? () => navigation.navigate('ActivityDetail', { id }) : undefined}
    >
      <View style={layout.row}>
        <TypeIcon typeId={typeId} />
        <View style={layout.grow}>
          <View style={styles.top}>
            <Text variant="strong" style={layout.grow}>
              {activityType(typeId).name}
            </Text>
            <Pill label={label} tone={tone} />
          </View>
          <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
          <Text variant="caption">From {appName(origin)}</Text>
        </View>
      </View>
      {why ? <Text>{why}</Text> : null}
      {status === 'copy-of-deleted' && <CountThisOne id={id} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg },
  top: { ...layout.row, gap: space.sm },
});
