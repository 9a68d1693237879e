// What counts toward a challenge, and the progress that it makes.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contributionOf, tally } from './counting.js';
import { partPercents, progressOf } from './progress.js';

const joinedAt = Date.parse('2027-01-05T12:00:00Z');
const participation = { joinedAt, joinedDay: '2027-01-05', arrivalsAtJoin: 3 };
const challenge = {
  startsAt: '2027-01-01',
  endsAt: '2027-01-31',
  finalAt: Date.parse('2027-02-04T00:00:00Z'),
  targets: { bodyMin: 100, mindMin: 50, spiritCount: 0 },
};
const walk = (changes) => ({
  pillar: 'body',
  source: 'manual',
  day: '2027-01-05',
  startedAt: joinedAt - 3_600_000,
  durationSec: 20 * 60 + 59,
  arrival: 4,
  receivedAt: joinedAt,
  ...changes,
});
const judge = (changes) => contributionOf(challenge, participation, walk(changes));
const parts = (amounts) => ({ body: 0, mind: 0, spirit: 0, tasks: 0, ...amounts });

test('a typed entry counts on the day of joining only if it arrived after the join', () => {
  assert.deepEqual(judge(), { part: 'body', amount: 20, reason: null });
  assert.equal(judge({ arrival: 3 }).reason, 'before_joining');
  assert.equal(judge({ day: '2027-01-04' }).reason, 'before_joining');
});

test('a recording counts if it started at or after the join, whenever it arrived', () => {
  for (const source of ['gps', 'health']) {
    assert.equal(judge({ source, startedAt: joinedAt, arrival: 1 }).amount, 20);
    assert.equal(judge({ source, startedAt: joinedAt - 1 }).reason, 'before_joining');
  }
});

test('each activity that does not count has its reason', () => {
  assert.equal(judge({ day: '2026-12-31' }).reason, 'before_start');
  assert.equal(judge({ day: '2027-01-31' }).reason, null);
  assert.equal(judge({ day: '2027-02-01' }).reason, 'after_end');
  assert.equal(judge({ pillar: 'spirit' }).reason, 'no_target');
  assert.equal(judge({ pillar: 'mind', durationSec: 0 }).reason, 'no_minutes');
  assert.equal(judge({ receivedAt: challenge.finalAt }).reason, 'too_late');
});

test('a buddy doubles Body minutes alone, after shared minutes are taken off', () => {
  assert.equal(judge({ buddy: true }).amount, 40);
  assert.equal(judge({ buddy: true, sharedMinutes: 5 }).amount, 30);
  assert.equal(judge({ buddy: true, pillar: 'mind' }).amount, 20);
});

test('a day is active when it adds to a target, even one already met', () => {
  const activities = [
    walk({ durationSec: 6000 }),
    walk({ day: '2027-01-06' }),
    walk({ day: '2027-01-06', pillar: 'mind' }),
    walk({ day: '2027-01-07', pillar: 'spirit' }),
  ];
  assert.deepEqual(tally(challenge, participation, activities), {
    body: 120,
    mind: 20,
    spirit: 0,
    activeDays: 2,
  });
});

test('progress is exact and rounded down once', () => {
  assert.equal(progressOf(parts({ body: 100 }), parts({ body: 29 })), 29);
  assert.equal(progressOf(parts({ body: 200 }), parts({ body: 199 })), 99);
  assert.equal(
    progressOf(parts({ body: 3, mind: 3, spirit: 3 }), parts({ body: 1, mind: 1, spirit: 1 })),
    33,
  );
  assert.equal(progressOf(parts({ body: 3, mind: 3 }), parts({ body: 1, mind: 2 })), 50);
});

test('a part stops at 100%, and one without a target is left out', () => {
  const goals = parts({ body: 100, tasks: 2 });
  const done = parts({ body: 1000, mind: 30 });
  assert.equal(progressOf(goals, done), 50);
  assert.deepEqual(partPercents(goals, done), { body: 100, mind: null, spirit: null, tasks: 0 });
});
