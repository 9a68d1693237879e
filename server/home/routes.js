// Everything that the Home screen shows, in one request.
import { z } from 'zod';
import { addDays } from '#rules/days';
import { LIMITS } from '#rules/limits';
import { profile, readProfile } from '../account/profile.js';
import { listActivities } from '../activities/list.js';
import { activity } from '../activities/shapes.js';
import { badge, unseenBadges } from '../badges/unlocked.js';
import { activeChallenges, homeChallenge } from '../challenges/home.js';
import { currentGoal, goalProgress } from '../goal/progress.js';
import { findStanding } from '../ledger/standings.js';
import { questionWithAnswer, todaysQuestion } from '../questions/answers.js';
import { dayIn } from '../time.js';

async function readHome(context) {
  context.standing = await findStanding(context.db, context.me.id);
  const yesterday = addDays(dayIn(context.me.timezone, context.now), -1);
  const [me, question, goal, challenges, recent] = await Promise.all([
    readProfile(context),
    todaysQuestion(context),
    currentGoal(context),
    activeChallenges(context),
    listActivities(context, { from: yesterday, limit: LIMITS.pageRows }),
  ]);
  return { me, question, goal, challenges, newBadges: unseenBadges(context), recentActivities: recent.items };
}

export default [
  {
    method: 'GET',
    url: '/home',
    summary: 'Everything that the Home screen shows',
    response: z.object({
      me: profile,
      question: questionWithAnswer,
      goal: goalProgress.nullable(),
      challenges: z.array(homeChallenge),
      newBadges: z.array(badge),
      recentActivities: z
        .array(activity)
        .describe("Today's and yesterday's, for working out the cap offline"),
    }),
    handler: readHome,
  },
];
