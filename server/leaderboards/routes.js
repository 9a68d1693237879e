// Leaderboards, served from memory.
import { z } from 'zod';
import { LIMITS } from '#rules/limits';
import { page, pageQuery } from '../http/paging.js';
import { id, idParams, text } from '../http/shapes.js';
import { currentBoard } from './boards.js';
import { openPage, USUAL_ROWS } from './pages.js';

const row = z.object({
  rank: z.int().nullable().describe('Null for a team that is too small to rank'),
  id: z.string(),
  name: z.string(),
  progress: z.number(),
  activeDays: z.number(),
  teamName: z.string().nullable().optional().describe("A person's"),
  members: z.int().optional().describe("How many of a team's people are on the board"),
  needs: z.int().optional().describe('How many more a team needs to be ranked'),
});

const gap = z
  .object({ rank: z.int(), progress: z.number(), activeDays: z.number() })
  .describe('The next place up, and how far ahead it is: in active days only when progress is level');

async function readLeaderboard(context) {
  const { me, now, params, query, reply } = context;
  const board = await currentBoard(context, params.id);
  const final = board.challenge.status === 'ended';
  const own = {
    me: board.ranking.ownRow(query.view, me),
    final,
    asOf: new Date(final ? board.challenge.finalAt : now).toISOString(),
  };
  reply.type('application/json; charset=utf-8');
  return Buffer.concat([openPage(board, query, me), Buffer.from(`,${JSON.stringify(own).slice(1)}`)]);
}

export default [
  {
    method: 'GET',
    url: '/challenges/:id/leaderboard',
    summary: "A challenge's ranks, with the caller's own row or their team's",
    params: idParams,
    query: z.object({
      view: z.enum(['individual', 'team']).default('individual'),
      around: z.literal('me').optional().describe("Puts the caller's row in the middle of the page"),
      search: text(LIMITS.nameCharacters)
        .optional()
        .describe('Words of a name, in any case, with or without accents'),
      teamId: id.optional().describe('Only the people who count for this team'),
      ...pageQuery(USUAL_ROWS),
    }),
    response: page(row).extend({
      total: z.int().describe('Rows on the whole board, whatever the search'),
      me: row.extend({ gap: gap.nullable() }).nullable(),
      final: z.boolean(),
      asOf: z.string(),
    }),
    handler: readLeaderboard,
  },
];
