// The whole set-up as an HR admin does it, on the real command line's server.
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { codeInOutbox, serving, wellbeing } from '../server/testing/commandLine.js';
import { chooseFile, DESKTOP } from './support/console.js';
import { button, expect, field, signInWithCode, test as base } from './support/index.js';

const ADMIN = 'hr@example.com';
const STAFF = 800;
const TEAM_SIZE = 20;

const test = base.extend({
  async server({ timezoneId }, use, testInfo) {
    const data = testInfo.outputPath('data');
    const created = await wellbeing([
      'init',
      '--org',
      'Example Co',
      '--admin',
      ADMIN,
      '--timezone',
      timezoneId,
      '--data',
      data,
    ]);
    expect(created.code, created.output).toBe(0);
    const { url, stop } = await serving(['serve', '--data', data]);
    await use({ url, codeFor: () => codeInOutbox(data), outbox: () => readdir(join(data, 'outbox')) });
    await stop();
  },
});

// As Excel saves an HR system's export in much of Europe. Each team's manager comes after its members.
function staffFile() {
  const rows = Array.from({ length: STAFF }, (_, index) => {
    const team = Math.ceil((index + 1) / TEAM_SIZE);
    return `Zoë;Müller ${index + 1};Staff${index + 1}@example.com;Team ${team};staff${team * TEAM_SIZE}@example.com`;
  });
  const headings = 'First name;Last name;Work e-mail;Department;Reports to';
  return Buffer.from(['\uFEFFStaff list', '', headings, ...rows].join('\r\n'));
}

test('from wellbeing init, through 800 staff, a reward, a goal and a challenge, to an employee joining', async ({
  page,
  server,
  anotherDevice,
}) => {
  test.slow();
  const startStep = async (title) => {
    await button(page, 'Overview').click();
    await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
  };
  await page.setViewportSize(DESKTOP);
  await signInWithCode(page, server, ADMIN);
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: /^Admin console/ }).click();
  await expect(page.getByText('Set-up: 0 of 5 done')).toBeVisible();

  await startStep('Import your staff');
  await chooseFile(page, staffFile());
  await expect(page.getByText('40 new teams')).toBeVisible();
  await button(page, 'Import 800 people').click();
  await expect(page.getByText('Imported staff.csv')).toBeVisible();

  await startStep('Add a reward');
  await expect(page.getByText('No rewards yet')).toBeVisible();
  await button(page, 'Add a reward').click();
  await field(page, 'Title').fill('Coffee voucher');
  await field(page, 'Cost in points').fill('30');
  await button(page, 'Save').click();

  await startStep('Set a monthly goal');
  await button(page, 'Set a goal').click();
  await field(page, 'Target').fill('200,000');
  await button(page, 'Save').click();

  await startStep('Create a challenge');
  await button(page, 'New challenge').click();
  await page.getByRole('button', { name: /^150 minutes in a week/ }).click();
  await button(page, 'Publish').click();
  await expect(button(page, 'Join')).toBeVisible();
  await button(page, 'Back').click();

  await startStep('Send the invitations');
  expect(await server.outbox()).toHaveLength(1);
  await button(page, 'Send invitations').click();
  await button(page, 'Send').click();
  await expect(page.getByText('800 invitations sent')).toBeVisible({ timeout: 90_000 });
  expect(await server.outbox()).toHaveLength(1 + STAFF);
  await button(page, 'Overview').click();
  await expect(page.getByText('Set-up: 5 of 5 done')).toBeVisible();

  const phone = await anotherDevice();
  await signInWithCode(phone, server, 'staff7@example.com');
  await expect(phone.getByText('200,000 active minutes')).toBeVisible();
  await phone.getByRole('tab', { name: 'Challenges' }).click();
  await phone.getByRole('radio', { name: 'Available' }).click();
  await phone.getByRole('button', { name: /150 minutes in a week/ }).click();
  await button(phone, 'Join').click();
  await button(phone, 'Join the challenge').click();
  await expect(phone.getByText("You're in", { exact: true })).toBeVisible();
  await phone.goto('/app/rewards');
  await expect(phone.getByText('Coffee voucher')).toBeVisible();
});
