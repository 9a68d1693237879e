// Writing, publishing and reviewing a challenge in a browser.
import { readFile } from 'node:fs/promises';
import { addWalker } from '../server/testing/challenges.js';
import { dayFromToday, pageOf, runningChallenge } from './support/challenges.js';
import { button, expect, expectAccessible, field, signIn, test } from './support/index.js';

const listed = async (person, filter) => (await person.get(`/challenges?filter=${filter}`)).items;

test('a manager adapts a template, keeps it as a draft, then publishes it to their team', async ({
  page,
  server,
}) => {
  const { id: teamId } = await server.addTeam('Support');
  const colleague = await server.addPerson({ teamId });
  await signIn(page, await server.addPerson({ role: 'manager', teamId }), 'challenges');
  await button(page, 'New challenge').click();
  const template = page.getByRole('button', { name: /^150 minutes in a week/ });
  await template.waitFor();
  await expectAccessible(page);
  await template.click();
  await expect(page.getByText('About 22 Body minutes a day')).toBeVisible();
  await field(page, 'Body target').fill('1,400');
  await expect(page.getByText('About 200 Body minutes a day')).toBeVisible();
  await button(page, 'Add a task').click();
  await field(page, 'Task 1').fill('Show us your route');
  await page.getByRole('radio', { name: 'Photo', exact: true }).click();
  await expectAccessible(page);
  await button(page, 'Save draft').click();

  await button(page, 'Edit and publish').click();
  expect(await listed(colleague, 'available')).toEqual([]);
  await button(page, 'Publish').click();
  await expect(page.getByText('7 days left', { exact: true })).toBeVisible();
  const [{ id }] = await listed(colleague, 'available');
  expect(await colleague.get(`/challenges/${id}`)).toMatchObject({
    teamId,
    targets: { bodyMin: 1400 },
    tasks: [{ prompt: 'Show us your route', answerKind: 'photo' }],
  });
});

test('a bad form says what is wrong and keeps what was typed', async ({ page, server }) => {
  const team = await server.addTeam('Sales');
  await signIn(page, server.admin, 'challenges/editor');
  await button(page, 'Start from scratch').click();
  await field(page, 'Title').fill('Spring steps');
  await page.getByLabel('Last day').fill(dayFromToday(-3));
  await button(page, 'Publish').click();
  await expect(page.getByText('The last day cannot be before the first.', { exact: true })).toBeVisible();
  await expect(page.getByText('Set at least one target or add a task.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('Spring steps');

  await page.getByLabel('Last day').fill(dayFromToday(3));
  await field(page, 'Mind target').fill('40');
  await button(page, 'Who can join: Whole company').click();
  await button(page, 'Sales').click();
  server.faults.push({ method: 'POST', path: '/challenges', times: 1, status: 503 });
  await button(page, 'Publish').click();
  await expect(page.getByText('Not saved')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(page.getByRole('heading', { name: 'Spring steps' })).toBeVisible();
  expect(await listed(server.admin, 'organised')).toMatchObject([
    { teamId: team.id, targets: { mindMin: 40 } },
  ]);
});

test('fields lock once someone joins, even while the editor is open', async ({ page, server }) => {
  const challenge = await runningChallenge(server.admin);
  await signIn(page, server.admin, pageOf(challenge));
  await button(page, 'Edit').click();
  await field(page, 'Title').fill('Keep going');
  await field(page, 'Body target').fill('50');
  await addWalker(server, challenge, 0);
  await button(page, 'Save changes').click();
  await expect(page.getByText(/^This cannot change now/).first()).toBeVisible();
  await button(page, 'Undo those changes').click();
  await button(page, 'Save changes').click();
  await expect(page.getByRole('heading', { name: 'Keep going' })).toBeVisible();

  await button(page, 'Edit').click();
  await expect(page.getByRole('group', { name: 'Body target: 100 Body minutes, locked' })).toBeVisible();
  await page.getByLabel('Last day').fill(dayFromToday(2));
  await button(page, 'Save changes').click();
  await expect(page.getByText(/the last day can only move later/).first()).toBeVisible();
  await expectAccessible(page);
});

test('an ended challenge is run again from today, and a draft can be deleted', async ({ page, server }) => {
  const ended = await runningChallenge(server.admin, {
    startsAt: dayFromToday(-20),
    endsAt: dayFromToday(-14),
  });
  await signIn(page, server.admin, pageOf(ended));
  await page.getByRole('button', { name: /^Run it again/ }).click();
  await button(page, 'Save draft').click();
  await button(page, 'Delete draft').click();
  expect(await listed(server.admin, 'organised')).toMatchObject([
    { title: 'Keep moving', status: 'draft', startsAt: dayFromToday(0), endsAt: dayFromToday(6) },
    { id: ended.id },
  ]);
  await button(page, 'Delete').click();
  await expect(page.getByText('Draft deleted')).toBeVisible();
  expect(await listed(server.admin, 'organised')).toHaveLength(1);
});

test('the organiser sees the counts and exports results that a spreadsheet cannot run', async ({
  page,
  server,
}) => {
  const challenge = await runningChallenge(server.admin);
  await addWalker(server, challenge, 100, { displayName: '=SUM(A1)' });
  await addWalker(server, challenge, 10, { displayName: 'Zoë' });
  await signIn(page, server.admin, 'challenges');
  await page.getByRole('radio', { name: 'Organising' }).click();
  const card = button(page, /^Keep moving.* 2 joined 1 finished/);
  await card.waitFor();
  await expectAccessible(page);
  await card.click();
  await page.getByRole('button', { name: /^Results and answers/ }).click();
  await expect(page.getByRole('group', { name: 'Joined: 2' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Finished: 1' })).toBeVisible();
  await expectAccessible(page);

  const downloading = page.waitForEvent('download');
  await button(page, 'Export results as CSV').click();
  const csv = await readFile(await (await downloading).path(), 'utf8');
  expect(csv).toMatch(/^1,"?'=SUM\(A1\)"?,,100,1\r?\n2,Zoë,,10,1/m);
});
