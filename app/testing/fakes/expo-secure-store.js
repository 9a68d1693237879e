// Stands in for expo-secure-store. Tests look into it and lock it through `keychain`.
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

// `state` is unlocked, locked, or restarted (not unlocked since the phone started).
export const keychain = { entries: new Map(), state: 'unlocked' };

export const resetFake = () => Object.assign(keychain, { entries: new Map(), state: 'unlocked' });

function checkKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
}

export async function getItemAsync(key) {
  checkKey(key);
  const entry = keychain.entries.get(key);
  if (!entry) return null;
  const opensWhileLocked = entry.keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  if (keychain.state === 'restarted' || (keychain.state === 'locked' && !opensWhileLocked)) {
    throw new Error('User interaction is not allowed.');
  }
  return entry.value;
}

export async function setItemAsync(key, value, { keychainAccessible } = {}) {
  checkKey(key);
  keychain.entries.set(key, { value, keychainAccessible });
}

export async function deleteItemAsync(key) {
  checkKey(key);
  keychain.entries.delete(key);
}
