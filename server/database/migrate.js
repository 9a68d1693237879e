// Applies the migrations that a database lacks, all or none, one process at a time.
import { readdirSync } from 'node:fs';
import { sql } from 'kysely';
import { isPostgres } from './dialect.js';

const FOLDER = new URL('./migrations/', import.meta.url);
const MIGRATION_LOCK = 7_140_001;

const MIGRATIONS = readdirSync(FOLDER)
  .map((file) => file.replace(/\.js$/, ''))
  .sort();

export async function migrate(db) {
  if (isPostgres(db)) await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(db);
  await db.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('name', 'text', (column) => column.primaryKey())
    .execute();

  const applied = (await db.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
  const unknown = applied.find((name) => !MIGRATIONS.includes(name));
  if (unknown) {
    throw new Error(
      `This database is from a newer release (it has migration ${unknown}). Upgrade wellbeing to open it.`,
    );
  }

  for (const name of MIGRATIONS.filter((known) => !applied.includes(known))) {
    const { up } = await import(new URL(`${name}.js`, FOLDER));
    await up(db);
    await db.insertInto('migrations').values({ name }).execute();
  }
}
