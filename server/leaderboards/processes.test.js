// Two servers on one PostgreSQL, sharing nothing else, behave as one.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLOSE_CODES } from '#rules/challenges/live';
import { buildServer } from '../buildServer.js';
import { openDatabase } from '../database/open.js';
import { createCaller } from '../http/caller.js';
import { readSettings } from '../settings.js';
import { addChallenge, addWalker, FINAL_AT, uploadPhoto } from '../testing/challenges.js';
import { postgresUrl } from '../testing/databases.js';
import { listenAs } from '../testing/sockets.js';
import { startTestServer } from '../testing/testServer.js';

const skip = !postgresUrl && 'needs TEST_DATABASE_URL';

async function twoServers(t) {
  const first = await startTestServer();
  const database = await openDatabase({ databaseUrl: first.databaseUrl });
  const app = await buildServer({
    database,
    clock: first.clock,
    mailer: first.mailer,
    settings: readSettings({}),
  });
  const second = {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    as: ({ token }) => createCaller(app, token),
  };
  t.after(async () => {
    await app.close();
    await database.close();
    await first.close();
  });
  const challenge = await addChallenge(first.admin);
  return { first, second, challenge, walker: await addWalker(first, challenge, 0) };
}

test('a write acknowledged by one is on the next board that the other serves', { skip }, async (t) => {
  const { first, second, challenge, walker } = await twoServers(t);
  for (let progress = 1; progress <= 40; progress += 1) {
    await walker.log({ minutes: 1 });
    assert.equal((await challenge.board(second.as(first.admin))).items[0].progress, progress);
  }
  await first.admin.patch(`/users/${walker.id}`, { active: false });
  assert.equal((await challenge.board(second.as(first.admin))).total, 0);
});

test('tickets, events, sign-outs and photos cross from one to the other', { skip }, async (t) => {
  const { second, challenge, walker } = await twoServers(t);
  const listener = await listenAs(second, walker);
  await walker.log();
  await listener.next({ type: 'progress.updated', progress: 30 });
  await listener.next({ type: 'leaderboard.updated', challengeId: challenge.id });
  assert.equal((await second.as(walker).try.get(`/photos/${await uploadPhoto(walker)}`)).status, 200);
  await walker.post('/auth/sign-out');
  assert.equal(await listener.closed, CLOSE_CODES.signedOut);
});

test('both give the same final results when they race to store them', { skip }, async (t) => {
  const { first, second, challenge, walker } = await twoServers(t);
  await walker.log();
  first.clock.set(FINAL_AT);
  const boards = await Promise.all(
    [walker, second.as(walker), walker, second.as(walker)].map((each) => challenge.board(each)),
  );
  assert.deepEqual([boards[0].final, boards[0].me.progress], [true, 30]);
  assert.deepEqual(boards, Array(4).fill(boards[0]));
});
