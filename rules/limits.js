// Every size, length and age limit, shared by the app's forms and the server.
const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  jsonBytes: MEGABYTE,
  routeBytes: 10 * MEGABYTE,
  routePoints: 100_000,
  photoBytes: 10 * MEGABYTE,
  photoPixels: 60_000_000,
  importWorkouts: 500,
  staffFileBytes: 20 * MEGABYTE,
  staffFileRows: 100_000,
  journalCharacters: 20_000,
  taskAnswerCharacters: 1000,
  commentCharacters: 1000,
  nameCharacters: 120,
  tasksPerChallenge: 50,
  pageRows: 200,

  typedMinutesPerDay: 24 * 60,
  typedMinutesBeforeAsking: 240,
  typedDaysBackOffered: 30,
  // Longer than the app offers, to leave time in the offline queue.
  typedDaysBackAccepted: 40,
  timedDaysBack: 100,
  recordingSpanDays: 7,
  clockAheadMinutes: 10,
  distanceMetres: 2_000_000,
  lateAnswerHours: 72,
  // Figures about fewer people than this could be traced to one of them.
  smallestGroup: 5,
};

export const SESSION_MINUTES = {
  breathing: { min: 1, max: 10 },
  focus: { min: 5, max: 90 },
};
