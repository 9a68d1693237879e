// Steps from month to month, and shows each pillar's total in it.
import { monthAfter } from '@wellbeing/rules/days';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import { ChevronDown, ChevronLeft, ChevronRight } from '../../../components/icons';
import StatTile from '../../../components/StatTile';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { joinFacts } from '../../../data/activityText';
import { formatMonth, formatNumber, plural } from '../../../data/format';
import { colors, layout, radius, space } from '../../../theme';
import { monthBefore } from '../months';
import MonthPicker from './MonthPicker';

const TILES = [
  { tone: 'body', total: 'bodyMinutes', label: 'Body minutes' },
  { tone: 'mind', total: 'mindMinutes', label: 'Mind minutes' },
  { tone: 'spirit', total: 'spiritEntries', label: 'Spirit entries' },
];

const summaryOf = ({ activities, answers, xp }) =>
  joinFacts(plural(activities + answers, 'activity', 'activities'), `${formatNumber(xp)} XP`);

export default function MonthCard({ month, totals, latestMonth, onChange }) {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Card style={styles.card}>
      <View style={styles.stepper}>
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => onChange(monthBefore(month))} />
        <Touchable
          accessibilityHint="Choose a month"
          style={[layout.grow, layout.centred]}
          onPress={() => setIsPicking(true)}
        >
          <View aria-live="polite" style={styles.name}>
            <Text variant="strong" align="center" style={styles.month}>
              {formatMonth(month)}
            </Text>
            <ChevronDown size={16} color={colors.hint} />
          </View>
          <Text variant="caption" align="center">
            {totals ? summaryOf(totals) : '–'}
          </Text>
        </Touchable>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          disabled={month === latestMonth}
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
      {isPicking && (
        <MonthPicker
          value={month}
          latest={latestMonth}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, borderRadius: radius.large },
  stepper: { ...layout.row, gap: 0 },
  name: { ...layout.row, gap: space.xs },
  month: { flexShrink: 1 },
  tiles: { flexDirection: 'row', gap: space.sm },
});
