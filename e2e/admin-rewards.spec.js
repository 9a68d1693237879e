// Rewards and redemptions in the admin console, on a phone-sized screen.
import { button, expect, expectAccessible, field, signIn, test } from './support/index.js';

async function redeemedBy(server, displayName, rewardId) {
  const person = await server.addPerson({ displayName });
  await person.log();
  await person.post('/redemptions', { rewardId });
  return person;
}

test('one redemption is approved and fulfilled, and another rejected with its points returned', async ({
  page,
  server,
}) => {
  const { id } = await server.admin.post('/rewards', { title: 'Coffee', cost: 5, stock: null });
  const ada = await redeemedBy(server, 'Ada', id);
  const ben = await redeemedBy(server, 'Ben', id);
  await signIn(page, server.admin, 'admin');
  await button(page, 'Review').click();

  await button(page, 'Reject: Coffee for Ben').click();
  await button(page, 'Reject').click();
  await expect(button(page, 'Reject: Coffee for Ben')).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Approve: Coffee for Ada').click();
  await expect(page.getByText('Nothing pending')).toBeVisible();
  await page.getByRole('radio', { name: 'Approved' }).click();
  await button(page, 'Mark fulfilled: Coffee for Ada').click();
  await expect(page.getByText('Nothing approved')).toBeVisible();

  expect((await ada.get('/redemptions')).items).toMatchObject([{ status: 'fulfilled' }]);
  expect([(await ada.get('/me')).points, (await ben.get('/me')).points]).toEqual([1, 6]);
});

test('editing a reward names a bad cost, and never restores stock redeemed meanwhile', async ({
  page,
  server,
}) => {
  const { id } = await server.admin.post('/rewards', { title: 'Coffee', cost: 5, stock: 3 });
  await signIn(page, server.admin, 'admin/rewards');
  await page.getByRole('button', { name: /^Coffee/ }).click();
  await redeemedBy(server, 'Ada', id);

  await field(page, 'Cost in points').fill('2.5');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('whole number');
  await field(page, 'Cost in points').fill('1,200');
  await button(page, 'Save').click();

  await expect(page.getByText('1,200 points · 2 left · On offer')).toBeVisible();
});
