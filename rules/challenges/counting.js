// Which activities count toward a challenge, for how much, and why the others do not.
import { minutesOf } from '../xp.js';
import { PILLAR_TARGETS } from './parts.js';

const BUDDY_FACTOR = 2;

export const NOT_COUNTED = {
  before_start: 'It is dated before the challenge starts.',
  after_end: 'It is dated after the challenge ended.',
  no_target: 'This challenge has no target for this kind of activity.',
  before_joining: 'It is from before you joined.',
  no_minutes: 'It has no whole minute to add.',
  too_late: 'It arrived after the results became final.',
};

// A recording knows when it began. Anything else has only a date, so its arrival decides on the day of joining.
function followsJoin(activity, { joinedAt, joinedDay, arrivalsAtJoin }) {
  if (activity.source === 'gps' || activity.source === 'health') return activity.startedAt >= joinedAt;
  return activity.day >= joinedDay && activity.arrival > arrivalsAtJoin;
}

function amountOf(activity) {
  if (activity.pillar === 'spirit') return 1;
  return minutesOf(activity) * (activity.pillar === 'body' && activity.buddy ? BUDDY_FACTOR : 1);
}

function reasonAgainst(challenge, participation, activity) {
  if (activity.day < challenge.startsAt) return 'before_start';
  if (activity.day > challenge.endsAt) return 'after_end';
  if (!challenge.targets[PILLAR_TARGETS[activity.pillar]]) return 'no_target';
  if (!followsJoin(activity, participation)) return 'before_joining';
  if (amountOf(activity) === 0) return 'no_minutes';
  if (activity.receivedAt >= challenge.finalAt) return 'too_late';
  return null;
}

// Instants are epoch milliseconds. `reason` is a key of NOT_COUNTED, or null when the activity counts.
export function contributionOf(challenge, participation, activity) {
  const reason = reasonAgainst(challenge, participation, activity);
  return { part: activity.pillar, amount: reason ? 0 : amountOf(activity), reason };
}

// Any activity that feeds a target makes its day active, even once that target is full.
export function tally(challenge, participation, activities) {
  const totals = { body: 0, mind: 0, spirit: 0 };
  const days = new Set();
  for (const activity of activities) {
    const { part, amount } = contributionOf(challenge, participation, activity);
    totals[part] += amount;
    if (amount > 0) days.add(activity.day);
  }
  return { ...totals, activeDays: days.size };
}
