// Steps from month to month, and shows each pillar's total in it.
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import { ChevronLeft, ChevronRight } from '../../../components/icons';
import StatTile from '../../../components/StatTile';
import Text from '../../../components/Text';
import { joinFacts } from '../../../data/activityText';
import { formatMonth, formatNumber, plural } from '../../../data/format';
import { layout, radius, space } from '../../../theme';
import { monthAfter, monthBefore } from '../months';

const TILES = [
  { tone: 'body', total: 'bodyMinutes', label: 'Body minutes' },
  { tone: 'mind', total: 'mindMinutes', label: 'Mind minutes' },
  { tone: 'spirit', total: 'spiritEntries', label: 'Spirit entries' },
];

const summaryOf = ({ activities, answers, xp }) =>
  joinFacts(plural(activities + answers, 'activity', 'activities'), `${formatNumber(xp)} XP`);

export default function MonthCard({ month, totals, isLatest, onChange }) {
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => onChange(monthBefore(month))} />
        <View aria-live="polite" style={layout.grow}>
          <Text variant="strong" align="center">
            {formatMonth(month)}
          </Text>
          <Text variant="caption" align="center">
            {totals ? summaryOf(totals) : '–'}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          disabled={isLatest}
          onPress={() => onChange(monthAfter(month))}
        />
      </View>
      <View style={styles.tiles}>
        {TILES.map(({ tone, total, label }) => (
          <View key={tone} style={layout.grow}>
            <StatTile tinted tone={tone} label={label} value={totals ? formatNumber(totals[total]) : '–'} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, borderRadius: radius.large },
  tiles: { flexDirection: 'row', gap: space.sm },
});
