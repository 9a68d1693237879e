// The live socket: who can open it, who hears what, and when it closes.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { CLOSE_CODES, HEARTBEAT_MS } from '#rules/challenges/live';
import { addChallenge, addWalker } from '../testing/challenges.js';
import { listenAs, openSocket } from '../testing/sockets.js';
import { serverFor } from '../testing/testServer.js';

const boardOf = ({ id }) => ({ type: 'leaderboard.updated', challengeId: id });
const about = (listener, { id }) => listener.heard.filter(({ challengeId }) => challengeId === id);

// A restart forgets announcements under way, so that a test hears only what it causes afterwards.
async function quietChallenge(server, fields) {
  const challenge = await addChallenge(server.admin, fields);
  const walker = await addWalker(server, challenge, 0, { teamId: fields?.teamId });
  await server.restart();
  return { challenge, walker };
}

// Events keep their order, so one that follows shows that an earlier one is not coming.
async function drain(server, listeners) {
  const marker = await addChallenge(server.admin);
  await marker.join(server.admin);
  await Promise.all(listeners.map((listener) => listener.next(boardOf(marker))));
}

test('only an unused, fresh socket ticket opens it', async (t) => {
  const { url, admin, clock } = await serverFor(t);
  const ticket = async (body) => (await admin.post('/auth/ticket', body)).ticket;
  const outcome = (token) =>
    once(openSocket(url, token), 'open').then(
      () => 'open',
      ({ message }) => message.slice(-3),
    );
  const [good, stale] = [await ticket(), await ticket()];
  assert.equal(await outcome(good), 'open');
  for (const token of [good, admin.token, '', await ticket({ purpose: 'console' })]) {
    assert.equal(await outcome(token), '401');
  }
  clock.advance(30_000);
  assert.equal(await outcome(stale), '401');
});

test("a save reaches the person's own devices, and the board's news reaches those who may see it", async (t) => {
  const server = await serverFor(t);
  const team = await server.addTeam('Sales');
  const { challenge, walker } = await quietChallenge(server, { scope: 'team', teamId: team.id });
  const teammate = await server.addPerson({ teamId: team.id });
  const people = [walker, teammate, await server.addPerson(), (await server.addCompany()).admin];
  const [own, near, outsider, foreigner] = await Promise.all(
    people.map((person) => listenAs(server, person)),
  );

  await walker.log();
  await near.next(boardOf(challenge));
  assert.equal((await challenge.board(teammate)).items[0].progress, 30);
  await drain(server, [own, near, outsider]);
  const progress = { type: 'progress.updated', challengeId: challenge.id, progress: 30 };
  assert.deepEqual(about(own, challenge), [progress, boardOf(challenge)]);
  assert.deepEqual(about(near, challenge), [boardOf(challenge)]);
  assert.deepEqual([about(outsider, challenge), foreigner.heard], [[], []]);
});

test('an open socket follows its person from team to team', async (t) => {
  const server = await serverFor(t);
  const team = await server.addTeam('Sales');
  const { challenge, walker } = await quietChallenge(server, { scope: 'team', teamId: team.id });
  const [leaver, arriver] = [await server.addPerson({ teamId: team.id }), await server.addPerson()];
  const [left, arrived] = [await listenAs(server, leaver), await listenAs(server, arriver)];
  await server.admin.patch(`/users/${leaver.id}`, { teamId: null });
  await server.admin.patch(`/users/${arriver.id}`, { teamId: team.id });

  await walker.log();
  await arrived.next(boardOf(challenge));
  await drain(server, [left]);
  assert.deepEqual(about(left, challenge), []);
});

test('nobody else hears of the saves of someone taking part privately', async (t) => {
  const server = await serverFor(t);
  const challenge = await addChallenge(server.admin);
  const [shy, other] = [await server.addPerson(), await listenAs(server, server.admin)];
  const own = await listenAs(server, shy);
  await challenge.join(shy, { private: true });
  await shy.log();
  await own.next({ type: 'progress.updated', progress: 30 });
  await drain(server, [other]);
  assert.deepEqual(about(other, challenge), []);
});

test('a burst of changes makes one event at its start and one after its end', async (t) => {
  const server = await serverFor(t);
  const { challenge, walker } = await quietChallenge(server);
  const listener = await listenAs(server, server.admin);
  const change = {
    type: 'participation.changed',
    challengeId: challenge.id,
    userId: walker.id,
    movesBoard: true,
  };
  await server.app().parts.bus.publish(...Array(200).fill(change));
  await listener.next(boardOf(challenge));
  await listener.next(boardOf(challenge));
  await drain(server, [listener]);
  assert.equal(about(listener, challenge).length, 2);
});

test('signing out, deactivation, missed events and too many sockets each close it, saying why', async (t) => {
  const server = await serverFor(t);
  const [leaver, removed] = [await server.addPerson(), await server.addPerson()];
  const [out, gone, oldest] = await Promise.all(
    [leaver, removed, server.admin].map((each) => listenAs(server, each)),
  );
  await leaver.post('/auth/sign-out');
  await server.admin.patch(`/users/${removed.id}`, { active: false });
  const [newer] = await Promise.all(Array.from({ length: 10 }, () => listenAs(server, server.admin)));
  await server.app().parts.bus.publish({ type: 'bus.gap' });

  const { signedOut, replaced, outOfStep } = CLOSE_CODES;
  const codes = await Promise.all([out, gone, oldest, newer].map(({ closed }) => closed));
  assert.deepEqual(codes, [signedOut, signedOut, replaced, outOfStep]);
});

test('heartbeats reach the client, and a client that stops answering is dropped', async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const server = await serverFor(t);
  const silent = await listenAs(server, server.admin, { autoPong: false });
  t.mock.timers.tick(HEARTBEAT_MS);
  await silent.next({ type: 'heartbeat' });
  t.mock.timers.tick(HEARTBEAT_MS);
  assert.equal(await silent.closed, 1006);
});
