// Finding, running and taking part in challenges.
import { z } from 'zod';
import { ANSWER_KINDS } from '#rules/challenges/tasks';
import { LIMITS } from '#rules/limits';
import { MANAGING_ROLES } from '#rules/roles';
import { found } from '../errors.js';
import { page, pageQuery } from '../http/paging.js';
import { day, id, idParams, text } from '../http/shapes.js';
import { task, tasksOf } from '../tasks/tasks.js';
import { mayManage } from './access.js';
import { createChallenge, deleteDraft, editChallenge, isLocked } from './editing.js';
import { joinChallenge, leaveChallenge, markFinishSeen } from './joining.js';
import { FILTERS, listChallenges } from './list.js';
import organising from './organising.js';
import ownProgress from './ownProgress.js';
import { storeResultsIfDue } from './results.js';
import { readChallenge, visibleChallenge } from './rows.js';
import { challenge, presentChallenge, todayOf } from './shapes.js';

// Lengths and ranges are left to the editor's rules, whose messages suit a form.
const prose = text(LIMITS.jsonBytes);
const target = z
  .number()
  .nullable()
  .transform((value) => value ?? 0);
const editable = z.object({
  title: prose,
  description: prose.optional(),
  scope: challenge.shape.scope,
  teamId: id.nullish(),
  startsAt: day,
  endsAt: day,
  targets: z.object({ bodyMin: target, mindMin: target, spiritCount: target }).partial().optional(),
  tasks: z
    .array(z.object({ prompt: prose, answerKind: z.enum(Object.keys(ANSWER_KINDS)) }))
    .max(LIMITS.tasksPerChallenge)
    .optional(),
  status: z.enum(['draft', 'active']).optional().describe('A new challenge is a draft unless told'),
});

const detail = challenge.extend({
  tasks: z.array(task),
  locked: z
    .boolean()
    .describe('For those who can manage it: only the title, description and a later end can change'),
});

const presentDetail = async (context, row) => ({
  ...presentChallenge(context, row, todayOf(context)),
  tasks: row.taskCount > 0 ? await tasksOf(context, row.id) : [],
  locked: mayManage(row, context.me) && (await isLocked(context, row)),
});

// A write's receipt holds only the id, since the detail includes the caller's task answers.
const givingDetail = {
  response: detail,
  present: async (context, challengeId) =>
    presentDetail(context, found(await readChallenge(context.db, challengeId, context.me.id))),
};

export default [
  {
    method: 'GET',
    url: '/challenges',
    summary: 'The challenges that the caller can see. `organised` lists those that they run, drafts included',
    query: z.object({ filter: z.enum(FILTERS).default('all'), ...pageQuery(25) }),
    response: page(challenge),
    handler: (context) => listChallenges(context, context.query),
  },
  {
    method: 'GET',
    url: '/challenges/:id',
    summary: "A challenge with its tasks, and the caller's progress and answers",
    params: idParams,
    response: detail,
    async handler(context) {
      const row = await visibleChallenge(context, context.params.id);
      await storeResultsIfDue(context, row);
      return presentDetail(context, row);
    },
  },
  {
    method: 'POST',
    url: '/challenges',
    summary: 'Create a challenge; a manager can only make one for the team that they are in',
    access: MANAGING_ROLES,
    body: editable,
    handler: createChallenge,
    ...givingDetail,
  },
  {
    method: 'PATCH',
    url: '/challenges/:id',
    summary: 'Edit a challenge, or publish a draft with status active',
    access: MANAGING_ROLES,
    params: idParams,
    body: editable.partial(),
    handler: editChallenge,
    ...givingDetail,
  },
  {
    method: 'DELETE',
    url: '/challenges/:id',
    summary: 'Delete a draft',
    access: MANAGING_ROLES,
    params: idParams,
    handler: deleteDraft,
  },
  {
    method: 'POST',
    url: '/challenges/:id/join',
    summary: 'Join or rejoin a challenge, or change whether taking part is private',
    params: idParams,
    body: z.object({ private: z.boolean().optional() }),
    handler: joinChallenge,
    ...givingDetail,
  },
  {
    method: 'POST',
    url: '/challenges/:id/leave',
    summary: 'Leave a challenge. Rejoining restores the first join time',
    params: idParams,
    handler: leaveChallenge,
    ...givingDetail,
  },
  {
    method: 'POST',
    url: '/challenges/:id/finish-seen',
    summary: 'Note that the caller has seen their finish celebrated, so that no other device repeats it',
    params: idParams,
    handler: markFinishSeen,
  },
  ...ownProgress,
  ...organising,
];
