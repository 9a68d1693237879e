// The one way to change a person's activities. It settles XP, points, streak, challenges, the goal and badges.
import { typedMinutesIn } from '#rules/entry';
import { LIMITS } from '#rules/limits';
import { subtractTotals, totalsOf } from '#rules/totals';
import { levelOf, scoreDay } from '#rules/xp';
import { badgesUnlocked } from '../badges/unlocked.js';
import { settleChallenges } from '../challenges/settle.js';
import { refusal } from '../errors.js';
import { countedOnDays, insertActivityRows, isCounted, replaceActivityRows } from './activityRows.js';
import { isRecorded, resolveOverlaps } from './overlaps.js';
import { addToPeriods } from './periods.js';
import { balanceOf, saveStanding, standingAfter } from './standings.js';

async function storedVersions({ db, me }, rows) {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  // The order steers SQLite to the id index, away from the person's whole history.
  return db
    .selectFrom('activities')
    .selectAll()
    .where('userId', '=', me.id)
    .where('id', 'in', ids)
    .orderBy('id')
    .execute();
}

// Each touched day's counted rows, as they were and as they will be.
async function rescoreDays(context, changed, previous) {
  const touched = [...new Set([...changed, ...previous].map(({ day }) => day))].sort();
  const stored = await countedOnDays(context, touched);
  const changedIds = new Set(changed.map(({ id }) => id));
  const counted = [...stored.filter(({ id }) => !changedIds.has(id)), ...changed.filter(isCounted)];

  return touched
    .map((day) => {
      const before = stored.filter((row) => row.day === day);
      const unscored = counted.filter((row) => row.day === day);
      const scores = scoreDay(unscored);
      const after = unscored.map((row) => ({ ...row, ...scores.get(row.id) }));
      return { day, before, after, change: subtractTotals(totalsOf(after), totalsOf(before)) };
    })
    .filter(({ before, after }) => before.length + after.length > 0);
}

// The changed rows with their new scores, and any neighbours whose XP the day's cap moved.
function rowsToSave(changed, days) {
  const rows = new Map(changed.map((row) => [row.id, { ...row, xp: 0, points: 0, cappedMinutes: 0 }]));
  for (const { before, after, pointsPerXp } of days) {
    const xpBefore = new Map(before.map(({ id, xp }) => [id, xp]));
    for (const row of after.filter(({ id, xp }) => rows.has(id) || xpBefore.get(id) !== xp)) {
      rows.set(row.id, { ...row, points: Math.floor(row.xp / pointsPerXp) });
    }
  }
  return [...rows.values()];
}

// `rows` are whole rows as they should now be: from `newActivityRow`, or stored ones with changes, a
// deletion being a `deletedAt`. With `byChoice`, a change that would overdraw the points is refused.
// Call it inside a write that holds `context.standing`, which it keeps current.
export async function changeActivities(context, rows, { byChoice = false } = {}) {
  const { db, standing: before } = context;
  let { arrivals } = before;
  const previous = await storedVersions(
    context,
    rows.filter(({ arrival }) => arrival !== null),
  );
  const numbered = rows.map((row) => (row.arrival === null ? { ...row, arrival: ++arrivals } : row));
  const changed = rows.some(isRecorded) ? await resolveOverlaps(context, numbered, previous) : numbered;

  const rescored = await rescoreDays(context, changed, previous);
  if (rescored.some((day) => typedMinutesIn(day.after) > LIMITS.typedMinutesPerDay))
    throw refusal('day_full');
  const days = await addToPeriods(context, rescored);
  const after = { ...(await standingAfter(db, before, days)), arrivals };
  if (byChoice && balanceOf(after) < Math.min(0, balanceOf(before))) throw refusal('negative_balance');

  const saved = rowsToSave(changed, days);
  await insertActivityRows(
    db,
    saved.filter(({ arrival }) => arrival > before.arrivals),
  );
  await replaceActivityRows(
    db,
    saved.filter(({ arrival }) => arrival <= before.arrivals),
  );
  await saveStanding(db, after);
  context.standing = after;

  return {
    saved,
    outcome: {
      earned: { xp: after.xp - before.xp, points: after.pointsEarned - before.pointsEarned },
      levelledUp: levelOf(after.xp) > levelOf(before.xp),
      challenges: await settleChallenges(context, days),
      badges: badgesUnlocked(before, after),
    },
  };
}
