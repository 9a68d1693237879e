// The team dashboard: what it shows, what it holds back, and who may open it.
import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS } from '../rules/days.js';
import { settableClock } from '../server/time.js';
import { button, expect, expectAccessible, signIn, test } from './support/index.js';
import { openTab } from './support/logging.js';

const NOW = '2027-03-10T12:00:00Z';
const DAY = '2027-03-10';

test.use({ serverOptions: async ({}, use) => use({ clock: settableClock(NOW) }) });

// One person for each score, who answers with it and writes in their journal. Then the question's day closes.
async function teamThatAnswered(server, scores) {
  const { id: teamId } = await server.addTeam('Design');
  const manager = await server.addPerson({ role: 'manager', teamId });
  const question = await server.admin.post('/questions', { date: DAY, kind: 'scale', text: 'How are you?' });
  for (const value of scores) {
    const member = await server.addPerson({ teamId, managerId: manager.id });
    await member.post('/answers', { questionId: question.id, value, comment: 'PRIVATE comment' });
    await member.post('/journal', { id: randomUUID(), date: DAY, reflection: 'PRIVATE reflection' });
  }
  server.clock.advance(2 * DAY_MS);
  return { manager, teamId };
}

test.beforeEach(({ page }) => page.clock.install({ time: Date.parse(NOW) + 2 * DAY_MS }));

test('Acceptance 12: Manager cannot read private data', async ({ page, server }) => {
  const { manager } = await teamThatAnswered(server, [1, 2, 5]);
  const replies = [];
  page.on('requestfinished', (request) => {
    if (request.resourceType() === 'fetch') replies.push(request.response().then((reply) => reply.text()));
  });
  await signIn(page, manager);
  await openTab(page, 'Me');
  await page.getByRole('button', { name: /^Team dashboard/ }).click();

  await expect(page.getByText('3 people, not counting you')).toBeVisible();
  await expect(page.getByText('Not enough responses')).toBeVisible();
  await expect(page.getByText('so that nobody can be singled out')).toBeVisible();
  await expect(page.getByRole('group', { name: /Average score/ })).toBeHidden();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^Journal/ }).click();
  await expect(page.getByText('Nothing written yet')).toBeVisible();
  const received = (await Promise.all(replies)).join();
  expect(received).toContain('"averageScore":null');
  expect(received).not.toContain('PRIVATE');
});

test("an admin chooses a team, and sees five people's figures and their challenge", async ({
  page,
  server,
}) => {
  const { manager, teamId } = await teamThatAnswered(server, [1, 2, 4, 5, 5]);
  await manager.post('/challenges', {
    title: 'Lunchtime laps',
    scope: 'team',
    teamId,
    startsAt: addDays(DAY, 3),
    endsAt: addDays(DAY, 9),
    targets: { bodyMin: 100, mindMin: 0, spiritCount: 0 },
    tasks: [],
    status: 'active',
  });
  await signIn(page, server.admin, 'dashboard');
  await button(page, 'Team: None chosen').click();
  await expect(button(page, 'Design')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Design').click();

  // To an admin the manager, who logged nothing, is a sixth member.
  for (const name of [
    'Active in the last 7 days: 83%',
    'Activities per person in 7 days: 1.7',
    'Activities per person in 30 days: 1.7',
    'Response rate: 28%',
    'Average score: 3.4 of 5',
  ]) {
    await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
  }
  await expect(page.getByRole('button', { name: /^Lunchtime laps.* 0 joined$/ })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'New challenge').click();
  await expect(page.getByRole('heading', { name: 'New challenge' })).toBeVisible();
});

test('an employee is refused', async ({ page, server }) => {
  await signIn(page, await server.addPerson(), 'dashboard');
  await expect(page.getByText('This is for managers and admins only')).toBeVisible();
});
