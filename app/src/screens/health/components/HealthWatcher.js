// Keeps health sync running while someone is signed in. Draws nothing.
import { useEffect } from 'react';
import { useMe } from '../../../hooks/useMe';
import { healthSourceFor } from '../../../services/health/source';
import { watchHealth } from '../../../services/health/sync';

export default function HealthWatcher() {
  const me = useMe();
  const source = me && healthSourceFor(me);
  useEffect(() => (source ? watchHealth(source) : undefined), [source]);
  return null;
}
