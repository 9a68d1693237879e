// Tells those who may see a challenge that its board has changed, at a pace that a burst can't raise.
import { setTimeout as sleep } from 'node:timers/promises';
import { maySee } from '../challenges/access.js';
import { readChallenge } from '../challenges/rows.js';
import { LONGEST_LAG_MS } from '../leaderboards/snapshot.js';
import { send } from './audience.js';

// Each listener may answer an event with a fetch, so the rest between events grows with their number.
const LISTENERS_PER_MS_OF_REST = 4;
const SHORTEST_REST_MS = 100;

// Anyone may see a company challenge, so its participants need not be read.
async function participantIds(db, { id, scope }) {
  if (scope === 'company') return new Set();
  const rows = await db
    .selectFrom('participations')
    .select('userId')
    .where('challengeId', '=', id)
    .where('joined', '=', 1)
    .execute();
  return new Set(rows.map(({ userId }) => userId));
}

export function createAnnouncer(server, audience) {
  const { db } = server.database;
  // For each challenge that is being announced, whether it has changed again since.
  const changed = new Map();
  const stopping = new AbortController();
  const wait = async (ms) => {
    await sleep(ms, undefined, { ref: false });
    stopping.signal.throwIfAborted();
  };
  server.onClose(() => stopping.abort());

  async function listenersOf(challengeId) {
    const challenge = await readChallenge(db, challengeId);
    if (!challenge || challenge.status === 'draft') return [];
    const joined = await participantIds(db, challenge);
    await audience.checked();
    return audience.all().filter(({ me }) => maySee(challenge, me, joined.has(me.id)));
  }

  async function announceUntilQuiet(challengeId) {
    try {
      while (changed.get(challengeId)) {
        changed.set(challengeId, false);
        // After this, every server process serves the new board.
        await wait(LONGEST_LAG_MS);
        const listeners = await listenersOf(challengeId);
        send(listeners, { type: 'leaderboard.updated', challengeId });
        await wait(Math.max(SHORTEST_REST_MS, listeners.length / LISTENERS_PER_MS_OF_REST));
      }
    } catch (error) {
      if (!stopping.signal.aborted) server.logError(error);
    } finally {
      changed.delete(challengeId);
    }
  }

  function announce(challengeId) {
    const underWay = changed.has(challengeId);
    changed.set(challengeId, true);
    if (!underWay) announceUntilQuiet(challengeId);
  }

  async function announceAllOf(orgId) {
    const running = await db
      .selectFrom('challenges')
      .select('id')
      .where('orgId', '=', orgId)
      .where('status', '=', 'active')
      .execute();
    running.forEach(({ id }) => announce(id));
  }

  return { announce, announceAllOf };
}
