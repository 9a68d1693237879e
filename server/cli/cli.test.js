// The command line, run as an employer would run it.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { openDatabase } from '../database/open.js';
import { codeInOutbox, folderFor, serving, wellbeing } from '../testing/commandLine.js';
import { createTestDatabase } from '../testing/databases.js';
import { callerAt, signInAt } from '../testing/overHttp.js';
import { assertTotalsEqualRecount } from '../testing/recount.js';

const ADMIN = 'ada@example.com';
const init = (data, env, ...more) =>
  wellbeing(
    [
      'init',
      '--data',
      data,
      '--org',
      'Müller & Söhne',
      '--admin',
      ' Ada@Example.com',
      '--timezone',
      'Europe/Berlin',
      ...more,
    ],
    env,
  );
const walk = () => ({
  id: randomUUID(),
  typeId: 'walking',
  source: 'manual',
  startedAt: new Date().toISOString(),
  durationSec: 1800,
});

async function serve(t, args, env) {
  const server = await serving(args, env);
  t.after(() => server.stop());
  return server;
}

test('init, serve, sign in from the outbox, and find the walk after a restart', async (t) => {
  const data = folderFor(t);
  const { databaseUrl = '', drop } = await createTestDatabase();
  const env = { DATABASE_URL: databaseUrl };
  assert.equal((await init(data, env)).code, 0);
  const first = await serve(t, ['serve', '--data', data], env);
  const admin = await signInAt(first.url, ADMIN, () => codeInOutbox(data));
  const { activity } = await admin.post('/activities', walk());
  assert.equal(await first.stop(), 0);

  const second = await serve(t, ['serve', '--data', data], env);
  t.after(drop);
  assert.deepEqual((await callerAt(second.url, admin.token).get('/activities')).items, [activity]);
  assert.match((await init(data, env)).output, /ada@example.com already has an account/);
  assert.equal((await init(data, env, '--admin', 'bo@example.org')).code, 0);
  assert.equal(
    (await (await signInAt(second.url, 'bo@example.org', () => codeInOutbox(data))).get('/me')).xp,
    0,
  );
  assert.ok(
    ![admin.token, codeInOutbox(data)].some((secret) => (first.output() + second.output()).includes(secret)),
  );
});

test('the code goes over SMTP, with a clear 503 while the mail server is away', async (t) => {
  const data = folderFor(t);
  const mails = [];
  const onData = (stream, session, done) => text(stream).then((mail) => done(null, mails.push(mail)));
  const startSmtp = async (port) => {
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 50,
      onData,
    });
    await once(smtp.listen(port, '127.0.0.1'), 'listening');
    return { port: smtp.server.address().port, stop: () => new Promise((resolve) => smtp.close(resolve)) };
  };
  const { port, stop } = await startSmtp(0);
  await stop();

  await init(data);
  const { url } = await serve(t, ['serve', '--data', data], {
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    MAIL_FROM: 'hr@example.com',
  });
  const { status, body } = await callerAt(url).try.post('/auth/start', { email: ADMIN });
  assert.deepEqual([status, body.code], [503, 'mail_unavailable']);

  t.after((await startSmtp(port)).stop);
  const admin = await signInAt(url, ADMIN, () => /Your code: (\d{6})/.exec(mails[0])[1]);
  assert.equal((await admin.get('/me')).orgName, 'Müller & Söhne');
  assert.match(mails[0], /^From: hr@example.com/m);
});

test('bad options and settings are named', async (t) => {
  const data = folderFor(t);
  const failures = [
    [init(data, {}, '--timezone', 'Berlin'), /--timezone/],
    [init(data, {}, '--admin', 'ada'), /--admin/],
    [wellbeing(['serve', '--data', data, '--port', 'http']), /--port/],
    [wellbeing(['serve', '--data', data], { DATABASE_URL: 'mysql://db' }), /DATABASE_URL/],
  ];
  for (const [running, cause] of failures) {
    const { code, output } = await running;
    assert.equal(code, 1);
    assert.match(output, cause);
  }
});

test('a database from a newer release is refused', async (t) => {
  const data = folderFor(t);
  const database = await openDatabase({ dataDir: data });
  await database.write((db) => db.insertInto('migrations').values({ name: '9999-future' }).execute());
  await database.close();
  assert.match((await wellbeing(['serve', '--data', data])).output, /newer release/);
});

test("the demo refuses a real organisation's folder", async (t) => {
  const data = folderFor(t);
  await init(data);
  assert.match((await wellbeing(['demo', '--data', data])).output, /real organisation/);
});

test('the demo has history, ignores DATABASE_URL and skips the code; serve on its folder does not', async (t) => {
  const data = folderFor(t);
  const demo = await serve(t, ['demo', '--data', data], { DATABASE_URL: 'not a database' });
  const { items: personas } = await callerAt(demo.url).get('/auth/demo');
  const profiles = await Promise.all(
    personas.map(async ({ email }) => (await signInAt(demo.url, email)).get('/me')),
  );
  assert.deepEqual(
    profiles.map(({ role, xp }) => [role, xp > 0]),
    [
      ['employee', true],
      ['employee', false],
      ['manager', true],
      ['admin', true],
    ],
  );
  await demo.stop();

  const database = await openDatabase({ dataDir: data });
  await assertTotalsEqualRecount(database.db).finally(database.close);
  const { url } = await serve(t, ['serve', '--data', data]);
  assert.equal((await callerAt(url).post('/auth/start', { email: personas[0].email })).verified, false);
});
