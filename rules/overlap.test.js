// The line-up of overlapping recordings.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE_MS } from './days.js';
import { lineUp } from './overlap.js';

const at = (time) => Date.parse(`2027-01-05T${time}Z`);
const gps = (id, from, to, more) => ({ id, source: 'gps', startedAt: at(from), endedAt: at(to), ...more });
const health = (id, from, to, more) => gps(id, from, to, { source: 'health', externalId: id, ...more });
const DELETED = { deletedAt: at('12:00') };

const verdicts = (...records) =>
  Object.fromEntries(
    [...lineUp(records)].map(([id, { skipped, skippedFor, sharedMinutes }]) => [
      id,
      skipped ? `${skipped} for ${skippedFor}` : sharedMinutes,
    ]),
  );

test('the longer span wins, then the earlier start, then the smaller id', () => {
  assert.deepEqual(verdicts(health('a', '07:00:08', '07:29:50'), health('b', '07:00', '07:30')), {
    a: 'overlap for b',
    b: 0,
  });
  assert.equal(verdicts(health('a', '07:01', '07:31'), health('b', '07:00', '07:30')).a, 'overlap for b');
  assert.equal(verdicts(health('b', '07:00', '07:30'), health('a', '07:00', '07:30')).b, 'overlap for a');
});

test('GPS records go first and always count', () => {
  assert.deepEqual(
    verdicts(health('watch', '06:59', '07:31'), gps('one', '07:00', '07:30'), gps('two', '07:05', '07:10')),
    { watch: 'overlap for one', one: 0, two: 0 },
  );
});

test('cover adds up across records, and time that two of them share is counted once', () => {
  const long = health('long', '07:00', '08:00');
  assert.equal(verdicts(long, gps('a', '07:00', '07:15'), gps('b', '07:30', '07:50')).long, 'overlap for b');
  assert.equal(verdicts(long, gps('a', '07:00', '07:20'), gps('b', '07:05', '07:25:59')).long, 25);
});

test('a skipped record keeps nothing else out', () => {
  assert.deepEqual(
    verdicts(
      gps('own', '07:00', '07:40'),
      health('copy', '07:10', '08:00'),
      health('next', '07:40', '08:00'),
    ),
    { own: 0, copy: 'overlap for own', next: 0 },
  );
});

test('a deleted record keeps its copies out, however long they are, but takes no minutes from the rest', () => {
  assert.deepEqual(
    verdicts(
      health('gone', '07:00', '07:30', DELETED),
      health('copy', '06:50', '07:31'),
      health('next', '07:20', '08:00'),
    ),
    { copy: 'deleted for gone', next: 0 },
  );
});

test('a copy that the person chose to count still gives way to a live record', () => {
  const chosen = [gps('gone', '07:00', '07:30', DELETED), health('copy', '07:00', '07:30', { forced: 1 })];
  assert.equal(verdicts(...chosen).copy, 0);
  assert.equal(verdicts(...chosen, gps('own', '07:00', '07:29')).copy, 'overlap for own');
});

const anyRecords = fc
  .array(fc.tuple(fc.nat(180), fc.integer({ min: 1, max: 60 }), fc.nat(5), fc.nat(7)), { maxLength: 12 })
  .map((rows) =>
    rows.map(([start, length, kind, fate], index) => ({
      id: `r${index}`,
      source: kind === 0 ? 'gps' : 'health',
      startedAt: start * MINUTE_MS,
      endedAt: (start + length) * MINUTE_MS,
      deletedAt: fate === 0 ? 1 : null,
    })),
  );

test('the order of the list never matters', () => {
  const withShuffle = anyRecords.chain((records) =>
    fc.tuple(fc.constant(records), fc.shuffledSubarray(records, { minLength: records.length })),
  );
  fc.assert(
    fc.property(withShuffle, ([records, shuffled]) => assert.deepEqual(lineUp(shuffled), lineUp(records))),
    { seed: 5, numRuns: 500 },
  );
});

test('imports are paid for exactly the minutes that they add', () => {
  const minutesIn = ({ startedAt, endedAt }) =>
    Array.from({ length: (endedAt - startedAt) / MINUTE_MS }, (_, index) => startedAt / MINUTE_MS + index);
  const distinctMinutes = (records) => new Set(records.flatMap(minutesIn)).size;
  fc.assert(
    fc.property(anyRecords, (records) => {
      const line = lineUp(records);
      const counted = records.filter(({ id }) => line.get(id)?.skipped === null);
      const paid = counted
        .filter(({ source }) => source === 'health')
        .reduce((sum, record) => sum + minutesIn(record).length - line.get(record.id).sharedMinutes, 0);
      assert.equal(
        paid,
        distinctMinutes(counted) - distinctMinutes(counted.filter(({ source }) => source === 'gps')),
      );
    }),
    { seed: 5, numRuns: 500 },
  );
});
