// The queue on the device: what is stored, and what happens when storage fails.
import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { disk } from '../../../testing/fakes/@react-native-async-storage/async-storage';
import { files } from '../../../testing/fakes/expo-file-system';
import { network } from '../../../testing/network';
import { quitApp, signedInPhone, synced } from '../../../testing/phone';
import { hurryUntil, keysSent, storedKeys, writesSent } from '../../../testing/queue';
import { restoreSession } from '../../stores/session';
import { saveActivity } from '../activities';
import { tryAgain } from '../connection';
import { enqueue, onApplied, pendingItems } from './index';
import { findItem, useQueue } from './items';
import { closeQueue, openQueue } from './lifecycle';

let person;

const xp = async () => (await person.get('/me')).xp;
const walk = (more) =>
  enqueue({
    kind: 'walk',
    label: 'A walk',
    method: 'POST',
    path: '/activities',
    body: person.activity(),
    ...more,
  });

beforeEach(async () => {
  ({ person } = await signedInPhone());
});

test('an item stored in format 1 is sent', async () => {
  const item = { format: 1, userId: person.id, key: 'a', idempotencyKey: 'b', position: 1, state: 'queued' };
  const write = {
    kind: 'activity',
    label: 'Walk',
    method: 'POST',
    path: '/activities',
    body: person.activity(),
  };
  const rest = { savedAt: 1, failures: 0, dependsOn: [], refresh: [], meta: {} };
  await quitApp();
  disk.values.set(`queue/${person.id}/a`, JSON.stringify({ ...item, ...write, ...rest }));
  await restoreSession();
  await synced();
  expect(keysSent()).toEqual(['b']);
  expect(await xp()).toBe(60);
});

test.each([
  ['damaged', '{"format":1,"ke', /damaged/],
  ['newer', '{"format":2}', /Update the app/],
])('a %s item is listed and left untouched, and holds nothing up', async (_name, text, message) => {
  await quitApp();
  disk.values.set(`queue/${person.id}/odd`, text);
  await restoreSession();
  await walk();
  await synced();
  expect(findItem('odd').error.message).toMatch(message);
  expect(disk.values.get(`queue/${person.id}/odd`)).toBe(text);
  expect(await xp()).toBe(60);
});

test("storage that can't be read is not an empty queue", async () => {
  network.goOffline();
  const first = await walk();
  closeQueue();
  disk.readsFail = true;
  network.goOnline();
  await openQueue(person.id);
  const second = await walk();
  await new Promise(setImmediate);
  expect(useQueue.getState().unreadable).toBe(true);
  expect(writesSent()).toEqual([]);

  disk.readsFail = false;
  tryAgain();
  await synced();
  expect(keysSent()).toEqual([first, second]);
});

test("a save that the device can't store fails, leaving nothing behind", async () => {
  disk.writesFail = true;
  await expect(walk({ file: { json: {} } })).rejects.toThrow("This device couldn't save that");
  expect([pendingItems(), files.size]).toEqual([[], 0]);
});

test('a full device still sends its queue, and a restart then applies nothing twice', async () => {
  network.goOffline();
  const keys = [await walk(), await walk()];
  disk.writesFail = true;
  network.goOnline();
  await synced();
  expect(keysSent()).toEqual(keys);

  await quitApp();
  disk.writesFail = false;
  await restoreSession();
  await waitFor(() => expect(storedKeys('queue/')).toEqual([]));
  expect(keysSent()).toEqual([...keys, ...keys]);
  expect(await xp()).toBe(120);
});

test('the order holds when the clock is put back', async () => {
  network.goOffline();
  const first = await walk();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
  const second = await walk();
  clock.mockRestore();
  await quitApp();
  network.goOnline();
  await restoreSession();
  await synced();
  expect(keysSent()).toEqual([first, second]);
});

test('a file is copied, kept out of AsyncStorage, and sent as it is', async () => {
  network.goOffline();
  const picked = new File(Paths.cache, 'picked');
  const content = JSON.stringify(person.activity()).padEnd(100_000);
  picked.write(content);
  await walk({ body: undefined, file: { uri: picked.uri, contentType: 'application/json' } });
  picked.delete();
  expect(disk.values.get(storedKeys('queue/')[0]).length).toBeLessThan(1000);

  network.goOnline();
  await synced();
  expect(Buffer.from(writesSent()[0].body).toString()).toBe(content);
  expect(await xp()).toBe(60);
});

test('a missing file is reported, and holds nothing up', async () => {
  network.goOffline();
  const key = await walk({ file: { json: {} } });
  await saveActivity(person.activity());
  files.clear();
  network.goOnline();
  await hurryUntil(() => expect(pendingItems()).toEqual([]));
  expect(findItem(key).error.code).toBe('file_unreadable');
  expect(await xp()).toBe(60);
});

test('a reply waits, across a restart, until its listener has finished with it', async () => {
  await walk({ notify: true });
  await synced();
  await quitApp();
  await restoreSession();

  const listener = jest.fn().mockRejectedValueOnce(new Error('Not ready'));
  const stop = onApplied('walk', listener);
  await hurryUntil(() => expect(storedKeys('queue/')).toEqual([]));
  stop();
  await waitFor(() => expect(listener).toHaveBeenCalledTimes(2));
  expect(listener.mock.lastCall[0].reply.earned.xp).toBe(60);
  expect(writesSent()).toHaveLength(1);
});
