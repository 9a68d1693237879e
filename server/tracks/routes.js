// The route of a recorded activity, which its owner alone can see.
import { z } from 'zod';
import { LIMITS } from '#rules/limits';
import { findCounted } from '../activities/log.js';
import { found, refuseProblems } from '../errors.js';
import { id, instant } from '../http/shapes.js';
import { eraseTrack, findTrack, saveTrack, trackRow } from './trackRows.js';

const LATEST_EPOCH_MS = Date.parse('2200-01-01');

const time = z.union(
  [z.number().min(0).max(LATEST_EPOCH_MS), instant],
  'must be epoch milliseconds or a time with its offset',
);
const point = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  t: time,
  acc: z.number().nullish().describe('Accuracy in metres'),
});
const pause = z.object({ from: time, to: time });
const upTo = (item, what) =>
  z
    .array(item)
    .max(LIMITS.routePoints, `can hold ${LIMITS.routePoints.toLocaleString('en')} ${what} at most`);

const givesRoute = {
  query: z.object({ outlineOnly: z.stringbool().default(false).describe('Leave out the long fields') }),
  response: z.object({
    activityId: z.string(),
    outline: z.array(z.string()).describe('For drawing: a thinned polyline for each stretch between pauses'),
    encodedPolyline: z.string().optional(),
    points: z.array(point).optional(),
    pauses: z.array(pause).optional(),
  }),
};
const params = z.object({ activityId: id });

const readRoute = async (context, activityId) => found(await findTrack(context, activityId, context.query));

async function saveRoute(context) {
  const activity = await findCounted(context, context.body.activityId);
  if (activity.pillar !== 'body') refuseProblems({ activityId: 'activityId must name a Body activity.' });
  await saveTrack(context, context.prepared);
}

async function eraseRoute(context) {
  const activity = await findCounted(context, context.params.activityId);
  await eraseTrack(context, activity.id);
}

export default [
  {
    method: 'POST',
    url: '/routes',
    summary: "Save an activity's route, in place of any that it has",
    bodyLimit: LIMITS.routeBytes,
    body: z.object({
      activityId: id,
      points: upTo(point, 'points').min(1, "can't be empty"),
      pauses: upTo(pause, 'pauses').default([]),
    }),
    ...givesRoute,
    prepare: (context) => trackRow(context, context.body),
    handler: saveRoute,
    // The route is read here, so that no coordinate enters a receipt.
    present: (context) => readRoute(context, context.body.activityId),
  },
  {
    method: 'GET',
    url: '/routes/:activityId',
    summary: "An activity's route",
    params,
    ...givesRoute,
    handler: (context) => readRoute(context, context.params.activityId),
  },
  {
    method: 'DELETE',
    url: '/routes/:activityId',
    summary: 'Erase a route and keep its activity',
    params,
    handler: eraseRoute,
  },
];
