// Every section of the admin console and its form, checked by axe as a table and as a phone's list.
import { runningChallenge } from './support/challenges.js';
import { DESKTOP } from './support/console.js';
import { button, expect, expectAccessible, signIn, test } from './support/index.js';

const WINDOWS = { desktop: DESKTOP, 'small phone': { width: 320, height: 568 } };

// `shows` tells that the section has loaded, and `opens` is the button of its form.
const SECTIONS = [
  { id: '', shows: /^Set-up: / },
  { id: 'people', shows: 'Person 1', opens: 'Add a person' },
  { id: 'import', shows: 'Download an example' },
  { id: 'teams', shows: 'Design', opens: 'Add a team' },
  { id: 'challenges', shows: '9 days left' },
  { id: 'goal', shows: 'No goal yet', opens: 'Set a goal' },
  { id: 'questions', shows: 'Tomorrow', opens: /Tomorrow/ },
  { id: 'rewards', shows: 'No rewards yet', opens: 'Add a reward' },
  { id: 'redemptions', shows: 'Nothing pending' },
  { id: 'report', shows: 'Not enough people to report on' },
  { id: 'settings', shows: 'Europe/London', opens: 'Edit' },
];

for (const [name, viewport] of Object.entries(WINDOWS)) {
  test(`every section and form is accessible on a ${name}`, async ({ page, server }) => {
    test.slow();
    await server.addTeam('Design');
    await runningChallenge(server.admin);
    await page.setViewportSize(viewport);
    await signIn(page, server.admin);

    for (const { id, shows, opens } of SECTIONS) {
      await page.goto(`/app/admin/${id}`);
      await expect(page.getByText(shows).first()).toBeVisible();
      await expectAccessible(page);
      if (!opens) continue;
      await button(page, opens).click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectAccessible(page);
    }
  });
}
