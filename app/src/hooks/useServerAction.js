// A write that needs a connection, such as joining or redeeming.
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { HOME, refresh, updateMe } from '../services/cache';
import { useConnection } from '../services/connection';
import { ApiError, request } from '../services/http';

const needsConnection = () =>
  new ApiError({ code: 'offline', message: "You're offline, and this needs a connection." });

// `describe(...args)` gives `{ method, path, body, contentType }`. `run(...args)` never throws: it resolves
// with `{ ok, reply, error }` once the paths under `refresh` are up to date.
export function useServerAction(describe, { refresh: prefixes = [] } = {}) {
  const [state, setState] = useState({ busy: false, error: null });
  const inFlight = useRef(new Map());
  const unanswered = useRef(new Map());

  async function send(signature, { method, path, ...content }) {
    if (!useConnection.getState().online) throw needsConnection();
    // Trying again after a lost reply reuses the key, so that nothing is redeemed or created twice.
    const idempotencyKey = unanswered.current.get(signature) ?? randomUUID();
    if (!content.contentType) unanswered.current.set(signature, idempotencyKey);
    try {
      const reply = await request(method, path, { ...content, idempotencyKey });
      unanswered.current.clear();
      if (reply?.me) updateMe(reply.me);
      await refresh(reply?.me ? [HOME, ...prefixes] : prefixes);
      return reply;
    } catch (error) {
      if (error.refused) unanswered.current.delete(signature);
      throw error;
    }
  }

  async function attempt(signature, write) {
    setState({ busy: true, error: null });
    const result = await send(signature, write).then(
      (reply) => ({ ok: true, reply, error: null }),
      (error) => ({ ok: false, error }),
    );
    inFlight.current.delete(signature);
    setState({ busy: inFlight.current.size > 0, error: result.error });
    return result;
  }

  function run(...args) {
    const write = describe(...args);
    const signature = JSON.stringify([write.method, write.path, write.contentType ?? write.body]);
    // A double tap joins the first.
    if (!inFlight.current.has(signature)) inFlight.current.set(signature, attempt(signature, write));
    return inFlight.current.get(signature);
  }

  return { ...state, run };
}
