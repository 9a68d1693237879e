// A person's recent imports, counted or not, and their choice to count a copy of something that they deleted.
import { sql } from 'kysely';
import { z } from 'zod';
import { DAY_MS } from '#rules/days';
import { LIMITS } from '#rules/limits';
import { saveActivityRow, unchanged } from '../activities/log.js';
import { activity, presentActivity, SHOWN_COLUMNS } from '../activities/shapes.js';
import { prepared } from '../database/prepared.js';
import { found, refusal } from '../errors.js';
import { readCursor, toPage } from '../http/paging.js';
import { id as idShape } from '../http/shapes.js';
import { findActivity, isCounted } from '../ledger/activityRows.js';

export const recentWorkout = activity.extend({
  status: z.enum(['counted', 'overlap', 'copy-of-deleted', 'deleted']),
  keptOutBy: activity.pick({ typeId: true, source: true, origin: true }).nullable(),
});

const cursorKey = z.tuple([z.int(), idShape]);

const selectPage = prepared((db, { userId, since, endedAt, id, limit }) =>
  db
    .selectFrom('activities as own')
    .leftJoin('activities as other', (join) =>
      join.onRef('other.userId', '=', 'own.userId').onRef('other.id', '=', 'own.skippedFor'),
    )
    .select([...SHOWN_COLUMNS, 'skipped', 'skippedFor', 'deletedAt'].map((column) => `own.${column}`))
    .select(['other.typeId as otherTypeId', 'other.source as otherSource', 'other.origin as otherOrigin'])
    .where('own.userId', '=', userId)
    .where('own.source', '=', 'health')
    .where('own.endedAt', '>', since)
    .where(sql`("own"."endedAt", "own"."id") < (${endedAt}, ${id})`)
    .orderBy('own.endedAt', 'desc')
    .orderBy('own.id', 'desc')
    .limit(limit),
);

function statusOf(row) {
  if (row.deletedAt !== null) return 'deleted';
  return row.skipped === 'deleted' ? 'copy-of-deleted' : (row.skipped ?? 'counted');
}

const present = (row) =>
  Object.assign(presentActivity(row), {
    status: statusOf(row),
    keptOutBy: row.skippedFor && {
      typeId: row.otherTypeId,
      source: row.otherSource,
      origin: row.otherOrigin,
    },
  });

export async function listRecent({ db, me, now, query: { cursor, limit } }) {
  const [endedAt, id] = readCursor(cursor, cursorKey) ?? [Number.MAX_SAFE_INTEGER, ''];
  const since = now - LIMITS.timedDaysBack * DAY_MS;
  const rows = await selectPage(db, { userId: me.id, since, endedAt, id, limit: limit + 1 });
  return toPage(rows, limit, { keyOf: (row) => [row.endedAt, row.id], present });
}

export async function countThisOne(context) {
  const row = await findActivity(context, context.params.id);
  found(row?.source === 'health');
  if (isCounted(row)) return unchanged(row);
  if (statusOf(row) !== 'copy-of-deleted') {
    throw refusal('locked', 'Only a copy of a workout that you deleted can be counted this way.');
  }
  return saveActivityRow(context, { ...row, forced: 1 });
}
