// GPS recording in a browser whose position and clock the test moves.
import { HOUR_MS } from '#rules/days';
import { button, expect, expectAccessible, goOffline, goOnline, signIn, test } from './support/index.js';

const METRES_PER_DEGREE = 111_195;

const distance = (page, km) => page.getByRole('group', { name: `Distance: ${km.toFixed(2)} km` });

const standAt = (page, metresNorth) =>
  page
    .context()
    .setGeolocation({ latitude: 51 + metresNorth / METRES_PER_DEGREE, longitude: 0, accuracy: 5 });

// The page's clock starts in the past, so that running it forward never overtakes the server's.
async function openRecorder(page, server) {
  const runner = await server.addPerson();
  await page.context().grantPermissions(['geolocation']);
  await standAt(page, 0);
  await page.clock.install({ time: Date.now() - HOUR_MS });
  await signIn(page, runner);
  await button(page, 'Log activity').click();
  await page.getByRole('button', { name: /GPS/ }).click();
  return runner;
}

async function start(page) {
  await button(page, 'Start').click();
  await expect(page.getByText('Recording', { exact: true })).toBeVisible();
}

// Runs north at 6:00 a kilometre, with `skipped` metres of the way so far not recorded.
async function run(page, { from = 0, to, skipped = 0 }) {
  for (let metres = from + 100; metres <= to; metres += 100) {
    await page.clock.fastForward(36_000);
    await standAt(page, metres);
    await expect(distance(page, (metres - skipped) / 1000)).toBeVisible();
  }
}

async function savedRun(runner) {
  const newest = async () => (await runner.get('/activities')).items[0];
  await expect.poll(newest).toMatchObject({ hasRoute: true });
  return newest();
}

test('Acceptance 3: GPS run saves with its route', async ({ page, server }) => {
  const runner = await openRecorder(page, server);
  await start(page);
  await run(page, { to: 1000 });
  await expect(page.getByRole('group', { name: /^Average pace: 6:\d\d \/km/ })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Finish').click();

  await expect(page.getByText(/1\.00 km · 6:\d\d \/km/)).toBeVisible();
  const activity = await savedRun(runner);
  expect(activity).toMatchObject({ typeId: 'running', source: 'gps', distanceM: 1000, xp: 24 });
  expect((await runner.get(`/routes/${activity.id}`)).points).toHaveLength(11);

  await page.goto(`/app/activities/${activity.id}`);
  await expect(page.getByRole('img', { name: 'Your route' }).locator('path')).toHaveAttribute('d', /^M.+L/);
  await expectAccessible(page);

  await button(page, 'Erase route').click();
  await button(page, 'Erase').click();
  await expect(page.getByText('Route erased')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your route' })).toBeHidden();
  expect((await runner.try.get(`/routes/${activity.id}`)).status).toBe(404);
});

test('Acceptance 4: Denied location offers a fallback', async ({ page, server }) => {
  await page.context().grantPermissions([]);
  await signIn(page, await server.addPerson(), 'record?typeId=cycling');

  await expect(page.getByText('Location access is needed')).toBeVisible();
  await expect(button(page, 'Start')).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Enter it manually').click();
  await expect(page.getByText('Cycling', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Save/ })).toBeVisible();
});

test('a pause adds neither time nor distance, and an offline run uploads later', async ({ page, server }) => {
  const runner = await openRecorder(page, server);
  await goOffline(page);
  await start(page);
  await run(page, { to: 200 });
  await button(page, 'Pause').click();
  await expect(page.getByText('Paused', { exact: true })).toBeVisible();
  await page.clock.fastForward(600_000);
  await standAt(page, 700);
  await button(page, 'Resume').click();
  await expect(page.getByText('Recording', { exact: true })).toBeVisible();
  await run(page, { from: 700, to: 900, skipped: 500 });
  await button(page, 'Finish').click();
  await expect(page.getByText(/2 min · 0\.40 km/)).toBeVisible();
  expect((await runner.get('/activities')).items).toEqual([]);

  await goOnline(page);
  const activity = await savedRun(runner);
  expect(activity).toMatchObject({ distanceM: 400, minutes: 2 });
  expect((await runner.get(`/routes/${activity.id}`)).outline).toHaveLength(2);
});

test('a recording carries on after the page is reloaded', async ({ page, server }) => {
  await openRecorder(page, server);
  await start(page);
  await run(page, { to: 200 });

  await page.goto('/app/');
  await page.getByRole('button', { name: /Running in progress/ }).click();
  await expect(distance(page, 0.2)).toBeVisible();
  await run(page, { from: 200, to: 300 });
});

test('a recording of under a minute asks to be discarded', async ({ page, server }) => {
  const runner = await openRecorder(page, server);
  await start(page);
  await button(page, 'Finish').click();
  await expect(page.getByText('Discard this recording?')).toBeVisible();
  await button(page, 'Discard').click();

  await expect(button(page, 'Start')).toBeVisible();
  expect((await runner.get('/activities')).items).toEqual([]);
});
