// The one HTTP client: adds the sign-in, gives up in time, and tells our server's replies from anyone else's.
import { activityType } from '@wellbeing/rules/catalogue';
import { serverUrl } from './serverUrl';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;
const FAILURES = {
  unreachable: "We couldn't reach the server. Check your connection and try again.",
  timeout: 'The server is taking too long to answer. Try again in a moment.',
  unexpected_reply:
    'Something other than the server answered. If this Wi-Fi has a sign-in page, open it first.',
  server_unavailable: 'The server is having trouble. Try again in a moment.',
  too_large: 'This is too large for the network between you and the server.',
};

// `refused` means that our server understood the request and said no, so the same request is pointless.
export class ApiError extends Error {
  constructor({ status = 0, code, message = FAILURES[code], fields, refused = false, retryAfterMs }) {
    super(message);
    Object.assign(this, { name: 'ApiError', status, code, fields, refused, retryAfterMs });
  }
}

let caller = null;

// Says whom requests are sent as: `{ getToken, onExpired }`, or null for nobody.
export function setCaller(next) {
  caller = next;
}

// For what fetches by itself, such as an image.
export const authHeaders = async () => ({ Authorization: `Bearer ${await caller.getToken()}` });

function retryAfterMs(response) {
  const value = response.headers.get('Retry-After');
  if (!value) return undefined;
  return (/^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now()) || undefined;
}

// A newer release on another device may have logged a type that this one doesn't have.
const withKnownTypes = (key, value) =>
  key === 'typeId' && value && !activityType(value) ? 'other-workout' : value;

async function readJson(response) {
  const text = await response.text();
  try {
    return JSON.parse(text, withKnownTypes);
  } catch {
    return undefined;
  }
}

function strangerCode(status) {
  if (status === 413) return 'too_large';
  return status >= 500 || status === 408 || status === 429 ? 'server_unavailable' : 'unexpected_reply';
}

async function readReply(response, { idempotencyKey, as }) {
  const { status, ok } = response;
  if (ok && as) return response[as]();
  const json = status === 204 ? null : await readJson(response);
  const echoed = !idempotencyKey || response.headers.get('Idempotency-Key') === idempotencyKey;
  if (ok && echoed && json !== undefined) return json;

  const failure = { status, retryAfterMs: retryAfterMs(response) };
  if (!echoed || !json?.code || !json.message) throw new ApiError({ ...failure, code: strangerCode(status) });
  const refused = status < 500 && ![401, 408, 429].includes(status);
  throw new ApiError({ ...failure, code: json.code, message: json.message, fields: json.fields, refused });
}

const rejectOnAbort = (signal) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

export const isExpiry = (error) => error.status === 401 && error.code !== 'unexpected_reply';

// Options: `body` (JSON, or raw bytes with `contentType`), `as` (a Response method, to read something other
// than JSON), `idempotencyKey`, `timeoutMs`, and `token` (in place of the sign-in's; null for none).
export async function request(method, path, options = {}) {
  const {
    body,
    contentType,
    idempotencyKey,
    timeoutMs = contentType ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
  } = options;
  // Taken before anything is awaited, so that a request is never sent as whoever signs in next.
  const sender = options.token === undefined ? caller : null;
  const token = sender ? await sender.getToken() : options.token;

  const headers = {};
  if (token) headers.Authorization = `Bearer ${token}`;
  if (idempotencyKey) headers['Idempotency-Key'] = idempotencyKey;
  if (body !== undefined) headers['Content-Type'] = contentType ?? 'application/json';

  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), timeoutMs);
  try {
    const reply = fetch(serverUrl() + path, {
      method,
      headers,
      body: contentType ? body : JSON.stringify(body),
      signal: deadline.signal,
    }).then((response) => readReply(response, options));
    // On Android, reading a body that was cut off never ends, not even on an abort.
    return await Promise.race([reply, rejectOnAbort(deadline.signal)]);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw new ApiError({ code: deadline.signal.aborted ? 'timeout' : 'unreachable' });
    }
    if (isExpiry(error) && sender && sender === caller) sender.onExpired();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

export const api = {
  get: (path, options) => request('GET', path, options),
  post: (path, body, options) => request('POST', path, { ...options, body }),
  put: (path, body, options) => request('PUT', path, { ...options, body }),
  patch: (path, body, options) => request('PATCH', path, { ...options, body }),
  delete: (path, options) => request('DELETE', path, options),
};
