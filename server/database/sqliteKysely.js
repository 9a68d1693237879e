// Kysely on one better-sqlite3 connection, with statements prepared once and rows built the quick way.
import { SqliteDialect, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import { kyselyOver } from './kyselyOver.js';
import { shortcuts } from './prepared.js';

const STATEMENTS_KEPT = 400;

class PlannedOnceCompiler extends SqliteQueryCompiler {
  // The plus changes no value. Without it, SQLite plans a statement again each time a LIMIT or LIKE is bound.
  getCurrentParameterPlaceholder() {
    return '+?';
  }
}

class PlannedOnceDialect extends SqliteDialect {
  createQueryCompiler = () => new PlannedOnceCompiler();
}

// The driver's own row objects take twice as long to make, and are slow to read and copy.
function readerOf(statement) {
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  function toRow(values) {
    const row = { ...blank };
    for (let index = 0; index < names.length; index += 1) row[names[index]] = values[index];
    return row;
  }
  statement.raw();
  return (parameters) => ({ rows: statement.all(parameters).map(toRow) });
}

const writerOf = (statement) => (parameters) => ({
  rows: [],
  numAffectedRows: BigInt(statement.run(parameters).changes),
});

// Gives `execute(sql, parameters)`, which runs at once.
export function executorFor(handle) {
  const statements = new LRUCache({
    max: STATEMENTS_KEPT,
    memoMethod(sql) {
      // A kept statement remembers its columns, which a migration can change.
      if (/^(alter|drop) /i.test(sql)) statements.clear();
      const statement = handle.prepare(sql);
      return statement.reader ? readerOf(statement) : writerOf(statement);
    },
  });
  return (sql, parameters = []) => statements.memo(sql)(parameters);
}

export function sqliteKysely(execute) {
  const db = kyselyOver(new PlannedOnceDialect(), execute);
  shortcuts.set(db, execute);
  return db;
}
