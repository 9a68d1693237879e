// Drives health sync from the Settings screen, on whichever health store this platform has.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { healthItems } from '../src/services/health/uploads';
import { useHealthSync } from '../src/stores/healthSync';
import { setAppState } from './appState';
import { phone as healthKit } from './fakes/@kingstinct/react-native-healthkit';
import { phone as healthConnect } from './fakes/react-native-health-connect';
import { network } from './network';
import { press } from './press';
import { openScreen, renderApp } from './renderApp';

export const store = Platform.select({ ios: healthKit, android: healthConnect });

// On the phone's own clock.
export function daysAgoAt(days, hour) {
  const date = new Date();
  date.setDate(date.getDate() - days);
  return date.setHours(hour, 0, 0, 0);
}

export const saveDailyRuns = (...ids) =>
  ids.forEach((id, index) => store.save({ id, start: daysAgoAt(index + 1, 7), minutes: 30, metres: 5000 }));

// The externalIds in each import request so far.
export const batchesSent = () =>
  network.requests
    .filter(({ path }) => path === '/activities/import')
    .map(({ body }) => JSON.parse(body).workouts.map(({ externalId }) => externalId));

export const syncSwitch = () => screen.getByRole('switch', { name: /Sync workouts/ });

export async function openSettings(person) {
  await renderApp(person);
  await waitFor(() => expect(useHealthSync.getState().source).not.toBeNull());
  await openScreen('Settings');
  await screen.findByText('Sync workouts');
}

export async function turnOnSync() {
  fireEvent.press(syncSwitch());
  await press('Next');
  await press('Turn on sync');
  await waitFor(() => expect(screen.queryByText('Not now')).not.toBeOnTheScreen());
}

export const syncEnded = () =>
  waitFor(() => expect([useHealthSync.getState().reading, healthItems()]).toEqual([false, []]));

export async function comeToTheFront() {
  await act(async () => {
    setAppState('background');
    setAppState('active');
  });
  await syncEnded();
}
