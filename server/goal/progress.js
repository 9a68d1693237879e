// This month's company goal as one person sees it.
import { z } from 'zod';
import { monthOf } from '#rules/days';
import { GOAL_METRICS } from '#rules/rewards';
import { prepared } from '../database/prepared.js';
import { dayIn } from '../time.js';
import { companyTotal } from './tally.js';

export const goal = z.object({
  id: z.string(),
  orgId: z.string(),
  month: z.string(),
  metric: z.enum(Object.keys(GOAL_METRICS)),
  target: z.int(),
});

export const goalProgress = goal.extend({
  total: z.int(),
  percent: z.int().describe('Rounded down, and 100 at most'),
  mine: z.int(),
  sharePercent: z.number().describe("The caller's part of the total, to one decimal"),
});

const selectGoal = prepared((db, { orgId, month, userId }) =>
  db
    .selectFrom('goals')
    .leftJoin('months', (join) =>
      join
        .onRef('months.orgId', '=', 'goals.orgId')
        .onRef('months.month', '=', 'goals.month')
        .on('months.userId', '=', userId),
    )
    .selectAll('goals')
    .select(Object.values(GOAL_METRICS))
    .where('goals.orgId', '=', orgId)
    .where('goals.month', '=', month),
);

export async function currentGoal(context) {
  const { db, me, now } = context;
  const month = monthOf(dayIn(me.timezone, now));
  const row = await selectGoal.first(db, { orgId: me.orgId, month, userId: me.id });
  if (!row) return null;

  const mine = row[GOAL_METRICS[row.metric]] ?? 0;
  const total = await companyTotal(context, row, mine);
  return {
    total,
    percent: Math.min(100, Math.floor((total * 100) / row.target)),
    mine,
    sharePercent: total === 0 ? 0 : Math.round((mine * 1000) / total) / 10,
    ...row,
  };
}
