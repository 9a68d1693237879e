// Lets a test send the app to the background and bring it to the front.
import { AppState } from 'react-native';

const listeners = new Set();

export function installAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

export function setAppState(state) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}
