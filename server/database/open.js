// Opens the database that the settings name, and brings it up to date.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { migrate } from './migrate.js';

export const sqliteFileIn = (dataDir) => join(dataDir, 'wellbeing.sqlite');

// Each driver is loaded only when chosen, which saves memory and start-up time.
async function connect({ databaseUrl, dataDir }) {
  if (databaseUrl) return (await import('./postgres.js')).openPostgres(databaseUrl);
  const { openSqlite } = await import('./sqlite.js');
  if (!dataDir) return openSqlite(':memory:');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(sqliteFileIn(dataDir));
}

// Gives `db` for reads, and `write(work)`, which runs `work(db)` in a transaction and resolves once
// that is on disk. Inside `work`, use only the `db` that it is given: the outer one would wait forever.
export async function openDatabase(settings) {
  const database = await connect(settings);
  try {
    await database.write(migrate);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
