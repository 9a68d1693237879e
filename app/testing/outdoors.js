// A person on the move with the phone, for tests of GPS recording.
import '../src/services/location/backgroundTask';
import { cleanup } from '@testing-library/react-native';
import { useFocusStore } from '../src/stores/focus';
import { useRecordingStore } from '../src/stores/recording';
import { passSeconds } from './deviceClock';
import { quitApp } from './phone';

const METRES_PER_DEGREE = 111_195;

// What the phone would report now, this far north of the start.
export const locationAt = (metres, accuracy = 5) => ({
  timestamp: Date.now(),
  coords: { latitude: 51 + metres / METRES_PER_DEGREE, longitude: 0, accuracy },
});

// Runs north at 5:00 a kilometre, moving the clock on, and gives a location for every 10 m.
export function runBetween(fromMetres, toMetres) {
  const locations = [locationAt(fromMetres)];
  for (let metres = fromMetres + 10; metres <= toMetres; metres += 10) {
    passSeconds(3);
    locations.push(locationAt(metres));
  }
  return locations;
}

// The system ends the app's process: its memory goes, and storage and registered tasks stay.
export async function killApp() {
  cleanup();
  // Emptied first, because a killed app gets no chance to pause its recording.
  for (const store of [useRecordingStore, useFocusStore]) store.setState(store.getInitialState());
  await quitApp();
}
