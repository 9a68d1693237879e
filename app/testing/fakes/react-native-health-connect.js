// Stands in for react-native-health-connect, with the real one's awkward habits. Tests steer it through `phone`.
import { DAY_MS, MINUTE_MS } from '@wellbeing/rules/days';

const constants = jest.requireActual('react-native-health-connect/src/constants');
export const { SdkAvailabilityStatus } = constants;

const PERMISSIONS = ['ExerciseSession', 'Distance', 'ReadHealthDataHistory'];

const iso = (epochMs) => new Date(epochMs).toISOString().replace('.000Z', 'Z');
export const nativeError = (code, message) => Object.assign(new Error(message), { code });

export const phone = {
  reset() {
    Object.assign(phone, {
      status: SdkAvailabilityStatus.SDK_AVAILABLE,
      initialized: false,
      // What the person ticks when asked, and what they have given so far.
      willAllow: PERMISSIONS,
      granted: [],
      records: { ExerciseSession: [], Distance: [] },
      pageSize: 1000,
      lastPageToken: '',
      totalsAreEmpty: false,
      // Called before each read; a test throws from it, or makes it wait.
      beforeRead: jest.fn(),
    });
  },

  // Saving under an id again replaces the workout.
  save({ id, type = 'running', start, minutes, pauseMinutes = 0, metres, app = 'com.strava', ...more }) {
    const metadata = { id, dataOrigin: app };
    const times = { startTime: iso(start), endTime: iso(start + minutes * MINUTE_MS) };
    const pause = {
      startTime: iso(start + MINUTE_MS),
      endTime: iso(start + (1 + pauseMinutes) * MINUTE_MS),
      segmentType: constants.ExerciseSegmentType.PAUSE,
    };
    for (const [recordType, records] of Object.entries(phone.records)) {
      phone.records[recordType] = records.filter((record) => record.metadata.id !== id);
    }
    phone.records.ExerciseSession.push({
      ...times,
      startZoneOffset: null,
      endZoneOffset: null,
      exerciseType: constants.ExerciseType[type.toUpperCase()],
      title: 'A private title',
      notes: 'A private note',
      segments: pauseMinutes ? [pause] : [],
      laps: [],
      exerciseRoute: { type: 'CONSENT_REQUIRED', route: [] },
      metadata,
      ...more,
    });
    if (metres) phone.records.Distance.push({ ...times, distance: { inMeters: metres }, metadata });
  },
};
phone.reset();

export const resetFake = phone.reset;

function checkInitialized() {
  if (!phone.initialized)
    throw nativeError('CLIENT_NOT_INITIALIZED', 'Health Connect client is not initialized');
}

async function recordsMatching(recordType, options) {
  checkInitialized();
  await phone.beforeRead(recordType, options);
  if (!phone.granted.includes(recordType)) throw nativeError('PERMISSION_ERROR', 'Caller lacks permission');
  const { timeRangeFilter, dataOriginFilter } = options;
  // Without the history permission, older records are left out with no error.
  const earliest = phone.granted.includes('ReadHealthDataHistory') ? 0 : Date.now() - 30 * DAY_MS;
  const from = Math.max(earliest, Date.parse(timeRangeFilter.startTime));
  return phone.records[recordType]
    .filter(({ startTime }) => Date.parse(startTime) >= from)
    .filter(({ startTime }) => Date.parse(startTime) < Date.parse(timeRangeFilter.endTime))
    .filter(({ metadata }) => !dataOriginFilter || dataOriginFilter.includes(metadata.dataOrigin))
    .sort((a, b) => Date.parse(a.startTime) - Date.parse(b.startTime));
}

export const getSdkStatus = async () => phone.status;

export async function initialize() {
  if (phone.status !== SdkAvailabilityStatus.SDK_AVAILABLE) {
    throw nativeError('SERVICE_UNAVAILABLE', 'Service not available');
  }
  phone.initialized = true;
  return true;
}

// The history permission can be given, but is never among those reported.
export async function getGrantedPermissions() {
  checkInitialized();
  return phone.granted
    .filter((recordType) => recordType !== 'ReadHealthDataHistory')
    .map((recordType) => ({ accessType: 'read', recordType }));
}

// A refusal resolves like any other answer.
export async function requestPermission(permissions) {
  checkInitialized();
  const asked = permissions.map(({ recordType }) => recordType);
  if (
    permissions.some(
      ({ accessType, recordType }) => accessType !== 'read' || !PERMISSIONS.includes(recordType),
    )
  ) {
    throw new Error('The manifest does not declare this permission');
  }
  phone.granted = asked.filter((recordType) => phone.willAllow.includes(recordType));
  return getGrantedPermissions();
}

export async function readRecords(recordType, options) {
  const matching = await recordsMatching(recordType, options);
  const first = Number(options.pageToken ?? 0);
  const next = first + phone.pageSize;
  const records = matching.slice(first, next);
  if (records.some(({ startTime, endTime }) => startTime === endTime)) {
    throw nativeError('ARGUMENT_VALIDATION_ERROR', 'startTime must be before endTime.');
  }
  return { records, pageToken: next < matching.length ? String(next) : phone.lastPageToken };
}

export async function aggregateRecord({ recordType, ...options }) {
  const total = (await recordsMatching(recordType, options)).reduce(
    (sum, { distance }) => sum + distance.inMeters,
    0,
  );
  return { DISTANCE: { inMeters: phone.totalsAreEmpty ? 0 : total } };
}

export const openHealthConnectSettings = jest.fn();
