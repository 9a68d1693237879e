// Admins read and change their organisation's settings.
import { z } from 'zod';
import { name } from '../http/shapes.js';
import { describeOrganisation, editOrganisation } from './organisation.js';

const organisation = z.object({
  id: z.string(),
  name: z.string(),
  timezone: z.string(),
  today: z.string(),
  pointsPerXp: z.number(),
  counts: z.object({ people: z.number(), uninvited: z.number(), signedIn: z.number(), teams: z.number() }),
});

export default [
  {
    method: 'GET',
    url: '/organisation',
    summary: "The organisation's settings and headcounts",
    access: ['admin'],
    response: organisation,
    handler: describeOrganisation,
  },
  {
    method: 'PATCH',
    url: '/organisation',
    summary: 'Change the name, or the XP that makes a point',
    access: ['admin'],
    body: z.object({ name, pointsPerXp: z.number() }).partial(),
    response: organisation,
    handler: editOrganisation,
  },
];
