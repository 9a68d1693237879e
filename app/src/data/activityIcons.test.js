// The catalogue and its icons stay in step.
import { ACTIVITY_TYPES, CATEGORIES } from '@wellbeing/rules/catalogue';
import { iconOf } from './activityIcons';
import * as catalogueIcons from './catalogueIcons';

const entries = [...ACTIVITY_TYPES, ...CATEGORIES];

test('every type and category has an icon', () => {
  expect(entries.filter((entry) => !iconOf(entry))).toEqual([]);
});

test('no icon is bundled that the catalogue does not use', () => {
  const used = new Set(entries.map(iconOf));
  expect(Object.entries(catalogueIcons).filter(([, icon]) => !used.has(icon))).toEqual([]);
});
