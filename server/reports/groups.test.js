// No row of the report, and no sum or difference of rows, is about a small group.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { showableRows, sumOf } from './groups.js';

const group = (team, participants) => ({
  team,
  people: participants + 2,
  participants,
  activities: participants * 3,
  activeMinutes: participants * 40,
});
const shown = (groups) => showableRows(groups).map((row) => [row.team, row.participants]);

test('large teams each have a row, in name order', () => {
  assert.deepEqual(shown([group('Sales', 20), group('Design', 6)]), [
    ['Design', 6],
    ['Sales', 20],
  ]);
});

test('small teams and people in no team share a row', () => {
  assert.deepEqual(shown([group('Sales', 20), group('Legal', 3), group(null, 3)]), [
    ['Sales', 20],
    [null, 6],
  ]);
});

test('a small remainder takes the smallest large team with it, or the total would give it away', () => {
  assert.deepEqual(shown([group('Sales', 20), group('Design', 7), group('Legal', 2)]), [
    ['Sales', 20],
    [null, 9],
  ]);
});

test('five who took part are too few, since the reader may be one of them', () => {
  assert.deepEqual(shown([group('Sales', 5)]), []);
});

test('for any teams, the rows cover everyone once and each leaves five besides its reader', () => {
  const teams = fc.array(fc.nat(12), { minLength: 1, maxLength: 8 });
  const property = fc.property(teams, (sizes) => {
    const groups = sizes.map((size, index) => group(index === 3 ? null : `Team ${index}`, size));
    const rows = showableRows(groups);
    if (sumOf(groups).participants <= 5) return assert.deepEqual(rows, []);
    assert.deepEqual(sumOf(rows), sumOf(groups));
    assert.ok(rows.every((row) => row.participants - 1 >= 5));
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});
