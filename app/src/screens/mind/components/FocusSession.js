// A running focus timer. It is logged when it runs out, or when it is stopped late enough.
import { MINUTE_MS } from '@wellbeing/rules/days';
import { SESSION_MINUTES } from '@wellbeing/rules/limits';
import Button from '../../../components/Button';
import { Timer } from '../../../components/icons';
import ProgressRing from '../../../components/ProgressRing';
import Text from '../../../components/Text';
import { confirm } from '../../../stores/dialog';
import { colors } from '../../../theme';
import { pauseCountdown, resumeCountdown } from '../countdown';
import useCountdown from '../useCountdown';
import Immersed from './Immersed';
import TimeLeft from './TimeLeft';

const SHORTEST_MINUTES = SESSION_MINUTES.focus.min;

const STOP_EARLY_QUESTION = {
  title: 'Stop without logging?',
  message: `A focus session is logged from ${SHORTEST_MINUTES} minutes on.`,
  confirmLabel: 'Discard',
  cancelLabel: 'Keep going',
  destructive: true,
};

export default function FocusSession({ session, saving, onChange }) {
  const { paused, elapsedMs, secondsLeft } = useCountdown(session, saving.finish);
  const isLongEnough = elapsedMs >= SHORTEST_MINUTES * MINUTE_MS;

  async function stop() {
    if (isLongEnough) await saving.finish();
    else if (await confirm(STOP_EARLY_QUESTION)) await onChange(null);
  }

  return (
    <Immersed
      title="Focus"
      paused={paused}
      saving={saving}
      onPause={() => onChange(pauseCountdown(session))}
      onResume={() => onChange(resumeCountdown(session))}
      stopButton={<Button title={isLongEnough ? 'Stop and log' : 'Stop'} variant="outline" onPress={stop} />}
    >
      <ProgressRing
        onFill
        label="Session progress"
        percent={(100 * elapsedMs) / (session.minutes * MINUTE_MS)}
        size={200}
        stroke={4}
      >
        <Timer size={56} strokeWidth={1} color={colors.white} />
      </ProgressRing>
      <TimeLeft seconds={secondsLeft} />
      <Text variant="reading" align="center" color={colors.white}>
        {paused ? 'Paused' : 'The timer keeps going if you lock your phone.'}
      </Text>
    </Immersed>
  );
}
