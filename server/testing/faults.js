// The switch that makes a test server delay, fail or refuse. No real server has it.
import { setTimeout as sleep } from 'node:timers/promises';

// A fault is `{ method, path, times }`, all optional, which choose the requests (`path` is a prefix, and
// `when(request)` can decide instead), with any of:
//   delayMs     wait before doing anything else
//   status      answer with this status, and `code`, `message` and `headers`, without doing the work
//   foreign     answer as a proxy or a hotel portal would: an HTML page, without our Idempotency-Key echo
//   drop        close the connection without doing the work
//   loseReply   do the work, then close the connection in place of the reply
export function installFaults(app, faults) {
  function take(request) {
    const fault = faults.find(
      ({ method = request.method, path = '', times = Infinity, when = () => true }) =>
        times > 0 && method === request.method && request.url.startsWith(path) && when(request),
    );
    if (fault?.times) fault.times -= 1;
    return fault ?? {};
  }

  function hangUp(request, reply) {
    reply.hijack();
    request.raw.socket.destroy();
  }

  app.decorateRequest('losesReply', false);
  app.addHook('onRequest', async (request, reply) => {
    const {
      delayMs,
      status,
      code = 'test_fault',
      message = 'A test fault.',
      headers = {},
      foreign,
      drop,
      loseReply,
    } = take(request);
    if (delayMs) await sleep(delayMs);
    request.losesReply = loseReply;
    if (drop) return hangUp(request, reply);
    if (foreign) {
      return reply
        .code(status ?? 200)
        .removeHeader('idempotency-key')
        .headers(headers)
        .type('text/html')
        .send('<h1>Welcome to the hotel</h1>');
    }
    if (status) return reply.code(status).headers(headers).send({ code, message });
  });
  app.addHook('onSend', async (request) => {
    if (request.losesReply) request.raw.socket.destroy();
  });
}
