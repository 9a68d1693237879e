// A caller that reaches a server in another process.
import { createCaller } from '../http/caller.js';

export function callerAt(address, token) {
  async function inject({ method, url, payload, headers }) {
    const isJson = typeof payload === 'object' && !Buffer.isBuffer(payload);
    const reply = await fetch(new URL(url, address), {
      method,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const rawPayload = Buffer.from(await reply.arrayBuffer());
    return {
      statusCode: reply.status,
      headers: Object.fromEntries(reply.headers),
      rawPayload,
      json: () => JSON.parse(rawPayload),
    };
  }
  return createCaller({ inject }, token);
}

export async function signInAt(address, email, readCode) {
  const { token, verified } = await callerAt(address).post('/auth/start', { email });
  const caller = callerAt(address, token);
  if (!verified) await caller.post('/auth/verify', { code: await readCode() });
  return caller;
}
