// Teams, and finding people and teams.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addChallenge, FINAL_AT } from '../testing/challenges.js';
import { serverFor } from '../testing/testServer.js';

test('team names are unique whatever their case, and a team can be renamed', async (t) => {
  const { admin, invite, addCompany } = await serverFor(t);
  const design = await admin.post('/teams', { name: 'design' });
  const sales = await admin.post('/teams', { name: 'Sales' });
  await invite({ teamId: design.id });

  assert.equal((await admin.try.post('/teams', { name: ' SALES ' })).body.code, 'already_exists');
  assert.equal((await admin.try.patch(`/teams/${sales.id}`, { name: 'Design' })).body.code, 'already_exists');
  assert.equal(
    (await (await addCompany()).admin.try.patch(`/teams/${sales.id}`, { name: 'Ours' })).status,
    404,
  );
  await admin.patch(`/teams/${design.id}`, { name: 'Design' });

  const { items } = await admin.get('/teams');
  assert.deepEqual(
    items.map(({ name, people }) => [name, people]),
    [
      ['Design', 1],
      ['Sales', 0],
    ],
  );
});

test('search ignores case, accents and word order, and takes % and _ as text', async (t) => {
  const { admin, invite, addTeam } = await serverFor(t);
  await invite({ displayName: 'Zoë Müller', email: 'zm@example.com', teamId: (await addTeam('Legal')).id });
  await invite({ displayName: 'Ben Hale', email: 'ben_hale@example.com' });
  const find = async (search) =>
    (await admin.get(`/users?search=${encodeURIComponent(search)}`)).items.map(
      ({ displayName }) => displayName,
    );

  for (const search of ['muller ZOE', 'zm@', 'legal']) assert.deepEqual(await find(search), ['Zoë Müller']);
  assert.deepEqual(await find('_'), ['Ben Hale']);
  assert.deepEqual(await find('%'), []);
});

test('paging gives everyone once, namesakes included, and a status narrows the list', async (t) => {
  const { admin, invite } = await serverFor(t);
  const added = [];
  for (let count = 0; count < 7; count += 1) added.push((await invite({ displayName: 'Sam Lee' })).id);

  const seen = [];
  let cursor = '';
  do {
    const page = await admin.get(`/users?status=uninvited&limit=3&cursor=${cursor}`);
    assert.equal(page.total, 7);
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.next;
  } while (cursor);
  assert.deepEqual(seen.sort(), added.sort());
});

test("an admin's list says nothing of what people have logged or earned", async (t) => {
  const { admin, addPerson } = await serverFor(t);
  const person = await addPerson();
  const before = await admin.get('/users');
  await person.log();
  await person.patch('/me', { healthSync: true, timezone: 'Asia/Tokyo' });
  assert.deepEqual(await admin.get('/users'), before);
});

test('a team can be deleted once it has no active people and its challenges are final', async (t) => {
  const { admin, addPerson, addTeam, clock } = await serverFor(t);
  const [design, sales] = [await addTeam('Design'), await addTeam('Sales')];
  const member = await addPerson({ teamId: design.id });
  const challenge = await addChallenge(admin);
  await challenge.join(member);
  await addChallenge(admin, { title: 'Sales sprint', scope: 'team', teamId: sales.id });
  const remove = async (team) => (await admin.try.delete(`/teams/${team.id}`)).body.message;

  assert.match(await remove(design), /Move its people/);
  assert.match(await remove(sales), /"Sales sprint"/);
  clock.set(FINAL_AT);
  await admin.patch(`/users/${member.id}`, { active: false });
  await Promise.all([design, sales].map(({ id }) => admin.delete(`/teams/${id}`)));

  assert.deepEqual((await admin.get('/teams')).items, []);
  assert.equal((await challenge.board(admin)).total, 1);
  assert.equal((await challenge.board(admin, { view: 'team' })).items[0].name, 'Design');
});

test('a team stays while someone who has moved on still counts for it', async (t) => {
  const { admin, addPerson, addTeam, clock } = await serverFor(t);
  const team = await addTeam('Design');
  const member = await addPerson({ teamId: team.id });
  await (await addChallenge(admin)).join(member);
  clock.advance(1000);
  await admin.patch(`/users/${member.id}`, { teamId: null });

  assert.equal((await admin.try.delete(`/teams/${team.id}`)).body.code, 'in_use');
});
