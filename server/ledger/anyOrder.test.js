// The same saves, edits and deletions end in the same score, in whatever order they arrive.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertTotalsEqualRecount, xpOfDay } from '../testing/recount.js';
import { serverFor } from '../testing/testServer.js';

const DAYS = ['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02'];

const version = fc.record({
  typeId: fc.constantFrom('walking', 'running', 'swimming', 'handcycling'),
  day: fc.constantFrom(...DAYS),
  durationSec: fc.integer({ min: 60, max: 170 * 60 }),
});
const story = fc.record({
  versions: fc.array(version, { minLength: 1, maxLength: 3 }),
  isJournal: fc.nat(3).map((n) => n === 0),
  deleted: fc.boolean(),
});
const order = fc.array(fc.nat(), { minLength: 32, maxLength: 32 });

function stepsOf(person, { versions, isJournal, deleted }) {
  const id = randomUUID();
  const url = `/${isJournal ? 'journal' : 'activities'}/${id}`;
  const saves = versions.map(({ day, ...fields }, index) => () => {
    if (isJournal) return person.post('/journal', { id, date: day, reflection: `Version ${index}` });
    const changes = { ...fields, startedAt: `${day}T10:00:00+01:00` };
    return index === 0 ? person.log({ id, ...changes }) : person.patch(url, changes);
  });
  return deleted ? [...saves, () => person.delete(url)] : saves;
}

// Each record's own steps keep their order; `picks` interleaves the records.
async function play(person, stories, picks) {
  let waiting = stories.map((each) => stepsOf(person, each));
  const earned = { xp: 0, points: 0 };
  for (let turn = 0; waiting.length > 0; turn += 1) {
    const reply = await waiting[picks[turn] % waiting.length].shift()();
    earned.xp += reply.earned.xp;
    earned.points += reply.earned.points;
    waiting = waiting.filter((steps) => steps.length > 0);
  }
  const { xp, points } = await person.get('/me');
  assert.deepEqual(earned, { xp, points });
  return earned;
}

test('any order of the same changes gives the XP and points of a recount from scratch', async (t) => {
  const server = await serverFor(t);
  const property = fc.asyncProperty(
    fc.array(story, { minLength: 3, maxLength: 8 }),
    order,
    order,
    async (stories, ...orders) => {
      const live = stories
        .filter(({ deleted }) => !deleted)
        .map(({ versions, isJournal }) => ({ ...versions.at(-1), ...(isJournal && { typeId: 'journal' }) }));
      const xp = DAYS.reduce((total, day) => total + xpOfDay(live.filter((row) => row.day === day)), 0);
      for (const picks of orders) {
        assert.deepEqual(await play(await server.addPerson(), stories, picks), {
          xp,
          points: Math.floor(xp / 10),
        });
      }
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 40 });
  await assertTotalsEqualRecount(server.database.db);
});

test("one person's simultaneous saves all count, under one cap", async (t) => {
  const { admin, database } = await serverFor(t);
  await Promise.all(Array.from({ length: 20 }, () => admin.log()));
  assert.equal((await admin.get('/me')).xp, 480);
  await assertTotalsEqualRecount(database.db);
});
