// Stands in for expo-constants. Starting a test server points `serverUrl` at it.
export default {
  expoConfig: { name: 'Trefoil', version: '1.0.0', extra: { serverUrl: 'http://127.0.0.1:1' } },
};
