// The queue when the network, a proxy or the server gets in the way.
import { waitFor } from '@testing-library/react-native';
import { setAppState } from '../../../testing/appState';
import { setConnected } from '../../../testing/fakes/@react-native-community/netinfo';
import { network } from '../../../testing/network';
import { quitApp, signedInPhone, synced } from '../../../testing/phone';
import { hurryUntil, keysSent, storedKeys, writesSent } from '../../../testing/queue';
import { restoreSession } from '../../stores/session';
import { deleteActivity, editActivity, saveActivity } from '../activities';
import { useConnection } from '../connection';
import { pendingItems, retryItem } from './index';
import { draining } from './drain';
import { findItem } from './items';

let server;
let person;

const logWalk = (fields) => saveActivity(person.activity(fields));
const xp = async () => (await person.get('/me')).xp;
const failWrites = (fault) => server.faults.push({ method: 'POST', ...fault });

beforeEach(async () => {
  ({ server, person } = await signedInPhone());
});

test('offline, a save is on the device at once, and everything goes in order on reconnecting', async () => {
  network.goOffline();
  const [kept, deleted] = [person.activity(), person.activity()];
  const key = await saveActivity(kept);
  expect(storedKeys('queue/')).toEqual([`queue/${person.id}/${key}`]);
  await saveActivity(deleted);
  await editActivity(kept, { durationSec: 45 * 60 });
  await deleteActivity({ ...deleted, day: deleted.startedAt.slice(0, 10) });

  network.goOnline();
  await synced();
  expect(writesSent().map(({ method }) => method)).toEqual(['POST', 'POST', 'PATCH', 'DELETE']);
  expect(new Set(keysSent()).size).toBe(4);
  expect(await xp()).toBe(90);
  await waitFor(() => expect(storedKeys('queue/')).toEqual([]));
});

test('the queue is sent at launch', async () => {
  network.goOffline();
  await logWalk();
  await quitApp();
  network.goOnline();
  await restoreSession();
  await synced();
  expect(await xp()).toBe(60);
});

test('coming to the front tries at once, where another save waits out the backoff', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const turn = () => new Promise(setImmediate);
  network.intercept = async () => Promise.reject(new TypeError('Network request failed'));
  await logWalk();
  await turn();
  await logWalk();
  await turn();
  expect(writesSent()).toHaveLength(1);

  setAppState('active');
  await turn();
  expect(writesSent()).toHaveLength(2);
});

test.each([
  ['a dropped connection', { drop: true }],
  ['a 500', { status: 500 }],
  ['a 408', { status: 408 }],
  ["a hotel portal's 200", { foreign: true }],
  ["a proxy's 403", { foreign: true, status: 403 }],
  ["a proxy's 401", { foreign: true, status: 401 }],
])('while everything gets %s, no number of tries discards an item', async (_name, fault) => {
  server.faults.push(fault);
  const key = await logWalk();
  await hurryUntil(() => expect(writesSent().length).toBeGreaterThan(8));
  expect(findItem(key).state).toBe('queued');
  expect(useConnection.getState()).toMatchObject({ online: true, reachable: false });

  server.faults.length = 0;
  await hurryUntil(() => expect(pendingItems()).toEqual([]));
  expect(new Set(keysSent()).size).toBe(1);
  expect(await xp()).toBe(60);
});

test("a stranger's JSON, without the echoed key, is neither a success nor a refusal", async () => {
  const replies = [200, 422].map((status) => Response.json({ code: 'portal', message: 'Hello' }, { status }));
  network.intercept = ({ method }, send) => (method === 'POST' && replies.shift()) || send();
  await logWalk();
  await hurryUntil(() => expect(pendingItems()).toEqual([]));
  expect(await xp()).toBe(60);
});

test.each([
  [
    'no answer',
    ({ signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason))),
  ],
  [
    "half an answer, whose end Android's fetch awaits for ever,",
    () => ({ ok: true, status: 200, text: () => new Promise(() => {}) }),
  ],
])('a request that gets %s times out, and the item stays queued', async (_, intercept) => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  network.intercept = intercept;
  const key = await logWalk();
  await jest.advanceTimersByTimeAsync(10 * 60_000);
  expect(writesSent().length).toBeGreaterThan(5);
  expect(findItem(key).state).toBe('queued');

  // A try that is still under way would hold up the next test's queue.
  network.goOffline();
  await jest.advanceTimersByTimeAsync(60_000);
});

test('a busy server never counts against an item', async () => {
  failWrites({ status: 429, times: 8 });
  await logWalk();
  await hurryUntil(() => expect(pendingItems()).toEqual([]));
  expect(await xp()).toBe(60);
});

test('Retry-After is honoured, also across a restart', async () => {
  failWrites({ status: 429, times: 1, headers: { 'retry-after': '600' } });
  const key = await logWalk();
  await waitFor(() => expect(findItem(key).notBefore).toBeGreaterThan(Date.now() + 500_000));
  await quitApp();
  await restoreSession();
  await new Promise(setImmediate);
  await draining.now();
  expect(writesSent()).toHaveLength(1);

  const clock = jest.spyOn(Date, 'now').mockReturnValue(findItem(key).notBefore);
  await draining.now();
  clock.mockRestore();
  expect(await xp()).toBe(60);
});

test('after a lost reply, the resend gets the first result', async () => {
  failWrites({ loseReply: true, times: 1 });
  const key = await logWalk();
  let reply;
  network.intercept = async ({ method }, send) => {
    const response = await send();
    if (method === 'POST') reply = await response.clone().json();
    return response;
  };
  await hurryUntil(() => expect(pendingItems()).toEqual([]));
  expect(keysSent()).toEqual([key, key]);
  expect(reply.earned).toEqual({ xp: 60, points: 6 });
  expect(await xp()).toBe(60);
});

test.each([
  ["a proxy's 413", { foreign: true, status: 413 }, /too large/],
  ['a repeating 500', { status: 500, message: 'Something broke.' }, /Something broke/],
])('five tries that get %s set the item and its dependants aside', async (_name, fault, message) => {
  network.goOffline();
  const walk = person.activity();
  const key = await saveActivity(walk);
  const editKey = await editActivity(walk, { durationSec: 45 * 60 });
  await logWalk({ minutes: 10 });
  failWrites({ ...fault, when: ({ headers }) => headers['idempotency-key'] === key });
  network.goOnline();

  await hurryUntil(() => expect(pendingItems()).toEqual([]));
  expect(keysSent().filter((sent) => sent === key)).toHaveLength(5);
  expect(findItem(key)).toMatchObject({
    state: 'refused',
    error: { message: expect.stringMatching(message) },
  });
  expect(keysSent()).not.toContain(editKey);
  expect(await xp()).toBe(20);

  // One of those tries might have been saved, so the retry keeps the key.
  server.faults.length = 0;
  await retryItem(key);
  await synced();
  expect(keysSent().slice(-2)).toEqual([key, editKey]);
  expect(await xp()).toBe(110);
});

test('a network that came back unannounced, as it can on iOS in the background, is found at the front', async () => {
  network.goOffline();
  await logWalk();
  setConnected(true, { isAnnounced: false });
  setAppState('active');
  await waitFor(async () => expect(await xp()).toBeGreaterThan(0));
});
