// Stands in for NetInfo. Tests steer it through testing/network.js.
const listeners = new Set();
let connected = true;

const state = () => ({
  type: connected ? 'wifi' : 'none',
  isConnected: connected,
  isInternetReachable: connected,
});

export const isConnected = () => connected;

const announce = () => [...listeners].forEach((listener) => listener(state()));

export function setConnected(value, { isAnnounced = true } = {}) {
  if (connected === value) return;
  connected = value;
  if (isAnnounced) announce();
}

export default {
  // As in the real one, configuring drops every listener.
  configure: jest.fn(() => listeners.clear()),
  refresh: () => Promise.resolve().then(announce).then(state),
  addEventListener(listener) {
    listeners.add(listener);
    Promise.resolve().then(() => listeners.has(listener) && listener(state()));
    return () => listeners.delete(listener);
  },
};
