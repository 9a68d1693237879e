// Once Home has its data, starts the watchers and fetches the other screens' code, so they open offline too.
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useOnline } from '../hooks/useOnline';
import routes from './routes';
import useOnDemand, { preload } from './useOnDemand';

const PREFETCH_DELAY_MS = 300;

const loadWatchers = () => import('./Watchers');

async function prefetchScreens(role) {
  const allowed = routes.filter(({ load, roles }) => load && (!roles || roles.includes(role)));
  // A screen that fails here is fetched again when it is opened.
  for (const { load } of allowed) await preload(load).catch(() => {});
}

export default function Background({ role }) {
  const online = useOnline();
  const { Component: Watchers } = useOnDemand(loadWatchers);

  useEffect(() => {
    // A phone's bundle holds every screen already.
    if (Platform.OS !== 'web' || !online) return undefined;
    const timer = setTimeout(() => prefetchScreens(role), PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [role, online]);

  return Watchers ? <Watchers /> : null;
}
