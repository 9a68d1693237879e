// The catalogue, and a person's own activities.
import { z } from 'zod';
import { ACTIVITY_TYPES } from '#rules/catalogue';
import { LIMITS } from '#rules/limits';
import { countedToward, explainCounting } from '../challenges/counted.js';
import { page, pageQuery } from '../http/paging.js';
import { day, id, idParams, instant, list, pillar } from '../http/shapes.js';
import { outcome, withProfile } from '../ledger/outcome.js';
import { listActivities } from './list.js';
import { deleteActivity, editActivity, findCounted, logActivity } from './log.js';
import { activity, presentActivity, typeId } from './shapes.js';

const activityType = z.object({
  id: z.string(),
  pillar,
  name: z.string(),
  category: z.string(),
  icon: z.string(),
  xpPerMinute: z.number(),
  gps: z.boolean(),
  distance: z.boolean(),
  pace: z.string().nullable(),
  adapted: z.boolean(),
});

const editable = z.object({
  typeId,
  startedAt: instant,
  durationSec: z
    .number()
    .min(1)
    .max(LIMITS.recordingSpanDays * 24 * 3600)
    .overwrite(Math.floor),
  distanceM: z.number().min(0).max(LIMITS.distanceMetres).overwrite(Math.round).nullish(),
  buddy: z.boolean().transform(Number).optional(),
});

const throughLedger = { response: outcome.extend({ activity }), present: withProfile };

export default [
  {
    method: 'GET',
    url: '/activity-types',
    summary: 'Every activity type',
    response: list(activityType),
    handler: () => ({ items: ACTIVITY_TYPES }),
  },
  {
    method: 'POST',
    url: '/activities',
    summary: 'Log an activity. The same id again changes nothing',
    body: editable.extend({ id, source: z.enum(['manual', 'gps', 'app']), endedAt: instant.nullish() }),
    handler: logActivity,
    ...throughLedger,
  },
  {
    method: 'GET',
    url: '/activities',
    summary: "The caller's counted activities, newest first",
    query: z.object({
      from: day.optional(),
      to: day.optional(),
      pillar: pillar.optional(),
      ...pageQuery(25),
    }),
    response: page(activity),
    handler: (context) => listActivities(context, context.query),
  },
  {
    method: 'GET',
    url: '/activities/:id',
    summary: 'One activity, with the challenges that it counted toward and why any did not',
    params: idParams,
    response: activity.extend({ challenges: z.array(countedToward) }),
    async handler(context) {
      const row = await findCounted(context, context.params.id);
      return { ...presentActivity(row), challenges: await explainCounting(context, row) };
    },
  },
  {
    method: 'PATCH',
    url: '/activities/:id',
    summary: 'Edit a typed entry, or the type and buddy switch of a recorded one',
    params: idParams,
    body: editable.partial(),
    handler: editActivity,
    ...throughLedger,
  },
  {
    method: 'DELETE',
    url: '/activities/:id',
    summary: 'Delete an activity, and take back its XP and points',
    params: idParams,
    handler: deleteActivity,
    ...throughLedger,
  },
];
