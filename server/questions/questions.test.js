// The daily question and its answers.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#rules/days';
import { serverFor } from '../testing/testServer.js';

const SCALE = { date: '2027-01-13', text: 'How was your day?', kind: 'scale' };

test('30 answers to the built-in questions are 150 XP and 15 points', async (t) => {
  const { admin, clock } = await serverFor(t);
  const texts = new Set();
  for (let day = 0; day < 30; day += 1) {
    const { id, text, options } = await admin.get('/questions/today');
    texts.add(text);
    await admin.post('/answers', { questionId: id, value: options[0] ?? 4 });
    clock.advance(DAY_MS);
  }
  const { xp, points, streak, mindMinutes } = await admin.get('/me');
  assert.deepEqual({ xp, points, streak, mindMinutes }, { xp: 150, points: 15, streak: 30, mindMinutes: 0 });
  assert.equal(texts.size, 15);
});

test('an answer can be changed until local midnight, for no more XP', async (t) => {
  const { admin, clock } = await serverFor(t, { timezone: 'Europe/Berlin' });
  const { id: questionId } = await admin.post('/questions', SCALE);
  assert.equal((await admin.post('/answers', { questionId, value: 2, comment: 'Tired' })).earned.xp, 5);
  clock.set('2027-01-13T23:59:00+01:00');
  assert.equal((await admin.post('/answers', { questionId, value: '4' })).earned.xp, 0);
  await admin.post('/answers', { questionId, value: 1, answeredAt: '2027-01-13T15:00:00+01:00' });
  const { value, comment } = (await admin.get('/home')).question.answer;
  assert.deepEqual([value, comment], ['4', null]);
  clock.set('2027-01-14T00:00:00+01:00');
  assert.equal((await admin.try.post('/answers', { questionId, value: 5 })).body.code, 'question_closed');
});

test('a queued answer can arrive 72 hours late, but reaches no average after 24', async (t) => {
  const server = await serverFor(t);
  const { id: questionId } = await server.admin.post('/questions', SCALE);
  const arrivals = [
    ['2027-01-14T23:59:00Z', 200, 3],
    ['2027-01-17T00:00:00Z', 200, null],
    ['2027-01-17T00:00:01Z', 409, undefined],
  ];
  for (const [time, status, score] of arrivals) {
    server.clock.set(time);
    const person = await server.addPerson();
    const reply = await person.try.post('/answers', {
      questionId,
      value: 3,
      answeredAt: '2027-01-13T23:30:00Z',
    });
    const stored = await server.database.db
      .selectFrom('answers')
      .selectAll()
      .where('userId', '=', person.id)
      .executeTakeFirst();
    assert.deepEqual([reply.status, stored?.score], [status, score]);
    if (status === 200) assert.equal(reply.body.activity.day, '2027-01-13');
  }
});

test("an admin's question replaces the day's until someone answers", async (t) => {
  const server = await serverFor(t);
  const person = await server.addPerson();
  const builtIn = await person.get('/questions/today');
  const choice = { ...SCALE, kind: 'choice', options: ['Tea', 'Coffee'] };
  assert.equal((await person.try.post('/questions', choice)).status, 403);
  assert.match(
    (await server.admin.try.post('/questions', { ...choice, options: ['Tea'] })).body.fields.options,
    /2 to 8/,
  );
  const { id: questionId } = await server.admin.post('/questions', choice);

  assert.equal((await person.try.post('/answers', { questionId: builtIn.id, value: 3 })).status, 404);
  assert.match((await person.try.post('/answers', { questionId, value: 3 })).body.message, /Tea, Coffee/);
  assert.equal(
    (await (await server.addCompany()).admin.try.post('/answers', { questionId, value: 'Tea' })).status,
    404,
  );
  await person.post('/answers', { questionId, value: 'Tea' });
  assert.equal((await server.admin.try.post('/questions', SCALE)).body.code, 'locked');
  assert.equal((await server.admin.try.delete(`/questions/${questionId}`)).body.code, 'locked');
  assert.deepEqual(
    (await server.admin.get('/questions?days=2')).items.map((item) => item.builtIn),
    [false, true],
  );
});

test('a question can be set for a day that has ended for the organisation but not for all its people', async (t) => {
  const { admin } = await serverFor(t, { now: '2027-01-14T02:00:00Z' });
  await admin.patch('/me', { timezone: 'America/Los_Angeles' });
  const { id } = await admin.post('/questions', SCALE);
  assert.equal((await admin.post('/answers', { questionId: id, value: 4 })).earned.xp, 5);
});

test('of an answer and a change of its question at once, one is saved and the other refused', async (t) => {
  const { admin, addPerson, clock } = await serverFor(t);
  const person = await addPerson();
  for (let round = 0; round < 20; round += 1) {
    const { date } = await admin.get('/questions/today');
    if (round % 2) await admin.post('/questions', { ...SCALE, date });
    const { id: questionId, options } = await person.get('/questions/today');
    const replies = await Promise.all([
      person.try.post('/answers', { questionId, value: options[0] ?? 4 }),
      admin.try.post('/questions', { ...SCALE, date }),
    ]);
    assert.match(replies.map(({ status }) => status).join(), /^(200,409|404,200)$/);
    clock.advance(DAY_MS);
  }
});
