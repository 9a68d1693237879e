// The HealthSource for Android, on Health Connect.
import { instantAt, localInstant, MINUTE_MS } from '@wellbeing/rules/days';
import { AppState, Linking } from 'react-native';
import { healthConnectType } from './healthConnectTypes';
import HealthProblem, { loadLibrary } from './HealthProblem';

const STORE_PAGE = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
const PERMISSIONS = ['ExerciseSession', 'Distance', 'ReadHealthDataHistory'];
const PAUSE_SEGMENT = 39;
const MOST_PAGES = 50;
const MOST_RANGE_READS = 600;

const library = () => loadLibrary(() => require('react-native-health-connect'));

const lengthOf = ({ startTime, endTime }) => Date.parse(endTime) - Date.parse(startTime);
const isQuotaError = (error) => /quota|rate limit/i.test(error.message);
const allows = (granted, wanted) =>
  granted.some(({ accessType, recordType }) => accessType === 'read' && recordType === wanted);

let mayReadDistance = false;

// Distance is optional, and the history permission is never reported even when it was given.
function checkPermissions(granted) {
  if (!allows(granted, 'ExerciseSession')) throw new HealthProblem('refused');
  mayReadDistance = allows(granted, 'Distance');
}

const between = (from, to) => ({
  operator: 'between',
  startTime: new Date(from).toISOString(),
  endTime: new Date(to).toISOString(),
});

async function start() {
  const status = await library().getSdkStatus();
  if (status === library().SdkAvailabilityStatus.SDK_UNAVAILABLE) throw new HealthProblem('unavailable');
  if (status !== library().SdkAvailabilityStatus.SDK_AVAILABLE) throw new HealthProblem('needs-install');
  await library().initialize();
}

async function readAllPages(recordType, options) {
  const records = [];
  let next = {};
  for (let pages = 0; pages < MOST_PAGES; pages += 1) {
    const page = await library().readRecords(recordType, { ...options, ...next });
    records.push(...page.records);
    // The last page's token is null or '', depending on the Android version.
    if (!page.pageToken) return records;
    next = { pageToken: page.pageToken };
  }
  throw new HealthProblem('failed');
}

// One malformed record makes Health Connect reject every read that includes it, so a rejected range
// is halved until the record is alone in its minute.
async function readSessions(from, to) {
  const ranges = [[from, to]];
  const readable = [];
  for (let reads = 0; ranges.length > 0 && reads < MOST_RANGE_READS; reads += 1) {
    const [first, last] = ranges.shift();
    try {
      readable.push(await readAllPages('ExerciseSession', { timeRangeFilter: between(first, last) }));
    } catch (error) {
      if (error.code !== 'ARGUMENT_VALIDATION_ERROR') throw error;
      const middle = Math.floor((first + last) / 2);
      if (last - first > MINUTE_MS) ranges.push([first, middle], [middle, last]);
    }
  }
  if (readable.length === 0) throw new HealthProblem('failed');
  return readable.flat();
}

function instantOf(time, zoneOffset) {
  const date = new Date(time);
  return zoneOffset
    ? instantAt(date.getTime(), Math.round(zoneOffset.totalSeconds / 60))
    : localInstant(date);
}

function toWorkout(session) {
  const pausedMs = session.segments
    .filter(({ segmentType }) => segmentType === PAUSE_SEGMENT)
    .reduce((sum, pause) => sum + lengthOf(pause), 0);
  return {
    externalId: session.metadata.id,
    typeId: healthConnectType(session.exerciseType),
    startedAt: instantOf(session.startTime, session.startZoneOffset),
    endedAt: instantOf(session.endTime, session.endZoneOffset),
    durationSec: Math.round((lengthOf(session) - pausedMs) / 1000),
    origin: session.metadata.dataOrigin,
  };
}

// The part of each record that falls inside the workout. Some apps write one stretch twice.
function sumDistances(records, from, to) {
  const stretches = new Map(records.map((record) => [`${record.startTime} ${record.endTime}`, record]));
  return [...stretches.values()].reduce((metres, record) => {
    const insideMs = Math.min(to, Date.parse(record.endTime)) - Math.max(from, Date.parse(record.startTime));
    return insideMs > 0 ? metres + (record.distance.inMeters * insideMs) / lengthOf(record) : metres;
  }, 0);
}

export default {
  id: 'health-connect',
  name: 'Health Connect',

  async connect() {
    await start();
    const granted = await library().requestPermission(
      PERMISSIONS.map((recordType) => ({ accessType: 'read', recordType })),
    );
    checkPermissions(granted);
  },

  async listWorkouts(since) {
    await start();
    // Only this tells of a revocation: a read also fails with PERMISSION_ERROR when the app leaves the screen.
    checkPermissions(await library().getGrantedPermissions());
    try {
      return (await readSessions(since.getTime(), Date.now())).map(toWorkout);
    } catch (error) {
      throw isQuotaError(error) ? new HealthProblem('busy', error) : error;
    }
  },

  // Sessions hold no distance. It is in records of its own, which every app on the phone writes for the same time.
  // Gives null when there is none, and undefined when it can't be known now.
  async readDistance({ startedAt, endedAt, origin }) {
    if (!mayReadDistance) return undefined;
    const [from, to] = [Date.parse(startedAt), Date.parse(endedAt)];
    const filter = { timeRangeFilter: between(from, to), dataOriginFilter: [origin] };
    try {
      const total = await library().aggregateRecord({ recordType: 'Distance', ...filter });
      // The total can be 0 although the app wrote records.
      const metres =
        total.DISTANCE.inMeters || sumDistances(await readAllPages('Distance', filter), from, to);
      // In the background, a read may find nothing in place of failing.
      return Math.round(metres) || (AppState.currentState === 'background' ? undefined : null);
    } catch (error) {
      if (isQuotaError(error)) throw new HealthProblem('busy', error);
      return undefined;
    }
  },

  openSettings: () => library().openHealthConnectSettings(),
  install: () => Linking.openURL(STORE_PAGE),
};
