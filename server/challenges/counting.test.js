// What a person's activities do for their challenges.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, instantAt, MINUTE_MS } from '#rules/days';
import { serverFor } from '../testing/testServer.js';
import { addChallenge, addWalker, writeJournal } from '../testing/challenges.js';

async function joined(t, fields, options) {
  const server = await serverFor(t, options);
  const challenge = await addChallenge(server.admin, fields);
  return { server, challenge, me: await addWalker(server, challenge, 0) };
}

const recording = (start, minutes) => ({
  minutes,
  startedAt: instantAt(start),
  endedAt: instantAt(start + minutes * MINUTE_MS),
});

test('Acceptance 5: Buddy toggle doubles challenge minutes only', async (t) => {
  const { challenge, me } = await joined(t);
  const { earned, challenges } = await me.log({ minutes: 20, buddy: true });
  assert.deepEqual(earned, { xp: 40, points: 4 });
  assert.deepEqual(challenges, [
    {
      challengeId: challenge.id,
      title: 'January',
      progressBefore: 0,
      progress: 40,
      added: { body: 40, mind: 0, spirit: 0, tasks: 0 },
      reason: null,
      explanation: null,
    },
  ]);
  assert.deepEqual((await challenge.mine(me)).parts, { body: 40, mind: null, spirit: null, tasks: null });
});

test('Acceptance 6: Progress averages all parts', async (t) => {
  const { challenge, me } = await joined(t, {
    targets: { bodyMin: 30, mindMin: 10, spiritCount: 2 },
    tasks: ['Stretch', 'Rest'].map((prompt) => ({ prompt, answerKind: 'tick' })),
  });
  await me.log({ minutes: 45 });
  await writeJournal(me, '2027-01-13');
  await me.post(`/tasks/${challenge.tasks[0].id}/response`);

  const mine = await challenge.mine(me);
  assert.deepEqual(mine.parts, { body: 100, mind: 0, spirit: 50, tasks: 50 });
  assert.equal(mine.progress, 50);
  assert.deepEqual(
    mine.left.map(({ text }) => text),
    ['10 more Mind minutes', '1 more journal entry', '1 more task'],
  );
  assert.deepEqual((await me.get('/home')).challenges[0].mine, mine);
});

test('in one millisecond, a typed entry before the join does not count and one after it does', async (t) => {
  const server = await serverFor(t);
  const challenge = await addChallenge(server.admin);
  const me = await server.addPerson();
  const early = (await me.log({ minutes: 50 })).activity;
  await challenge.join(me);
  await me.log({ minutes: 29 });
  const edit = await me.patch(`/activities/${early.id}`, { durationSec: 3600 });
  const backdated = await me.log({ startedAt: '2027-01-12T12:00:00Z' });

  assert.equal((await challenge.mine(me)).progress, 29);
  assert.equal(edit.challenges[0].reason, 'before_joining');
  assert.equal(backdated.challenges[0].explanation, 'It is from before you joined.');
  assert.equal((await me.get(`/activities/${early.id}`)).challenges[0].reason, 'before_joining');
  const { items } = await me.get(`${challenge.path}/activities`);
  assert.deepEqual(items.map(({ activity, amount }) => `${activity.minutes}:${amount}`).sort(), [
    '29:29',
    '30:0',
    '60:0',
  ]);
});

test('a recording counts by its start, and a workout recorded twice counts once', async (t) => {
  const { server, challenge, me } = await joined(t);
  const joinedAt = server.clock.now();
  server.clock.advance(3 * HOUR_MS);
  await me.log({ source: 'gps', ...recording(joinedAt - MINUTE_MS, 30) });
  assert.equal((await challenge.mine(me)).progress, 0);

  await me.patch('/me', { healthSync: true });
  const { startedAt, endedAt } = recording(joinedAt + HOUR_MS, 30);
  await me.post('/activities/import', {
    workouts: [{ externalId: 'watch', typeId: 'running', startedAt, endedAt, durationSec: 1800 }],
  });
  assert.equal((await challenge.mine(me)).progress, 30);
  await me.log({ source: 'gps', ...recording(joinedAt + HOUR_MS, 28) });
  assert.equal((await challenge.mine(me)).progress, 28);
});

test("an activity's own date decides, whatever the time in the organisation's zone", async (t) => {
  const { server, challenge, me } = await joined(t, {}, { now: '2026-12-30T12:00:00Z' });
  server.clock.set('2027-01-01T12:00:00Z');
  const outside = await me.log({ startedAt: '2026-12-31T22:00:00-08:00' });
  await me.log({ startedAt: '2027-01-01T00:00:00+01:00', minutes: 10 });
  assert.equal(outside.challenges[0].reason, 'before_start');
  assert.equal((await challenge.mine(me)).progress, 10);
});

test('the daily XP cap does not limit challenge minutes', async (t) => {
  const { challenge, me } = await joined(t, { targets: { bodyMin: 600 } });
  assert.equal((await me.log({ minutes: 300 })).earned.xp, 480);
  assert.equal((await challenge.mine(me)).progress, 50);
});

test('edits, the buddy switch and deletions move totals, active days and the day-by-day list', async (t) => {
  const { server, challenge, me } = await joined(t);
  await me.log({ minutes: 10 });
  server.clock.advance(48 * HOUR_MS);
  const path = `/activities/${(await me.log({ minutes: 15 })).activity.id}`;
  await me.patch(path, { buddy: true, startedAt: '2027-01-14T09:00:00Z' });
  const { items } = await me.get(`${challenge.path}/days`);
  assert.deepEqual(
    items.map(({ day, added, progress }) => [day, added.body, progress]),
    [
      ['2027-01-13', 10, 10],
      ['2027-01-14', 30, 40],
    ],
  );
  assert.equal((await challenge.mine(me)).activeDays, 2);

  assert.equal((await me.delete(path)).challenges[0].added.body, -30);
  const { progress, activeDays } = await challenge.mine(me);
  assert.deepEqual([progress, activeDays], [10, 1]);
});

test('rejoining restores the first join, and counts what was logged in between', async (t) => {
  const { server, challenge, me } = await joined(t);
  const { joinedAt } = await challenge.mine(me);
  await me.log({ minutes: 10 });
  assert.equal((await challenge.leave(me)).mine, null);
  server.clock.advance(24 * HOUR_MS);
  assert.deepEqual((await me.log({ minutes: 20 })).challenges, []);

  const { mine } = await challenge.join(me);
  assert.deepEqual([mine.joinedAt, mine.progress, mine.activeDays], [joinedAt, 30, 2]);
});
