// The network between the app and the server: real requests on loopback, which a test can cut or tamper with.
import { isConnected, setConnected } from './fakes/@react-native-community/netinfo';

const passThrough = (_request, send) => send();

export const network = {
  // Every request that left the phone, as `{ method, path, headers, body }`.
  requests: [],
  // Stands between the phone and the server. Replace it to lose a reply or to answer in the server's place.
  intercept: passThrough,
  restore: () => Object.assign(network, { intercept: passThrough }),
  goOffline: () => setConnected(false),
  goOnline: () => setConnected(true),
};

export const connectionLost = () => new TypeError('Network request failed');

async function phoneFetch(url, options = {}) {
  if (!isConnected()) throw connectionLost();
  const { hostname, pathname, search } = new URL(url);
  if (hostname !== '127.0.0.1') throw new Error(`Tests stay on loopback, but the app asked for ${url}`);
  const { method = 'GET', headers = {}, body, signal } = options;
  const request = { method, path: pathname + search, headers, body, signal };
  network.requests.push(request);
  return network.intercept(request, () => global.outsideJest.fetch(url, options));
}

export function installNetwork() {
  Object.assign(network.restore(), { requests: [] });
  setConnected(true);
  Object.assign(global, { fetch: phoneFetch, WebSocket: global.outsideJest.WebSocket });
}
