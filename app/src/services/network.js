// Whether the phone has a network, from NetInfo.
import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './serverUrl';

export function watchNetwork(listener) {
  // Left alone, NetInfo would ping Google.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl()}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
  });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
