// Reads and checks the settings that come from the environment.
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

const url = (protocol, example) =>
  z.url({ protocol, error: `must be an address such as ${example}` }).optional();

const environment = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/database')
    .optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@host'),
  PUBLIC_URL: url(/^https?$/, 'https://wellbeing.example.com'),
  MAIL_FROM: z.string().includes('@', 'must be an email address').optional(),
  REQUESTS_PER_MINUTE: z.coerce
    .number('must be a number')
    .int('must be a whole number')
    .positive('must be above 0')
    .default(6000),
});

export function readSettings(env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const { data, error } = environment.safeParse(given);
  if (error) throw new Error(error.issues.map(({ path, message }) => `${path} ${message}.`).join('\n'));

  const host = data.PUBLIC_URL ? new URL(data.PUBLIC_URL).hostname : 'localhost';
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    publicUrl: data.PUBLIC_URL,
    mailFrom: data.MAIL_FROM ?? `Trefoil <no-reply@${host}>`,
    requestsPerMinute: data.REQUESTS_PER_MINUTE,
    webRoot: fileURLToPath(new URL('../app/dist/', import.meta.url)),
    demo: false,
  };
}
