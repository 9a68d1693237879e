// Reads the people on a challenge's board.
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { countingTeam, takesPartOpenly } from '../challenges/results.js';
import { prepared, preparedForIds } from '../database/prepared.js';

const PEOPLE_PER_READ = 2000;

const participants = (db, { challengeId }) =>
  db
    .selectFrom('participations')
    .innerJoin('users', 'users.id', 'participations.userId')
    .select(['users.id', 'users.displayName as name', 'users.nameKey', 'progress', 'activeDays'])
    .where('challengeId', '=', challengeId);

const onRunningBoard = (db, values) =>
  participants(db, values)
    .leftJoin('teams', (join) => join.on('teams.id', '=', countingTeam(values.opensAt)))
    .select(['teams.id as teamId', 'teams.name as teamName'])
    .where(takesPartOpenly)
    .where('users.active', '=', 1);

const onFinalBoard = (db, values) =>
  participants(db, values)
    .select(['finalTeamId as teamId', 'finalTeamName as teamName'])
    .where('finalOnBoard', '=', 1);

const inPages = (onBoard) =>
  prepared((db, values) =>
    onBoard(db, values)
      .where('participations.userId', '>', values.lastId)
      // Without this, PostgreSQL walks the users from the first one for every page.
      .where('users.id', '>', values.lastId)
      .orderBy('participations.userId')
      .limit(PEOPLE_PER_READ),
  );
const selectRunning = inPages(onRunningBoard);
const selectFinal = inPages(onFinalBoard);

// A page at a time, so that a large board never holds up other requests for long.
export async function* everyoneOn(db, { id: challengeId, status, opensAt }) {
  const select = status === 'ended' ? selectFinal : selectRunning;
  for (let lastId = ''; ; await yieldToRequests()) {
    const people = await select(db, { challengeId, opensAt, lastId });
    yield people;
    if (people.length < PEOPLE_PER_READ) return;
    lastId = people.at(-1).id;
  }
}

const selectSome = preparedForIds((db, userIds, values) =>
  onRunningBoard(db, values).where('participations.userId', 'in', userIds),
);

// Leaves out whoever is no longer on the board.
export const someOn = (db, { id: challengeId, opensAt }, userIds) =>
  selectSome(db, userIds, { challengeId, opensAt });
