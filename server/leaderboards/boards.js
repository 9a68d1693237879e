// The leaderboards that one server process holds in memory, kept right by the bus.
import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '#rules/days';
import { maySee } from '../challenges/access.js';
import { isDue } from '../challenges/results.js';
import { visibleChallenge } from '../challenges/rows.js';
import { found } from '../errors.js';
import { perServer } from '../perServer.js';
import { Snapshot } from './snapshot.js';

const MOST_ROWS_HELD = 150_000;
// What a board costs before its first person, in rows: the challenge and its cached pages.
const BOARD_OVERHEAD_ROWS = 50;
// Beyond this, reading the whole board again is the quicker way.
const MOST_UNREAD = 5000;
// Heals a board whose message was lost with a process that died just after its commit.
const REREAD_AFTER_MS = 10 * MINUTE_MS;

const boardsOf = perServer(({ bus }) => {
  const boards = new LRUCache({
    maxSize: MOST_ROWS_HELD,
    ttl: REREAD_AFTER_MS,
  });

  bus.subscribe('participation.changed', ({ challengeId, userId, movesBoard }) => {
    const board = movesBoard && boards.peek(challengeId);
    if (!board) return;
    board.noteChange(userId);
    if (board.unreadCount > MOST_UNREAD) boards.delete(challengeId);
  });
  bus.subscribe('challenge.changed', ({ challengeId }) => boards.delete(challengeId));
  bus.subscribe('people.changed', ({ orgId }) => {
    for (const [id, { challenge }] of [...boards]) {
      if (!challenge || challenge.orgId === orgId) boards.delete(id);
    }
  });
  bus.subscribe('bus.gap', () => boards.clear());
  return boards;
});

// The cache weighs an entry only when it is added.
function hold(boards, id, board) {
  boards.delete(id);
  boards.set(id, board, { size: Math.min(MOST_ROWS_HELD, BOARD_OVERHEAD_ROWS + (board.ranking?.size ?? 0)) });
}

async function open(boards, { server, now }, id) {
  let board = boards.get(id);
  if (!board || (board.challenge && isDue(board.challenge, now))) {
    // It is held before anything is read, so that it hears of every change from now on.
    board = new Snapshot(server, id);
    hold(boards, id, board);
  }
  try {
    await board.opened;
  } finally {
    if (!board.challenge) boards.delete(id);
  }
  found(board.challenge);
  return board;
}

// Gives the board once it is fit to show to the caller, and refuses one that they may not see.
export async function currentBoard(context, id) {
  const { server, me } = context;
  const boards = boardsOf(server);
  await server.bus.caughtUp();
  const board = await open(boards, context, id);
  // Only a participant who has moved team needs the database to vouch for them.
  if (!maySee(board.challenge, me, false)) await visibleChallenge(context, id);

  if (!board.isFitFor(me.id)) {
    const isFirstRead = !board.ranking;
    await board.update();
    if (isFirstRead && boards.peek(id) === board) hold(boards, id, board);
  }
  return board;
}
