// Tells a person what an activity did for each of their challenges, and why if it did nothing.
import { z } from 'zod';
import { contributionOf, NOT_COUNTED } from '#rules/challenges/counting';
import { PARTS } from '#rules/challenges/parts';
import { prepared } from '../database/prepared.js';
import { pillar } from '../http/shapes.js';
import { COUNTING_COLUMNS, participating, withTargets } from './rows.js';

const whyNot = {
  reason: z.enum(Object.keys(NOT_COUNTED)).nullable().describe('Why it did not count; null if it did'),
  explanation: z.string().nullable(),
};
const explained = (reason) => ({ reason, explanation: NOT_COUNTED[reason] ?? null });

export const perPart = (shape) => z.object(Object.fromEntries(PARTS.map((part) => [part, shape])));
export const eachPart = (valueOf) => Object.fromEntries(PARTS.map((part) => [part, valueOf(part)]));

export const challengeEffect = z.object({
  challengeId: z.string(),
  title: z.string(),
  progressBefore: z.int(),
  progress: z.int(),
  added: perPart(z.int()).describe('Negative after a deletion or a shortening edit'),
  ...whyNot,
});

export const effectOf = (before, after, reason = null) => ({
  challengeId: after.id,
  title: after.title,
  progressBefore: before.progress,
  progress: after.progress,
  added: eachPart((part) => after[part] - before[part]),
  ...explained(reason),
});

export const verdict = z.object({
  counted: z.boolean(),
  part: pillar,
  amount: z.int().describe('Minutes, doubled for a buddy, or journal entries'),
  ...whyNot,
});

export function verdictOn(row, activity) {
  const { part, amount, reason } = contributionOf(row, row, activity);
  return { counted: reason === null, part, amount, ...explained(reason) };
}

export const countedToward = verdict.extend({ challengeId: z.string(), title: z.string() });

// The challenges that the activity is dated in, and those that the person was in when it arrived.
const selectConcerned = prepared((db, { userId, day, receivedAt }) =>
  participating(db)
    .select(COUNTING_COLUMNS)
    .where('participations.userId', '=', userId)
    .where('participations.joined', '=', 1)
    .where((eb) =>
      eb.or([
        eb.between(day, eb.ref('challenges.startsAt'), eb.ref('challenges.endsAt')),
        eb.between(receivedAt, eb.ref('participations.joinedAt'), eb.ref('challenges.finalAt')),
      ]),
    )
    .orderBy('challenges.endsAt')
    .orderBy('challenges.id'),
);

export async function explainCounting({ db }, activity) {
  const rows = await selectConcerned(db, activity);
  return rows.map((row) => ({
    challengeId: row.id,
    title: row.title,
    ...verdictOn(withTargets(row), activity),
  }));
}
