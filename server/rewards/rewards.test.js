// The catalogue of rewards, and who may see and change what.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverFor } from '../testing/testServer.js';

const titles = ({ items }) => items.map(({ title }) => title);

test('people see the active rewards of their own company, cheapest first, a page at a time', async (t) => {
  const server = await serverFor(t);
  const [person, other] = [await server.addPerson(), await server.addCompany()];
  await other.admin.post('/rewards', { title: 'Theirs', cost: 1 });
  await server.admin.post('/rewards', { title: 'Day off', cost: 900, stock: 2 });
  await server.admin.post('/rewards', { title: 'Old mug', cost: 5, active: false });
  await server.admin.post('/rewards', { title: ' Coffee ', cost: 20 });

  const first = await person.get('/rewards?limit=1');
  const second = await person.get(`/rewards?limit=1&cursor=${first.next}`);
  assert.deepEqual([titles(first), titles(second), second.next], [['Coffee'], ['Day off'], null]);
  assert.equal(first.items[0].stock, null);
  assert.deepEqual(titles(await server.admin.get('/rewards?all=true')), ['Old mug', 'Coffee', 'Day off']);
});

test('an edit changes only the fields that it sends', async (t) => {
  const { admin } = await serverFor(t);
  const reward = await admin.post('/rewards', { title: 'Mug', cost: 5, stock: 3, active: false });
  assert.deepEqual(await admin.patch(`/rewards/${reward.id}`, { cost: 7 }), { ...reward, cost: 7 });
  await admin.patch(`/rewards/${reward.id}`, { stock: null, active: true });
  assert.deepEqual((await admin.get('/rewards')).items, [{ ...reward, cost: 7, stock: null, active: true }]);
});

test('a bad reward is refused with a message for each field', async (t) => {
  const { admin } = await serverFor(t);
  for (const [cost, stock] of [
    [0, -1],
    [1.5, 0.5],
    [1e10, 1e10],
  ]) {
    const { status, body } = await admin.try.post('/rewards', { title: ' ', cost, stock });
    assert.deepEqual([status, Object.keys(body.fields)], [400, ['title', 'cost', 'stock']]);
  }
});

test('only admins manage rewards and redemptions, and only their own company’s', async (t) => {
  const server = await serverFor(t);
  const [person, manager] = [await server.addPerson(), await server.addPerson({ role: 'manager' })];
  const { admin: outsider } = await server.addCompany();
  const reward = await server.admin.post('/rewards', { title: 'Coffee', cost: 6 });
  await person.log();
  await outsider.log();
  const { id } = await person.post('/redemptions', { rewardId: reward.id });
  const statuses = async (replies) => (await Promise.all(replies)).map(({ status }) => status);
  const changes = (caller) => [
    caller.try.patch(`/rewards/${reward.id}`, { cost: 1 }),
    caller.try.patch(`/redemptions/${id}`, { status: 'rejected' }),
  ];

  for (const caller of [person, manager]) {
    const attempts = [
      ...changes(caller),
      caller.try.post('/rewards', { title: 'Yacht', cost: 1 }),
      caller.try.get('/rewards?all=true'),
      caller.try.get('/redemptions?all=true'),
    ];
    assert.deepEqual(await statuses(attempts), [403, 403, 403, 403, 403]);
  }
  const fromOutside = [...changes(outsider), outsider.try.post('/redemptions', { rewardId: reward.id })];
  assert.deepEqual(await statuses(fromOutside), [404, 404, 404]);
  assert.deepEqual((await outsider.get('/redemptions?all=true')).items, []);
  assert.deepEqual((await manager.get('/redemptions')).items, []);
  assert.deepEqual((await manager.get('/redemptions?status=pending')).items, []);
});

test('redemptions are listed newest first, and for admins by status with names', async (t) => {
  const server = await serverFor(t);
  const person = await server.addPerson({ displayName: 'Ada Obi' });
  const reward = await server.admin.post('/rewards', { title: 'Sticker', cost: 1 });
  await person.log();
  const ids = [];
  while (ids.length < 3) {
    server.clock.advance(1000);
    ids.unshift((await person.post('/redemptions', { rewardId: reward.id })).id);
  }
  await server.admin.patch(`/redemptions/${ids[1]}`, { status: 'approved' });

  const first = await person.get('/redemptions?limit=2');
  const second = await person.get(`/redemptions?limit=2&cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id }) => id),
    ids,
  );
  const pending = await server.admin.get('/redemptions?all=true&status=pending');
  assert.deepEqual(
    pending.items.map(({ id, userName, userEmail, rewardTitle }) => [id, userName, userEmail, rewardTitle]),
    [ids[0], ids[2]].map((id) => [id, 'Ada Obi', person.email, 'Sticker']),
  );
});
