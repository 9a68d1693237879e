// Saves, edits and deletes activities through the offline queue. Each call resolves with the queued item's key.
import { activityType } from '@wellbeing/rules/catalogue';
import { dayOf } from '@wellbeing/rules/days';
import { randomUUID } from 'expo-crypto';
import { formatDuration } from '../data/format';
import { dismissToast } from '../stores/toast';
import { queryClient } from './cache';
import { useConnection } from './connection';
import { ApiError } from './http';
import { discardItem, enqueue } from './queue';
import { findItem, useQueue } from './queue/items';

export const AFFECTED_PATHS = ['/activities', '/history', '/challenges', '/badges', '/goal', '/imports'];
const PATIENCE_MS = 3000;

const asExpected = (activity) => ({
  ...activity,
  pillar: activityType(activity.typeId).pillar,
  day: dayOf(activity.startedAt),
});

const describe = ({ typeId, durationSec }) => `${activityType(typeId).name}, ${formatDuration(durationSec)}`;

function queueChange(activity, { previous, ...write }) {
  const isCorrectable = activity.source === 'manual' && write.method !== 'DELETE';
  return enqueue({
    kind: 'activity',
    recordId: activity.id,
    refresh: AFFECTED_PATHS,
    meta: { activity, previous, edit: isCorrectable ? { screen: 'LogForm' } : undefined },
    ...write,
  });
}

export const cachedActivityLists = () =>
  queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey: [path] }) => /^\/activities(\?|$)/.test(path) });

// A refresh fetches again every page that a list holds, which after a long scroll would slow each new save.
function forgetOlderPages() {
  for (const { queryKey, state } of cachedActivityLists().filter(
    (list) => list.state.data?.pages?.length > 1,
  )) {
    const firstPage = { pages: state.data.pages.slice(0, 1), pageParams: state.data.pageParams.slice(0, 1) };
    queryClient.setQueryData(queryKey, firstPage, { updatedAt: state.dataUpdatedAt });
  }
}

// Takes the body of POST /activities, with or without an id.
export function saveActivity(fields) {
  forgetOlderPages();
  const body = { ...fields, id: fields.id ?? randomUUID() };
  return queueChange(asExpected(body), { label: describe(body), method: 'POST', path: '/activities', body });
}

export function editActivity(previous, changes, { replaces } = {}) {
  const activity = asExpected({ ...previous, ...changes });
  return queueChange(activity, {
    label: `Change to ${describe(activity)}`,
    method: 'PATCH',
    path: `/activities/${activity.id}`,
    body: changes,
    previous,
    replaces,
  });
}

export const deleteActivity = (activity) =>
  queueChange(activity, {
    label: `Deletion of ${describe(activity)}`,
    method: 'DELETE',
    path: `/activities/${activity.id}`,
  });

function answerOrTimeout(key) {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, useConnection.getState().online ? PATIENCE_MS : 0);
    const stopWatching = useQueue.subscribe(finishIfAnswered);
    finishIfAnswered();

    function finishIfAnswered() {
      if (findItem(key)?.state !== 'queued') finish();
    }

    function finish() {
      clearTimeout(timer);
      stopWatching();
      resolve(findItem(key));
    }
  });
}

// Waits a moment for a queued change, and says whether it was applied in that time. A refusal is thrown and
// leaves the queue: the screen that made the change is still there to explain it.
export async function settleNow(key) {
  const item = await answerOrTimeout(key);
  if (item?.state !== 'refused') return item?.state !== 'queued';
  await discardItem(key);
  // The queue has just announced the refusal too.
  dismissToast();
  throw new ApiError(item.error);
}
