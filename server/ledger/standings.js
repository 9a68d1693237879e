// A person's all-time totals and points. This row is also the lock on everything that they own.
import { addDays } from '#rules/days';
import { extendStreak, streakOver } from '#rules/streak';
import { addTotals, TOTALS } from '#rules/totals';
import { pointsEarned } from '#rules/xp';
import { locking } from '../database/dialect.js';
import { prepared } from '../database/prepared.js';
import { activeDaysOf } from './periods.js';

const standingOf = (db, { userId }) => db.selectFrom('standings').selectAll().where('userId', '=', userId);
const selectStanding = prepared(standingOf);
const selectForUpdate = prepared((db, values) => locking(db, standingOf(db, values)));

export const findStanding = (db, userId) => selectStanding.first(db, { userId });

// Makes one person's writes take turns, until the transaction ends.
export const lockStanding = (db, userId) => selectForUpdate.first(db, { userId });

// `pointsSpent` includes points that are held. An automatic correction can leave this below zero.
export const balanceOf = (standing) => standing.pointsEarned - standing.pointsSpent;

const LEDGER_COLUMNS = [
  ...TOTALS,
  'xpByRate',
  'pointsEarned',
  'lastActiveDay',
  'lastRun',
  'longestStreak',
  'arrivals',
];

export const saveStanding = prepared((db, standing) =>
  db
    .updateTable('standings')
    .set(Object.fromEntries(LEDGER_COLUMNS.map((column) => [column, standing[column]])))
    .where('userId', '=', standing.userId),
);

const selectActiveDays = prepared((db, { userId, from }) =>
  activeDaysOf(db, userId).select('day').where('day', '>=', from),
);

const streakSince = async (db, { userId }, from) =>
  streakOver((await selectActiveDays(db, { userId, from })).map(({ day }) => day));

async function streakAfter(db, standing, days) {
  const turned = days.filter(({ before, after }) => (before.length === 0) !== (after.length === 0));
  if (turned.some(({ after }) => after.length === 0)) return streakSince(db, standing, '');

  const added = turned.map(({ day }) => day);
  if (added.every((day) => day > (standing.lastActiveDay ?? ''))) return added.reduce(extendStreak, standing);
  // A day that is filled in late can join an earlier run, which is no longer than the longest so far.
  const recent = await streakSince(db, standing, addDays(added[0], -standing.longestStreak));
  return { ...recent, longestStreak: Math.max(recent.longestStreak, standing.longestStreak) };
}

// `days` are settled days in ascending order, already saved.
export async function standingAfter(db, standing, days) {
  const xpByRate = JSON.parse(standing.xpByRate);
  for (const { pointsPerXp, change } of days)
    xpByRate[pointsPerXp] = (xpByRate[pointsPerXp] ?? 0) + change.xp;
  const { lastActiveDay, lastRun, longestStreak } = await streakAfter(db, standing, days);
  return {
    ...standing,
    ...days.map(({ change }) => change).reduce(addTotals, standing),
    lastActiveDay,
    lastRun,
    longestStreak,
    xpByRate: JSON.stringify(xpByRate),
    pointsEarned: pointsEarned(xpByRate),
  };
}
