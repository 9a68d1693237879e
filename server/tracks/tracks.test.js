// Saving, reading and erasing routes.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import polyline from '@mapbox/polyline';
import { LIMITS } from '#rules/limits';
import { serverFor } from '../testing/testServer.js';

const START = Date.parse('2027-01-13T08:00:00Z');
const RUN = {
  typeId: 'running',
  source: 'gps',
  startedAt: '2027-01-13T08:00:00Z',
  endedAt: '2027-01-13T08:30:00Z',
  distanceM: 5000,
};

const pointsNorth = (count) =>
  Array.from({ length: count }, (_, index) => ({
    lat: (5_212_345 + index) / 100_000,
    lng: 4.98765,
    t: START + index * 1000,
    acc: 5,
  }));

async function withRun(t) {
  const server = await serverFor(t);
  const runner = await server.addPerson();
  const run = runner.activity(RUN);
  await runner.post('/activities', run);
  return {
    server,
    runner,
    id: run.id,
    save: (fields, ...rest) =>
      runner.post('/routes', { activityId: run.id, points: pointsNorth(4), ...fields }, ...rest),
    stored: (table) => server.database.db.selectFrom(table).selectAll().execute(),
  };
}

test('a saved route comes back with its polyline, and its activity says that it has one', async (t) => {
  const { runner, id, save } = await withRun(t);
  const saved = await save();

  assert.deepEqual(saved.points, pointsNorth(4));
  assert.deepEqual(
    polyline.decode(saved.encodedPolyline),
    pointsNorth(4).map(({ lat, lng }) => [lat, lng]),
  );
  assert.deepEqual(await runner.get(`/routes/${id}`), saved);
  assert.equal((await runner.get(`/activities/${id}`)).hasRoute, true);
});

test('the outline breaks at a pause, whichever way its times are written', async (t) => {
  const { save } = await withRun(t);
  const pauses = [{ from: '2027-01-13T09:00:01.500+01:00', to: START + 1800 }];
  const saved = await save({ pauses });

  assert.deepEqual(saved.pauses, pauses);
  assert.deepEqual(
    saved.outline.map((line) => polyline.decode(line).length),
    [2, 2],
  );
});

test('the longest route is kept whole, and its outline stays small', async (t) => {
  const { runner, id, save } = await withRun(t);
  const points = pointsNorth(LIMITS.routePoints);
  assert.equal((await save({ points })).points.length, LIMITS.routePoints);

  const { outline, ...rest } = await runner.get(`/routes/${id}?outlineOnly=true`);
  const drawn = polyline.decode(outline[0]);
  assert.deepEqual(rest, { activityId: id });
  assert.equal(drawn.length, 1001);
  assert.equal(drawn.at(-1)[0], points.at(-1).lat);
});

test('a route past a limit, or with a bad point, is refused with the cause', async (t) => {
  const { save, stored } = await withRun(t);
  const [point] = pointsNorth(1);

  await assert.rejects(save({ points: pointsNorth(LIMITS.routePoints + 1) }), /400.*100,000 points/);
  await assert.rejects(save({ padding: 'x'.repeat(LIMITS.routeBytes) }), /413.*10 MB/);
  await assert.rejects(save({ points: [] }), /400.*points can't be empty/);
  await assert.rejects(save({ points: [{ ...point, lat: 91 }] }), /400.*points\.0\.lat/);
  await assert.rejects(save({ points: [{ ...point, t: 'noon' }] }), /400.*points\.0\.t/);
  assert.deepEqual(await stored('tracks'), []);
});

test('a route needs a Body activity', async (t) => {
  const { runner, save } = await withRun(t);
  const { activity } = await runner.log({ typeId: 'breathing', source: 'app', minutes: 3 });

  await assert.rejects(save({ activityId: activity.id }), /400.*Body activity/);
  await assert.rejects(save({ activityId: runner.activity().id }), /404/);
});

test('nobody else, whatever their role, can read, replace or erase a route', async (t) => {
  const { server, runner, id, save } = await withRun(t);
  const saved = await save();

  for (const other of [await server.addPerson(), await server.addPerson({ role: 'manager' }), server.admin]) {
    await assert.rejects(other.get(`/routes/${id}`), /404/);
    await assert.rejects(other.post('/routes', { activityId: id, points: pointsNorth(2) }), /404/);
    await assert.rejects(other.delete(`/routes/${id}`), /404/);
  }
  await assert.rejects(server.stranger.get(`/routes/${id}`), /401/);
  assert.deepEqual(await runner.get(`/routes/${id}`), saved);
});

test('a resend gets the first result from a receipt that holds no coordinates', async (t) => {
  const { save, stored } = await withRun(t);
  const send = () => save({}, { 'idempotency-key': 'route-1' });

  assert.deepEqual(await send(), await send());
  assert.deepEqual(
    (await stored('receipts')).map(({ result }) => result),
    ['null'],
  );
});

test('saving again replaces the route', async (t) => {
  const { runner, id, save } = await withRun(t);
  await save();
  await save({ points: pointsNorth(2) });

  assert.equal((await runner.get(`/routes/${id}`)).points.length, 2);
});

test('erasing a route keeps the activity and its XP', async (t) => {
  const { runner, id, save, stored } = await withRun(t);
  await save();
  await runner.delete(`/routes/${id}`);

  const { hasRoute, xp, distanceM } = await runner.get(`/activities/${id}`);
  assert.deepEqual({ hasRoute, xp, distanceM }, { hasRoute: false, xp: 120, distanceM: 5000 });
  assert.deepEqual(await stored('tracks'), []);
});

test('deleting an activity takes its route with it, for good', async (t) => {
  const { runner, id, save, stored } = await withRun(t);
  await save();
  await runner.delete(`/activities/${id}`);

  await assert.rejects(save(), /404/);
  assert.deepEqual(await stored('tracks'), []);
});

test('when spent points block the deletion, the route stays until it is erased', async (t) => {
  const { server, runner, id, save, stored } = await withRun(t);
  await save();
  await server.database.write((db) =>
    db.updateTable('standings').set({ pointsSpent: 12 }).where('userId', '=', runner.id).execute(),
  );

  await assert.rejects(runner.delete(`/activities/${id}`), /negative_balance/);
  assert.equal((await stored('tracks')).length, 1);
  await runner.delete(`/routes/${id}`);
  assert.deepEqual(await stored('tracks'), []);
});
