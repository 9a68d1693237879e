// Answers to the daily question. A day's answer is also a Mind activity with the same id.
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { addDays, DAY_MS, dayOf, HOUR_MS, instantAt, MINUTE_MS } from '#rules/days';
import { LIMITS } from '#rules/limits';
import { answerProblems } from '#rules/questions';
import { saveActivityRow, unchanged } from '../activities/log.js';
import { prepared, takeInserted } from '../database/prepared.js';
import { refusal, refuseProblems } from '../errors.js';
import { findActivity, newActivityRow, ofType, startingAt } from '../ledger/activityRows.js';
import { dayIn, endOfDayIn, instantIn } from '../time.js';
import { findStored, holdQuestion, questionsBetween } from './questions.js';

export const question = z.object({
  id: z.string(),
  orgId: z.string(),
  date: z.string(),
  text: z.string(),
  kind: z.enum(['scale', 'choice']),
  options: z.array(z.string()),
  builtIn: z.boolean(),
});

export const answer = z.object({
  id: z.string(),
  questionId: z.string(),
  userId: z.string(),
  value: z.string(),
  comment: z.string().nullable(),
  answeredAt: z.string(),
});

export const questionWithAnswer = question.extend({ answer: answer.nullable() });

// From then on, answers still earn XP but never reach an average.
export const closesAt = (orgTimezone, date) => endOfDayIn(orgTimezone, date) + DAY_MS;

const selectAnswer = prepared((db, { questionId, userId }) =>
  db.selectFrom('answers').selectAll().where('questionId', '=', questionId).where('userId', '=', userId),
);

export async function ownAnswer({ db, me }, questionId) {
  const row = await selectAnswer.first(db, { questionId, userId: me.id });
  return row ? { ...row, answeredAt: instantAt(row.answeredAt) } : null;
}

export async function todaysQuestion(context) {
  const today = dayIn(context.me.timezone, context.now);
  const [asked] = await questionsBetween(context, today, today);
  return { answer: await ownAnswer(context, asked.id), ...asked };
}

const questionGone = () => refusal('not_found', 'That question has closed or been replaced.');

async function findAnswerable(context, id) {
  const { me, now } = context;
  const today = dayIn(me.timezone, now);
  const recent = await questionsBetween(
    context,
    addDays(today, -LIMITS.lateAnswerHours / 24 - 1),
    addDays(today, 1),
  );
  const asked = recent.find((candidate) => candidate.id === id);
  if (asked && now <= endOfDayIn(me.timezone, asked.date) + LIMITS.lateAnswerHours * HOUR_MS) return asked;
  if (asked || (await findStored(context, id))) throw refusal('question_closed');
  throw questionGone();
}

// The answer's instant, written so that its date is the question's.
function instantOnItsDay({ me, now, body }, asked) {
  const time = body.answeredAt ? Date.parse(body.answeredAt) : now;
  if (time > now + LIMITS.clockAheadMinutes * MINUTE_MS) {
    refuseProblems({ answeredAt: "answeredAt is in the future. Check the phone's clock." });
  }
  const instant = [instantIn(me.timezone, time), body.answeredAt].find(
    (given) => given && dayOf(given) === asked.date,
  );
  if (!instant) throw refusal('question_closed', 'A question can be answered only on its own day.');
  return instant;
}

async function storeAnswer({ db, me, now, body }, asked, { id, answeredAt }) {
  const isOpen = now < closesAt(me.orgTimezone, asked.date);
  const score = isOpen && asked.kind === 'scale' ? Number(body.value) : null;
  const editable = ['value', 'comment', 'answeredAt', ...(isOpen ? ['score'] : [])];
  await db
    .insertInto('answers')
    .values({
      questionId: asked.id,
      userId: me.id,
      id,
      teamId: me.teamId,
      value: body.value,
      comment: body.comment || null,
      score,
      answeredAt,
    })
    .onConflict((conflict) =>
      conflict
        .columns(['questionId', 'userId'])
        .doUpdateSet(takeInserted(editable))
        // An older answer from a phone that was offline must not replace a newer one.
        .whereRef('answers.answeredAt', '<=', 'excluded.answeredAt'),
    )
    .execute();
}

export async function saveAnswer(context) {
  const asked = await findAnswerable(context, context.body.questionId);
  refuseProblems(answerProblems(asked, context.body));
  const start = startingAt(instantOnItsDay(context, asked));
  const earlier = await ownAnswer(context, asked.id);
  const id = earlier?.id ?? randomUUID();

  if (!(await holdQuestion(context.db, asked))) throw questionGone();
  await storeAnswer(context, asked, { id, answeredAt: start.startedAt });
  if (earlier) return unchanged(await findActivity(context, id));
  return saveActivityRow(
    context,
    newActivityRow(context, { id, source: 'app', ...ofType('daily-question'), ...start }),
  );
}
