// Whatever people do, stored progress and ranks equal a recount that shares no code with the server.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, DAY_MS, dayAt } from '#rules/days';
import { findStanding } from '../ledger/standings.js';
import { addChallenge, writeJournal } from '../testing/challenges.js';
import { serverFor, TEST_NOW } from '../testing/testServer.js';

const TEAM_OF = [0, 0, 0, 0, 1, 1, 1];
const RULES = {
  startsAt: '2027-01-14',
  endsAt: '2027-01-18',
  targets: { bodyMin: 90, mindMin: 7, spiritCount: 3 },
  tasks: ['One', 'Two'].map((prompt) => ({ prompt, answerKind: 'text' })),
};
// Each goal divides this, so the recount needs only whole numbers.
const WHOLE = 630;

const KINDS = 'walk walk walk breathe journal edit delete join join leave answer undo wait'.split(' ');
const step = fc.record({
  kind: fc.constantFrom(...KINDS),
  who: fc.nat(TEAM_OF.length - 1),
  minutes: fc.constantFrom(5, 10, 30, 45),
  daysAgo: fc.constantFrom(0, 0, 1, 2),
  flag: fc.boolean(),
  pick: fc.nat(9),
});

async function perform({ server, challenge }, person, { kind, minutes, daysAgo, flag, pick }) {
  const { api, records, answered } = person;
  const today = dayAt(server.clock.now());
  const day = addDays(today, -daysAgo);
  const walk = { minutes, startedAt: `${day}T08:00:00Z`, buddy: flag };
  const keep = (record) => records.push({ day, afterJoin: Boolean(person.joinedDay), ...record });
  const walks = records.filter(({ part }) => part === 'body');
  const chosen = walks[pick % walks.length];
  const task = `/tasks/${challenge.tasks[pick % 2].id}/response`;
  const takesTasks = person.joined && today >= RULES.startsAt;

  if (kind === 'walk')
    keep({ part: 'body', amount: minutes * (flag ? 2 : 1), id: (await api.log(walk)).activity.id });
  if (kind === 'breathe') {
    server.clock.advance(180_000);
    await api.log({ typeId: 'breathing', source: 'app', minutes: 2 });
    keep({ part: 'mind', amount: 2, day: today });
  }
  if (kind === 'journal') {
    await writeJournal(api, day);
    keep({ part: 'spirit', amount: 1 });
  }
  if (kind === 'edit' && chosen) {
    await api.patch(`/activities/${chosen.id}`, {
      durationSec: minutes * 60,
      startedAt: walk.startedAt,
      buddy: flag,
    });
    Object.assign(chosen, { day, amount: minutes * (flag ? 2 : 1) });
  }
  if (kind === 'delete' && chosen) {
    await api.delete(`/activities/${chosen.id}`);
    records.splice(records.indexOf(chosen), 1);
  }
  if (kind === 'join' && (person.joined || today <= RULES.endsAt)) {
    await challenge.join(api, { private: pick === 0 });
    Object.assign(person, { joined: true, hidden: pick === 0, joinedDay: person.joinedDay ?? today });
  }
  if (kind === 'leave') {
    await challenge.leave(api);
    person.joined = false;
  }
  if (kind === 'answer' && takesTasks) {
    await api.post(task, { text: `Answer ${pick}` });
    answered.add(task);
  }
  if (kind === 'undo' && takesTasks) {
    await api.delete(task);
    answered.delete(task);
  }
  if (kind === 'wait' && today <= RULES.endsAt) server.clock.advance(DAY_MS);
}

function scoreOf({ records, answered, joinedDay }) {
  const counted = records.filter(
    ({ day, afterJoin }) => afterJoin && day >= joinedDay && day >= RULES.startsAt && day <= RULES.endsAt,
  );
  const share = (done, goal) => (Math.min(done, goal) * WHOLE) / goal;
  const sum = (part) => counted.reduce((total, each) => total + (each.part === part ? each.amount : 0), 0);
  const shares =
    share(sum('body'), 90) + share(sum('mind'), 7) + share(sum('spirit'), 3) + share(answered.size, 2);
  return {
    progress: Math.floor((shares * 100) / (4 * WHOLE)),
    activeDays: new Set(counted.map(({ day }) => day)).size,
  };
}

const isAhead = (a, b) =>
  a.progress > b.progress || (a.progress === b.progress && a.activeDays > b.activeDays);
const rankAmong = (rows, row) => 1 + rows.filter((other) => isAhead(other, row)).length;
const byId = (rows, fields) =>
  Object.fromEntries(rows.map((row) => [row.id, fields.map((field) => row[field])]));

async function checkBoards({ server, challenge, teams }, people) {
  const rows = people
    .filter(({ joined, hidden }) => joined && !hidden)
    .map((person) => ({ id: person.api.id, teamId: person.api.teamId, ...scoreOf(person) }));
  const { items } = await challenge.board(server.admin);
  const fields = ['rank', 'progress', 'activeDays'];
  assert.deepEqual(
    byId(items, fields),
    byId(
      rows.map((row) => ({ ...row, rank: rankAmong(rows, row) })),
      fields,
    ),
  );
  assert.ok(items.every((row, index) => index === 0 || !isAhead(row, items[index - 1])));

  const means = teams
    .map(({ id }) => ({ id, members: rows.filter(({ teamId }) => teamId === id) }))
    .filter(({ members }) => members.length > 0)
    .map(({ id, members }) => {
      const sum = (field) => members.reduce((total, member) => total + member[field], 0);
      const progress = Math.floor((sum('progress') * 10) / members.length) / 10;
      return { id, progress, activeDays: sum('activeDays') / members.length, isRanked: members.length >= 3 };
    });
  const ranked = means.filter(({ isRanked }) => isRanked);
  const expected = means.map((team) => ({ ...team, rank: team.isRanked ? rankAmong(ranked, team) : null }));
  const teamBoard = await challenge.board(server.admin, { view: 'team' });
  assert.deepEqual(byId(teamBoard.items, ['rank', 'progress']), byId(expected, ['rank', 'progress']));
}

test('stored progress and ranks equal a recount after any mix of changes', async (t) => {
  const testServer = await serverFor(t);
  const steps = fc.array(step, { minLength: 40, maxLength: 90, size: 'max' });

  async function holdsAfter(script) {
    testServer.clock.set(TEST_NOW);
    const server = { clock: testServer.clock, ...(await testServer.addCompany()) };
    const teams = [await server.addTeam('A'), await server.addTeam('B')];
    const world = { server, teams, challenge: await addChallenge(server.admin, RULES) };
    const people = [];
    for (const [index, team] of TEAM_OF.entries()) {
      people.push({
        api: await server.addPerson({ teamId: teams[team].id }),
        records: [],
        answered: new Set(),
      });
      if (index > 0) await perform(world, people[index], { kind: 'join', daysAgo: 0, pick: 1 });
    }

    for (const each of script) {
      await perform(world, people[each.who], each);
      await checkBoards(world, people);
    }
    for (const person of people) {
      const mine = await world.challenge.mine(person.api);
      const stored = mine && { progress: mine.progress, activeDays: mine.activeDays };
      assert.deepEqual(stored, person.joined ? scoreOf(person) : null);
      const { taskAnswers } = await findStanding(testServer.database.db, person.api.id);
      assert.equal(taskAnswers, person.answered.size);
    }
  }
  await fc.assert(fc.asyncProperty(steps, holdsAfter), { seed: 2027, numRuns: 12, endOnFailure: true });
});
