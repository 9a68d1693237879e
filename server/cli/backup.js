// `wellbeing backup`
import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import { writeBackup } from '../backup/backups.js';
import { openDatabase, sqliteFileIn } from '../database/open.js';
import { readSettings } from '../settings.js';

export async function run({ data: dataDir }, file) {
  const settings = { ...readSettings(process.env), dataDir };
  if (existsSync(file)) throw new Error(`${file} already exists. Choose a new name for the backup.`);
  if (!existsSync(dirname(file)))
    throw new Error(`There is no folder ${dirname(file)} to put the backup in.`);
  if (!settings.databaseUrl && !existsSync(sqliteFileIn(dataDir))) {
    throw new Error(`${dataDir} holds no database. Name the data folder with --data, or set DATABASE_URL.`);
  }
  const database = await openDatabase(settings);
  await writeBackup(database, file).finally(database.close);
  console.log(`Wrote ${file}. It holds everyone's private data, so keep it safe.`);
}
