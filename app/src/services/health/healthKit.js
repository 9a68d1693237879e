// The HealthSource for iOS, on HealthKit.
import { localInstant } from '@wellbeing/rules/days';
import { knownAppName } from '@wellbeing/rules/healthApps';
import { Linking } from 'react-native';
import { healthKitType } from './healthKitTypes';
import HealthProblem, { loadLibrary } from './HealthProblem';

const ACCESS = { toRead: ['HKWorkoutTypeIdentifier'] };
const NO_LIMIT = 0;
const UNLOCKING_MS = 1000;

const library = () => loadLibrary(() => require('@kingstinct/react-native-healthkit'));

const isLockedError = (error) => /com\.apple\.healthkit Code=6\b/.test(error.message);

function checkAvailable() {
  if (!library().isHealthDataAvailable()) throw new HealthProblem('unavailable');
}

async function querySamples(since) {
  if (!(await library().isProtectedDataAvailableAsync())) throw new HealthProblem('locked');
  try {
    return await library().queryWorkoutSamples({
      limit: NO_LIMIT,
      ascending: true,
      filter: { date: { startDate: since } },
    });
  } catch (error) {
    throw isLockedError(error) ? new HealthProblem('locked', error) : error;
  }
}

// The store stays closed for a moment after the phone is unlocked.
async function querySamplesPatiently(since) {
  try {
    return await querySamples(since);
  } catch (error) {
    if (error.reason !== 'locked') throw error;
    await new Promise((resolve) => setTimeout(resolve, UNLOCKING_MS));
    return querySamples(since);
  }
}

// A sample is a native object, so its fields are copied by name.
function toWorkout(sample) {
  const { metadata, totalDistance } = sample;
  // Read directly, the source's `name` is that of its native class.
  const { bundleIdentifier, name } = sample.sourceRevision.source.toJSON();
  return {
    externalId: sample.uuid,
    typeId: healthKitType(sample.workoutActivityType, metadata),
    startedAt: localInstant(sample.startDate),
    endedAt: localInstant(sample.endDate),
    durationSec: Math.round(sample.duration.quantity),
    distanceM: Math.round(totalDistance?.quantity ?? 0) || null,
    // An Apple Watch's own name and identifier are personal ("Sam's Apple Watch"), so it goes as Apple Health.
    origin: knownAppName(bundleIdentifier) ?? name,
    timeZone: metadata.HKTimeZone,
  };
}

export default {
  id: 'apple-health',
  name: 'Apple Health',

  // HealthKit answers the same whether the person allowed or refused, and a refused read finds nothing.
  async connect() {
    checkAvailable();
    await library().requestAuthorization(ACCESS);
  },

  async listWorkouts(since) {
    checkAvailable();
    const status = await library().getRequestStatusForAuthorization(ACCESS);
    // The app's data came from a backup, or privacy settings were reset.
    if (status === library().AuthorizationRequestStatus.shouldRequest) throw new HealthProblem('refused');
    return (await querySamplesPatiently(since)).map(toWorkout);
  },

  openSettings: () => Linking.openURL('x-apple-health://'),
};
