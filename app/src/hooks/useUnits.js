// The person's distance unit, km or mi.
import { useMe } from './useMe';

export const useUnits = () => useMe()?.units ?? 'km';
