// Test helpers: challenges, photos and journal entries made through the real routes.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { dayAt } from '#rules/days';
import { addPeople } from '../account/enrol.js';
import { chunked } from '../chunked.js';

// A published January challenge of 100 Body minutes for the whole company, unless the fields say otherwise.
export const challengeForm = (fields) => ({
  title: 'January',
  scope: 'company',
  startsAt: '2027-01-01',
  endsAt: '2027-01-31',
  targets: { bodyMin: 100, mindMin: 0, spiritCount: 0 },
  tasks: [],
  status: 'active',
  ...fields,
});

export const FINAL_AT = Date.parse('2027-02-04T00:00:00Z');

export async function addChallenge(organiser, fields) {
  const challenge = await organiser.post('/challenges', challengeForm(fields));
  const path = `/challenges/${challenge.id}`;
  return {
    ...challenge,
    path,
    join: (person, choice) => person.post(`${path}/join`, choice),
    leave: (person) => person.post(`${path}/leave`),
    mine: async (person) => (await person.get(path)).mine,
    board: (person, query) => person.get(`${path}/leaderboard?${new URLSearchParams(query)}`),
  };
}

// Someone new, who joins and then walks for `minutes`.
export async function addWalker(server, challenge, minutes, fields) {
  const person = await server.addPerson(fields);
  await challenge.join(person);
  if (minutes > 0) await person.log({ minutes });
  return person;
}

export const writeJournal = (person, date) =>
  person.post('/journal', { id: randomUUID(), date, gratitudes: ['Soup'], reflection: '' });

export const picture = (width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export const tryUpload = (person, bytes, query = '') =>
  person.try.post(`/photos${query}`, bytes, { 'content-type': 'image/jpeg' });

export const uploadPhoto = async (person) =>
  (await tryUpload(person, await picture().jpeg().toBuffer())).body.id;

export async function refusalOf(attempt) {
  const { status, body } = await attempt;
  return `${status} ${body.code}`;
}

// Puts people straight onto a board, with progress spread from 0 to 100, quicker than the routes could.
export const addCrowd = ({ database, clock, orgId }, challenge, size) =>
  database.write(async (db) => {
    const now = clock.now();
    const named = (_, index) => ({ email: `crowd${index}@example.com`, displayName: `Crowd ${index}` });
    const people = await addPeople({ db, now }, orgId, Array.from({ length: size }, named));
    const joining = {
      joined: 1,
      joinedAt: now,
      joinedDay: dayAt(now),
      arrivalsAtJoin: 0,
      countedRevision: 0,
    };
    const rows = people.map(({ id }, index) => ({
      userId: id,
      challengeId: challenge.id,
      body: index % 101,
      progress: index % 101,
      ...joining,
    }));
    for (const some of chunked(rows, 1000)) await db.insertInto('participations').values(some).execute();
  });
