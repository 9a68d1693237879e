// How dates, durations, distances and counts are written. A date may be a day, an instant, epoch ms or a Date.
import { formatNumber, plural } from '@wellbeing/rules/counts';
import { daysBetween, localDay, twoDigits } from '@wellbeing/rules/days';
import { METRES_IN } from '@wellbeing/rules/entry';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export { formatNumber, plural };

const NEARBY_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

// A bare day is midnight on this device, where `new Date` would take it as UTC.
export const toDate = (value) => (typeof value === 'string' ? parseISO(value) : new Date(value));

export const formatDate = (value, pattern = 'd MMM yyyy') => format(toDate(value), pattern);

export const formatTime = (value) => formatDate(value, 'HH:mm');

export const formatMonth = (month) => formatDate(month, 'MMMM yyyy');

const nearbyName = (value) => NEARBY_DAYS[daysBetween(localDay(new Date()), localDay(toDate(value)))];

export function formatDay(value) {
  const isThisYear = toDate(value).getFullYear() === new Date().getFullYear();
  return nearbyName(value) ?? formatDate(value, isThisYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

// For the middle of a sentence: "today at 09:30".
export const formatMoment = (value) =>
  `${nearbyName(value)?.toLowerCase() ?? formatDay(value)} at ${formatTime(value)}`;

export const formatDayRange = (from, to) => `${formatDate(from, 'd MMM')} – ${formatDate(to)}`;

export function formatMinutes(total) {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${formatNumber(hours)} h` : `${formatNumber(hours)} h ${minutes} min`;
}

export const formatDuration = (seconds) => formatMinutes(Math.floor(seconds / 60));

export function formatClock(seconds) {
  const whole = Math.floor(seconds);
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`;
}

export const formatDistance = (metres, units) => `${(metres / METRES_IN[units]).toFixed(2)} ${units}`;

export function formatPace(seconds, metres, units) {
  const pace = metres > 0 ? formatClock(Math.round((seconds * METRES_IN[units]) / metres)) : '–';
  return `${pace} /${units}`;
}

export function formatSpeed(seconds, metres, units) {
  const speed = seconds > 0 ? (metres / METRES_IN[units] / (seconds / 3600)).toFixed(1) : '–';
  return `${speed} ${units === 'mi' ? 'mph' : 'km/h'}`;
}
