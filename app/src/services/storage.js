// Reads a family of AsyncStorage keys at once.
import AsyncStorage from '@react-native-async-storage/async-storage';

export const keysUnder = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export async function entriesUnder(prefix) {
  const keys = await keysUnder(prefix);
  const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return entries.filter(([, text]) => text !== null);
}
