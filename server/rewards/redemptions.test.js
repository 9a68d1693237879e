// Points and stock are held once and returned once, whatever happens at the same time.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverFor } from '../testing/testServer.js';

// Gives a person with 100 points, and a reward that costs 80 unless the fields say otherwise.
async function shop(t, fields) {
  const server = await serverFor(t);
  const reward = await server.admin.post('/rewards', { title: 'Massage', cost: 80, stock: 5, ...fields });
  async function addSaver() {
    const saver = await server.addPerson();
    await saver.log({ minutes: 200, typeId: 'running' });
    await saver.log({ minutes: 100, startedAt: '2027-01-12T08:00:00Z' });
    return saver;
  }
  const person = await addSaver();
  return {
    server,
    person,
    addSaver,
    edit: (changes) => server.admin.patch(`/rewards/${reward.id}`, changes),
    redeem: (who = person, extra) => who.try.post('/redemptions', { rewardId: reward.id, ...extra }),
    decide: ({ body }, status, admin = server.admin) =>
      admin.try.patch(`/redemptions/${body.id}`, { status }),
    pointsAndStock: async () => [
      (await person.get('/me')).points,
      (await server.admin.get('/rewards?all=true')).items[0].stock,
    ],
  };
}

const outcomes = async (requests) =>
  (await Promise.all(requests)).map(({ body }) => body.code ?? body.status).sort();

test('a redemption holds points and stock, and its rejection returns them once', async (t) => {
  const { redeem, decide, pointsAndStock } = await shop(t);
  const asked = await redeem();
  assert.deepEqual([asked.body.status, asked.body.cost], ['pending', 80]);
  assert.deepEqual(await pointsAndStock(), [20, 4]);

  await decide(asked, 'approved');
  assert.deepEqual(await pointsAndStock(), [20, 4]);
  await decide(asked, 'rejected');
  assert.equal((await decide(asked, 'rejected')).status, 200);
  assert.deepEqual(await pointsAndStock(), [100, 5]);
  assert.equal((await decide(asked, 'approved')).body.code, 'locked');
});

test('a fulfilled redemption can no longer be rejected', async (t) => {
  const { redeem, decide, pointsAndStock } = await shop(t);
  const asked = await redeem();
  await decide(asked, 'fulfilled');
  assert.equal((await decide(asked, 'rejected')).body.message, 'This redemption is already fulfilled.');
  assert.deepEqual(await pointsAndStock(), [20, 4]);
});

test('of ten simultaneous requests for 80 of 100 points, one succeeds', async (t) => {
  const { redeem, pointsAndStock } = await shop(t);
  const requests = Array.from({ length: 10 }, () => redeem());
  assert.deepEqual(await outcomes(requests), [...Array(9).fill('insufficient_points'), 'pending']);
  assert.deepEqual(await pointsAndStock(), [20, 4]);
});

test('eight people asking at once share out a stock of two', async (t) => {
  const { addSaver, redeem, pointsAndStock } = await shop(t, { stock: 2 });
  const savers = await Promise.all(Array.from({ length: 8 }, addSaver));
  const requests = savers.map((saver) => redeem(saver));
  assert.deepEqual(await outcomes(requests), [...Array(6).fill('out_of_stock'), 'pending', 'pending']);
  assert.deepEqual(await pointsAndStock(), [100, 0]);
  const balances = await Promise.all(savers.map(async (saver) => (await saver.get('/me')).points));
  assert.equal(balances.filter((points) => points === 100).length, 6);
});

test('several admins rejecting at once return the points once', async (t) => {
  const { server, redeem, decide, pointsAndStock } = await shop(t);
  const admins = await Promise.all(Array.from({ length: 5 }, () => server.addPerson({ role: 'admin' })));
  const asked = await redeem();
  await Promise.all(admins.map((admin) => decide(asked, 'rejected', admin)));
  assert.deepEqual(await pointsAndStock(), [100, 5]);
});

test('a rejection returns what was taken, though the reward has changed since', async (t) => {
  const { edit, redeem, decide, pointsAndStock } = await shop(t, { stock: null });
  const asked = await redeem();
  await edit({ title: 'Long massage', cost: 95, stock: 3 });
  assert.equal((await decide(asked, 'rejected')).body.rewardTitle, 'Massage');
  assert.deepEqual(await pointsAndStock(), [100, 3]);
});

test('nobody pays a cost that they did not see, or for a withdrawn reward', async (t) => {
  const { person, edit, redeem, pointsAndStock } = await shop(t);
  await edit({ cost: 90 });
  assert.equal((await redeem(person, { cost: 80 })).body.code, 'edit_conflict');
  await edit({ active: false });
  assert.equal((await redeem()).status, 404);
  assert.deepEqual(await pointsAndStock(), [100, 5]);
});

test('earn 6, redeem 6, delete: refused until the redemption is rejected', async (t) => {
  const { server, redeem, decide } = await shop(t, { cost: 6 });
  const walker = await server.addPerson();
  const path = `/activities/${(await walker.log({ minutes: 30 })).activity.id}`;
  const asked = await redeem(walker);

  const { status, body } = await walker.try.delete(path);
  assert.deepEqual([status, body.code], [409, 'negative_balance']);
  await decide(asked, 'rejected');
  assert.equal((await walker.delete(path)).me.points, 0);
});

test('a debt left by a correction reads as 0 points, and new ones pay it off', async (t) => {
  const { server, redeem, edit } = await shop(t, { cost: 12 });
  const walker = await server.addPerson();
  await walker.patch('/me', { healthSync: true });
  const importWalk = (endedAt, minutes) => {
    const times = { startedAt: '2027-01-13T07:00:00Z', endedAt, durationSec: minutes * 60 };
    return walker.post('/activities/import', {
      workouts: [{ externalId: 'w', typeId: 'walking', ...times }],
    });
  };
  await importWalk('2027-01-13T08:00:00Z', 60);
  assert.equal((await redeem(walker)).status, 200);
  await importWalk('2027-01-13T07:30:00Z', 30);
  assert.equal((await walker.get('/me')).points, 0);

  await edit({ cost: 1 });
  assert.equal((await walker.log({ minutes: 25 })).me.points, 0);
  assert.equal((await redeem(walker)).body.code, 'insufficient_points');
  assert.equal((await walker.log({ minutes: 15 })).me.points, 2);
});
