// Whether the phone has a network, from NetInfo.
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { serverUrl } from './serverUrl';

export function watchNetwork(listener) {
  // Left alone, NetInfo would ping Google.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl()}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
  });
  const stopListening = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  // iOS doesn't report what changed while the app was in the background.
  const appState = AppState.addEventListener('change', (state) => state === 'active' && NetInfo.refresh());
  return () => {
    stopListening();
    appState.remove();
  };
}
