// The sign-in as the device keeps it. Who is signed in is kept apart from the token, because the Keychain
// outlives a reinstall and can be unreadable for a while.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { secrets } from './secrets';

export const USER_KEY = 'session.user';
const TOKEN_KEY = 'session.token';

export const readUserId = () => AsyncStorage.getItem(USER_KEY);

export async function readToken(userId) {
  const saved = JSON.parse(await secrets.getItem(TOKEN_KEY));
  return saved?.userId === userId ? saved.token : null;
}

export async function saveSignIn(userId, token) {
  await secrets.setItem(TOKEN_KEY, JSON.stringify({ userId, token }));
  await AsyncStorage.setItem(USER_KEY, userId);
}

export const forgetSignIn = () =>
  Promise.allSettled([AsyncStorage.removeItem(USER_KEY), secrets.removeItem(TOKEN_KEY)]);
