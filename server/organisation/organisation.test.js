// The organisation's settings.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#rules/days';
import { serverFor } from '../testing/testServer.js';

test('a new XP per point applies to days not yet logged, and leaves earned points alone', async (t) => {
  const { admin, addPerson, clock } = await serverFor(t);
  const person = await addPerson();
  await person.log();

  await admin.patch('/organisation', { pointsPerXp: 5 });

  assert.equal((await person.log()).earned.points, 6);
  clock.advance(DAY_MS);
  assert.equal((await person.log()).earned.points, 12);
  assert.equal((await person.get('/me')).points, 24);
});

test('XP per point is a whole number from 1 to 1,000', async (t) => {
  const { admin } = await serverFor(t);
  for (const pointsPerXp of [0, -1, 2.5, 1001]) {
    const { body } = await admin.try.patch('/organisation', { pointsPerXp });
    assert.match(body.fields.pointsPerXp, /whole number from 1/);
  }
  assert.equal((await admin.patch('/organisation', {})).pointsPerXp, 10);
});

test('the headcounts leave out deactivated people and other organisations', async (t) => {
  const { admin, invite, addTeam, addCompany } = await serverFor(t);
  await addTeam('Design');
  await invite();
  await admin.patch(`/users/${(await invite()).id}`, { active: false });
  await (await addCompany()).addTeam('Theirs');

  const { name, counts } = await admin.patch('/organisation', { name: 'New  Name' });

  assert.equal(name, 'New Name');
  assert.deepEqual(counts, { people: 2, uninvited: 1, signedIn: 1, teams: 1 });
});
