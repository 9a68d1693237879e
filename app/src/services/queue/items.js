// The signed-in person's queue in memory, always written to the device first.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { updateMe } from '../cache';
import { entriesUnder } from '../storage';
import { deleteFile } from './files';
import { decodeItem, encodeItem, prefixOf, storageKeyOf } from './format';

// `items` are in sending order. `finished` holds the latest applied items that fetched data now shows.
export const CLOSED = { userId: null, items: [], finished: [], unreadable: false };
export const useQueue = create(() => CLOSED);

const inOrder = (items) => items.sort((a, b) => a.position - b.position || (a.key < b.key ? -1 : 1));
const others = (key) => useQueue.getState().items.filter((item) => item.key !== key);

export const isOpenFor = ({ userId }) => useQueue.getState().userId === userId;

export const findItem = (key) => useQueue.getState().items.find((item) => item.key === key);

export function remember(item) {
  if (!isOpenFor(item)) return;
  // In the same breath as the item stops being pending, so that its XP is never shown twice or not at all.
  if (item.reply?.me && findItem(item.key)?.state !== 'applied') updateMe(item.reply.me);
  useQueue.setState({ items: inOrder([...others(item.key), item]) });
}

// Takes in what storage holds under a key, which another tab may have changed.
export function adoptStored(storageKey, text) {
  if (text !== null) return remember(decodeItem(storageKey, text));
  const item = findItem(storageKey.split('/')[2]);
  // An applied item stays in view until this tab's own data has it.
  if (item && item.state !== 'applied') useQueue.setState({ items: others(item.key) });
}

export async function rereadItem(item) {
  const text = await AsyncStorage.getItem(storageKeyOf(item));
  if (findItem(item.key) === item) adoptStored(storageKeyOf(item), text);
  return findItem(item.key);
}

export async function loadItems(userId) {
  try {
    const stored = (await entriesUnder(prefixOf(userId))).map(([key, text]) => decodeItem(key, text));
    if (!isOpenFor({ userId })) return;
    const unseen = stored.filter(({ key }) => !findItem(key));
    useQueue.setState(({ items }) => ({ items: inOrder([...items, ...unseen]), unreadable: false }));
  } catch {
    if (isOpenFor({ userId })) useQueue.setState({ unreadable: true });
  }
}

export async function saveItem(item) {
  await AsyncStorage.setItem(storageKeyOf(item), encodeItem(item));
  remember(item);
}

export async function eraseItems(items) {
  if (items.length === 0) return;
  await AsyncStorage.multiRemove(items.map(storageKeyOf));
  const keys = new Set(items.map((item) => item.key));
  useQueue.setState((queue) => ({ items: queue.items.filter((item) => !keys.has(item.key)) }));
  await Promise.allSettled(items.filter((item) => item.file).map((item) => deleteFile(item.file.name)));
}
