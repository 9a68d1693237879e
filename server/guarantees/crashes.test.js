// The real server is killed again and again under load, and nothing acknowledged is lost or doubled.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dayAt } from '#rules/days';
import { busyPerson, KINDS } from '../testing/busyPerson.js';
import { addRunningChallenge, deploymentFor } from '../testing/deployment.js';
import { assertTotalsEqualRecount } from '../testing/recount.js';

const KILLS = 50;
const PEOPLE = 12;
const STOCK = 60;
const COST = 7;
const TARGETS = { bodyMin: 100, mindMin: 0, spiritCount: 20 };
const TASKS = 5;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const fieldById = (rows, field) => new Map(rows.map((row) => [row.id, row[field]]));
const fieldOfKept = (records, field) => new Map([...records].map(([id, record]) => [id, record[field]]));
const counting = (records) => [...records.values()].filter(({ counts }) => counts);

async function setUp(organiser) {
  const since = Date.now();
  await organiser.patch('/organisation', { pointsPerXp: 3 });
  const tasks = Array.from({ length: TASKS }, (_, index) => ({
    prompt: `Task ${index}`,
    answerKind: 'text',
  }));
  return {
    since,
    challenge: await addRunningChallenge(organiser, { targets: TARGETS, tasks }),
    question: await organiser.post('/questions', { date: dayAt(since), text: 'Slept well?', kind: 'scale' }),
    reward: await organiser.post('/rewards', { title: 'Coffee', cost: COST, stock: STOCK }),
  };
}

function choicesOf(seed) {
  const kind = fc.constantFrom(...KINDS, 'log', 'log', 'log');
  return fc.sample(fc.infiniteStream(fc.tuple(fc.noBias(kind), fc.nat())), { seed, numRuns: 1 })[0];
}

// The kill lands among other people's writes. The reply that sets it off is lost, so a receipt is always needed.
async function loadUntilKilled(server, people, replies, answeredKinds) {
  let left = replies;
  const isLost = () => --left === 0 && Boolean(server.stop('SIGKILL'));
  await Promise.all(
    people.map(async (person) => {
      for (let kind; (kind = await person.step(server.as(person), isLost));) answeredKinds.add(kind);
    }),
  );
  assert.ok(left <= 0, `The server ended by itself:\n${server.output()}`);
  await server.stop('SIGKILL');
}

async function assertStored(db, { id, kept }) {
  const own = (table) => db.selectFrom(table).selectAll().where('userId', '=', id).execute();
  const live = (await own('activities')).filter(({ deletedAt }) => deletedAt === null);
  const from = (source) => live.filter((row) => row.source === source);
  const answers = await own('answers');

  assert.deepEqual(fieldById(from('manual'), 'durationSec'), fieldOfKept(kept.walks, 'durationSec'));
  assert.deepEqual(
    from('health')
      .map(({ externalId }) => externalId)
      .sort(),
    kept.imports.toSorted(),
  );
  assert.deepEqual(
    fieldById(await own('journalEntries'), 'reflection'),
    fieldOfKept(kept.entries, 'reflection'),
  );
  assert.equal(answers[0]?.comment, kept.comment);
  assert.equal(from('app').length, kept.entries.size + answers.length);
  assert.deepEqual(
    new Map((await own('taskResponses')).map(({ taskId, text }) => [taskId, text])),
    kept.tasks,
  );
  assert.deepEqual((await own('redemptions')).map((row) => row.id).sort(), kept.redemptions.toSorted());
}

function progressOf(kept) {
  const minutes = sum(counting(kept.walks).map(({ durationSec }) => durationSec / 60));
  const percents = [
    minutes,
    counting(kept.entries).length * (100 / TARGETS.spiritCount),
    kept.tasks.size * (100 / TASKS),
  ];
  return Math.floor(sum(percents.map((percent) => Math.min(100, percent))) / percents.length);
}

test(`after ${KILLS} kills under load, every acknowledged write is there once and totals equal a recount`, async (t) => {
  const deployment = await deploymentFor(t, { size: PEOPLE });
  let server = await deployment.serve();
  const world = await setUp(server.as(deployment.admin));
  const people = deployment.people.map((person, seed) => ({
    ...person,
    ...busyPerson(world, choicesOf(seed)),
  }));
  for (const person of people) await server.as(person).patch('/me', { healthSync: true });

  const answeredKinds = new Set();
  const successors = [deployment.standBy()];
  for (const replies of fc.sample(fc.noBias(fc.integer({ min: 1, max: 40 })), { seed: 8, numRuns: KILLS })) {
    successors.push(deployment.standBy());
    await loadUntilKilled(server, people, replies, answeredKinds);
    server = await successors.shift()();
  }
  for (const person of people) assert.ok(await person.step(server.as(person)));
  assert.deepEqual(answeredKinds, new Set(KINDS));

  await deployment.inDatabase(async (db) => {
    for (const person of people) await assertStored(db, person);
    await assertTotalsEqualRecount(db);
  });
  for (const person of people) {
    const { xp, points } = await server.as(person).get('/me');
    assert.equal(points, Math.floor(xp / 3) - COST * person.kept.redemptions.length);
  }
  const admin = server.as(deployment.admin);
  assert.deepEqual(
    fieldById((await world.challenge.board(admin)).items, 'progress'),
    new Map(people.filter(({ kept }) => kept.joined).map(({ id, kept }) => [id, progressOf(kept)])),
  );
  const redeemed = sum(people.map(({ kept }) => kept.redemptions.length));
  assert.ok(redeemed > 0 && redeemed <= STOCK);
  assert.equal((await admin.get('/rewards')).items[0].stock, STOCK - redeemed);
});
