// The clock, and all arithmetic in named time zones, which only the server can do reliably.
import { LRUCache } from 'lru-cache';
import { addDays, dayAt, instantAt, MINUTE_MS, offsetOf } from '#rules/days';

export const systemClock = { now: () => Date.now() };

// A clock that stands still until it is moved, for seeding the demo and for tests.
export function settableClock(start) {
  let time = new Date(start).getTime();
  return {
    now: () => time,
    set: (instant) => void (time = new Date(instant).getTime()),
    advance: (ms) => void (time += ms),
  };
}

const offsetFormats = new LRUCache({
  max: 600,
  memoMethod: (timeZone) => new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }),
});

export function isTimeZone(name) {
  try {
    return Boolean(offsetFormats.memo(name));
  } catch {
    return false;
  }
}

// Clocks only ever change on a quarter of an hour, so one look-up serves the whole quarter.
const QUARTER_MS = 15 * MINUTE_MS;
const offsets = new LRUCache({ max: 5000 });

function offsetIn(zone, epochMs) {
  const key = `${zone} ${Math.floor(epochMs / QUARTER_MS)}`;
  if (!offsets.has(key)) offsets.set(key, offsetOf(offsetFormats.memo(zone).format(epochMs)));
  return offsets.get(key);
}

export const dayIn = (zone, epochMs) => dayAt(epochMs, offsetIn(zone, epochMs));

export const instantIn = (zone, epochMs) => instantAt(epochMs, offsetIn(zone, epochMs));

export function startOfDayIn(zone, day) {
  const utcMidnight = Date.parse(day);
  const withOffsetAt = (epochMs) => utcMidnight - offsetIn(zone, epochMs) * MINUTE_MS;
  // Around a clock change the two guesses differ, and only one may fall on the day.
  const first = withOffsetAt(utcMidnight);
  const second = withOffsetAt(first);
  const earlier = Math.min(first, second);
  return dayIn(zone, earlier) === day ? earlier : Math.max(first, second);
}

export const endOfDayIn = (zone, day) => startOfDayIn(zone, addDays(day, 1));

export const instantOrNull = (epochMs) => (epochMs === null ? null : instantAt(epochMs));
