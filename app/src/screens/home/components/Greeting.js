// Greets the person by name, with one line on how today stands.
import { localDay } from '@wellbeing/rules/days';
import { totalsOf } from '@wellbeing/rules/totals';
import Heading from '../../../components/Heading';
import { formatMinutes, formatNumber } from '../../../data/format';
import { useActivitiesOn } from '../../../hooks/useActivities';

function partOfDay() {
  const hour = new Date().getHours();
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

function soFarToday({ bodyMinutes, mindMinutes, xp }) {
  const minutes = bodyMinutes + mindMinutes;
  const earned = `${formatNumber(xp)} XP so far today.`;
  return minutes > 0 ? `${formatMinutes(minutes)} and ${earned}` : earned;
}

function encouragement({ xp, streak }) {
  if (xp === 0) return 'Tap Log to record your first activity.';
  return streak > 0 ? 'Log anything today to keep your streak.' : 'Log anything today to start a new streak.';
}

export default function Greeting({ me }) {
  const today = useActivitiesOn(localDay(new Date()));
  const [firstName] = me.displayName.split(' ');
  return (
    <Heading
      variant="title"
      title={`Good ${partOfDay()}, ${firstName}`}
      subtitle={today.length > 0 ? soFarToday(totalsOf(today)) : encouragement(me)}
    />
  );
}
