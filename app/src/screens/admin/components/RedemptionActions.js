// The next step for one redemption, and the way to turn it down.
import Button from '../../../components/Button';
import { plural } from '../../../data/format';
import { useServerAction } from '../../../hooks/useServerAction';
import { confirm } from '../../../stores/dialog';
import { toast } from '../../../stores/toast';

const NEXT_STEPS = {
  pending: { status: 'approved', title: 'Approve' },
  approved: { status: 'fulfilled', title: 'Mark fulfilled' },
};

export default function RedemptionActions({ redemption }) {
  const { id, userName, rewardTitle, cost } = redemption;
  const next = NEXT_STEPS[redemption.status];
  const request = `${rewardTitle} for ${userName}`;
  const { run, busy } = useServerAction(
    (status) => ({ method: 'PATCH', path: `/redemptions/${id}`, body: { status } }),
    {
      refresh: ['/redemptions', '/rewards', '/home'],
    },
  );

  async function decide(status) {
    const { ok, error } = await run(status);
    if (ok) toast(`${request}: ${status}`);
    else toast(error.message, { tone: 'danger' });
  }

  async function reject() {
    const message = `They get their ${plural(cost, 'point')} back.`;
    if (await confirm({ title: `Reject ${request}?`, message, confirmLabel: 'Reject', destructive: true }))
      await decide('rejected');
  }

  return (
    <>
      <Button
        small
        variant="secondary"
        title={next.title}
        label={`${next.title}: ${request}`}
        disabled={busy}
        onPress={() => decide(next.status)}
      />
      <Button
        small
        variant="destructive"
        title="Reject"
        label={`Reject: ${request}`}
        disabled={busy}
        onPress={reject}
      />
    </>
  );
}
