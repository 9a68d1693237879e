// Secrets on a phone live in the Keychain or the Keystore.
import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, for a recording in a pocket; never restored onto another phone.
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  getItem: (key) => SecureStore.getItemAsync(key, ACCESS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, ACCESS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, ACCESS),
};
