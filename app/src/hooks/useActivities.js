// The person's activities as a paged query, newest first, with the offline queue's changes merged in.
import { useMemo } from 'react';
import { withPending } from '../data/pendingActivities';
import { usePagedData } from './usePagedData';
import { useQueued } from './useQueued';

function pathOf(filters) {
  const given = Object.entries(filters).filter(([, value]) => value);
  return given.length > 0 ? `/activities?${new URLSearchParams(given)}` : '/activities';
}

const isWithin = (activity, { from, to, pillar }) =>
  (!from || activity.day >= from) && (!to || activity.day <= to) && (!pillar || activity.pillar === pillar);

// `from` and `to` are days, both included. `fetched` is the list without the queue's changes.
export function useActivities({ from, to, pillar } = {}) {
  const query = usePagedData(pathOf({ from, to, pillar }));
  const fetched = query.items;
  const queued = useQueued();
  const items = useMemo(
    () => withPending(fetched, queued).filter((activity) => isWithin(activity, { from, to, pillar })),
    [fetched, queued, from, to, pillar],
  );
  const hasAllOf = (day) => !query.hasNextPage || fetched.at(-1).day < day;
  return { ...query, items, fetched, hasAllOf };
}

// A recent day is already in the unfiltered list, which Home keeps on the device for use offline.
export function useActivitiesOn(day) {
  const isListed = useActivities().hasAllOf(day);
  const { items } = useActivities(isListed ? {} : { from: day, to: day });
  return items.filter((activity) => activity.day === day);
}
