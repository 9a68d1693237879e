// The pending items of one kind, or of all kinds, oldest first. Merge them into fetched data by record id.
import { useShallow } from 'zustand/react/shallow';
import { pendingItems } from '../services/queue';
import { useQueue } from '../services/queue/items';

export const useQueued = (kind) => useQueue(useShallow((queue) => pendingItems(kind, queue)));
