// Adds up the replies to one sync's batches into a single line.
import { formatNumber, plural } from '../../data/format';

export const EMPTY_TALLY = { imported: 0, updated: 0, xp: 0 };

export function addReply(tally, { results, earned }) {
  const count = (wanted) => results.filter(({ outcome }) => outcome === wanted).length;
  return {
    imported: tally.imported + count('imported'),
    updated: tally.updated + count('updated'),
    xp: tally.xp + earned.xp,
  };
}

// Empty when nothing changed.
export const summaryOf = ({ imported, updated, xp }) =>
  [
    imported > 0 && plural(imported, 'workout'),
    updated > 0 && `${imported > 0 ? formatNumber(updated) : plural(updated, 'workout')} updated`,
    xp !== 0 && `${xp > 0 ? '+' : '−'}${formatNumber(Math.abs(xp))} XP`,
  ]
    .filter(Boolean)
    .join(', ');
