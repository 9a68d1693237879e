// Every badge, and those that were new when this visit began, which the server is told have now been seen.
import { useEffect, useState } from 'react';
import { useServerData } from '../../hooks/useServerData';
import { HOME, refresh } from '../../services/cache';
import { api } from '../../services/http';

export default function useBadges() {
  const query = useServerData('/badges', { refetchOnMount: 'always' });
  const [fresh, setFresh] = useState(null);

  // The device's copy may predate a showing, here or on another device, so only a new reply counts.
  if (!fresh && query.isFetchedAfterMount && query.isSuccess && !query.isFetching) {
    setFresh(query.data.items.filter((badge) => badge.earnedAt && !badge.seen));
  }

  useEffect(() => {
    if (!fresh?.length) return;
    api.post('/badges/shown', { ids: fresh.map(({ id }) => id) }).then(
      () => refresh([HOME]),
      // They stay on Home, and the next visit tries again.
      () => {},
    );
  }, [fresh]);

  return { query, fresh: fresh ?? [] };
}
