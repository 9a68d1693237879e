// The activity types that the person has starred. A change shows at once and syncs through the offline queue.
import { enqueue } from '../services/queue';
import { toast } from '../stores/toast';
import { useMe } from './useMe';
import { useQueued } from './useQueued';

export function useFavouriteTypes() {
  const saved = useMe()?.favouriteTypeIds ?? [];
  const ids = useQueued('favourites').at(-1)?.body.favouriteTypeIds ?? saved;

  function toggle(typeId) {
    const favouriteTypeIds = ids.includes(typeId) ? ids.filter((id) => id !== typeId) : [...ids, typeId];
    enqueue({
      kind: 'favourites',
      label: 'Favourite activities',
      method: 'PATCH',
      path: '/me',
      body: { favouriteTypeIds },
    }).catch((error) => toast(error.message, { tone: 'danger' }));
  }

  return { ids, toggle };
}
