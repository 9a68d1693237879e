// Sends the queue in order, one item at a time, and backs off while that fails.
import { useConnection } from '../connection';
import { inOneTab } from '../otherTabs';
import { loadItems, rereadItem, useQueue } from './items';
import { nextToSend } from './order';
import { sendItem, waitAskedFor } from './send';
import { settleApplied } from './settle';

const FIRST_BACKOFF_MS = 2000;
const LONGEST_BACKOFF_MS = 60_000;

let running = null;
let wanted = false;
let setbacks = 0;
let timer = null;

const upNext = () => nextToSend(useQueue.getState().items);

// Says whether it got to the end.
async function sendAll() {
  while (upNext()) {
    const item = await rereadItem(upNext());
    if (!item || item !== upNext()) continue;
    if (waitAskedFor(item) > 0 || !(await sendItem(item))) return false;
    setbacks = 0;
  }
  return true;
}

async function drainOnce() {
  const { userId, unreadable } = useQueue.getState();
  if (unreadable) await loadItems(userId);
  // Sending only the items that are known could put them out of order.
  if (useQueue.getState().unreadable) return false;
  if (!useConnection.getState().online) return true;
  const sent = await inOneTab('queue', sendAll);
  if (sent) return settleApplied();
  await settleApplied();
  return false;
}

function backOff() {
  const ceiling = Math.min(LONGEST_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** setbacks);
  const jittered = ceiling * (0.5 + Math.random() / 2);
  setbacks += 1;
  timer = setTimeout(drainNow, Math.max(jittered, waitAskedFor(upNext() ?? {})));
}

async function run() {
  while (wanted && useQueue.getState().userId) {
    wanted = false;
    const { userId } = useQueue.getState();
    // What throws here is storage, and the item is then still on the device as it was.
    const done = await drainOnce().catch(() => false);
    if (!done && useQueue.getState().userId === userId) return backOff();
  }
}

// Sends what is waiting, unless the queue is backing off. Resolves when it has stopped.
export function drain() {
  wanted = true;
  if (timer) return Promise.resolve();
  running ??= run().finally(() => {
    running = null;
    if (wanted && !timer && useQueue.getState().userId) drain();
  });
  return running;
}

export function cancelBackoff() {
  clearTimeout(timer);
  timer = null;
}

// Cuts a backoff short, though never a wait that the server asked for.
export function drainNow() {
  cancelBackoff();
  return drain();
}
