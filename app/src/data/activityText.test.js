// Each kind of pace, in each unit.
import { paceOf, splitUnit } from './activityText';

test.each([
  ['running', 5000, 'km', '6:00 /km'],
  ['running', 5000, 'mi', '9:39 /mi'],
  ['cycling', 12_000, 'km', '24.0 km/h'],
  ['handcycling', 12_000, 'mi', '14.9 mph'],
  ['swimming', 1500, 'km', '2:00 /100 m'],
  ['swimming', 1500, 'mi', '1:50 /100 yd'],
  ['rowing-machine', 6000, 'mi', '2:30 /500 m'],
])('half an hour of %s over %d m, in %s, reads %s', (typeId, distanceM, units, text) => {
  expect(paceOf({ typeId, durationSec: 1800, distanceM }, units).text).toBe(text);
});

test('there is no pace without a distance, or for a type that has none', () => {
  expect(paceOf({ typeId: 'running', durationSec: 1800, distanceM: null }, 'km')).toBeNull();
  expect(paceOf({ typeId: 'football', durationSec: 1800, distanceM: 4000 }, 'km')).toBeNull();
});

test('a figure is split from the unit that ends it', () => {
  expect(splitUnit('1 h 30 min')).toEqual({ figure: '1 h 30', unit: 'min' });
  expect(splitUnit('2:05 /100 m')).toEqual({ figure: '2:05', unit: '/100 m' });
});
