// XP, points and levels.
import { activityType } from './catalogue.js';

export const BODY_MINUTES_CAP = 240;
export const JOURNAL_XP = 10;
export const ANSWER_XP = 5;
export const DEFAULT_XP_PER_POINT = 10;
const LEVEL_STEP_XP = 50;

export const wholeMinutes = (seconds) => Math.floor(seconds / 60);

// Whole active minutes, less any that another recording of the same time was already paid for.
export const minutesOf = ({ durationSec, sharedMinutes = 0 }) =>
  Math.max(0, wholeMinutes(durationSec) - sharedMinutes);

const rateOf = (activity) => activityType(activity.typeId).xpPerMinute;
const startOf = (activity) => new Date(activity.startedAt).getTime();
const payingOrder = (a, b) => rateOf(b) - rateOf(a) || startOf(a) - startOf(b) || (a.id < b.id ? -1 : 1);

// Maps the id of each of one day's live activities to its XP and the minutes that the cap left unpaid.
// The order of the list never matters.
export function scoreDay(activities) {
  let bodyMinutesLeft = BODY_MINUTES_CAP;
  let journalPaid = false;

  function score(activity) {
    if (activity.typeId === 'daily-question') return { xp: ANSWER_XP, cappedMinutes: 0 };
    if (activity.typeId === 'journal') {
      const xp = journalPaid ? 0 : JOURNAL_XP;
      journalPaid = true;
      return { xp, cappedMinutes: 0 };
    }
    const minutes = minutesOf(activity);
    const isBody = activityType(activity.typeId).pillar === 'body';
    const paidMinutes = isBody ? Math.min(minutes, bodyMinutesLeft) : minutes;
    if (isBody) bodyMinutesLeft -= paidMinutes;
    return { xp: paidMinutes * rateOf(activity), cappedMinutes: minutes - paidMinutes };
  }

  return new Map([...activities].sort(payingOrder).map((activity) => [activity.id, score(activity)]));
}

// XP is totalled per "XP per point" rate before dividing, so remainders carry from day to day.
export const pointsEarned = (xpByRate) =>
  Object.entries(xpByRate).reduce((points, [rate, xp]) => points + Math.floor(xp / Number(rate)), 0);

export const levelOf = (xp) => Math.floor(Math.sqrt(xp / LEVEL_STEP_XP)) + 1;

export const xpForLevel = (level) => LEVEL_STEP_XP * (level - 1) ** 2;

export function levelProgress(xp) {
  const level = levelOf(xp);
  const start = xpForLevel(level);
  const end = xpForLevel(level + 1);
  return { level, fraction: (xp - start) / (end - start), xpToNext: end - xp };
}
