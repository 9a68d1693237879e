// Backing up and restoring through the command line. On PostgreSQL this is also the move up from SQLite.
import assert from 'node:assert/strict';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { openDatabase } from '../database/open.js';
import { PERSONAS } from '../demo/personas.js';
import { folderFor, serving, wellbeing } from '../testing/commandLine.js';
import { createTestDatabase } from '../testing/databases.js';
import { callerAt, signInAt } from '../testing/overHttp.js';
import { describeTables } from './copyTables.js';

async function contentsOf(dataDir) {
  const { db, close } = await openDatabase({ dataDir });
  const contents = {};
  for (const { name, key } of await describeTables(db)) {
    assert.ok(key.length > 0, `${name} needs a primary key to be copied`);
    contents[name] = await key
      .reduce((query, column) => query.orderBy(column), db.selectFrom(name).selectAll())
      .execute();
  }
  await close();
  return contents;
}

async function succeeds(args, env) {
  const { code, output } = await wellbeing(args, env);
  assert.equal(code, 0, output);
}

test('a backup made while serving restores every row, photos included, and can be backed up again', async (t) => {
  const folder = folderFor(t);
  const [original, moved, back, first, second] = ['original', 'moved', 'back', '1.backup', '2.backup'].map(
    (name) => join(folder, name),
  );
  const demo = await serving(['demo', '--data', original]);
  t.after(() => demo.stop());
  const maya = await signInAt(demo.url, PERSONAS.employee.email);
  const picture = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const { id: photoId } = await maya.post('/photos', picture, {
    'content-type': 'image/jpeg',
    'idempotency-key': 'photo',
  });
  const photo = await maya.get(`/photos/${photoId}`);
  await succeeds(['backup', first, '--data', original]);

  const { databaseUrl = '', drop } = await createTestDatabase();
  const env = { DATABASE_URL: databaseUrl };
  await succeeds(['restore', first, '--data', moved], env);
  const restored = await serving(['serve', '--data', moved], env);
  t.after(() => restored.stop().then(drop));
  await succeeds(['backup', second, '--data', moved], env);
  await succeeds(['restore', second, '--data', back]);

  const contents = await contentsOf(original);
  assert.ok(contents.activities.length > 2048);
  assert.deepEqual(await contentsOf(back), contents);
  assert.deepEqual(await callerAt(restored.url, maya.token).get(`/photos/${photoId}`), photo);
  assert.match(
    (await wellbeing(['restore', first, '--data', moved], env)).output,
    /already holds an organisation/,
  );
});

test('a wrong folder, an existing file or a broken backup is refused, and nothing changes', async (t) => {
  const folder = folderFor(t);
  const [data, empty, file] = ['data', 'empty', 'backup'].map((name) => join(folder, name));
  assert.match((await wellbeing(['backup', file, '--data', data])).output, /holds no database/);
  assert.equal(existsSync(data), false);

  await succeeds(['init', '--data', data, '--org', 'Co', '--admin', 'a@example.com', '--timezone', 'UTC']);
  await succeeds(['backup', file, '--data', data]);
  assert.match((await wellbeing(['backup', file, '--data', data])).output, /already exists/);

  const whole = readFileSync(file);
  for (const broken of ['', 'email,name\n'.repeat(100), whole.subarray(0, whole.length / 2)]) {
    writeFileSync(file, broken);
    assert.match((await wellbeing(['restore', file, '--data', empty])).output, /can't be read as a backup/);
  }
  assert.deepEqual((await contentsOf(empty)).users, []);
});
