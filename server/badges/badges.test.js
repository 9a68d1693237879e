// Badges follow history: when they unlock, their dates, their withdrawal, and being shown once.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#rules/days';
import { addChallenge, writeJournal } from '../testing/challenges.js';
import { serverFor } from '../testing/testServer.js';

const ids = (badges) => badges.map(({ id }) => id);
const walkOn = (person, date, minutes = 30) =>
  person.log({ minutes, startedAt: `2027-01-${String(date).padStart(2, '0')}T08:00:00Z` });
const onHome = async (person) => ids((await person.get('/home')).newBadges);

async function datesOf(person) {
  const { items } = await person.get('/badges');
  return Object.fromEntries(
    items.filter(({ earnedAt }) => earnedAt).map(({ id, earnedAt }) => [id, earnedAt]),
  );
}

async function newPerson(t) {
  const server = await serverFor(t);
  return { server, person: await server.addPerson() };
}

test('a save names the badges that it unlocks, and no earlier ones', async (t) => {
  const { person } = await newPerson(t);
  assert.deepEqual([await onHome(person), await datesOf(person)], [[], {}]);
  assert.deepEqual(ids((await person.log({ minutes: 59 })).badges), []);
  assert.deepEqual(ids((await person.log({ minutes: 1 })).badges), ['body-1']);
  assert.deepEqual(ids((await person.log({ minutes: 240 })).badges), ['body-2', 'level-1']);
  assert.deepEqual(ids((await person.log({ minutes: 5, typeId: 'focus', source: 'app' })).badges), [
    'mind-1',
  ]);
  assert.deepEqual(ids((await writeJournal(person, '2027-01-13')).badges), ['spirit-1']);
  assert.deepEqual((await person.get('/badges')).progress, {
    body: 300,
    mind: 5,
    spirit: 1,
    level: 4,
    streak: 1,
    learning: 0,
  });
});

test('a badge is dated by the day on which history reached it, whatever the order of arrival', async (t) => {
  const { person } = await newPerson(t);
  for (const date of [7, 3, 1, 6, 2, 5, 4]) await walkOn(person, date);
  assert.deepEqual(await datesOf(person), {
    'body-1': '2027-01-02',
    'level-1': '2027-01-04',
    'streak-1': '2027-01-03',
    'streak-2': '2027-01-07',
  });
});

test('a deletion withdraws what history no longer supports, and moves the dates of the rest', async (t) => {
  const { person } = await newPerson(t);
  await walkOn(person, 1);
  const { activity } = await walkOn(person, 2);
  await walkOn(person, 3);
  await person.delete(`/activities/${activity.id}`);
  assert.deepEqual(await datesOf(person), { 'body-1': '2027-01-03' });
  assert.deepEqual(await onHome(person), ['body-1']);
});

test('learning counts daily answers and question tasks, but not ticks; tasks make no streak', async (t) => {
  const { server, person } = await newPerson(t);
  const tasks = ['text', 'tick', 'text'].map((answerKind) => ({ prompt: 'Well?', answerKind }));
  const challenge = await addChallenge(server.admin, { tasks });
  await challenge.join(person);
  const question = await person.get('/questions/today');
  await person.post('/answers', { questionId: question.id, value: question.options[0] ?? 3 });

  const unlocked = [];
  for (const { id, answerKind } of challenge.tasks) {
    server.clock.advance(DAY_MS);
    const reply = await person.post(`/tasks/${id}/response`, answerKind === 'text' ? { text: 'Yes' } : {});
    unlocked.push(ids(reply.badges));
  }
  assert.deepEqual(unlocked, [[], [], ['learning-1']]);
  assert.deepEqual(await datesOf(person), { 'learning-1': '2027-01-16' });

  await person.delete(`/tasks/${challenge.tasks[0].id}/response`);
  assert.deepEqual(await datesOf(person), {});
});

test('a celebrated badge waits on Home until it is seen, and is never announced again', async (t) => {
  const { server, person } = await newPerson(t);
  const { activity } = await person.log({ minutes: 60 });
  await person.post('/badges/shown', { ids: ['body-1'], seen: false });
  assert.deepEqual(await onHome(person), ['body-1']);
  assert.equal((await person.get('/badges')).items[0].celebrated, true);

  await person.post('/badges/shown', { ids: ['body-1'] });
  await server.restart();
  await person.delete(`/activities/${activity.id}`);
  assert.deepEqual((await person.log({ minutes: 60 })).badges, []);
  assert.deepEqual(await onHome(person), []);
});

test('a badge cannot be marked as shown before it is earned', async (t) => {
  const { person } = await newPerson(t);
  await person.post('/badges/shown', { ids: ['body-1', 'no-such-badge'] });
  assert.deepEqual(ids((await person.log({ minutes: 60 })).badges), ['body-1']);
  assert.deepEqual(await onHome(person), ['body-1']);
});
