// A challenge's tasks, each with the caller's own response.
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { ANSWER_KINDS } from '#rules/challenges/tasks';
import { instantAt } from '#rules/days';
import { prepared } from '../database/prepared.js';

export const taskResponse = z.object({
  id: z.string(),
  taskId: z.string(),
  userId: z.string(),
  text: z.string().nullable(),
  photoId: z.string().nullable(),
  photoUrl: z.string().nullable().describe('A path on this server, which needs the bearer token'),
  day: z.string(),
  doneAt: z.string(),
});

export const task = z.object({
  id: z.string(),
  challengeId: z.string(),
  prompt: z.string(),
  answerKind: z.enum(Object.keys(ANSWER_KINDS)),
  response: taskResponse.nullable(),
});

export const presentResponse = ({ id, taskId, userId, text, photoId, day, doneAt }) => ({
  id,
  taskId,
  userId,
  text,
  photoId,
  photoUrl: photoId && `/photos/${photoId}`,
  day,
  doneAt: instantAt(doneAt),
});

const withOwnResponse = (db, userId) =>
  db
    .selectFrom('tasks')
    .leftJoin('taskResponses', (join) => join.onRef('taskId', '=', 'tasks.id').on('userId', '=', userId))
    .select(['tasks.id as taskId', 'challengeId', 'prompt', 'answerKind'])
    .select(['taskResponses.id', 'userId', 'text', 'photoId', 'day', 'doneAt']);

const selectOfChallenge = prepared((db, { challengeId, userId }) =>
  withOwnResponse(db, userId).where('challengeId', '=', challengeId).orderBy('position'),
);

const selectOne = prepared((db, { id, userId }) => withOwnResponse(db, userId).where('tasks.id', '=', id));

const presentTask = (row) => ({
  id: row.taskId,
  challengeId: row.challengeId,
  prompt: row.prompt,
  answerKind: row.answerKind,
  response: row.id && presentResponse(row),
});

export const tasksOf = async ({ db, me }, challengeId) =>
  (await selectOfChallenge(db, { challengeId, userId: me.id })).map(presentTask);

// Whether or not the caller may see its challenge.
export async function findTask({ db, me }, id) {
  const row = await selectOne.first(db, { id, userId: me.id });
  return row && presentTask(row);
}

// Only for a challenge whose tasks nobody has answered.
export async function replaceTasks(db, challengeId, tasks) {
  await db.deleteFrom('tasks').where('challengeId', '=', challengeId).execute();
  const rows = tasks.map((each, position) => ({ ...each, id: randomUUID(), challengeId, position }));
  if (rows.length > 0) await db.insertInto('tasks').values(rows).execute();
}
