// Workouts from a phone's health store. docs/health-sync.md explains the outcomes.
import { z } from 'zod';
import { LIMITS } from '#rules/limits';
import { activity } from '../activities/shapes.js';
import { jsonSchema } from '../http/api.js';
import { page, pageQuery } from '../http/paging.js';
import { idParams, list } from '../http/shapes.js';
import { outcome, withProfile } from '../ledger/outcome.js';
import { importWorkouts } from './importWorkouts.js';
import { countThisOne, listRecent, recentWorkout } from './recent.js';
import { listTwins, markAsked } from './twins.js';
import { readWorkout, REASONS, workout } from './workouts.js';

// Described here but checked one by one, so that a bad workout never fails its batch.
const uncheckedWorkout = z.unknown().meta(jsonSchema(workout, 'input'));

const result = z.object({
  externalId: z.string().nullable(),
  outcome: z.enum(['imported', 'updated', 'duplicate', 'overlap', 'deleted', 'invalid']),
  reason: z.enum(REASONS).optional().describe('Why it is invalid'),
});

export default [
  {
    method: 'POST',
    url: '/activities/import',
    summary: 'Import workouts from a health store. Results are in the order sent',
    body: z.object({
      workouts: z
        .array(uncheckedWorkout)
        .max(LIMITS.importWorkouts, `can be ${LIMITS.importWorkouts} at most in one request`),
    }),
    response: outcome.extend({ results: z.array(result) }),
    prepare: ({ body, now }) => body.workouts.map((sent) => readWorkout(sent, now)),
    handler: importWorkouts,
    present: withProfile,
  },
  {
    method: 'GET',
    url: '/imports',
    summary: "The caller's recent imports, newest first, each with what became of it",
    query: z.object(pageQuery(25)),
    response: page(recentWorkout),
    handler: listRecent,
  },
  {
    method: 'POST',
    url: '/imports/:id/count',
    summary: 'Count an import that was kept out as a copy of a deleted workout',
    params: idParams,
    response: outcome.extend({ activity }),
    handler: countThisOne,
    present: withProfile,
  },
  {
    method: 'GET',
    url: '/imports/twins',
    summary: 'Typed entries that look like an import, and that the caller has not been asked about',
    response: list(z.object({ typed: activity, imported: activity })),
    handler: listTwins,
  },
  {
    method: 'POST',
    url: '/imports/twins/:id/asked',
    summary: 'Never ask about this typed entry again',
    params: idParams,
    handler: markAsked,
  },
];
