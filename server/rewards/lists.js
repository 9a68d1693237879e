// Lists of redemptions, newest first: a person's own, or everyone's for an admin.
import { sql } from 'kysely';
import { z } from 'zod';
import { instantAt } from '#rules/days';
import { NEXT_STATUSES } from '#rules/rewards';
import { prepared } from '../database/prepared.js';
import { readCursor, toPage } from '../http/paging.js';
import { id } from '../http/shapes.js';

export const redemption = z.object({
  id: z.string(),
  rewardId: z.string(),
  rewardTitle: z.string(),
  userId: z.string(),
  cost: z.int(),
  status: z.enum(Object.keys(NEXT_STATUSES)),
  createdAt: z.string(),
});

export const presentRedemption = (row) => ({ ...row, createdAt: instantAt(row.createdAt) });

const newestFirst = (db, { before, lastId, limit }) =>
  db
    .selectFrom('redemptions')
    .selectAll('redemptions')
    .where(sql`("redemptions"."createdAt", "redemptions"."id") < (${before}, ${lastId})`)
    .orderBy('redemptions.createdAt', 'desc')
    .orderBy('redemptions.id', 'desc')
    .limit(limit);

const selectOwn = prepared((db, values) => newestFirst(db, values).where('userId', '=', values.userId));

const selectFiltered = ({ db, me, query }, position) =>
  newestFirst(db, position)
    .innerJoin('users', 'users.id', 'redemptions.userId')
    .select(['users.displayName as userName', 'users.email as userEmail'])
    .where('redemptions.orgId', '=', me.orgId)
    .$if(!query.all, (select) => select.where('userId', '=', me.id))
    .$if(Boolean(query.status), (select) => select.where('status', '=', query.status))
    .execute();

const cursorKey = z.tuple([z.int(), id]);

export async function listRedemptions(context) {
  const { db, me, query } = context;
  const [before, lastId] = readCursor(query.cursor, cursorKey) ?? [Number.MAX_SAFE_INTEGER, ''];
  const position = { before, lastId, limit: query.limit + 1 };
  const rows =
    query.all || query.status
      ? await selectFiltered(context, position)
      : await selectOwn(db, { ...position, userId: me.id });
  return toPage(rows, query.limit, { keyOf: (row) => [row.createdAt, row.id], present: presentRedemption });
}
