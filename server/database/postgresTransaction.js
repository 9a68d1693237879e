// One PostgreSQL transaction in few round trips: statements are sent without waiting for answers that nobody reads.
import { PostgresDialect } from 'kysely';
import { kyselyOver } from './kyselyOver.js';
import { shortcuts } from './prepared.js';

// Bounds the memory that a long run of inserts takes.
const MOST_UNANSWERED = 8;
const NO_ROWS = { rows: [] };
const dialect = new PostgresDialect({});

// `client` is pipelined, so its statements run in the order in which they were sent.
export async function runTransaction(client, work) {
  const { stream } = client.connection;
  let unanswered = 0;
  let failure;
  let isOver = false;

  // Whatever is sent before the work next waits goes out in one write.
  function send(text, values) {
    // Work that outlives its transaction must not reach the connection's next one.
    if (isOver) return Promise.reject(new Error('This transaction is over.'));
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    return client.query(text, values);
  }

  // After a failure PostgreSQL refuses every later statement, and turns the commit into a rollback.
  function sendAhead(text, values) {
    if (isOver || unanswered >= MOST_UNANSWERED) return send(text, values);
    unanswered += 1;
    send(text, values).then(
      () => (unanswered -= 1),
      (error) => (failure ??= error),
    );
    return NO_ROWS;
  }

  const db = kyselyOver(dialect, async (text, values) => {
    const { rows, rowCount } = await send(text, values);
    return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
  });
  shortcuts.set(db, (text, values, givesRows) => (givesRows ? send : sendAhead)(text, values));

  function end(statement) {
    isOver = true;
    return client.query(statement);
  }

  try {
    sendAhead('begin');
    const result = await work(db);
    await end('commit');
    if (failure) throw failure;
    return result;
  } catch (error) {
    // This fails only on a broken connection, which has ended the transaction too.
    await end('rollback').catch(() => {});
    throw failure ?? error;
  }
}
