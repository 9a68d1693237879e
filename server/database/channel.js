// Carries bus messages between server processes over PostgreSQL's LISTEN and NOTIFY.
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { chunked } from '../chunked.js';

const RECONNECT_MS = 1000;
// A notification holds under 8,000 bytes, and a message is a type and a few ids.
const MESSAGES_PER_NOTIFICATION = 25;

export async function openChannel(settings, { onMessage, onGap }) {
  const sender = randomUUID();
  let client = null;
  let closed = false;
  let outgoing = [];
  let lastTrip = Promise.resolve();
  let nextTrip = null;

  function receive({ payload }) {
    const { from, messages, gap } = JSON.parse(payload);
    if (gap) onGap();
    else if (from !== sender) messages.forEach(onMessage);
  }

  // A failure means a broken connection, whose return announces a gap.
  const notify = (contents) =>
    client
      ?.query("select pg_notify('wellbeing', content) from unnest($1::text[]) as content", [
        contents.map((content) => JSON.stringify(content)),
      ])
      .catch(() => {});

  async function connect() {
    const fresh = new pg.Client(settings);
    fresh.on('error', () => {});
    fresh.on('notification', receive);
    await fresh.connect();
    await fresh.query('listen wellbeing');
    if (closed) return fresh.end();
    fresh.once('end', reconnectSoon);
    client = fresh;
  }

  function reconnectSoon() {
    client = null;
    // Messages were missed in both directions, so every process is told, this one included.
    const retry = () => connect().then(() => notify([{ gap: true }]), reconnectSoon);
    if (!closed) setTimeout(retry, RECONNECT_MS).unref();
  }

  function makeTrip() {
    const batches = chunked(outgoing, MESSAGES_PER_NOTIFICATION);
    outgoing = [];
    nextTrip = null;
    return notify(batches.map((messages) => ({ from: sender, messages })));
  }

  await connect();
  // This process may replace one that died between a commit and its announcement.
  await notify([{ gap: true }]);
  return {
    // Callers who arrive during one round trip share the next. Even an empty trip brings back
    // every notification that was sent before it.
    send(messages) {
      outgoing.push(...messages);
      nextTrip ??= lastTrip = lastTrip.then(makeTrip);
      return nextTrip;
    },
    async close() {
      closed = true;
      await lastTrip;
      await client?.end();
    },
  };
}
