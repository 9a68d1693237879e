// Journal entries, their XP and their privacy.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { serverFor } from '../testing/testServer.js';

const entry = (fields) => ({
  id: randomUUID(),
  date: '2027-01-13',
  gratitudes: ['Tea'],
  reflection: '',
  ...fields,
});

test('one entry a day earns 10 XP, an edit earns nothing, and deleting passes the XP on', async (t) => {
  const { admin, clock } = await serverFor(t);
  const [first, second] = [entry(), entry()];
  assert.equal((await admin.post('/journal', first)).earned.xp, 10);
  clock.advance(1000);
  assert.equal((await admin.post('/journal', second)).earned.xp, 0);
  const edit = await admin.post('/journal', { ...first, reflection: 'A good day' });
  assert.deepEqual(
    [edit.earned.xp, edit.entry.gratitudes, edit.entry.reflection],
    [0, ['Tea', '', ''], 'A good day'],
  );

  assert.equal((await admin.delete(`/journal/${first.id}`)).earned.xp, 0);
  assert.deepEqual(
    (await admin.get('/activities')).items.map(({ id, pillar, xp }) => [id, pillar, xp]),
    [[second.id, 'spirit', 10]],
  );
  assert.equal((await admin.try.post('/journal', first)).status, 404);
  assert.equal((await admin.try.delete(`/activities/${second.id}`)).body.code, 'locked');
});

test('an entry has a recent date, some words, and a length limit', async (t) => {
  const { admin } = await serverFor(t);
  const refused = [
    [{ gratitudes: [' ', ''] }, /Write a gratitude/],
    [{ date: '2027-01-14' }, /future/],
    [{ date: '2026-12-03' }, /40 days/],
    [{ reflection: 'x'.repeat(19_998) }, /20000 characters/],
    [{ reflection: 'a\0b' }, /reflection/],
  ];
  for (const [fields, message] of refused)
    assert.match((await admin.try.post('/journal', entry(fields))).body.message, message);
  assert.deepEqual((await admin.get('/journal')).items, []);
});

test('the journal pages newest first, for its owner alone', async (t) => {
  const server = await serverFor(t);
  const owner = await server.addPerson();
  for (const date of ['2027-01-10', '2027-01-12', '2027-01-11'])
    await owner.post('/journal', entry({ date }));
  const first = await owner.get('/journal?limit=2');
  const second = await owner.get(`/journal?limit=2&cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ date }) => date.slice(8)),
    ['12', '11', '10'],
  );
  assert.equal(second.next, null);
  assert.equal((await server.admin.try.get(`/journal/${first.items[0].id}`)).status, 404);
});

test('when its points are spent an entry stays, but its words can be erased, receipts included', async (t) => {
  const { admin, database } = await serverFor(t);
  const secret = entry({ reflection: 'marked-words' });
  const send = () => admin.post('/journal', secret, { 'idempotency-key': 'once' });
  await send();
  await database.write((db) => db.updateTable('standings').set({ pointsSpent: 1 }).execute());
  assert.equal((await admin.try.delete(`/journal/${secret.id}`)).body.code, 'negative_balance');
  assert.equal((await admin.get(`/journal/${secret.id}`)).reflection, 'marked-words');

  await admin.delete(`/journal/${secret.id}/text`);
  const replay = await send();
  assert.deepEqual([replay.earned.xp, replay.entry.reflection], [10, '']);
  assert.doesNotMatch(
    JSON.stringify(await database.db.selectFrom('receipts').selectAll().execute()),
    /marked-words|Tea/,
  );
});
