// Admins manage the organisation's people and teams.
import { z } from 'zod';
import { page, pageQuery } from '../http/paging.js';
import { id, idParams, role, text } from '../http/shapes.js';
import { createPerson, editPerson } from './changes.js';
import { listPeople, person, status } from './directory.js';
import { invitePerson, inviteUninvited } from './invitations.js';
import { listQuery } from './lists.js';
import { createTeam, deleteTeam, listTeams, renameTeam, team } from './teams.js';

// Roomy, so that rules/people.js is what judges a name or an email and words the refusal.
const typed = text(2000);
const teamFields = z.object({ name: typed });
const personFields = z.object({
  email: typed,
  displayName: typed.optional().describe('For someone new, the start of their email unless given'),
  role: role.optional(),
  teamId: id.nullish(),
  managerId: id.nullish(),
});

export default [
  {
    method: 'GET',
    url: '/teams',
    summary: 'Teams in name order',
    query: listQuery,
    response: page(team),
    handler: listTeams,
  },
  {
    method: 'POST',
    url: '/teams',
    summary: 'Add a team',
    body: teamFields,
    response: team,
    handler: createTeam,
  },
  {
    method: 'PATCH',
    url: '/teams/:id',
    summary: 'Rename a team',
    params: idParams,
    body: teamFields,
    response: team,
    handler: renameTeam,
  },
  {
    method: 'DELETE',
    url: '/teams/:id',
    summary: 'Delete a team that has no active people and no unfinished challenge',
    params: idParams,
    handler: deleteTeam,
  },
  {
    method: 'GET',
    url: '/users',
    summary: 'People in name order; `search` looks in names, emails and teams',
    query: listQuery.extend({ status: status.optional() }),
    response: page(person).extend({ total: z.number() }),
    handler: listPeople,
  },
  {
    method: 'POST',
    url: '/users',
    summary: 'Add a person, without mailing them',
    body: personFields,
    response: person,
    handler: createPerson,
  },
  {
    method: 'PATCH',
    url: '/users/:id',
    summary: 'Edit, deactivate or reactivate a person',
    params: idParams,
    body: personFields.extend({ active: z.boolean() }).partial(),
    response: person,
    handler: editPerson,
  },
  {
    method: 'POST',
    url: '/users/:id/invitation',
    summary: 'Mail one person an invitation, for the first time or again',
    transaction: false,
    params: idParams,
    response: person,
    handler: invitePerson,
  },
  {
    method: 'POST',
    url: '/invitations',
    summary: 'Mail the next 50 people who have not been invited; pass `next` back as `cursor` for more',
    transaction: false,
    body: z.object({ cursor: pageQuery().cursor }),
    response: z.object({ sent: z.number(), refused: z.array(z.string()), next: z.string().nullable() }),
    handler: inviteUninvited,
  },
].map((route) => ({ ...route, access: ['admin'] }));
