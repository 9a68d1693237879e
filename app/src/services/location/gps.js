// The phone's GPS. Fixes arrive through a background task, so recording goes on while the phone is locked.
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import toFix from './toFix';

const TASK = 'record-route';

const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.Fitness,
  timeInterval: 1000,
  // Left to their defaults, Android reports every 25 to 100 m and iOS stops for good at a red light.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Recording your route',
    notificationBody: 'Open Trefoil to pause or finish.',
  },
};

export const worksInBackground = true;

async function accessFrom(getPermission) {
  // With location switched off, Android starts updates without complaint and sends none.
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const { granted, android, ios } = await getPermission();
  if (!granted) return 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

// Both give 'granted', 'denied', 'approximate' or 'off'. Only the second may show the system's question.
export const checkAccess = () => accessFrom(Location.getForegroundPermissionsAsync);
export const requestAccess = () => accessFrom(Location.requestForegroundPermissionsAsync);

export const openSettings = (access) =>
  access === 'off' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();

export function listenForFixes(onFixes) {
  TaskManager.defineTask(TASK, async ({ data }) => {
    // An error comes without locations. The screen tells a lost signal by the age of the last fix.
    if (data?.locations) await onFixes(data.locations.map(toFix));
  });
}

export const startUpdates = () => Location.startLocationUpdatesAsync(TASK, UPDATE_OPTIONS);

export async function stopUpdates() {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
}
