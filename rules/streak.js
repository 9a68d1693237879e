// Streaks: runs of consecutive days with any activity.
import { daysBetween } from './days.js';

export const NO_STREAK = { lastActiveDay: null, lastRun: 0, longestStreak: 0 };

// `day` must be later than every day that the streak has seen.
export function extendStreak({ lastActiveDay, lastRun, longestStreak }, day) {
  const run = lastActiveDay && daysBetween(lastActiveDay, day) === 1 ? lastRun + 1 : 1;
  return { lastActiveDay: day, lastRun: run, longestStreak: Math.max(longestStreak, run) };
}

export const streakOver = (ascendingDays) => ascendingDays.reduce(extendStreak, NO_STREAK);

// A run that reached yesterday survives until today ends.
export const currentStreak = ({ lastActiveDay, lastRun }, today) =>
  lastActiveDay && daysBetween(lastActiveDay, today) <= 1 ? lastRun : 0;
