// Badges and the company goal in a browser.
import { addDays, monthOf } from '#rules/days';
import { dayIn } from '../server/time.js';
import { button, expect, expectAccessible, signIn, test } from './support/index.js';
import { logByForm } from './support/logging.js';

const daysAgo = (count) => addDays(dayIn('Europe/London', Date.now()), -count);
const earnedOn = (day) => {
  const [, date, month, year] = new Date(day).toUTCString().split(' ');
  return `Earned ${Number(date)} ${month} ${year}`;
};
const prompt = (page) => page.getByRole('button', { name: /badges? unlocked/i });
const ladder = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });

test('Acceptance 9: Badge backfill', async ({ page, server, anotherDevice }) => {
  const me = await server.addPerson();
  for (let count = 7; count > 0; count -= 1) await me.log({ startedAt: `${daysAgo(count)}T08:00:00Z` });
  await signIn(page, me);
  await expectAccessible(page);
  await prompt(page).click();

  const showing = page.getByRole('dialog', { name: '4 badges unlocked' });
  for (const [name, count] of Object.entries({ 'Warmed Up': 6, Spark: 5, Seedling: 4, Kindling: 1 })) {
    const row = showing.getByText(name, { exact: true }).locator('..');
    await expect(row).toHaveCount(1);
    await expect(row).toContainText(earnedOn(daysAgo(count)));
  }
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await expect(ladder(page, 'Streak')).toContainText('7 of 14 days in a row');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(prompt(page)).toBeHidden();

  const other = await anotherDevice();
  await signIn(other, me, 'badges');
  await expect(other.getByText('4 of 36 earned')).toBeVisible();
  await expect(other.getByRole('dialog')).toBeHidden();
  await ladder(other, 'Streak').click();
  await expect(other.getByRole('dialog', { name: 'Streak badges' })).toContainText(earnedOn(daysAgo(1)));
  await expectAccessible(other);
});

test('a badge that the summary celebrated waits on Home, and gets no dialog', async ({ page, server }) => {
  const me = await server.addPerson();
  await signIn(page, me);
  const recorded = page.waitForResponse('**/badges/shown');
  await logByForm(page, 'Walking', '60');
  await expect(page.getByRole('heading', { name: 'Badge unlocked' })).toBeVisible();
  await recorded;
  await button(page, 'Done').click();

  await prompt(page).click();
  await expect(ladder(page, 'Body')).toContainText(/Warmed Up.*New$/);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test("Home shows the company goal, and a save adds to it and to the person's share", async ({
  page,
  server,
}) => {
  const me = await server.addPerson();
  await server.admin.put(`/goals/${monthOf(daysAgo(0))}`, { metric: 'activeMinutes', target: 1000 });
  await server.admin.log({ minutes: 90 });
  await signIn(page, me);
  await expect(page.getByText('Your share 0%')).toBeVisible();

  await logByForm(page, 'Walking', '30');
  await button(page, 'Done').click();
  await expect(page.getByText('120 so far · 12%')).toBeVisible();
  await expect(page.getByText('Your share 25%')).toBeVisible();
  await expectAccessible(page);
});
