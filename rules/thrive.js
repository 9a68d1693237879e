// What a Thrive session may hold, for its forms and the server.
import { addDays } from './days.js';
import { LIMITS } from './limits.js';

export const THRIVE_LIMITS = { items: 50, itemCharacters: 500, noteCharacters: 20_000, daysAhead: 365 };

// A recent day is allowed, so that a talk that has already happened can be written up.
export const schedulableDays = (today) => ({
  min: addDays(today, -LIMITS.typedDaysBackOffered),
  max: addDays(today, THRIVE_LIMITS.daysAhead),
});

export function scheduleProblems(day, today) {
  const { min, max } = schedulableDays(today);
  if (day >= min && day <= max) return {};
  return {
    scheduledAt: `Choose a date between ${LIMITS.typedDaysBackOffered} days ago and a year from now.`,
  };
}

// Lists change an item at a time, so two people's changes never collide.
export const changedList = (items, { add = [], remove = [] }) => [
  ...new Set([...items.filter((item) => !remove.includes(item)), ...add]),
];

// `was` is the saved text from which the edit began.
export const wouldOverwrite = ({ text, was }, saved) => was !== saved && text.trim() !== saved;

// Both versions of a note in one, without repeating the lines that they both begin with.
export function joinNotes(theirs, mine) {
  const [theirLines, myLines] = [theirs.split('\n'), mine.split('\n')];
  const firstOwn = myLines.findIndex((line, index) => line !== theirLines[index]);
  return firstOwn < 0 ? theirs : [theirs, ...myLines.slice(firstOwn)].join('\n').trim();
}
