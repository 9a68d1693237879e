// How things stand between this device and the server.
import { useEffect, useState } from 'react';
import { useConnection } from '../services/connection';
import { pendingItems } from '../services/queue';
import { useQueue } from '../services/queue/items';

// A save that goes straight through shouldn't flash a banner.
const NOTICEABLE_MS = 1500;

export function useSyncState() {
  const { online, reachable } = useConnection();
  const unreadable = useQueue((queue) => queue.unreadable);
  const pending = useQueue(
    (queue) => pendingItems(null, queue).filter(({ state }) => state === 'queued').length,
  );
  const isWaiting = pending > 0;
  const [delayed, setDelayed] = useState(false);

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setDelayed(true), NOTICEABLE_MS);
    return () => {
      clearTimeout(timer);
      setDelayed(false);
    };
  }, [isWaiting]);

  return { online, reachable, unreadable, pending, delayed: delayed && isWaiting };
}
