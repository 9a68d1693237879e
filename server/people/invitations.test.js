// Sending invitations.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { refusal } from '../errors.js';
import { createMailer } from '../mail/mailer.js';
import { serverFor } from '../testing/testServer.js';

async function inviteEveryone(admin) {
  const total = { sent: 0, refused: [] };
  let cursor;
  do {
    const { sent, refused, next } = await admin.post('/invitations', { cursor });
    total.sent += sent;
    total.refused.push(...refused);
    cursor = next;
  } while (cursor);
  return total;
}

async function mailThroughSmtp(t, server) {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, session, done) =>
      done(
        address.startsWith('typo') ? Object.assign(new Error('No such user'), { responseCode: 550 }) : null,
      ),
    onData: (stream, session, done) => text(stream).then((mail) => done(null, String(received.push(mail)))),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const mailer = createMailer({
    smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mailFrom: 'hr@example.com',
  });
  server.mailer.send = mailer.send;
  t.after(() => {
    mailer.close();
    smtp.close();
  });
  return received;
}

test('everyone who has not been invited gets one mail, even when two admins send at once', async (t) => {
  const server = await serverFor(t, { settings: { publicUrl: 'https://wellbeing.example.com/' } });
  const second = await server.addPerson({ role: 'admin' });
  const waiting = [];
  for (let count = 0; count < 60; count += 1) waiting.push((await server.invite()).email);
  await server.admin.patch(`/users/${(await server.invite()).id}`, { active: false });
  await (await server.addCompany()).invite();

  await Promise.all([inviteEveryone(server.admin), inviteEveryone(second)]);

  assert.deepEqual(server.mails.map(({ to }) => to).sort(), waiting.sort());
  assert.match(server.mails[0].text, /^https:\/\/wellbeing\.example\.com\/app\/$/m);
  assert.deepEqual(await inviteEveryone(server.admin), { sent: 0, refused: [] });
});

test('an address that the mail server refuses is named, and holds nobody else up', async (t) => {
  const server = await serverFor(t);
  const received = await mailThroughSmtp(t, server);
  const typo = await server.invite({ displayName: 'Aaron', email: 'typo@example.com' });
  await server.invite({ displayName: 'Zoe' });

  assert.deepEqual(await inviteEveryone(server.admin), { sent: 1, refused: ['typo@example.com'] });
  assert.match(received.join(), /Hello Zoe/);
  assert.match((await server.admin.try.post(`/users/${typo.id}/invitation`)).body.message, /refused typo@/);
  assert.equal((await server.admin.get('/organisation')).counts.uninvited, 1);
});

test('when mail is down the admin is told, and nobody counts as invited', async (t) => {
  const { admin, invite, mailer } = await serverFor(t);
  await invite();
  mailer.send = () => Promise.reject(refusal('mail_unavailable'));

  assert.equal((await admin.try.post('/invitations')).body.code, 'mail_unavailable');
  assert.equal((await admin.get('/organisation')).counts.uninvited, 1);
});

test('one person can be invited again, unless deactivated', async (t) => {
  const { admin, invite, mails } = await serverFor(t);
  const { id } = await invite();
  await admin.post(`/users/${id}/invitation`);
  assert.equal((await admin.post(`/users/${id}/invitation`)).status, 'invited');

  await admin.patch(`/users/${id}`, { active: false });
  assert.equal((await admin.try.post(`/users/${id}/invitation`)).status, 409);
  assert.equal(mails.length, 2);
});

test('resending with a key mails nobody again, but a refused attempt can be retried', async (t) => {
  const { admin, invite, mailer, mails } = await serverFor(t);
  const [{ id }] = [await invite(), await invite()];
  const sendOne = () => admin.try.post(`/users/${id}/invitation`, undefined, { 'idempotency-key': 'one' });
  const sendRest = () => admin.post('/invitations', {}, { 'idempotency-key': 'rest' });

  t.mock.method(mailer, 'send', () => Promise.reject(refusal('mail_unavailable')), { times: 1 });
  assert.equal((await sendOne()).status, 503);
  const first = await sendOne();
  assert.equal(first.body.status, 'invited');
  assert.deepEqual((await sendOne()).body, first.body);
  assert.equal(mails.length, 1);

  assert.deepEqual([(await sendRest()).sent, (await sendRest()).sent], [1, 1]);
  assert.equal(mails.length, 2);
});
