// Every route is tried by everyone, and what is private turns up nowhere else.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { CALLERS, describedRoutes, EVERY_ROUTE, tryRoute } from '../testing/everyRoute.js';
import { MARKS, setScene } from '../testing/scene.js';
import { listenAs } from '../testing/sockets.js';
import { serverFor } from '../testing/testServer.js';

// The catalogue names every type to everyone.
const CATALOGUE = 'GET /activity-types';

// Files are read as text, and the backslashes that JSON would add are left out.
function textOf(value) {
  if (Buffer.isBuffer(value)) return value.toString();
  return value && typeof value === 'object'
    ? Object.entries(value).flat().map(textOf).join(' ')
    : String(value);
}
const marksIn = (value) => {
  const text = textOf(value).toLowerCase();
  return Object.keys(MARKS).filter((mark) => text.includes(mark.toLowerCase()));
};

async function writePrivately({ employee, admin, form, make, addReport }) {
  // Enough people that figures and reports are not suppressed.
  for (let count = 0; count < 6; count += 1) await (await addReport()).log();
  const challenge = await make.challenge();
  await Promise.all([make.routed(), make.typed(), make.imported(), make.entry()]);
  const question = await admin.post('/questions', { date: form.today, text: 'Slept well?', kind: 'scale' });
  await employee.post('/answers', { questionId: question.id, value: 2, comment: 'marked-comment' });
  await employee.patch(`/thrive-sessions/${await make.session()}`, form.notes());
  return challenge;
}

// A failure in the middle of a private write is what would put its text in a log.
async function failToWrite({ server, employee, form }) {
  const rename = (from, to) =>
    server.database.write((db) => db.schema.alterTable('journalEntries').renameColumn(from, to).execute());
  await rename('reflection', 'broken');
  assert.equal((await employee.try.post('/journal', form.entry())).status, 500);
  await rename('broken', 'reflection');
}

test('every route answers each kind of caller as it should, and private text reaches nobody else', async (t) => {
  const server = await serverFor(t);
  assert.deepEqual(new Set((await describedRoutes(server)).keys()), new Set(Object.keys(EVERY_ROUTE)));

  const scene = { ...(await setScene(server)), stranger: server.stranger, outsideAdmin: server.admin };
  const others = ['colleague', 'manager', 'admin', 'outsideAdmin'];
  const sockets = await Promise.all(others.map((name) => listenAs(server, scene[name])));
  const challenge = await writePrivately(scene);
  await sockets[0].next({ type: 'leaderboard.updated', challengeId: challenge.id });
  await failToWrite(scene);

  const faults = [];
  const shownToEmployee = new Set();
  for (const [route, [expected, example]] of Object.entries(EVERY_ROUTE)) {
    for (const name of CALLERS) {
      const request = { ...(await example?.(scene)), headers: { 'idempotency-key': randomUUID() } };
      const { status, headers, body } = await tryRoute(request[name] ?? scene[name], route, request);
      if (status !== expected[name]) faults.push(`${route} gave ${name} ${status}, not ${expected[name]}`);

      for (const mark of route === CATALOGUE ? [] : marksIn([headers, body])) {
        if (name === 'employee') shownToEmployee.add(mark);
        else if (!MARKS[mark].includes(name)) faults.push(`${route} showed ${name} "${mark}"`);
      }
    }
  }
  assert.deepEqual(faults, []);
  // Each mark was really stored, and the search can find it.
  assert.deepEqual(shownToEmployee, new Set(Object.keys(MARKS)));

  const heard = sockets.map((socket) => socket.heard);
  assert.deepEqual(
    heard.at(-1).filter(({ type }) => type !== 'heartbeat'),
    [],
  );
  assert.equal(server.logLines.length, 1);
  assert.deepEqual(marksIn([heard, server.logLines, server.mails]), []);

  // A receipt repeats the activity that was saved, to its owner alone, and no text or place.
  const receipts = await server.database.db.selectFrom('receipts').select(['userId', 'result']).execute();
  const marksKeptFor = (isEmployee) =>
    marksIn(
      receipts
        .filter(({ userId }) => (userId === scene.employee.id) === isEmployee)
        .map(({ result }) => JSON.parse(result)),
    );
  assert.deepEqual(marksKeptFor(true), ['marked-origin', 'handcycling']);
  assert.deepEqual(marksKeptFor(false), []);
});
