// A device's push token belongs to one sign-in, and goes with it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverFor } from '../testing/testServer.js';

const register = (person, token) => person.post('/push-tokens', { token, platform: 'ios' });
const stored = ({ database }) => database.db.selectFrom('pushTokens').select(['userId', 'token']).execute();

test('a new token replaces the last, and follows the device to the next person', async (t) => {
  const server = await serverFor(t);
  const [ada, ben] = [await server.addPerson(), await server.addPerson()];
  for (const token of ['old', 'new', 'new']) await register(ada, token);
  assert.deepEqual(await stored(server), [{ userId: ada.id, token: 'new' }]);
  await register(ben, 'new');
  assert.deepEqual(await stored(server), [{ userId: ben.id, token: 'new' }]);
});

test('signing out or being deactivated removes the token', async (t) => {
  const server = await serverFor(t);
  const [ada, ben] = [await server.addPerson(), await server.addPerson()];
  await register(ada, 'a');
  await register(ben, 'b');
  await ada.post('/auth/sign-out');
  assert.deepEqual(await stored(server), [{ userId: ben.id, token: 'b' }]);
  await server.admin.patch(`/users/${ben.id}`, { active: false });
  assert.deepEqual(await stored(server), []);
});
