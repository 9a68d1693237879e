// Distance from generated tracks whose true length is known.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { measureTrack } from './track.js';

const METRES_PER_DEGREE = 111_195;

// A fix `metres` north of the start, `seconds` after it.
const at = (seconds, metres, acc = 5) => ({
  lat: 51 + metres / METRES_PER_DEGREE,
  lng: 0,
  t: seconds * 1000,
  acc,
});

const steady = (seconds, metresPerSecond) =>
  Array.from({ length: seconds + 1 }, (_, second) => at(second, second * metresPerSecond));

const measure = (fixes, { typeId = 'running', pauses = [] } = {}) =>
  measureTrack({ typeId, watch: { startedAt: 0, pauses }, fixes });

test('a steady run measures its length, and so does a slow walk', () => {
  assert.equal(measure(steady(250, 4)).distanceM, 1000);
  assert.equal(measure(steady(1000, 0.5)).distanceM, 500);
});

test('a degree of longitude is shorter away from the equator, also across the date line', () => {
  const fixes = [179.995, -179.995].map((lng, index) => ({ lat: 60, lng, t: index * 200_000, acc: 5 }));
  assert.equal(measure(fixes).distanceM, 556);
});

test('no fixes, or one, measure nothing', () => {
  assert.deepEqual(measure([]), { lines: [], distanceM: 0 });
  assert.deepEqual(measure([at(0, 0)]), { lines: [], distanceM: 0 });
});

test('fixes with an accuracy worse than 50 m, or an invalid one, are dropped', () => {
  const withDetour = (acc) => measure([at(0, 0), at(60, 300, acc), at(120, 100)]).distanceM;
  assert.deepEqual([50, 51, -1].map(withDetour), [500, 100, 100]);
});

test('a jump of more than 50 km/h is dropped on foot and kept on a ride', () => {
  const fixes = [at(0, 0), at(10, 150), at(20, 60)];
  assert.equal(measure(fixes).distanceM, 60);
  assert.equal(measure(fixes, { typeId: 'cycling' }).distanceM, 240);
  assert.equal(measure([at(0, 0), at(10, 138), at(20, 60)]).distanceM, 216);
});

test('a wrong first fix costs nothing and adds nothing', () => {
  const { lines, distanceM } = measure([at(0, -900), ...steady(251, 4).slice(1)]);
  assert.equal(distanceM, 1000);
  assert.equal(lines.length, 1);
});

test('standing still adds next to nothing', () => {
  const standing = Array.from({ length: 600 }, (_, second) => at(second, 3 * Math.sin(second), 15));
  assert.ok(measure(standing).distanceM < 5);
});

test('no distance is added during or across a pause, or before the start', () => {
  const fixes = [at(-20, -80), at(0, 0), at(50, 200), at(100, 400), at(500, 900), at(550, 1100)];
  const { lines, distanceM } = measure(fixes, { pauses: [{ from: 50_000, to: 500_000 }] });
  assert.equal(distanceM, 400);
  assert.equal(lines.length, 2);
});

test('the order in which fixes arrive, and repeats, never matter', () => {
  const fixes = steady(60, 3);
  const twice = [...fixes, ...fixes];
  fc.assert(
    fc.property(fc.shuffledSubarray(twice, { minLength: twice.length }), (shuffled) =>
      assert.deepEqual(measure(shuffled), measure(fixes)),
    ),
    { seed: 6, numRuns: 30 },
  );
});
