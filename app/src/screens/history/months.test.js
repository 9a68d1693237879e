// Month arithmetic across short months and year ends.
import { monthAfter } from '@wellbeing/rules/days';
import { lastDayOf, monthBefore, weeksOf } from './months';

test('months step over a year end and a leap day', () => {
  expect([monthAfter('2026-12'), monthAfter('2027-01'), monthAfter('2027-02')]).toEqual([
    '2027-01',
    '2027-02',
    '2027-03',
  ]);
  expect(monthBefore('2027-01')).toBe('2026-12');
  expect([lastDayOf('2027-02'), lastDayOf('2028-02')]).toEqual(['2027-02-28', '2028-02-29']);
});

test('a calendar has four to six weeks, from Monday', () => {
  expect(weeksOf('2027-02')).toHaveLength(4);
  const august = weeksOf('2027-08');
  expect(august).toHaveLength(6);
  expect(august[0]).toEqual([null, null, null, null, null, null, '2027-08-01']);
  expect(august.flat().filter(Boolean)).toHaveLength(31);
});
