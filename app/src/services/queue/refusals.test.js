// The queue when the server says no.
import { waitFor } from '@testing-library/react-native';
import { addDays, localDay } from '@wellbeing/rules/days';
import { randomUUID } from 'expo-crypto';
import { files } from '../../../testing/fakes/expo-file-system';
import { network } from '../../../testing/network';
import { quitApp, signedInPhone, synced } from '../../../testing/phone';
import { keysSent, refusal, storedKeys, writesSent } from '../../../testing/queue';
import { restoreSession } from '../../stores/session';
import { useToast } from '../../stores/toast';
import { discardItem, discardKind, enqueue, retryItem } from './index';
import { findItem } from './items';

let server;
let person;

const today = () => localDay(new Date());
const xp = async () => (await person.get('/me')).xp;
const post = (path, body, more) =>
  enqueue({ kind: path, label: 'A change', method: 'POST', path, body, recordId: body?.id, ...more });
const tooOld = () => person.activity({ startedAt: `${addDays(today(), -60)}T12:00:00+00:00` });
const entry = (fields) => ({ id: randomUUID(), date: today(), reflection: 'A calm day', ...fields });
const fileAfter = (dependsOn) => post('/journal', undefined, { file: { json: entry() }, dependsOn });

beforeEach(async () => {
  ({ server, person } = await signedInPhone());
});

test("a refused item shows the server's message and keeps its content, while the rest go on", async () => {
  const body = tooOld();
  const { message } = (await person.try.post('/activities', body)).body;
  const key = await post('/activities', body);
  await post('/activities', person.activity());
  await synced();
  expect(useToast.getState().current.message).toContain(message);
  expect(await xp()).toBe(60);

  await quitApp();
  await restoreSession();
  expect(findItem(key)).toMatchObject({ state: 'refused', body, error: { message } });
  expect(keysSent().filter((sent) => sent === key)).toHaveLength(1);
});

test('a retry after a refusal has a new key', async () => {
  server.faults.push({ method: 'POST', status: 409, times: 1 });
  const key = await post('/activities', person.activity());
  await refusal(key);
  await retryItem(key);
  await synced();
  expect(new Set(keysSent()).size).toBe(2);
  expect(await xp()).toBe(60);
});

test('a child waits with its refused parent, and follows the corrected one', async () => {
  const body = tooOld();
  const parent = await post('/activities', body);
  const child = await fileAfter(parent);
  await refusal(parent);
  await synced();
  expect(keysSent()).not.toContain(child);

  await post('/activities', person.activity({ id: body.id }), { replaces: parent });
  await synced();
  expect(writesSent().map(({ path }) => path)).toEqual(['/activities', '/activities', '/journal']);
  expect(new Set(keysSent()).size).toBe(3);
  expect(await xp()).toBe(70);
  await waitFor(() => expect([storedKeys('queue/'), files.size]).toEqual([[], 0]));
});

test('discarding a parent discards its dependants and their files', async () => {
  const parent = await post('/activities', tooOld());
  await fileAfter(await fileAfter(parent));
  await refusal(parent);
  expect(files.size).toBe(2);

  await discardItem(parent);
  expect([storedKeys('queue/'), files.size]).toEqual([[], 0]);
  expect(await xp()).toBe(0);
});

test('saving a refused record again replaces the refused version', async () => {
  const empty = entry({ reflection: '' });
  await refusal(await post('/journal', empty));
  await post('/journal', { ...empty, reflection: 'Second thoughts' });
  await waitFor(() => expect(storedKeys('queue/')).toEqual([]));
  expect((await person.get('/journal')).items).toMatchObject([{ reflection: 'Second thoughts' }]);
});

test('a refused version is not kept to overwrite a newer one', async () => {
  network.goOffline();
  const first = entry();
  await post('/journal', first);
  await post('/journal', { ...first, reflection: 'Newer' });
  server.faults.push({ method: 'POST', status: 409, times: 1 });
  network.goOnline();
  await waitFor(() => expect(storedKeys('queue/')).toEqual([]));
  expect((await person.get('/journal')).items).toMatchObject([{ reflection: 'Newer' }]);
});

test('one kind can be dropped, leaving the others', async () => {
  network.goOffline();
  await post('/journal', entry());
  await post('/activities', person.activity());
  await discardKind('/journal');
  network.goOnline();
  await synced();
  expect(await xp()).toBe(60);
});
