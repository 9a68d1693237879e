// How leaderboard rows are put into words. A row with `members` is a team's.
import { goalsOf, unitOf } from '@wellbeing/rules/challenges/parts';
import { progressOf } from '@wellbeing/rules/challenges/progress';
import { joinFacts } from '../../data/activityText';
import { formatNumber, plural } from '../../data/format';

const ENDINGS = { 1: 'st', 2: 'nd', 3: 'rd' };

export function ordinal(rank) {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return `${formatNumber(rank)}${(!isTeen && ENDINGS[rank % 10]) || 'th'}`;
}

export const isTeam = (row) => row.members !== undefined;

export const ownMark = (row) => (isTeam(row) ? 'your team' : 'you');

// Until somebody does something, everybody is first, which says nothing.
export const hasPlace = ({ rank, progress, activeDays }) =>
  rank > 1 || (rank === 1 && progress + activeDays > 0);

export const PODIUM_PLACES = 3;

// A podium of people who have done nothing yet, or of three among many in first place, would praise the alphabet.
export const hasPodium = (rows) =>
  rows.length >= PODIUM_PLACES &&
  rows.slice(0, PODIUM_PLACES).every((row) => row.rank && row.progress > 0) &&
  rows[PODIUM_PLACES]?.rank !== 1;

export const peopleText = (count) => plural(count, 'person', 'people');

export const activeDaysText = (days) => plural(days, 'active day');

// A person's team tells apart two people of one name.
export function captionOf(row) {
  if (!isTeam(row)) return row.teamName;
  return joinFacts(peopleText(row.members), row.needs > 0 && `needs ${row.needs} more to be ranked`);
}

export const spokenRow = (row, isOwn, caption = captionOf(row)) =>
  [
    hasPlace(row) ? ordinal(row.rank) : 'Unranked',
    row.name,
    isOwn && ownMark(row),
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

// The least of one unfinished part that would take the person past the next place up, if any would.
export function overtakingText(challenge, { progress, gap }) {
  if (!gap) return null;
  const goals = goalsOf(challenge);
  const { done, left } = challenge.mine;
  const passes = (part, more) =>
    progressOf(goals, { ...done, [part]: done[part] + more }) > progress + gap.progress;

  const part = left.find((each) => passes(each.part, each.amount))?.part;
  if (!part) return null;
  let more = 1;
  while (!passes(part, more)) more += 1;
  const outcome = gap.rank === 1 ? 'in the lead' : `ahead of ${ordinal(gap.rank)} place`;
  return `${formatNumber(more)} more ${unitOf(part, more)} would put you ${outcome}.`;
}
