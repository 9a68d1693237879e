// The app's data layer against the real server, without drawing anything.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { pendingItems } from '../src/services/queue';
import { readUserId, saveSignIn, USER_KEY } from '../src/services/savedSignIn';
import { useDialogs } from '../src/stores/dialog';
import { restoreSession, useSession } from '../src/stores/session';
import { dismissToast } from '../src/stores/toast';
import { afterThisTest } from './cleanup';
import { disk } from './fakes/@react-native-async-storage/async-storage';

const { importServer } = global.outsideJest;

// Stops the data layer and empties its memory, leaving the device's storage as it is.
export async function quitApp() {
  cleanup();
  const faults = { readsFail: disk.readsFail, writesFail: disk.writesFail };
  Object.assign(disk, { readsFail: false, writesFail: false });
  const userId = await readUserId();
  await AsyncStorage.removeItem(USER_KEY);
  await restoreSession();
  if (userId) await AsyncStorage.setItem(USER_KEY, userId);
  Object.assign(disk, faults);
  useSession.setState(useSession.getInitialState());
  useDialogs.setState(useDialogs.getInitialState());
  dismissToast();
}

// The server of server/testing/testServer.js, on the device's clock and zone, closed when the test ends.
export async function startServer(options) {
  const { startTestServer } = await importServer('testing/testServer.js');
  const { systemClock } = await importServer('time.js');
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const server = await startTestServer({ clock: systemClock, timezone: timeZone, ...options });
  Constants.expoConfig.extra.serverUrl = server.url;
  afterThisTest(server.close);
  afterThisTest(quitApp);
  return server;
}

// Takes a person from `server.addPerson()`.
export async function signInAs(person) {
  await saveSignIn(person.id, person.token);
  await restoreSession();
}

// A new server with one person signed in on the phone.
export async function signedInPhone(fields) {
  const server = await startServer();
  const person = await server.addPerson(fields);
  await signInAs(person);
  return { server, person };
}

// Resolves when nothing is pending: everything was applied and shown, or couldn't sync.
export const synced = () => waitFor(() => expect(pendingItems()).toEqual([]));
