// How leaderboard rows are put into words. A row with `members` is a team's.
import { joinFacts } from '../../data/activityText';
import { formatNumber, plural } from '../../data/format';

const ENDINGS = { 1: 'st', 2: 'nd', 3: 'rd' };

export function ordinal(rank) {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return `${formatNumber(rank)}${(!isTeen && ENDINGS[rank % 10]) || 'th'}`;
}

export const isTeam = (row) => row.members !== undefined;

export const peopleText = (count) => plural(count, 'person', 'people');

export const activeDaysText = (days) => plural(days, 'active day');

// A person's team tells apart two people of one name.
export function captionOf(row) {
  if (!isTeam(row)) return row.teamName;
  return joinFacts(peopleText(row.members), row.needs > 0 && `needs ${row.needs} more to be ranked`);
}

export const spokenRow = (row, isOwn, caption = captionOf(row)) =>
  [
    row.rank ? ordinal(row.rank) : 'Unranked',
    row.name,
    isOwn && (isTeam(row) ? 'your team' : 'you'),
    caption,
    `${row.progress}%`,
    activeDaysText(row.activeDays),
  ]
    .filter(Boolean)
    .join(', ');

export function gapText({ rank, gap, progress, needs }) {
  if (!rank) return `Needs ${needs} more to be ranked`;
  if (!gap) return progress > 0 ? 'Nobody is ahead' : 'Level with everyone';
  if (gap.progress > 0) return `${gap.progress}% behind ${ordinal(gap.rank)}`;
  // Teams' mean active days can differ by less than the tenth that is shown.
  const days = gap.activeDays > 0 ? activeDaysText(gap.activeDays) : 'Just';
  return `${days} behind ${ordinal(gap.rank)}`;
}
