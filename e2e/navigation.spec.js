// Getting around in a browser: addresses, roles, screens fetched on demand, and the keyboard.
import { button, expect, expectAccessible, signIn, test } from './support/index.js';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('every screen has an address that survives a reload and the back button', async ({ page, server }) => {
  await signIn(page, await server.addPerson());
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expectAccessible(page);
  await button(page, /^Settings/).click();
  await expect(heading(page, 'Settings')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Who sees what/).click();
  await expect(page).toHaveURL('/app/who-sees-what');

  await page.goBack();
  await expect(heading(page, 'Settings')).toBeVisible();
  await page.goForward();
  await page.reload();
  await expect(heading(page, 'Only you')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a closed tab is out of reach of the keyboard', async ({ page, server }) => {
  await signIn(page, await server.addPerson());
  const homeTile = page.locator('button', { hasText: "See what's next" });
  await homeTile.focus();
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await homeTile.focus();
  await expect(homeTile).not.toBeFocused();
});

test('an address that names no screen opens Home', async ({ page, server }) => {
  await signIn(page, await server.addPerson(), 'no/such/screen');
  await expect(heading(page, 'Level 1')).toBeVisible();
});

test('the admin console is offered to admins, and refuses everyone else', async ({
  page,
  server,
  anotherDevice,
}) => {
  await signIn(page, await server.addPerson({ role: 'manager' }), 'admin');
  await expect(page.getByText('This is for admins only')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/app/me');
  await expect(button(page, /^Team dashboard/)).toBeVisible();
  await expect(button(page, /^Admin console/)).toBeHidden();

  const adminsPage = await anotherDevice();
  await signIn(adminsPage, server.admin, 'me');
  await expect(button(adminsPage, /^Admin console/)).toBeVisible();
});

test('a screen whose code could not be fetched can be tried again', async ({ page, server }) => {
  await page.route('**/SettingsScreen-*.js', (route) => route.abort());
  await signIn(page, await server.addPerson(), 'settings');
  await expect(page.getByText("Couldn't open this screen")).toBeVisible();
  await expectAccessible(page);

  await page.unroute('**/SettingsScreen-*.js');
  await button(page, 'Try again').click();
  await expect(heading(page, 'Settings')).toBeVisible();
});

test('units can be changed from the keyboard, and are kept on the server', async ({ page, server }) => {
  const person = await server.addPerson();
  await signIn(page, person, 'settings');
  await expect(page.getByRole('radio', { name: 'Kilometres' })).toBeChecked();
  await page.getByRole('radio', { name: 'Miles' }).press('Space');
  await expect(page.getByRole('radio', { name: 'Miles' })).toBeChecked();
  expect((await person.get('/me')).units).toBe('mi');
});
