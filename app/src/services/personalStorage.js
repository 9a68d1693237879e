// Small JSON values that stay on this device and belong to whoever is signed in: drafts, timers, switches.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSession } from '../stores/session';

function keyOf(name) {
  const { userId } = useSession.getState();
  if (!userId) throw new Error('Sign in to continue.');
  return `personal/${userId}/${name}`;
}

export const personalStorage = {
  get: async (name) => JSON.parse(await AsyncStorage.getItem(keyOf(name))),
  set: async (name, value) => AsyncStorage.setItem(keyOf(name), JSON.stringify(value)),
  remove: async (name) => AsyncStorage.removeItem(keyOf(name)),
};
