// For someone who has joined: whether they are on the boards, and leaving.
import { LogOut } from '../../../components/icons';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { confirm } from '../../../stores/dialog';
import { toast } from '../../../stores/toast';
import { useChallengeAction } from '../hooks/useChallengeAction';
import PrivacySwitch from './PrivacySwitch';

export default function TakingPart({ challenge: { id, title, phase, mine } }) {
  const { run, busy } = useChallengeAction((verb, body) => ({
    method: 'POST',
    path: `/challenges/${id}/${verb}`,
    body,
  }));

  async function send(verb, body) {
    const { error } = await run(verb, body);
    if (error) toast(error.message, { tone: 'danger' });
  }

  async function leave() {
    const wayBack =
      phase === 'provisional'
        ? "It has ended, so you can't rejoin."
        : 'Rejoin before it ends and your progress comes back.';
    const confirmed = await confirm({
      title: `Leave ${title}?`,
      message: `You come off its leaderboards. ${wayBack}`,
      confirmLabel: 'Leave',
      destructive: true,
    });
    if (confirmed) await send('leave');
  }

  return (
    <Section title="Taking part">
      <PrivacySwitch
        value={mine.private}
        disabled={busy}
        onChange={(value) => send('join', { private: value })}
      />
      <Row
        icon={LogOut}
        tone="danger"
        title="Leave the challenge"
        trailing={false}
        disabled={busy}
        onPress={leave}
      />
    </Section>
  );
}
