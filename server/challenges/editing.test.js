// Creating, editing, publishing and deleting challenges.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addChallenge, addWalker, challengeForm, FINAL_AT, refusalOf } from '../testing/challenges.js';
import { serverFor } from '../testing/testServer.js';

const stretch = { prompt: 'Stretch', answerKind: 'tick' };

test('a bad form is refused, naming each field at fault', async (t) => {
  const { admin, addCompany } = await serverFor(t);
  const foreignTeam = await (await addCompany()).addTeam('Theirs');
  async function faults(fields) {
    const { status, body } = await admin.try.post('/challenges', challengeForm(fields));
    assert.equal(status, 400);
    return Object.keys(body.fields);
  }
  assert.deepEqual(await faults({ targets: { bodyMin: 0 } }), ['targets']);
  assert.deepEqual(await faults({ title: ' ', endsAt: '2026-12-31' }), ['title', 'endsAt']);
  assert.deepEqual(await faults({ targets: { bodyMin: -5 } }), ['targets.bodyMin']);
  assert.deepEqual(await faults({ tasks: Array(51).fill(stretch) }), ['tasks']);
  assert.deepEqual(await faults({ scope: 'team' }), ['teamId']);
  assert.deepEqual(await faults({ scope: 'team', teamId: foreignTeam.id }), ['teamId']);
  assert.deepEqual((await admin.get('/challenges')).items, []);
});

test('a draft can be changed freely, published or deleted', async (t) => {
  const { admin, addPerson } = await serverFor(t);
  const employee = await addPerson();
  const draft = await addChallenge(admin, { status: 'draft', tasks: [stretch] });
  assert.equal(await refusalOf(admin.try.post(`${draft.path}/join`)), '409 challenge_closed');
  assert.equal(
    await refusalOf(admin.try.patch(draft.path, { status: 'active', endsAt: '2027-01-12' })),
    '400 invalid',
  );

  const published = await admin.patch(draft.path, { status: 'active', targets: { mindMin: 5 } });
  assert.deepEqual(published.targets, { bodyMin: 100, mindMin: 5, spiritCount: 0 });
  assert.deepEqual(published.tasks, draft.tasks);
  assert.equal((await employee.get(draft.path)).canJoin, true);
  assert.equal(await refusalOf(admin.try.delete(draft.path)), '409 locked');

  await admin.patch(draft.path, { status: 'draft' });
  await admin.delete(draft.path);
  assert.equal(await refusalOf(admin.try.get(draft.path)), '404 not_found');
});

test('once started and joined, only the title, the description and a later end can change', async (t) => {
  const server = await serverFor(t);
  const { admin } = server;
  const challenge = await addChallenge(admin, { tasks: [stretch] });
  assert.equal(challenge.locked, false);
  await addWalker(server, challenge, 0);

  const locked = {
    startsAt: '2027-01-02',
    endsAt: '2027-01-30',
    targets: { bodyMin: 5 },
    tasks: [],
    status: 'draft',
  };
  for (const [field, value] of Object.entries(locked)) {
    const { status, body } = await admin.try.patch(challenge.path, { [field]: value });
    assert.deepEqual([status, Object.keys(body.fields)], [409, [field]]);
  }
  const allowed = { title: 'Winter', description: 'Longer', endsAt: '2027-02-10' };
  const edited = await admin.patch(challenge.path, challengeForm({ tasks: [stretch], ...allowed }));
  assert.deepEqual(edited, { ...edited, ...allowed, locked: true, tasks: challenge.tasks });
});

test('a later end counts what was logged after the old one, until the results are final', async (t) => {
  const server = await serverFor(t, { now: '2027-01-31T12:00:00Z' });
  const challenge = await addChallenge(server.admin);
  const me = await addWalker(server, challenge, 10);
  server.clock.set('2027-02-02T12:00:00Z');
  assert.equal((await me.log({ minutes: 25 })).challenges[0].reason, 'after_end');

  await server.admin.patch(challenge.path, { endsAt: '2027-02-02' });
  await me.log({ minutes: 5 });
  const { progress, activeDays } = (await challenge.board(me)).me;
  assert.deepEqual([progress, activeDays], [40, 2]);

  server.clock.set(FINAL_AT + 48 * 3_600_000);
  assert.equal(await refusalOf(server.admin.try.patch(challenge.path, { title: 'Late' })), '409 locked');
});

test('moving the start of a challenge that has not begun recounts those who joined early', async (t) => {
  const server = await serverFor(t);
  const challenge = await addChallenge(server.admin, { startsAt: '2027-01-20' });
  const me = await addWalker(server, challenge, 30);
  assert.equal((await challenge.mine(me)).pace, 'not_started');
  await server.admin.patch(challenge.path, { startsAt: '2027-01-13', targets: { bodyMin: 60 } });
  assert.equal((await challenge.mine(me)).progress, 50);
});

test('saves that race an edit are all counted under the new dates', async (t) => {
  const server = await serverFor(t, { now: '2027-01-31T12:00:00Z' });
  const challenge = await addChallenge(server.admin);
  const people = await Promise.all(Array.from({ length: 8 }, () => addWalker(server, challenge, 0)));
  server.clock.set('2027-02-01T12:00:00Z');
  const extend = () => server.admin.patch(challenge.path, { endsAt: '2027-02-05' });
  await Promise.all(
    people.map(async (person, index) => {
      for (let save = 0; save < 6; save += 1) {
        if (index === 0 && save === 2) await extend();
        await person.log({ minutes: 10 });
      }
    }),
  );
  const { items } = await challenge.board(server.admin);
  assert.deepEqual(
    items.map(({ progress }) => progress),
    Array(8).fill(60),
  );
});

test('narrowing a challenge to one team before its start takes everyone else off it', async (t) => {
  const { admin, addTeam, addPerson } = await serverFor(t);
  const { id: teamId } = await addTeam('Sales');
  const [inside, outside] = [await addPerson({ teamId }), await addPerson()];
  const challenge = await addChallenge(admin, { startsAt: '2027-01-20' });
  for (const person of [inside, outside]) await challenge.join(person);

  await admin.patch(challenge.path, { scope: 'team', teamId });
  assert.deepEqual(
    (await challenge.board(admin)).items.map(({ id }) => id),
    [inside.id],
  );
  assert.equal((await outside.try.get(challenge.path)).status, 404);
});
