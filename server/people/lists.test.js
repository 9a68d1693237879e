// Teams, and finding people and teams.
import assert from 'node:assert/strict';
import { test } from 'node:test';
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
