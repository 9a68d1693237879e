// The time, the distance, and the pace or speed of a recording.
import { activityType } from '@wellbeing/rules/catalogue';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import StatTile from '../../../components/StatTile';
import Text from '../../../components/Text';
import { formatClock, formatDistance, formatPace, formatSpeed } from '../../../data/format';
import { useUnits } from '../../../hooks/useUnits';
import { layout, space } from '../../../theme';

// Over the first few steps, a pace is mostly the time that it took to find the signal.
const SHORTEST_FOR_PACE_M = 20;

export default function RecordingNumbers({ typeId, durationSec, distanceM }) {
  const units = useUnits();
  const showsSpeed = activityType(typeId).pace === 'speed';
  const formatRate = showsSpeed ? formatSpeed : formatPace;
  const figures = {
    Distance: formatDistance(distanceM, units),
    [showsSpeed ? 'Average speed' : 'Average pace']:
      distanceM < SHORTEST_FOR_PACE_M ? formatRate(0, 0, units) : formatRate(durationSec, distanceM, units),
  };

  return (
    <Card style={styles.card}>
      <View accessible role="timer" aria-label={`Time: ${formatClock(durationSec)}`} style={layout.centred}>
        <Text variant="score">{formatClock(durationSec)}</Text>
        <Text variant="caption">Time</Text>
      </View>
      <View style={styles.figures}>
        {Object.entries(figures).map(([label, figure]) => {
          const [value, unit] = figure.split(' ');
          return (
            <View key={label} style={layout.grow}>
              <StatTile tinted tone="body" label={label} value={value} unit={unit} />
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  figures: { flexDirection: 'row', gap: space.md },
});
