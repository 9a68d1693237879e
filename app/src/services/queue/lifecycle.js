// Opens one person's queue when they sign in, and closes it, contents kept, when they leave.
import { watchOtherTabs } from '../otherTabs';
import { draining } from './drain';
import { prefixOf } from './format';
import { adoptStored, CLOSED, loadItems, useQueue } from './items';
import { settling } from './settle';

let stopWatchingTabs;

export async function openQueue(userId) {
  useQueue.setState({ ...CLOSED, userId });
  stopWatchingTabs = watchOtherTabs((storageKey, text) => {
    if (!storageKey.startsWith(prefixOf(userId))) return;
    adoptStored(storageKey, text);
    draining.soon();
  });
  await loadItems(userId);
  draining.soon();
}

export function closeQueue() {
  stopWatchingTabs();
  draining.reset();
  settling.reset();
  useQueue.setState(CLOSED);
}
