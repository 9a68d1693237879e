// History: its totals, calendar and long list, and editing and deleting from an activity's detail.
import { addDays, DAY_MS, dayOf, MINUTE_MS } from '../rules/days.js';
import { settableClock } from '../server/time.js';
import { button, expect, expectAccessible, goOffline, goOnline, signIn, test } from './support/index.js';
import { historyRows, logByForm } from './support/logging.js';

async function openDetail(page, person) {
  await signIn(page, person, 'history');
  await historyRows(page).first().click();
}

async function deleteShown(page) {
  await button(page, 'Delete activity').click();
  await button(page, 'Delete').click();
}

const spendPoints = (server, person, pointsSpent) =>
  server.database.write((db) =>
    db.updateTable('standings').set({ pointsSpent }).where('userId', '=', person.id).execute(),
  );

const lastHalfHour = () => ({
  source: 'gps',
  startedAt: new Date(Date.now() - 30 * MINUTE_MS).toISOString(),
  endedAt: new Date().toISOString(),
  distanceM: 2500,
});

test('an edit changes the XP, on the detail and in the list', async ({ page, server }) => {
  const me = await server.addPerson();
  await me.log({ minutes: 30, distanceM: 5004 });
  await openDetail(page, me);
  await expectAccessible(page);

  await button(page, 'Edit').click();
  await page.getByRole('button', { name: /XP a minute Change$/ }).click();
  await page.getByRole('button', { name: /^Running/ }).click();
  await page.getByRole('textbox', { name: 'Duration' }).fill('25');
  await button(page, 'Save changes').click();

  await expect(page.getByRole('group', { name: 'Pace: 5:00 /km' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(historyRows(page)).toHaveText([/Running25 min · 5.00 km\+100 XP$/]);
  await expectAccessible(page);
  expect((await me.get('/activities')).items).toMatchObject([{ distanceM: 5004, xp: 100 }]);
});

test('a first activity, logged from the empty History, is listed on coming back', async ({
  page,
  server,
}) => {
  await signIn(page, await server.addPerson(), 'history');
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await logByForm(page, 'Walking', '30');
  await button(page, 'Done').click();
  await expect(historyRows(page)).toHaveCount(1);
});

test('of a GPS record, only the type can be changed', async ({ page, server }) => {
  const me = await server.addPerson();
  await me.log(lastHalfHour());
  await openDetail(page, me);
  await button(page, 'Edit').click();

  await expect(page.getByText('Its time and distance were measured')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await page.getByRole('button', { name: /XP a minute Change$/ }).click();
  await page.getByRole('button', { name: /^Hiking/ }).click();
  await button(page, 'Save changes').click();
  await expect.poll(async () => (await me.get('/me')).xp).toBe(90);
});

test('a deletion made offline shows at once and takes back the XP later', async ({ page, server }) => {
  const me = await server.addPerson();
  await me.log();
  await openDetail(page, me);
  await goOffline(page);
  await deleteShown(page);

  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Body minutes: 0' })).toBeVisible();
  await goOnline(page);
  await expect.poll(async () => (await me.get('/me')).xp).toBe(0);
});

test('a blocked deletion explains why, and offers to erase the route', async ({ page, server }) => {
  const me = await server.addPerson();
  const { activity } = await me.log(lastHalfHour());
  const start = Date.parse(activity.startedAt);
  const points = [0, 1, 2].map((step) => ({
    lat: 51.5 + step / 1000,
    lng: 0,
    t: start + step * MINUTE_MS,
    acc: 5,
  }));
  await me.post('/routes', { activityId: activity.id, points });
  await spendPoints(server, me, 6);
  await openDetail(page, me);
  await deleteShown(page);

  await expect(page.getByLabel("This can't be deleted")).toContainText('already spent the points');
  await button(page, 'Erase the route').click();
  await expect(page.getByText('Route erased')).toBeVisible();
  expect((await me.get('/activities')).items).toMatchObject([{ xp: 60, hasRoute: false }]);
  await button(page, 'Back').click();
  await expect(historyRows(page)).toHaveCount(1);
});

test.describe('with a past', () => {
  const NOW = '2027-03-10T12:00:00Z';

  test.use({ serverOptions: async ({}, use) => use({ clock: settableClock(NOW) }) });
  test.beforeEach(({ page }) => page.clock.install({ time: NOW }));

  test('totals, the calendar, the chart and the filter agree', async ({ page, server }) => {
    const me = await server.addPerson();
    await me.log({ startedAt: '2027-02-26T09:00:00Z', typeId: 'yoga', minutes: 50 });
    await me.log({ startedAt: '2027-03-02T09:00:00Z', minutes: 40 });
    await me.log({ startedAt: '2027-03-02T10:00:00Z', typeId: 'focus', source: 'app', minutes: 25 });
    await me.log({ startedAt: '2027-03-09T09:00:00Z', typeId: 'running', minutes: 20 });
    await signIn(page, me, 'history');
    await expect(page.getByRole('button', { name: 'March 2027 3 activities · 210 XP' })).toBeVisible();

    await page.getByRole('radio', { name: 'Calendar' }).click();
    await page.getByRole('radio', { name: 'Tuesday 2 March: Body, Mind' }).click();
    await expect(historyRows(page)).toHaveText([/^Focus session/, /^Walking/]);
    await expectAccessible(page);

    await page.getByRole('radio', { name: 'Body', exact: true }).click();
    await expect(historyRows(page)).toHaveText([/^Walking/]);
    await page.getByRole('radio', { name: 'Weekly chart' }).click();
    await expect(
      page.getByRole('img', { name: /^Body minutes a week: .*22 50, 1 Mar 40, 8 20$/ }),
    ).toBeVisible();

    await button(page, 'Previous month').click();
    await expect(page.getByRole('group', { name: 'Body minutes: 50' })).toBeVisible();
    await expect(historyRows(page)).toHaveText([/^Yoga/]);
  });

  test('five years are fetched a page at a time and drawn a screenful at a time', async ({
    page,
    server,
  }) => {
    test.slow();
    const daysApart = 4;
    const count = Math.ceil((5 * 365) / daysApart);
    const me = await server.addPerson();
    const firstDay = addDays(dayOf(NOW), -count * daysApart);
    server.clock.set(`${firstDay}T12:00:00Z`);
    for (let index = 0; index < count; index += 1) {
      await me.log({ typeId: index === 0 ? 'archery' : 'walking' });
      server.clock.advance(daysApart * DAY_MS);
    }
    let pagesFetched = 0;
    page.on('request', (request) => (pagesFetched += Number(request.url().includes('cursor='))));
    await signIn(page, me, 'history');
    await expect(historyRows(page).first()).toBeVisible();
    expect(pagesFetched).toBeLessThanOrEqual(1);

    await page.mouse.move(200, 500);
    await expect(async () => {
      await page.mouse.wheel(0, 6000);
      await expect(historyRows(page, 'Archery')).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [50] });
    expect(await historyRows(page).count()).toBeLessThan(60);

    await page.reload();
    await page.getByRole('button', { name: /^March 2027/ }).click();
    for (let year = 0; year < 5; year += 1) await button(page, 'Previous year').click();
    await page.getByRole('radio', { name: 'Mar' }).click();
    await expect(historyRows(page, 'Archery')).toBeVisible();
  });
});
