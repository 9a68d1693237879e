// A HealthSource of made-up workouts for the demo company: one is a second app's copy, and one arrives late.
import { localDay, localInstant, MINUTE_MS } from '@wellbeing/rules/days';
import { setHours, startOfDay, subDays } from 'date-fns';

const WATCH = 'Sample Watch';
const RUNNING_APP = 'Sample Running App';

const SAMPLES = [
  { typeId: 'running', daysAgo: 1, hour: 6, minutes: 30, distanceM: 5120, origin: WATCH },
  { typeId: 'running', daysAgo: 1, hour: 6, minutes: 29, distanceM: 5040, origin: RUNNING_APP },
  { typeId: 'yoga', daysAgo: 2, hour: 21, minutes: 25, origin: WATCH },
  { typeId: 'walking', daysAgo: 4, hour: 15, minutes: 20, distanceM: 1700, origin: WATCH },
];
const LATE_SAMPLE = { typeId: 'swimming', daysAgo: 3, hour: 20, minutes: 35, distanceM: 1250, origin: WATCH };

function toWorkout({ daysAgo, hour, minutes, ...sample }) {
  const start = setHours(startOfDay(subDays(new Date(), daysAgo)), hour);
  return {
    ...sample,
    externalId: `${sample.origin} ${localDay(start)} ${hour}`,
    startedAt: localInstant(start),
    endedAt: localInstant(new Date(start.getTime() + minutes * MINUTE_MS)),
    durationSec: minutes * 60,
  };
}

let justConnected = false;

export default {
  id: 'samples',
  name: 'sample workouts',

  async connect() {
    justConnected = true;
  },

  async listWorkouts() {
    const samples = justConnected ? SAMPLES : [...SAMPLES, LATE_SAMPLE];
    justConnected = false;
    return samples.map(toWorkout);
  },
};
