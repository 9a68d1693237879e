// An employee's screens on the smallest phone and a desktop: each is accessible, and each control is wide enough for a thumb.
import { DESKTOP } from './support/console.js';
import { button, expect, expectAccessible, signIn, test } from './support/index.js';

const TARGET = 44;
const CONTROLS = 'button, input, textarea, [role=button], [role=radio], [role=switch], [role=tab]';

const SMALL_PHONE = { width: 320, height: 568 };

test.use({ viewport: SMALL_PHONE });

const smallControls = (page) =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls, least) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map((control) => control.ariaLabel ?? control.textContent),
      TARGET,
    );

async function expectUsable(page, words) {
  const shown = page.getByText(words).filter({ visible: true }).first();
  await expect(shown).toBeVisible();
  for (const viewport of [DESKTOP, SMALL_PHONE]) {
    await page.setViewportSize(viewport);
    await expect(shown).toBeVisible();
    await expectAccessible(page);
    const message = `small controls beside "${words}" at ${viewport.width}`;
    await expect.poll(() => smallControls(page), { message }).toEqual([]);
  }
}

async function openWithAWalk(page, server, address) {
  const person = await server.addPerson();
  await person.log({ distanceM: 2500 });
  await signIn(page, person, address);
}

// Each address, with words that show once the screen has loaded.
const SCREENS = {
  '': 'Log it again',
  'log/browse/adapted': 'Handcycling',
  'log/entry?typeId=running': 'This earns',
  'log?pillar=mind': 'Take a moment',
  'log?pillar=spirit': 'Notice the good',
  'health/workouts': 'Open Settings',
  breathing: 'Length',
  focus: 'Length',
  question: 'Save answer',
  journal: 'Write an entry',
  'journal/entry': 'Save entry',
  badges: /of \d+ earned/,
  rewards: 'Your balance',
  me: 'Spirit entries',
  settings: 'Send a test',
  'who-sees-what': 'Your journal',
  sync: "Couldn't sync",
};

for (const [address, words] of Object.entries(SCREENS)) {
  test(`/app/${address} can be used`, async ({ page, server }) => {
    await openWithAWalk(page, server, address);
    await expectUsable(page, words);
  });
}

test('the picker and its search can be used', async ({ page, server }) => {
  await openWithAWalk(page, server, 'log');
  await expectUsable(page, 'Recent');
  await page.getByRole('searchbox').fill('xyzzy');
  await expectUsable(page, 'No activity by that name');
  await page.getByRole('searchbox').fill('swim');
  await expectUsable(page, 'Open-water swimming');
  await page.getByRole('button', { name: /^Not here/ }).click();
  await button(page, 'Save').click();
  await expectUsable(page, 'Other workout · 30 min');
});

test("History's three views, its month picker and an activity can be used", async ({ page, server }) => {
  await openWithAWalk(page, server, 'history');
  await expectUsable(page, '1 activity');
  await page.getByRole('radio', { name: /calendar/i }).click();
  await expectUsable(page, /^Wed$/);
  await page.getByRole('radio', { name: /chart|week/i }).click();
  await expectUsable(page, 'Minutes a week');
  await page.getByText('1 activity').click();
  await expectUsable(page, /^Feb/);
  await button(page, 'Close').click();
  await page.getByRole('button', { name: /^Walking/ }).click();
  await expectUsable(page, 'How its XP came about');
  await expect(button(page, 'Edit')).toBeInViewport();
});

test("a recording's numbers show without scrolling", async ({ page, context, server }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 51.5, longitude: -0.1, accuracy: 5 });
  await openWithAWalk(page, server, 'record');
  await expectUsable(page, 'Your route appears here');
  await button(page, 'Start').click();
  await button(page, 'Pause').click();
  await expectUsable(page, 'Discard recording');
  await expect(page.getByRole('group', { name: /^Distance/ })).toBeInViewport({ ratio: 1 });
});
