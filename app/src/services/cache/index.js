// What the server last said, by path, in TanStack Query.
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { reportUnreachable } from '../connection';
import { api, isExpiry } from '../http';

export const HOME = '/home';
const FRESH_MS = 30_000;
const PAGED = 'paged';

const isOutage = (error) => !error.refused && !isExpiry(error);

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: (error) => isOutage(error) && reportUnreachable() }),
  defaultOptions: {
    // Offline, a read fails at once and says so, where the default would leave it loading.
    queries: { networkMode: 'always', retry: false, staleTime: FRESH_MS, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export const plainQuery = (path) => ({ queryKey: [path], queryFn: () => api.get(path) });

const pageOf = (path, cursor) =>
  cursor ? `${path}${path.includes('?') ? '&' : '?'}cursor=${encodeURIComponent(cursor)}` : path;

export const pagedQuery = (path) => ({
  queryKey: [path, PAGED],
  queryFn: ({ pageParam }) => api.get(pageOf(path, pageParam)),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
});

export const isPaged = (query) => query.queryKey[1] === PAGED;

function fetchUnwatched(query) {
  const [path] = query.queryKey;
  return isPaged(query)
    ? queryClient.prefetchInfiniteQuery({ ...pagedQuery(path), pages: 1, meta: query.meta })
    : queryClient.prefetchQuery({ ...plainQuery(path), meta: query.meta });
}

// Marks every path that starts with one of the prefixes as out of date. What is on screen is fetched now, and
// so is a cached path that equals a prefix, in case it is next opened offline. Says whether all that arrived.
export async function refresh(prefixes) {
  const predicate = ({ queryKey: [path] }) => prefixes.some((prefix) => path?.startsWith(prefix));
  const matches = queryClient.getQueryCache().findAll({ predicate });
  const watched = matches.filter((query) => query.isActive());
  const unwatched = matches.filter((query) => !query.isActive() && prefixes.includes(query.queryKey[0]));
  // A reply already on its way may predate the change.
  await queryClient.cancelQueries({ predicate });
  await Promise.all([queryClient.invalidateQueries({ predicate }), ...unwatched.map(fetchUnwatched)]);
  return [...watched, ...unwatched].every(({ state }) => !state.isInvalidated || state.error?.refused);
}

export const refreshStale = () =>
  queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });

// Shows the User from a write's reply without waiting for Home to be fetched again.
export function updateMe(me) {
  const home = queryClient.getQueryState([HOME]);
  if (home?.data?.me.id !== me.id) return;
  queryClient.cancelQueries({ queryKey: [HOME] });
  queryClient.setQueryData([HOME], { ...home.data, me }, { updatedAt: home.dataUpdatedAt });
  // The rest of Home is still as it was before the write.
  queryClient.invalidateQueries({ queryKey: [HOME], refetchType: 'none' });
}
