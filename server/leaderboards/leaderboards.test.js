// Individual and team leaderboards.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#rules/days';
import { addChallenge, addCrowd, addWalker, refusalOf } from '../testing/challenges.js';
import { serverFor } from '../testing/testServer.js';

const places = ({ items }) => items.map(({ rank, name }) => `${rank} ${name}`);

async function running(t, fields) {
  const server = await serverFor(t);
  const challenge = await addChallenge(server.admin, fields);
  const walker = (displayName, minutes, team) =>
    addWalker(server, challenge, minutes, { displayName, teamId: team?.id });
  const board = (query) => challenge.board(server.admin, query);
  return { server, challenge, walker, board };
}

test('people rank by progress, then active days, and otherwise share a place', async (t) => {
  const { server, challenge, walker, board } = await running(t);
  const [ada, ben] = [await walker('Ada', 50), await walker('Ben', 50)];
  const [cy, di] = [await walker('Cy', 100), await walker('Di', 20)];
  assert.deepEqual(places(await board()), ['1 Cy', '2 Ada', '2 Ben', '4 Di']);
  assert.deepEqual((await challenge.board(di)).me.gap, { rank: 2, progress: 30, activeDays: 0 });

  server.clock.advance(DAY_MS);
  await ben.log({ minutes: 50 });
  await ada.log({ minutes: 500 });
  assert.deepEqual(places(await board()), ['1 Ada', '1 Ben', '3 Cy', '4 Di']);
  assert.deepEqual((await challenge.board(cy)).me.gap, { rank: 1, progress: 0, activeDays: 1 });
  assert.equal((await challenge.board(ben)).me.gap, null);
  assert.equal((await board()).me, null);
});

test('teams rank by their mean: 1000, 0 and 0 minutes lose to 60, 60 and 60', async (t) => {
  const { server, challenge, walker, board } = await running(t);
  const teams = {};
  for (const [name, minutes] of Object.entries({
    Star: [1000, 0, 0],
    Steady: [60, 60, 60],
    Pair: [100, 100],
  })) {
    teams[name] = await server.addTeam(name);
    for (const each of minutes) await walker(`${name} ${each}`, each, teams[name]);
  }
  await walker('No team', 100);

  const onlooker = await server.addPerson({ teamId: teams.Star.id });
  const { items, me, total } = await challenge.board(onlooker, { view: 'team' });
  assert.deepEqual(
    items.map(({ rank, name, progress, activeDays, needs }) => [rank, name, progress, activeDays, needs]),
    [
      [1, 'Steady', 60, 1, 0],
      [2, 'Star', 33.3, 0.3, 0],
      [null, 'Pair', 100, 1, 1],
    ],
  );
  assert.deepEqual([total, me.name, me.gap.progress], [3, 'Star', 26.7]);
  assert.deepEqual(places(await board({ teamId: teams.Star.id })), ['1 Star 1000', '8 Star 0', '8 Star 0']);
});

test('a person counts for their team at the start, or at joining if later', async (t) => {
  const { server, challenge, walker, board } = await running(t, { startsAt: '2027-01-15' });
  const [old, fresh] = [await server.addTeam('Old'), await server.addTeam('New')];
  const move = (person) => server.admin.patch(`/users/${person.id}`, { teamId: fresh.id });
  const [before, during] = [await walker('A', 0, old), await walker('B', 0, old)];
  const late = await server.addPerson({ displayName: 'C', teamId: old.id });
  server.clock.advance(DAY_MS);
  await move(before);
  server.clock.advance(DAY_MS);
  await move(during);
  await move(late);
  await challenge.join(late);
  await move(await walker('D', 0, old));
  assert.deepEqual(
    (await board()).items.map(({ teamName }) => teamName),
    ['New', 'Old', 'New', 'Old'],
  );
});

test('privacy, leaving and deactivation take a person off both boards', async (t) => {
  const { server, challenge, walker, board } = await running(t);
  const team = await server.addTeam('Sales');
  const [ada, ben, cy] = [
    await walker('Ada', 90, team),
    await walker('Ben', 60, team),
    await walker('Cy', 30, team),
  ];
  await walker('Di', 10, team);
  const mean = async () => (await board({ view: 'team' })).items[0].progress;
  assert.equal(await mean(), 47.5);

  await challenge.join(ada, { private: true });
  await challenge.leave(ada);
  assert.equal((await challenge.join(ada)).mine.private, true);
  assert.equal((await challenge.board(ada)).me, null);
  await challenge.leave(ben);
  await server.admin.patch(`/users/${cy.id}`, { active: false });
  assert.deepEqual([places(await board()), await mean()], [['1 Di'], 10]);

  await challenge.join(ada, { private: false });
  await server.admin.patch(`/users/${ada.id}`, { displayName: 'Adaeze' });
  assert.deepEqual([places(await board()), await mean()], [['1 Adaeze', '2 Di'], 50]);
});

test('search ignores case, accents and word order, and keeps true ranks', async (t) => {
  const { server, walker, board } = await running(t);
  await walker('Ben 100%', 30);
  await walker('Zoë Núñez', 20, await server.addTeam('Sales'));
  await walker('Zoë Núñez', 10, await server.addTeam('Legal'));
  const { items } = await board({ search: ' NUNEZ zo' });
  assert.deepEqual(
    items.map(({ rank, teamName }) => [rank, teamName]),
    [
      [2, 'Sales'],
      [3, 'Legal'],
    ],
  );
  assert.deepEqual(places(await board({ search: '%' })), ['1 Ben 100%']);
  await walker('Benedicte', 90);
  assert.deepEqual(places(await board({ search: 'ben' })), ['1 Benedicte', '2 Ben 100%']);
});

test('a large board pages through everyone once, and shows a writer their own write', async (t) => {
  const { server, challenge, walker, board } = await running(t);
  await addCrowd(server, challenge, 2500);
  const me = await walker('Me', 0);
  const first = await board();
  assert.deepEqual([first.items.length, first.total], [50, 2501]);
  assert.ok(JSON.stringify(first).length < 15_000);

  for (const progress of [25, 50]) {
    await me.log({ minutes: 25 });
    assert.equal((await challenge.board(me)).me.progress, progress);
  }
  async function everyPage(search, cursor = '') {
    const { items, next } = await board({ limit: 100, search, cursor });
    return next ? [...items, ...(await everyPage(search, next))] : items;
  }
  const rows = await everyPage('');
  for (const search of ['1', '24', 'owd 77', 'nobody']) {
    const named = rows.filter(({ name }) => search.split(' ').every((word) => name.includes(word)));
    assert.deepEqual(await everyPage(search), named);
  }
  assert.deepEqual([rows.length, new Set(rows.map(({ id }) => id)).size], [2501, 2501]);
  const position = rows.findIndex(({ id }) => id === me.id);
  assert.deepEqual(
    (await challenge.board(me, { around: 'me', limit: 5 })).items,
    rows.slice(position - 2, position + 3),
  );

  for (const query of ['limit=201', 'cursor=nonsense', 'view=pairs']) {
    assert.equal(await refusalOf(me.try.get(`${challenge.path}/leaderboard?${query}`)), '400 invalid');
  }
});
