// Redeeming rewards in a browser.
import { DAY_MS, instantAt } from '#rules/days';
import { button, expect, expectAccessible, goOffline, signIn, test } from './support/index.js';

// Opens Rewards for a person with 100 points, where one reward of 80 is left.
async function openShop(page, server) {
  const me = await server.addPerson();
  await me.log({ typeId: 'running', minutes: 200 });
  await me.log({ minutes: 100, startedAt: instantAt(Date.now() - 2 * DAY_MS) });
  const reward = await server.admin.post('/rewards', { title: 'Massage', cost: 80, stock: 1 });
  await signIn(page, me);
  await page.getByRole('button', { name: /^Rewards/ }).click();
  await expectBalance(page, 100);
  await button(page, 'Redeem Massage').waitFor();
  return { me, reward };
}

const expectBalance = (page, points) =>
  expect(page.getByText('Your balance').locator('..')).toContainText(`balance${points} points`);

async function redeem(page) {
  await button(page, 'Redeem Massage').click();
  await button(page, 'Redeem').click();
}

test('Acceptance 10: Redemption holds and returns points', async ({ page, server }) => {
  const { me } = await openShop(page, server);
  await expectAccessible(page);
  await button(page, 'Redeem Massage').click();
  await button(page, 'Cancel').click();
  expect((await me.get('/redemptions')).items).toEqual([]);

  await redeem(page);
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await expectBalance(page, 20);
  await expectAccessible(page);

  const [{ id }] = (await me.get('/redemptions')).items;
  await server.admin.patch(`/redemptions/${id}`, { status: 'rejected' });
  await page.getByText('Catalogue').click();
  await expectBalance(page, 100);
  await expect(page.getByText('80 points · 1 left')).toBeVisible();
  await page.getByText('My redemptions').click();
  await expect(page.getByText('Rejected', { exact: true })).toBeVisible();
});

test('a reward that ran out meanwhile is refused with the reason', async ({ page, server }) => {
  const { reward } = await openShop(page, server);
  await server.admin.patch(`/rewards/${reward.id}`, { stock: 0 });
  await redeem(page);
  await expect(page.getByText('This reward has run out.')).toBeVisible();
  await button(page, 'OK').click();
  await expect(page.getByText('None left')).toBeVisible();
  await expectBalance(page, 100);
});

test('offline, the catalogue stays and redeeming says that it needs a connection', async ({
  page,
  server,
}) => {
  await openShop(page, server);
  await goOffline(page);
  await redeem(page);
  await expect(page.getByText("You're offline, and this needs a connection.")).toBeVisible();
  await expectBalance(page, 100);
});
