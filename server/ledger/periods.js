// Keeps a person's totals by day and by month.
import { sql } from 'kysely';
import { monthOf } from '#rules/days';
import { addTotals, NO_TOTALS, TOTALS } from '#rules/totals';
import { preparedForRows } from '../database/prepared.js';

// The days that make a streak, in date order. A day's row outlives the deletion of its last activity.
export const activeDaysOf = (db, userId) =>
  db
    .selectFrom('days')
    .where('userId', '=', userId)
    .where((eb) => eb.or([eb('activities', '>', 0), eb('answers', '>', 0)]))
    .orderBy('day');

function totalsAdder(table, key, otherColumns = []) {
  const sums = TOTALS.map((column) => [
    column,
    sql`${sql.ref(`${table}.${column}`)} + ${sql.ref(`excluded.${column}`)}`,
  ]);
  return preparedForRows([...key, ...otherColumns, ...TOTALS], (db, rows) => {
    const upsert = db
      .insertInto(table)
      .values(rows)
      .onConflict((conflict) => conflict.columns(key).doUpdateSet(Object.fromEntries(sums)));
    return otherColumns.length > 0 ? upsert.returning([key.at(-1), ...otherColumns]) : upsert;
  });
}

const addToDays = totalsAdder('days', ['userId', 'day'], ['pointsPerXp']);
const addToMonths = totalsAdder('months', ['orgId', 'month', 'userId']);

// Adds each day's `change`, and gives the days back with the `pointsPerXp` that each one keeps.
export async function addToPeriods({ db, me }, days) {
  const byMonth = new Map();
  for (const { day, change } of days)
    byMonth.set(monthOf(day), addTotals(byMonth.get(monthOf(day)) ?? NO_TOTALS, change));
  await addToMonths(
    db,
    [...byMonth].map(([month, change]) => ({ orgId: me.orgId, month, userId: me.id, ...change })),
  );

  const stored = await addToDays(
    db,
    days.map(({ day, change }) => ({ userId: me.id, day, pointsPerXp: me.pointsPerXp, ...change })),
  );
  const rates = new Map(stored.map(({ day, pointsPerXp }) => [day, pointsPerXp]));
  return days.map((settled) => ({ pointsPerXp: rates.get(settled.day), ...settled }));
}
