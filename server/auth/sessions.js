// Sign-ins: opening them, finding who a token belongs to, and ending them.
import { DAY_MS, HOUR_MS } from '#rules/days';
import { prepared, preparedForIds } from '../database/prepared.js';
import { together } from '../database/together.js';
import { refusal } from '../errors.js';
import { perServer } from '../perServer.js';
import { holdSession } from './holdSession.js';
import { hashOf, newSecret } from './secrets.js';

export const SESSION_MS = 30 * DAY_MS;
// Renewing on every request would turn each read into a write.
const RENEW_AFTER_MS = HOUR_MS;

export function bearerToken({ headers }) {
  const [, token] = /^Bearer (\S+)$/i.exec(headers.authorization ?? '') ?? [];
  if (!token) throw refusal('signed_out');
  return token;
}

export async function openSession(db, { token = newSecret(), ...session }) {
  if (session.parentId) await holdSession(db, session.parentId);
  await db
    .insertInto('sessions')
    .values({ id: hashOf(token), ...session })
    .execute();
  return token;
}

const selectCallers = preparedForIds((db, sessionIds) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .select(['sessions.id as sessionId', 'sessions.parentId as parentSessionId', 'sessions.expiresAt'])
    .select(['users.id', 'users.orgId', 'users.role', 'users.teamId'])
    .select(({ fn }) => fn.coalesce('users.timezone', 'organisations.timezone').as('timezone'))
    .select(['organisations.timezone as orgTimezone', 'organisations.pointsPerXp'])
    .where('sessions.id', 'in', sessionIds)
    .where('sessions.codeHash', 'is', null)
    .where('users.active', '=', 1),
);

// Every request reads its caller afresh, but those that arrive together do so in one query.
const callerReaderOf = perServer(({ database }) =>
  together(async (sessionIds) => {
    const callers = await selectCallers(database.db, sessionIds);
    const bySession = new Map(callers.map((caller) => [caller.sessionId, caller]));
    return sessionIds.map((sessionId) => bySession.get(sessionId));
  }),
);

const renew = prepared((db, { sessionId, expiresAt }) =>
  db.updateTable('sessions').set({ expiresAt }).where('id', '=', sessionId),
);

export async function callerOfSession(server, sessionId) {
  const { database, clock, logError } = server;
  const now = clock.now();
  const me = await callerReaderOf(server)(sessionId);
  if (!me || me.expiresAt <= now) throw refusal('signed_out');
  if (!me.parentSessionId && me.expiresAt < now + SESSION_MS - RENEW_AFTER_MS) {
    // Reads go on working when the disk is full.
    await database.write((db) => renew(db, { sessionId, expiresAt: now + SESSION_MS })).catch(logError);
  }
  return me;
}

export const findCaller = (server, token) => callerOfSession(server, hashOf(token));

// Ends one of a person's sign-ins, with any console opened from it, or without `sessionId` all of them.
export async function endSessions({ db, publish }, userId, sessionId) {
  const all = db.deleteFrom('sessions').where('userId', '=', userId);
  await (sessionId ? all.where('id', '=', sessionId) : all).execute();
  publish({ type: 'sessions.ended', userId, sessionId });
}

export const forgetExpired = ({ database, clock }) =>
  database.write(async (db) => {
    await db.deleteFrom('tickets').where('expiresAt', '<', clock.now()).execute();
    await db
      .deleteFrom('sessions')
      .where('expiresAt', '<', clock.now() - DAY_MS)
      .execute();
  });
