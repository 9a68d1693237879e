// Where a challenge is in its life, what is left of it, and whether a person is keeping pace.
import { daysBetween } from '../days.js';
import { partsIn, unitOf } from './parts.js';
import { FINISHED, progressOf } from './progress.js';

// Long enough for a late watch or an offline phone to catch up.
export const PROVISIONAL_HOURS = 72;

export const PHASES = ['draft', 'upcoming', 'running', 'provisional', 'final'];

export function phaseOf({ status, startsAt, endsAt, finalAt }, today, now) {
  if (status === 'draft') return 'draft';
  if (status === 'ended' || now >= finalAt) return 'final';
  if (today > endsAt) return 'provisional';
  return today < startsAt ? 'upcoming' : 'running';
}

export const hasEnded = (phase) => phase === 'provisional' || phase === 'final';

export const lengthInDays = ({ startsAt, endsAt }) => daysBetween(startsAt, endsAt) + 1;

const later = (a, b) => (a > b ? a : b);

// Today is one of them.
export const daysLeft = ({ startsAt, endsAt }, today) =>
  Math.max(0, lengthInDays({ startsAt: later(startsAt, today), endsAt }));

// Each unfinished part, in words such as "35 more Body minutes", with the daily amount that would finish it.
export function whatIsLeft(goals, done, days) {
  return partsIn(goals)
    .filter((part) => done[part] < goals[part])
    .map((part) => {
      const amount = goals[part] - done[part];
      const perDay = days > 0 ? Math.ceil(amount / days) : null;
      return { part, amount, perDay, text: `${amount} more ${unitOf(part, amount)}` };
    });
}

export const PACES = ['not_started', 'on_pace', 'behind', 'finished', 'over'];

// An even pace runs from the person's own first day, and today is not held against them until it ends.
export function paceOf({ startsAt, endsAt }, { goals, done, joinedDay }, today) {
  const progress = progressOf(goals, done);
  if (progress === FINISHED) return 'finished';
  if (today < startsAt) return 'not_started';
  if (today > endsAt) return 'over';
  const firstDay = later(startsAt, joinedDay);
  const expected = (FINISHED * daysBetween(firstDay, today)) / lengthInDays({ startsAt: firstDay, endsAt });
  return progress < Math.floor(expected) ? 'behind' : 'on_pace';
}
