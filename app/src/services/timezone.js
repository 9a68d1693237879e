// Keeps the server's idea of the person's time zone, and so of their "today", the same as the device's.
import { HOME, queryClient, refresh } from './cache';
import { api } from './http';

export const deviceTimezone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

export function keepTimezoneCurrent() {
  let offered;

  async function compare() {
    const me = queryClient.getQueryData([HOME])?.me;
    const timezone = deviceTimezone();
    if (!me || !timezone || timezone === me.timezone || timezone === offered) return;
    offered = timezone;
    try {
      await api.patch('/me', { timezone });
      await refresh([HOME]);
    } catch (error) {
      if (!error.refused) offered = undefined;
    }
  }

  return queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (query.queryKey[0] === HOME && action?.type === 'success' && !action.manual) compare();
  });
}
