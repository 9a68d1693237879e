// Answering tasks, undoing that, and what the organiser may read.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { z } from 'zod';
import { answerProblems } from '#rules/challenges/tasks';
import { badgesUnlocked } from '../badges/unlocked.js';
import { mayReadAnswers } from '../challenges/access.js';
import { effectOf } from '../challenges/counted.js';
import { holdUnlessFinal, requireJoined } from '../challenges/joining.js';
import { visibleChallenge } from '../challenges/rows.js';
import { phaseFor, todayOf } from '../challenges/shapes.js';
import { participationChanged, saveTotals } from '../challenges/totals.js';
import { found, refusal, refuseProblems } from '../errors.js';
import { readCursor, toPage } from '../http/paging.js';
import { id as idShape } from '../http/shapes.js';
import { dropIfUnused, ownerOf } from '../photos/store.js';
import { findTask, presentResponse } from './tasks.js';

async function openTask(context) {
  const { challengeId } = found(await findTask(context, context.params.id));
  const row = requireJoined(await holdUnlessFinal(context, challengeId));
  if (phaseFor(context, row) === 'upcoming') {
    throw refusal('challenge_closed', 'Tasks open when the challenge starts.');
  }
  // An edit may have replaced the task before the challenge was held.
  return { row, task: found(await findTask(context, context.params.id)) };
}

// `change` is 1 for a new answer, -1 for an undone one and 0 for a changed one.
async function settleTask(context, { row, task }, change) {
  const { db, me, standing, publish } = context;
  const after = await saveTotals(context, row, { tasks: row.tasks + change });
  if (change === 0) publish(participationChanged(row, false));
  if (task.response?.photoId) await dropIfUnused(db, task.response.photoId);

  const taskAnswers = standing.taskAnswers + (task.answerKind === 'tick' ? 0 : change);
  await db.updateTable('standings').set({ taskAnswers }).where('userId', '=', me.id).execute();
  return {
    challenges: [effectOf(row, after)],
    badges: badgesUnlocked(standing, { ...standing, taskAnswers }),
  };
}

// The result becomes the receipt, so it leaves the text out. A changed answer keeps its first day.
export async function answerTask(context) {
  const { db, me, now, body } = context;
  const open = await openTask(context);
  const answer = { text: body.text || null, photoId: body.photoId ?? null };
  refuseProblems(answerProblems(open.task.answerKind, answer));
  if (answer.photoId && (await ownerOf(db, answer.photoId)) !== me.id) {
    refuseProblems({ photoId: "That photo isn't on the server. Add it again." });
  }

  const saved = await db
    .insertInto('taskResponses')
    .values({
      id: randomUUID(),
      userId: me.id,
      taskId: open.task.id,
      day: todayOf(context),
      doneAt: now,
      ...answer,
    })
    .onConflict((conflict) => conflict.columns(['userId', 'taskId']).doUpdateSet(answer))
    .returningAll()
    .executeTakeFirst();
  return {
    ...presentResponse(saved),
    text: null,
    ...(await settleTask(context, open, open.task.response ? 0 : 1)),
  };
}

export const withCurrentAnswer = async (context, result) => ({
  ...result,
  ...(await findTask(context, result.taskId))?.response,
});

export async function undoTask(context) {
  const { db, me } = context;
  const open = await openTask(context);
  await db
    .deleteFrom('taskResponses')
    .where('userId', '=', me.id)
    .where('taskId', '=', open.task.id)
    .execute();
  return settleTask(context, open, open.task.response ? -1 : 0);
}

// Leaving a challenge takes a person's answers out of its organiser's sight.
export const sharedResponses = (db) =>
  db
    .selectFrom('taskResponses')
    .innerJoin('tasks', 'tasks.id', 'taskResponses.taskId')
    .innerJoin('participations', (join) =>
      join
        .onRef('participations.challengeId', '=', 'tasks.challengeId')
        .onRef('participations.userId', '=', 'taskResponses.userId'),
    )
    .where('participations.joined', '=', 1);

const cursorKey = z.tuple([z.int(), idShape]);

export async function listResponses(context) {
  const { db, me, params, query } = context;
  const { challengeId } = found(await findTask(context, params.id));
  if (!mayReadAnswers(await visibleChallenge(context, challengeId), me)) {
    throw refusal('forbidden', "Only the challenge's organiser can read its answers.");
  }

  const [doneAt, lastId] = readCursor(query.cursor, cursorKey) ?? [Number.MAX_SAFE_INTEGER, ''];
  const rows = await sharedResponses(db)
    .innerJoin('users', 'users.id', 'taskResponses.userId')
    .leftJoin('teams', 'teams.id', 'users.teamId')
    .selectAll('taskResponses')
    .select(['private', 'users.displayName as name', 'teams.name as teamName'])
    .where('taskId', '=', params.id)
    // A tick has nothing for the organiser to read, so a private one would only give away progress.
    .where((eb) => eb.or([eb('private', '=', 0), eb('answerKind', '!=', 'tick')]))
    .where(sql`("doneAt", "taskResponses"."id") < (${doneAt}, ${lastId})`)
    .orderBy('doneAt', 'desc')
    .orderBy('taskResponses.id', 'desc')
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query.limit, {
    keyOf: (row) => [row.doneAt, row.id],
    present: (row) => ({
      ...presentResponse(row),
      name: row.private ? null : row.name,
      teamName: row.private ? null : row.teamName,
    }),
  });
}
