// Greets the person by name, with one line that fits where they stand.
import Heading from '../../../components/Heading';

function partOfDay() {
  const hour = new Date().getHours();
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

function encouragement({ xp, streak }) {
  if (xp === 0) return 'Tap Log to record your first activity.';
  return streak > 1 ? `${streak} days in a row. Keep it going.` : 'A few minutes for yourself all count.';
}

export default function Greeting({ me }) {
  const [firstName] = me.displayName.split(' ');
  return <Heading variant="title" title={`Good ${partOfDay()}, ${firstName}`} subtitle={encouragement(me)} />;
}
