// One workout, one credit: overlaps and deletions, through the API and in any order of arrival.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { MINUTE_MS } from '#rules/days';
import { startTestServer } from '../testing/testServer.js';
import { addSyncingPerson, workout } from '../testing/workouts.js';

const server = await startTestServer();
after(server.close);

const WATCH = workout('watch', '07:00', '07:30', { origin: 'com.garmin.connect.mobile' });
const COPY = workout('copy', '07:00:08', '07:29:50');

test("two apps' recordings are one activity, the watch's, in either order or together", async () => {
  for (const batches of [[[WATCH], [COPY]], [[COPY], [WATCH]], [[COPY, WATCH]]]) {
    const person = await addSyncingPerson(server);
    for (const batch of batches) await person.sync(...batch);
    assert.deepEqual(await person.minutes(), { watch: 30 });
    assert.equal(await person.xp(), 60);
    assert.deepEqual(await person.sync(COPY, WATCH), ['overlap', 'duplicate']);

    const { status, xp, keptOutBy } = await person.imported('copy');
    assert.deepEqual([status, xp], ['overlap', 0]);
    assert.deepEqual(keptOutBy, { typeId: 'walking', source: 'health', origin: WATCH.origin });
  }
});

test('outcomes are decided after the whole batch', async () => {
  const person = await addSyncingPerson(server);
  assert.deepEqual(await person.sync(COPY, WATCH), ['overlap', 'imported']);
});

test('07:00 to 07:30 and 07:30 to 08:00 are two', async () => {
  const person = await addSyncingPerson(server);
  await person.sync(WATCH, workout('next', '07:30', '08:00'));
  assert.deepEqual(await person.minutes(), { watch: 30, next: 30 });
});

for (const [from, to, outcome, minutes] of [
  ['07:15', '07:45', 'imported', { gps: 30, a: 15 }],
  ['07:14', '07:44', 'overlap', { gps: 30 }],
  ['07:00', '08:00', 'imported', { gps: 30, a: 30 }],
]) {
  test(`beside own GPS from 07:00 to 07:30, an import from ${from} to ${to} is ${outcome}`, async () => {
    const person = await addSyncingPerson(server);
    await person.recordGps('07:00', '07:30');
    assert.deepEqual(await person.sync(workout('a', from, to)), [outcome]);
    assert.deepEqual(await person.minutes(), minutes);
    assert.equal(await person.xp(), 2 * (minutes.gps + (minutes.a ?? 0)));
  });
}

test('a GPS record that arrives after the import takes its place', async () => {
  const person = await addSyncingPerson(server);
  await person.sync(WATCH);
  await person.recordGps('07:01', '07:29');
  assert.deepEqual(await person.minutes(), { gps: 28 });
  assert.equal(await person.xp(), 56);
  assert.equal((await person.imported('watch')).keptOutBy.source, 'gps');
});

test('an hour with a 20-minute pause earns 40 minutes, and overlap uses the whole hour', async () => {
  const person = await addSyncingPerson(server);
  const paused = workout('paused', '07:00', '08:00', { durationSec: 2400 });
  assert.deepEqual(await person.sync(paused, workout('late', '07:45', '08:00')), ['imported', 'overlap']);
  assert.equal(await person.xp(), 80);
});

test('a record that moves frees the one that it kept out', async () => {
  const person = await addSyncingPerson(server);
  await person.sync(WATCH, COPY);
  await person.sync(workout('watch', '07:00', '07:30', { day: '2026-12-01' }));
  assert.deepEqual(await person.minutes(), { watch: 30, copy: 29 });
});

test('a verdict travels down a chain, to records that the new one never touches', async () => {
  const person = await addSyncingPerson(server);
  await person.sync(
    workout('a', '06:00', '07:00'),
    workout('b', '06:32', '07:22'),
    workout('c', '07:05', '07:35'),
  );
  assert.deepEqual(await person.minutes(), { a: 60, c: 30 });
  await person.recordGps('06:00', '06:31');
  assert.deepEqual(await person.minutes(), { gps: 31, b: 50 });
});

test('a deleted import stays deleted, with its XP reversed once, even when the store changes it', async () => {
  const person = await addSyncingPerson(server);
  await person.sync(WATCH, workout('other', '09:00', '09:10'));
  await person.delete(`/activities/${(await person.imported('watch')).id}`);
  for (const version of [WATCH, WATCH, workout('watch', '12:00', '13:00')]) {
    assert.deepEqual(await person.sync(version), ['deleted']);
  }
  assert.equal(await person.xp(), 20);
  assert.equal((await person.imported('watch')).status, 'deleted');
});

test('copies of a deleted workout stay out, whether they came before or come after', async () => {
  const person = await addSyncingPerson(server);
  const own = await person.recordGps('07:00', '07:30');
  await person.sync(COPY);
  await person.delete(`/activities/${own.id}`);
  assert.deepEqual(await person.sync(COPY, WATCH), ['deleted', 'deleted']);
  assert.equal(await person.xp(), 0);
});

test('"Count this one" counts a copy of a deleted workout, for good, and nothing else', async () => {
  const [person, colleague] = [await addSyncingPerson(server), await addSyncingPerson(server)];
  await person.sync(WATCH, COPY);
  const [watch, copy] = [await person.imported('watch'), await person.imported('copy')];
  const count = (caller, { id }) => caller.try.post(`/imports/${id}/count`);
  assert.equal((await count(person, copy)).status, 409);

  await person.delete(`/activities/${watch.id}`);
  assert.equal((await person.imported('copy')).status, 'copy-of-deleted');
  assert.equal((await count(colleague, copy)).status, 404);
  assert.equal((await count(person, watch)).status, 409);
  assert.equal((await count(person, copy)).body.earned.xp, 58);
  assert.equal((await count(person, copy)).body.earned.xp, 0);

  assert.deepEqual(await person.sync(WATCH, { ...COPY, distanceM: 2000 }), ['deleted', 'updated']);
  assert.deepEqual(await person.minutes(), { copy: 29 });
});

const clock = (minute) => new Date(minute * MINUTE_MS).toISOString().slice(11, 16);

const anyRecords = fc
  .array(fc.tuple(fc.nat(420), fc.integer({ min: 1, max: 150 }), fc.nat(4)), {
    minLength: 4,
    maxLength: 10,
    size: 'max',
  })
  .map((rows) =>
    rows.map(([start, length, kind], index) => ({
      id: `r${index}`,
      kind: ['gps', 'running', 'running', 'walking', 'walking'][kind],
      times: [clock(start), clock(start + length)],
    })),
  );

const anyArrival = (records) =>
  fc.record({
    order: fc.shuffledSubarray(records, { minLength: records.length }),
    batchSize: fc.integer({ min: 1, max: 4 }),
  });

async function ledgerAfter({ order, batchSize }) {
  const person = await addSyncingPerson(server);
  const batch = [];
  for (const { id, kind, times } of order) {
    if (kind === 'gps') await person.recordGps(...times);
    else batch.push(workout(id, ...times, { typeId: kind }));
    if (batch.length === batchSize) await person.sync(...batch.splice(0));
  }
  await person.sync(...batch);
  const { xp, points, bodyMinutes, activities } = await person.get('/me');
  return { xp, points, bodyMinutes, activities, minutes: { ...(await person.minutes()), gps: null } };
}

test('any arrival order and batching gives the same activities and XP', async () => {
  await fc.assert(
    fc.asyncProperty(
      anyRecords.chain((records) => fc.tuple(anyArrival(records), anyArrival(records))),
      async ([one, other]) => assert.deepEqual(await ledgerAfter(one), await ledgerAfter(other)),
    ),
    { seed: 8, numRuns: 40 },
  );
});
