// Decides which rows a month of the report may show, so that none gives away a small group.
import { LIMITS } from '#rules/limits';

// Whoever reads a row may be in it, and can take their own figures away.
const FEWEST_IN_A_ROW = LIMITS.smallestGroup + 1;

const FIGURES = ['people', 'participants', 'activities', 'activeMinutes'];

export const sumOf = (groups) =>
  Object.fromEntries(
    FIGURES.map((figure) => [figure, groups.reduce((sum, group) => sum + group[figure], 0)]),
  );

export const isLargeEnough = (group) => group.participants >= FEWEST_IN_A_ROW;

// `groups` covers everyone once; `team` is null for those in no team. The rows that come back also cover
// everyone once and are each large enough, so no sum or difference of them is about fewer people.
export function showableRows(groups) {
  if (!isLargeEnough(sumOf(groups))) return [];
  const standsAlone = (group) => group.team !== null && isLargeEnough(group);
  const named = groups.filter(standsAlone).sort((a, b) => b.participants - a.participants);
  const others = groups.filter((group) => !standsAlone(group));

  // One more team is always enough to hide a remainder that is too small.
  if (others.length > 0 && !isLargeEnough(sumOf(others))) others.push(named.pop());

  named.sort((a, b) => a.team.localeCompare(b.team));
  return others.length > 0 ? [...named, { team: null, ...sumOf(others) }] : named;
}
