// What both ends of the live socket agree on.

// The server sends `{ type: 'heartbeat' }` this often, since a browser cannot see a protocol ping.
export const HEARTBEAT_MS = 25_000;

export const CLOSE_CODES = {
  signedOut: 4401,
  // The person has too many newer sockets.
  replaced: 4409,
  // The server missed some events: reconnect and fetch again.
  outOfStep: 1012,
};
