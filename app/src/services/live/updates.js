// Turns the socket's events into fetches: only of what is on screen, and a burst of events into one.
import { HOME, queryClient } from '../cache';
import { retrying } from '../queue/retrying';
import { keepSocketOpen } from './socket';

const CHALLENGES = '/challenges';
// A list is fetched again a page at a time, so one that was scrolled far is renewed less often.
const REST_PER_REQUEST_MS = 200;

const under = (prefixes) => ({
  predicate: ({ queryKey: [path] }) => prefixes.some((prefix) => path?.startsWith(prefix)),
});

const requestsFor = ({ state }) => state.data?.pages?.length ?? 1;

const rest = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

// Gives a function that stops it.
export function followChallenges() {
  const changed = new Set();
  let hasConnected = false;

  const fetching = retrying(async () => {
    const filter = under([...changed]);
    changed.clear();
    const queries = queryClient.getQueryCache().findAll(filter);
    // A reply on its way may predate the change. Cancelling it would starve a slow connection of any reply.
    await Promise.allSettled(queries.map((query) => query.promise));
    const requests = queries
      .filter((query) => query.isActive())
      .reduce((sum, query) => sum + requestsFor(query), 0);
    queryClient.invalidateQueries({ ...filter, type: 'inactive', refetchType: 'none' });
    await queryClient.refetchQueries({ ...filter, type: 'active' }, { cancelRefetch: false });
    if (requests > 0) await rest(requests * REST_PER_REQUEST_MS);
    return true;
  });

  function fetchAgain(...prefixes) {
    prefixes.forEach((prefix) => changed.add(prefix));
    fetching.soon();
  }

  function onOpen() {
    // At launch, Home has only just been fetched.
    if (hasConnected) fetchAgain(CHALLENGES, HOME);
    else fetchAgain(CHALLENGES);
    hasConnected = true;
  }

  function onEvent({ type, challengeId }) {
    const path = `${CHALLENGES}/${challengeId}`;
    if (type === 'progress.updated') fetchAgain(CHALLENGES, HOME);
    if (type === 'leaderboard.updated') fetchAgain(`${path}/leaderboard`, `${path}/summary`);
  }

  return keepSocketOpen({ onOpen, onEvent });
}
