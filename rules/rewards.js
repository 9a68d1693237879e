// Rewards, the steps of a redemption and the company goal, for the forms and the server.
import { LIMITS } from './limits.js';

const MOST_POINTS = 1_000_000;
const MOST_STOCK = 1_000_000;
const HIGHEST_TARGET = 1_000_000_000;

// What an admin may turn a redemption into, from each status.
export const NEXT_STATUSES = {
  pending: ['approved', 'fulfilled', 'rejected'],
  approved: ['fulfilled', 'rejected'],
  fulfilled: [],
  rejected: [],
};

// Each metric, and the total that it adds up.
export const GOAL_METRICS = { activeMinutes: 'bodyMinutes', activities: 'activities' };

const isBetween = (value, least, most) => Number.isInteger(value) && value >= least && value <= most;
const range = (least, most) => `a whole number from ${least} to ${most.toLocaleString('en')}`;

// A field that is left out is not judged, so that an edit can send only what changed.
export function rewardProblems({ title, cost, stock }) {
  const problems = {};
  if (title?.trim() === '') problems.title = 'Give the reward a title.';
  if (title?.trim().length > LIMITS.nameCharacters) {
    problems.title = `Keep the title to ${LIMITS.nameCharacters} characters.`;
  }
  if (cost !== undefined && !isBetween(cost, 1, MOST_POINTS)) {
    problems.cost = `The cost must be ${range(1, MOST_POINTS)}.`;
  }
  if (!isBetween(stock ?? 0, 0, MOST_STOCK)) {
    problems.stock = `The stock must be ${range(0, MOST_STOCK)}, or empty for no limit.`;
  }
  return problems;
}

export function goalProblems({ metric, target }) {
  const problems = {};
  if (!Object.hasOwn(GOAL_METRICS, metric)) problems.metric = 'Choose active minutes or activities.';
  if (!isBetween(target, 1, HIGHEST_TARGET))
    problems.target = `The target must be ${range(1, HIGHEST_TARGET)}.`;
  return problems;
}

// The error code for why a reward can't be redeemed, or null when it can.
export function obstacleTo({ cost, stock }, points) {
  if (stock === 0) return 'out_of_stock';
  return points < cost ? 'insufficient_points' : null;
}
