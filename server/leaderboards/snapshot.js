// One challenge's leaderboard in memory, brought up to date by rereading only the people who changed.
import { oneAtATime } from '#rules/oneAtATime';
import { isDue, storeResultsIfDue } from '../challenges/results.js';
import { readChallenge } from '../challenges/rows.js';
import { everyoneOn, someOn } from './people.js';
import { Ranking } from './ranking.js';

const ALWAYS_CURRENT_UP_TO = 1000;
// A larger board may lag by a millisecond for each hundred people, up to this.
export const LONGEST_LAG_MS = 150;

export class Snapshot {
  challenge;
  ranking;
  // By view, for the ranking as it now is.
  firstPages = new Map();

  #server;
  // The people who changed, oldest first, each until their change has been read.
  #unread = new Map();
  #inTurn = oneAtATime();
  #nextUpdate = null;

  constructor(server, challengeId) {
    this.#server = server;
    this.opened = this.#open(challengeId);
  }

  async #open(challengeId) {
    const server = this.#server;
    const now = server.clock.now();
    let challenge = await readChallenge(server.database.db, challengeId);
    if (challenge && isDue(challenge, now)) {
      await storeResultsIfDue({ server, now }, challenge);
      challenge = await readChallenge(server.database.db, challengeId);
    }
    this.challenge = challenge;
  }

  get unreadCount() {
    return this.#unread.size;
  }

  // A new object each time, so that an update can tell whether the person changed again while it read.
  noteChange(userId) {
    this.#unread.set(userId, { since: this.#unread.get(userId)?.since ?? performance.now() });
  }

  // Nobody is ever shown their own row as it was before their write.
  isFitFor(userId) {
    if (!this.ranking) return false;
    if (this.#unread.size === 0) return true;
    if (this.ranking.size <= ALWAYS_CURRENT_UP_TO || this.#unread.has(userId)) return false;
    const [oldest] = this.#unread.values();
    return performance.now() - oldest.since < Math.min(LONGEST_LAG_MS, this.ranking.size / 100);
  }

  // Callers who arrive during one update share the next.
  update() {
    this.#nextUpdate ??= this.#inTurn(() => this.#read());
    return this.#nextUpdate;
  }

  async #read() {
    this.#nextUpdate = null;
    const { db } = this.#server.database;
    this.ranking ??= await Ranking.of(everyoneOn(db, this.challenge));
    if (this.challenge.status === 'ended') this.#unread.clear();
    if (this.#unread.size === 0) return;

    const changes = new Map(this.#unread);
    const people = await someOn(db, this.challenge, [...changes.keys()]);
    for (const [userId, change] of changes) {
      if (this.#unread.get(userId) === change) this.#unread.delete(userId);
    }
    this.ranking.replace(changes.keys(), people);
    this.firstPages.clear();
  }
}
