// "I did this with someone", offered while the person is in a running challenge.
import { localDay } from '@wellbeing/rules/days';
import { useState } from 'react';
import Card from '../../../components/Card';
import { Users } from '../../../components/icons';
import SwitchRow from '../../../components/SwitchRow';
import { useHome } from '../../../hooks/useHome';

export default function BuddySwitch({ value, onChange }) {
  const challenges = useHome().data?.challenges ?? [];
  // One that is already on can always be turned off.
  const [wasOn] = useState(value);
  // Judged by date, since a copy kept offline may be from before the start.
  const today = localDay(new Date());
  const isInChallenge = challenges.some(
    ({ mine, startsAt, endsAt }) => mine && startsAt <= today && today <= endsAt,
  );
  if (!wasOn && !isInChallenge) return null;

  return (
    <Card flush>
      <SwitchRow
        icon={Users}
        title="Buddy workout"
        hint="Done with someone? Its minutes count double in challenges."
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
