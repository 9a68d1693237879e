// Reads a challenge together with one person's part in it, as one flat row.
import { isPostgres } from '../database/dialect.js';
import { prepared } from '../database/prepared.js';
import { found } from '../errors.js';
import { maySee } from './access.js';

const of = (table, columns) => columns.map((column) => `${table}.${column}`);

// All that is needed to count an activity and to show progress.
export const COUNTING_COLUMNS = [
  ...of('challenges', ['id', 'orgId', 'title', 'status', 'startsAt', 'endsAt', 'finalAt', 'revision']),
  ...of('challenges', ['bodyMin', 'mindMin', 'spiritCount', 'taskCount']),
  ...of('participations', ['userId', 'joinedAt', 'joinedDay', 'arrivalsAtJoin', 'private']),
  ...of('participations', ['body', 'mind', 'spirit', 'tasks', 'activeDays', 'progress', 'countedRevision']),
];

export const participating = (db) =>
  db.selectFrom('participations').innerJoin('challenges', 'challenges.id', 'participations.challengeId');

export const challengesFor = (db, userId) =>
  db
    .selectFrom('challenges')
    .leftJoin('participations', (join) =>
      join.onRef('participations.challengeId', '=', 'challenges.id').on('participations.userId', '=', userId),
    );

export const withEverything = (query) =>
  query
    .innerJoin('users as creator', 'creator.id', 'challenges.createdBy')
    .leftJoin('teams', 'teams.id', 'challenges.teamId')
    .select(COUNTING_COLUMNS)
    .select(of('challenges', ['scope', 'teamId', 'description', 'opensAt', 'createdBy']))
    .select(of('participations', ['joined', 'finishSeen']))
    .select(['creator.displayName as creatorName', 'creator.active as creatorActive'])
    .select(['creator.role as creatorRole', 'teams.name as teamName']);

// The rules take a row as both the challenge and the participation, once it has `targets`.
export function withTargets(row) {
  row.targets = { bodyMin: row.bodyMin, mindMin: row.mindMin, spiritCount: row.spiritCount };
  return row;
}

const selectOne = prepared((db, { id, userId }) =>
  withEverything(challengesFor(db, userId)).where('challenges.id', '=', id),
);

// Whether or not the person may see it. Without a person, the participation's columns are null.
export async function readChallenge(db, id, userId = null) {
  const row = await selectOne.first(db, { id, userId });
  return row && withTargets(row);
}

export async function visibleChallenge({ db, me }, id) {
  const row = await readChallenge(db, id, me.id);
  return found(row && maySee(row, me, row.joined) && row);
}

// Keeps edits and final results away until the write ends. Participants' writes don't wait for each other.
export async function holdChallenge(context, id) {
  const { db } = context;
  if (isPostgres(db))
    await db.selectFrom('challenges').select('id').where('id', '=', id).forShare().execute();
  return visibleChallenge(context, id);
}
