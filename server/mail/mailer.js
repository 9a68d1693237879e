// Sends plain-text mail through the employer's SMTP server, or writes it to the data folder's outbox.
import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import nodemailer from 'nodemailer';
import { refusal } from '../errors.js';

const SMTP_TIMEOUT_MS = 10_000;

async function writeToOutbox(dataDir, message) {
  const outbox = join(dataDir, 'outbox');
  await mkdir(outbox, { recursive: true, mode: 0o700 });
  // Renaming means that whatever watches the outbox never sees half a mail.
  const file = join(outbox, `${Date.now()}-${randomUUID()}`);
  await writeFile(`${file}.part`, message, { mode: 0o600 });
  await rename(`${file}.part`, `${file}.eml`);
}

export function createMailer({ smtpUrl, mailFrom, dataDir }) {
  const timeouts = {
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: 3 * SMTP_TIMEOUT_MS,
  };
  const transport = nodemailer.createTransport(
    smtpUrl
      ? { url: smtpUrl, pool: true, ...timeouts }
      : { streamTransport: true, buffer: true, newline: 'unix' },
    { from: mailFrom, textEncoding: 'quoted-printable' },
  );

  return {
    async send({ to, subject, text }) {
      try {
        const { message } = await transport.sendMail({ to: { address: to }, subject, text });
        if (!smtpUrl) await writeToOutbox(dataDir, message);
      } catch (cause) {
        throw refusal('mail_unavailable', undefined, { cause });
      }
    },
    close: () => transport.close(),
  };
}
