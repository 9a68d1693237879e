// One item by its key: `state` is queued, applied (with `reply`) or refused (with `error`).
import { useQueue } from '../services/queue/items';

// Undefined for an item that was discarded, or applied before the app last started.
export const useQueueResult = (key) =>
  useQueue(({ items, finished }) => [...items, ...finished].find((item) => item.key === key));
