// SQLite: one connection, with the writes that arrive together committed under one sync to disk.
import Sqlite from 'better-sqlite3';
import { checkpointerFor } from './checkpointer.js';
import { executorFor, sqliteKysely } from './sqliteKysely.js';

// Bounds how long reads wait behind one batch.
const WRITES_PER_COMMIT = 64;

export function openSqlite(file) {
  const handle = new Sqlite(file);
  handle.pragma('journal_mode = WAL');
  handle.pragma('synchronous = FULL');
  // At 16 MB in place of 4, by when the checkpointer has done most of the work.
  handle.pragma('wal_autocheckpoint = 4000');
  handle.pragma('foreign_keys = ON');
  // Savepoints journal to a temporary file, which needs no durability.
  handle.pragma('temp_store = MEMORY');
  // Erased journal text and routes must not linger in free pages.
  handle.pragma('secure_delete = ON');

  const run = executorFor(handle);
  const inside = sqliteKysely(run);
  const checkpointer = handle.memory ? null : checkpointerFor(file);

  // Reads share the connection, so they wait while it holds writes that are not committed yet.
  let committing = null;
  const read = (sql, parameters) =>
    committing ? committing.then(() => read(sql, parameters)) : run(sql, parameters);

  // A write that fails is undone alone, unless SQLite gave up the whole transaction (a full disk).
  async function attempt(write) {
    run('SAVEPOINT one_write');
    try {
      const result = await write.work(inside);
      return () => write.resolve(result);
    } catch (error) {
      if (!handle.inTransaction) throw error;
      run('ROLLBACK TO one_write');
      return () => write.reject(error);
    } finally {
      if (handle.inTransaction) run('RELEASE one_write');
    }
  }

  async function commit(writes) {
    try {
      // IMMEDIATE waits for another process's write, where a plain BEGIN would fail later.
      run('BEGIN IMMEDIATE');
      const answers = [];
      for (const write of writes) answers.push(await attempt(write));
      run('COMMIT');
      return answers;
    } finally {
      if (handle.inTransaction) run('ROLLBACK');
    }
  }

  const waiting = [];
  let draining = null;

  async function drain() {
    while (waiting.length > 0) {
      await new Promise(setImmediate);
      const writes = waiting.splice(0, WRITES_PER_COMMIT);
      committing = commit(writes).then(
        (answers) => answers.forEach((answer) => answer()),
        (error) => writes.forEach((write) => write.reject(error)),
      );
      await committing;
      committing = null;
      checkpointer?.noteWrites(writes.length);
    }
    draining = null;
  }

  return {
    db: sqliteKysely(read),
    write: (work) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      }),
    async close() {
      await draining;
      await checkpointer?.close();
      handle.close();
    },
  };
}
