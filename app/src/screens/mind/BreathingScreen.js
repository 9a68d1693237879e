// Guided breathing: the choice of a pattern and a length, then the exercise.
import { useState } from 'react';
import SegmentedControl from '../../components/SegmentedControl';
import BreathingSession from './components/BreathingSession';
import PracticeSetup from './components/PracticeSetup';
import { startCountdown } from './countdown';
import { PATTERNS } from './patterns';

const CHOICES = Object.entries(PATTERNS).map(([value, { name }]) => ({ value, label: name }));

export default function BreathingScreen() {
  const [patternId, setPatternId] = useState(CHOICES[0].value);
  const [session, setSession] = useState(null);
  const pattern = PATTERNS[patternId];

  if (session) return <BreathingSession pattern={pattern} session={session} onChange={setSession} />;
  return (
    <PracticeSetup
      typeId="breathing"
      title={pattern.title}
      description={pattern.description}
      usualMinutes={[1, 3, 5]}
      onStart={(minutes) => setSession(startCountdown('breathing', minutes))}
    >
      <SegmentedControl label="Pattern" options={CHOICES} value={patternId} onChange={setPatternId} />
    </PracticeSetup>
  );
}
