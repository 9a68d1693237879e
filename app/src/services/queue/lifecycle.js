// Opens one person's queue when they sign in, and closes it, contents kept, when they leave.
import { watchOtherTabs } from '../otherTabs';
import { cancelBackoff, drain } from './drain';
import { prefixOf } from './format';
import { adoptStored, CLOSED, loadItems, useQueue } from './items';

let stopWatchingTabs;

export async function openQueue(userId) {
  useQueue.setState({ ...CLOSED, userId });
  stopWatchingTabs = watchOtherTabs((storageKey, text) => {
    if (!storageKey.startsWith(prefixOf(userId))) return;
    adoptStored(storageKey, text);
    drain();
  });
  await loadItems(userId);
  drain();
}

export function closeQueue() {
  stopWatchingTabs();
  cancelBackoff();
  useQueue.setState(CLOSED);
}
