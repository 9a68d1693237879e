// A browser has no keychain, so secrets live in the site's own storage.
export { default as secrets } from '@react-native-async-storage/async-storage';
