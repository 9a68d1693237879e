// PostgreSQL: a pool of connections, and a channel to the other server processes.
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { openChannel } from './channel.js';
import { runTransaction } from './postgresTransaction.js';
import { shortcuts, statementName } from './prepared.js';
import { together } from './together.js';

const DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 3;

// Counts, sums and epoch milliseconds all fit a JavaScript number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// A named statement is parsed and planned once for each connection.
class PreparingClient extends pg.Client {
  query(text, values, callback) {
    const name = statementName(text);
    return super.query(name ? { name, text } : text, values, callback);
  }
}

// Sends the queries in one write, without waiting for each other's answers. Each still succeeds or fails alone.
async function sendAll(pool, queries) {
  const client = await pool.connect();
  client.connection.stream.cork();
  const answers = queries.map(({ text, values }) => client.query(text, values));
  client.connection.stream.uncork();
  Promise.allSettled(answers).then(() => client.release());
  return answers;
}

export function openPostgres(connectionString) {
  const settings = {
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    // Left to the system, a machine that vanished would be noticed after two hours, its locks held meanwhile.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    idle_in_transaction_session_timeout: 60_000,
  };
  const pool = new pg.Pool({ ...settings, Client: PreparingClient, pipeline: true });
  // A broken connection fails its query and leaves the pool. Unheard, its error would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const inOneTrip = together((queries) => sendAll(pool, queries));
  shortcuts.set(db, (text, values) => inOneTrip({ text, values }));

  async function write(work, retriesLeft = DEADLOCK_RETRIES) {
    const client = await pool.connect();
    try {
      return await runTransaction(client, work).finally(() => client.release());
    } catch (error) {
      if (error.code !== DEADLOCK || retriesLeft === 0) throw error;
      return write(work, retriesLeft - 1);
    }
  }

  return {
    db,
    write,
    openChannel: (listeners) => openChannel(settings, listeners),
    close: () => db.destroy(),
  };
}
