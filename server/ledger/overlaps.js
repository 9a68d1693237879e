// Works out again which GPS and health records count, around the ones that are changing.
import { DAY_MS } from '#rules/days';
import { LIMITS } from '#rules/limits';
import { lineUp } from '#rules/overlap';
import { prepared } from '../database/prepared.js';

export const isRecorded = ({ source }) => source === 'gps' || source === 'health';

// No record is longer than the limit, so `latestEnd` keeps the scan of the index short.
const selectDuring = prepared((db, { userId, from, to, latestEnd }) =>
  db
    .selectFrom('activities')
    .selectAll()
    .where('userId', '=', userId)
    .where('endedAt', '>', from)
    .where('endedAt', '<', latestEnd)
    .where('startedAt', '<', to)
    .where('source', '!=', 'app'),
);

const widened = (period, rows) =>
  rows.reduce(
    ({ from, to }, row) => ({ from: Math.min(from, row.startedAt), to: Math.max(to, row.endedAt) }),
    period,
  );

// A verdict can turn on a neighbour's, and that on the next, so the period grows until no record sticks out.
async function storedAround({ db, me }, rows) {
  let period = widened({ from: Infinity, to: -Infinity }, rows);
  for (;;) {
    const latestEnd = period.to + LIMITS.recordingSpanDays * DAY_MS;
    const stored = await selectDuring(db, { userId: me.id, ...period, latestEnd });
    const wider = widened(period, stored);
    if (wider.from === period.from && wider.to === period.to) return stored;
    period = wider;
  }
}

const differs = (row, verdict = {}) =>
  Object.entries(verdict).some(([column, value]) => row[column] !== value);

// Gives the changed rows and every neighbour whose verdict they change. Nothing has been written yet:
// `previous` holds the changed rows as they are stored, because a record that moves frees its old neighbours.
export async function resolveOverlaps(context, changed, previous) {
  const changedIds = new Set(changed.map(({ id }) => id));
  const stored = await storedAround(context, [...changed, ...previous].filter(isRecorded));
  const neighbours = stored.filter(({ id }) => !changedIds.has(id));
  const verdicts = lineUp([...changed.filter(isRecorded), ...neighbours]);
  const affected = neighbours.filter((row) => differs(row, verdicts.get(row.id)));
  return [...changed, ...affected].map((row) => ({ ...row, ...verdicts.get(row.id) }));
}
