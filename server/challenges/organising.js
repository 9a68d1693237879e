// The routes that show an organiser how a challenge is going.
import { z } from 'zod';
import { FINISHED } from '#rules/challenges/progress';
import { MANAGING_ROLES } from '#rules/roles';
import { idParams } from '../http/shapes.js';
import { currentBoard } from '../leaderboards/boards.js';
import { CSV_CONTENT_TYPE, toCsv } from '../spreadsheets.js';
import { sharedResponses } from '../tasks/responses.js';
import { managedChallenge } from './editing.js';

const HEADINGS = {
  rank: 'Rank',
  name: 'Name',
  teamName: 'Team',
  progress: 'Progress %',
  activeDays: 'Active days',
};

async function managedBoard(context) {
  await managedChallenge(context);
  return (await currentBoard(context, context.params.id)).ranking.individual;
}

// Those taking part privately are counted, but their progress is in no figure: in a small team it could be traced.
async function summarise(context) {
  const { db, params } = context;
  const people = (await managedBoard(context)).entries();
  const { hidden } = await db
    .selectFrom('participations')
    .innerJoin('users', 'users.id', 'participations.userId')
    .select(({ fn }) => fn.countAll().as('hidden'))
    .where((eb) => eb.and({ challengeId: params.id, joined: 1, private: 1, active: 1 }))
    .executeTakeFirst();
  const tasks = await sharedResponses(db)
    .select(({ fn }) => ['taskId as id', fn.countAll().as('done')])
    .innerJoin('users', 'users.id', 'participations.userId')
    .where('tasks.challengeId', '=', params.id)
    .where('private', '=', 0)
    // Someone deactivated after the results became final is still on the board.
    .where((eb) => eb.or([eb('active', '=', 1), eb('finalOnBoard', '=', 1)]))
    .groupBy('taskId')
    .execute();
  return {
    joined: people.length + hidden,
    private: hidden,
    finished: people.filter(({ progress }) => progress === FINISHED).length,
    tasksDone: Object.fromEntries(tasks.map(({ id, done }) => [id, done])),
  };
}

async function exportResults(context) {
  const { entries, rowOf } = await managedBoard(context);
  context.reply.type(CSV_CONTENT_TYPE).header('content-disposition', 'attachment; filename="results.csv"');
  return toCsv(HEADINGS, entries().map(rowOf));
}

export default [
  {
    method: 'GET',
    url: '/challenges/:id/summary',
    summary: 'How many joined a challenge, finished it, and did each task',
    access: MANAGING_ROLES,
    params: idParams,
    response: z.object({
      joined: z.int(),
      private: z.int().describe('How many of those who joined are on no board'),
      finished: z.int().describe('Among those on the board'),
      tasksDone: z
        .record(z.string(), z.int())
        .describe('Among those on the board, by task id; a task that nobody did is left out'),
    }),
    handler: summarise,
  },
  {
    method: 'GET',
    url: '/challenges/:id/results.csv',
    summary: "A challenge's individual leaderboard, for a spreadsheet",
    access: MANAGING_ROLES,
    params: idParams,
    produces: 'text/csv',
    handler: exportResults,
  },
];
