// Answers to a challenge's tasks.
import { z } from 'zod';
import { LIMITS } from '#rules/limits';
import { MANAGING_ROLES } from '#rules/roles';
import { page, pageQuery } from '../http/paging.js';
import { id, idParams, text } from '../http/shapes.js';
import { outcome } from '../ledger/outcome.js';
import { answerTask, listResponses, undoTask, withCurrentAnswer } from './responses.js';
import { taskResponse } from './tasks.js';

const effects = outcome.pick({ challenges: true, badges: true });

const sharedResponse = taskResponse.omit({ userId: true }).extend({
  name: z.string().nullable().describe('Null for someone taking part privately'),
  teamName: z.string().nullable(),
});

export default [
  {
    method: 'POST',
    url: '/tasks/:id/response',
    summary: 'Tick or answer a task, or replace the earlier answer',
    params: idParams,
    body: z.object({ text: text(LIMITS.jsonBytes).nullish(), photoId: id.nullish() }),
    response: taskResponse.extend(effects.shape),
    handler: answerTask,
    present: withCurrentAnswer,
  },
  {
    method: 'DELETE',
    url: '/tasks/:id/response',
    summary: 'Undo a task, which erases its text and photo',
    params: idParams,
    response: effects,
    handler: undoTask,
  },
  {
    method: 'GET',
    url: '/tasks/:id/responses',
    summary: "A task's answers, newest first, for the challenge's organiser",
    access: MANAGING_ROLES,
    params: idParams,
    query: z.object(pageQuery(25)),
    response: page(sharedResponse),
    handler: listResponses,
  },
];
