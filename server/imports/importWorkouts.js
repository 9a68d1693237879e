// Stores a batch of workouts from a health store, and says what became of each.
import { randomUUID } from 'node:crypto';
import { prepared } from '../database/prepared.js';
import { refusal } from '../errors.js';
import { newActivityRow, ofType } from '../ledger/activityRows.js';
import { changeActivities } from '../ledger/changeActivities.js';
import { NOTHING_EARNED } from '../ledger/outcome.js';

const MEASURED = ['startedAt', 'endedAt', 'durationSec', 'distanceM', 'typeId'];

const selectSwitch = prepared((db, { id }) =>
  db.selectFrom('users').select('healthSync').where('id', '=', id),
);

async function storedByExternalId({ db, me }, workouts) {
  const externalIds = workouts.flatMap(({ columns }) => (columns ? columns.externalId : []));
  if (externalIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('activities')
    .selectAll()
    .where('userId', '=', me.id)
    .where('externalId', 'in', externalIds)
    // Without an order, SQLite passes over the index and reads the person's whole history.
    .orderBy('externalId')
    .execute();
  return new Map(rows.map((row) => [row.externalId, row]));
}

// The row with the store's newer version in it, or null when that brings nothing new.
function revised(row, columns) {
  if (row.deletedAt !== null) return null;
  const next = {
    ...row,
    ...columns,
    // A phone that has travelled writes the same start with another offset.
    ...(columns.startedAt === row.startedAt && { day: row.day, offsetMinutes: row.offsetMinutes }),
    ...(row.typeChosen && ofType(row.typeId)),
    // A phone that may not read distances doesn't erase one.
    distanceM: columns.distanceM ?? row.distanceM,
    origin: columns.origin ?? row.origin,
  };
  return MEASURED.some((column) => next[column] !== row[column]) ? next : null;
}

const keptOutAs = (row) => (row.deletedAt === null ? row.skipped : 'deleted');

// `context.prepared` holds the batch as `readWorkout` read it.
export async function importWorkouts(context) {
  const { db, me, prepared: workouts } = context;
  if (!(await selectSwitch.first(db, me)).healthSync) throw refusal('sync_off');

  const rows = await storedByExternalId(context, workouts);
  const changed = new Map();
  const novelties = workouts.map(({ columns }) => {
    if (!columns) return null;
    const known = rows.get(columns.externalId);
    const row = known
      ? revised(known, columns)
      : newActivityRow(context, { id: randomUUID(), source: 'health', ...columns });
    if (!row) return 'duplicate';
    rows.set(row.externalId, row);
    changed.set(row.externalId, row);
    return known ? 'updated' : 'imported';
  });

  const { saved, outcome } =
    changed.size > 0
      ? await changeActivities(context, [...changed.values()])
      : { saved: [], outcome: NOTHING_EARNED };
  for (const row of saved) rows.set(row.externalId, row);

  const results = workouts.map(({ externalId, columns, reason }, index) =>
    columns
      ? { externalId, outcome: keptOutAs(rows.get(columns.externalId)) ?? novelties[index] }
      : { externalId, outcome: 'invalid', reason },
  );
  return { results, ...outcome };
}
