// The browser's location, which reports only while the page is showing.
import toFix from './toFix';

const FIRST_FIX_WAIT_MS = 3000;

let deliver;
let watchId = null;

export const worksInBackground = false;

// A page can't open the browser's settings.
export const openSettings = null;

export async function checkAccess() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'granted' ? 'granted' : 'denied';
}

// A browser asks for permission only when it is asked for a position.
export async function requestAccess() {
  if ((await checkAccess()) === 'granted') return 'granted';
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      { maximumAge: Infinity, timeout: FIRST_FIX_WAIT_MS },
    );
  });
}

export function listenForFixes(onFixes) {
  deliver = onFixes;
}

export async function startUpdates() {
  await stopUpdates();
  // A browser hands over each position at once, so the page's clock, which also times the pauses, dates it.
  const onPosition = ({ coords }) => deliver([toFix({ coords, timestamp: Date.now() })]);
  watchId = navigator.geolocation.watchPosition(onPosition, null, { enableHighAccuracy: true });
}

export async function stopUpdates() {
  if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  watchId = null;
}
