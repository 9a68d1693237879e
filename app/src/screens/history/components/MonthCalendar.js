// A month's days, each with a dot for every pillar that it had. Choosing one lists its activities.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { formatDate } from '../../../data/format';
import { PILLARS } from '../../../data/pillars';
import { colors, layout, radius, sizes, space, tones } from '../../../theme';
import { weeksOf } from '../months';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
// Any narrower, and seven days at a thumb's width each need the page's margins too.
const ROOMY_WIDTH = WEEKDAYS.length * sizes.target + 2 * (space.xl + space.sm);

export default function MonthCalendar({ month, today, pillarsOn, chosenDay, onChoose }) {
  const isNarrow = useWindowDimensions().width < ROOMY_WIDTH;

  function dayCell(day) {
    const pillars = pillarsOn(day);
    const isChosen = day === chosenDay;
    const marks = pillars.map((pillar) => PILLARS[pillar].name).join(', ') || 'nothing logged';
    const ink = pillars.length > 0 ? colors.heading : colors.hint;
    return (
      <Touchable
        key={day}
        role="radio"
        aria-checked={isChosen}
        label={`${formatDate(day, 'EEEE d MMMM')}: ${marks}`}
        disabled={day > today}
        style={[styles.cell, styles.day, day === today && styles.today, isChosen && styles.chosen]}
        onPress={() => onChoose(isChosen ? null : day)}
      >
        <Text
          maxFontSizeMultiplier={1.6}
          weight={pillars.length > 0 ? '700' : '400'}
          color={isChosen ? colors.brand : ink}
        >
          {Number(day.slice(-2))}
        </Text>
        <View style={styles.dots}>
          {pillars.map((pillar) => (
            <View key={pillar} style={[styles.dot, { backgroundColor: tones[pillar].ink }]} />
          ))}
        </View>
      </Touchable>
    );
  }

  return (
    <Card role="radiogroup" aria-label="Days" style={[styles.card, isNarrow && styles.wideCard]}>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((name) => (
          <Text
            key={name}
            variant="tiny"
            maxFontSizeMultiplier={1.4}
            align="center"
            style={[styles.cell, styles.weekday]}
          >
            {name}
          </Text>
        ))}
      </View>
      {weeksOf(month).map((week) => (
        <View key={week.join()} style={styles.week}>
          {week.map((day, weekday) => (day ? dayCell(day) : <View key={weekday} style={styles.cell} />))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.sm },
  wideCard: { marginHorizontal: 6 - space.xl, paddingHorizontal: 0 },
  week: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0 },
  weekday: { paddingVertical: space.sm },
  day: { ...layout.centred, minHeight: 48, gap: 2, borderRadius: radius.field },
  today: { boxShadow: `inset 0 0 0 1px ${colors.brand}` },
  chosen: { backgroundColor: tones.brand.tint },
  dots: { flexDirection: 'row', gap: 3, height: 6 },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
});
