// What Home says about today, and what History can show of it without a connection.
import { button, expect, goOffline, signIn, test } from './support/index.js';
import { logByForm, openTab } from './support/logging.js';

test("the greeting and the month's totals count what is pending, though History was never opened", async ({
  page,
  server,
}) => {
  const person = await server.addPerson();
  await person.log();
  await signIn(page, person);
  await expect(page.getByText('30 min and 60 XP so far today.')).toBeVisible();

  await goOffline(page);
  await logByForm(page, 'Walking', '20');
  await button(page, 'Done').click();
  await expect(page.getByText('50 min and 100 XP so far today.')).toBeVisible();
  await openTab(page, 'History');
  await expect(page.getByRole('group', { name: 'Body minutes: 50' })).toBeVisible();
});

test('beside a single recent activity is the way to any other', async ({ page, server }) => {
  const person = await server.addPerson();
  await person.log();
  await signIn(page, person);
  await page.getByRole('button', { name: /^Something else/ }).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
});
