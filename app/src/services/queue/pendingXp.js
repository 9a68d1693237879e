// The XP that queued items will add, by the server's own rules.
import { scoreDay } from '@wellbeing/rules/xp';

// The server chooses the id of an answer's activity, but a day has only one.
export const identityOf = ({ id, typeId, day }) => (typeId === 'daily-question' ? `answer ${day}` : id);

function totalXp(activities) {
  const all = [...activities.values()];
  const days = [...new Set(all.map(({ day }) => day))];
  const scores = days.flatMap((day) => [...scoreDay(all.filter((one) => one.day === day)).values()]);
  return scores.reduce((total, { xp }) => total + xp, 0);
}

function withChanges(activities, items) {
  const result = new Map(activities);
  for (const { method, meta } of items) {
    if (method === 'DELETE') result.delete(identityOf(meta.activity));
    else result.set(identityOf(meta.activity), meta.activity);
  }
  return result;
}

// `recent` are the activities from `recentFrom` on, as of `fetchedAt`; they show what the server already has.
export function pendingXp(items, { recent, recentFrom, fetchedAt }) {
  const earning = items.filter((item) => item.meta.activity);
  // What a record was before its first pending change is what the server has.
  const firstChanges = new Map([...earning].reverse().map((item) => [identityOf(item.meta.activity), item]));
  const older = [...firstChanges.values()]
    .map(({ method, meta }) => (method === 'DELETE' ? meta.activity : meta.previous))
    .filter((activity) => activity && activity.day < recentFrom);
  const known = new Map([...older, ...recent].map((activity) => [identityOf(activity), activity]));

  // For an earlier day nothing shows whether a try whose reply was lost got through, so it isn't added on top.
  const mayBeCounted = (item) => item.meta.activity.day < recentFrom && item.firstSentAt < fetchedAt;
  const counted = earning.filter((item) => item.state === 'applied' || mayBeCounted(item));
  return totalXp(withChanges(known, earning)) - totalXp(withChanges(known, counted));
}
