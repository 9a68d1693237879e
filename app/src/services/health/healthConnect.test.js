// The Android source, against a stand-in for the Health Connect library.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wellbeing/rules/days';
import { setAppState } from '../../../testing/appState';
import { nativeError, phone } from '../../../testing/fakes/react-native-health-connect';
import source from './healthConnect';

const daysAgo = (days) => Math.floor(Date.now() / HOUR_MS) * HOUR_MS - days * DAY_MS;
const list = () => source.listWorkouts(new Date(daysAgo(90)));
const listedIds = async () => (await list()).map(({ externalId }) => externalId).sort();
const saveDaily = (...ids) =>
  ids.forEach((id, index) => phone.save({ id, start: daysAgo(index + 1), minutes: 30 }));
const firstDistance = async () => source.readDistance((await list())[0]);
const failReads = (code, message) =>
  phone.beforeRead.mockImplementation(() => {
    throw nativeError(code, message);
  });

beforeEach(async () => {
  await source.connect();
});

test.each([
  [1, 'unavailable'],
  [2, 'needs-install'],
])('status %i is reported as %s', async (status, reason) => {
  phone.status = status;
  await expect(source.connect()).rejects.toMatchObject({ reason });
  await expect(list()).rejects.toMatchObject({ reason });
});

test('allowing distance but not exercise is a refusal', async () => {
  phone.willAllow = ['Distance', 'ReadHealthDataHistory'];
  await expect(source.connect()).rejects.toMatchObject({ reason: 'refused' });
});

test('exercise alone is enough, and gives 30 days with no distances', async () => {
  phone.willAllow = ['ExerciseSession'];
  await source.connect();
  phone.save({ id: 'recent', start: daysAgo(2), minutes: 30, metres: 5000 });
  phone.save({ id: 'older', start: daysAgo(60), minutes: 30 });
  expect(await listedIds()).toEqual(['recent']);
  expect(await firstDistance()).toBeUndefined();
});

test('finding no distance is final only while the app is in front', async () => {
  saveDaily('a');
  expect(await firstDistance()).toBeNull();
  setAppState('background');
  expect(await firstDistance()).toBeUndefined();
});

test('the history permission is asked for, and a new process starts the client again', async () => {
  phone.save({ id: 'older', start: daysAgo(60), minutes: 30 });
  phone.save({ id: 'too old', start: daysAgo(91), minutes: 30 });
  phone.initialized = false;
  expect(await listedIds()).toEqual(['older']);
});

test('a revoked permission is a refusal, but a read that fails in the background is not', async () => {
  failReads('PERMISSION_ERROR', 'Caller must be in the foreground');
  await expect(list()).rejects.not.toHaveProperty('reason');
  phone.granted = [];
  await expect(list()).rejects.toMatchObject({ reason: 'refused' });
});

test('a workout has its type, times in its own offset, active time and app, and nothing else', async () => {
  const start = daysAgo(1);
  const zone = { id: '+05:45', totalSeconds: 20_700 };
  const inKathmandu = (epochMs) => `${new Date(epochMs + 20_700_000).toISOString().slice(0, 19)}+05:45`;
  phone.save({
    id: 'a',
    type: 'walking',
    start,
    minutes: 60,
    pauseMinutes: 20,
    startZoneOffset: zone,
    endZoneOffset: zone,
  });
  expect(await list()).toEqual([
    {
      externalId: 'a',
      typeId: 'walking',
      startedAt: inKathmandu(start),
      endedAt: inKathmandu(start + HOUR_MS),
      durationSec: 2400,
      origin: 'com.strava',
    },
  ]);
});

test.each(['', null])('every page is read when the last token is %p', async (lastPageToken) => {
  Object.assign(phone, { pageSize: 2, lastPageToken });
  saveDaily('a', 'b', 'c', 'd', 'e');
  expect(await listedIds()).toEqual(['a', 'b', 'c', 'd', 'e']);
  expect(phone.beforeRead).toHaveBeenCalledTimes(3);
});

test('a record that Health Connect cannot return does not hide the one just after it', async () => {
  saveDaily('a', 'b', 'c');
  phone.save({ id: 'empty', start: daysAgo(2) - 2 * MINUTE_MS, minutes: 0 });
  expect(await listedIds()).toEqual(['a', 'b', 'c']);
});

test('a store that rejects every range fails, within the quota', async () => {
  failReads('ARGUMENT_VALIDATION_ERROR', 'Bad request');
  await expect(list()).rejects.toMatchObject({ reason: 'failed' });
  expect(phone.beforeRead.mock.calls.length).toBeLessThan(1000);
});

test.each(['UNDERLYING_ERROR', 'SERVICE_UNAVAILABLE'])('a quota error as %s stops the run', async (code) => {
  saveDaily('a');
  const [workout] = await list();
  failReads(code, 'API call quota exceeded');
  await expect(list()).rejects.toMatchObject({ reason: 'busy' });
  await expect(source.readDistance(workout)).rejects.toMatchObject({ reason: 'busy' });
});

test("distance comes from the workout's own app only", async () => {
  phone.save({ id: 'a', start: daysAgo(1), minutes: 30, metres: 5012.4 });
  phone.save({
    id: 'b',
    start: daysAgo(1) + 8000,
    minutes: 29,
    metres: 4900,
    app: 'com.fitbit.FitbitMobile',
  });
  expect(await firstDistance()).toBe(5012);
});

test('with an empty total, stretches are summed once each and cut to the workout', async () => {
  phone.totalsAreEmpty = true;
  phone.save({ id: 'a', start: daysAgo(1), minutes: 30 });
  const stretch = (from, to, inMeters) => ({
    startTime: new Date(daysAgo(1) + from * MINUTE_MS).toISOString(),
    endTime: new Date(daysAgo(1) + to * MINUTE_MS).toISOString(),
    distance: { inMeters },
    metadata: { dataOrigin: 'com.strava' },
  });
  phone.records.Distance.push(stretch(0, 20, 3000), stretch(0, 20, 3000), stretch(20, 40, 2000));
  expect(await firstDistance()).toBe(4000);
});
