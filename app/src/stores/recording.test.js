// A recording against batched fixes, the death of the process, a change of person and the queue.
import { activeMs, isPaused } from '@wellbeing/rules/stopwatch';
import { measureTrack } from '@wellbeing/rules/track';
import { waitFor } from '@testing-library/react-native';
import { passSeconds, stopClock } from '../../testing/deviceClock';
import { disk } from '../../testing/fakes/@react-native-async-storage/async-storage';
import { files } from '../../testing/fakes/expo-file-system';
import { locationSettings, registeredTasks, report, reportError } from '../../testing/fakes/expo-location';
import { network } from '../../testing/network';
import { killApp, locationAt, runBetween } from '../../testing/outdoors';
import { signedInPhone, signInAs, synced } from '../../testing/phone';
import { saveActivity } from '../services/activities';
import { retryItem } from '../services/queue';
import { findItem } from '../services/queue/items';
import { saveRecording } from '../services/tracks';
import {
  clearRecording,
  pauseRecording,
  restoreRecording,
  resumeRecording,
  startRecording,
  useRecordingStore,
} from './recording';
import { signOut } from './session';

let server;
let person;

beforeEach(async () => {
  stopClock();
  ({ server, person } = await signedInPhone());
  locationSettings.permission = 'precise';
  await restoreRecording();
  await startRecording({ typeId: 'running', buddy: true });
});

function figures() {
  const { recording, fixes } = useRecordingStore.getState();
  return {
    metres: measureTrack({ ...recording, fixes }).distanceM,
    seconds: activeMs(recording.watch, Date.now()) / 1000,
    paused: isPaused(recording.watch),
  };
}

test('updates are asked for every second, and never pause by themselves', () => {
  expect([...registeredTasks.values()]).toMatchObject([
    { accuracy: 6, timeInterval: 1000, distanceInterval: 0, pausesUpdatesAutomatically: false },
  ]);
});

test('late, repeated and overlapping batches, old fixes and errors leave the distance right', async () => {
  const fromBeforeStart = { ...locationAt(-40), timestamp: Date.now() - 60_000 };
  const run = runBetween(0, 1000);
  await Promise.all([report(run.slice(50)), reportError(), report([fromBeforeStart, ...run.slice(0, 60)])]);

  await killApp();
  await restoreRecording();
  expect(figures()).toEqual({ metres: 1000, seconds: 300, paused: false });
});

test('a batch that spans a pause is judged by its times, and the pause is not stored', async () => {
  const before = runBetween(0, 200);
  await pauseRecording();
  const during = runBetween(200, 700);
  await resumeRecording();
  await report([...before, ...during.slice(1, -1), ...runBetween(700, 800)]);

  expect(figures()).toEqual({ metres: 300, seconds: 90, paused: false });
  expect(useRecordingStore.getState().fixes).toHaveLength(32);
});

test('a process started with no screens goes on recording, even from a batch that is minutes late', async () => {
  await report(runBetween(0, 200));
  await killApp();
  await report(runBetween(200, 2000));

  expect(figures()).toEqual({ metres: 2000, seconds: 600, paused: false });
});

test('the time for which the app was dead is not counted, and tracking stops', async () => {
  await report(runBetween(0, 400));
  await killApp();
  passSeconds(3600);
  await report([locationAt(9000)]);

  expect(figures()).toEqual({ metres: 400, seconds: 120, paused: true });
  expect(registeredTasks.size).toBe(0);
});

test.each([
  ['alone, before the app opens', (stale) => report([stale]).then(restoreRecording)],
  ['with a new one', (stale) => report([stale, locationAt(9000)])],
  ['and then a new one', (stale) => report([stale]).then(() => report([locationAt(9000)]))],
])(
  "the phone's last known position, arriving %s, does not hide that the app was dead",
  async (_, deliver) => {
    const run = runBetween(0, 400);
    await report(run);
    await killApp();
    passSeconds(3600);
    await deliver(run.at(-1));

    expect(figures()).toEqual({ metres: 400, seconds: 120, paused: true });
  },
);

test('a long loss of signal after a quick restart interrupts nothing', async () => {
  await report(runBetween(0, 400));
  await killApp();
  await restoreRecording();
  passSeconds(600);
  await restoreRecording();
  await report([locationAt(400)]);

  expect(figures()).toMatchObject({ seconds: 720, paused: false });
});

test('a batch that was half written when the app died spoils no other', async () => {
  await report(runBetween(0, 200));
  await report(runBetween(200, 300));
  const [[uri, bytes]] = files;
  files.set(uri, bytes.subarray(0, -25));
  await killApp();
  await report(runBetween(300, 400));

  await killApp();
  await restoreRecording();
  expect(figures().metres).toBe(400);
});

test('unreadable storage is not taken for no recording', async () => {
  await report(runBetween(0, 200));
  await killApp();
  disk.readsFail = true;
  await expect(restoreRecording()).rejects.toThrow();
  disk.readsFail = false;

  await restoreRecording();
  expect(figures().metres).toBe(200);
  expect(registeredTasks.size).toBe(1);
});

test('a task left with no recording is stopped', async () => {
  const [[name, options]] = registeredTasks;
  await clearRecording();
  registeredTasks.set(name, options);
  await report([locationAt(0)]);

  expect(registeredTasks.size).toBe(0);
  expect(files.size).toBe(0);
});

test('signing out stops tracking, and the recording waits for the same person', async () => {
  await report(runBetween(0, 200));
  await signOut();
  expect(registeredTasks.size).toBe(0);

  await signInAs(await server.addPerson());
  await restoreRecording();
  expect(useRecordingStore.getState()).toMatchObject({ recording: null, fixes: [] });

  await signInAs(person);
  await restoreRecording();
  expect(figures()).toEqual({ metres: 200, seconds: 60, paused: true });
});

test('a recording saved twice, because the app died in between, counts once', async () => {
  await report(runBetween(0, 1000));
  await saveRecording(useRecordingStore.getState());
  await saveRecording(useRecordingStore.getState());
  await synced();

  expect((await person.get('/activities')).items).toMatchObject([
    { source: 'gps', durationSec: 300, distanceM: 1000, buddy: true, hasRoute: true, xp: 20 },
  ]);
});

test('a route waits with its refused activity while unrelated items go on', async () => {
  await report(runBetween(0, 1000));
  const { id, startedAt } = useRecordingStore.getState().recording;
  // To a server whose clock is behind, the run ends in the future.
  const clock = jest.spyOn(server.clock, 'now').mockReturnValue(Date.parse(startedAt) - 6 * 60_000);
  const key = await saveRecording(useRecordingStore.getState());
  await saveActivity({ typeId: 'walking', startedAt, durationSec: 600, source: 'manual' });
  await synced();

  expect(findItem(key).error.message).toMatch(/ends in the future/);
  expect((await person.get('/activities')).items).toMatchObject([{ typeId: 'walking' }]);
  expect(network.requests.filter(({ path }) => path.startsWith('/routes'))).toEqual([]);

  clock.mockRestore();
  await retryItem(key);
  await synced();
  expect((await person.get(`/routes/${id}`)).points).toHaveLength(101);
  await waitFor(() => expect([...files.keys()].filter((uri) => uri.includes('/queue/'))).toEqual([]));
});
