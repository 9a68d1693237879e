// Team engagement: what the figures mean, and that none gives one person away.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '#rules/days';
import { serverFor } from '../testing/testServer.js';
import { dayIn } from '../time.js';

async function teamOf(t, size) {
  const server = await serverFor(t);
  const { id: teamId } = await server.addTeam('Design');
  const manager = await server.addPerson({ role: 'manager', teamId });
  const members = [];
  while (members.length < size) members.push(await server.addPerson({ teamId }));
  const ask = (kind = 'scale') =>
    server.admin.post('/questions', {
      date: dayIn('UTC', server.clock.now()),
      text: 'How?',
      kind,
      options: ['1', '2'],
    });
  const answer = (question, people, value, fields) =>
    Promise.all(
      people.map((person) => person.post('/answers', { questionId: question.id, value, ...fields })),
    );
  const path = `/teams/${teamId}/engagement`;
  return { ...server, manager, members, ask, answer, path, figures: () => manager.get(path) };
}

test('a team of five that includes the viewer shows nothing to them, and shows to an admin outside it', async (t) => {
  const { admin, manager, members, ask, answer, clock, path, figures } = await teamOf(t, 4);
  await answer(await ask(), [manager, ...members], 4);
  clock.advance(2 * DAY_MS);

  assert.deepEqual(await figures(), {
    teamName: 'Design',
    people: 4,
    activePercent: null,
    activitiesPerPerson7: null,
    activitiesPerPerson30: null,
    responseRate: null,
    averageScore: null,
  });
  assert.equal((await admin.get(path)).averageScore, 4);
});

test('activity covers 7 and 30 days, without the viewer or someone deactivated on their first day', async (t) => {
  const { admin, manager, members, figures } = await teamOf(t, 6);
  const logOn = (person, day) => person.log({ startedAt: `${day}T09:00:00Z` });
  await logOn(members[0], '2027-01-13');
  await logOn(members[0], '2027-01-07');
  await logOn(members[1], '2027-01-06');
  await logOn(members[2], '2026-12-15');
  await logOn(members[3], '2026-12-14');
  await manager.log();
  await members[5].log();
  await admin.patch(`/users/${members[5].id}`, { active: false });

  const { activePercent, activitiesPerPerson7, activitiesPerPerson30 } = await figures();
  assert.deepEqual([activePercent, activitiesPerPerson7, activitiesPerPerson30], [20, 0.4, 0.8]);
});

test('moving or deactivating someone never shows what they logged', async (t) => {
  const { admin, members, addPerson, addTeam, ask, answer, clock, figures } = await teamOf(t, 6);
  const outsider = await addPerson({ teamId: (await addTeam('Legal')).id });
  const [mover, leaver, stayer] = members;
  for (const person of [outsider, outsider, outsider, mover, mover, leaver, stayer]) await person.log();
  await answer(await ask(), [outsider, mover], 3);
  clock.advance(DAY_MS);
  const move = (person, teamId) => admin.patch(`/users/${person.id}`, { teamId });
  const shown = async () => {
    const { activePercent, activitiesPerPerson7, activitiesPerPerson30, responseRate } = await figures();
    return [activePercent, activitiesPerPerson7, activitiesPerPerson30, responseRate];
  };
  assert.deepEqual(await shown(), [50, 0.8, 0.8, 8]);

  // The same three people and five activities, now out of seven people.
  await move(outsider, stayer.teamId);
  assert.deepEqual(await shown(), [43, 0.7, 0.7, 8]);
  await move(mover, null);
  await admin.patch(`/users/${leaver.id}`, { active: false });
  await mover.log();
  assert.deepEqual(await shown(), [43, 0.7, 0.7, 8]);

  clock.advance(7 * DAY_MS);
  await outsider.log();
  assert.deepEqual(await shown(), [20, 0.2, 0.9, 2]);
});

test('the response rate is of the questions asked since each person was added', async (t) => {
  const { members, ask, answer, clock, figures } = await teamOf(t, 5);
  await answer(await ask(), members, 3);
  assert.equal((await figures()).responseRate, 100);
  clock.advance(DAY_MS);
  await answer(await ask(), members.slice(0, 1), 3);
  assert.equal((await figures()).responseRate, 60);
});

test("a day's average appears only when it closes, so a live 4.0 never becomes 3.5", async (t) => {
  const { manager, members, ask, answer, clock, figures } = await teamOf(t, 6);
  const question = await ask();
  await answer(question, members.slice(0, 5), 4);
  assert.equal((await figures()).averageScore, null);
  await answer(question, [members[5], manager], 1);

  clock.advance(36 * HOUR_MS - 1);
  assert.equal((await figures()).averageScore, null);
  clock.advance(1);
  assert.equal((await figures()).averageScore, 3.5);
});

test("a closed day's figure survives late answers, edits, moves and deactivation", async (t) => {
  const { admin, members, ask, answer, clock, figures } = await teamOf(t, 7);
  const question = await ask();
  await answer(question, members.slice(0, 4), 4);
  await answer(question, [members[4]], 2);
  clock.advance(2 * DAY_MS);

  await answer(question, [members[0], members[5]], 1, { answeredAt: '2027-01-13T20:00:00Z' });
  await admin.patch(`/users/${members[4].id}`, { teamId: null });
  await admin.patch(`/users/${members[1].id}`, { active: false });

  assert.equal((await figures()).averageScore, 3.6);
});

test('days with four answers, and choice questions, stay out of the average', async (t) => {
  const { manager, members, ask, answer, clock, figures } = await teamOf(t, 5);
  await answer(await ask(), [manager, ...members.slice(1)], 5);
  clock.advance(DAY_MS);
  await answer(await ask('choice'), members, '2');
  clock.advance(2 * DAY_MS);
  assert.equal((await figures()).averageScore, null);
});

test("only the team's managers and the organisation's admins may look", async (t) => {
  const { members, addPerson, addCompany, path } = await teamOf(t, 1);
  const statusFor = async (person) => (await person.try.get(path)).status;
  assert.equal(await statusFor(members[0]), 403);
  assert.equal(await statusFor(await addPerson({ role: 'manager' })), 404);
  assert.equal(await statusFor((await addCompany()).admin), 404);
});
