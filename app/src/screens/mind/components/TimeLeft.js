// The countdown in large, light numerals.
import Text from '../../../components/Text';
import { formatClock } from '../../../data/format';
import { colors } from '../../../theme';

export default function TimeLeft({ seconds }) {
  const clock = formatClock(seconds);
  return (
    <Text variant="timer" role="timer" aria-label={`Time left: ${clock}`} color={colors.white}>
      {clock}
    </Text>
  );
}
