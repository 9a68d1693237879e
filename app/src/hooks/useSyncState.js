// How things stand between this device and the server.
import { useConnection } from '../services/connection';
import { pendingItems } from '../services/queue';
import { useQueue } from '../services/queue/items';

export function useSyncState() {
  const { online, reachable } = useConnection();
  const unreadable = useQueue((queue) => queue.unreadable);
  const pending = useQueue(
    (queue) => pendingItems(null, queue).filter(({ state }) => state === 'queued').length,
  );
  return { online, reachable, unreadable, pending };
}
