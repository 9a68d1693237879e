// Queries that are built and compiled once, for paths where building them would cost more than running them.
import { sql } from 'kysely';

const names = new Map();
export const statementName = (text) => names.get(text);

class Slot {
  constructor(read) {
    this.read = read;
  }
}

const slots = (pick) =>
  new Proxy({}, { get: (_, field) => sql.val(new Slot((values) => pick(values)[field])) });

// `build(db, values)` returns a Kysely query that uses `values.x` wherever a value goes.
// The result is called as `run(db, values)` for all rows, or `run.first(db, values)`.
export function prepared(build) {
  const compiledByDialect = new Map();

  function compile(db) {
    const dialect = db.getExecutor().adapter.constructor;
    if (!compiledByDialect.has(dialect)) {
      const compiled = build(
        db,
        slots((values) => values),
      ).compile();
      if (!names.has(compiled.sql)) names.set(compiled.sql, `statement${names.size}`);
      compiledByDialect.set(dialect, compiled);
    }
    return compiledByDialect.get(dialect);
  }

  async function run(db, values) {
    const { sql: text, query, queryId, parameters } = compile(db);
    const bound = parameters.map((parameter) =>
      parameter instanceof Slot ? parameter.read(values) : parameter,
    );
    return (await db.getExecutor().executeQuery({ sql: text, query, queryId, parameters: bound })).rows;
  }

  run.first = async (db, values) => (await run(db, values))[0];
  return run;
}

const BATCH_SIZES = [64, 16, 4, 1];

// Like `prepared`, for inserts of any number of rows: `build(db, rows)` is compiled for a few sizes.
export function preparedForRows(columns, build) {
  const rowOfSlots = (index) => {
    const row = slots((rows) => rows[index]);
    return Object.fromEntries(columns.map((column) => [column, row[column]]));
  };
  const batches = BATCH_SIZES.map((size) => ({
    size,
    run: prepared((db) =>
      build(
        db,
        Array.from({ length: size }, (_, index) => rowOfSlots(index)),
      ),
    ),
  }));

  return async (db, rows) => {
    const returned = [];
    let done = 0;
    for (const { size, run } of batches) {
      for (; rows.length - done >= size; done += size) {
        returned.push(...(await run(db, rows.slice(done, done + size))));
      }
    }
    return returned;
  };
}

// For an upsert's update: each column takes the value that was to be inserted.
export const takeInserted = (columns) =>
  Object.fromEntries(columns.map((column) => [column, sql.ref(`excluded.${column}`)]));
