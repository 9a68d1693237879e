// Calendar days as YYYY-MM-DD text, which sorts and compares as it reads.
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const twoDigits = (number) => String(number).padStart(2, '0');

export const dayAt = (epochMs, offsetMinutes = 0) =>
  new Date(epochMs + offsetMinutes * MINUTE_MS).toISOString().slice(0, 10);

export const addDays = (day, count) => dayAt(Date.parse(day) + count * DAY_MS);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const monthOf = (day) => day.slice(0, 7);

export const firstDayOf = (month) => `${month}-01`;

export const monthAfter = (month) => monthOf(addDays(firstDayOf(month), 31));

// An instant's day is the date written in it: the date where it happened.
export const dayOf = (instant) => instant.slice(0, 10);

export function offsetOf(instant) {
  const [, sign, hours, minutes] = /([+-])(\d\d):(\d\d)$/.exec(instant) ?? [];
  if (!sign) return 0;
  const size = Number(hours) * 60 + Number(minutes);
  return sign === '-' && size > 0 ? -size : size;
}

export function instantAt(epochMs, offsetMinutes = 0) {
  const local = new Date(epochMs + offsetMinutes * MINUTE_MS).toISOString().replace(/(\.000)?Z$/, '');
  const size = Math.abs(offsetMinutes);
  return `${local}${offsetMinutes < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

// A Date as the device that holds it sees it.
export const localInstant = (date) => instantAt(date.getTime(), -date.getTimezoneOffset());
export const localDay = (date) => dayOf(localInstant(date));
