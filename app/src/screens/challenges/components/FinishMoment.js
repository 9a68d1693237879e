// Celebrates a finished challenge, once across all of the person's devices.
import { useIsFocused } from '@react-navigation/native';
import { FINISHED } from '@wellbeing/rules/challenges/progress';
import { useState } from 'react';
import Celebration from '../../../components/Celebration';
import { useServerAction } from '../../../hooks/useServerAction';
import { activeDaysText } from '../ranks';

// The last task can finish a challenge with no active day at all.
function praiseFor({ title, phase, mine }) {
  const effort = mine.activeDays > 0 ? ` in ${activeDaysText(mine.activeDays)}` : '';
  const onward =
    phase === 'running' && effort && !mine.private ? ' More active days can still lift your rank.' : '';
  return `You met every target of “${title}”${effort}.${onward}`;
}

export default function FinishMoment({ challenge }) {
  const { id, mine } = challenge;
  const isFocused = useIsFocused();
  const [isClosed, setClosed] = useState(false);
  const path = `/challenges/${id}`;
  const { run } = useServerAction(() => ({ method: 'POST', path: `${path}/finish-seen` }), {
    refresh: [path],
  });
  if (mine.progress < FINISHED || mine.finishSeen || isClosed || !isFocused) return null;

  // If the server doesn't hear of it, the worst that follows is a second celebration.
  function close() {
    setClosed(true);
    run();
  }

  return <Celebration title="You finished!" message={praiseFor(challenge)} onClose={close} />;
}
