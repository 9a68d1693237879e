// A backup is one SQLite file, whichever database it came from, so the usual migrations keep old ones readable.
import { copyFile, mkdtemp, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import { hasOrganisation } from '../account/enrol.js';
import { isPostgres } from '../database/dialect.js';
import { openDatabase, sqliteFileIn } from '../database/open.js';
import { copyTables, describeTables } from './copyTables.js';

async function inScratchFolder(parent, work) {
  const folder = await mkdtemp(join(parent, '.wellbeing-'));
  return work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}

async function copyFromPostgres(db, dataDir) {
  const copy = await openDatabase({ dataDir });
  const tables = await describeTables(copy.db);
  await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => copy.write((target) => copyTables(snapshot, target, tables)))
    .finally(copy.close);
}

async function sealForOwner(file) {
  const handle = await open(file, 'r+');
  await handle.chmod(0o600);
  await handle.sync();
  await handle.close();
}

// The file appears only when it is whole.
export async function writeBackup({ db }, file) {
  if (!(await hasOrganisation(db)))
    throw new Error('There is nothing to back up. Check --data and DATABASE_URL.');
  await inScratchFolder(dirname(file), async (folder) => {
    const copy = sqliteFileIn(folder);
    if (isPostgres(db)) await copyFromPostgres(db, folder);
    else await sql`vacuum into ${copy}`.execute(db);
    await sealForOwner(copy);
    await rename(copy, file);
  });
}

async function openBackup(file, folder) {
  // Opening migrates, so a copy is opened and the backup stays as it is.
  await copyFile(file, sqliteFileIn(folder));
  try {
    const backup = await openDatabase({ dataDir: folder });
    if (await hasOrganisation(backup.db)) return backup;
    await backup.close();
    throw new Error('it holds no organisation');
  } catch (error) {
    throw new Error(`${file} can't be read as a backup: ${error.message}`, { cause: error });
  }
}

// All or nothing, and only into a database with no organisation.
export async function restoreBackup(database, file, scratchParent) {
  if (await hasOrganisation(database.db)) {
    throw new Error(
      'That database already holds an organisation. Restore into a new data folder or an empty database.',
    );
  }
  await inScratchFolder(scratchParent, async (folder) => {
    const backup = await openBackup(file, folder);
    const tables = await describeTables(backup.db);
    await database.write((target) => copyTables(backup.db, target, tables)).finally(backup.close);
  });
}
