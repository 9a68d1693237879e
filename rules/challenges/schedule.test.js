// Phases, days left and pace.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysLeft, paceOf, phaseOf, whatIsLeft } from './schedule.js';

const challenge = { status: 'active', startsAt: '2027-01-01', endsAt: '2027-01-10', finalAt: 1000 };
const goals = { body: 100, mind: 0, spirit: 0, tasks: 0 };

test('both dates are included, and a draft never ends', () => {
  const days = ['2026-12-31', '2027-01-01', '2027-01-10', '2027-01-11'];
  assert.deepEqual(
    days.map((day) => [phaseOf(challenge, day, 999), daysLeft(challenge, day)]),
    [
      ['upcoming', 10],
      ['running', 10],
      ['running', 1],
      ['provisional', 0],
    ],
  );
  assert.equal(phaseOf(challenge, '2027-01-14', 1000), 'final');
  assert.equal(phaseOf({ ...challenge, status: 'draft' }, '2027-01-14', 1000), 'draft');
});

test('what is left is said in plain words', () => {
  assert.deepEqual(whatIsLeft({ ...goals, mind: 5, spirit: 2 }, { body: 65, mind: 9, spirit: 1 }, 4), [
    { part: 'body', amount: 35, perDay: 9, text: '35 more Body minutes' },
    { part: 'spirit', amount: 1, perDay: 1, text: '1 more journal entry' },
  ]);
});

test('pace counts the whole days since the person began', () => {
  const pace = (body, today, joinedDay = '2026-12-20') =>
    paceOf(challenge, { goals, done: { body }, joinedDay }, today);
  assert.equal(pace(0, '2026-12-31'), 'not_started');
  assert.equal(pace(0, '2027-01-01'), 'on_pace');
  assert.equal(pace(50, '2027-01-06'), 'on_pace');
  assert.equal(pace(49, '2027-01-06'), 'behind');
  assert.equal(pace(0, '2027-01-06', '2027-01-06'), 'on_pace');
  assert.equal(pace(99, '2027-01-11'), 'over');
  assert.equal(pace(100, '2027-01-11'), 'finished');
});
