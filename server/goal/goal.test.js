// The company goal: what counts toward it, each person's share, and the reuse of a big company's total.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addChallenge, writeJournal } from '../testing/challenges.js';
import { serverFor } from '../testing/testServer.js';
import { ALWAYS_RECOUNTED } from './tally.js';

const setGoal = ({ admin }, fields, month = '2027-01') =>
  admin.put(`/goals/${month}`, { metric: 'activeMinutes', target: 1000, ...fields });

async function figuresFor(person) {
  const { total, percent, mine, sharePercent } = (await person.get('/home')).goal;
  return { total, percent, mine, sharePercent };
}

const totalFor = async (person) => (await person.get('/goal')).goal.total;

test('the share starts at 0%, and follows every save and deletion', async (t) => {
  const server = await serverFor(t);
  const [ada, ben] = [await server.addPerson(), await server.addPerson()];
  assert.equal((await ada.get('/home')).goal, null);
  await setGoal(server, { target: 91 });
  assert.deepEqual(await figuresFor(ada), { total: 0, percent: 0, mine: 0, sharePercent: 0 });

  await ada.log({ minutes: 30 });
  const { activity } = await ben.log({ minutes: 60 });
  assert.deepEqual(await figuresFor(ada), { total: 90, percent: 98, mine: 30, sharePercent: 33.3 });
  await ben.delete(`/activities/${activity.id}`);
  assert.deepEqual(await figuresFor(ada), { total: 30, percent: 32, mine: 30, sharePercent: 100 });
});

test("midnight on 1 January at +01:00 is in January's goal, and 22:00 the night before at -08:00 is not", async (t) => {
  const server = await serverFor(t);
  const person = await server.addPerson();
  await setGoal(server);
  await person.log({ minutes: 20, startedAt: '2027-01-01T00:00:00+01:00' });
  await person.log({ minutes: 45, startedAt: '2026-12-31T22:00:00-08:00' });
  assert.equal(await totalFor(person), 20);
});

test("the month is the person's own", async (t) => {
  const server = await serverFor(t, { now: '2027-01-31T20:00:00Z' });
  const person = await server.addPerson();
  await setGoal(server);
  await setGoal(server, {}, '2027-02');
  await person.patch('/me', { timezone: 'Asia/Tokyo' });
  assert.equal((await person.get('/goal')).goal.month, '2027-02');
  assert.equal((await server.admin.get('/goal')).goal.month, '2027-01');
});

test('active minutes are Body minutes, never doubled or capped; activities are all but answers', async (t) => {
  const server = await serverFor(t);
  const person = await server.addPerson();
  await (await addChallenge(server.admin)).join(person);
  await person.log({ minutes: 20, buddy: true });
  await person.log({ minutes: 300 });
  await person.log({ minutes: 5, typeId: 'breathing', source: 'app' });
  await writeJournal(person, '2027-01-13');
  const question = await person.get('/questions/today');
  await person.post('/answers', { questionId: question.id, value: question.options[0] ?? 3 });
  await (await server.addCompany()).admin.log();

  await setGoal(server, { target: 100 });
  assert.deepEqual(await figuresFor(person), { total: 320, percent: 100, mine: 320, sharePercent: 100 });
  await setGoal(server, { metric: 'activities' });
  assert.equal(await totalFor(person), 4);
});

test("a big company's total is reused for a moment, but never hides a person's own save", async (t) => {
  const server = await serverFor(t);
  await setGoal(server);
  const people = await Promise.all(Array.from({ length: ALWAYS_RECOUNTED + 1 }, () => server.addPerson()));
  await Promise.all(people.map((person) => person.log({ minutes: 1 })));
  const [ada, ben] = people;
  const before = people.length;
  assert.equal(await totalFor(ben), before);

  await ada.log({ minutes: 10 });
  await server.admin.log({ minutes: 5 });
  const totals = () => Promise.all([ada, server.admin, ben].map(totalFor));
  assert.deepEqual(await totals(), [before + 10, before + 5, before]);
  server.clock.advance(1000);
  assert.deepEqual(await totals(), Array(3).fill(before + 15));
});

test('only admins set, list and remove goals, and a bad one is refused', async (t) => {
  const server = await serverFor(t);
  const { admin } = server;
  const manager = await server.addPerson({ role: 'manager' });
  const body = { metric: 'activities', target: 5 };
  for (const attempt of [
    manager.try.put('/goals/2027-01', body),
    manager.try.get('/goals'),
    manager.try.delete('/goals/2027-01'),
  ]) {
    assert.equal((await attempt).status, 403);
  }
  assert.ok((await admin.try.put('/goals/2027-13', body)).body.fields.month);
  assert.ok((await admin.try.put('/goals/2027-01', { ...body, target: 0 })).body.fields.target);

  const [january, february] = [await setGoal(server), await setGoal(server, body, '2027-02')];
  const first = await admin.get('/goals?limit=1');
  const second = await admin.get(`/goals?limit=1&cursor=${first.next}`);
  assert.deepEqual([...first.items, ...second.items], [february, january]);

  await (await server.addCompany()).admin.delete('/goals/2027-02');
  await admin.delete('/goals/2027-01');
  assert.deepEqual((await admin.get('/goals')).items, [february]);
});
