// A running breathing exercise. It is logged when it completes.
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useFinish } from '../../../hooks/useFinish';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import { pauseCountdown, resumeCountdown, saveCountdown } from '../countdown';
import { phaseAt } from '../patterns';
import useCountdown from '../useCountdown';
import BreathingCircle from './BreathingCircle';
import Immersed from './Immersed';
import TimeLeft from './TimeLeft';

const LEAVE_QUESTION = {
  title: 'End this session?',
  message: 'Only a completed session is logged.',
  confirmLabel: 'End session',
  cancelLabel: 'Keep breathing',
};

export default function BreathingSession({ pattern, session, onChange }) {
  const allowLeaving = useLeaveGuard(true, LEAVE_QUESTION);
  const saving = useFinish(async () => {
    const key = await saveCountdown(session);
    allowLeaving();
    return key;
  });
  const { paused, elapsedMs, secondsLeft } = useCountdown(session, saving.finish);
  const phase = phaseAt(pattern, elapsedMs);

  // Nobody can follow the circle on a locked phone, so that time is not practice.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') onChange(pauseCountdown);
    });
    return () => subscription.remove();
  }, [onChange]);

  return (
    <Immersed
      close
      title={pattern.title}
      paused={paused}
      saving={saving}
      onPause={() => onChange(pauseCountdown)}
      onResume={() => onChange(resumeCountdown)}
    >
      <BreathingCircle phase={phase} msLeft={phase.endsAtMs - elapsedMs} paused={paused} />
      <TimeLeft seconds={secondsLeft} />
    </Immersed>
  );
}
