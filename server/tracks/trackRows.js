// A route as it is stored, and the queries for it. Every one is scoped to the route's owner.
import polyline from '@mapbox/polyline';
import { outlineOf } from '#rules/track';
import { prepared } from '../database/prepared.js';

const encode = (points) => polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
const epochMs = (time) => new Date(time).getTime();

export function trackRow({ me }, { activityId, points, pauses }) {
  const timed = points.map((point) => ({ ...point, t: epochMs(point.t) })).sort((a, b) => a.t - b.t);
  const breaks = pauses.map(({ from }) => ({ from: epochMs(from) }));
  return {
    userId: me.id,
    activityId,
    outline: JSON.stringify(outlineOf(timed, breaks).map(encode)),
    encodedPolyline: encode(timed),
    pauses: JSON.stringify(pauses),
    points: JSON.stringify(points),
  };
}

const ownedBy = (query, { userId, activityId }) =>
  query.where('userId', '=', userId).where('activityId', '=', activityId);

const selectWhole = prepared((db, keys) => ownedBy(db.selectFrom('tracks').selectAll(), keys));
const selectOutline = prepared((db, keys) => ownedBy(db.selectFrom('tracks').select('outline'), keys));

export async function findTrack({ db, me }, activityId, { outlineOnly }) {
  const row = await (outlineOnly ? selectOutline : selectWhole).first(db, { userId: me.id, activityId });
  if (!row) return null;
  const { encodedPolyline, points, pauses } = row;
  const whole = !outlineOnly && { encodedPolyline, points: JSON.parse(points), pauses: JSON.parse(pauses) };
  return { activityId, outline: JSON.parse(row.outline), ...whole };
}

const markActivity = ({ db, me }, activityId, hasRoute) =>
  db
    .updateTable('activities')
    .set({ hasRoute })
    .where('userId', '=', me.id)
    .where('id', '=', activityId)
    .execute();

export async function saveTrack(context, row) {
  await ownedBy(context.db.deleteFrom('tracks'), row).execute();
  await context.db.insertInto('tracks').values(row).execute();
  await markActivity(context, row.activityId, 1);
}

export async function eraseTrack(context, activityId) {
  await ownedBy(context.db.deleteFrom('tracks'), { userId: context.me.id, activityId }).execute();
  await markActivity(context, activityId, 0);
}
