// Single-use tickets, which stand in for the sign-in token where it could be seen: addresses and web views.
import { prepared } from '../database/prepared.js';
import { refusal } from '../errors.js';
import { holdSession } from './holdSession.js';
import { hashOf, newSecret } from './secrets.js';
import { callerOfSession } from './sessions.js';

const TICKET_MS = 30_000;

const insertTicket = prepared((db, { id, sessionId, purpose, expiresAt }) =>
  db.insertInto('tickets').values({ id, sessionId, purpose, expiresAt }),
);

const takeTicket = prepared((db, { id }) => db.deleteFrom('tickets').where('id', '=', id).returningAll());

export async function issueTicket(db, { sessionId, purpose, now }) {
  await holdSession(db, sessionId);
  const ticket = newSecret();
  await insertTicket(db, { id: hashOf(ticket), sessionId, purpose, expiresAt: now + TICKET_MS });
  return ticket;
}

// Gives the caller that the ticket was issued to. Call it outside any transaction.
export async function redeemTicket(server, ticket, purpose) {
  const taken = await server.database.write((db) => takeTicket.first(db, { id: hashOf(ticket) }));
  if (taken?.purpose !== purpose || taken.expiresAt <= server.clock.now()) throw refusal('signed_out');
  return callerOfSession(server, taken.sessionId);
}
