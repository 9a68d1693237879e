// The daily question: admins write it, everyone answers it.
import { z } from 'zod';
import { addDays } from '#rules/days';
import { LIMITS } from '#rules/limits';
import { CHOICES, QUESTION_CHARACTERS } from '#rules/questions';
import { activity } from '../activities/shapes.js';
import { day, id, idParams, instant, list, name, text } from '../http/shapes.js';
import { outcome, withProfile } from '../ledger/outcome.js';
import { dayIn } from '../time.js';
import { answer, ownAnswer, question, questionWithAnswer, saveAnswer, todaysQuestion } from './answers.js';
import { questionsBetween, removeQuestion, setQuestion } from './questions.js';

export default [
  {
    method: 'GET',
    url: '/questions/today',
    summary: "Today's question, with the caller's answer",
    response: questionWithAnswer,
    handler: todaysQuestion,
  },
  {
    method: 'POST',
    url: '/answers',
    summary: "Answer a day's question, or change the answer",
    body: z.object({
      questionId: id,
      value: z.union(
        [name, z.number().transform(String)],
        'must be a number from 1 to 5 or one of the choices',
      ),
      comment: text(LIMITS.commentCharacters).nullish(),
      answeredAt: instant.optional(),
    }),
    response: outcome.extend({ activity, answer }),
    handler: saveAnswer,
    // The answer is read here, so that it never enters a receipt.
    present: async (context, result) =>
      withProfile(context, { ...result, answer: await ownAnswer(context, context.body.questionId) }),
  },
  {
    method: 'GET',
    url: '/questions',
    summary: "Each day's question from `from` (today) on, built-in ones included",
    access: ['admin'],
    query: z.object({
      from: day.optional(),
      days: z.coerce.number().int().min(1).max(LIMITS.pageRows).default(14),
    }),
    response: list(question),
    async handler(context) {
      const { from = dayIn(context.me.orgTimezone, context.now), days } = context.query;
      return { items: await questionsBetween(context, from, addDays(from, days - 1)) };
    },
  },
  {
    method: 'POST',
    url: '/questions',
    summary: "Set a day's question, in place of any that nobody has answered",
    access: ['admin'],
    body: z.object({
      date: day,
      text: text(QUESTION_CHARACTERS),
      kind: question.shape.kind,
      options: z
        .array(name)
        .max(CHOICES.max)
        .nullish()
        .transform((options) => options ?? []),
    }),
    response: question,
    handler: setQuestion,
  },
  {
    method: 'DELETE',
    url: '/questions/:id',
    summary: 'Remove a question that nobody has answered; a built-in one takes its place',
    access: ['admin'],
    params: idParams,
    handler: removeQuestion,
  },
];
