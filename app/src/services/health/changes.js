// Picks out the workouts that are new or changed since this phone last sent them.
import { activityType } from '@wellbeing/rules/catalogue';
import { DAY_MS } from '@wellbeing/rules/days';

const BATCH_SIZE = 100;
// An app may write a workout's distance some time after the workout itself.
const DISTANCE_SETTLES_MS = 3 * DAY_MS;

// By the instant, not its text: travel changes the offset that the phone writes.
const isSameSession = (workout, known) =>
  Boolean(known) &&
  Date.parse(workout.startedAt) === Date.parse(known.startedAt) &&
  Date.parse(workout.endedAt) === Date.parse(known.endedAt) &&
  workout.durationSec === known.durationSec &&
  workout.typeId === known.typeId;

const isNews = (workout, known) =>
  !isSameSession(workout, known) ||
  (workout.distanceM !== undefined && workout.distanceM !== known.distanceM);

function needsDistance(source, workout, known) {
  if (!source.readDistance || !activityType(workout.typeId).distance) return false;
  if (!isSameSession(workout, known) || known.distanceM === undefined) return true;
  return Date.now() - Date.parse(workout.endedAt) < DISTANCE_SETTLES_MS;
}

// `known` maps an externalId to the version that was sent. Each batch goes to `send` as soon as it is ready, so
// that a failure later on keeps it. Stops when `carryOn(progress)` says so.
export async function sendChanges({ source, workouts, known, send, carryOn }) {
  const candidates = workouts
    .filter((workout) => Date.parse(workout.endedAt) <= Date.now())
    .filter((workout) => {
      const sent = known.get(workout.externalId);
      return isNews(workout, sent) || needsDistance(source, workout, sent);
    })
    // Copies of one workout then travel together.
    .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));

  const batch = [];
  try {
    for (const [done, listed] of candidates.entries()) {
      if (!carryOn({ done, total: candidates.length })) return;
      const sent = known.get(listed.externalId);
      const workout = needsDistance(source, listed, sent)
        ? { ...listed, distanceM: await source.readDistance(listed) }
        : listed;
      if (isNews(workout, sent)) batch.push(workout);
      if (batch.length === BATCH_SIZE) await send(batch.splice(0));
    }
  } finally {
    if (batch.length > 0) await send(batch);
  }
}
