// What each role can and cannot see and do.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addChallenge, addWalker, challengeForm, refusalOf, uploadPhoto } from '../testing/challenges.js';
import { serverFor } from '../testing/testServer.js';

async function company(t) {
  const server = await serverFor(t);
  const [sales, legal] = [await server.addTeam('Sales'), await server.addTeam('Legal')];
  const cast = {
    organiser: await server.addPerson({ role: 'manager', teamId: sales.id }),
    coManager: await server.addPerson({ role: 'manager', teamId: sales.id }),
    member: await server.addPerson({ teamId: sales.id }),
    teammate: await server.addPerson({ teamId: sales.id }),
    otherManager: await server.addPerson({ role: 'manager', teamId: legal.id }),
    outsider: await server.addPerson({ teamId: legal.id }),
    admin: server.admin,
    foreignAdmin: (await server.addCompany()).admin,
  };
  // Lists who got each status.
  async function outcomes(attempt) {
    const byStatus = {};
    for (const [name, person] of Object.entries(cast))
      (byStatus[(await attempt(person.try)).status] ??= []).push(name);
    return byStatus;
  }
  const tasks = [{ prompt: 'Show us', answerKind: 'textOrPhoto' }];
  const forSales = { scope: 'team', teamId: sales.id, tasks };
  return { server, sales, legal, forSales, outcomes, ...cast };
}

const IN_SALES = ['organiser', 'coManager', 'member', 'teammate'];
const ELSEWHERE = ['otherManager', 'outsider', 'foreignAdmin'];

test('managers create challenges for their own team, and admins for anyone', async (t) => {
  const { outcomes, forSales } = await company(t);
  const create = (fields) => outcomes((caller) => caller.post('/challenges', challengeForm(fields)));
  assert.deepEqual((await create())[200], ['admin', 'foreignAdmin']);
  assert.deepEqual(await create(forSales), {
    200: ['organiser', 'coManager', 'admin'],
    400: ['foreignAdmin'],
    403: ['member', 'teammate', 'otherManager', 'outsider'],
  });
});

test('a team challenge exists for its team and admins, and a draft for its creator and admins', async (t) => {
  const { outcomes, forSales, organiser } = await company(t);
  const challenge = await addChallenge(organiser, forSales);
  const draft = await addChallenge(organiser, { ...forSales, status: 'draft' });
  const listed = (id) => async (caller) => ({
    status: (await caller.get('/challenges')).body.items.some((item) => item.id === id) ? 200 : 404,
  });
  const reads = ({ id, path }) => [
    listed(id),
    (caller) => caller.get(path),
    (caller) => caller.get(`${path}/leaderboard`),
  ];

  for (const read of reads(challenge)) {
    assert.deepEqual(await outcomes(read), { 200: [...IN_SALES, 'admin'], 404: ELSEWHERE });
  }
  for (const read of reads(draft)) assert.deepEqual((await outcomes(read))[200], ['organiser', 'admin']);
  assert.deepEqual(await outcomes((caller) => caller.post(`${challenge.path}/join`)), {
    200: IN_SALES,
    403: ['admin'],
    404: ELSEWHERE,
  });
});

test('only its organiser and admins edit a challenge, or see its figures', async (t) => {
  const { outcomes, forSales, organiser, legal } = await company(t);
  const { path } = await addChallenge(organiser, forSales);
  const attempts = [
    (caller) => caller.patch(path, { title: 'Ours' }),
    (caller) => caller.get(`${path}/summary`),
    (caller) => caller.get(`${path}/results.csv`),
  ];
  for (const attempt of attempts) {
    assert.deepEqual(await outcomes(attempt), {
      200: ['organiser', 'admin'],
      403: ['coManager', 'member', 'teammate', 'outsider'],
      404: ['otherManager', 'foreignAdmin'],
    });
  }
  assert.equal(await refusalOf(organiser.try.patch(path, { scope: 'company' })), '403 forbidden');
  assert.equal(await refusalOf(organiser.try.patch(path, { teamId: legal.id })), '403 forbidden');
});

test('answers and photos are for their owner and the organiser, whose place admins take only once vacant', async (t) => {
  const { outcomes, forSales, organiser, member, admin } = await company(t);
  const challenge = await addChallenge(organiser, forSales);
  const task = `/tasks/${challenge.tasks[0].id}`;
  await challenge.join(member);
  const photoId = await uploadPhoto(member);
  const photoViewers = async () => (await outcomes((caller) => caller.get(`/photos/${photoId}`)))[200];
  const answerReaders = async () => (await outcomes((caller) => caller.get(`${task}/responses`)))[200];
  assert.deepEqual(await photoViewers(), ['member']);

  await member.post(`${task}/response`, { photoId });
  assert.deepEqual([await photoViewers(), await answerReaders()], [['organiser', 'member'], ['organiser']]);

  await admin.patch(`/users/${organiser.id}`, { active: false });
  assert.deepEqual([await photoViewers(), await answerReaders()], [['member', 'admin'], ['admin']]);
  assert.equal((await member.get(challenge.path)).organiserName, null);

  await challenge.leave(member);
  assert.deepEqual(await photoViewers(), ['member']);
  assert.deepEqual((await admin.get(`${task}/responses`)).items, []);
});

test('a participant who moves team keeps the challenge until they leave it', async (t) => {
  const { forSales, organiser, member, admin, legal } = await company(t);
  const challenge = await addChallenge(organiser, forSales);
  await challenge.join(member);
  await admin.patch(`/users/${member.id}`, { teamId: legal.id });
  assert.equal((await challenge.board(member)).me.teamName, 'Sales');
  await challenge.leave(member);
  assert.equal(await refusalOf(member.try.get(`${challenge.path}/leaderboard`)), '404 not_found');
});

test('the lists part challenges into joined, available, ended and organised, a page at a time', async (t) => {
  const { admin, member, organiser, forSales } = await company(t);
  await (await addChallenge(admin, { title: 'joined' })).join(member);
  await addChallenge(organiser, { ...forSales, title: 'today', endsAt: '2027-01-13' });
  await addChallenge(admin, { title: 'next', startsAt: '2027-02-01', endsAt: '2027-02-02' });
  await addChallenge(admin, { title: 'over', endsAt: '2027-01-12' });
  await addChallenge(organiser, { ...forSales, title: 'draft', endsAt: '2027-01-02', status: 'draft' });
  async function titles(person, filter, cursor = '') {
    const { items, next } = await person.get(`/challenges?filter=${filter}&limit=1&cursor=${cursor}`);
    return [...items.map(({ title }) => title), ...(next ? await titles(person, filter, next) : [])];
  }
  assert.deepEqual(await titles(member, 'joined'), ['joined']);
  assert.deepEqual(await titles(member, 'available'), ['today', 'next']);
  assert.deepEqual(await titles(admin, 'ended'), ['over']);
  assert.deepEqual(await titles(organiser, 'organised'), ['today', 'draft']);
  assert.deepEqual(await titles(member, 'all'), ['next', 'joined', 'today', 'over']);
});

test('ticks and task counts show no progress of anyone private or deactivated', async (t) => {
  const { server, admin } = await company(t);
  const challenge = await addChallenge(admin, { tasks: [{ prompt: 'Stretch', answerKind: 'tick' }] });
  const { id } = challenge.tasks[0];
  const people = [];
  for (const displayName of ['Open', 'Shy', 'Gone']) {
    people.push(await addWalker(server, challenge, 0, { displayName }));
    await people.at(-1).post(`/tasks/${id}/response`);
  }
  await challenge.join(people[1], { private: true });
  await admin.patch(`/users/${people[2].id}`, { active: false });

  assert.deepEqual((await admin.get(`${challenge.path}/summary`)).tasksDone, { [id]: 1 });
  const { items } = await admin.get(`/tasks/${id}/responses`);
  assert.deepEqual(items.map(({ name }) => name).sort(), ['Gone', 'Open']);
});

test("the organiser's figures, answers and export name nobody who takes part privately", async (t) => {
  const { server, admin, forSales } = await company(t);
  const challenge = await addChallenge(admin, { tasks: forSales.tasks });
  const task = `/tasks/${challenge.tasks[0].id}`;
  const open = await addWalker(server, challenge, 100, { displayName: '=Ada, "A"' });
  const hidden = await addWalker(server, challenge, 100, { displayName: 'Shy' });
  await challenge.join(hidden, { private: true });
  for (const person of [open, hidden]) await person.post(`${task}/response`, { text: 'Done' });

  assert.deepEqual(await admin.get(`${challenge.path}/summary`), {
    joined: 2,
    private: 1,
    finished: 1,
    tasksDone: { [challenge.tasks[0].id]: 1 },
  });
  const { items } = await admin.get(`${task}/responses`);
  assert.deepEqual(new Set(items.map(({ name }) => name)), new Set(['=Ada, "A"', null]));
  assert.ok(!JSON.stringify(items).includes(hidden.id));
  const lines = String(await admin.get(`${challenge.path}/results.csv`))
    .trim()
    .split('\r\n');
  assert.deepEqual(lines, ['Rank,Name,Team,Progress %,Active days', `1,"'=Ada, ""A""",,100,1`]);
});
