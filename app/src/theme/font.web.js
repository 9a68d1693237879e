// Fetches the font without holding up the first paint. If it never arrives, the browser's own stays.
import { FontDisplay, loadAsync } from 'expo-font';

export function loadFont() {
  loadAsync('Inter', { uri: '/app/fonts/Inter.woff2', display: FontDisplay.SWAP }).catch(() => {});
}
