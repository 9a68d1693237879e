// Adding, editing and deactivating people.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addChallenge, addWalker } from '../testing/challenges.js';
import { serverFor } from '../testing/testServer.js';

const refusalOf = ({ status, body }) => [status, body.code];
const ada = { email: 'ada@example.com', displayName: 'Ada Okafor' };

test('a person who is added can sign in, and is not mailed before that', async (t) => {
  const { admin, stranger, mails } = await serverFor(t);
  const team = await admin.post('/teams', { name: 'Design' });
  const added = await admin.post('/users', {
    email: ' Ada@Example.com ',
    displayName: ' Ada   Okafor',
    teamId: team.id,
    managerId: admin.id,
  });

  assert.deepEqual(added, {
    ...ada,
    id: added.id,
    orgId: admin.orgId,
    role: 'employee',
    teamId: team.id,
    teamName: 'Design',
    managerId: admin.id,
    managerName: admin.displayName,
    active: true,
    createdAt: '2027-01-13T12:00:00+00:00',
    hasSignedIn: false,
    status: 'uninvited',
  });
  assert.deepEqual(mails, []);
  assert.equal((await stranger.try.post('/auth/start', { email: ada.email })).status, 200);
});

test('an email is enough to add someone, and an edit without a name keeps theirs', async (t) => {
  const { admin } = await serverFor(t);
  const { id, displayName, role, createdAt } = await admin.post('/users', {
    email: 'Ada.Okafor@example.com',
  });
  assert.deepEqual([displayName, role, createdAt], ['ada.okafor', 'employee', '2027-01-13T12:00:00+00:00']);
  assert.equal((await admin.patch(`/users/${id}`, { email: 'ada@example.com' })).displayName, 'ada.okafor');
});

test('each bad field is named, and an email is unique on the whole server', async (t) => {
  const server = await serverFor(t);
  const other = await server.addCompany();
  const add = (fields) => server.admin.try.post('/users', { ...ada, ...fields });
  const badFields = async (fields) => Object.keys((await add(fields)).body.fields);

  assert.deepEqual(await badFields({ email: 'ada', displayName: ' ' }), ['email', 'displayName']);
  assert.deepEqual(await badFields({ displayName: 'x'.repeat(121) }), ['displayName']);
  assert.deepEqual(await badFields({ teamId: (await other.addTeam('Theirs')).id }), ['teamId']);
  assert.deepEqual(await badFields({ managerId: other.admin.id }), ['managerId']);
  assert.deepEqual(refusalOf(await add({ email: other.admin.email.toUpperCase() })), [409, 'already_exists']);
  assert.equal((await server.admin.get('/users')).total, 1);
});

test("only the organisation's own admins manage it", async (t) => {
  const server = await serverFor(t);
  const manager = await server.addPerson({ role: 'manager' });
  const { admin: outsider } = await server.addCompany();

  assert.equal((await manager.try.get('/users')).status, 403);
  assert.equal((await manager.try.patch(`/users/${manager.id}`, { role: 'admin' })).status, 403);
  assert.equal((await outsider.try.patch(`/users/${manager.id}`, { active: false })).status, 404);
  assert.deepEqual(
    (await outsider.get('/users')).items.map(({ id }) => id),
    [outsider.id],
  );
});

test('a new role applies to the very next request', async (t) => {
  const { admin, addPerson } = await serverFor(t);
  const person = await addPerson({ role: 'admin' });
  await admin.patch(`/users/${person.id}`, { role: 'employee' });
  assert.equal((await person.try.get('/users')).status, 403);
});

test('managers never form a loop, even when two admins save at once', async (t) => {
  const { admin, invite, addPerson } = await serverFor(t);
  const top = await invite();
  const middle = await invite({ managerId: top.id });
  const bottom = await invite({ managerId: middle.id });
  const reportTo = (person, manager, by = admin) =>
    by.try.patch(`/users/${person.id}`, { managerId: manager.id });

  assert.match((await reportTo(top, bottom)).body.fields.managerId, /reports to this person/);
  assert.match((await reportTo(top, top)).body.fields.managerId, /their own manager/);

  const [left, right, second] = [await invite(), await invite(), await addPerson({ role: 'admin' })];
  const replies = await Promise.all([reportTo(left, right), reportTo(right, left, second)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400]);
});

test('a first sign-in locks the email address', async (t) => {
  const { admin, addPerson } = await serverFor(t);
  const person = await addPerson();
  const edit = (fields) => admin.try.patch(`/users/${person.id}`, fields);

  assert.deepEqual(refusalOf(await edit({ email: 'mine@example.com' })), [409, 'locked']);
  await edit({ active: false });
  assert.deepEqual(refusalOf(await edit({ email: 'mine@example.com' })), [409, 'locked']);
  assert.equal((await edit({ email: person.email, displayName: 'Renamed' })).body.displayName, 'Renamed');
});

test("correcting an unused account's email voids the code sent to the old one", async (t) => {
  const server = await serverFor(t);
  const person = await server.invite(ada);
  await server.admin.post(`/users/${person.id}/invitation`);
  const { token } = await server.stranger.post('/auth/start', { email: ada.email });

  const edited = await server.admin.patch(`/users/${person.id}`, { email: 'ada.o@example.com' });

  assert.equal(edited.status, 'uninvited');
  const verified = await server
    .callerWith(token)
    .try.post('/auth/verify', { code: server.codeFor(ada.email) });
  assert.equal(verified.status, 401);
});

test('the last admin cannot be removed, even by two admins removing each other', async (t) => {
  const { admin, addPerson } = await serverFor(t);
  for (const change of [{ role: 'manager' }, { active: false }]) {
    assert.deepEqual(refusalOf(await admin.try.patch(`/users/${admin.id}`, change)), [409, 'last_admin']);
  }

  const second = await addPerson({ role: 'admin' });
  const replies = await Promise.all([
    admin.try.patch(`/users/${second.id}`, { role: 'employee' }),
    second.try.patch(`/users/${admin.id}`, { role: 'employee' }),
  ]);
  assert.equal(replies.filter(({ status }) => status === 200).length, 1);
});

test('deactivating ends sign-ins for good, and reactivating keeps the history', async (t) => {
  const server = await serverFor(t);
  const person = await server.addPerson();
  await person.log();
  const start = () => server.stranger.try.post('/auth/start', { email: person.email });

  await server.admin.patch(`/users/${person.id}`, { active: false });
  assert.deepEqual(refusalOf(await start()), [403, 'no_org']);

  await server.admin.patch(`/users/${person.id}`, { active: true });
  assert.equal((await person.try.get('/me')).status, 401);
  const again = server.callerWith((await start()).body.token);
  await again.post('/auth/verify', { code: server.codeFor(person.email) });
  assert.equal((await again.get('/me')).xp, 60);
});

test('a change of team is recorded with its time, and saving the same team again is not', async (t) => {
  const { admin, invite, addTeam, clock, database } = await serverFor(t);
  const [team, person, start] = [await addTeam('Design'), await invite(), clock.now()];
  for (const teamId of [team.id, team.id, null]) {
    clock.advance(1000);
    await admin.patch(`/users/${person.id}`, { teamId });
  }

  const moves = await database.db
    .selectFrom('teamMoves')
    .selectAll()
    .where('userId', '=', person.id)
    .orderBy('movedAt')
    .execute();
  assert.deepEqual(
    moves.map(({ movedAt, teamId }) => [movedAt - start, teamId]),
    [
      [0, null],
      [1000, team.id],
      [3000, null],
    ],
  );
});

test('a running leaderboard follows a new name and drops someone who is deactivated', async (t) => {
  const server = await serverFor(t);
  const challenge = await addChallenge(server.admin);
  const [staying, leaving] = [await addWalker(server, challenge, 10), await addWalker(server, challenge, 20)];
  const names = async () => (await challenge.board(server.admin)).items.map(({ name }) => name);
  assert.equal((await names()).length, 2);

  await server.admin.patch(`/users/${staying.id}`, { displayName: 'New Name' });
  await server.admin.patch(`/users/${leaving.id}`, { active: false });

  assert.deepEqual(await names(), ['New Name']);
});

test('deactivating rejects pending redemptions and returns their stock, but leaves approved ones', async (t) => {
  const { admin, addPerson } = await serverFor(t);
  const person = await addPerson();
  await person.log();
  const { id: rewardId } = await admin.post('/rewards', { title: 'Coffee', cost: 2, stock: 5 });
  const approved = await person.post('/redemptions', { rewardId });
  await admin.patch(`/redemptions/${approved.id}`, { status: 'approved' });
  await person.post('/redemptions', { rewardId });

  await admin.patch(`/users/${person.id}`, { active: false });

  const { items } = await admin.get('/redemptions?all=true');
  assert.deepEqual(items.map(({ status }) => status).sort(), ['approved', 'rejected']);
  assert.equal((await admin.get('/rewards')).items[0].stock, 4);
});
