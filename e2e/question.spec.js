// The daily question: one tap on Home, its comment, and what happens at midnight.
import { settableClock } from '../server/time.js';
import { button, expect, expectAccessible, goOffline, goOnline, signIn, test } from './support/index.js';
import { expectEarned } from './support/logging.js';

const EVENING = '2027-03-10T23:30:00Z';
const NEXT_MORNING = '2027-03-11T00:30:00Z';

const choice = (page, name) => page.getByRole('radio', { name, exact: true });
const answerOf = async (person) => (await person.get('/questions/today')).answer;

test.use({ serverOptions: async ({}, use) => use({ clock: settableClock(EVENING) }) });

test.beforeEach(async ({ page, server }) => {
  await page.clock.install({ time: EVENING });
  await server.admin.post('/questions', { date: '2027-03-10', kind: 'scale', text: 'How was today?' });
  await server.admin.post('/questions', {
    date: '2027-03-11',
    kind: 'choice',
    text: 'Where are you working?',
    options: ['Office', 'At home'],
  });
});

test('one tap answers; a comment and a change of mind earn nothing more', async ({ page, server }) => {
  const me = await server.addPerson();
  await signIn(page, me);
  await choice(page, '4 out of 5').click();
  await expect(page.getByText('Answered', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Add a comment').click();
  await page.getByRole('textbox', { name: 'Comment (optional)' }).fill('Slept well');
  await expectAccessible(page);
  await button(page, 'Save answer').click();
  await expect(button(page, 'Edit comment')).toBeVisible();
  await choice(page, '2 out of 5').click();

  await expect.poll(() => answerOf(me)).toMatchObject({ value: '2', comment: 'Slept well' });
  expect((await me.get('/me')).xp).toBe(5);
});

test('a first answer on its own screen leads to the summary', async ({ page, server }) => {
  await signIn(page, await server.addPerson(), 'question');
  await button(page, 'Save answer').click();
  await expect(page.getByRole('alert')).toContainText('Choose an answer first.');
  await choice(page, '5 out of 5').click();
  await button(page, 'Save answer').click();
  await expectEarned(page, { xp: 5, points: 0 });
});

test("offline past midnight, yesterday's question goes and its answer still counts", async ({
  page,
  server,
}) => {
  const me = await server.addPerson();
  await signIn(page, me);
  await goOffline(page);
  await choice(page, '3 out of 5').click();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();

  server.clock.set(NEXT_MORNING);
  await page.clock.fastForward('01:00:00');
  await expect(page.getByText('It will appear as soon as')).toBeVisible();
  await expect(page.getByText('How was today?')).toBeHidden();

  await goOnline(page);
  await expect(choice(page, 'At home')).not.toBeChecked();
  await expectAccessible(page);
  await expect
    .poll(async () => (await me.get('/activities')).items)
    .toMatchObject([{ typeId: 'daily-question', day: '2027-03-10', xp: 5 }]);
  expect(await answerOf(me)).toBeNull();
});

test('a question that the admin has replaced gives way to the new one', async ({ page, server }) => {
  await signIn(page, await server.addPerson());
  await expect(page.getByText('How was today?')).toBeVisible();
  await server.admin.post('/questions', { date: '2027-03-10', kind: 'scale', text: 'How rested are you?' });
  await choice(page, '3 out of 5').click();

  await expect(page.getByText('How rested are you?')).toBeVisible();
  await expect(choice(page, '3 out of 5')).not.toBeChecked();
  await expect(page.getByText("1 change couldn't sync")).toBeVisible();
});
