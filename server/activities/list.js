// Reads a person's counted activities, newest first.
import { sql } from 'kysely';
import { z } from 'zod';
import { prepared } from '../database/prepared.js';
import { readCursor, toPage } from '../http/paging.js';
import { day as dayShape, id as idShape } from '../http/shapes.js';
import { countedActivities } from '../ledger/activityRows.js';
import { presentActivity, SHOWN_COLUMNS } from './shapes.js';

const cursorKey = z.tuple([dayShape, z.int(), idShape]);

const selectPage = prepared((db, { userId, from, day, startedAt, id, pillar, limit }) =>
  countedActivities(db, userId)
    .clearSelect()
    .select([...SHOWN_COLUMNS, 'arrival', 'receivedAt'])
    .where('day', '>=', from)
    .where(sql`("day", "startedAt", "id") < (${day}, ${startedAt}, ${id})`)
    .where('pillar', 'like', pillar)
    .orderBy('day', 'desc')
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit),
);

// `present` is given each row, which also holds what a challenge needs to judge it.
export async function listActivities(
  { db, me },
  { from = '0000', to = '9999', pillar = '%', cursor, limit },
  present = presentActivity,
) {
  const [day, startedAt, id] = readCursor(cursor, cursorKey) ?? [to, Number.MAX_SAFE_INTEGER, ''];
  const rows = await selectPage(db, { userId: me.id, from, day, startedAt, id, pillar, limit: limit + 1 });
  return toPage(rows, limit, { keyOf: (row) => [row.day, row.startedAt, row.id], present });
}
