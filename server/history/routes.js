// A person's totals by month, day and week, read from their day rows.
import { z } from 'zod';
import { addDays, daysBetween } from '#rules/days';
import { addTotals, NO_TOTALS, TOTALS } from '#rules/totals';
import { prepared } from '../database/prepared.js';
import { day, list, month } from '../http/shapes.js';
import { dayIn } from '../time.js';

const A_MONDAY = '1969-12-29';

const totals = z.object(Object.fromEntries(TOTALS.map((name) => [name, z.int()])));

const selectDays = prepared((db, { userId, from, to }) =>
  db
    .selectFrom('days')
    .select(['day', ...TOTALS])
    .where('userId', '=', userId)
    .where('day', '>=', from)
    .where('day', '<=', to)
    .orderBy('day'),
);

async function readMonth({ db, me, params }) {
  const rows = await selectDays(db, { userId: me.id, from: `${params.month}-01`, to: `${params.month}-31` });
  const days = rows.filter(({ activities, answers }) => activities + answers > 0);
  return { month: params.month, totals: days.reduce(addTotals, NO_TOTALS), days };
}

async function readWeeks({ db, me, now, query: { to = dayIn(me.timezone, now), count } }) {
  const lastMonday = addDays(to, -(daysBetween(A_MONDAY, to) % 7));
  const from = addDays(lastMonday, -7 * (count - 1));
  const weeks = Array.from({ length: count }, () => NO_TOTALS);
  for (const row of await selectDays(db, { userId: me.id, from, to: addDays(lastMonday, 6) })) {
    const week = Math.floor(daysBetween(from, row.day) / 7);
    weeks[week] = addTotals(weeks[week], row);
  }
  return { items: weeks.map((week, index) => ({ from: addDays(from, 7 * index), ...week })) };
}

export default [
  {
    method: 'GET',
    url: '/history/weeks',
    summary: "The caller's totals for weeks from Monday, oldest first, ending with the week of `to` (today)",
    query: z.object({ to: day.optional(), count: z.coerce.number().int().min(1).max(53).default(8) }),
    response: list(totals.extend({ from: z.string() })),
    handler: readWeeks,
  },
  {
    method: 'GET',
    url: '/history/:month',
    summary: "The caller's totals for a month, and for each of its active days",
    params: z.object({ month }),
    response: z.object({ month: z.string(), totals, days: z.array(totals.extend({ day: z.string() })) }),
    handler: readMonth,
  },
];
