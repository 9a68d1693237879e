// Breathing and focus sessions, on a clock that the test moves. A jump of the clock is a locked phone.
import { MINUTE_MS } from '#rules/days';
import { button, expect, expectAccessible, signIn, test } from './support/index.js';

const activitiesOf = async (person) => (await person.get('/activities')).items;

// The page's clock starts in the past, so that running it forward never overtakes the server's.
async function start(page, server, screen, choices) {
  const person = await server.addPerson();
  await page.clock.install({ time: Date.now() - 600 * MINUTE_MS });
  await signIn(page, person, screen);
  for (const name of choices) await page.getByRole('radio', { name, exact: true }).click();
  await expectAccessible(page);
  await button(page, 'Start').click();
  await expect(page.getByRole('timer')).toBeVisible();
  return person;
}

async function expectLogged(page, person, activity) {
  await expect(page.getByText(`+${activity.xp} XP`, { exact: true })).toBeVisible();
  await expect
    .poll(() => activitiesOf(person))
    .toMatchObject([{ pillar: 'mind', source: 'app', ...activity }]);
}

const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

test('a completed breathing session is logged', async ({ page, server }) => {
  const person = await start(page, server, 'breathing', ['Box 4-4-4-4', '1 min']);
  const width = async () => (await page.getByTestId('breathing-circle').boundingBox()).width;
  await expect.poll(width, { timeout: 30_000 }).toBeGreaterThan(250);
  await expectAccessible(page);

  await page.clock.fastForward(MINUTE_MS);
  await expectLogged(page, person, { typeId: 'breathing', durationSec: 60, xp: 2 });
});

test('breathing pauses while the phone is locked, and ending early logs nothing', async ({
  page,
  server,
}) => {
  const person = await start(page, server, 'breathing', ['3 min']);
  await setVisibility(page, 'hidden');
  await page.clock.fastForward(10 * MINUTE_MS);
  await setVisibility(page, 'visible');
  await expect(button(page, 'Resume')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^(3:00|2:\d\d)$/);

  await button(page, 'Close').click();
  await button(page, 'End session').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(await activitiesOf(person)).toEqual([]);
});

test('focus keeps time on a locked phone, and logs no more than was chosen', async ({ page, server }) => {
  const person = await start(page, server, 'focus', ['25 min']);
  await setVisibility(page, 'hidden');
  await page.clock.fastForward(10 * MINUTE_MS + 1000);
  await setVisibility(page, 'visible');
  await expect(page.getByRole('timer')).toHaveText(/^14:\d\d$/);
  await expectAccessible(page);

  await page.clock.fastForward(120 * MINUTE_MS);
  await expectLogged(page, person, { typeId: 'focus', durationSec: 25 * 60, xp: 50 });
});

test('focus outlives the app, and stopping logs its time less pauses', async ({ page, server }) => {
  const person = await start(page, server, 'focus', ['25 min']);
  await page.clock.fastForward(7 * MINUTE_MS);
  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await page.clock.fastForward(60 * MINUTE_MS);

  await page.goto('/app/');
  await page.getByRole('button', { name: /Focus session is paused/ }).click();
  await button(page, 'Stop and log').click();
  await expectLogged(page, person, { typeId: 'focus', minutes: 7, xp: 14 });
});

test('focus stopped before 5 minutes is not logged', async ({ page, server }) => {
  const person = await start(page, server, 'focus', ['15 min']);
  await page.clock.fastForward(4 * MINUTE_MS);
  await button(page, 'Stop').click();
  await button(page, 'Discard').click();

  await expect(button(page, 'Start')).toBeVisible();
  expect(await activitiesOf(person)).toEqual([]);
});

test('the length steps up and down, as far as its limits', async ({ page, server }) => {
  await signIn(page, await server.addPerson(), 'breathing');
  const [shorter, longer] = [button(page, 'Decrease length'), button(page, 'Increase length')];
  await page.getByRole('radio', { name: '1 min', exact: true }).click();
  await expect(shorter).toBeDisabled();
  for (let minutes = 1; minutes < 10; minutes += 1) await longer.click();
  await expect(longer).toBeDisabled();
  await shorter.click();
  await expect(page.getByText('Earns 18 XP')).toBeVisible();
  await button(page, 'Start').click();
  await expect(page.getByRole('timer')).toHaveText(/^(9:00|8:\d\d)$/);
});
