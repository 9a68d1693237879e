// Asks before redeeming a reward, and says how it went.
import { plural } from '../../data/format';
import { useServerAction } from '../../hooks/useServerAction';
import { HOME, refresh } from '../../services/cache';
import { confirm } from '../../stores/dialog';
import { toast } from '../../stores/toast';

export const REWARD_PATHS = [HOME, '/rewards', '/redemptions'];

export function useRedeem({ id, title, cost }, onRedeemed) {
  const { run, busy } = useServerAction(
    () => ({ method: 'POST', path: '/redemptions', body: { rewardId: id, cost } }),
    { refresh: REWARD_PATHS },
  );

  async function redeem() {
    const message = `This holds ${plural(cost, 'point')}, which you get back if the request is rejected.`;
    if (!(await confirm({ title: `Redeem ${title}?`, message, confirmLabel: 'Redeem' }))) return;

    const { ok, error } = await run();
    if (ok) {
      toast(`You asked for ${title}`);
      onRedeemed();
      return;
    }
    // A refusal means that the cost, the stock or the balance on screen is out of date.
    if (error.refused) refresh(REWARD_PATHS);
    await confirm({
      title: "Couldn't redeem",
      message: error.message,
      confirmLabel: 'OK',
      cancelLabel: null,
    });
  }

  return { redeem, busy };
}
