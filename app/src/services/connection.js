// Knows whether the device has a network and whether our server answers on it, and says when to try again.
import { AppState } from 'react-native';
import { create } from 'zustand';
import { api } from './http';
import { watchNetwork } from './network';

const CHECK_TIMEOUT_MS = 5000;
const RECHECK_MS = 5000;

export const useConnection = create(() => ({ online: true, reachable: true }));

let onChance = null;
let recheck;

export function reportUnreachable() {
  if (!onChance || !useConnection.getState().online) return;
  useConnection.setState({ reachable: false });
  clearTimeout(recheck);
  recheck = setTimeout(checkServer, RECHECK_MS * (1 + Math.random()));
}

export async function checkServer() {
  const health = await api.get('/healthz', { token: null, timeoutMs: CHECK_TIMEOUT_MS }).catch(() => null);
  if (!health?.ready) {
    reportUnreachable();
    return false;
  }
  if (!useConnection.getState().reachable) tryAgain();
  return true;
}

// Assumes the best: whatever fails next will say otherwise.
export function tryAgain() {
  clearTimeout(recheck);
  useConnection.setState({ reachable: true });
  onChance?.();
}

// Calls `listener` whenever a failed request has a new chance: on reconnecting, on coming to the front, and
// when the server answers again.
export function watchConnection(listener) {
  onChance = listener;
  const stopNetwork = watchNetwork((online) => {
    const before = useConnection.getState();
    useConnection.setState({ online });
    if (online && !(before.online && before.reachable)) tryAgain();
  });
  const appState = AppState.addEventListener('change', (state) => state === 'active' && tryAgain());
  return () => {
    onChance = null;
    clearTimeout(recheck);
    stopNetwork();
    appState.remove();
    useConnection.setState({ online: true, reachable: true });
  };
}
