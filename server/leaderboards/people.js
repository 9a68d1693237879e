// Reads the people on a challenge's board.
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { countingTeam, takesPartOpenly } from '../challenges/results.js';
import { chunked } from '../chunked.js';
import { prepared } from '../database/prepared.js';

const PEOPLE_PER_READ = 2000;
const IDS_PER_READ = 16;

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

// A fixed number of ids keeps this one prepared statement.
const POSITIONS = Array.from({ length: IDS_PER_READ }, (_, position) => position);
const selectSome = prepared((db, values) =>
  onRunningBoard(db, values).where(
    'participations.userId',
    'in',
    POSITIONS.map((position) => values[position]),
  ),
);

// Leaves out whoever is no longer on the board.
export async function someOn(db, { id: challengeId, opensAt }, userIds) {
  const people = [];
  for (const ids of chunked(userIds, IDS_PER_READ)) {
    const padded = POSITIONS.map((position) => ids[position] ?? ids[0]);
    people.push(...(await selectSome(db, { ...padded, challengeId, opensAt })));
  }
  return people;
}
