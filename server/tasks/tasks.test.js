// Answering tasks, changing the answers and undoing them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#rules/days';
import { findStanding } from '../ledger/standings.js';
import { addChallenge, addWalker, refusalOf, uploadPhoto } from '../testing/challenges.js';
import { serverFor } from '../testing/testServer.js';

async function withTasks(t, fields) {
  const server = await serverFor(t);
  const tasks = ['tick', 'text', 'photo', 'textOrPhoto'].map((answerKind) => ({
    prompt: 'Do it',
    answerKind,
  }));
  const challenge = await addChallenge(server.admin, { targets: {}, tasks, ...fields });
  const paths = challenge.tasks.map(({ id, answerKind }) => [answerKind, `/tasks/${id}/response`]);
  return { server, challenge, me: await addWalker(server, challenge, 0), ...Object.fromEntries(paths) };
}

test('Acceptance 7: Photo answer completes a task', async (t) => {
  const { challenge, me, textOrPhoto } = await withTasks(t);
  const photoId = await uploadPhoto(me);
  const reply = await me.post(textOrPhoto, { photoId });
  assert.deepEqual([reply.photoUrl, reply.challenges[0].progress], [`/photos/${photoId}`, 25]);

  const { tasks, mine } = await me.get(challenge.path);
  assert.deepEqual(
    tasks.map(({ response }) => response?.photoId),
    [undefined, undefined, undefined, photoId],
  );
  assert.deepEqual([mine.progress, mine.activeDays], [25, 0]);
});

test('an answer must suit its task, and its photo must be the caller’s own', async (t) => {
  const { server, challenge, me, text, photo } = await withTasks(t);
  const attempts = [
    [text, { text: '  ' }],
    [text, { text: 'x'.repeat(1001) }],
    [photo, { text: 'No camera' }],
    [photo, { photoId: await uploadPhoto(server.admin) }],
  ];
  for (const [path, body] of attempts) assert.equal(await refusalOf(me.try.post(path, body)), '400 invalid');
  assert.equal((await challenge.mine(me)).progress, 0);
});

test('tasks are for those who joined, from the start', async (t) => {
  const { server, me, tick } = await withTasks(t, { startsAt: '2027-01-14' });
  assert.equal(await refusalOf(me.try.post(tick)), '409 challenge_closed');
  server.clock.advance(DAY_MS);
  assert.equal(await refusalOf(server.admin.try.post(tick)), '409 not_joined');
  assert.equal(await refusalOf((await server.addCompany()).admin.try.post(tick)), '404 not_found');
  assert.equal((await me.post(tick)).day, '2027-01-14');
});

test('changing an answer counts nothing twice, and undoing it takes it back once', async (t) => {
  const { server, challenge, me, tick, text } = await withTasks(t);
  const counts = async () => [
    (await challenge.mine(me)).done.tasks,
    (await findStanding(server.database.db, me.id)).taskAnswers,
  ];
  await Promise.all([me.post(tick), me.post(tick), me.post(text, { text: 'First' })]);
  server.clock.advance(DAY_MS);
  const changed = await me.post(text, { text: 'Second' });
  assert.deepEqual([changed.text, changed.day, await counts()], ['Second', '2027-01-13', [2, 1]]);

  await Promise.all([me.delete(text), me.delete(text)]);
  assert.deepEqual(await counts(), [1, 0]);
});

test('a resent answer gets its first reply, from a receipt that holds none of its text', async (t) => {
  const { server, challenge, me, text } = await withTasks(t);
  const send = () => me.post(text, { text: 'Between us' }, { 'idempotency-key': 'answer' });
  assert.deepEqual(await send(), await send());
  await me.post(`${challenge.path}/join`, {}, { 'idempotency-key': 'join' });

  const receipts = await server.database.db.selectFrom('receipts').select('result').execute();
  assert.deepEqual(
    receipts.map(({ result }) => result.includes('Between us')),
    [false, false],
  );
});

test('a photo goes when the last answer that uses it is replaced or undone', async (t) => {
  const { me, photo, textOrPhoto } = await withTasks(t);
  const photoId = await uploadPhoto(me);
  const status = async () => (await me.try.get(`/photos/${photoId}`)).status;
  await me.post(photo, { photoId });
  await me.post(photo, { photoId });
  await me.post(textOrPhoto, { photoId });
  await me.post(textOrPhoto, { text: 'Words instead' });
  assert.equal(await status(), 200);
  await me.delete(photo);
  assert.equal(await status(), 404);
});
