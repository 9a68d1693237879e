// `wellbeing restore`
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { restoreBackup } from '../backup/backups.js';
import { openDatabase } from '../database/open.js';
import { readSettings } from '../settings.js';

export async function run({ data: dataDir }, file) {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  const settings = { ...readSettings(process.env), dataDir };
  const database = await openDatabase(settings);
  await restoreBackup(database, file, settings.databaseUrl ? tmpdir() : dataDir).finally(database.close);
  console.log(`Restored ${file} into ${settings.databaseUrl ? 'PostgreSQL' : dataDir}.`);
}
