// The routes that explain a person's own progress: day by day, and activity by activity.
import { z } from 'zod';
import { contributionOf } from '#rules/challenges/counting';
import { goalsOf } from '#rules/challenges/parts';
import { progressOf } from '#rules/challenges/progress';
import { listActivities } from '../activities/list.js';
import { activity, presentActivity } from '../activities/shapes.js';
import { page, pageQuery } from '../http/paging.js';
import { idParams, list } from '../http/shapes.js';
import { tasksOf } from '../tasks/tasks.js';
import { eachPart, perPart, verdict, verdictOn } from './counted.js';
import { joinedChallenge } from './joining.js';
import { activitiesDuring } from './totals.js';

async function additionsTo(context, row) {
  const activities = await activitiesDuring(context.db, row);
  const tasks = row.tasks > 0 ? await tasksOf(context, row.id) : [];
  // A task answered while the results are provisional belongs to the last day.
  const withinDates = (day) => [row.startsAt, day, row.endsAt].sort()[1];
  return [
    ...activities.map((each) => ({ day: each.day, ...contributionOf(row, row, each) })),
    ...tasks
      .filter(({ response }) => response)
      .map(({ response }) => ({ day: withinDates(response.day), part: 'tasks', amount: 1 })),
  ].filter(({ amount }) => amount > 0);
}

async function dayByDay(context) {
  const row = await joinedChallenge(context);
  const byDay = new Map();
  for (const { day, part, amount } of await additionsTo(context, row)) {
    if (!byDay.has(day))
      byDay.set(
        day,
        eachPart(() => 0),
      );
    byDay.get(day)[part] += amount;
  }

  const goals = goalsOf(row);
  let soFar = eachPart(() => 0);
  const items = [...byDay.keys()].sort().map((day) => {
    const added = byDay.get(day);
    soFar = eachPart((part) => soFar[part] + added[part]);
    return { day, added, progress: progressOf(goals, soFar) };
  });
  return { items };
}

async function judgedActivities(context) {
  const row = await joinedChallenge(context);
  const during = { from: row.startsAt, to: row.endsAt, ...context.query };
  return listActivities(context, during, (each) => ({
    activity: presentActivity(each),
    ...verdictOn(row, each),
  }));
}

export default [
  {
    method: 'GET',
    url: '/challenges/:id/days',
    summary:
      "Each day on which the caller added to a challenge, oldest first, with their progress at the day's end",
    params: idParams,
    response: list(z.object({ day: z.string(), added: perPart(z.int()), progress: z.int() })),
    handler: dayByDay,
  },
  {
    method: 'GET',
    url: '/challenges/:id/activities',
    summary:
      "The caller's activities during a challenge, newest first, with what each added or why it did not",
    params: idParams,
    query: z.object(pageQuery(25)),
    response: page(verdict.extend({ activity })),
    handler: judgedActivities,
  },
];
