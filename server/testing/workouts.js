// For tests of imports: a person with health sync on, and workouts on the day before the test clock's.
import { randomUUID } from 'node:crypto';

export const at = (time, day = '2027-01-12') => `${day}T${time.padEnd(8, ':00')}Z`;

const timed = (from, to, day) => ({
  typeId: 'walking',
  startedAt: at(from, day),
  endedAt: at(to, day),
  durationSec: (Date.parse(at(to, day)) - Date.parse(at(from, day))) / 1000,
});

// A walk, unless the fields say otherwise.
export const workout = (externalId, from, to, { day, ...fields } = {}) => ({
  externalId,
  ...timed(from, to, day),
  ...fields,
});

export async function addSyncingPerson(server) {
  const person = await server.addPerson();
  await person.patch('/me', { healthSync: true });
  const recent = async () => (await person.get('/imports?limit=200')).items;
  return {
    ...person,
    async sync(...workouts) {
      const { results } = await person.post('/activities/import', { workouts });
      return results.map(({ outcome }) => outcome);
    },
    async recordGps(from, to) {
      const body = { id: randomUUID(), source: 'gps', ...timed(from, to) };
      return (await person.post('/activities', body)).activity;
    },
    imported: async (externalId) => (await recent()).find((each) => each.externalId === externalId),
    // The minutes that count, by externalId, or by source where there is none.
    async minutes() {
      const { items } = await person.get('/activities?limit=200');
      return Object.fromEntries(
        items.map(({ externalId, source, minutes }) => [externalId ?? source, minutes]),
      );
    },
    xp: async () => (await person.get('/me')).xp,
  };
}
