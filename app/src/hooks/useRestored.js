// A store's state, once `restore` has read the signed-in person's from the device. Never someone else's.
import { useEffect, useState } from 'react';
import { useSession } from '../stores/session';

export function useRestored(useStore, restore) {
  const userId = useSession((session) => session.userId);
  const state = useStore();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) restore().catch(() => setHasFailed(true));
  }, [restore, userId, hasFailed]);

  if (userId && state.userId === userId) return { isReady: true, ...state };
  return { isReady: false, retry: hasFailed ? () => setHasFailed(false) : null };
}
