// Mounts route definitions on Fastify. docs/architecture.md describes a definition's fields.
import { z } from 'zod';
import { lockStanding } from '../ledger/standings.js';
import { createBodyQueue, refusalOfCrowded } from './bodies.js';
import { createGuard } from './guard.js';
import { keepsReceipt, once, onceFinished } from './receipts.js';
import { transact } from './transact.js';
import { validatorCompiler } from './validation.js';

export const jsonSchema = (shape, io) =>
  z.toJSONSchema(shape, { target: 'openapi-3.0', io, unrepresentable: 'any' });

function direct(route, context) {
  const work = () => route.handler(context);
  return keepsReceipt(route) ? onceFinished(context, work) : work();
}

async function write(route, context) {
  context.prepared = await route.prepare?.(context);
  return transact(context, async (inside) => {
    inside.standing = await lockStanding(inside.db, inside.me.id);
    const work = () => route.handler(inside);
    const result = await (keepsReceipt(route) ? once(inside, work) : work());
    return route.present ? route.present(inside, result) : result;
  });
}

function mount(app, route, server) {
  const { method, url, access, params, query, body, response, bodyLimit } = route;
  const perform = method === 'GET' || route.transaction === false ? direct : write;
  const shapes = {
    params,
    querystring: query,
    body,
    response: response && { 200: jsonSchema(response, 'output') },
  };

  app.route({
    method,
    url,
    bodyLimit,
    config: { access },
    schema: Object.fromEntries(Object.entries(shapes).filter(([, shape]) => shape)),
    async handler(request, reply) {
      const result = await perform(route, {
        server,
        db: server.database.db,
        now: server.clock.now(),
        me: request.me,
        params: request.params,
        query: request.query,
        body: route.accepts ? (request.body ?? Buffer.alloc(0)) : request.body,
        request,
        reply,
      });
      if (response || route.produces) return result;
      return reply.code(204).send();
    },
  });
}

export default async function api(app, { server, routes }) {
  app.decorateRequest('me', null);
  app.setValidatorCompiler(validatorCompiler);
  app.addHook('onRequest', createGuard(server));
  app.addHook('onRequest', createBodyQueue());

  app.register(async (json) => {
    // Many clients label even an empty body as JSON.
    const parse = json.getDefaultJsonParser('error', 'error');
    json.removeAllContentTypeParsers();
    json.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) => {
      const crowded = refusalOfCrowded(text);
      return text && !crowded ? parse(request, text, done) : done(crowded);
    });
    routes.filter((route) => !route.accepts).forEach((route) => mount(json, route, server));
  });

  app.register(async (files) => {
    files.removeAllContentTypeParsers();
    files.addContentTypeParser('*', { parseAs: 'buffer' }, (request, bytes, done) => done(null, bytes));
    routes.filter((route) => route.accepts).forEach((route) => mount(files, route, server));
  });
}
