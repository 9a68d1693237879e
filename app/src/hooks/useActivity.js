// One activity as a query: from the server, or else from a list already on the device or from the offline queue.
import { useMemo } from 'react';
import { withPending } from '../data/pendingActivities';
import { cachedActivityLists } from '../services/activities';
import { useQueued } from './useQueued';
import { useServerData } from './useServerData';

// The freshest cached list that has the activity; its neighbours are needed to score its day.
function cachedListWith(id) {
  const lists = cachedActivityLists()
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(({ state: { data } }) => data?.pages?.flatMap((page) => page.items) ?? []);
  return lists.find((list) => list.some((activity) => activity.id === id)) ?? lists[0] ?? [];
}

export function useActivity(id) {
  const queued = useQueued();
  const isUnsent = queued.some(
    (item) => item.meta.activity?.id === id && item.method === 'POST' && item.state === 'queued',
  );
  const query = useServerData(id && !isUnsent ? `/activities/${id}` : null, { persist: false });
  const activity = useMemo(() => {
    const listed = cachedListWith(id);
    const known = query.data ? [...listed.filter((other) => other.id !== id), query.data] : listed;
    return withPending(known, queued).find((candidate) => candidate.id === id);
  }, [id, query.data, queued]);

  // A listed copy is whole, so failing to fetch it again is no news, unless the server says that it has gone.
  return { ...query, data: activity, error: activity && !query.error?.refused ? null : query.error };
}
