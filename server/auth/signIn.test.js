// Signing in, staying signed in, and tickets.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '#rules/days';
import { refusal } from '../errors.js';
import { serverFor } from '../testing/testServer.js';
import { redeemTicket } from './tickets.js';

async function start(server, email) {
  const { token, verified } = await server.stranger.post('/auth/start', { email });
  const caller = server.callerWith(token);
  const code = server.codeFor(email.trim().toLowerCase());
  const wrongCode = code === '000000' ? '000001' : '000000';
  return {
    caller,
    verified,
    code,
    wrongCode,
    verify: (guess = code) => caller.try.post('/auth/verify', { code: guess }),
  };
}

const statusOfMe = async (caller) => (await caller.try.get('/me')).status;

test("knowing a colleague's email is not enough to get in", async (t) => {
  const server = await serverFor(t);
  const { caller, verified, verify } = await start(server, `  ${server.admin.email.toUpperCase()} `);
  assert.equal(verified, false);
  assert.equal(await statusOfMe(caller), 401);
  assert.equal((await caller.try.post('/auth/ticket')).status, 401);
  assert.equal((await verify()).status, 200);
  assert.equal((await caller.get('/me')).email, server.admin.email);
  assert.deepEqual((await server.stranger.get('/auth/demo')).items, []);
});

test('an email that no employer added gets no_org and no mail', async (t) => {
  const server = await serverFor(t);
  const { status, body } = await server.stranger.try.post('/auth/start', { email: 'nobody@example.com' });
  assert.deepEqual([status, body], [403, { code: 'no_org', message: "Your employer hasn't added you yet." }]);
  assert.deepEqual(server.mails, []);
});

test('a code asked for while the email is being corrected opens nothing', async (t) => {
  const server = await serverFor(t);
  const { id, email } = await server.invite();
  const { write } = server.database;
  // The correction gets in just ahead of the sign-in's own write.
  server.database.write = async (work) => {
    server.database.write = write;
    await server.admin.patch(`/users/${id}`, { email: 'rightful.owner@example.com' });
    return write(work);
  };

  assert.equal((await server.stranger.try.post('/auth/start', { email })).body.code, 'no_org');
  assert.deepEqual(server.mails, []);
});

test('a code works once, for ten minutes, with its own token', async (t) => {
  const server = await serverFor(t);
  const [first, second] = [await start(server, server.admin.email), await start(server, server.admin.email)];
  if (first.code !== second.code) assert.equal((await second.verify(first.code)).body.code, 'wrong_code');
  assert.equal((await first.verify()).status, 200);
  assert.match((await first.verify()).body.message, /has been used/);
  server.clock.advance(10 * MINUTE_MS);
  assert.match((await second.verify()).body.message, /expired/);
});

test('a code allows five tries, even when they come at once', async (t) => {
  const server = await serverFor(t);
  const { verify, wrongCode } = await start(server, server.admin.email);
  const replies = await Promise.all(Array.from({ length: 12 }, () => verify(wrongCode)));
  assert.equal(replies.filter(({ body }) => /isn't right/.test(body.message)).length, 5);
  assert.equal((await verify()).status, 400);
});

test('wrong codes are capped for a day, and the cap ends no sign-in', async (t) => {
  const server = await serverFor(t);
  for (let codes = 0; codes < 5; codes += 1) {
    const { verify, wrongCode } = await start(server, server.admin.email);
    for (let tries = 0; tries < 5; tries += 1) await verify(wrongCode);
  }
  const capped = await (await start(server, server.admin.email)).verify();
  assert.deepEqual([capped.status, capped.headers['retry-after']], [429, '86400']);
  assert.equal(await statusOfMe(server.admin), 200);
  server.clock.advance(DAY_MS);
  assert.equal((await (await start(server, server.admin.email)).verify()).status, 200);
});

test('codes mailed to one account are capped, but not those that a mail outage stopped', async (t) => {
  const server = await serverFor(t);
  const ask = async () =>
    (await server.stranger.try.post('/auth/start', { email: server.admin.email })).status;
  const outage = t.mock.method(server.mailer, 'send', () => Promise.reject(refusal('mail_unavailable')));
  for (let count = 0; count < 35; count += 1) assert.equal(await ask(), 503);
  outage.mock.restore();
  for (let count = 0; count < 30; count += 1) assert.equal(await ask(), 200);
  assert.equal(await ask(), 429);
});

test('1,000 people behind one address all get in', async (t) => {
  const server = await serverFor(t);
  const signIn = async () => (await start(server, (await server.invite()).email)).verify();
  const replies = [];
  while (replies.length < 1000) replies.push(...(await Promise.all(Array.from({ length: 50 }, signIn))));
  assert.equal(replies.filter(({ status }) => status === 200).length, 1000);
});

test('tokens, codes and tickets are stored only as hashes', async (t) => {
  const server = await serverFor(t);
  const { caller, code } = await start(server, server.admin.email);
  const { ticket } = await server.admin.post('/auth/ticket', {}, { 'idempotency-key': 'k' });
  const tables = ['sessions', 'tickets', 'receipts'].map((table) =>
    server.database.db.selectFrom(table).selectAll().execute(),
  );
  const stored = JSON.stringify(await Promise.all(tables));
  for (const secret of [caller.token, `"${code}"`, ticket]) assert.ok(!stored.includes(secret));
});

test('a token lapses only after 30 idle days', async (t) => {
  const { admin, clock } = await serverFor(t);
  for (const [days, status] of [
    [29, 200],
    [29, 200],
    [30, 401],
  ]) {
    clock.advance(days * DAY_MS);
    assert.equal(await statusOfMe(admin), status);
  }
});

test('a ticket works once, for 30 seconds, for its own purpose', async (t) => {
  const server = await serverFor(t);
  const ticketFor = async (purpose) => (await server.admin.post('/auth/ticket', { purpose })).ticket;
  const redeem = async (ticket) => (await server.stranger.try.post('/auth/redeem', { ticket })).status;

  const ticket = await ticketFor('console');
  assert.deepEqual([await redeem(ticket), await redeem(ticket)], [200, 401]);
  assert.equal(await redeem(await ticketFor('socket')), 401);
  await assert.rejects(redeemTicket(server.app().parts, await ticketFor('console'), 'socket'), {
    code: 'signed_out',
  });
  const late = await ticketFor('console');
  server.clock.advance(30_000);
  assert.equal(await redeem(late), 401);
  assert.equal(
    (await (await server.addPerson()).try.post('/auth/ticket', { purpose: 'console' })).status,
    403,
  );
});

test("signing out ends the console's sign-in too, but no other device's", async (t) => {
  const server = await serverFor(t);
  const laptop = await start(server, server.admin.email);
  await laptop.verify();
  const { token } = await server.stranger.post(
    '/auth/redeem',
    await server.admin.post('/auth/ticket', { purpose: 'console' }),
  );
  const callers = [server.admin, server.callerWith(token), laptop.caller];
  assert.deepEqual(await Promise.all(callers.map(statusOfMe)), [200, 200, 200]);
  await server.admin.post('/auth/sign-out');
  assert.deepEqual(await Promise.all(callers.map(statusOfMe)), [401, 401, 200]);
});

test('the demo skips the code only on loopback', async (t) => {
  const server = await serverFor(t, { settings: { demo: true } });
  const from = (remoteAddress) =>
    server
      .app()
      .inject({ method: 'POST', url: '/auth/start', payload: { email: server.admin.email }, remoteAddress });
  assert.equal((await from('127.0.0.1')).json().verified, true);
  assert.equal((await from('203.0.113.9')).json().verified, false);
});
