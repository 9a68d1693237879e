// A person's own profile and preferences.
import { z } from 'zod';
import { typeId } from '../activities/shapes.js';
import { instant, timeZone } from '../http/shapes.js';
import { profile, readProfile, units } from './profile.js';

const FAVOURITES = 200;

export default [
  {
    method: 'GET',
    url: '/me',
    summary: 'The caller, with their XP, level, points balance and streak',
    response: profile,
    handler: readProfile,
  },
  {
    method: 'PATCH',
    url: '/me',
    summary: "Change the caller's preferences",
    body: z.object({
      timezone: timeZone.optional(),
      units: units.optional(),
      healthSync: z.boolean().transform(Number).optional(),
      lastHealthSync: instant.transform((value) => Date.parse(value)).nullish(),
      favouriteTypeIds: z
        .array(typeId)
        .max(FAVOURITES)
        .transform((ids) => JSON.stringify([...new Set(ids)]))
        .optional(),
    }),
    response: profile,
    async handler({ db, me, body }) {
      if (Object.keys(body).length > 0)
        await db.updateTable('users').set(body).where('id', '=', me.id).execute();
    },
    present: (context) =>
      readProfile({
        ...context,
        me: { ...context.me, timezone: context.body.timezone ?? context.me.timezone },
      }),
  },
];
