// Reads one path: the cached reply at once, then the server's. A null path waits.
import { useQuery } from '@tanstack/react-query';
import { plainQuery, queryClient } from '../services/cache';

// Takes useQuery's options, and `persist: false` for what should not be kept on the device.
export function useServerData(path, { persist, ...options } = {}) {
  return useQuery(
    { ...plainQuery(path), enabled: Boolean(path), meta: { persist }, ...options },
    queryClient,
  );
}
