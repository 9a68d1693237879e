// XP, points, levels, days and streaks as pure arithmetic.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayOf, instantAt, offsetOf } from './days.js';
import { currentStreak, streakOver } from './streak.js';
import { levelOf, levelProgress, pointsEarned, scoreDay } from './xp.js';

const activity = (id, typeId, minutes, startedAt = 0) => ({
  id,
  typeId,
  durationSec: minutes * 60,
  startedAt,
});

test('the 240 Body minutes go to the highest rate, then the earliest start', () => {
  const scores = scoreDay([
    activity('late', 'walking', 100, 2),
    activity('early', 'walking', 100, 1),
    activity('run', 'running', 100, 3),
  ]);
  assert.deepEqual(Object.fromEntries(scores), {
    run: { xp: 400, cappedMinutes: 0 },
    early: { xp: 200, cappedMinutes: 0 },
    late: { xp: 80, cappedMinutes: 60 },
  });
});

test('Mind minutes are outside the cap, and part of a minute earns nothing', () => {
  const scores = scoreDay([activity('walk', 'walking', 240), activity('focus', 'focus', 25.99)]);
  assert.equal(scores.get('focus').xp, 50);
});

test('points are rounded down once for each rate', () => {
  assert.equal(pointsEarned({ 10: 159, 20: 39 }), 16);
});

test('levels start at 0, 50, 200 and 450 XP', () => {
  assert.deepEqual([0, 49, 50, 199, 200, 450].map(levelOf), [1, 1, 2, 2, 3, 4]);
  assert.deepEqual(levelProgress(125), { level: 2, fraction: 0.5, xpToNext: 75 });
});

test('an instant keeps its day and offset through storage', () => {
  for (const instant of [
    '2027-01-01T00:00:00+01:00',
    '2026-12-31T22:00:00.250-08:00',
    '2027-03-01T05:00:00+05:45',
  ]) {
    assert.equal(instantAt(Date.parse(instant), offsetOf(instant)), instant);
  }
  assert.equal(dayOf('2026-12-31T22:00:00-08:00'), '2026-12-31');
});

test('a streak survives until the day after its last one ends', () => {
  const streak = streakOver(['2026-12-20', '2026-12-21', '2026-12-22', '2026-12-31', '2027-01-01']);
  assert.equal(streak.longestStreak, 3);
  assert.deepEqual(
    ['2027-01-01', '2027-01-02', '2027-01-03'].map((today) => currentStreak(streak, today)),
    [2, 2, 0],
  );
});
