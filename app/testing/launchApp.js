// A fresh copy of the data layer on the same device, which can be killed at any moment as a process can.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';

export async function launchApp() {
  const app = {
    isAlive: true,
    kill() {
      app.isAlive = false;
      // What it was doing stays stuck at its next use of the device; this stops it from starting more.
      app.items.useQueue.setState(app.items.CLOSED);
    },
  };
  const untilKilled = (library) =>
    new Proxy(library, {
      get: (target, name) =>
        app.isAlive || typeof target[name] !== 'function' ? target[name] : () => new Promise(() => {}),
    });

  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => untilKilled(AsyncStorage));
  jest.doMock('expo-secure-store', () => untilKilled(SecureStore));
  jest.doMock('@react-native-community/netinfo', () => NetInfo);
  jest.doMock('expo-constants', () => Constants);
  Object.assign(app, {
    session: require('../src/stores/session'),
    connection: require('../src/services/connection'),
    queue: require('../src/services/queue'),
    items: require('../src/services/queue/items'),
  });
  await app.session.restoreSession();
  return app;
}
