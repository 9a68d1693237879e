// Sends the queue in order, one item at a time, and backs off while that fails.
import { useConnection } from '../connection';
import { inOneTab } from '../otherTabs';
import { isOpenFor, loadItems, rereadItem, useQueue } from './items';
import { nextToSend } from './order';
import { retrying } from './retrying';
import { sendItem, waitAskedFor } from './send';
import { settling } from './settle';

const upNext = () => nextToSend(useQueue.getState().items);

// Says whether it got to the end.
async function sendAll() {
  while (upNext()) {
    const item = await rereadItem(upNext());
    if (!item || item !== upNext()) continue;
    if (waitAskedFor(item) > 0) return false;
    if (await sendItem(item)) draining.reset();
    else if (isOpenFor(item)) return false;
  }
  return true;
}

// What throws here is storage, and the item is then still on the device as it was.
async function drain() {
  const { userId, unreadable } = useQueue.getState();
  if (unreadable) await loadItems(userId);
  // Sending only the items that are known could put them out of order.
  if (useQueue.getState().unreadable) return false;
  if (!useConnection.getState().online) return true;
  const finished = await inOneTab('queue', sendAll);
  settling.now();
  return finished;
}

export const draining = retrying(drain, () => waitAskedFor(upNext() ?? {}));
