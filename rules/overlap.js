// One workout, one credit: which of a person's GPS and health records count when they cover the same time.
// Times are epoch milliseconds.
import { MINUTE_MS } from './days.js';

const COUNTS_IN_FULL = { skipped: null, skippedFor: null, sharedMinutes: 0 };

export const spanOf = (record) => record.endedAt - record.startedAt;
export const sharedTime = (a, b) => Math.min(a.endedAt, b.endedAt) - Math.max(a.startedAt, b.startedAt);
const byStart = (a, b) => a.startedAt - b.startedAt;
const isGps = (record) => record.source === 'gps';

const byPlaceInLine = (a, b) =>
  isGps(b) - isGps(a) ||
  spanOf(b) - spanOf(a) ||
  byStart(a, b) ||
  ((a.externalId ?? a.id) < (b.externalId ?? b.id) ? -1 : 1);

// How much of a record's span the others cover between them, and which of them covers most.
function coverage(record, others) {
  const touching = others.filter((other) => sharedTime(record, other) > 0).sort(byStart);
  let coveredMs = 0;
  let reached = record.startedAt;
  let closest = touching[0];
  for (const other of touching) {
    const end = Math.min(other.endedAt, record.endedAt);
    coveredMs += Math.max(0, end - Math.max(other.startedAt, reached));
    reached = Math.max(reached, end);
    if (sharedTime(record, other) > sharedTime(record, closest)) closest = other;
  }
  return { coveredMs, closest, mostly: coveredMs * 2 > spanOf(record) };
}

function verdictOn(record, countedAhead, deleted) {
  if (isGps(record)) return COUNTS_IN_FULL;
  const byDeleted = coverage(record, record.forced ? [] : deleted);
  if (byDeleted.mostly) return { ...COUNTS_IN_FULL, skipped: 'deleted', skippedFor: byDeleted.closest.id };
  const byCounted = coverage(record, countedAhead);
  if (byCounted.mostly) return { ...COUNTS_IN_FULL, skipped: 'overlap', skippedFor: byCounted.closest.id };
  return { ...COUNTS_IN_FULL, sharedMinutes: Math.floor(byCounted.coveredMs / MINUTE_MS) };
}

// Records joined by shared time, directly or through others. One chain never affects another.
function chainsOf(records) {
  const chains = [];
  let chainEnd = -Infinity;
  for (const record of [...records].sort(byStart)) {
    if (record.startedAt >= chainEnd) chains.push([]);
    chains.at(-1).push(record);
    chainEnd = Math.max(chainEnd, record.endedAt);
  }
  return chains;
}

// Maps the id of each record that isn't deleted to `{ skipped, skippedFor, sharedMinutes }`.
// The order of the list never matters.
export function lineUp(records) {
  const verdicts = new Map();
  for (const chain of chainsOf(records)) {
    chain.sort(byPlaceInLine);
    const deleted = chain.filter((record) => record.deletedAt);
    const counted = [];
    for (const record of chain.filter(({ deletedAt }) => !deletedAt)) {
      const verdict = verdictOn(record, counted, deleted);
      if (!verdict.skipped) counted.push(record);
      verdicts.set(record.id, verdict);
    }
  }
  return verdicts;
}
