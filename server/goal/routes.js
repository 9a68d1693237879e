// The company goal: admins set one a month, and everyone follows it.
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { goalProblems } from '#rules/rewards';
import { refuseProblems } from '../errors.js';
import { page, pageQuery, readCursor, toPage } from '../http/paging.js';
import { month } from '../http/shapes.js';
import { currentGoal, goal, goalProgress } from './progress.js';

const monthParams = z.object({ month });

async function listGoals({ db, me, query }) {
  const before = readCursor(query.cursor, month);
  const rows = await db
    .selectFrom('goals')
    .selectAll()
    .where('orgId', '=', me.orgId)
    .$if(Boolean(before), (select) => select.where('month', '<', before))
    .orderBy('month', 'desc')
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query.limit, { keyOf: (row) => row.month });
}

function setGoal({ db, me, params, body }) {
  refuseProblems(goalProblems(body));
  return db
    .insertInto('goals')
    .values({ id: randomUUID(), orgId: me.orgId, month: params.month, ...body })
    .onConflict((conflict) => conflict.columns(['orgId', 'month']).doUpdateSet(body))
    .returningAll()
    .executeTakeFirst();
}

async function removeGoal({ db, me, params }) {
  await db.deleteFrom('goals').where('orgId', '=', me.orgId).where('month', '=', params.month).execute();
}

export default [
  {
    method: 'GET',
    url: '/goal',
    summary: "This month's company goal, with the caller's share",
    response: z.object({ goal: goalProgress.nullable() }),
    handler: async (context) => ({ goal: await currentGoal(context) }),
  },
  {
    method: 'GET',
    url: '/goals',
    summary: "Each month's goal, latest first",
    access: ['admin'],
    query: z.object(pageQuery(12)),
    response: page(goal),
    handler: listGoals,
  },
  {
    method: 'PUT',
    url: '/goals/:month',
    summary: "Set or change a month's goal",
    access: ['admin'],
    params: monthParams,
    body: z.object({ metric: goal.shape.metric, target: z.number() }),
    response: goal,
    handler: setGoal,
  },
  {
    method: 'DELETE',
    url: '/goals/:month',
    summary: "Remove a month's goal",
    access: ['admin'],
    params: monthParams,
    handler: removeGoal,
  },
];
