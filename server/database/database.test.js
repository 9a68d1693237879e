// What the quick paths to the database must keep true.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { postgresUrl } from '../testing/databases.js';
import { serverFor } from '../testing/testServer.js';
import { prepared, preparedForIds } from './prepared.js';

const selectTeams = prepared((db) => db.selectFrom('teams').selectAll());

test('a read never sees a write that is not committed', async (t) => {
  const { database, orgId } = await serverFor(t);
  let reads;
  const failing = database.write(async (db) => {
    await db.insertInto('teams').values({ id: 'a', orgId, name: 'A', nameKey: 'a' }).execute();
    reads = [selectTeams(database.db), database.db.selectFrom('teams').selectAll().execute()];
    await sleep(20);
    throw new Error('Changed my mind');
  });
  await assert.rejects(failing, /Changed my mind/);
  assert.deepEqual(await Promise.all(reads), [[], []]);
});

test('of the reads that share a trip, a failing one fails alone', async (t) => {
  const { database } = await serverFor(t);
  const selectNothing = prepared((db) => db.selectFrom('noSuchTable').selectAll());
  const reads = [selectTeams, selectNothing, selectNothing, selectTeams].map((select) => select(database.db));
  const outcomes = await Promise.allSettled(reads);
  assert.deepEqual(
    outcomes.map(({ status }) => status),
    ['fulfilled', 'rejected', 'rejected', 'fulfilled'],
  );
});

test('a list of ids of any length finds each row once', async (t) => {
  const server = await serverFor(t);
  const ids = [];
  while (ids.length < 70) ids.push((await server.addTeam(`Team ${ids.length}`)).id);
  const select = preparedForIds((db, some, { orgId }) =>
    db.selectFrom('teams').select('id').where('orgId', '=', orgId).where('id', 'in', some),
  );
  for (const length of [0, 1, 2, 4, 5, 17, 64, 65, 70]) {
    const rows = await select(server.database.db, ids.slice(0, length), server);
    assert.deepEqual(rows.map(({ id }) => id).sort(), ids.slice(0, length).sort());
  }
});

test('simultaneous requests are each answered as their own caller', async (t) => {
  const server = await serverFor(t);
  const [ada, ben] = [await server.addPerson(), await server.addPerson()];
  const callers = [ada, server.callerWith('unknown'), ben, ada];
  const replies = await Promise.all(callers.map((caller) => caller.try.get('/me')));
  assert.deepEqual(
    replies.map(({ body }) => body.id ?? body.code),
    [ada.id, 'signed_out', ben.id, ada.id],
  );
});

test('a query that ran before a table gained a column gives that column afterwards', async (t) => {
  const server = await serverFor(t);
  const read = () => server.database.db.selectFrom('teams').selectAll().limit(1).executeTakeFirst();
  await server.addTeam('A');
  await read();
  await server.database.write((db) => sql`alter table "teams" add "size" integer default 7`.execute(db));
  assert.equal((await read()).size, 7);
});

const insertTeam = prepared((db, { id, orgId }) =>
  db.insertInto('teams').values({ id, orgId, name: id, nameKey: id }),
);

test('a write that fails undoes its transaction and is reported, whatever follows it', async (t) => {
  const { database, orgId } = await serverFor(t);
  const endings = {
    nothing: () => {},
    'a read': selectTeams,
    'many writes': async (db) => {
      for (let id = 0; id < 30; id += 1) await insertTeam(db, { id: `more ${id}`, orgId });
    },
  };
  for (const [name, ending] of Object.entries(endings)) {
    const failing = database.write(async (db) => {
      await insertTeam(db, { id: 'twice', orgId });
      await insertTeam(db, { id: 'twice', orgId });
      await ending(db);
    });
    await assert.rejects(failing, /unique constraint/i, name);
    assert.deepEqual(await selectTeams(database.db), [], name);
  }

  const seen = await database.write((db) =>
    insertTeam(db, { id: 'once', orgId }).then(() => selectTeams(db)),
  );
  assert.equal(seen.length, 1);
  assert.deepEqual(await selectTeams(database.db), seen);
});

test(
  "work that outlives its transaction can't write",
  { skip: !postgresUrl && 'needs TEST_DATABASE_URL' },
  async (t) => {
    const { database, orgId } = await serverFor(t);
    const { db } = await database.write(async (inside) => ({ db: inside }));
    await assert.rejects(insertTeam(db, { id: 'late', orgId }), /transaction is over/);
    assert.deepEqual(await selectTeams(database.db), []);
  },
);
