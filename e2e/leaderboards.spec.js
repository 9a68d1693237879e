// Leaderboards in a browser: live, long, by team, offline and after the end.
import { addWalker } from '../server/testing/challenges.js';
import { settableClock } from '../server/time.js';
import { dayFromToday, ownPlace, pageOf, place, runningChallenge } from './support/challenges.js';
import { button, expect, expectAccessible, goOffline, goOnline, signIn, test } from './support/index.js';
import { logByForm } from './support/logging.js';

const boardOf = (challenge) => pageOf(challenge, '/leaderboard');
const middayIn = (days) => `${dayFromToday(days)}T12:00:00Z`;
const live = (page) => page.getByText('Live', { exact: true });

test("one person's save moves another's open leaderboard, also after the server closes the socket", async ({
  page,
  server,
  anotherDevice,
}) => {
  const challenge = await runningChallenge(server.admin);
  const ada = await addWalker(server, challenge, 20, { displayName: 'Ada' });
  const ben = await addWalker(server, challenge, 0, { displayName: 'Ben' });
  await signIn(page, ada, boardOf(challenge));
  await expect(live(page)).toBeVisible();
  await expect(ownPlace(page)).toContainText('Nobody is ahead');

  const bensPhone = await anotherDevice();
  await signIn(bensPhone, ben);
  await logByForm(bensPhone, 'Walking', '30');
  await expect(place(page, '1st, Ben, 30%')).toBeVisible();
  await expect(ownPlace(page)).toContainText('10% behind 1st');

  // A server that has missed events closes its sockets. The next walk is announced while Ada can't reconnect.
  await page.route('**/auth/ticket', (route) => route.abort());
  await server.app().parts.bus.publish({ type: 'bus.gap' });
  await expect(page.getByText(/^As of \d\d:\d\d$/)).toBeVisible();
  await ben.log({ minutes: 10 });
  await page.waitForEvent('requestfailed');
  await page.unroute('**/auth/ticket');
  await expect(live(page)).toBeVisible({ timeout: 20_000 });
  await expect(place(page, '1st, Ben, 40%')).toBeVisible();

  await ben.log({ minutes: 10 });
  await expect(place(page, '1st, Ben, 50%')).toBeVisible();
});

test('a long board has a podium, pages, neighbours, a search and its rule', async ({ page, server }) => {
  const challenge = await runningChallenge(server.admin);
  const walkers = [];
  for (let rank = 1; rank <= 60; rank += 1) {
    walkers.push(await addWalker(server, challenge, 100 - rank, { displayName: `Walker ${rank}` }));
  }
  await signIn(page, walkers[39], boardOf(challenge));
  await expect(place(page, '1st, Walker 1, 99%, 1 active day')).toBeInViewport();
  await expect(ownPlace(page)).toContainText('1% behind 39th');
  await expectAccessible(page);

  await place(page, '4th, Walker 4,').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(place(page, '60th, Walker 60,')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(ownPlace(page)).toBeInViewport();

  await page.setViewportSize({ width: 320, height: 568 });
  await button(page, 'Show my neighbours').click();
  for (const name of ['39th, Walker 39,', '41st, Walker 41,'])
    await expect(place(page, name)).toBeInViewport();
  await page.setViewportSize({ width: 390, height: 844 });
  await button(page, 'Back to the top').click();
  await page.getByRole('searchbox').fill('walker 52');
  await expect(place(page, '52nd, Walker 52,')).toBeInViewport();
  await page.getByRole('searchbox').fill('Zed');
  await expect(page.getByText('No match for “Zed”')).toBeVisible();

  await button(page, 'How ranks work').click();
  await expect(page.getByText(/^People are ranked by progress, then by active days/)).toBeVisible();
  await expectAccessible(page);
});

test('teams are ranked by their average, and tell apart two people of one name', async ({ page, server }) => {
  const challenge = await runningChallenge(server.admin);
  let me;
  for (const [name, walks] of Object.entries({ Legal: [90], Sales: [1000, 0, 0], Support: [60, 60, 60] })) {
    const { id: teamId } = await server.addTeam(name);
    for (const minutes of walks)
      me = await addWalker(server, challenge, minutes, { teamId, displayName: 'Sam' });
  }
  await signIn(page, me, boardOf(challenge));
  await expect(place(page, '1st, Sam, Sales, 100%')).toBeVisible();
  await expect(place(page, '2nd, Sam, Legal, 90%')).toBeVisible();
  await expect(page.getByText('3rd place is shared with more below.')).toBeVisible();

  await page.getByRole('radio', { name: 'Teams' }).click();
  await expect(page.getByRole('button', { name: /^1 Support \(your team\) 3 people 60%/ })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Legal 1 person · needs 2 more to be ranked/ }),
  ).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^2 Sales 3 people 33.3%/ }).click();
  await expect(page.getByRole('group', { name: /Sam/ })).toHaveCount(3);
  await expectAccessible(page);
});

test('before the first day the board lists who is in, with no ranks, and can be joined', async ({
  page,
  server,
}) => {
  const challenge = await runningChallenge(server.admin, { startsAt: dayFromToday(2) });
  await addWalker(server, challenge, 0, { displayName: 'Ben' });
  await signIn(page, await server.addPerson({ displayName: 'Ada' }), pageOf(challenge));
  await button(page, "See who's in 1 person on the board").click();
  await expect(page.getByText('Ben')).toBeVisible();
  await button(page, 'Join').click();
  await button(page, 'Join the challenge').click();
  await expect(page.getByText('Ada (you)')).toBeVisible();
  await expect(page.getByText('Ranks appear on the first day.')).toBeVisible();
  await expect(page.getByText('0%')).toHaveCount(0);
  await expectAccessible(page);
});

test('offline, the last copy stays with its time, and catches up afterwards', async ({ page, server }) => {
  const challenge = await runningChallenge(server.admin);
  const ben = await addWalker(server, challenge, 30, { displayName: 'Ben' });
  await signIn(page, await addWalker(server, challenge, 10), pageOf(challenge));
  await expect(place(page, '1st, Ben, 30%')).toBeVisible();
  await goOffline(page);
  await ben.log({ minutes: 5 });

  await page.getByRole('button', { name: /^See the leaderboard/ }).click();
  await expect(page.getByText(/^Last updated today at \d\d:\d\d/).last()).toBeVisible();
  await expect(place(page, '1st, Ben, 30%')).toBeVisible();
  await expectAccessible(page);
  await goOnline(page);
  await expect(place(page, '1st, Ben, 35%')).toBeVisible();
});

test.describe('after the last day', () => {
  test.use({ serverOptions: async ({}, use) => use({ clock: settableClock(new Date().toISOString()) }) });

  test('results are provisional, then final, and a finisher is celebrated', async ({ page, server }) => {
    const challenge = await runningChallenge(server.admin);
    const me = await addWalker(server, challenge, 100);
    server.clock.set(middayIn(10));
    await signIn(page, me, 'challenges?filter=ended');
    await page.getByRole('button', { name: /^Keep moving Provisional results/ }).click();
    await expect(page.getByRole('heading', { name: 'You finished!' })).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Continue').click();
    await expect(place(page, 'Your place so far: 1st of 1')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: /^See the leaderboard/ }).click();
    await expect(page.getByText('Provisional', { exact: true })).toBeVisible();

    server.clock.set(middayIn(13));
    await page.reload();
    await expect(page.getByText('Final', { exact: true })).toBeVisible();
    await expectAccessible(page);
  });

  test('it stays under Joined for a week, and opens on its winners', async ({ page, server }) => {
    const challenge = await runningChallenge(server.admin);
    for (const minutes of [90, 80, 70]) await addWalker(server, challenge, minutes, { displayName: 'Ben' });
    const me = await addWalker(server, challenge, 10);
    server.clock.set(middayIn(15));
    await page.clock.setSystemTime(server.clock.now());
    await signIn(page, me, 'challenges');
    const result = button(page, 'Keep moving Final results · You reached 10%');
    await expect(result).toBeVisible();
    await expectAccessible(page);
    await result.click();
    await expect(place(page, 'Your final place: 4th of 4')).toBeVisible();
    await expect(place(page, '1st, Ben, 90%')).toBeInViewport();
    await expectAccessible(page);

    await page.clock.setSystemTime(middayIn(16));
    const fetched = page.waitForResponse(/filter=ended/);
    await page.goto('/app/challenges');
    await fetched;
    await expect(page.getByText("You aren't in a challenge")).toBeVisible();
    await expect(result).toBeHidden();
  });
});
