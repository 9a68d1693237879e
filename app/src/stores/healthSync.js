// What health sync is doing on this phone, for the screens that show it.
import { create } from 'zustand';

export const NOT_WATCHING = {
  // Null until the saved switch has been read, and where there is no health store.
  source: null,
  on: false,
  lastSyncAt: null,
  reading: false,
  // `{ done, total }` workouts, while new ones are being prepared.
  progress: null,
  // A HealthProblem's reason, or `unsent` or `off-elsewhere`.
  problem: null,
  foundNothing: false,
  // Workouts that the server found invalid, each with its `reason`.
  rejected: [],
};

export const useHealthSync = create(() => NOT_WATCHING);
