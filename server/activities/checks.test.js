// Which activities the server takes.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverFor } from '../testing/testServer.js';

const gps = (startedAt, endedAt, more) => ({ source: 'gps', startedAt, endedAt, ...more });
const session = (typeId, minutes, time = '08:00') => ({
  source: 'app',
  typeId,
  minutes,
  startedAt: `2027-01-13T${time}:00Z`,
});

const CASES = [
  ['a typed minute', { minutes: 1 }, 200],
  ['59 typed seconds', { durationSec: 59 }, 400],
  ['24 typed hours', { minutes: 1440 }, 200],
  ['over 24 typed hours', { minutes: 1441 }, 400],
  ['typed 40 days back', { startedAt: '2026-12-04T00:00:00Z' }, 200],
  ['typed 41 days back', { startedAt: '2026-12-03T23:59:00Z' }, 400],
  ['typed for later today', { startedAt: '2027-01-13T23:59:00Z' }, 200],
  ['typed for tomorrow', { startedAt: '2027-01-14T00:00:00Z' }, 400],
  ['typed where it is tomorrow already', { startedAt: '2027-01-14T00:30:00+13:00' }, 200],
  ['a typed Mind type', { typeId: 'breathing', minutes: 5 }, 400],
  ['GPS from 99 days ago', gps('2026-10-06T12:00:00Z', '2026-10-06T12:30:00Z'), 200],
  ['GPS from 101 days ago', gps('2026-10-04T12:00:00Z', '2026-10-04T12:30:00Z'), 400],
  ['GPS that ends 10 minutes ahead', gps('2027-01-13T11:40:00Z', '2027-01-13T12:10:00Z'), 200],
  ['GPS that ends 11 minutes ahead', gps('2027-01-13T11:41:00Z', '2027-01-13T12:11:00Z'), 400],
  ['GPS with no end', gps('2027-01-13T08:00:00Z'), 400],
  ['GPS that ends before it starts', gps('2027-01-13T08:00:00Z', '2027-01-13T07:00:00Z'), 400],
  ['GPS of a Mind type', gps('2027-01-13T08:00:00Z', '2027-01-13T08:30:00Z', { typeId: 'focus' }), 400],
  ['10 minutes of breathing', session('breathing', 10), 200],
  ['11 minutes of breathing', session('breathing', 11), 400],
  ['4 minutes of focus', session('focus', 4), 400],
  ['90 minutes of focus', session('focus', 90), 200],
  ['a walk as a session', session('walking', 10), 400],
  ['a journal activity', session('journal', 10), 400],
  ['an answer activity', session('daily-question', 10), 400],
];

test('each source has its own limits', async (t) => {
  const server = await serverFor(t);
  for (const [name, fields, status] of CASES) {
    const person = await server.addPerson();
    assert.equal((await person.try.post('/activities', person.activity(fields))).status, status, name);
  }
});

test('typed minutes total 24 hours a day at most, through edits too', async (t) => {
  const { admin } = await serverFor(t);
  await admin.log({ minutes: 1400 });
  const url = `/activities/${(await admin.log({ minutes: 39 })).activity.id}`;
  assert.equal((await admin.try.post('/activities', admin.activity({ minutes: 2 }))).body.code, 'day_full');
  assert.equal((await admin.try.patch(url, { durationSec: 41 * 60 })).body.code, 'day_full');
  assert.equal((await admin.try.patch(url, { durationSec: 40 * 60 })).status, 200);
});

test('a session that mostly overlaps another is refused', async (t) => {
  const { admin } = await serverFor(t);
  assert.equal((await admin.log(session('focus', 30))).earned.xp, 60);
  for (const inside of [session('breathing', 5, '08:10'), session('focus', 90, '07:30')]) {
    assert.equal((await admin.try.post('/activities', admin.activity(inside))).body.code, 'session_overlap');
  }
  assert.equal((await admin.log(session('breathing', 4, '08:29'))).earned.xp, 8);
});

test('a GPS record is cut to its span and keeps its measurements', async (t) => {
  const { admin } = await serverFor(t);
  const { activity } = await admin.log(gps('2027-01-13T08:00:00Z', '2027-01-13T08:20:00Z', { minutes: 45 }));
  const url = `/activities/${activity.id}`;
  assert.equal(activity.minutes, 20);
  assert.equal((await admin.try.patch(url, { durationSec: 3600 })).body.code, 'locked');
  assert.equal((await admin.patch(url, { typeId: 'running', buddy: true })).activity.xp, 80);
});
