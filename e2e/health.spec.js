// Health sync in a browser: the demo's samples, what everyone else is told, and the privacy page.
import { button, expect, expectAccessible, signIn, test } from './support/index.js';

test.describe('in the demo', () => {
  test.use({ serverOptions: { settings: { demo: true } } });

  test('samples show a copy being skipped and a late workout arriving', async ({ page, server }) => {
    const me = await server.addPerson();
    await signIn(page, me, 'log');
    await button(page, /^Use a watch or fitness app/).click();
    await expect(page.getByText(/These are samples/)).toBeVisible();
    await page.getByRole('switch', { name: 'Sync workouts' }).click();
    await expectAccessible(page);
    await button(page, 'Next').click();
    await expectAccessible(page);
    await button(page, 'Turn on sync').click();
    await expect(page.getByText('3 workouts, +210 XP')).toBeVisible();
    await expectAccessible(page);

    await button(page, /^Recent workouts/).click();
    await expect(page.getByText('Same workout as your run from Sample Watch.')).toBeVisible();
    await expectAccessible(page);
    await button(page, /^Sync now/).click();
    await expect(page.getByText('1 workout, +105 XP')).toBeVisible();
    await button(page, /^Sync now/).click();
    await expect(page.getByText('No new workouts')).toBeVisible();
    expect((await me.get('/me')).xp).toBe(315);

    await button(page, /^Swimming/).click();
    await expect(page).toHaveURL(/activit/);
    await expect(page.getByText(/Sample Watch/).filter({ visible: true })).toHaveCount(1);
    await expectAccessible(page);

    await page.goto('/app/log/entry?typeId=running');
    await expect(page.getByText('This earns')).toBeVisible();
    await expect(page.getByText('One is already logged')).toHaveCount(0);
    await page.getByRole('radio', { name: 'Yesterday' }).click();
    await expect(page.getByText(/^30 min · 5.12 km · From Sample Watch. Save only if/)).toBeVisible();
    await expectAccessible(page);

    await page.goto('/app/log');
    await button(page, /^Synced workouts/).click();
    await expect(page.getByRole('heading', { name: 'Recent workouts' })).toBeVisible();
  });
});

test('outside the demo, Settings says that sync needs the phone app', async ({ page, server }) => {
  await signIn(page, await server.addPerson(), 'settings');
  await expect(page.getByText('Sync needs the phone app')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Sync workouts' })).toHaveCount(0);
});

test('the privacy page opens without a sign-in, with a way back', async ({ page }) => {
  await page.goto('/app/health/privacy');
  await expect(page.getByRole('heading', { name: 'Who sees it' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(page.getByRole('textbox', { name: 'Work email' })).toBeVisible();
});
