// An organisation's teams.
import { z } from 'zod';
import { teamProblems, tidyName } from '#rules/people';
import { addTeam, nameKeyOf } from '../account/enrol.js';
import { found, refuseProblems } from '../errors.js';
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
