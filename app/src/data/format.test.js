// How dates, durations and distances are written.
import {
  formatClock,
  formatDate,
  formatDay,
  formatDistance,
  formatDuration,
  formatMoment,
  formatMonth,
  formatPace,
  formatSpeed,
  plural,
  toDate,
} from './format';

describe('days', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 6, 0, 30) }));
  afterEach(() => jest.useRealTimers());

  test('a bare day is midnight on the device', () => {
    expect(toDate('2027-01-06')).toEqual(new Date(2027, 0, 6));
    expect(formatDate('2027-01-06')).toBe('6 Jan 2027');
    expect(formatMonth('2027-01')).toBe('January 2027');
  });

  test.each([
    ['2027-01-06', 'Today'],
    ['2027-01-05', 'Yesterday'],
    ['2027-01-07', 'Tomorrow'],
    ['2027-01-04', 'Mon 4 Jan'],
    ['2026-12-31', 'Thu 31 Dec 2026'],
  ])('%s is "%s"', (day, name) => expect(formatDay(day)).toBe(name));

  test('a moment an hour ago can be yesterday', () => {
    expect(formatMoment(new Date(2027, 0, 5, 23, 30).getTime())).toBe('yesterday at 23:30');
  });
});

test('durations round down to the minutes that earn XP', () => {
  expect([119, 3600, 5430].map(formatDuration)).toEqual(['1 min', '1 h', '1 h 30 min']);
  expect([5, 605.9, 3661].map(formatClock)).toEqual(['0:05', '10:05', '1:01:01']);
});

test("distance, pace and speed follow the person's units", () => {
  expect(formatDistance(5000, 'km')).toBe('5.00 km');
  expect(formatDistance(5000, 'mi')).toBe('3.11 mi');
  expect(formatPace(1500, 5000, 'mi')).toBe('8:03 /mi');
  expect(formatSpeed(3600, 20000, 'mi')).toBe('12.4 mph');
});

test('pace never shows 60 seconds, or a division by nothing', () => {
  expect(formatPace(359.8, 1000, 'km')).toBe('6:00 /km');
  expect(formatPace(10, 0, 'km')).toBe('– /km');
  expect(formatSpeed(0, 10, 'km')).toBe('– km/h');
});

test('counts are grouped and agree with their noun', () => {
  expect([0, 1, 1200].map((count) => plural(count, 'point'))).toEqual([
    '0 points',
    '1 point',
    '1,200 points',
  ]);
});
