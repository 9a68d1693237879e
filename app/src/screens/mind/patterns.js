// The breathing patterns, and where in one a session stands.
const breatheIn = (seconds) => ({ cue: 'Breathe in', seconds, fullness: 1 });
const breatheOut = (seconds) => ({ cue: 'Breathe out', seconds, fullness: 0 });
const hold = (seconds, fullness) => ({ cue: 'Hold', seconds, fullness });

// A phase's `fullness` says how full the lungs are at its end, from 0 to 1.
export const PATTERNS = {
  relax: {
    name: '4-7-8',
    title: 'Wind down',
    description: 'In for 4, hold for 7, out for 8. The long out-breath helps you let go of the day.',
    phases: [breatheIn(4), hold(7, 1), breatheOut(8)],
  },
  box: {
    name: 'Box 4-4-4-4',
    title: 'Steady yourself',
    description: 'In, hold, out and hold again, each for 4. An even rhythm before something that matters.',
    phases: [breatheIn(4), hold(4, 1), breatheOut(4), hold(4, 0)],
  },
};

// The phase under way, with the session's time at which it ends.
export function phaseAt({ phases }, elapsedMs) {
  const cycleMs = phases.reduce((sum, phase) => sum + phase.seconds * 1000, 0);
  let endsAtMs = elapsedMs - (elapsedMs % cycleMs);
  for (const phase of phases) {
    endsAtMs += phase.seconds * 1000;
    if (elapsedMs < endsAtMs) return { ...phase, endsAtMs };
  }
}
