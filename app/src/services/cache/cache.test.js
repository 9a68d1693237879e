// The copy of the server's replies that the device keeps.
import { renderHook, waitFor } from '@testing-library/react-native';
import { disk } from '../../../testing/fakes/@react-native-async-storage/async-storage';
import { network } from '../../../testing/network';
import { quitApp, signedInPhone } from '../../../testing/phone';
import { storedKeys } from '../../../testing/queue';
import { usePagedData } from '../../hooks/usePagedData';
import { useServerData } from '../../hooks/useServerData';
import { restoreSession } from '../../stores/session';
import { queryClient } from './index';

let person;

async function read(useData, ...args) {
  const { result } = renderHook(() => ({ ...useData(...args) }));
  await waitFor(() => expect(result.current.isFetching).toBe(false));
  return result;
}

async function relaunchOffline() {
  await quitApp();
  network.goOffline();
  await restoreSession();
}

beforeEach(async () => {
  ({ person } = await signedInPhone());
});

test('a reply comes back after a restart with the time it was fetched, and is renewed on reconnecting', async () => {
  const { data, dataUpdatedAt } = (await read(useServerData, '/me')).current;
  await relaunchOffline();
  const copy = await read(useServerData, '/me');
  expect(copy.current).toMatchObject({ data, dataUpdatedAt, error: { code: 'unreachable' } });

  await person.log();
  network.goOnline();
  await waitFor(() => expect(copy.current).toMatchObject({ data: { xp: 60 }, error: null }));
});

test('a list grows a page at a time, and keeps its first page on the device', async () => {
  for (let count = 0; count < 3; count++) await person.log();
  const list = await read(usePagedData, '/activities?limit=2');
  list.current.loadMore();
  await waitFor(() => expect(list.current.items).toHaveLength(3));

  await relaunchOffline();
  expect((await read(usePagedData, '/activities?limit=2')).current.items).toHaveLength(2);
});

test('nothing is kept of a read that asks not to be, or that is now refused', async () => {
  const { activity } = await person.log();
  await read(useServerData, '/me', { persist: false });
  const detail = await read(useServerData, `/activities/${activity.id}`);
  expect(storedKeys('cache/')).toHaveLength(1);

  await person.delete(`/activities/${activity.id}`);
  await detail.current.refetch();
  expect(storedKeys('cache/')).toEqual([]);
});

test.each([
  ['many', 10],
  ['large', 150_000],
])('%s replies push out the oldest, but never Home', async (_name, size) => {
  await read(useServerData, '/home');
  for (let index = 0; index < 150; index++) queryClient.setQueryData([`/filler/${index}`], 'x'.repeat(size));

  const kept = storedKeys('cache/');
  expect(kept.length).toBeLessThanOrEqual(100);
  expect(kept.map((key) => disk.values.get(key)).join('').length).toBeLessThanOrEqual(1_000_000);
  expect(kept).toEqual(expect.arrayContaining([`cache/${person.id}/home`, `cache/${person.id}/filler/149`]));
});

test('a damaged copy is fetched again', async () => {
  await read(useServerData, '/me');
  await quitApp();
  disk.values.set(storedKeys('cache/')[0], '{"form');
  await restoreSession();
  expect((await read(useServerData, '/me')).current.data.id).toBe(person.id);
});
