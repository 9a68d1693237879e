// Bounds the memory that request bodies take, however many arrive and whatever they hold.
import { finished } from 'node:stream';
import { LIMITS } from '#rules/limits';
import { refusal } from '../errors.js';

// Node has read this much of a request before anyone looks at it.
const SMALL_BYTES = 64 * 1024;
// Room for the largest body, with some to spare for photos meanwhile.
const BYTES_AT_ONCE = LIMITS.staffFileBytes + 4 * 2 ** 20;
const MOST_WAITING = 500;
// A route's points and pauses, and what holds them.
const MOST_CONTAINERS = 2 * LIMITS.routePoints + 10;

function sizeOf({ headers, routeOptions: { bodyLimit } }) {
  const size = headers['transfer-encoding'] ? bodyLimit : Number(headers['content-length']);
  // A body that is declared too large is refused unread.
  return size > bodyLimit ? 0 : size;
}

// A hook under which large bodies wait, unread, until there is room. Each person sends one at a time,
// and all strangers count as one, so that nobody's slow connection can take all the room.
export function createBodyQueue() {
  const waiting = new Set();
  const admitted = new Map();
  let room = BYTES_AT_ONCE;

  function admit() {
    for (const body of waiting) {
      if (body.size > room || admitted.has(body.sender)) continue;
      waiting.delete(body);
      admitted.set(body.sender, body);
      room -= body.size;
      queueMicrotask(body.read);
    }
  }

  function leave(body) {
    if (waiting.delete(body)) return;
    admitted.delete(body.sender);
    room += body.size;
    admit();
  }

  return function waitForRoom(request, reply, done) {
    const size = request.method === 'GET' ? 0 : sizeOf(request);
    if (!(size > SMALL_BYTES)) return done();
    if (waiting.size >= MOST_WAITING) return done(refusal('busy', undefined, { retryAfterSec: 5 }));
    const body = { size, sender: request.me?.id, read: done };
    waiting.add(body);
    finished(reply.raw, () => leave(body));
    admit();
  };
}

// Parsed, each `{}` takes thirty times its size, so they are counted first.
export function refusalOfCrowded(json) {
  if (json.length <= MOST_CONTAINERS) return null;
  const opening = /[[{]/g;
  let count = 0;
  while (count <= MOST_CONTAINERS && opening.test(json)) count += 1;
  if (count <= MOST_CONTAINERS) return null;
  const limit = LIMITS.routePoints.toLocaleString('en');
  return refusal('too_large', `That is too large: no list can hold more than ${limit} items.`);
}
