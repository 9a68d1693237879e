// Importing a staff file into a real database.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import fc from 'fast-check';
import { serverFor } from '../testing/testServer.js';

const fileOf = (rows) =>
  Buffer.from(['email,name,team,role,manager', ...rows].join('\n').replaceAll('@', '@example.com'));
const importRows = (admin, rows, query = '') =>
  admin.post(`/users/import${query}`, fileOf(rows), { 'content-type': 'text/csv' });
const countsOf = ({ created, updated, unchanged, errors }) => [created, updated, unchanged, errors.length];

async function staffOf(admin) {
  const { items } = await admin.get('/users?limit=200');
  return items
    .filter(({ id }) => id !== admin.id)
    .map((person) => [person.displayName, person.teamName, person.role, person.managerName]);
}

const STAFF = ['ben@,Ben,design,,cy@', 'ada@,Ada,Design,admin,', 'cy@,Cy,Sales,,ada@'];

test('a preview changes nothing and promises exactly what the import then does', async (t) => {
  const { admin, mails } = await serverFor(t);
  const preview = await importRows(admin, STAFF, '?preview=true');
  assert.deepEqual(await staffOf(admin), []);
  assert.deepEqual((await admin.get('/teams')).items, []);

  assert.deepEqual(await importRows(admin, STAFF), preview);
  assert.deepEqual(preview.newTeams, ['Design', 'Sales']);
  assert.deepEqual(await staffOf(admin), [
    ['Ada', 'Design', 'admin', null],
    ['Ben', 'Design', 'employee', 'Cy'],
    ['Cy', 'Sales', 'manager', 'Ada'],
  ]);
  assert.deepEqual(mails, []);
});

test('the same file again changes nothing, even when sent twice at once', async (t) => {
  const { admin } = await serverFor(t);
  const outcomes = await Promise.all([importRows(admin, STAFF), importRows(admin, STAFF)]);
  assert.deepEqual(outcomes.map(countsOf).sort(), [
    [0, 0, 3, 0],
    [3, 0, 0, 0],
  ]);
});

test('a resend with a key reports the first counts, and undoes no later edit', async (t) => {
  const { admin } = await serverFor(t);
  const send = (rows, key) =>
    admin.try.post('/users/import', fileOf(rows), { 'content-type': 'text/csv', 'idempotency-key': key });
  const first = await send(STAFF, 'staff');
  assert.deepEqual(countsOf(first.body), [3, 0, 0, 0]);
  await importRows(admin, ['ben@,Benjamin,,,']);

  assert.deepEqual((await send(STAFF, 'staff')).body, first.body);
  assert.equal((await staffOf(admin))[1][0], 'Benjamin');
  assert.equal((await send(['di@,Di,,,'], 'staff')).body.code, 'key_reused');

  const copies = await Promise.all([send(STAFF, 'racing'), send(STAFF, 'racing')]);
  assert.deepEqual([copies[0].status, copies[1].status], [200, 200]);
});

test('a blank cell keeps the old value, a move is recorded, and nobody is reactivated', async (t) => {
  const { admin, clock, database } = await serverFor(t);
  await importRows(admin, STAFF);
  const [ben] = (await admin.get('/users?search=ben')).items;
  await admin.patch(`/users/${ben.id}`, { active: false });
  clock.advance(1000);

  assert.deepEqual(
    countsOf(await importRows(admin, ['ben@,,Sales,,', 'cy@,Cyrus,,,', 'ada@,,,,'])),
    [0, 2, 1, 0],
  );

  assert.deepEqual((await staffOf(admin)).slice(1), [
    ['Ben', 'Sales', 'employee', 'Cyrus'],
    ['Cyrus', 'Sales', 'manager', 'Ada'],
  ]);
  assert.equal((await admin.get('/users?search=ben')).items[0].active, false);
  const moves = await database.db
    .selectFrom('teamMoves')
    .select('userId')
    .where('movedAt', '=', clock.now())
    .execute();
  assert.deepEqual(moves, [{ userId: ben.id }]);
});

test('bad rows are skipped with their reasons, and make no teams', async (t) => {
  const server = await serverFor(t);
  await (await server.addCompany()).invite({ email: 'theirs@example.com' });
  const me = server.admin.email.replace('example.com', '');

  const { errors, newTeams } = await importRows(server.admin, [
    'ada@,Ada,Design,,',
    'ADA@,Ada Again,Ghosts,,',
    'theirs@,Theirs,Ghosts,,',
    'anon@,,Ghosts,,',
    `${me},,,employee,`,
    'lost@,Lost,Ghosts,,nobody@',
    'under@,Under,Ghosts,,lost@',
    'hen@,Hen,Ghosts,,egg@',
    'egg@,Egg,Ghosts,,hen@',
  ]);

  const reasons = [
    /^3 .*already on row 2/,
    /^4 .*another organisation/,
    /^5 .*name is missing/,
    /^6 This is you/,
    /^7 .*neither in this file/,
    /^8 .*on row 7/,
    /^9 .*loop/,
    /^10 .*loop/,
  ];
  assert.equal(errors.length, reasons.length);
  errors.forEach(({ row, message }, index) => assert.match(`${row} ${message}`, reasons[index]));
  assert.deepEqual(newTeams, ['Design']);
  assert.deepEqual(await staffOf(server.admin), [['Ada', 'Design', 'employee', null]]);
});

test('whatever managers files name, nobody ends up in a loop', async (t) => {
  const { addCompany } = await serverFor(t);
  const file = fc.array(fc.tuple(fc.nat(5), fc.option(fc.nat(5), { freq: 3 })), { maxLength: 6 });
  let run = 0;
  const property = fc.asyncProperty(fc.array(file, { minLength: 2, maxLength: 3 }), async (files) => {
    const { admin } = await addCompany();
    const email = (person) => (person === null ? '' : `run${run}.${person}@`);
    run += 1;
    for (const rows of files) {
      await importRows(
        admin,
        rows.map(([person, manager]) => `${email(person)},P${person},,,${email(manager)}`),
      );
    }
    const managerOf = new Map((await staffOf(admin)).map(([name, , , manager]) => [name, manager]));
    for (let name of managerOf.keys()) {
      for (let step = 0; step < managerOf.size && name; step += 1) name = managerOf.get(name);
      assert.equal(name, null);
    }
  });
  await fc.assert(property, { seed: 11, numRuns: 60 });
});

test('a large file, managers last, is saved in slices with other requests answered in between', async (t) => {
  const { admin } = await serverFor(t);
  const size = 2000;
  const rows = Array.from(
    { length: size },
    (_, n) => `p${n}@,P${n},Team ${n % 40},,${n + 1 < size ? `p${n + 1}@` : ''}`,
  );

  let outcome;
  const importing = importRows(admin, rows).then(
    (reply) => (outcome = reply),
    (error) => (outcome = error),
  );
  const headcounts = [];
  while (!outcome) {
    headcounts.push((await admin.get('/organisation')).counts.people);
    await setTimeout(1);
  }
  await importing;

  assert.deepEqual(countsOf(outcome), [size, 0, 0, 0]);
  assert.ok(headcounts.some((people) => people > 1 && people < size));
  assert.deepEqual(countsOf(await importRows(admin, rows)), [0, 0, size, 0]);
});

test('a file over 20 MB is refused with the limit', async (t) => {
  const { admin } = await serverFor(t);
  const { status, body } = await admin.try.post('/users/import', Buffer.alloc(20 * 2 ** 20 + 1, 'a'), {
    'content-type': 'text/csv',
  });
  assert.deepEqual([status, body.message], [413, 'That is too large: the limit is 20 MB.']);
});
