// What the two sources assume of the installed health libraries.
import { readFileSync } from 'node:fs';
import { activityType } from '@wellbeing/rules/catalogue';
import { healthConnectType } from './healthConnectTypes';
import { healthKitType } from './healthKitTypes';

// Lets the real libraries load without their native halves.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => new Proxy({}, { get: () => () => {} }) },
}));
jest.mock('react-native-health-connect/src/NativeHealthConnect', () => ({}));

const healthConnect = jest.requireActual('react-native-health-connect');
const healthKit = jest.requireActual('@kingstinct/react-native-healthkit');

test.each([
  ['healthConnect', healthConnect],
  ['healthKit', healthKit],
])('every name that %s.js uses is exported by its library', (file, library) => {
  const code = readFileSync(require.resolve(`./${file}`), 'utf8');
  const names = [...code.matchAll(/library\(\)\s*\.([\w.]+)/g)].map(([, name]) => name);
  expect(names).toHaveLength(code.split('library()').length - 1);
  for (const name of names) expect(library).toHaveProperty(name);
});

// Single exercises such as SQUAT, which the library lists but Health Connect never gives a session.
const NEVER_SENT = [1, 3, 6, 7, 12, 15, 17, 18, 19, 20, 21, 22, 23, 24, 30, 40, 41, 42, 43, 49, 67, 77];

const namesWithNoType = (numbers, typeOf) =>
  Object.entries(numbers)
    .filter(([, number]) => typeof number === 'number')
    .filter(([, number]) => activityType(typeOf(number)).id === 'other-workout');

test('every Health Connect type is in the catalogue', () => {
  const vague = namesWithNoType(healthConnect.ExerciseType, healthConnectType);
  expect(vague.map(([, number]) => number)).toEqual([
    healthConnect.ExerciseType.OTHER_WORKOUT,
    ...NEVER_SENT,
  ]);
  expect(healthConnectType(healthConnect.ExerciseType.GUIDED_BREATHING)).toBe('breathing');
});

test('every HealthKit type is in the catalogue', () => {
  const vague = namesWithNoType(healthKit.WorkoutActivityType, (number) => healthKitType(number, {}));
  expect(vague.map(([name]) => name)).toEqual(['transition', 'rest', 'group', 'other']);
  expect(healthKitType(healthKit.WorkoutActivityType.handCycling, {})).toBe('handcycling');
});

test('the same number is a different sport in each store', () => {
  expect([healthConnectType(37), healthKitType(37, {})]).toEqual(['hiking', 'running']);
});

test('a type number that we do not know is "Other workout"', () => {
  expect([healthConnectType(999), healthKitType(999, {})]).toEqual(['other-workout', 'other-workout']);
});
