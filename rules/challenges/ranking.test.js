// Team ranks and the gap to the next place.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gapBetween, rankTeams } from './ranking.js';

const team = (id, members, progressSum, activeDaysSum = 0) => ({ id, members, progressSum, activeDaysSum });
const places = (teams) =>
  rankTeams(teams).map(({ id, rank, progress, needs }) => [id, rank, progress, needs]);

test('one finisher and two zeros lose to three people at 60%', () => {
  assert.deepEqual(places([team('star', 3, 100), team('steady', 3, 180)]), [
    ['steady', 1, 60, 0],
    ['star', 2, 33.3, 0],
  ]);
});

test('level teams are parted by exact mean active days, and otherwise share a place', () => {
  const teams = [team('c', 30, 1500, 60), team('a', 30, 1500, 61), team('d', 3, 150, 6), team('e', 3, 20)];
  assert.deepEqual(places(teams), [
    ['a', 1, 50, 0],
    ['c', 2, 50, 0],
    ['d', 2, 50, 0],
    ['e', 4, 6.6, 0],
  ]);
});

test('a team of fewer than three is listed last, with how many it needs', () => {
  assert.deepEqual(places([team('solo', 1, 100), team('pair', 2, 200), team('trio', 3, 0)]), [
    ['trio', 1, 0, 0],
    ['pair', null, 100, 1],
    ['solo', null, 100, 2],
  ]);
});

test('the gap is in active days only when progress is level', () => {
  const ahead = { rank: 2, progress: 60.1, activeDays: 5 };
  assert.deepEqual(gapBetween({ progress: 33.3, activeDays: 9 }, ahead), {
    rank: 2,
    progress: 26.8,
    activeDays: 0,
  });
  assert.deepEqual(gapBetween({ progress: 60.1, activeDays: 3 }, ahead), {
    rank: 2,
    progress: 0,
    activeDays: 2,
  });
});
