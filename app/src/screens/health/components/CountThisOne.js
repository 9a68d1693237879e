// Lets a copy count although the recording that it matches was deleted.
import Button from '../../../components/Button';
import { useServerAction } from '../../../hooks/useServerAction';
import { AFFECTED_PATHS } from '../../../services/activities';
import { HOME } from '../../../services/cache';
import { toast } from '../../../stores/toast';

export default function CountThisOne({ id }) {
  const { run, busy } = useServerAction(() => ({ method: 'POST', path: `/imports/${id}/count` }), {
    refresh: [HOME, ...AFFECTED_PATHS],
  });

  async function count() {
    const { ok, error } = await run();
    if (!ok) toast(error.message, { tone: 'danger' });
  }

  return <Button small variant="secondary" title="Count this one" busy={busy} onPress={count} />;
}
