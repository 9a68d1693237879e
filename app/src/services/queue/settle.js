// Lets applied items go, once fetched data shows them and whoever asked for their replies has had them.
import { HOME, refresh } from '../cache';
import { eraseItems, isOpenFor, useQueue } from './items';
import { retrying } from './retrying';

const FINISHED_KEPT = 50;

export const replyListeners = new Map();

export const isFinished = (item, finished = useQueue.getState().finished) =>
  finished.some(({ key }) => key === item.key);

async function deliver(item) {
  const listener = replyListeners.get(item.kind);
  if (!listener || !isOpenFor(item)) return false;
  try {
    await listener(item);
    return true;
  } catch {
    return false;
  }
}

// One refresh covers every item applied so far. Says whether it got through.
async function settleApplied() {
  const applied = useQueue.getState().items.filter((item) => item.state === 'applied');
  const unshown = applied.filter((item) => !isFinished(item));
  if (unshown.length > 0) {
    const prefixes = new Set([HOME, ...unshown.flatMap((item) => item.refresh)]);
    const refreshed = await refresh([...prefixes]);
    if (!isOpenFor(unshown[0])) return true;
    if (!refreshed) return false;
    useQueue.setState(({ finished }) => ({ finished: [...finished, ...unshown].slice(-FINISHED_KEPT) }));
  }

  await eraseItems(applied.filter((item) => !item.notify));
  for (const item of applied.filter(({ notify }) => notify)) {
    if (await deliver(item)) await eraseItems([item]);
  }
  return true;
}

// Apart from sending, so that a slow read never holds up a write.
export const settling = retrying(settleApplied);
