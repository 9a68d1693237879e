// What couldn't sync: each refused item, with the items that are waiting for it.
import { useMemo } from 'react';
import { useQueue } from '../services/queue/items';
import { dependantsOf, refusedItems } from '../services/queue/order';

export function useSyncProblems() {
  const items = useQueue((queue) => queue.items);
  return useMemo(
    () => refusedItems(items).map((item) => ({ item, waiting: dependantsOf([item], items) })),
    [items],
  );
}
