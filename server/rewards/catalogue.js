// The rewards that an organisation offers.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { z } from 'zod';
import { rewardProblems } from '#rules/rewards';
import { locking } from '../database/dialect.js';
import { prepared } from '../database/prepared.js';
import { found, refuseProblems } from '../errors.js';
import { readCursor, toPage } from '../http/paging.js';
import { id } from '../http/shapes.js';

export const reward = z.object({
  id: z.string(),
  orgId: z.string(),
  title: z.string(),
  cost: z.int(),
  stock: z.int().nullable().describe('What is left to redeem; null for no limit'),
  active: z.boolean(),
});

const present = (row) => ({ ...row, active: Boolean(row.active) });

const selectPage = prepared((db, { orgId, leastActive, cost, lastId, limit }) =>
  db
    .selectFrom('rewards')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('active', '>=', leastActive)
    .where(sql`("cost", "id") > (${cost}, ${lastId})`)
    .orderBy('cost')
    .orderBy('id')
    .limit(limit),
);

const cursorKey = z.tuple([z.int32(), id]);

export async function listRewards({ db, me, query }) {
  const [cost, lastId] = readCursor(query.cursor, cursorKey) ?? [0, ''];
  const leastActive = query.all ? 0 : 1;
  const rows = await selectPage(db, { orgId: me.orgId, leastActive, cost, lastId, limit: query.limit + 1 });
  return toPage(rows, query.limit, { keyOf: (row) => [row.cost, row.id], present });
}

export const lockReward = ({ db, me }, rewardId) =>
  locking(
    db,
    db.selectFrom('rewards').selectAll().where('id', '=', rewardId).where('orgId', '=', me.orgId),
  ).executeTakeFirst();

// Unlimited stock is null, and stays null.
export const changeStock = (db, rewardId, change) =>
  db
    .updateTable('rewards')
    .set((eb) => ({ stock: eb('stock', '+', change) }))
    .where('id', '=', rewardId)
    .execute();

export async function createReward({ db, me, body }) {
  refuseProblems(rewardProblems(body));
  const { title, cost, stock = null, active = true } = body;
  const row = { id: randomUUID(), orgId: me.orgId, title, cost, stock, active: Number(active) };
  await db.insertInto('rewards').values(row).execute();
  return present(row);
}

export async function editReward(context) {
  const { db, params, body } = context;
  refuseProblems(rewardProblems(body));
  const edited = present({ ...found(await lockReward(context, params.id)), ...body });
  const { title, cost, stock, active } = edited;
  await db
    .updateTable('rewards')
    .set({ title, cost, stock, active: Number(active) })
    .where('id', '=', params.id)
    .execute();
  return edited;
}
