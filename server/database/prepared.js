// Queries that are built and compiled once, for paths where building them would cost more than running them.
import { sql } from 'kysely';
import { chunked } from '../chunked.js';

const names = new Map();
export const statementName = (text) => names.get(text);

// For each Kysely instance that has one, a quicker way to run `(sql, parameters, givesRows)` than through Kysely.
export const shortcuts = new WeakMap();

class Slot {
  constructor(read) {
    this.read = read;
  }
}

const slots = (pick) =>
  new Proxy({}, { get: (_, field) => sql.val(new Slot((values) => pick(values)[field])) });

// `build(db, values)` returns a Kysely query that uses `values.x` wherever a value goes.
// The result is called as `run(db, values)` for all rows, or `run.first(db, values)`.
// A write that returns no rows may resolve before it has run. If it fails, so does its transaction.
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

  function execute(db, values) {
    const { sql: text, query, queryId, parameters } = compile(db);
    const bound = parameters.map((parameter) =>
      parameter instanceof Slot ? parameter.read(values) : parameter,
    );
    const shortcut = shortcuts.get(db);
    return shortcut
      ? shortcut(text, bound, query.kind === 'SelectQueryNode' || Boolean(query.returning))
      : db.getExecutor().executeQuery({ sql: text, query, queryId, parameters: bound });
  }

  const run = async (db, values) => (await execute(db, values)).rows;
  run.first = async (db, values) => (await execute(db, values)).rows[0];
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

// Like `prepared`, for a list of any length: `build(db, ids, values)` is compiled for a few lengths.
export function preparedForIds(build) {
  const batches = BATCH_SIZES.map((size) => {
    // A shorter list is filled up with its first id.
    const id = (index) => sql.val(new Slot(({ ids }) => ids[index] ?? ids[0]));
    const ids = Array.from({ length: size }, (_, index) => id(index));
    return {
      size,
      run: prepared((db) =>
        build(
          db,
          ids,
          slots(({ values }) => values),
        ),
      ),
    };
  });

  return async (db, allIds, values) => {
    const rows = [];
    for (const ids of chunked(allIds, BATCH_SIZES[0])) {
      const { run } = batches.findLast(({ size }) => size >= ids.length);
      rows.push(...(await run(db, { ids, values })));
    }
    return rows;
  };
}

// For an upsert's update: each column takes the value that was to be inserted.
export const takeInserted = (columns) =>
  Object.fromEntries(columns.map((column) => [column, sql.ref(`excluded.${column}`)]));
