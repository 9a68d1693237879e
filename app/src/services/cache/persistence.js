// Keeps a bounded copy of the cache on the device, one key per path, so that the app opens with no connection.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { entriesUnder, keysUnder } from '../storage';
import { HOME, isPaged, queryClient } from './index';

const ROOT = 'cache/';
const FORMAT = 1;
// Android gives AsyncStorage 6 MB in all, and the queue must always find room.
const MAX_TOTAL_CHARACTERS = 1_000_000;
const MAX_ENTRY_CHARACTERS = 200_000;
const MAX_ENTRIES = 100;

// The cache is only a copy: when storage fails, the app carries on from the server.
const ignore = () => {};

const firstPage = ({ pages, pageParams }) => ({
  pages: pages.slice(0, 1),
  pageParams: pageParams.slice(0, 1),
});

function parseEntry([key, text]) {
  try {
    return { ...JSON.parse(text), key, size: text.length };
  } catch {
    return { key };
  }
}

// Puts the person's saved replies into the cache, marked as out of date. Gives their sizes, oldest first.
export async function restoreCache(userId) {
  const entries = (await entriesUnder(`${ROOT}${userId}/`).catch(() => [])).map(parseEntry);
  const sizes = new Map();
  for (const entry of entries.sort((a, b) => a.fetchedAt - b.fetchedAt)) {
    if (entry.format === FORMAT) {
      queryClient.setQueryData(entry.queryKey, entry.data, { updatedAt: entry.fetchedAt });
      sizes.set(entry.key, entry.size);
    } else {
      AsyncStorage.removeItem(entry.key).catch(ignore);
    }
  }
  queryClient.invalidateQueries({ refetchType: 'none' });
  return sizes;
}

// Saves each reply from now on, dropping the oldest to stay in bounds. Gives a function that stops it.
export function persistCache(userId, sizes) {
  const keyOf = (queryKey) => `${ROOT}${userId}${queryKey.join('#')}`;
  const totalSize = () => [...sizes.values()].reduce((total, size) => total + size, 0);

  function drop(key) {
    if (sizes.delete(key)) AsyncStorage.removeItem(key).catch(ignore);
  }

  function save(query) {
    const { queryKey, state } = query;
    const key = keyOf(queryKey);
    const data = isPaged(query) ? firstPage(state.data) : state.data;
    const text = JSON.stringify({ format: FORMAT, queryKey, fetchedAt: state.dataUpdatedAt, data });
    if (text.length > MAX_ENTRY_CHARACTERS) return drop(key);

    sizes.delete(key);
    sizes.set(key, text.length);
    for (const oldest of sizes.keys()) {
      if (sizes.size <= MAX_ENTRIES && totalSize() <= MAX_TOTAL_CHARACTERS) break;
      if (oldest !== keyOf([HOME])) drop(oldest);
    }
    AsyncStorage.setItem(key, text).catch(ignore);
  }

  return queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type === 'success' && query.meta?.persist !== false) save(query);
    if (action?.type === 'error' && action.error.refused) drop(keyOf(query.queryKey));
  });
}

export const wipeSavedCache = () =>
  keysUnder(ROOT)
    .then((keys) => keys.length > 0 && AsyncStorage.multiRemove(keys))
    .catch(ignore);
