// Durations and distances as people type them, and the limits of a typed entry.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { entryProblems, readDistance, readDuration } from './entry.js';

const MINUTES_TYPED = {
  90: [
    '90',
    ' 90 ',
    '1:30',
    '01:30',
    '1:30:00',
    '1:30h',
    '1h 30',
    '1h30',
    '1H30M',
    '1 h 30 min',
    '90m',
    "90'",
  ],
  75: ['1.25h', '1,25 hours', '1 hour and 15 minutes', '1 hr, 15 mins', '75 min.', '７５'],
  30: ['.5h', '0,5 h', '0:30', '30:00', '1800s'],
  28.75: ['28:45', '0:28:45', '28m 45s', '28 min 45', '28,75 min'],
  780: ['13h', '13:00h', '13:00:00'],
};

for (const [minutes, spellings] of Object.entries(MINUTES_TYPED)) {
  test(`reads the ways of typing ${minutes} minutes`, () => {
    for (const typed of spellings) assert.equal(readDuration(typed), minutes * 60, typed);
  });
}

test('does not guess at an unclear duration', () => {
  const unclear = ['', ' ', 'soon', '1.30', '1,5', '1 30', '1:75', '1:3', '-5', '1e3', '5 km', '30m 1h', 'h'];
  for (const typed of unclear) assert.equal(readDuration(typed), null, typed);
});

test('reads a distance in the unit typed, or else in the person’s', () => {
  const cases = [
    ['5', 'km', 5000],
    ['5,2', 'km', 5200],
    ['5.', 'km', 5000],
    [',8', 'km', 800],
    ['1,500', 'km', 1500],
    ['3.1', 'mi', 4989],
    ['5K', 'mi', 5000],
    ['10 kilometers', 'mi', 10_000],
    ['2 Miles', 'km', 3219],
    ['800 m', 'mi', 800],
    ['1,500 m', 'km', 1500],
    ['1.500m', 'km', 1500],
    ['500 yds', 'km', 457],
  ];
  for (const [typed, units, metres] of cases) assert.equal(readDistance(typed, units), metres, typed);
});

test('does not guess at an unclear distance', () => {
  for (const typed of ['', 'far', '-3', '5 2', '5.2.1', '5 laps', '1:30']) {
    assert.equal(readDistance(typed, 'km'), null, typed);
  }
});

test('any text reads as a whole number or as nothing', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789.,: hmsk-') });
  const isClean = (value) => value === null || (Number.isInteger(value) && value >= 0);
  fc.assert(
    fc.property(text, (typed) => isClean(readDuration(typed)) && isClean(readDistance(typed, 'mi'))),
    { seed: 1, numRuns: 2000 },
  );
});

const walk = { typeId: 'walking', durationSec: 1800, distanceM: null, day: '2027-01-31' };
const fieldsRefused = (changes) =>
  Object.keys(entryProblems({ ...walk, ...changes }, { today: '2027-01-31', daysBack: 30 }));

test('an entry lasts 1 minute to 24 hours', () => {
  assert.deepEqual(fieldsRefused({ durationSec: 59 }), ['durationSec']);
  assert.deepEqual(fieldsRefused({ durationSec: 60 }), []);
  assert.deepEqual(fieldsRefused({ durationSec: 86_400 }), []);
  assert.deepEqual(fieldsRefused({ durationSec: 86_401 }), ['durationSec']);
});

test('an entry is dated today or within the days allowed', () => {
  assert.deepEqual(fieldsRefused({ day: '2027-01-01' }), []);
  assert.deepEqual(fieldsRefused({ day: '2026-12-31' }), ['startedAt']);
  assert.deepEqual(fieldsRefused({ day: '2027-02-01' }), ['startedAt']);
});

test('an entry has a Body type and a possible distance', () => {
  assert.deepEqual(fieldsRefused({ typeId: 'breathing' }), ['typeId']);
  assert.deepEqual(fieldsRefused({ typeId: 'levitation' }), ['typeId']);
  assert.deepEqual(fieldsRefused({ distanceM: 2_000_001 }), ['distanceM']);
});
