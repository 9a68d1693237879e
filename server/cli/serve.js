// `wellbeing serve`
import { join } from 'node:path';
import { hasOrganisation } from '../account/enrol.js';
import { openDatabase } from '../database/open.js';
import { readSettings } from '../settings.js';
import { listen } from './listen.js';

export async function run({ data: dataDir, host, port }) {
  const settings = { ...readSettings(process.env), dataDir };
  const database = await openDatabase(settings);
  const isSetUp = await hasOrganisation(database.db);
  console.log(`Trefoil is running at ${await listen({ database, settings, host, port })}`);
  if (!settings.smtpUrl) console.log(`SMTP_URL is not set, so mail is written to ${join(dataDir, 'outbox')}`);
  if (!isSetUp) console.log('There is no organisation yet. Create one with "wellbeing init".');
}
