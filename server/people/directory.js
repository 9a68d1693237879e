// Reads people as an admin sees them: who they are in the organisation, and nothing that they have logged.
import { sql } from 'kysely';
import { z } from 'zod';
import { instantAt } from '#rules/days';
import { role } from '../http/shapes.js';
import { countOf, matching, pageByName } from './lists.js';

export const status = z.enum(['uninvited', 'invited', 'signedIn', 'deactivated']);

export const person = z.object({
  id: z.string(),
  orgId: z.string(),
  email: z.string(),
  displayName: z.string(),
  role,
  teamId: z.string().nullable(),
  teamName: z.string().nullable(),
  managerId: z.string().nullable(),
  managerName: z.string().nullable(),
  active: z.boolean(),
  hasSignedIn: z.boolean(),
  status,
  createdAt: z.string(),
});

export const STATUS = sql`case
  when ${sql.ref('users.active')} = 0 then 'deactivated'
  when ${sql.ref('users.signedInAt')} is not null then 'signedIn'
  when ${sql.ref('users.invitedAt')} is not null then 'invited'
  else 'uninvited' end`;

export const peopleOf = ({ db, me }) =>
  db
    .selectFrom('users')
    .leftJoin('teams', 'teams.id', 'users.teamId')
    .leftJoin('users as managers', 'managers.id', 'users.managerId')
    .select(['users.id', 'users.orgId', 'users.email', 'users.displayName', 'users.role', 'users.active'])
    .select([
      'users.teamId',
      'teams.name as teamName',
      'users.managerId',
      'managers.displayName as managerName',
    ])
    .select(['users.createdAt', 'users.signedInAt', STATUS.as('status')])
    .where('users.orgId', '=', me.orgId);

const present = (row) => ({
  ...row,
  active: row.active === 1,
  hasSignedIn: row.signedInAt !== null,
  createdAt: instantAt(row.createdAt),
});

export async function findPerson(context, id) {
  const row = await peopleOf(context).where('users.id', '=', id).executeTakeFirst();
  return row && present(row);
}

export async function listPeople(context) {
  const { query } = context;
  const chosen = matching(peopleOf(context), query.search, [
    'users.nameKey',
    'users.email',
    'teams.nameKey',
  ]).$if(Boolean(query.status), (select) => select.where(STATUS, '=', query.status));
  return { ...(await pageByName(chosen, 'users', query, present)), total: await countOf(chosen) };
}
