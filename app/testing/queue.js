// Ways for a test to look into the queue and to hurry it.
import { waitFor } from '@testing-library/react-native';
import { draining } from '../src/services/queue/drain';
import { findItem } from '../src/services/queue/items';
import { disk } from './fakes/@react-native-async-storage/async-storage';
import { network } from './network';

export const storedKeys = (prefix) => [...disk.values.keys()].filter((key) => key.startsWith(prefix));

export const writesSent = () => network.requests.filter(({ method }) => method !== 'GET');

export const keysSent = () => writesSent().map(({ headers }) => headers['Idempotency-Key']);

// Skips every backoff until `check` passes.
export const hurryUntil = (check) =>
  waitFor(
    () => {
      draining.now();
      check();
    },
    { interval: 10 },
  );

export async function refusal(key) {
  await waitFor(() => expect(findItem(key).state).toBe('refused'));
  return findItem(key).error;
}
