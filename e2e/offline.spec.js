// The cache, the queue and the sign-in in a real browser, with its storage, its tabs and its locks.
import {
  button,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  signIn,
  signInWithCode,
  test,
} from './support/index.js';
import { logByForm } from './support/logging.js';

const shown = (page, text) => page.getByText(text).filter({ visible: true });
const activitiesOf = async (person) => (await person.get('/activities')).items;

async function logWalk(page) {
  await logByForm(page, 'Walking', '30');
  await button(page, 'Done').click();
}

async function anotherTab(page) {
  const tab = await page.context().newPage();
  await tab.goto('/app/');
  await expect(shown(tab, /^Level \d+$/)).toBeVisible();
  return tab;
}

test('the app opens from its copy before any reply', async ({ page, server }) => {
  const person = await server.addPerson();
  await person.log();
  await signIn(page, person);
  await expect(shown(page, /^60 XP$/)).toBeVisible();

  await person.log();
  let allow;
  const allowed = new Promise((resolve) => (allow = resolve));
  await page.route(/^https?:\/\/[^/]+\/(?!app)/, (route) => allowed.then(() => route.continue()));
  await page.reload();
  await expect(shown(page, /^60 XP$/)).toBeVisible();

  allow();
  await expect(shown(page, /^120 XP$/)).toBeVisible();
});

test('a 401 returns to Sign in, and what was queued is sent after signing in again', async ({
  page,
  server,
}) => {
  const person = await server.addPerson();
  await signIn(page, person);
  await goOffline(page);
  await logWalk(page);
  await expect(shown(page, '+60 XP pending')).toBeVisible();

  await person.post('/auth/sign-out');
  await goOnline(page);
  await expect(page.getByRole('textbox', { name: 'Work email' })).toBeVisible();
  const stored = () =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => !key.startsWith('personal/')));
  await expect.poll(stored).toEqual([expect.stringMatching(/^queue\//)]);

  await signInWithCode(page, server, person.email);
  await expect(shown(page, /^60 XP$/)).toBeVisible();
  await expect(shown(page, /pending/)).toHaveCount(0);
});

test('two tabs share one queue, and each item is sent once', async ({ page, server }) => {
  const person = await server.addPerson();
  await signIn(page, person);
  const tabs = [page, await anotherTab(page)];
  await goOffline(tabs[1]);
  for (const tab of tabs) await logWalk(tab);
  for (const tab of tabs) await expect(shown(tab, '+120 XP pending')).toBeVisible();

  // Slow enough that a tab which didn't wait its turn would send the same item.
  const sent = [];
  server.faults.push({
    method: 'POST',
    path: '/activities',
    delayMs: 300,
    when: ({ url }) => sent.push(url),
  });
  await goOnline(page);
  for (const tab of tabs) {
    await expect(shown(tab, /^120 XP$/)).toBeVisible();
    await expect(shown(tab, /pending/)).toHaveCount(0);
  }
  expect(sent).toHaveLength(2);
  expect(await activitiesOf(person)).toHaveLength(2);
});

test('signing out warns of unsent items, and signs out every tab', async ({ page, server }) => {
  await signIn(page, await server.addPerson());
  const other = await anotherTab(page);
  server.faults.push({ method: 'POST', path: '/activities', status: 429 });
  await logWalk(page);

  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await expect(shown(page, "1 item hasn't synced")).toBeVisible();
  await button(page, 'Sign out anyway').click();
  for (const tab of [page, other])
    await expect(tab.getByRole('textbox', { name: 'Work email' })).toBeVisible();
});

test("a refused log is corrected from Couldn't sync", async ({ page, server }) => {
  const person = await server.addPerson();
  await signIn(page, person);
  await goOffline(page);
  await logWalk(page);
  // Another device fills the day's 24 hours meanwhile.
  await person.log({ minutes: 24 * 60 - 20 });
  await goOnline(page);

  await button(page, 'Review').click();
  await expect(button(page, /^Retry Walking/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Edit Walking/).click();
  await page.getByRole('textbox', { name: /duration/i }).fill('15');
  await button(page, 'Save').click();

  await expect
    .poll(async () => (await activitiesOf(person)).map(({ durationSec }) => durationSec))
    .toContain(900);
  await page.goto('/app/sync');
  await expect(shown(page, 'Nothing needs your attention')).toBeVisible();
});
