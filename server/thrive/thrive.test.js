// Thrive sessions: who may see and change them, and edits that meet.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverFor } from '../testing/testServer.js';

const TOMORROW = '2027-01-14T10:00:00+00:00';
const newNote = (text) => ({ text, was: '' });

async function pair(t) {
  const server = await serverFor(t);
  const manager = await server.addPerson({ role: 'manager' });
  const employee = await server.addPerson({ managerId: manager.id });
  const schedule = (fields) =>
    manager.try.post('/thrive-sessions', { employeeId: employee.id, scheduledAt: TOMORROW, ...fields });
  const { body: session } = await schedule({ agenda: ['Workload'] });
  return { server, manager, employee, schedule, session, path: `/thrive-sessions/${session.id}` };
}

test('a manager schedules, records actions and completes; the employee reads it all', async (t) => {
  const { manager, employee, session, path } = await pair(t);
  await employee.patch(path, { agenda: { add: ['Holiday'] } });
  await manager.patch(path, { sharedNotes: newNote(' Went well '), actions: { add: ['Book leave'] } });
  await manager.patch(path, { status: 'done' });

  assert.deepEqual(await employee.get(path), {
    id: session.id,
    managerId: manager.id,
    managerName: manager.displayName,
    employeeId: employee.id,
    employeeName: employee.displayName,
    scheduledAt: TOMORROW,
    status: 'done',
    agenda: ['Workload', 'Holiday'],
    sharedNotes: 'Went well',
    actions: ['Book leave'],
    privateNotes: { [employee.id]: '' },
  });
});

test('only the manager changes the time, the status and the actions', async (t) => {
  const { employee, path } = await pair(t);
  for (const change of [{ status: 'done' }, { scheduledAt: TOMORROW }, { actions: { add: ['A raise'] } }]) {
    assert.equal((await employee.try.patch(path, change)).status, 403);
  }
});

test('a session is with an active direct report, on a plausible date', async (t) => {
  const { server, manager, employee, schedule } = await pair(t);
  const colleague = await server.addPerson();
  const refusedField = async (fields) => Object.keys((await schedule(fields)).body.fields);

  assert.deepEqual((await manager.get('/direct-reports')).items, [
    { id: employee.id, displayName: employee.displayName },
  ]);
  assert.deepEqual(await refusedField({ employeeId: colleague.id }), ['employeeId']);
  assert.deepEqual(await refusedField({ scheduledAt: '2072-01-14T10:00:00Z' }), ['scheduledAt']);
  assert.equal((await employee.try.post('/thrive-sessions', {})).status, 403);

  await server.admin.patch(`/users/${employee.id}`, { active: false });
  assert.deepEqual(await refusedField({}), ['employeeId']);
});

test('nobody else sees it: not a colleague, an admin or a later manager', async (t) => {
  const { server, manager, employee, path } = await pair(t);
  const colleague = await server.addPerson({ managerId: manager.id });
  const laterManager = await server.addPerson({ role: 'manager' });
  await server.admin.patch(`/users/${employee.id}`, { managerId: laterManager.id });

  for (const other of [colleague, laterManager, server.admin, (await server.addCompany()).admin]) {
    assert.equal((await other.try.get(path)).status, 404);
    assert.equal((await other.try.patch(path, { privateNotes: newNote('Mine') })).status, 404);
    assert.deepEqual((await other.get('/thrive-sessions')).items, []);
  }
  assert.equal((await employee.get(path)).managerId, manager.id);
});

test('private notes reach their writer alone, and no text enters a receipt or the log', async (t) => {
  const { server, manager, employee, path } = await pair(t);
  const edit = { privateNotes: newNote('MARK own'), sharedNotes: newNote('MARK shared') };
  const send = () => employee.patch(path, edit, { 'idempotency-key': 'notes' });
  await send();
  const managers = await manager.patch(path, { privateNotes: newNote('MARK other') });

  assert.deepEqual(managers.privateNotes, { [manager.id]: 'MARK other' });
  assert.deepEqual((await send()).privateNotes, { [employee.id]: 'MARK own' });
  assert.doesNotMatch(JSON.stringify([managers, await manager.get('/thrive-sessions')]), /MARK own/);
  const receipts = await server.database.db.selectFrom('receipts').selectAll().execute();
  assert.equal(receipts.length, 1);
  assert.doesNotMatch(JSON.stringify([receipts, server.logLines]), /MARK|Workload/);
});

test('of two simultaneous edits to the shared notes, one is saved and one refused', async (t) => {
  const { manager, employee, path } = await pair(t);
  const replies = await Promise.all(
    [manager, employee].map((person) => person.try.patch(path, { sharedNotes: newNote(person.email) })),
  );
  const [saved, refused] = replies.sort((a, b) => a.status - b.status);
  assert.deepEqual([saved.status, refused.body.code], [200, 'edit_conflict']);
  assert.equal((await manager.get(path)).sharedNotes, saved.body.sharedNotes);
});

test("a second phone can't overwrite private notes, and a refused edit changes nothing", async (t) => {
  const { employee, path } = await pair(t);
  await employee.patch(path, { privateNotes: newNote('First'), sharedNotes: newNote('Agreed') });
  const before = await employee.get(path);

  for (const edit of [
    { privateNotes: newNote('Second'), agenda: { add: ['Holiday'] } },
    { privateNotes: { text: 'Second', was: 'First' }, sharedNotes: newNote('Stale') },
  ]) {
    assert.equal((await employee.try.patch(path, edit)).body.code, 'edit_conflict');
  }
  assert.deepEqual(await employee.get(path), before);
});

test('simultaneous agenda changes all take effect, up to 50 items', async (t) => {
  const { manager, employee, path } = await pair(t);
  await Promise.all([
    manager.patch(path, { agenda: { add: ['Goals'], remove: ['Workload'] } }),
    employee.patch(path, { agenda: { add: ['Holiday'] } }),
  ]);
  assert.deepEqual((await manager.get(path)).agenda.sort(), ['Goals', 'Holiday']);

  const add = Array.from({ length: 49 }, (_, index) => `Item ${index}`);
  assert.match((await manager.try.patch(path, { agenda: { add } })).body.message, /50 items at most/);
});

test("upcoming holds today's and later sessions, and past the rest, a page at a time", async (t) => {
  const { manager, employee, schedule, session } = await pair(t);
  const on = async (day) => (await schedule({ scheduledAt: `${day}T09:00:00Z` })).body.id;
  const [missed, today, cancelled] = [await on('2027-01-12'), await on('2027-01-13'), await on('2027-01-20')];
  await manager.patch(`/thrive-sessions/${cancelled}`, { status: 'cancelled' });

  async function idsIn(filter) {
    const first = await employee.get(`/thrive-sessions?filter=${filter}&limit=1`);
    const rest = await employee.get(`/thrive-sessions?filter=${filter}&cursor=${first.next}`);
    return [...first.items, ...rest.items].map(({ id }) => id);
  }
  assert.deepEqual(await idsIn('upcoming'), [today, session.id]);
  assert.deepEqual(await idsIn('past'), [cancelled, missed]);
});
