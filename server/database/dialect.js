// The few places where SQLite and PostgreSQL need different SQL.
import { PostgresAdapter, sql } from 'kysely';

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

// Holds the selected rows until the transaction ends. SQLite's one writer already holds them all.
// "No key" leaves others free to insert rows that refer to these.
export const locking = (db, select) => (isPostgres(db) ? select.forNoKeyUpdate() : select);

// Stores a table of small rows in key order, so that neighbours are read and written together.
export const clustered = (db, table) => (isPostgres(db) ? table : table.modifyEnd(sql`without rowid`));

export const bytesType = (db) => (isPostgres(db) ? 'bytea' : 'blob');

const UNAVAILABLE_CODES =
  /^(SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN)|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|08|25006|25P03|53|57P)/;
// The pg driver gives these no code.
const UNAVAILABLE_MESSAGES =
  /^(Connection terminated|timeout exceeded when|Client has encountered a connection)/;

export const isUnavailable = ({ syscall, code = '', message }) =>
  syscall === 'connect' || UNAVAILABLE_CODES.test(code) || UNAVAILABLE_MESSAGES.test(message);
