// Fetched activities as they will be once the offline queue has been sent.
import { daysBetween } from '@wellbeing/rules/days';
import { scoreDay } from '@wellbeing/rules/xp';
import { identityOf } from '../services/queue/pendingXp';

const newestFirst = (a, b) => daysBetween(a.day, b.day) || Date.parse(b.startedAt) - Date.parse(a.startedAt);

function rescored(activities, days) {
  const scoresOn = (day) => [...scoreDay(activities.filter((activity) => activity.day === day))];
  const scores = new Map([...days].flatMap(scoresOn));
  return activities.map((activity) =>
    scores.has(activity.id) ? { ...activity, ...scores.get(activity.id) } : activity,
  );
}

// What is still unsent is marked `pending`, and each day that it touches has its XP worked out again.
export function withPending(fetched, queueItems) {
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
