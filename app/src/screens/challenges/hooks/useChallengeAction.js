// A change to a challenge that needs a connection. It resolves once every view of challenges shows it.
import { useServerAction } from '../../../hooks/useServerAction';
import { HOME } from '../../../services/cache';

export const useChallengeAction = (describe) => useServerAction(describe, { refresh: ['/challenges', HOME] });
