// Erases an activity's route, keeps the activity, and says how it went.
import { HOME } from '../services/cache';
import { toast } from '../stores/toast';
import { useServerAction } from './useServerAction';

export function useRouteEraser(activityId) {
  const { run, busy } = useServerAction(() => ({ method: 'DELETE', path: `/routes/${activityId}` }), {
    refresh: ['/activities', HOME],
  });

  async function erase() {
    const { error } = await run();
    if (error) toast(error.message, { tone: 'danger' });
    else toast('Route erased');
  }

  return { erase, busy };
}
