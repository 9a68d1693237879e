// A typed entry: reading its duration and distance as people write them, and what makes one invalid.
import { activityType } from './catalogue.js';
import { daysBetween } from './days.js';
import { LIMITS } from './limits.js';
import { minutesOf } from './xp.js';

export const METRES_IN = { km: 1000, mi: 1609.344, m: 1, yd: 0.9144 };

const NUMBER = String.raw`(\d+(?:[.,]\d+)?|[.,]\d+)`;
const CLOCK = /^(\d+):([0-5]\d)(?::([0-5]\d))?(?:h|hrs?)?$/;
const HOURS = `(?:${NUMBER}(?:h|hrs?|hours?))?`;
// The minutes after an hour need no unit, as in "1h 30".
const MINUTES = `(?:${NUMBER}(?:m|mins?|minutes?|['’]|$))?`;
const SECONDS = String.raw`(?:(\d+)(?:s|secs?|seconds?|$))?`;
const WITH_UNITS = new RegExp(`^${HOURS}${MINUTES}${SECONDS}$`);
// "28:45" is far more likely a race time than a day-long workout.
const MOST_HOURS_ON_A_CLOCK = 12;

const DISTANCE = new RegExp(`^${NUMBER}([a-z]*)$`);
const UNIT_SPELLINGS = {
  km: /^(k|kms?|kilomet(re|er)s?)$/,
  mi: /^(mi|miles?)$/,
  m: /^(m|met(re|er)s?)$/,
  yd: /^(yds?|yards?)$/,
};
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

const numberFrom = (text = '0') => Number(text.replace(',', '.'));
const secondsIn = (...parts) => {
  const [hours, minutes, seconds] = parts.map(numberFrom);
  return Math.round(hours * 3600 + minutes * 60 + seconds);
};

// Spaces go, except between two digits: "1 30" must never be read as 130.
const squeeze = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/(\D) /g, '$1')
    .replace(/ (\D)/g, '$1');

// Seconds, or null when the text isn't clearly a duration.
export function readDuration(typed) {
  const text = squeeze(typed)
    .replace(/([a-z])(,|and)(?=\d)/g, '$1')
    .replace(/([a-z])\.$/, '$1');
  const clock = CLOCK.exec(text);
  if (clock) {
    const [, first, second, third] = clock;
    const isRaceTime = !third && Number(first) > MOST_HOURS_ON_A_CLOCK && /\d$/.test(text);
    return isRaceTime ? secondsIn('0', first, second) : secondsIn(first, second, third);
  }
  // A bare "1.30" could be 90 minutes, 78 minutes or 78 seconds.
  if (text === '' || /^\d*[.,]\d+$/.test(text)) return null;
  const parts = WITH_UNITS.exec(text);
  return parts && secondsIn(...parts.slice(1));
}

// Whole metres, or null when the text isn't clearly a distance. A number alone is in `units`.
export function readDistance(typed, units) {
  const [, number, spelling] = DISTANCE.exec(squeeze(typed).replace(/[.,]$/, '')) ?? [];
  if (!number) return null;
  const unit = spelling
    ? Object.keys(UNIT_SPELLINGS).find((key) => UNIT_SPELLINGS[key].test(spelling))
    : units;
  if (!unit) return null;
  const isGrouped = (unit === 'm' || unit === 'yd') && GROUPED_THOUSANDS.test(number);
  return Math.round(numberFrom(isGrouped ? number.replace(/[.,]/, '') : number) * METRES_IN[unit]);
}

// What a day's activities have used of its allowance of typed minutes.
export const typedMinutesIn = (activities) =>
  activities.filter(({ source }) => source === 'manual').reduce((sum, typed) => sum + minutesOf(typed), 0);

// Keyed by the request's field names. The app offers fewer days back than the server accepts.
export function entryProblems({ typeId, durationSec, distanceM, day }, { today, daysBack }) {
  const problems = {};
  if (activityType(typeId)?.pillar !== 'body') problems.typeId = 'Choose a Body activity.';
  if (durationSec < 60) problems.durationSec = 'An activity lasts at least 1 minute.';
  if (durationSec > LIMITS.typedMinutesPerDay * 60)
    problems.durationSec = 'An activity lasts 24 hours at most.';
  if (distanceM > LIMITS.distanceMetres) {
    problems.distanceM = `A distance can be ${LIMITS.distanceMetres / METRES_IN.km} km at most.`;
  }
  if (day > today) problems.startedAt = 'That date is in the future.';
  if (daysBetween(day, today) > daysBack) problems.startedAt = `Choose a date in the last ${daysBack} days.`;
  return problems;
}
