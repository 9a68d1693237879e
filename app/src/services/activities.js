// Saves, edits and deletes activities through the offline queue. Each call resolves with the queued item's key.
import { activityType } from '@wellbeing/rules/catalogue';
import { dayOf } from '@wellbeing/rules/days';
import { randomUUID } from 'expo-crypto';
import { formatDuration } from '../data/format';
import { enqueue } from './queue';

const AFFECTED_PATHS = ['/activities', '/history', '/challenges', '/badges', '/goal'];

const asExpected = (activity) => ({
  ...activity,
  pillar: activityType(activity.typeId).pillar,
  day: dayOf(activity.startedAt),
});

const describe = ({ typeId, durationSec }) => `${activityType(typeId).name}, ${formatDuration(durationSec)}`;

const queueChange = (activity, { previous, ...write }) =>
  enqueue({
    kind: 'activity',
    recordId: activity.id,
    refresh: AFFECTED_PATHS,
    meta: { activity, previous },
    ...write,
  });

// Takes the body of POST /activities, with or without an id.
export function saveActivity(fields) {
  const body = { ...fields, id: fields.id ?? randomUUID() };
  return queueChange(asExpected(body), { label: describe(body), method: 'POST', path: '/activities', body });
}

export function editActivity(previous, changes) {
  const activity = asExpected({ ...previous, ...changes });
  return queueChange(activity, {
    label: `Change to ${describe(activity)}`,
    method: 'PATCH',
    path: `/activities/${activity.id}`,
    body: changes,
    previous,
  });
}

export const deleteActivity = (activity) =>
  queueChange(activity, {
    label: `Deletion of ${describe(activity)}`,
    method: 'DELETE',
    path: `/activities/${activity.id}`,
  });
