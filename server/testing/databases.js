// An empty database for one test: in memory, or on the PostgreSQL server that TEST_DATABASE_URL names.
import { randomUUID } from 'node:crypto';

export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const { default: pg } = await import('pg');
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createTestDatabase() {
  if (!postgresUrl) return { drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    databaseUrl: new URL(`/${name}`, postgresUrl).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
