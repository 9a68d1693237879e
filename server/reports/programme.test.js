// The programme report, from real logging to JSON and CSV.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverFor } from '../testing/testServer.js';

const JANUARY_IS_FINAL = '2027-02-04T00:00:00Z';

// Everyone in the teams logs one 30-minute walk in January. The admin is in no team and logs nothing.
async function companyOf(t, teamSizes) {
  const server = await serverFor(t);
  const teams = {};
  for (const [name, size] of Object.entries(teamSizes)) {
    const { id } = await server.addTeam(name);
    teams[name] = { id, members: [] };
    while (teams[name].members.length < size)
      teams[name].members.push(await server.addPerson({ teamId: id }));
    await Promise.all(teams[name].members.map((member) => member.log()));
  }
  const january = async () => (await server.admin.get('/reports/programme')).months.at(-1);
  const rows = async () =>
    (await january()).teams.map(({ team, participants, people }) => [team, participants, people]);
  return { ...server, teams, january, rows };
}

test('an open month shows only the whole organisation, and teams follow when it is final', async (t) => {
  const { clock, january, rows } = await companyOf(t, { Sales: 7, Design: 6, Legal: 2 });
  const total = {
    people: 16,
    participants: 15,
    participationPercent: 94,
    activities: 15,
    activeMinutes: 450,
  };
  clock.set(Date.parse(JANUARY_IS_FINAL) - 1);
  assert.deepEqual(await january(), {
    month: '2027-01',
    final: false,
    finalOn: '2027-02-04',
    total,
    teams: [],
  });

  clock.set(JANUARY_IS_FINAL);
  assert.deepEqual((await january()).total, total);
  assert.deepEqual(await rows(), [
    ['Sales', 7, 7],
    ['Everyone else', 8, 9],
  ]);
});

test('a month in which five took part shows nothing, open or final', async (t) => {
  const { clock, january } = await companyOf(t, { Sales: 5 });
  assert.equal((await january()).total, null);
  clock.set(JANUARY_IS_FINAL);
  assert.deepEqual([(await january()).total, (await january()).teams], [null, []]);
});

test('no move, deactivation or late upload makes a second version of a final month', async (t) => {
  const { admin, clock, teams, january, restart } = await companyOf(t, { Sales: 7, Design: 7 });
  clock.set(JANUARY_IS_FINAL);
  const first = await january();
  const [moved, gone, late] = teams.Sales.members;

  await admin.patch(`/users/${moved.id}`, { teamId: teams.Design.id });
  await admin.patch(`/users/${gone.id}`, { active: false });
  await late.log({ startedAt: '2027-01-20T09:00:00Z' });
  await restart();

  assert.deepEqual(await january(), first);
});

test("people count for their team at the month's end, however late the report is first read", async (t) => {
  const { admin, clock, teams, invite, rows } = await companyOf(t, { Sales: 7, Design: 7 });
  const idle = await invite({ teamId: teams.Sales.id });
  await admin.patch(`/users/${admin.id}`, { teamId: teams.Design.id });
  clock.set('2027-01-31T23:00:00Z');
  await admin.patch(`/users/${teams.Sales.members[0].id}`, { teamId: teams.Design.id });
  clock.set(JANUARY_IS_FINAL);
  await admin.patch(`/users/${teams.Design.members[0].id}`, { teamId: teams.Sales.id });
  await admin.patch(`/users/${idle.id}`, { active: false });
  await invite({ teamId: teams.Sales.id });

  assert.deepEqual(await rows(), [
    ['Design', 8, 9],
    ['Sales', 6, 7],
  ]);
});

test('the CSV holds the same rows, with names kept as text, and is for admins only', async (t) => {
  const { admin, clock, addPerson } = await companyOf(t, { '=Sales': 7, Design: 6 });
  clock.set(JANUARY_IS_FINAL);

  assert.deepEqual(String(await admin.get('/reports/programme.csv')).split('\r\n'), [
    '\uFEFFMonth,Status,Team,People,Took part,Participation %,Activities,Active minutes',
    '2027-02,Too few people to show,Whole organisation,,,,,',
    "2027-01,Final,'=Sales,7,7,100,7,210",
    '2027-01,Final,Everyone else,7,6,86,6,180',
    '2027-01,Final,Whole organisation,14,13,93,13,390',
    '',
  ]);
  assert.equal((await (await addPerson({ role: 'manager' })).try.get('/reports/programme.csv')).status, 403);
});
