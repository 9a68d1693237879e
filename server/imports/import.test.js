// Importing workouts: new ones, repeats, changes and bad ones.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../testing/testServer.js';
import { addSyncingPerson, at, workout } from '../testing/workouts.js';

const server = await startTestServer();
after(server.close);

const THREE = [
  workout('a', '07:00', '07:30', { typeId: 'running', distanceM: 5000.4, origin: 'com.strava' }),
  workout('b', '12:00', '12:30'),
  workout('c', '18:00', '18:15', { day: '2026-12-30' }),
];

test('Acceptance 8: Health import skips duplicates', async () => {
  const person = await addSyncingPerson(server);
  const first = await person.post('/activities/import', { workouts: THREE });
  assert.deepEqual(
    first.results,
    THREE.map(({ externalId }) => ({ externalId, outcome: 'imported' })),
  );
  assert.deepEqual(first.earned, { xp: 210, points: 21 });

  assert.deepEqual(await person.sync(...THREE), ['duplicate', 'duplicate', 'duplicate']);
  assert.deepEqual(await person.minutes(), { a: 30, b: 30, c: 15 });
  assert.equal(await person.xp(), 210);
  const { source, distanceM, origin } = await person.imported('a');
  assert.deepEqual([source, distanceM, origin], ['health', 5000, 'com.strava']);
});

test('ids are unique per person', async () => {
  const people = [await addSyncingPerson(server), await addSyncingPerson(server)];
  for (const person of people) assert.deepEqual(await person.sync(THREE[0]), ['imported']);
});

test('turning sync off stops imports and keeps what was imported', async () => {
  const person = await addSyncingPerson(server);
  await person.sync(THREE[0]);
  await person.patch('/me', { healthSync: false });
  const { status, body } = await person.try.post('/activities/import', { workouts: THREE });
  assert.deepEqual([status, body.code], [409, 'sync_off']);
  assert.deepEqual(await person.minutes(), { a: 30 });
});

test('two syncs at once import each workout once', async () => {
  const person = await addSyncingPerson(server);
  const copy = workout('copy', '07:00:08', '07:29:50');
  const outcomes = await Promise.all([person.sync(...THREE), person.sync(copy), person.sync(...THREE)]);
  assert.deepEqual([...outcomes[0], ...outcomes[2]].filter((outcome) => outcome === 'imported').length, 3);
  assert.deepEqual(await person.minutes(), { a: 30, b: 30, c: 15 });
  assert.equal(await person.xp(), 210);
});

test('a 30-minute walk that becomes 45 at the source is one activity, 90 XP in all', async () => {
  const person = await addSyncingPerson(server);
  await person.sync(workout('a', '07:00', '07:30'));
  assert.deepEqual(await person.sync(workout('a', '07:00', '07:45')), ['updated']);
  assert.deepEqual(await person.minutes(), { a: 45 });
  assert.equal(await person.xp(), 90);
});

test('two versions in one batch are read in order', async () => {
  const person = await addSyncingPerson(server);
  const [short, long] = [workout('a', '07:00', '07:30'), workout('a', '07:00', '07:45')];
  assert.deepEqual(await person.sync(short, short, long), ['imported', 'duplicate', 'updated']);
  assert.equal(await person.xp(), 90);
});

test('a workout moved to another day takes its XP along', async () => {
  const person = await addSyncingPerson(server);
  await person.sync(workout('a', '07:00', '07:30'));
  await person.sync(workout('a', '07:00', '07:30', { day: '2027-01-05' }));
  assert.equal((await person.imported('a')).day, '2027-01-05');
  const { xp, streak } = await person.get('/me');
  assert.deepEqual({ xp, streak }, { xp: 60, streak: 0 });
});

test("the person's type and buddy switch survive a change, and otherwise the store's type is followed", async () => {
  const person = await addSyncingPerson(server);
  await person.sync(workout('a', '07:00', '07:30'), workout('b', '09:00', '09:30'));
  await person.patch(`/activities/${(await person.imported('a')).id}`, { typeId: 'running', buddy: true });

  assert.deepEqual(await person.sync(workout('a', '07:00', '07:30')), ['duplicate']);
  await person.sync(workout('a', '07:00', '07:40'), workout('b', '09:00', '09:30', { typeId: 'running' }));
  const { typeId, buddy, xp } = await person.imported('a');
  assert.deepEqual({ typeId, buddy, xp }, { typeId: 'running', buddy: true, xp: 160 });
  assert.equal((await person.imported('b')).xp, 120);
});

test('a distance that arrives later is an update, and one that goes missing is kept', async () => {
  const person = await addSyncingPerson(server);
  const walk = workout('a', '07:00', '07:30');
  await person.sync(walk);
  assert.deepEqual(await person.sync({ ...walk, distanceM: 2500 }), ['updated']);
  assert.deepEqual(await person.sync({ ...walk, distanceM: null }), ['duplicate']);
  assert.equal((await person.imported('a')).distanceM, 2500);
});

test("a workout's day is where it happened, and travel never moves it", async () => {
  const person = await addSyncingPerson(server);
  const walk = workout('a', '22:00', '22:30', { day: '2027-01-10' });
  await person.sync({ ...walk, timeZone: 'Asia/Tokyo' });
  assert.deepEqual(await person.sync(walk), ['duplicate']);
  assert.deepEqual(await person.sync({ ...walk, distanceM: 2000 }), ['updated']);
  const { day, startedAt } = await person.imported('a');
  assert.deepEqual([day, startedAt], ['2027-01-11', '2027-01-11T07:00:00+09:00']);
});

test('active time is cut to the span', async () => {
  const person = await addSyncingPerson(server);
  await person.sync(workout('a', '07:00', '07:30', { durationSec: 1e12 }));
  assert.deepEqual(await person.minutes(), { a: 30 });
});

test('an unknown type is "Other workout", and senseless details are dropped', async () => {
  const person = await addSyncingPerson(server);
  const odd = { typeId: 'moon-walking', distanceM: -5, origin: 'a\0b', timeZone: 'Moon/Tycho' };
  assert.deepEqual(await person.sync(workout('a', '07:00', '07:30', odd)), ['imported']);
  const { typeId, distanceM, origin, day } = await person.imported('a');
  assert.deepEqual([typeId, distanceM, origin, day], ['other-workout', null, null, '2027-01-12']);
});

test('guided breathing is a Mind activity', async () => {
  const person = await addSyncingPerson(server);
  await person.sync(workout('a', '07:00', '07:05', { typeId: 'breathing' }));
  const { xp, mindMinutes, bodyMinutes } = await person.get('/me');
  assert.deepEqual({ xp, mindMinutes, bodyMinutes }, { xp: 10, mindMinutes: 5, bodyMinutes: 0 });
});

test('a breathing workout left running all day counts for 90 minutes', async () => {
  const person = await addSyncingPerson(server);
  const forgotten = workout('a', '01:00', '23:00', { typeId: 'breathing' });
  assert.deepEqual(await person.sync(forgotten), ['imported']);
  assert.deepEqual(await person.sync(forgotten), ['duplicate']);
  assert.deepEqual([await person.minutes(), await person.xp()], [{ a: 90 }, 180]);
});

test('bad records are invalid, each with its reason, and never block the rest', async () => {
  const person = await addSyncingPerson(server);
  const cases = [
    ['too-short', workout('short', '07:00', '07:30', { durationSec: 59 })],
    ['too-short', workout('backwards', '07:30', '07:00', { durationSec: 1800 })],
    ['too-old', workout('old', '07:00', '07:30', { day: '2026-10-04' })],
    ['unfinished', workout('running still', '11:45', '12:15', { day: '2027-01-13' })],
    ['too-long', workout('left on', '07:00', '07:30', { startedAt: at('07:00', '2027-01-01') })],
    ['malformed', workout('no offset', '07:00', '07:30', { startedAt: '2027-01-12T07:00:00' })],
    ['malformed', workout('journal', '07:00', '07:30', { typeId: 'journal' })],
    ['malformed', workout('nul\0', '07:00', '07:30')],
    ['malformed', { externalId: 7 }],
    ['malformed', null],
    [undefined, workout('good', '07:00', '07:30')],
  ];
  const { results } = await person.post('/activities/import', { workouts: cases.map(([, sent]) => sent) });
  assert.deepEqual(
    results.map(({ outcome, reason }) => [outcome, reason]),
    cases.map(([reason]) => [reason ? 'invalid' : 'imported', reason]),
  );
  assert.deepEqual(await person.minutes(), { good: 30 });
});

test('a batch over the limit is refused by name', async () => {
  const person = await addSyncingPerson(server);
  const { status, body } = await person.try.post('/activities/import', {
    workouts: Array(501).fill(THREE[0]),
  });
  assert.equal(status, 400);
  assert.match(body.message, /500 at most/);
});

test("imports earn under each day's own cap", async () => {
  const person = await addSyncingPerson(server);
  await person.sync(
    workout('walk', '06:00', '09:20'),
    workout('run', '12:00', '13:40', { typeId: 'running' }),
    workout('day before', '06:00', '09:20', { day: '2027-01-11' }),
  );
  assert.equal(await person.xp(), 680 + 400);
  assert.equal((await person.imported('walk')).cappedMinutes, 60);
});

test('imports move a challenge from the time of joining, and only once', async (t) => {
  const person = await addSyncingPerson(server);
  const { id } = await server.admin.post('/challenges', {
    title: 'January',
    scope: 'company',
    startsAt: '2027-01-13',
    endsAt: '2027-01-31',
    targets: { bodyMin: 100 },
    tasks: [],
    status: 'active',
  });
  await person.post(`/challenges/${id}/join`, {});
  const joinedAt = server.clock.now();
  t.after(() => server.clock.set(joinedAt));
  server.clock.set(at('20:00', '2027-01-13'));

  const today = { day: '2027-01-13' };
  await person.sync(workout('before', '07:00', '07:30', today), workout('copy', '18:01', '18:29', today));
  await person.sync(workout('watch', '18:00', '18:30', today));
  assert.equal((await person.get(`/challenges/${id}`)).mine.progress, 30);
});

test('a correction that overdraws the points is not refused, and the balance shows 0', async () => {
  const person = await addSyncingPerson(server);
  await person.sync(workout('a', '07:00', '07:30'));
  await server.database.write((db) =>
    db.updateTable('standings').set({ pointsSpent: 6 }).where('userId', '=', person.id).execute(),
  );

  assert.deepEqual(await person.sync(workout('a', '07:00', '07:10')), ['updated']);
  assert.equal((await person.get('/me')).points, 0);
  await person.sync(workout('b', '09:00', '09:30'));
  assert.equal((await person.get('/me')).points, 2);
});
