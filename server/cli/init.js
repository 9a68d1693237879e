// `wellbeing init`
import { isEmail, nameFromEmail, normalEmail, settingsProblems, tidyName } from '#rules/people';
import { addOrganisation } from '../account/enrol.js';
import { openDatabase } from '../database/open.js';
import { readSettings } from '../settings.js';
import { isTimeZone, systemClock } from '../time.js';

export async function run({ data: dataDir, org, admin, adminName, timezone }) {
  const email = normalEmail(admin);
  const badName = settingsProblems({ name: org }).name;
  if (badName) throw new Error(`--org: ${badName}`);
  if (!isEmail(email)) throw new Error(`--admin must be an email address, not "${admin}".`);
  if (!isTimeZone(timezone))
    throw new Error(`--timezone must be a zone such as Europe/Berlin, not "${timezone}".`);

  const organisation = {
    name: tidyName(org),
    timezone,
    admin: { email, displayName: tidyName(adminName ?? '') || nameFromEmail(email) },
  };
  const database = await openDatabase({ ...readSettings(process.env), dataDir });
  await database
    .write((db) => addOrganisation({ db, now: systemClock.now() }, organisation))
    .finally(database.close);
  console.log(`Created ${organisation.name}. Run "wellbeing serve" and sign in as ${email}.`);
}
