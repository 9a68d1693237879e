// One leaderboard, a page at a time, or none without an id. `narrowing` is any of `search`, `around` with `limit`, and `teamId`.
import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLiveList } from './useLiveData';

// Pages go by position, so someone who moves between two fetches can be on both.
function withoutRepeats(rows) {
  const seen = new Set();
  return rows.filter(({ id }) => !seen.has(id) && seen.add(id));
}

export function useLeaderboard(challengeId, view, narrowing = {}) {
  const path = `/challenges/${challengeId}/leaderboard?${new URLSearchParams({ view, ...narrowing })}`;
  const query = useLiveList(challengeId && path, {
    persist: !narrowing.search,
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => withoutRepeats(query.items), [query.items]);
  const { me, total } = query.data?.pages[0] ?? {};
  return { ...query, items, me, total };
}
