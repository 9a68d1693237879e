// Once Home has shown, starts the watchers and fetches the other screens' code, so they open offline too.
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useOnline } from '../hooks/useOnline';
import routes from './routes';
import { loadChallenges, loadHistory } from './tabs';
import useOnDemand, { preload } from './useOnDemand';

// A phone's bundle holds every screen already.
const IS_FETCHED = Platform.OS === 'web';
const DELAY_MS = IS_FETCHED ? 300 : 0;
const RETRY_MS = 15_000;

const loadWatchers = () => import('./Watchers');

async function prefetchScreens(role) {
  const allowed = routes.filter(({ load, roles }) => load && (!roles || roles.includes(role)));
  for (const load of [loadHistory, loadChallenges, ...allowed.map((route) => route.load)]) {
    // A screen that fails here is fetched again when it is opened.
    await preload(load).catch(() => {});
  }
  // Browser tests wait for this before they cut the connection.
  globalThis.hasPrefetchedScreens = true;
}

export default function Background({ role }) {
  const online = useOnline();
  const { Component: Watchers, failed, retry } = useOnDemand(loadWatchers, DELAY_MS);

  useEffect(() => {
    if (IS_FETCHED && online && Watchers) prefetchScreens(role);
  }, [role, online, Watchers]);

  useEffect(() => {
    if (!failed) return undefined;
    const timer = setTimeout(retry, RETRY_MS);
    return () => clearTimeout(timer);
  }, [failed, retry]);

  return Watchers ? <Watchers /> : null;
}
