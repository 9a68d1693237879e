// Leaderboards, served from memory.
import { z } from 'zod';
import { instantAt } from '#rules/days';
import { LIMITS } from '#rules/limits';
import { nameKeyOf } from '../account/enrol.js';
import { page, pageQuery, readCursor, toPage } from '../http/paging.js';
import { id, idParams, text } from '../http/shapes.js';
import { currentBoard } from './boards.js';

const USUAL_ROWS = 50;
const position = z.int().min(0);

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

function filterOf({ view, search, teamId }) {
  const words = nameKeyOf(search ?? '').split(/\s+/);
  const inTeam = (entry) => !teamId || view === 'team' || entry.team?.id === teamId;
  return (entry) => inTeam(entry) && words.every((word) => entry.nameKey.includes(word));
}

function startOf(view, { cursor, around, limit }, me) {
  const middle = around ? view.positionOf(me) : 0;
  return readCursor(cursor, position) ?? Math.max(0, middle - Math.floor(limit / 2));
}

// The page's JSON without its closing brace, so that the caller's own fields can follow.
function openPage(ranking, query, me) {
  const view = ranking[query.view];
  const entries = view.entries();
  const matches = filterOf(query);
  const positions = [];
  for (let at = startOf(view, query, me); at < entries.length && positions.length <= query.limit; at += 1) {
    if (matches(entries[at])) positions.push(at);
  }
  const rows = toPage(positions, query.limit, {
    keyOf: (at) => at + 1,
    present: (at) => view.rowOf(entries[at]),
  });
  return JSON.stringify({ ...rows, total: entries.length }).slice(0, -1);
}

// Nearly every request is for the first page, which is the same for everyone until the board changes.
function sharedPage({ ranking, cached }, query, me) {
  const { view, cursor, around, search, teamId, limit } = query;
  if (cursor || around || search || teamId || limit !== USUAL_ROWS) return openPage(ranking, query, me);
  if (!cached.has(view)) cached.set(view, openPage(ranking, query, me));
  return cached.get(view);
}

async function readLeaderboard(context) {
  const { me, now, params, query, reply } = context;
  const board = await currentBoard(context, params.id);
  const final = board.challenge.status === 'ended';
  const own = {
    me: board.ranking.ownRow(query.view, me),
    final,
    asOf: instantAt(final ? board.challenge.finalAt : now),
  };
  reply.type('application/json; charset=utf-8');
  return `${sharedPage(board, query, me)},${JSON.stringify(own).slice(1)}`;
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
