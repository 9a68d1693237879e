// The six ladders of badges. Which are earned, and when, follows from a person's history alone.
import { plural } from './counts.js';
import { extendStreak, NO_STREAK } from './streak.js';
import { levelOf } from './xp.js';

// `measure` reads all-time totals. `tiers` gives each badge's name and threshold, lowest first.
export const LADDERS = {
  body: {
    measure: (totals) => totals.bodyMinutes,
    describe: (count) => plural(count, 'active minute'),
    tiers: {
      'Warmed Up': 60,
      'On the Move': 300,
      'Full Swing': 1000,
      Powerhouse: 3000,
      Tireless: 10_000,
      'Force of Nature': 25_000,
    },
  },
  mind: {
    measure: (totals) => totals.mindMinutes,
    describe: (count) => plural(count, 'mindful minute'),
    tiers: {
      'Deep Breath': 5,
      'Quiet Hour': 60,
      'Clear Head': 300,
      'Still Water': 1000,
      'Open Sky': 3000,
      Unshakeable: 10_000,
    },
  },
  spirit: {
    measure: (totals) => totals.spiritEntries,
    describe: (count) => plural(count, 'journal entry', 'journal entries'),
    tiers: {
      'First Page': 1,
      'Small Joys': 7,
      'Silver Linings': 30,
      'Full Heart': 100,
      Storyteller: 200,
      'A Year in Words': 365,
    },
  },
  level: {
    measure: (totals) => levelOf(totals.xp),
    describe: (level) => `Level ${level}`,
    tiers: { Seedling: 3, Sprout: 5, Sapling: 10, 'In Bloom': 15, Evergreen: 25, 'Old Oak': 40 },
  },
  streak: {
    measure: (totals) => totals.longestStreak,
    describe: (count) => `${plural(count, 'day')} in a row`,
    tiers: { Spark: 3, Kindling: 7, Campfire: 14, Bonfire: 30, Beacon: 100, 'Eternal Flame': 365 },
  },
  learning: {
    measure: (totals) => totals.answers + totals.taskAnswers,
    describe: (count) => `${plural(count, 'question')} answered`,
    tiers: { Curious: 3, Enquirer: 10, Explorer: 30, Scholar: 100, Philosopher: 250, Sage: 500 },
  },
};

// Ids are stored once a badge has been shown, so a new tier goes at the top of its ladder.
export const BADGES = Object.entries(LADDERS).flatMap(([ladder, { tiers, describe }]) =>
  Object.entries(tiers).map(([name, threshold], index) => ({
    id: `${ladder}-${index + 1}`,
    ladder,
    tier: index + 1,
    threshold,
    name,
    description: describe(threshold),
  })),
);

export const isEarned = ({ ladder, threshold }, totals) => LADDERS[ladder].measure(totals) >= threshold;

const CLIMBS = Object.entries(LADDERS).map(([id, { measure }]) => ({
  measure,
  badges: BADGES.filter(({ ladder }) => ladder === id),
}));

// Maps the id of each earned badge to the day on which history reached it. `history` is in date order and
// holds each active day's totals, and a `{ day, taskAnswers }` for each day with some, which is not activity.
export function earnedDays(history) {
  const totals = {
    xp: 0,
    bodyMinutes: 0,
    mindMinutes: 0,
    spiritEntries: 0,
    answers: 0,
    taskAnswers: 0,
    longestStreak: 0,
  };
  const climbs = CLIMBS.map(({ measure, badges }) => ({ measure, ahead: [...badges] }));
  const days = new Map();
  let streak = NO_STREAK;

  for (const entry of history) {
    if (entry.taskAnswers) {
      totals.taskAnswers += entry.taskAnswers;
    } else {
      streak = extendStreak(streak, entry.day);
      totals.longestStreak = streak.longestStreak;
      totals.xp += entry.xp;
      totals.bodyMinutes += entry.bodyMinutes;
      totals.mindMinutes += entry.mindMinutes;
      totals.spiritEntries += entry.spiritEntries;
      totals.answers += entry.answers;
    }
    for (const { measure, ahead } of climbs) {
      while (ahead.length > 0 && measure(totals) >= ahead[0].threshold) days.set(ahead.shift().id, entry.day);
    }
  }
  return days;
}
