// The people whose sockets are open on this server process.
import { CLOSE_CODES } from '#rules/challenges/live';
import { chunked } from '../chunked.js';

const SOCKETS_PER_PERSON = 10;
const SESSIONS_PER_READ = 500;

// A listener is `{ socket, me, answered }`.
export class Audience {
  #server;
  #byPerson = new Map();
  #checks = new Set();

  constructor(server) {
    this.#server = server;
  }

  all = () => [...this.#byPerson.values()].flat();

  of = (userId) => this.#byPerson.get(userId) ?? [];

  inCompany = (orgId) => this.all().filter(({ me }) => me.orgId === orgId);

  add(socket, me) {
    const listener = { socket, me, answered: true };
    if (this.of(me.id).length >= SOCKETS_PER_PERSON) this.dismiss(this.of(me.id)[0], CLOSE_CODES.replaced);
    this.#byPerson.set(me.id, [...this.of(me.id), listener]);
    socket.on('pong', () => (listener.answered = true));
    socket.on('close', () => this.#forget(listener));
    // The sign-in may have ended between the ticket's use and now.
    this.recheck([listener]);
  }

  #forget(listener) {
    const others = this.of(listener.me.id).filter((each) => each !== listener);
    if (others.length > 0) this.#byPerson.set(listener.me.id, others);
    else this.#byPerson.delete(listener.me.id);
  }

  dismiss(listener, code) {
    this.#forget(listener);
    listener.socket.close(code);
  }

  async #reread(listeners) {
    const rows = await this.#server.database.db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['sessions.id', 'sessions.expiresAt', 'users.role', 'users.teamId'])
      .where(
        'sessions.id',
        'in',
        listeners.map(({ me }) => me.sessionId),
      )
      .where('sessions.expiresAt', '>', this.#server.clock.now())
      .where('users.active', '=', 1)
      .execute();
    const bySession = new Map(rows.map(({ id, ...current }) => [id, current]));
    for (const listener of listeners) {
      const current = bySession.get(listener.me.sessionId);
      if (current) Object.assign(listener.me, current);
      else this.dismiss(listener, CLOSE_CODES.signedOut);
    }
  }

  // Reads these listeners' roles and teams again. Whoever can't be checked is sent away to reconnect.
  recheck(listeners) {
    for (const some of chunked(listeners, SESSIONS_PER_READ)) {
      const check = this.#reread(some)
        .catch(() => some.forEach((listener) => this.dismiss(listener, CLOSE_CODES.outOfStep)))
        .finally(() => this.#checks.delete(check));
      this.#checks.add(check);
    }
  }

  checked = () => Promise.all(this.#checks);
}

export function send(listeners, message) {
  const text = JSON.stringify(message);
  for (const { socket } of listeners) socket.send(text);
}
