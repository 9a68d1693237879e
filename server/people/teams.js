// An organisation's teams.
import { sql } from 'kysely';
import { z } from 'zod';
import { teamProblems, tidyName } from '#rules/people';
import { addTeam, nameKeyOf, recordTeamMoves } from '../account/enrol.js';
import { countingTeam } from '../challenges/results.js';
import { found, refusal, refuseProblems } from '../errors.js';
import { announceChange, lockStaff } from './guards.js';
import { matching, pageByName } from './lists.js';

export const team = z.object({ id: z.string(), orgId: z.string(), name: z.string(), people: z.number() });

const teamsOf = ({ db, me }) =>
  db
    .selectFrom('teams')
    .select(['teams.id', 'teams.orgId', 'teams.name'])
    .select((eb) =>
      eb
        .selectFrom('users')
        .select(eb.fn.countAll().as('count'))
        .whereRef('users.teamId', '=', 'teams.id')
        .where('users.active', '=', 1)
        .as('people'),
    )
    .where('teams.orgId', '=', me.orgId);

export const findTeam = (context, id) => teamsOf(context).where('teams.id', '=', id).executeTakeFirst();

export const listTeams = (context) =>
  pageByName(matching(teamsOf(context), context.query.search, ['teams.nameKey']), 'teams', context.query);

async function checkedName(context, ownId) {
  refuseProblems(teamProblems(context.body));
  await lockStaff(context);
  const name = tidyName(context.body.name);
  const namesake = await teamsOf(context).where('teams.nameKey', '=', nameKeyOf(name)).executeTakeFirst();
  if (namesake && namesake.id !== ownId) {
    refuseProblems({ name: `There is already a team called ${namesake.name}.` }, 'already_exists');
  }
  return name;
}

export async function createTeam(context) {
  const name = await checkedName(context);
  return { ...(await addTeam(context.db, context.me.orgId, name)), people: 0 };
}

export async function renameTeam(context) {
  const current = found(await findTeam(context, context.params.id));
  const name = await checkedName(context, current.id);
  await context.db
    .updateTable('teams')
    .set({ name, nameKey: nameKeyOf(name) })
    .where('id', '=', current.id)
    .execute();
  announceChange(context);
  return { ...current, name };
}

// Its own challenge, or a company one in which someone counts for it.
const unfinishedChallengeOf = ({ db, me }, teamId) =>
  db
    .selectFrom('challenges')
    .leftJoin('participations', 'participations.challengeId', 'challenges.id')
    .select('challenges.title')
    .where('challenges.orgId', '=', me.orgId)
    .where('challenges.status', '!=', 'ended')
    .where((eb) =>
      eb.or([
        eb('challenges.teamId', '=', teamId),
        eb(countingTeam(sql.ref('challenges.opensAt')), '=', teamId),
      ]),
    )
    .limit(1)
    .executeTakeFirst();

export async function deleteTeam(context) {
  const { db, now, params } = context;
  await lockStaff(context);
  const { id, people } = found(await findTeam(context, params.id));
  if (people > 0) throw refusal('in_use', 'Move its people to another team first.');
  const challenge = await unfinishedChallengeOf(context, id);
  if (challenge)
    throw refusal('in_use', `The team is part of "${challenge.title}", whose results are not final yet.`);

  const leavers = await db
    .updateTable('users')
    .set({ teamId: null })
    .where('teamId', '=', id)
    .returning('id')
    .execute();
  await recordTeamMoves(
    db,
    leavers.map((leaver) => ({ userId: leaver.id, movedAt: now, teamId: null })),
  );
  await db.deleteFrom('teams').where('id', '=', id).execute();
  announceChange(context);
}
