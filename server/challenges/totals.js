// Stores a participation's totals, and tells the boards and the person's devices when they move.
import { tally } from '#rules/challenges/counting';
import { goalsOf, PARTS } from '#rules/challenges/parts';
import { progressOf } from '#rules/challenges/progress';
import { prepared } from '../database/prepared.js';
import { countedActivities } from '../ledger/activityRows.js';

const COUNTS = [...PARTS, 'activeDays'];

const updateTotals = prepared((db, row) =>
  db
    .updateTable('participations')
    .set(Object.fromEntries([...COUNTS, 'progress'].map((column) => [column, row[column]])))
    .where('userId', '=', row.userId)
    .where('challengeId', '=', row.id),
);

export const participationChanged = ({ orgId, id, userId, progress }, movesBoard) => ({
  type: 'participation.changed',
  orgId,
  challengeId: id,
  userId,
  progress,
  movesBoard,
});

export const challengeChanged = ({ orgId, id }) => ({ type: 'challenge.changed', orgId, challengeId: id });

// Gives the row as it now is. `counts` holds any of the parts' amounts and `activeDays`.
export async function saveTotals({ db, publish }, before, counts) {
  const after = { ...before, ...counts };
  after.progress = progressOf(goalsOf(after), after);
  const movesRank = after.progress !== before.progress || after.activeDays !== before.activeDays;
  if (movesRank || PARTS.some((part) => after[part] !== before[part])) {
    await updateTotals(db, after);
    publish(participationChanged(after, movesRank && !after.private));
  }
  return after;
}

export const activitiesDuring = prepared((db, { userId, startsAt, endsAt }) =>
  countedActivities(db, userId)
    .clearSelect()
    .select(['day', 'startedAt', 'pillar', 'source', 'durationSec', 'sharedMinutes', 'buddy'])
    .select(['id', 'arrival', 'receivedAt'])
    .where('day', '>=', startsAt)
    .where('day', '<=', endsAt)
    .orderBy('day'),
);

export const recount = async (context, row) =>
  saveTotals(context, row, tally(row, row, await activitiesDuring(context.db, row)));
