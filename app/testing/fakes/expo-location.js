// Stands in for expo-location. Tests set the phone up through `locationSettings` and move it with `report`.
import { AppState, Platform } from 'react-native';
import { isTaskDefined, runTask } from './expo-task-manager';

export const Accuracy = { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 };
export const ActivityType = {
  Other: 1,
  AutomotiveNavigation: 2,
  Fitness: 3,
  OtherNavigation: 4,
  Airborne: 5,
};

// `permission` is undetermined, precise, approximate or denied; `answer` is what the person will choose.
const FRESH = { servicesOn: true, permission: 'undetermined', answer: 'precise' };
export const locationSettings = { ...FRESH };

// The options of each registered task. A registration outlives the app's process.
export const registeredTasks = new Map();

export function resetFake() {
  Object.assign(locationSettings, FRESH);
  registeredTasks.clear();
}

const isGranted = () => ['precise', 'approximate'].includes(locationSettings.permission);

export const hasServicesEnabledAsync = async () => locationSettings.servicesOn;

export async function getForegroundPermissionsAsync() {
  const { permission } = locationSettings;
  const details =
    Platform.OS === 'ios'
      ? {
          scope: isGranted() ? 'whenInUse' : 'none',
          accuracy: permission === 'approximate' ? 'reduced' : 'full',
        }
      : { accuracy: { precise: 'fine', approximate: 'coarse' }[permission] ?? 'none' };
  return { status: isGranted() ? 'granted' : permission, granted: isGranted(), [Platform.OS]: details };
}

export async function requestForegroundPermissionsAsync() {
  if (locationSettings.permission === 'undetermined') locationSettings.permission = locationSettings.answer;
  return getForegroundPermissionsAsync();
}

export async function startLocationUpdatesAsync(taskName, options) {
  const isAndroid = Platform.OS === 'android';
  if (!isGranted()) throw new Error('Not authorized to use location services');
  if (!isAndroid && !locationSettings.servicesOn) throw new Error('Location services are disabled');
  if (isAndroid && !options.foregroundService) throw new Error('Not authorized to use background location');
  if (isAndroid && AppState.currentState !== 'active')
    throw new Error("Couldn't start the foreground service");
  registeredTasks.set(taskName, options);
}

export const hasStartedLocationUpdatesAsync = async (taskName) => registeredTasks.has(taskName);

export async function stopLocationUpdatesAsync(taskName) {
  if (!registeredTasks.delete(taskName)) throw new Error(`Task '${taskName}' not found`);
}

async function deliver(body) {
  for (const taskName of [...registeredTasks.keys()]) {
    if (isTaskDefined(taskName)) await runTask(taskName, body);
    else registeredTasks.delete(taskName);
  }
}

export const report = (locations) => deliver({ data: { locations } });

// As iOS does when it can't find a position.
export const reportError = () => deliver({ error: { code: 0, message: 'kCLErrorDomain Code=0' } });
