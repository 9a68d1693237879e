// The live socket at /ws. It carries only news of what to fetch again, and takes no messages.
import websocket from '@fastify/websocket';
import { CLOSE_CODES, HEARTBEAT_MS } from '#rules/challenges/live';
import { redeemTicket } from '../auth/tickets.js';
import { createAnnouncer } from './announcer.js';
import { Audience, send } from './audience.js';

const LARGEST_MESSAGE_BYTES = 1024;
// How long a silent phone can hold up the server's shutdown.
const CLOSE_WAIT_MS = 1000;

function relayEvents(server, audience) {
  const { bus } = server;
  const { announce, announceAllOf } = createAnnouncer(server, audience);

  bus.subscribe('participation.changed', ({ challengeId, userId, progress, movesBoard }) => {
    send(audience.of(userId), { type: 'progress.updated', challengeId, progress });
    if (movesBoard) announce(challengeId);
  });
  bus.subscribe('challenge.changed', ({ challengeId }) => announce(challengeId));
  bus.subscribe('people.changed', ({ orgId }) => {
    const listeners = audience.inCompany(orgId);
    audience.recheck(listeners);
    if (listeners.length > 0) announceAllOf(orgId).catch(server.logError);
  });
  bus.subscribe('sessions.ended', ({ userId, sessionId }) => {
    const ended = ({ me }) => !sessionId || me.sessionId === sessionId || me.parentSessionId === sessionId;
    for (const listener of audience.of(userId).filter(ended))
      audience.dismiss(listener, CLOSE_CODES.signedOut);
  });
  bus.subscribe('bus.gap', () => {
    for (const listener of audience.all()) audience.dismiss(listener, CLOSE_CODES.outOfStep);
  });
}

function beat(audience, now) {
  for (const listener of audience.all()) {
    if (!listener.answered) listener.socket.terminate();
    listener.answered = false;
    listener.socket.ping();
  }
  send(audience.all(), { type: 'heartbeat' });
  audience.recheck(audience.all().filter(({ me }) => me.expiresAt <= now));
}

export default async function liveSocket(app, { server }) {
  const audience = new Audience(server);
  relayEvents(server, audience);
  const heartbeat = setInterval(() => beat(audience, server.clock.now()), HEARTBEAT_MS).unref();
  server.onClose(() => clearInterval(heartbeat));

  await app.register(websocket, {
    options: { maxPayload: LARGEST_MESSAGE_BYTES, closeTimeout: CLOSE_WAIT_MS },
    // Phones drop off networks all day, which is not worth a line in the log.
    errorHandler: (error, socket) => socket.terminate(),
  });
  // Node stops watching a connection that asks to upgrade, and only /ws takes it over.
  app.server.on('upgrade', (request, socket) => {
    if (!request.url.startsWith('/ws?')) socket.setTimeout(CLOSE_WAIT_MS * 5, () => socket.destroy());
  });

  app.decorateRequest('me', null);
  app.route({
    method: 'GET',
    url: '/ws',
    websocket: true,
    async preValidation(request) {
      request.me = await redeemTicket(server, String(request.query.token), 'socket');
    },
    handler: (socket, request) => audience.add(socket, request.me),
  });
}
