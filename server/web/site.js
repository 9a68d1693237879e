// Serves the web build under /app/, with the browser's security headers.
import { existsSync } from 'node:fs';
import path from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { NO_BUILD_PAGE } from './noBuildPage.js';

const BASE = '/app/';
const PAGE = 'index.html';

const FILE_NAME = /\.\w+$/;
const CONTENT_HASH = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
const FOR_A_YEAR = 'public, max-age=31536000, immutable';

const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // React Native for Web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      // Photos are picked, read back and shown through blob: and data: addresses. 'self' covers the socket.
      imgSrc: ["'self'", 'blob:', 'data:'],
      connectSrc: ["'self'", 'blob:', 'data:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'self'"],
    },
  },
  // The other hosts under the company's domain are not this server's to decide for.
  strictTransportSecurity: { includeSubDomains: false },
};

export default async function site(app, { webRoot }) {
  // The API's defaults would otherwise win over the headers set below.
  app.addHook('onRequest', async (request, reply) => {
    reply.removeHeader('content-security-policy').removeHeader('cache-control');
  });
  await app.register(helmet, SECURITY_HEADERS);
  await app.register(fastifyStatic, {
    serve: false,
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
    // npm gives every packed file the same date, so neither a date nor an ETag made from it tells releases apart.
    etag: false,
    lastModified: false,
    setHeaders(response, file) {
      const hashed = CONTENT_HASH.test(file.replace(/\.(br|gz)$/, ''));
      response.setHeader('cache-control', hashed ? FOR_A_YEAR : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });

  const root = path.resolve(webRoot);

  for (const url of ['/', '/app']) {
    app.get(url, (request, reply) => reply.redirect(BASE));
  }

  app.get(`${BASE}*`, (request, reply) => {
    // Any address but a file's is a screen of the app. A missing script must be a 404, never the page.
    const asked = request.params['*'];
    if (FILE_NAME.test(asked)) return reply.sendFile(asked, root);
    if (existsSync(path.join(root, PAGE))) return reply.sendFile(PAGE, root);
    return reply.code(503).type('text/html; charset=utf-8').send(NO_BUILD_PAGE);
  });
}
