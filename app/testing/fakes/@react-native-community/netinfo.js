// Stands in for NetInfo. Tests steer it through testing/network.js.
const listeners = new Set();
let connected = true;

const state = () => ({
  type: connected ? 'wifi' : 'none',
  isConnected: connected,
  isInternetReachable: connected,
});

export const isConnected = () => connected;

export function setConnected(value) {
  if (connected === value) return;
  connected = value;
  [...listeners].forEach((listener) => listener(state()));
}

export default {
  // As in the real one, configuring drops every listener.
  configure: jest.fn(() => listeners.clear()),
  addEventListener(listener) {
    listeners.add(listener);
    Promise.resolve().then(() => listeners.has(listener) && listener(state()));
    return () => listeners.delete(listener);
  },
};
