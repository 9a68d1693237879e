// Between an activity and the text in the form's fields, in both directions.
import { activityType } from '@wellbeing/rules/catalogue';
import { localDay, localInstant } from '@wellbeing/rules/days';
import { entryProblems, METRES_IN, readDistance, readDuration, typedMinutesIn } from '@wellbeing/rules/entry';
import { LIMITS } from '@wellbeing/rules/limits';
import { scoreDay } from '@wellbeing/rules/xp';
import { formatDistance, formatDuration, formatMinutes, toDate } from '../../data/format';

export const PRESET_MINUTES = [10, 20, 30, 45, 60, 90];

// Faster than any sport averages: most likely metres typed as kilometres.
const FASTEST_KM_PER_HOUR = 120;

const durationText = (seconds) =>
  seconds % 60 === 0 ? String(seconds / 60) : `${Math.floor(seconds / 60)}m ${seconds % 60}s`;

const distanceText = (metres, units) =>
  metres ? String(Number((metres / METRES_IN[units]).toFixed(2))) : '';

export const fieldsOf = (activity, units) => ({
  typeId: activity.typeId,
  duration: durationText(activity.durationSec),
  distance: distanceText(activity.distanceM, units),
  day: activity.day,
  buddy: Boolean(activity.buddy),
});

// A tapped preset is no loss to leave behind.
export const holdsTypedText = ({ duration, distance }) =>
  Boolean(distance || (duration && !PRESET_MINUTES.includes(Number(duration))));

// A typed entry has no time of day. Noon keeps a past one clear of clock changes.
function instantOn(day, now) {
  if (day === localDay(now)) return localInstant(now);
  return localInstant(toDate(`${day}T12:00`));
}

function readDistanceField({ typeId, distance }, original, units) {
  if (!activityType(typeId).distance || !distance.trim()) return { distanceM: null };
  // The field shows a rounded figure, which must not replace the exact one.
  if (distance === distanceText(original.distanceM, units)) return { distanceM: original.distanceM };
  const metres = readDistance(distance, units);
  return { distanceM: metres || null, isUnclear: metres === null };
}

const besides = (activity, sameDay) => sameDay.filter(({ id }) => id !== activity.id);

export const typedMinutesWith = (activity, sameDay) =>
  typedMinutesIn([activity, ...besides(activity, sameDay)]);

// The activity that the fields describe, and their problems keyed as the server keys them.
export function readForm(fields, { original, isSaved, units, sameDay, now }) {
  const { typeId, buddy, day } = fields;
  if (original.source !== 'manual') return { activity: { ...original, typeId, buddy }, problems: {} };

  const durationSec = readDuration(fields.duration);
  const { distanceM, isUnclear } = readDistanceField(fields, original, units);
  const keepsDate = isSaved && day === original.day;
  const isDate = /^\d{4}-\d\d-\d\d$/.test(day);
  const startedAt = keepsDate ? original.startedAt : isDate && instantOn(day, now);
  const activity = { ...original, typeId, buddy, day, startedAt, durationSec, distanceM };

  const daysBack = keepsDate ? Infinity : LIMITS.typedDaysBackOffered;
  const problems = entryProblems(activity, { today: keepsDate ? day : localDay(now), daysBack });
  if (!isDate) problems.startedAt = 'Choose a date.';
  if (durationSec === null) problems.durationSec = 'Enter a length such as 45, 1:30 or 1.5h.';
  if (isUnclear) problems.distanceM = 'Enter a number, such as 5 or 2.5.';
  if (problems.durationSec) return { activity, problems };

  if (distanceM / METRES_IN.km / (durationSec / 3600) > FASTEST_KM_PER_HOUR) {
    const claim = `${formatDistance(distanceM, units)} in ${formatDuration(durationSec)}`;
    problems.distanceM ??= `${claim} is too fast to be right. Check both numbers.`;
  }
  const typedMinutes = typedMinutesWith(activity, sameDay);
  if (typedMinutes > LIMITS.typedMinutesPerDay) {
    problems.durationSec = `That makes ${formatMinutes(typedMinutes)} of typed activity, and a day has 24 hours.`;
  }
  return { activity, problems };
}

function dayTotals(activities) {
  const scores = [...scoreDay(activities).values()];
  const sum = (field) => scores.reduce((total, score) => total + score[field], 0);
  return { xp: sum('xp'), cappedMinutes: sum('cappedMinutes') };
}

// What an activity adds to its day, by the server's own rule. It can push a lower-rate one past the cap.
export function gainOf(activity, sameDay) {
  const others = besides(activity, sameDay);
  const [before, after] = [dayTotals(others), dayTotals([...others, activity])];
  return { xp: after.xp - before.xp, cappedMinutes: after.cappedMinutes - before.cappedMinutes };
}

const EDITABLE = ['typeId', 'startedAt', 'durationSec', 'distanceM', 'buddy'];

export const changesFrom = (saved, activity) =>
  Object.fromEntries(
    EDITABLE.filter((field) => (activity[field] || null) !== (saved[field] || null)).map((field) => [
      field,
      activity[field],
    ]),
  );
