// Every badge with the day on which it was earned, and the record of which have been shown.
import { z } from 'zod';
import { BADGES, earnedDays, isEarned, LADDERS } from '#rules/badges';
import { prepared } from '../database/prepared.js';
import { activeDaysOf } from '../ledger/periods.js';
import { findStanding } from '../ledger/standings.js';
import { badge, showingsOf } from './unlocked.js';

const selectActiveDays = prepared((db, { userId }) =>
  activeDaysOf(db, userId).select(['day', 'xp', 'bodyMinutes', 'mindMinutes', 'spiritEntries', 'answers']),
);

const selectTaskDays = prepared((db, { userId }) =>
  db
    .selectFrom('taskResponses')
    .innerJoin('tasks', 'tasks.id', 'taskResponses.taskId')
    .select(({ fn }) => ['day', fn.countAll().as('taskAnswers')])
    .where('userId', '=', userId)
    .where('answerKind', '!=', 'tick')
    .groupBy('day'),
);

async function historyOf(db, standing) {
  const days = await selectActiveDays(db, standing);
  if (standing.taskAnswers === 0) return days;
  return [...days, ...(await selectTaskDays(db, standing))].sort((a, b) => (a.day < b.day ? -1 : 1));
}

async function listBadges({ db, me }) {
  const standing = await findStanding(db, me.id);
  const days = earnedDays(await historyOf(db, standing));
  const { celebrated, seen } = showingsOf(standing);
  return {
    items: BADGES.map((each) => ({
      earnedAt: days.get(each.id) ?? null,
      celebrated: celebrated.includes(each.id),
      seen: seen.includes(each.id),
      // Last, because V8 is ten times slower at adding fields after a spread.
      ...each,
    })),
    progress: Object.fromEntries(Object.entries(LADDERS).map(([id, { measure }]) => [id, measure(standing)])),
  };
}

async function recordShowing({ db, me, standing, body }) {
  const shown = BADGES.filter((each) => body.ids.includes(each.id) && isEarned(each, standing));
  const withShown = (ids) => JSON.stringify([...new Set([...ids, ...shown.map(({ id }) => id)])]);
  const { celebrated, seen } = showingsOf(standing);
  await db
    .updateTable('standings')
    .set({ badgesCelebrated: withShown(celebrated), ...(body.seen && { badgesSeen: withShown(seen) }) })
    .where('userId', '=', me.id)
    .execute();
}

export default [
  {
    method: 'GET',
    url: '/badges',
    summary: "Every badge, worked out from the caller's whole history, and how far they are up each ladder",
    response: z.object({
      items: z.array(
        badge.extend({
          earnedAt: z.string().nullable().describe('The day on which history reached it'),
          celebrated: z.boolean(),
          seen: z.boolean(),
        }),
      ),
      progress: z.object(Object.fromEntries(Object.keys(LADDERS).map((id) => [id, z.int()]))),
    }),
    handler: listBadges,
  },
  {
    method: 'POST',
    url: '/badges/shown',
    summary: 'Record that earned badges were celebrated; with `seen` they also leave Home',
    body: z.object({
      ids: z.array(z.string().max(40)).max(BADGES.length),
      seen: z.boolean().default(true),
    }),
    handler: recordShowing,
  },
];
