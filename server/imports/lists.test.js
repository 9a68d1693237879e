// The list of recent imports, and the typed entries to ask about.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../testing/testServer.js';
import { addSyncingPerson, at, workout } from '../testing/workouts.js';

const server = await startTestServer();
after(server.close);

const typeWalk = async (person, minutes) => (await person.log({ minutes, startedAt: at('12:00') })).activity;
const twinsOf = async (person) =>
  (await person.get('/imports/twins')).items.map(({ typed, imported }) => [typed.id, imported.externalId]);

test("recent imports are the caller's own, newest first, and pages split a tie without loss", async () => {
  const person = await addSyncingPerson(server);
  await person.recordGps('05:00', '05:30');
  await person.sync(
    workout('a', '06:00', '06:30'),
    workout('b', '07:00', '07:30'),
    workout('c', '07:01', '07:30'),
  );
  await person.sync(workout('d', '09:00', '09:30'));

  const first = await person.get('/imports?limit=2');
  const second = await person.get(`/imports?limit=2&cursor=${first.next}`);
  assert.match([...first.items, ...second.items].map(({ externalId }) => externalId).join(''), /^d(bc|cb)a$/);
  assert.equal(second.next, null);
  assert.deepEqual((await server.admin.get('/imports')).items, []);
});

test('a typed entry is never merged, and is asked about once', async () => {
  const person = await addSyncingPerson(server);
  const typed = await typeWalk(person, 30);
  await typeWalk(person, 90);
  await person.sync(workout('a', '07:00', '07:33'));
  assert.equal(await person.xp(), 2 * (30 + 90 + 33));
  assert.deepEqual(await twinsOf(person), [[typed.id, 'a']]);

  assert.equal((await server.admin.try.post(`/imports/twins/${typed.id}/asked`)).status, 404);
  await person.post(`/imports/twins/${typed.id}/asked`);
  await person.patch(`/activities/${typed.id}`, { durationSec: 33 * 60 });
  assert.deepEqual(await twinsOf(person), []);
});

test('an entry typed after the import is asked about too, but never against a skipped copy', async () => {
  const person = await addSyncingPerson(server);
  await person.sync(workout('watch', '07:00', '07:30'), workout('copy', '07:01', '07:29'));
  const typed = await typeWalk(person, 30);
  await typeWalk(person, 28);
  assert.deepEqual(await twinsOf(person), [[typed.id, 'watch']]);
});

test('removing the twin raises no question about a second walk that day', async () => {
  const person = await addSyncingPerson(server);
  const typed = await typeWalk(person, 30);
  await typeWalk(person, 28);
  await person.sync(workout('a', '07:00', '07:30'));
  await person.post(`/imports/twins/${typed.id}/asked`);
  await person.delete(`/activities/${typed.id}`);
  assert.deepEqual(await twinsOf(person), []);
});
