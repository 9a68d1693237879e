// XP, points, the cap, days and streaks, through the routes.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#rules/days';
import { serverFor } from '../testing/testServer.js';

const on = (day) => ({ startedAt: `${day}T09:00:00Z` });

async function scoreOf(person) {
  const { xp, points } = await person.get('/me');
  return { xp, points };
}

test('a 30-minute walk earns 60 XP and 6 points, and the same id again earns nothing', async (t) => {
  const { admin } = await serverFor(t);
  const { activity, earned, levelledUp, me } = await admin.log({ durationSec: 30 * 60 + 59 });
  assert.deepEqual([earned, levelledUp, me.level], [{ xp: 60, points: 6 }, true, 2]);
  assert.deepEqual((await admin.log({ id: activity.id })).earned, { xp: 0, points: 0 });
  assert.deepEqual((await admin.get('/activities')).items, [activity]);
});

test('the daily cap pays a run before a walk, whichever came first, and repays the walk when the run goes', async (t) => {
  const server = await serverFor(t);
  const [walk, run] = [{ minutes: 200 }, { typeId: 'running', minutes: 100 }];
  for (const order of [
    [walk, run],
    [run, walk],
  ]) {
    const person = await server.addPerson();
    for (const fields of order) await person.log(fields);
    assert.equal((await scoreOf(person)).xp, 680);

    const { items } = await person.get('/activities');
    assert.equal(items.find(({ typeId }) => typeId === 'walking').cappedMinutes, 60);
    assert.equal((await person.get('/history/2027-01')).totals.bodyMinutes, 300);
    await person.delete(`/activities/${items.find(({ typeId }) => typeId === 'running').id}`);
    assert.deepEqual(await scoreOf(person), { xp: 400, points: 40 });
  }
});

test('a day keeps the XP per point that was in force at its first activity', async (t) => {
  const { admin, database } = await serverFor(t);
  await admin.log({ ...on('2027-01-12'), minutes: 12 });
  await database.write((db) => db.updateTable('organisations').set({ pointsPerXp: 20 }).execute());
  await admin.log({ ...on('2027-01-12'), minutes: 13 });
  await admin.log({ minutes: 25 });
  assert.deepEqual(await scoreOf(admin), { xp: 100, points: 5 + 2 });
});

test('earn 6, redeem 6: deleting or shortening is refused, and lengthening is not', async (t) => {
  const { admin, database } = await serverFor(t);
  const url = `/activities/${(await admin.log()).activity.id}`;
  await database.write((db) => db.updateTable('standings').set({ pointsSpent: 6 }).execute());
  for (const reply of [await admin.try.delete(url), await admin.try.patch(url, { durationSec: 600 })]) {
    assert.deepEqual([reply.status, reply.body.code], [409, 'negative_balance']);
  }
  assert.deepEqual(await scoreOf(admin), { xp: 60, points: 0 });
  assert.equal((await admin.get('/history/2027-01')).totals.xp, 60);
  assert.deepEqual((await admin.patch(url, { durationSec: 2400 })).earned, { xp: 20, points: 2 });
});

test("an activity's day is the date in its start, and travel never moves it", async (t) => {
  const { admin } = await serverFor(t);
  const starts = ['2027-01-01T00:00:00+01:00', '2026-12-31T22:00:00-08:00', '2026-12-30T23:50:00+00:00'];
  for (const startedAt of starts) await admin.log({ startedAt });
  await admin.patch('/me', { timezone: 'Pacific/Auckland' });
  const { items } = await admin.get('/activities');
  assert.deepEqual(
    items.map(({ day }) => day),
    ['2027-01-01', '2026-12-31', '2026-12-30'],
  );
  assert.deepEqual(
    items.map(({ startedAt }) => startedAt),
    starts,
  );
});

test("a streak survives until today ends in the person's zone, and a late upload repairs it", async (t) => {
  const { admin, clock } = await serverFor(t);
  const streak = async () => (await admin.get('/me')).streak;
  for (const day of ['2027-01-09', '2027-01-10', '2027-01-12']) await admin.log(on(day));
  assert.equal(await streak(), 1);
  const { activity } = await admin.log(on('2027-01-11'));
  assert.equal(await streak(), 4);
  await admin.patch('/me', { timezone: 'Pacific/Auckland' });
  assert.equal(await streak(), 0);
  await admin.patch('/me', { timezone: 'Europe/Berlin' });
  await admin.delete(`/activities/${activity.id}`);
  assert.equal(await streak(), 1);
  clock.advance(DAY_MS);
  assert.equal(await streak(), 0);
});

test('history pages newest first, filters, and totals by week', async (t) => {
  const { admin } = await serverFor(t);
  for (let date = 1; date <= 9; date += 1) await admin.log(on(`2027-01-0${date}`));
  await admin.log({ ...on('2027-01-05'), typeId: 'focus', source: 'app', minutes: 25 });

  const days = [];
  for (let page = { next: '' }; page.next !== null;) {
    page = await admin.get(
      `/activities?limit=2&pillar=body&from=2027-01-03&to=2027-01-08&cursor=${page.next}`,
    );
    days.push(...page.items.map(({ day }) => Number(day.slice(8))));
  }
  assert.deepEqual(days, [8, 7, 6, 5, 4, 3]);
  const { items } = await admin.get('/history/weeks?count=3');
  assert.deepEqual(
    items.map(({ from, bodyMinutes, mindMinutes }) => [from, bodyMinutes, mindMinutes]),
    [
      ['2026-12-28', 90, 0],
      ['2027-01-04', 180, 25],
      ['2027-01-11', 0, 0],
    ],
  );
});

test('nobody else can see or change an activity, or learn that its id is taken', async (t) => {
  const server = await serverFor(t);
  const owner = await server.addPerson();
  const { id } = (await owner.log()).activity;
  for (const other of [server.admin, (await server.addCompany()).admin]) {
    for (const method of ['get', 'patch', 'delete'])
      assert.equal((await other.try[method](`/activities/${id}`)).status, 404);
    assert.equal((await other.log({ id, minutes: 5 })).earned.xp, 10);
  }
  assert.equal((await owner.get(`/activities/${id}`)).minutes, 30);
});
