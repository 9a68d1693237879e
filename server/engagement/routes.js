// Managers see their own team's engagement, and admins any team's.
import { z } from 'zod';
import { MANAGING_ROLES } from '#rules/roles';
import { found } from '../errors.js';
import { idParams } from '../http/shapes.js';
import { findTeam } from '../people/teams.js';
import { engagementOf } from './engagement.js';

const figure = z.number().nullable();

export default [
  {
    method: 'GET',
    url: '/teams/:id/engagement',
    summary: "A team's engagement, leaving out the caller; figures are null for fewer than 5 people",
    access: MANAGING_ROLES,
    params: idParams,
    response: z.object({
      teamName: z.string(),
      people: z.number(),
      activePercent: figure,
      activitiesPerPerson7: figure,
      activitiesPerPerson30: figure,
      responseRate: figure,
      averageScore: figure,
    }),
    async handler(context) {
      const { me, params } = context;
      const maySee = me.role === 'admin' || me.teamId === params.id;
      const team = found(maySee && (await findTeam(context, params.id)));
      return { teamName: team.name, ...(await engagementOf(context, team.id)) };
    },
  },
];
