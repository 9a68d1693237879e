// Two `wellbeing serve` processes that share only a PostgreSQL database behave as one server.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLOSE_CODES } from '#rules/challenges/live';
import { CODES_SENT, WRONG_CODES } from '../auth/counters.js';
import { uploadPhoto } from '../testing/challenges.js';
import { codeInOutbox, folderFor, wellbeing } from '../testing/commandLine.js';
import { postgresUrl } from '../testing/databases.js';
import { addRunningChallenge, emptyDeployment, walkNow } from '../testing/deployment.js';
import { listenAs, openSocket } from '../testing/sockets.js';

const skip = !postgresUrl && 'needs TEST_DATABASE_URL';

const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length;

test('two processes on one PostgreSQL', { skip }, async (t) => {
  const { databaseUrl, serve, inDatabase } = await emptyDeployment(t);
  const folders = [folderFor(t), folderFor(t)];
  const init = ['init', '--org', 'Co', '--admin', 'ada@example.com', '--timezone', 'UTC'];
  // All three find an empty database, and race to migrate it.
  const [one, two, created] = await Promise.all([
    ...folders.map((data) => serve({ data })),
    wellbeing(init, { DATABASE_URL: databaseUrl }),
  ]);
  assert.equal(created.code, 0, created.output);

  const atBoth = (count, act) =>
    Promise.all(Array.from({ length: count }, (_, index) => act([one, two][index % 2], index)));

  // Every sign-in here starts at one process and is confirmed at the other.
  async function signIn(email) {
    const session = await one.as().post('/auth/start', { email });
    await two.as(session).post('/auth/verify', { code: codeInOutbox(folders[0]) });
    return session;
  }
  const admin = await signIn('ada@example.com');
  let added = 0;
  const invite = () => two.as(admin).post('/users', { email: `p${++added}@example.com`, displayName: 'Pat' });
  async function addPerson() {
    const person = await invite();
    return { ...person, ...(await signIn(person.email)) };
  }

  await t.test('share the cap on codes sent', async () => {
    const { email } = await invite();
    const replies = await atBoth(40, (server) => server.as().try.post('/auth/start', { email }));
    assert.deepEqual(
      [countOf(replies, 200), countOf(replies, 429)],
      [CODES_SENT.limit, 40 - CODES_SENT.limit],
    );
  });

  await t.test('share the cap on wrong codes', async () => {
    const { email } = await invite();
    const sessions = await atBoth(8, (server) => server.as().post('/auth/start', { email }));
    const replies = await atBoth(40, (server, index) =>
      server.as(sessions[Math.floor(index / 5)]).try.post('/auth/verify', { code: 'wrong' }),
    );
    assert.deepEqual(
      [countOf(replies, 400), countOf(replies, 429)],
      [WRONG_CODES.limit, 40 - WRONG_CODES.limit],
    );
  });

  await t.test('take a ticket once', async () => {
    const { ticket } = await one.as(admin).post('/auth/ticket');
    const opened = await atBoth(6, ({ url }) => {
      const socket = openSocket(url, ticket);
      return new Promise((resolve) =>
        socket.on('open', () => resolve(true)).on('error', () => resolve(false)),
      );
    });
    assert.equal(opened.filter(Boolean).length, 1);
  });

  await t.test('apply a write once when both get it, and give the same reply', async () => {
    const person = await addPerson();
    const walk = walkNow(30);
    const replies = await atBoth(10, (server) =>
      server.as(person).post('/activities', walk, { 'idempotency-key': 'walk' }),
    );
    assert.deepEqual(replies, Array(10).fill(replies[0]));
    assert.deepEqual([replies[0].earned.xp, (await two.as(person).get('/me')).xp], [60, 60]);
  });

  await t.test("serve each other's photos", async () => {
    const path = `/photos/${await uploadPhoto(one.as(admin))}`;
    assert.deepEqual(await two.as(admin).get(path), await one.as(admin).get(path));
  });

  await t.test("show each other's writes on the very next board, and relay live events", async () => {
    const [challenge, person] = [await addRunningChallenge(one.as(admin)), await addPerson()];
    await challenge.join(one.as(person));
    const listener = await listenAs(two, one.as(person));
    for (let progress = 1; progress <= 40; progress += 1) {
      await one.as(person).post('/activities', walkNow());
      assert.equal((await challenge.board(two.as(admin))).items[0].progress, progress);
    }
    await listener.next({ type: 'leaderboard.updated', challengeId: challenge.id });
    await one.as(person).post('/activities', walkNow());
    await listener.next({ type: 'progress.updated', progress: 41 });
    await one.as(admin).patch(`/users/${person.id}`, { active: false });
    assert.equal((await challenge.board(two.as(admin))).total, 0);
    assert.equal(await listener.closed, CLOSE_CODES.signedOut);
  });

  await t.test("end a sign-in, and the other's socket, at sign-out", async () => {
    const person = await addPerson();
    const listener = await listenAs(two, two.as(person));
    await one.as(person).post('/auth/sign-out');
    assert.equal(await listener.closed, CLOSE_CODES.signedOut);
    assert.equal((await two.as(person).try.get('/me')).status, 401);
  });

  await t.test('give the same final results when they race to store them', async () => {
    const [challenge, person] = [await addRunningChallenge(one.as(admin)), await addPerson()];
    await challenge.join(one.as(person));
    await two.as(person).post('/activities', walkNow(30));
    // A real process's clock can't be moved, so the deadline is.
    await inDatabase((db) =>
      db.updateTable('challenges').set({ finalAt: Date.now() }).where('id', '=', challenge.id).execute(),
    );
    const boards = await atBoth(6, (server) => challenge.board(server.as(person)));
    assert.deepEqual([boards[0].final, boards[0].me.progress], [true, 30]);
    await one.as(person).post('/activities', walkNow(30));
    assert.deepEqual([...boards, await challenge.board(two.as(person))], Array(7).fill(boards[0]));
  });

  await t.test('catch up with a write that was never announced, once its process is replaced', async () => {
    const challenge = await addRunningChallenge(one.as(admin));
    await challenge.join(one.as(admin));
    await challenge.board(two.as(admin));
    await inDatabase((db) =>
      db
        .updateTable('participations')
        .set({ progress: 30 })
        .where('challengeId', '=', challenge.id)
        .execute(),
    );
    await serve();
    assert.equal((await challenge.board(two.as(admin))).me.progress, 30);
  });

  assert.doesNotMatch(one.output() + two.output(), /"level":50/);
});
