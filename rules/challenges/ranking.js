// How people and teams are ranked.
const SMALLEST_RANKED_TEAM = 3;

export const RANKING_RULES = {
  individual:
    'People are ranked by progress, then by active days. Those level on both share a place. ' +
    'Log anything that counts toward a target, full or not, and that day is active. Tasks alone do not make it so.',
  team:
    'Teams are ranked by the mean progress of everyone in them who is on the board, then by mean active days. ' +
    `A team needs ${SMALLEST_RANKED_TEAM} people on the board to be ranked. ` +
    'You count for the team that you were in at the start, or when you joined if that was later.',
};

// Negative when `a` is ahead, and 0 when the two share a place.
export const byScore = (a, b) => b.progress - a.progress || b.activeDays - a.activeDays;

// What separates a row from the place above it. Active days matter only between equal percentages.
export function gapBetween(row, ahead) {
  const difference = (field) => Math.round((ahead[field] - row[field]) * 10) / 10;
  const progress = difference('progress');
  return { rank: ahead.rank, progress, activeDays: progress === 0 ? difference('activeDays') : 0 };
}

const meanToOneDecimal = (sum, count) => Math.floor((sum * 10) / count) / 10;

// Mean active days are compared exactly, by cross-multiplying, and rounded only for show.
const byTeamScore = (a, b) =>
  b.progress - a.progress || b.activeDaysSum * a.members - a.activeDaysSum * b.members;

// Takes `{ members, progressSum, activeDaysSum }` for each team; teams that are level keep their order.
// Teams too small to rank come last, with a null rank and the number of people that they still need.
export function rankTeams(teams) {
  const scored = teams
    .map((team) => ({
      ...team,
      progress: meanToOneDecimal(team.progressSum, team.members),
      activeDays: meanToOneDecimal(team.activeDaysSum, team.members),
      needs: Math.max(0, SMALLEST_RANKED_TEAM - team.members),
      rank: null,
    }))
    .sort((a, b) => a.needs - b.needs || byTeamScore(a, b));

  scored.forEach((team, index) => {
    if (team.needs > 0) return;
    const above = scored[index - 1];
    team.rank = above && byTeamScore(above, team) === 0 ? above.rank : index + 1;
  });
  return scored;
}
