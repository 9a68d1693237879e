// Builds the server from its parts, without listening.
import compress from '@fastify/compress';
import Fastify from 'fastify';
import { HOUR_MS, MINUTE_MS } from '#rules/days';
import { LIMITS } from '#rules/limits';
import { forgetExpired } from './auth/sessions.js';
import { openBus } from './bus.js';
import { refusal } from './errors.js';
import api from './http/api.js';
import { handleError, loggable } from './http/errorHandler.js';
import liveSocket from './live/socket.js';
import { dropAbandoned } from './photos/store.js';
import { routes } from './subjects.js';
import site from './web/site.js';

// The web build replaces these with its own.
const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

// Below this, compressing costs more time than it saves.
const COMPRESS_FROM_BYTES = 16 * 1024;

function setHeaders(request, reply, done) {
  reply.headers(API_HEADERS);
  // The echo lets a phone tell our replies from a proxy's or a hotel portal's.
  const key = request.headers['idempotency-key'];
  if (key) reply.header('idempotency-key', key);
  done();
}

export async function buildServer({ database, clock, mailer, settings, logStream = process.stderr }) {
  const app = Fastify({
    bodyLimit: LIMITS.jsonBytes,
    // An upload that stalls must give up its room.
    requestTimeout: 5 * MINUTE_MS,
    // Below this level Fastify logs each request's address, which can hold a ticket.
    logger: { level: 'warn', stream: logStream },
    childLoggerFactory: (logger) => logger,
    // Fastify's own 503 is not in our error shape; requests under way are finished instead.
    return503OnClosing: false,
    frameworkErrors: handleError,
  });

  const server = {
    database,
    clock,
    mailer,
    settings,
    bus: await openBus(database),
    logError: (error) => app.log.error(loggable(error), 'background_error'),
    onClose: (stop) => closers.push(stop),
  };
  const tidy = () =>
    forgetExpired(server)
      .then(() => dropAbandoned(server))
      .catch(server.logError);
  const sweep = setInterval(tidy, HOUR_MS).unref();
  const closers = [() => clearInterval(sweep), server.bus.close];
  app.addHook('onClose', async () => {
    for (const stop of closers.reverse()) await stop();
  });

  app.decorate('parts', server);
  app.addHook('onRequest', setHeaders);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(({ method }) => {
    throw refusal('not_found', `There is no such ${method} route. /openapi.json lists them all.`);
  });

  app.register(async (scope) => {
    await scope.register(compress, {
      threshold: COMPRESS_FROM_BYTES,
      encodings: ['gzip'],
      zlibOptions: { level: 1 },
      globalDecompression: false,
    });
    await scope.register(api, { server, routes });
  });
  app.register(liveSocket, { server });
  app.register(site, { webRoot: settings.webRoot });
  return app;
}
