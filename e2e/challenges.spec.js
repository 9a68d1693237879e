// Finding, joining and following a challenge in a browser.
import { addChallenge, addWalker, writeJournal } from '../server/testing/challenges.js';
import { addSyncingPerson, at, workout } from '../server/testing/workouts.js';
import { settableClock } from '../server/time.js';
import { dayFromToday, expectPercent, pageOf, place, runningChallenge } from './support/challenges.js';
import { button, expect, expectAccessible, goOffline, signIn, test } from './support/index.js';
import { expectEarned, openForm } from './support/logging.js';

test('Acceptance 5: Buddy toggle doubles challenge minutes only', async ({ page, server }) => {
  await runningChallenge(server.admin);
  await signIn(page, await server.addPerson());
  await page.getByRole('button', { name: /^No challenges joined/ }).click();
  await button(page, /^Keep moving/).waitFor();
  await expectAccessible(page);
  await button(page, /^Keep moving/).click();
  await button(page, 'Join').click();
  await button(page, 'Join the challenge').waitFor();
  await expectAccessible(page);
  await button(page, 'Join the challenge').click();
  await expectPercent(page, 'Body part', 0);
  await button(page, 'Back').click();

  await openForm(page, 'Walking');
  await page.getByRole('textbox', { name: 'Duration' }).fill('20');
  await page.getByRole('switch', { name: 'Buddy workout' }).click();
  await button(page, 'Save').click();
  await expectEarned(page, { xp: 40, points: 4 });
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Keep moving 0% to 40% +40 Body minutes' }).click();
  await expectPercent(page, 'Body part', 40);
  await expect(page.getByText('60 more Body minutes · 7 a day')).toBeVisible();
});

test('Acceptance 6: Progress averages all parts', async ({ page, server }) => {
  const challenge = await runningChallenge(server.admin, {
    targets: { bodyMin: 100, mindMin: 30, spiritCount: 2 },
    tasks: ['Stretch', 'Drink water'].map((prompt) => ({ prompt, answerKind: 'tick' })),
  });
  const me = await server.addPerson();
  await challenge.join(me);
  await me.log({ minutes: 100 });
  await writeJournal(me, dayFromToday(0));

  await signIn(page, me, pageOf(challenge));
  await page.getByRole('checkbox', { name: /^Stretch/ }).click();
  const percents = {
    'Body part': 100,
    'Mind part': 0,
    'Spirit part': 50,
    'Tasks part': 50,
    'Your progress': 50,
  };
  for (const [name, percent] of Object.entries(percents)) await expectPercent(page, name, percent);
  await expect(page.getByText('+100 Body minutes · +1 journal entry · +1 task')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(
    page.getByRole('button', { name: /^Keep moving.* 50% 30 more Mind minutes, and 2 other parts/ }),
  ).toBeVisible();
  await expectAccessible(page);
});

test('a challenge says what would take the lead, and logging that much does', async ({ page, server }) => {
  const challenge = await runningChallenge(server.admin);
  await addWalker(server, challenge, 30);
  const me = await addWalker(server, challenge, 10);
  await signIn(page, me, pageOf(challenge));
  await expect(place(page, 'Your place: 2nd of 2')).toBeVisible();
  await expect(page.getByText('21 more Body minutes would put you in the lead.')).toBeVisible();
  await me.log({ minutes: 21 });
  await expect(place(page, 'Your place: 1st of 2')).toBeVisible();
  await expect(page.getByText(/would put you/)).toBeHidden();

  await button(page, 'Log an activity').click();
  await expect(page.getByRole('searchbox', { name: 'Search activities' })).toBeVisible();
});

test('each activity says whether it counted, and why not', async ({ page, server }) => {
  const challenge = await runningChallenge(server.admin);
  const me = await server.addPerson();
  await me.log({ typeId: 'running' });
  await challenge.join(me);
  await me.log({ minutes: 15, buddy: true });

  await signIn(page, me, pageOf(challenge));
  await page.getByRole('button', { name: /^What counted/ }).click();
  await expect(page.getByRole('button', { name: /^Walking.*doubled \+30 Body minutes/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Running.*from before you joined/ }).click();
  await expect(
    page.getByRole('button', { name: 'Keep moving Not counted. It is from before you joined.' }),
  ).toBeVisible();
});

test('someone joins privately, comes onto the board, leaves, and rejoins with their progress', async ({
  page,
  server,
}) => {
  const challenge = await runningChallenge(server.admin);
  const me = await server.addPerson({ displayName: 'Ada' });
  const privately = page.getByRole('switch', { name: 'Take part privately' });
  await signIn(page, me, pageOf(challenge));
  await expect(page.getByText('About 12 Body minutes a day from today')).toBeVisible();
  await button(page, 'Join').click();
  await privately.click();
  await button(page, 'Join privately').click();
  await expectPercent(page, 'Your progress', 0);
  await me.log({ minutes: 30 });
  await expectPercent(page, 'Your progress', 30);
  expect((await challenge.board(server.admin)).items).toEqual([]);

  await privately.click();
  await expect(place(page, '1st, Ada, you, 30%')).toBeVisible();

  await button(page, 'Leave the challenge').click();
  await button(page, 'Leave').click();
  await expect(page.getByText('Nobody is on it yet')).toBeVisible();
  await button(page, 'Join').click();
  await button(page, 'Join the challenge').click();
  await expectPercent(page, 'Your progress', 30);
});

test('joining offline says that it needs a connection', async ({ page, server }) => {
  const challenge = await runningChallenge(server.admin);
  await signIn(page, await server.addPerson(), pageOf(challenge));
  await button(page, 'Join').click();
  await goOffline(page);
  await button(page, 'Join the challenge').click();
  await expect(page.getByText("You're offline, and this needs a connection.")).toBeVisible();
});

test("challenges add only the socket's ticket to what Home requests", async ({ page, server }) => {
  const me = await server.addPerson();
  await me.patch('/me', { timezone: 'Europe/London' });
  await (await runningChallenge(server.admin)).join(me);
  const paths = [];
  page.on(
    'request',
    (request) => request.resourceType() === 'fetch' && paths.push(new URL(request.url()).pathname),
  );
  const connecting = page.waitForEvent('websocket');
  await signIn(page, me);
  await connecting;
  await goOffline(page);
  expect(paths.filter((path) => /^\/(home|auth|challenges)/.test(path))).toEqual(['/home', '/auth/ticket']);
});

test.describe('ten days into thirty', () => {
  test.use({ serverOptions: async ({}, use) => use({ clock: settableClock(at('12:00', '2027-01-02')) }) });

  test('an import is corrected and marked as a buddy workout, which catches up the pace', async ({
    page,
    server,
  }) => {
    const challenge = await addChallenge(server.admin);
    const me = await addSyncingPerson(server);
    await challenge.join(me);
    server.clock.set(at('12:00'));
    await page.clock.install({ time: server.clock.now() });
    await me.sync(workout('watch', '07:00', '07:30'));
    await signIn(page, me, pageOf(challenge));
    await expectPercent(page, 'Your progress', 30);
    await expect(page.getByText('Behind pace').filter({ visible: true })).toBeVisible();

    await button(page, /^What counted/).click();
    await button(page, /^Walking.*\+30 Body minutes/).click();
    await button(page, 'Edit').click();
    await button(page, /^Walking 2 XP a minute/).click();
    await page.getByRole('searchbox').fill('Running');
    await button(page, /^Running 4 XP a minute/).click();
    await page.getByRole('switch', { name: 'Buddy workout' }).click();
    await button(page, 'Save changes').click();
    await button(page, /^January.*\+60 Body minutes/).click();

    await expectPercent(page, 'Your progress', 60);
    await expect(page.getByText('On pace').filter({ visible: true })).toBeVisible();
    expect((await me.get('/activities')).items).toMatchObject([
      { source: 'health', typeId: 'running', buddy: true, minutes: 30, xp: 120 },
    ]);
  });
});
