// Logging a Body activity, from the picker to the summary, with and without a connection.
import { dayFromToday } from './support/challenges.js';
import { button, expect, expectAccessible, goOffline, goOnline, signIn, test } from './support/index.js';
import { expectEarned, historyRows, logByForm, openForm, openTab } from './support/logging.js';

const savedBy = async (person) => (await person.get('/activities')).items;

test('Acceptance 2: Manual Body log earns XP', async ({ page, server, anotherDevice }) => {
  const me = await server.addPerson();
  await signIn(page, me);

  await button(page, 'Log activity').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Walking 2 XP a minute' }).click();
  await page.getByRole('radio', { name: '30 min' }).click();
  await expect(page.getByRole('status').filter({ hasText: 'This earns' })).toContainText('60 XP');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'You reached level 2' })).toBeVisible();
  await expectEarned(page, { xp: 60, points: 6 });
  await expectAccessible(page);
  await button(page, 'See it in History').click();
  await expect(historyRows(page)).toHaveText([/Walking30 min\+60 XP$/]);
  expect(await me.get('/me')).toMatchObject({ xp: 60, points: 6 });

  await server.restart();
  const freshDevice = await anotherDevice();
  await signIn(freshDevice, me, 'history');
  await expect(historyRows(freshDevice)).toHaveText([/Walking30 min\+60 XP$/]);
});

test('a recent activity is repeated in three taps from every tab', async ({ page, server }) => {
  const me = await server.addPerson();
  await me.log({ typeId: 'swimming', minutes: 25, distanceM: 1000 });
  await signIn(page, me);

  for (const tab of ['Home', 'History', 'Challenges', 'Me']) {
    await openTab(page, tab);
    await button(page, 'Log activity').click();
    await button(page, 'Repeat Swimming, 25 min · 1.00 km').click();
    await button(page, 'Save').click();
    await button(page, 'Done').click();
    await expect(page.getByRole('tab', { name: tab, exact: true })).toHaveAttribute('aria-selected', 'true');
  }
  const swim = { typeId: 'swimming', minutes: 25, distanceM: 1000 };
  await expect.poll(() => savedBy(me)).toMatchObject(Array(5).fill(swim));
});

test('"Earlier" offers the day before yesterday, and saves the day that is picked', async ({
  page,
  server,
}) => {
  const me = await server.addPerson();
  await signIn(page, me, 'log/entry?typeId=walking');
  await page.getByRole('radio', { name: 'Earlier' }).click();
  const date = page.getByLabel('Date', { exact: true });
  await expect(date).toHaveValue(dayFromToday(-2));
  await expectAccessible(page);
  await date.fill(dayFromToday(-5));
  await button(page, 'Save').click();
  await expect.poll(() => savedBy(me)).toMatchObject([{ day: dayFromToday(-5) }]);
});

test('a double tap saves once and leaves the summary open', async ({ page, server }) => {
  const me = await server.addPerson();
  await signIn(page, me);
  await openForm(page, 'Yoga');
  await button(page, 'Save').dblclick();

  await expect(page.getByRole('heading', { name: 'You reached level 2' })).toBeVisible();
  await button(page, 'See it in History').click();
  await expect(historyRows(page)).toHaveCount(1);
  expect(await savedBy(me)).toHaveLength(1);
});

test('a long day is questioned, and the summary and the detail explain the cap', async ({ page, server }) => {
  const me = await server.addPerson();
  await me.log({ minutes: 200 });
  await signIn(page, me);

  await openForm(page, 'Running');
  await page.getByRole('textbox', { name: 'Duration' }).fill('1:40');
  await expect(page.getByRole('status').filter({ hasText: '1 h over the daily 4 h' })).toContainText(
    '280 XP',
  );
  await button(page, 'Save').click();
  await expect(page.getByText('That makes 5 h of typed activity on one day.')).toBeVisible();
  await button(page, 'Yes, save it').click();

  await expect(page.getByRole('heading', { name: /You reached level/ })).toBeVisible();
  await expectEarned(page, { xp: 280, points: 28 });
  await expect(page.getByText('so 1 h earned none')).toBeVisible();
  await button(page, 'See it in History').click();
  await historyRows(page, 'Walking').click();
  await expect(page.getByText('60 minutes over the daily cap')).toBeVisible();
  await expect(page.getByText('−120 XP')).toBeVisible();
});

test('three activities logged offline are pending, then each is there once', async ({ page, server }) => {
  const me = await server.addPerson();
  await signIn(page, me);
  await goOffline(page);

  for (const [type, duration, earned] of [
    ['Walking', '32', { xp: 64, points: 6 }],
    ['Running', '19', { xp: 76, points: 8 }],
    ['Gardening', '1h', { xp: 120, points: 12 }],
  ]) {
    await logByForm(page, type, duration);
    await expect(page.getByText('Saved on this device')).toBeVisible();
    await expectEarned(page, earned);
    await button(page, 'Done').click();
  }
  await openTab(page, 'History');
  await expect(historyRows(page, 'Pending')).toHaveCount(3);
  expect(await savedBy(me)).toEqual([]);

  await goOnline(page);
  await expect(historyRows(page, 'Pending')).toHaveCount(0);
  await expect(historyRows(page)).toHaveText([/^Gardening/, /^Running/, /^Walking/]);
  await expect(page.getByRole('group', { name: 'Body minutes: 111' })).toBeVisible();
  expect(await savedBy(me)).toHaveLength(3);
  expect(await me.get('/me')).toMatchObject({ xp: 260, points: 26 });
});

test('a refused entry is kept, and can be corrected', async ({ page, server }) => {
  const me = await server.addPerson();
  await signIn(page, me);
  await openForm(page, 'Walking');
  await page.getByRole('textbox', { name: 'Duration' }).fill('45');
  // Another phone fills the day in the meantime.
  await me.log({ minutes: 23 * 60 + 30 });
  await button(page, 'Save').click();

  await expect(page.getByRole('alert').filter({ hasText: "didn't take this" })).toContainText(
    '24 hours a day at most',
  );
  await button(page, 'Review it').click();
  await page.getByRole('button', { name: /^Edit/ }).click();
  await expect(page.getByRole('textbox', { name: 'Duration' })).toHaveValue('45');
  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await button(page, 'Save').click();

  await expectEarned(page, { xp: 90, points: 9 });
  await expect.poll(() => savedBy(me)).toMatchObject([{ minutes: 1410 }, { minutes: 45 }]);
});

test('a favourite comes before the categories, on every device', async ({ page, server, anotherDevice }) => {
  const me = await server.addPerson();
  await signIn(page, me, 'log');
  await page.getByRole('button', { name: /^Adapted & seated/ }).click();
  await page.getByRole('checkbox', { name: 'Favourite: Boccia' }).click();
  await expect.poll(async () => (await me.get('/me')).favouriteTypeIds).toEqual(['boccia']);

  const other = await anotherDevice();
  await signIn(other, me, 'log');
  await expect(other.getByRole('button', { name: /XP a minute/ }).first()).toContainText('Boccia');
});
