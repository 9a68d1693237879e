// Signing in and out, and tickets.
import { z } from 'zod';
import { HOUR_MS } from '#rules/days';
import { PERSONAS } from '../demo/personas.js';
import { refusal } from '../errors.js';
import { email, list } from '../http/shapes.js';
import { bearerToken, endSessions, openSession } from './sessions.js';
import { confirmCode, skipsCode, startSignIn } from './signIn.js';
import { issueTicket, redeemTicket } from './tickets.js';

const CONSOLE_SESSION_MS = 12 * HOUR_MS;

// These routes keep no receipts: a receipt would store the token or ticket unhashed.
export default [
  {
    method: 'POST',
    url: '/auth/start',
    summary: 'Start signing in, and mail a code',
    access: 'public',
    transaction: false,
    body: z.object({ email }),
    response: z.object({ token: z.string(), verified: z.boolean() }),
    handler: (context) => startSignIn(context, context.body.email),
  },
  {
    method: 'POST',
    url: '/auth/verify',
    summary: 'Confirm the bearer token from /auth/start with its emailed code',
    access: 'public',
    transaction: false,
    body: z.object({ code: z.string().max(40) }),
    response: z.object({ verified: z.boolean() }),
    async handler(context) {
      await confirmCode(context, bearerToken(context.request), context.body.code.replace(/[\s-]/g, ''));
      return { verified: true };
    },
  },
  {
    method: 'POST',
    url: '/auth/ticket',
    summary: 'Get a single-use ticket, good for 30 seconds, for /ws?token= or the admin console',
    transaction: false,
    body: z.object({ purpose: z.enum(['socket', 'console']).default('socket') }),
    response: z.object({ ticket: z.string() }),
    async handler({ server, me, now, body: { purpose } }) {
      if (purpose === 'console' && me.role !== 'admin') throw refusal('forbidden');
      return {
        ticket: await server.database.write((db) =>
          issueTicket(db, { sessionId: me.sessionId, purpose, now }),
        ),
      };
    },
  },
  {
    method: 'POST',
    url: '/auth/redeem',
    summary: "Trade a console ticket for a token that ends with its issuer's sign-in",
    access: 'public',
    transaction: false,
    body: z.object({ ticket: z.string().max(100) }),
    response: z.object({ token: z.string() }),
    async handler({ server, now, body }) {
      const me = await redeemTicket(server, body.ticket, 'console');
      const parentId = me.parentSessionId ?? me.sessionId;
      const session = { userId: me.id, parentId, createdAt: now, expiresAt: now + CONSOLE_SESSION_MS };
      return { token: await server.database.write((db) => openSession(db, session)) };
    },
  },
  {
    method: 'POST',
    url: '/auth/sign-out',
    summary: 'End this sign-in',
    handler: (context) => endSessions(context, context.me.id, context.me.sessionId),
  },
  {
    method: 'GET',
    url: '/auth/demo',
    summary: 'The people whom the demo offers at sign-in; empty on any other server',
    access: 'public',
    response: list(z.object({ email: z.string(), label: z.string(), displayName: z.string() })),
    handler: (context) => ({ items: skipsCode(context) ? Object.values(PERSONAS) : [] }),
  },
].map((route) => ({ ...route, receipt: false }));
