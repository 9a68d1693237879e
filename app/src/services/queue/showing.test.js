// What screens see while the queue drains.
import { renderHook, waitFor } from '@testing-library/react-native';
import { network } from '../../../testing/network';
import { signedInPhone, synced } from '../../../testing/phone';
import { useMe } from '../../hooks/useMe';
import { usePagedData } from '../../hooks/usePagedData';
import { usePendingXp } from '../../hooks/usePendingXp';
import { useQueued } from '../../hooks/useQueued';
import { useQueueResult } from '../../hooks/useQueueResult';
import { saveActivity } from '../activities';
import { refresh } from '../cache';
import { tryAgain } from '../connection';

let server;
let person;

const idsOf = (fetched, queued) =>
  new Set([...fetched.map(({ id }) => id), ...queued.map((item) => item.recordId)]);

// Records the XP and the number of activities of every render.
async function watchScreen() {
  const frames = [];
  const hook = renderHook(() => {
    const list = usePagedData('/activities');
    const [me, pendingXp, queued] = [useMe(), usePendingXp(), useQueued('activity')];
    frames.push({ xp: me?.xp + pendingXp, activities: idsOf(list.items, queued).size });
    return { loaded: Boolean(me && list.data), pendingXp, fetched: list.items.length };
  });
  await waitFor(() => expect(hook.result.current.loaded).toBe(true));
  return { ...hook, frames };
}

beforeEach(async () => {
  ({ server, person } = await signedInPhone());
});

test('from saved to fetched, no render shows an item twice or not at all, and lists are fetched once', async () => {
  const { result, frames } = await watchScreen();
  network.goOffline();
  for (let count = 0; count < 20; count++) await saveActivity(person.activity());
  await waitFor(() => expect(result.current.pendingXp).toBe(480));

  frames.length = network.requests.length = 0;
  network.goOnline();
  await waitFor(() => expect(result.current).toMatchObject({ pendingXp: 0, fetched: 20 }));
  await synced();
  expect(frames.length).toBeGreaterThan(1);
  expect(frames).toEqual(frames.map(() => ({ xp: 480, activities: 20 })));
  const reads = network.requests.filter(({ method }) => method === 'GET').map(({ path }) => path);
  expect(reads.sort()).toEqual(['/activities', '/home']);
});

test('an item whose reply was lost counts once when fetched data already has it', async () => {
  const { result, frames } = await watchScreen();
  server.faults.push({ method: 'POST', loseReply: true });
  await saveActivity(person.activity());
  await waitFor(async () => expect((await person.get('/me')).xp).toBe(60));
  await refresh(['/']);
  await waitFor(() => expect(result.current).toMatchObject({ pendingXp: 0, fetched: 1 }));
  expect(frames.at(-1)).toEqual({ xp: 60, activities: 1 });
});

test('an applied item stays in view while the refresh fails, and holds up no other', async () => {
  const { result, frames } = await watchScreen();
  server.faults.push({ method: 'GET', path: '/activities', status: 500 });
  const key = await saveActivity(person.activity());
  const summary = renderHook(() => useQueueResult(key));
  await waitFor(() => expect(summary.result.current.state).toBe('applied'));
  await saveActivity(person.activity());
  await waitFor(() => expect(result.current.pendingXp).toBe(0));
  await waitFor(() => expect(frames.at(-1)).toEqual({ xp: 120, activities: 2 }));
  expect(result.current.fetched).toBe(0);

  server.faults.length = 0;
  tryAgain();
  await synced();
  await waitFor(() => expect(result.current.fetched).toBe(2));
  expect(summary.result.current.reply.earned.xp).toBe(60);
});

test('a list that was off screen has the item when it is next opened offline', async () => {
  (await watchScreen()).unmount();
  await saveActivity(person.activity());
  await synced();
  network.goOffline();
  expect((await watchScreen()).result.current.fetched).toBe(1);
});
