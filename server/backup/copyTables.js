// Copies every row from one database to another with the same migrations, in bounded memory.
import { sql } from 'kysely';
import { preparedForRows } from '../database/prepared.js';

const ROWS_AT_ONCE = 2048;
const PHOTOS_AT_ONCE = 4;

// Read from a SQLite database, in the order of creation, which puts a table after those it refers to.
export async function describeTables(sqliteDb) {
  const { rows } = await sql`
    select tables.name as "table", columns.name, columns.type, columns.pk
    from sqlite_master as tables, pragma_table_info(tables.name) as columns
    where tables.type = 'table' and tables.name not like 'sqlite%' and tables.name != 'migrations'
    order by tables.rowid, columns.pk`.execute(sqliteDb);

  return [...new Set(rows.map(({ table }) => table))].map((name) => {
    const columns = rows.filter(({ table }) => table === name);
    return {
      name,
      columns: columns.map((column) => column.name),
      key: columns.filter(({ pk }) => pk > 0).map((column) => column.name),
      pageRows: columns.some(({ type }) => /blob/i.test(type)) ? PHOTOS_AT_ONCE : ROWS_AT_ONCE,
    };
  });
}

async function copyTable(from, to, { name, columns, key, pageRows }) {
  const insert = preparedForRows(columns, (db, rows) => db.insertInto(name).values(rows));
  const keyColumns = sql.join(key.map((column) => sql.ref(column)));
  const firstPage = from.selectFrom(name).selectAll().orderBy(keyColumns).limit(pageRows);

  for (let rows = await firstPage.execute(); rows.length > 0;) {
    await insert(to, rows);
    const lastKey = sql.join(key.map((column) => rows.at(-1)[column]));
    rows = await firstPage.where(sql`(${keyColumns}) > (${lastKey})`).execute();
  }
}

export async function copyTables(from, to, tables) {
  for (const table of tables) await copyTable(from, to, table);
}
