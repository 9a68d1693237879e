// Challenges on the real server, for the app's tests.
import { addDays, localDay } from '@wellbeing/rules/days';
import { startServer } from './phone';

// A new server with a running challenge of 100 Body minutes, unless the fields say otherwise, that Ada has joined.
export async function joinedChallenge(fields) {
  const server = await startServer();
  const { addChallenge } = await global.outsideJest.importServer('testing/challenges.js');
  const today = localDay(new Date());
  const challenge = await addChallenge(server.admin, {
    startsAt: today,
    endsAt: addDays(today, 9),
    ...fields,
  });
  const person = await server.addPerson({ displayName: 'Ada' });
  await challenge.join(person);
  return { server, challenge, person };
}
