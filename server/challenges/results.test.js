// The end of a challenge: provisional results, then final ones.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addChallenge, addWalker, FINAL_AT, refusalOf } from '../testing/challenges.js';
import { serverFor } from '../testing/testServer.js';

const LAST_DAY = '2027-01-31T12:00:00Z';

async function onLastDay(t, options) {
  const server = await serverFor(t, { now: LAST_DAY, ...options });
  const team = await server.addTeam('Sales');
  const challenge = await addChallenge(server.admin, { tasks: [{ prompt: 'Stretch', answerKind: 'tick' }] });
  const me = await addWalker(server, challenge, 20, { teamId: team.id });
  return { server, team, challenge, me, task: `/tasks/${challenge.tasks[0].id}/response` };
}

test('while results are provisional, late uploads and tasks count but nobody can join', async (t) => {
  const { server, challenge, me, task } = await onLastDay(t);
  server.clock.set(FINAL_AT - 1);
  await me.log({ minutes: 80, startedAt: LAST_DAY });
  await me.post(task);

  const board = await challenge.board(me);
  assert.deepEqual([board.final, board.me.progress], [false, 100]);
  assert.equal((await me.get(challenge.path)).phase, 'provisional');
  assert.deepEqual(
    (await me.get(`${challenge.path}/days`)).items.map(({ day }) => day),
    ['2027-01-31'],
  );
  assert.equal(await refusalOf(server.admin.try.post(`${challenge.path}/join`)), '409 challenge_closed');
});

test("results are fixed three days after the closing midnight, by the organisation's clock", async (t) => {
  const { server, challenge, me } = await onLastDay(t, { timezone: 'America/Los_Angeles' });
  const finalAt = Date.parse('2027-02-04T00:00:00-08:00');
  server.clock.set(finalAt - 1);
  assert.equal((await challenge.board(me)).final, false);
  server.clock.set(finalAt);
  const boards = await Promise.all(Array.from({ length: 5 }, () => challenge.board(me)));
  assert.deepEqual(
    boards.map(({ final, total }) => [final, total]),
    Array(5).fill([true, 1]),
  );
});

test('nothing changes final results, though a late upload still earns XP', async (t) => {
  const { server, team, challenge, me, task } = await onLastDay(t);
  const [walk] = (await me.get('/activities')).items;
  server.clock.set(FINAL_AT);

  const late = await me.log({ startedAt: LAST_DAY });
  assert.deepEqual([late.earned.xp, late.challenges], [60, []]);
  assert.equal((await me.get(`/activities/${late.activity.id}`)).challenges[0].reason, 'too_late');
  await me.delete(`/activities/${walk.id}`);
  for (const path of [task, `${challenge.path}/leave`, `${challenge.path}/join`]) {
    assert.equal(await refusalOf(me.try.post(path, {})), '409 challenge_closed');
  }
  await server.admin.patch(`/users/${me.id}`, { active: false, teamId: null });
  await server.admin.patch(`/teams/${team.id}`, { name: 'Growth' });

  const board = await challenge.board(server.admin);
  const row = { rank: 1, id: me.id, name: me.displayName, teamName: 'Sales', progress: 10, activeDays: 1 };
  assert.deepEqual([board.final, board.items], [true, [row]]);
  await server.restart();
  assert.deepEqual(await challenge.board(server.admin), board);
});

test('a finish is celebrated once, on whichever device sees it first', async (t) => {
  const { server, challenge, me } = await onLastDay(t);
  server.clock.set(FINAL_AT);
  assert.equal((await challenge.mine(me)).finishSeen, false);
  await me.post(`${challenge.path}/finish-seen`);
  assert.equal((await challenge.mine(me)).finishSeen, true);
});
