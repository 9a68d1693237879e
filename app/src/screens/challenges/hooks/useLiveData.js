// Reads that follow the server only while their screen is in front. One that is covered catches up on return.
import { useIsFocused } from '@react-navigation/native';
import { useOnline } from '../../../hooks/useOnline';
import { usePagedData } from '../../../hooks/usePagedData';
import { useServerData } from '../../../hooks/useServerData';
import { useIsLive } from '../../../services/live/socket';

export const POLL_MS = 15_000;

function useFollowing() {
  const isLive = useIsLive();
  const isOnline = useOnline();
  return { subscribed: useIsFocused(), refetchInterval: isOnline && !isLive && POLL_MS };
}

export const useLiveData = (path, options) => useServerData(path, { ...useFollowing(), ...options });

export const useLiveList = (path, options) => usePagedData(path, { ...useFollowing(), ...options });

export const useChallenge = (id) => useLiveData(id ? `/challenges/${id}` : null);

// An organiser's counts, which are never kept on the device.
export const useSummary = (id) =>
  useLiveData(id ? `/challenges/${id}/summary` : null, { persist: false, staleTime: 0 });
