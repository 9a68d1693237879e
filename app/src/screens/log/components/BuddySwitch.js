// "I did this with someone", offered while the person is in a running challenge.
import { useState } from 'react';
import Card from '../../../components/Card';
import { Users } from '../../../components/icons';
import SwitchRow from '../../../components/SwitchRow';
import { useHome } from '../../../hooks/useHome';

export default function BuddySwitch({ value, onChange }) {
  const challenges = useHome().data?.challenges ?? [];
  // One that is already on can always be turned off.
  const [wasOn] = useState(value);
  if (!wasOn && !challenges.some(({ phase, mine }) => phase === 'running' && mine)) return null;

  return (
    <Card flush>
      <SwitchRow
        icon={Users}
        title="Buddy workout"
        hint="Done with someone? The minutes count double in challenges. XP stays the same."
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
