// The XP that is still on its way to the server, on top of the User's `xp`. Negative for a pending deletion.
import { addDays, localDay } from '@wellbeing/rules/days';
import { useMemo } from 'react';
import { pendingXp } from '../services/queue/pendingXp';
import { useHome } from './useHome';
import { useQueued } from './useQueued';

export function usePendingXp() {
  const items = useQueued();
  const { data, dataUpdatedAt: fetchedAt } = useHome();
  const recent = data?.recentActivities;
  return useMemo(() => {
    const recentFrom = addDays(localDay(new Date(fetchedAt)), -1);
    return pendingXp(items, { recent: recent ?? [], recentFrom, fetchedAt });
  }, [items, recent, fetchedAt]);
}
