// What a set of scored activities adds up to.
import { minutesOf } from './xp.js';

// `activities` counts everything but answers.
export const TOTALS = [
  'xp',
  'bodyMinutes',
  'mindMinutes',
  'spiritEntries',
  'answers',
  'activities',
  'bodyActivities',
];

function totalsFrom(valueOf) {
  const totals = {};
  for (const name of TOTALS) totals[name] = valueOf(name);
  return totals;
}

export const NO_TOTALS = totalsFrom(() => 0);
export const addTotals = (a, b) => totalsFrom((name) => a[name] + b[name]);
export const subtractTotals = (a, b) => totalsFrom((name) => a[name] - b[name]);

export function totalsOf(activities) {
  const totals = { ...NO_TOTALS };
  for (const activity of activities) {
    totals.xp += activity.xp;
    totals[activity.typeId === 'daily-question' ? 'answers' : 'activities'] += 1;
    if (activity.pillar === 'spirit') totals.spiritEntries += 1;
    if (activity.pillar === 'mind') totals.mindMinutes += minutesOf(activity);
    if (activity.pillar === 'body') {
      totals.bodyMinutes += minutesOf(activity);
      totals.bodyActivities += 1;
    }
  }
  return totals;
}
