// The top of an activity's detail: what it was, when, where it came from, and its numbers.
import { activityType } from '@wellbeing/rules/catalogue';
import { StyleSheet, View } from 'react-native';
import Grid from '../../../components/Grid';
import Hero from '../../../components/Hero';
import { Clock, Users } from '../../../components/icons';
import Pill from '../../../components/Pill';
import StatTile from '../../../components/StatTile';
import Text from '../../../components/Text';
import { joinFacts, paceOf, splitUnit } from '../../../data/activityText';
import { formatDate, formatDistance, formatDuration, formatNumber } from '../../../data/format';
import { PILLARS } from '../../../data/pillars';
import { useUnits } from '../../../hooks/useUnits';
import { colors, layout, space } from '../../../theme';
import TypeIcon from '../../log/components/TypeIcon';
import { sourceOf } from '../sources';

// As the clock read where it happened. A typed entry, a journal entry and an answer have only a date.
const timeOf = ({ source, durationSec, startedAt }) =>
  source !== 'manual' && durationSec > 0 && startedAt.slice(11, 16);

export default function ActivityFacts({ activity }) {
  const units = useUnits();
  const { typeId, pillar, day, durationSec, distanceM, xp, buddy, pending } = activity;
  const pace = paceOf(activity, units);

  function tile(label, text) {
    const { figure, unit } = splitUnit(text);
    return <StatTile tone={pillar} label={label} value={figure} unit={unit} />;
  }

  return (
    <>
      <Hero tone={pillar} style={styles.hero}>
        <View style={layout.row}>
          <TypeIcon typeId={typeId} size={56} onFill />
          <View style={layout.grow}>
            <Text variant="title" color={colors.white}>
              {activityType(typeId).name}
            </Text>
            <Text color={colors.white}>
              {joinFacts(formatDate(day, 'EEEE d MMMM yyyy'), timeOf(activity))}
            </Text>
          </View>
        </View>
        <View style={layout.wrap}>
          <Pill onFill icon={PILLARS[pillar].icon} label={PILLARS[pillar].name} />
          <Pill onFill label={sourceOf(activity)} />
          {buddy && <Pill onFill icon={Users} label="Buddy workout" />}
          {pending && <Pill onFill icon={Clock} label="Pending" />}
        </View>
      </Hero>
      {durationSec > 0 && (
        <Grid>
          {tile('Duration', formatDuration(durationSec))}
          {distanceM > 0 && tile('Distance', formatDistance(distanceM, units))}
          {pace && tile(pace.label, pace.text)}
          {tile('Earned', `${formatNumber(xp)} XP`)}
        </Grid>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.lg },
});
