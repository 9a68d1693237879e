// Which badges a person holds follows from their standing, so these need no query. Only their showing is stored:
// a badge is `celebrated` once it has been announced, and `seen` once it need not wait on Home any more.
import { z } from 'zod';
import { BADGES, isEarned, LADDERS } from '#rules/badges';

export const badge = z.object({
  id: z.string(),
  ladder: z.enum(Object.keys(LADDERS)),
  tier: z.int(),
  threshold: z.int(),
  name: z.string(),
  description: z.string(),
});

export const showingsOf = (standing) => ({
  celebrated: JSON.parse(standing.badgesCelebrated),
  seen: JSON.parse(standing.badgesSeen),
});

export function unseenBadges({ standing }) {
  const { seen } = showingsOf(standing);
  return BADGES.filter((each) => isEarned(each, standing) && !seen.includes(each.id));
}

// One that was withdrawn and is earned again has had its moment.
export const badgesUnlocked = (before, after) =>
  BADGES.filter(
    (each) =>
      isEarned(each, after) && !isEarned(each, before) && !showingsOf(after).celebrated.includes(each.id),
  );
