// The admin console in a desktop browser.
import { readFile } from 'node:fs/promises';
import { DAY_MS } from '#rules/days';
import { settableClock } from '../server/time.js';
import { chooseFile, DESKTOP } from './support/console.js';
import { button, expect, expectAccessible, field, goOffline, signIn, test } from './support/index.js';

test.use({ viewport: DESKTOP });

const rowOf = (page, text) => page.getByRole('row').filter({ hasText: text });

async function tabTo(page, control) {
  for (let presses = 0; presses < 40; presses += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function pressByKeyboard(page, name) {
  await tabTo(page, button(page, name));
  await page.keyboard.press('Enter');
}

test('a person is added to a team by keyboard alone', async ({ page, server }) => {
  await server.addTeam('Design');
  await signIn(page, server.admin, 'admin');
  await pressByKeyboard(page, 'People');
  await pressByKeyboard(page, 'Add a person');

  await expect(field(page, 'Name')).toBeFocused();
  await page.keyboard.type('Ada Okafor');
  await page.keyboard.press('Tab');
  await page.keyboard.type('ada@example.com');
  await pressByKeyboard(page, 'Team: No team');
  await pressByKeyboard(page, 'Design');
  await expectAccessible(page);
  await pressByKeyboard(page, 'Save');

  await expect(rowOf(page, 'Ada Okafor')).toContainText(/ada@example.com.*Design.*Employee.*Not invited/);
  await expectAccessible(page);
});

test('a refusal shows beside its field, and typed text is never lost without a question', async ({
  page,
  server,
}) => {
  await signIn(page, server.admin, 'admin/people');
  await button(page, 'Add a person').click();
  await field(page, 'Name').fill('Ada Okafor');
  await field(page, 'Work email').fill(server.admin.email);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Someone already has an account with this email.');

  await goOffline(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/needs a connection/);

  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Ada Okafor');
});

test('people are paged, found, deactivated and reactivated', async ({ page, server }) => {
  for (let count = 0; count < 55; count += 1) await server.invite();
  const zoe = await server.addPerson({ displayName: 'Zoë Müller' });
  await signIn(page, server.admin, 'admin/people');
  await expect(page.getByText('57 people', { exact: true })).toBeVisible();
  await expect(rowOf(page, 'Zoë Müller')).toBeHidden();
  await button(page, 'Show more').click();
  await expect(rowOf(page, 'Zoë Müller')).toBeVisible();

  await page.getByRole('searchbox').fill('muller');
  await expect(page.getByText('1 person', { exact: true })).toBeVisible();
  await rowOf(page, 'Zoë Müller').click();
  await button(page, 'Deactivate').click();
  await page
    .getByRole('dialog', { name: 'Deactivate Zoë Müller?' })
    .getByRole('button', { name: 'Deactivate' })
    .click();
  await expect(rowOf(page, 'Zoë Müller')).toContainText('Deactivated');
  expect((await zoe.try.get('/me')).status).toBe(401);

  await button(page, 'Open Zoë Müller').click();
  await button(page, 'Reactivate').click();
  await expect(rowOf(page, 'Zoë Müller')).toContainText('Signed in');
});

test('a person is given a role and a manager, and is invited alone', async ({ page, server }) => {
  const manager = await server.invite({ displayName: 'Priya Nair', role: 'manager' });
  const ada = await server.invite({ displayName: 'Ada Okafor' });
  await signIn(page, server.admin, 'admin/people');
  await button(page, 'Open Ada Okafor').click();
  await page.getByRole('radio', { name: 'Manager' }).click();
  await button(page, 'Manager: No manager').click();
  await button(page, /^Priya Nair/).click();
  await button(page, 'Save').click();
  await expect(rowOf(page, 'Ada Okafor')).toContainText(/Manager.*Not invited/);
  expect((await server.admin.get('/users?search=okafor')).items).toMatchObject([
    { role: 'manager', managerId: manager.id },
  ]);

  await button(page, 'Open Ada Okafor').click();
  await button(page, 'Send invitation').click();
  await expect(rowOf(page, 'Ada Okafor')).toContainText('Invited');
  await expect.poll(() => server.mails.map(({ to }) => to)).toEqual([ada.email]);
});

test('a team is renamed, and only an empty one can be deleted', async ({ page, server }) => {
  await server.invite({ teamId: (await server.addTeam('Design')).id });
  await server.addTeam('Legal');
  await signIn(page, server.admin, 'admin/teams');
  await button(page, 'Open Design').click();
  await field(page, 'Team name').fill('Product');
  await expect(button(page, 'Delete this empty team')).toBeHidden();
  await button(page, 'Save').click();
  await expect(rowOf(page, 'Product')).toContainText('1 person');

  await button(page, 'Open Legal').click();
  await button(page, 'Delete this empty team').click();
  await expect(page.getByText('Team deleted')).toBeVisible();
  await expect(rowOf(page, 'Legal')).toBeHidden();
  expect((await server.admin.get('/teams')).items).toMatchObject([{ name: 'Product' }]);
});

test('an unreadable file is explained, and a preview shows bad rows before anything changes', async ({
  page,
  server,
}) => {
  const file = 'Email;Name\nzoe@example.com;Zoë\nnot an email;Ben';
  await signIn(page, server.admin, 'admin/import');

  await chooseFile(page, Buffer.from(file, 'latin1'));
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');

  await chooseFile(page, Buffer.from(file));
  await expect(rowOf(page, "isn't an email address")).toContainText('3');
  await expectAccessible(page);
  expect((await server.admin.get('/users')).total).toBe(1);

  await button(page, 'Import 1 person').click();
  await expect(page.getByText('Imported staff.csv')).toBeVisible();
  expect((await server.admin.get('/users?search=zoe')).items[0].displayName).toBe('Zoë');
});

test("today's question and XP per point reach employees", async ({ page, server }) => {
  const employee = await server.addPerson();
  await signIn(page, server.admin, 'admin/questions');
  await button(page, 'Open Today').click();
  await field(page, 'Question').fill('Where shall we walk?');
  await page.getByRole('radio', { name: 'Choices' }).click();
  await field(page, 'Choices, one a line').fill('Park\n\n River ');
  await button(page, 'Save').click();
  await expect(rowOf(page, 'Where shall we walk?')).toContainText('Yours');
  expect((await employee.get('/questions/today')).options).toEqual(['Park', 'River']);

  await button(page, 'Name and points').click();
  await button(page, 'Edit').click();
  await field(page, 'XP per point').fill('5');
  await button(page, 'Save').click();
  await expect(page.getByText('Changes saved')).toBeVisible();
  expect((await employee.log()).earned.points).toBe(12);
});

test.describe('once a month is final', () => {
  const clock = settableClock('2026-11-20T12:00:00Z');
  test.use({ serverOptions: { clock } });

  test('the report shows its teams, and downloads as CSV', async ({ page, server }) => {
    for (const [name, size] of [
      ['Sales', 7],
      ['Design', 6],
      ['Legal', 2],
    ]) {
      const { id: teamId } = await server.addTeam(name);
      for (let count = 0; count < size; count += 1) await (await server.addPerson({ teamId })).log();
    }
    clock.advance(15 * DAY_MS);
    await signIn(page, server.admin, 'admin/report');

    await expect(rowOf(page, 'Sales')).toContainText('7 of 7');
    await expect(rowOf(page, 'Everyone else')).toContainText('8 of 9');
    await expect(page.getByText('Legal')).toBeHidden();
    await expectAccessible(page);

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Download CSV').click(),
    ]);
    expect(await readFile(await download.path(), 'utf8')).toMatch(
      /^\uFEFFMonth,.*\r\n2026-11,Final,Sales,7,7,100,7,210\r\n/s,
    );
  });
});

test('a manager is refused by the screen as well as the server', async ({ page, server }) => {
  const manager = await server.addPerson({ role: 'manager' });
  await signIn(page, manager, 'admin/people');
  await expect(page.getByText('This is for admins only')).toBeVisible();
  expect((await manager.try.get('/users')).status).toBe(403);
});
