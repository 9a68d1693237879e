// Starts and stops everything that runs for one signed-in person: their cache, their queue and the watchers.
import { HOME, queryClient, refreshStale } from './cache';
import { persistCache, restoreCache } from './cache/persistence';
import { watchConnection } from './connection';
import { closeQueue, openQueue } from './queue/lifecycle';
import { draining } from './queue/drain';
import { keepTimezoneCurrent } from './timezone';

// `home` is the reply to GET /home, if signing in has just fetched it. Gives a function that stops it all.
export async function openPersonalData(userId, home) {
  const stops = [persistCache(userId, await restoreCache(userId)), keepTimezoneCurrent()];
  if (home) await queryClient.fetchQuery({ queryKey: [HOME], queryFn: () => home, staleTime: 0 });
  stops.push(
    watchConnection(() => {
      draining.now();
      refreshStale();
    }),
  );
  await openQueue(userId);

  return () => {
    closeQueue();
    stops.forEach((stop) => stop());
    queryClient.clear();
  };
}
