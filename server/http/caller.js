// Calls a built server's routes in process, as one person. The demo's seeding and the tests use it.
const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

const forEachMethod = (call) =>
  Object.fromEntries(METHODS.map((method) => [method, (...rest) => call(method.toUpperCase(), ...rest)]));

// `caller.post(url, body, headers)` gives the reply's body, and throws unless it is a 2xx.
// `caller.try.post(...)` gives `{ status, headers, body }` whatever the status.
export function createCaller(app, token) {
  async function attempt(method, url, payload, headers) {
    const reply = await app.inject({
      method,
      url,
      payload,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    const isJson = reply.headers['content-type']?.startsWith('application/json');
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: isJson ? reply.json() : reply.rawPayload,
    };
  }

  async function succeed(method, url, ...rest) {
    const { status, body } = await attempt(method, url, ...rest);
    if (status >= 300) throw new Error(`${method} ${url} answered ${status} ${body.code}: ${body.message}`);
    return body;
  }

  return { token, ...forEachMethod(succeed), try: forEachMethod(attempt) };
}
