// The iOS source, against a stand-in for the HealthKit library.
import { DAY_MS, HOUR_MS, localInstant } from '@wellbeing/rules/days';
import { LOCKED_ERROR, phone } from '../../../testing/fakes/@kingstinct/react-native-healthkit';
import source from './healthKit';

const start = Date.now() - DAY_MS;
const list = () => source.listWorkouts(new Date(Date.now() - 90 * DAY_MS));

beforeEach(async () => {
  await source.connect();
});

test('a device without HealthKit is unavailable', async () => {
  phone.available = false;
  await expect(source.connect()).rejects.toMatchObject({ reason: 'unavailable' });
  await expect(list()).rejects.toMatchObject({ reason: 'unavailable' });
});

test('a refusal cannot be told from an empty store', async () => {
  phone.willAllow = false;
  phone.save({ id: 'a', start, minutes: 30 });
  await source.connect();
  expect(await list()).toEqual([]);
});

test('a phone that has never asked is not read', async () => {
  phone.asked = false;
  await expect(list()).rejects.toMatchObject({ reason: 'refused' });
});

test('a workout has its type, times, active time, metres, zone and app, and nothing else', async () => {
  phone.save({
    id: 'a',
    type: 'hiking',
    start,
    minutes: 60,
    pauseMinutes: 20,
    metres: 3210.6,
    app: 'com.apple.health.6F1D3A52-9C0B-4E7A-8A55-2B1F0C9D7E44',
    sourceName: "Sam's Apple Watch",
    metadata: { HKTimeZone: 'Asia/Tokyo' },
  });
  phone.save({ id: 'too old', start: start - 90 * DAY_MS, minutes: 30 });
  expect(await list()).toEqual([
    {
      externalId: 'a',
      typeId: 'hiking',
      startedAt: localInstant(new Date(start)),
      endedAt: localInstant(new Date(start + HOUR_MS)),
      durationSec: 2400,
      distanceM: 3211,
      origin: 'Apple Health',
      timeZone: 'Asia/Tokyo',
    },
  ]);
});

test('an app that we do not know goes by the name that HealthKit gives it', async () => {
  phone.save({ id: 'a', start, minutes: 7, app: 'se.example.seven', sourceName: 'Seven' });
  expect(await list()).toMatchObject([{ origin: 'Seven', distanceM: null }]);
});

test.each([
  ['running', { HKIndoorWorkout: true }, 'treadmill-running'],
  ['running', { HKIndoorWorkout: false }, 'running'],
  ['cycling', { HKIndoorWorkout: true }, 'indoor-cycling'],
  ['yoga', { HKIndoorWorkout: true }, 'yoga'],
  ['swimming', { HKSwimmingLocationType: 1 }, 'swimming'],
  ['swimming', { HKSwimmingLocationType: 2 }, 'open-water-swimming'],
])('%s with %j is %s', async (type, metadata, typeId) => {
  phone.save({ id: 'a', type, start, minutes: 30, metadata });
  expect(await list()).toMatchObject([{ typeId }]);
});

test('a store still closed just after unlocking is tried again', async () => {
  phone.save({ id: 'a', start, minutes: 30 });
  phone.beforeRead.mockImplementationOnce(() => {
    throw LOCKED_ERROR;
  });
  expect(await list()).toHaveLength(1);
});

test('a phone that stays locked is reported as locked', async () => {
  phone.locked = true;
  await expect(list()).rejects.toMatchObject({ reason: 'locked' });
});
