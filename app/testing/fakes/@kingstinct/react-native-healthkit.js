// Stands in for @kingstinct/react-native-healthkit, with the real one's awkward habits. Tests steer it through `phone`.
import { MINUTE_MS } from '@wellbeing/rules/days';

const types = jest.requireActual('@kingstinct/react-native-healthkit/types');
export const { AuthorizationRequestStatus } = types;

const WORKOUTS = 'HKWorkoutTypeIdentifier';

export const LOCKED_ERROR = new Error(
  'Error Domain=com.apple.healthkit Code=6 "Protected health data is inaccessible"',
);

// A native object: its fields can be read by name, but spreading it copies nothing.
const nativeObject = (fields) => Object.create(fields);

export const phone = {
  reset() {
    Object.assign(phone, {
      available: true,
      locked: false,
      asked: false,
      willAllow: true,
      samples: new Map(),
      // Called before each read; a test throws from it.
      beforeRead: jest.fn(),
    });
  },

  save({
    id,
    type = 'running',
    start,
    minutes,
    pauseMinutes = 0,
    metres,
    app = 'com.strava.stravaride',
    ...more
  }) {
    phone.samples.set(id, {
      uuid: id,
      workoutActivityType: types.WorkoutActivityType[type],
      startDate: new Date(start),
      endDate: new Date(start + minutes * MINUTE_MS),
      duration: { unit: 's', quantity: (minutes - pauseMinutes) * 60 + 0.004 },
      totalDistance: metres ? { unit: 'meters', quantity: metres } : undefined,
      metadata: { HKWorkoutBrandName: 'A private title', ...more.metadata },
      sourceRevision: {
        // Every native object's `name` is that of its class. The app's is only in the JSON.
        source: nativeObject({
          bundleIdentifier: app,
          name: 'SourceProxy',
          toJSON: () => ({ bundleIdentifier: app, name: more.sourceName ?? 'An app' }),
        }),
      },
    });
  },
};
phone.reset();

export const resetFake = phone.reset;

export const isHealthDataAvailable = () => phone.available;

export const isProtectedDataAvailableAsync = async () => !phone.locked;

// True whether the person allowed or refused.
export async function requestAuthorization({ toRead, toShare }) {
  if (toShare) throw new Error('The app has no reason to ask to write');
  phone.asked = toRead.includes(WORKOUTS);
  return true;
}

export const getRequestStatusForAuthorization = async ({ toRead }) =>
  phone.asked && toRead.includes(WORKOUTS)
    ? AuthorizationRequestStatus.unnecessary
    : AuthorizationRequestStatus.shouldRequest;

export async function queryWorkoutSamples({ limit, ascending, filter }) {
  if (typeof limit !== 'number')
    throw new Error('WorkoutQueryOptions.limit: Value is undefined, expected a number');
  // Unknown keys are ignored, so a filter of the wrong shape reads the whole history.
  const since = filter?.date?.startDate;
  if (since !== undefined && !(since instanceof Date))
    throw new Error('DateFilter.startDate: expected a Date');
  phone.beforeRead();
  if (phone.locked) throw LOCKED_ERROR;
  if (!phone.asked) throw new Error('Error Domain=com.apple.healthkit Code=5 "Authorization not determined"');
  if (!phone.willAllow) return [];
  return [...phone.samples.values()]
    .filter(({ endDate }) => !since || endDate >= since)
    .sort((a, b) => (ascending ? a.startDate - b.startDate : b.startDate - a.startDate))
    .slice(0, limit > 0 ? limit : undefined)
    .map(nativeObject);
}
