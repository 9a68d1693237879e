// Health sync from the Settings switch, through the platform's own source and the queue, to the real server.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '@wellbeing/rules/days';
import { disk } from '../../../testing/fakes/@react-native-async-storage/async-storage';
import {
  batchesSent,
  comeToTheFront,
  daysAgoAt,
  openSettings,
  saveDailyRuns,
  store,
  syncEnded,
  syncSwitch,
  turnOnSync,
} from '../../../testing/healthSync';
import { network } from '../../../testing/network';
import { quitApp, startServer, synced } from '../../../testing/phone';
import { press } from '../../../testing/press';
import { hurryUntil } from '../../../testing/queue';

let server;
let person;

const importedIds = async () =>
  (await person.get('/activities?limit=200')).items.map(({ externalId }) => externalId).sort();

function saveMany(count) {
  for (let index = 0; index < count; index += 1) {
    store.save({ id: `w${index}`, type: 'yoga', start: daysAgoAt(1, 7) - index * 6 * HOUR_MS, minutes: 10 });
  }
}

beforeEach(async () => {
  server = await startServer();
  person = await server.addPerson();
  await openSettings(person);
});

test('Acceptance 8: Health import skips duplicates', async () => {
  saveDailyRuns('a', 'b', 'c');
  await turnOnSync();
  await screen.findByText('3 workouts, +360 XP');
  expect(syncSwitch()).toBeChecked();
  expect(await screen.findByText(/^Last synced today at/)).toBeOnTheScreen();
  await waitFor(async () => expect((await person.get('/me')).lastHealthSync).not.toBeNull());

  await press(/^Sync now/);
  await screen.findByText('No new workouts');
  expect(batchesSent()).toEqual([['a', 'b', 'c']]);
  const run = { typeId: 'running', source: 'health', durationSec: 1800, distanceM: 5000, xp: 120 };
  expect((await person.get('/activities')).items).toMatchObject([run, run, run]);
  expect(JSON.stringify(network.requests)).not.toMatch(/A private/);
});

test('nothing is read until the person has seen both pages and agreed', async () => {
  saveDailyRuns('a');
  fireEvent.press(syncSwitch());
  await screen.findByText('What Trefoil reads');
  await press('Next');
  await screen.findByText('Only you see your workouts');
  await press('Not now');
  await comeToTheFront();
  expect(syncSwitch()).not.toBeChecked();
  expect(store.beforeRead).not.toHaveBeenCalled();
});

test('a run that reaches the store late, and one that changes, are all that the next sync sends', async () => {
  saveDailyRuns('a', 'b');
  await turnOnSync();
  await syncEnded();

  store.save({ id: 'late', start: daysAgoAt(20, 7), minutes: 30 });
  store.save({ id: 'b', start: daysAgoAt(2, 7), minutes: 45, metres: 7500 });
  await comeToTheFront();
  await screen.findByText('1 workout, 1 updated, +180 XP');
  await comeToTheFront();
  expect(batchesSent()).toEqual([
    ['a', 'b'],
    ['b', 'late'],
  ]);
});

test('an unfinished workout is held until it has ended', async () => {
  const start = Date.now() - 30 * MINUTE_MS;
  store.save({ id: 'a', start, minutes: 35 });
  await turnOnSync();
  await syncEnded();
  expect(batchesSent()).toEqual([]);

  store.save({ id: 'a', start, minutes: 29 });
  await comeToTheFront();
  expect(await importedIds()).toEqual(['a']);
});

test('a long first run goes in batches, with one summary', async () => {
  saveMany(230);
  await turnOnSync();
  await screen.findByText('230 workouts, +4,600 XP');
  expect(batchesSent().map((batch) => batch.length)).toEqual([100, 100, 30]);
});

test('a batch that keeps failing blocks no other, and the next run finishes the job', async () => {
  saveMany(130);
  server.faults.push({ path: '/activities/import', times: 5, status: 500 });
  await turnOnSync();
  await hurryUntil(() => screen.getByText("Some workouts didn't reach the server"));
  await synced();
  expect(await importedIds()).toHaveLength(30);
  expect(screen.getByText('Not synced yet')).toBeOnTheScreen();

  await press(/^Sync now/);
  await screen.findByText('130 workouts, +2,600 XP');
  expect(screen.queryByText("Some workouts didn't reach the server")).toBeNull();
});

test('offline, workouts are queued once, and arrive after a restart', async () => {
  saveDailyRuns('a', 'b');
  act(network.goOffline);
  await turnOnSync();
  await screen.findByText('2 workouts waiting for a connection');

  await quitApp();
  await openSettings(person);
  await press(/^Sync now/);
  await screen.findByText('2 workouts waiting for a connection');
  act(network.goOnline);
  await screen.findByText('2 workouts, +240 XP');
  expect(batchesSent()).toEqual([['a', 'b']]);
});

test('turning sync off drops queued imports, and keeps what was imported', async () => {
  saveDailyRuns('a');
  await turnOnSync();
  await syncEnded();
  act(network.goOffline);
  saveDailyRuns('a', 'b');
  await press(/^Sync now/);
  await screen.findByText('1 workout waiting for a connection');

  await act(async () => void fireEvent.press(syncSwitch()));
  act(network.goOnline);
  await waitFor(async () => expect((await person.get('/me')).healthSync).toBe(false));
  await comeToTheFront();
  expect(syncSwitch()).not.toBeChecked();
  expect(batchesSent()).toEqual([['a']]);
  expect(await importedIds()).toEqual(['a']);
});

test.each([
  ['new workouts', ['a']],
  ['nothing new', []],
])('sync turned off on another device goes off here at the next run, with %s', async (_, ids) => {
  await turnOnSync();
  await screen.findByText(/^Last synced/);
  await person.patch('/me', { healthSync: false });
  saveDailyRuns(...ids);
  await comeToTheFront();
  await screen.findByText('Sync was turned off on another device');
  expect(syncSwitch()).not.toBeChecked();
  expect(await importedIds()).toEqual([]);
});

test('after a reinstall sync is off until turned on here, and a deleted import stays deleted', async () => {
  saveDailyRuns('a', 'b');
  await turnOnSync();
  await syncEnded();
  await person.delete(`/activities/${(await person.get('/activities')).items[0].id}`);

  await quitApp();
  disk.values.clear();
  await openSettings(person);
  expect(syncSwitch()).not.toBeChecked();
  await turnOnSync();
  await screen.findByText('No new workouts');
  expect(await importedIds()).toEqual(['b']);
  expect((await person.get('/me')).xp).toBe(120);
});

test("one person's sync never runs for the next person on the phone", async () => {
  saveDailyRuns('a');
  await turnOnSync();
  await syncEnded();
  await quitApp();

  const colleague = await server.addPerson();
  await colleague.patch('/me', { healthSync: true });
  await openSettings(colleague);
  await comeToTheFront();
  expect(syncSwitch()).not.toBeChecked();
  expect((await colleague.get('/activities')).items).toEqual([]);
});
