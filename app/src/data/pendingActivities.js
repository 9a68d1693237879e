// Fetched activities as they will be once the offline queue has been sent.
import { activityType } from '@wellbeing/rules/catalogue';
import { scoreDay } from '@wellbeing/rules/xp';
import { identityOf } from '../services/queue/pendingXp';

const newestFirst = (a, b) => b.day.localeCompare(a.day) || Date.parse(b.startedAt) - Date.parse(a.startedAt);

// A newer release on another device may have logged a type that this one doesn't have.
const withKnownType = (activity) =>
  activityType(activity.typeId) ? activity : { ...activity, typeId: 'other-workout' };

function rescored(activities, days) {
  const scoresOn = (day) => [...scoreDay(activities.filter((activity) => activity.day === day))];
  const scores = new Map([...days].flatMap(scoresOn));
  return activities.map((activity) =>
    scores.has(activity.id) ? { ...activity, ...scores.get(activity.id) } : activity,
  );
}

// What is still unsent is marked `pending`, and each day that it touches has its XP worked out again.
export function withPending(activities, queueItems) {
  const fetched = activities.map(withKnownType);
  const changes = queueItems.filter((item) => item.meta.activity);
  if (changes.length === 0) return fetched;

  const merged = new Map(fetched.map((activity) => [identityOf(activity), activity]));
  for (const { method, state, meta, reply } of changes) {
    const identity = identityOf(meta.activity);
    if (method === 'DELETE') merged.delete(identity);
    else merged.set(identity, { ...(reply?.activity ?? meta.activity), pending: state === 'queued' });
  }
  const days = new Set(changes.flatMap(({ meta }) => [meta.activity.day, meta.previous?.day]));
  return rescored([...merged.values()], days).sort(newestFirst);
}
