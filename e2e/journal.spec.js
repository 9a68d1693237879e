// The journal: writing offline, drafts, editing, deleting, and words that the server refuses.
import { randomUUID } from 'node:crypto';
import { dayIn } from '../server/time.js';
import {
  button,
  expect,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  signIn,
  test,
} from './support/index.js';
import { expectEarned, historyRows, openTab } from './support/logging.js';

const card = (page, words) => page.getByRole('button').filter({ hasText: words });
const entriesOf = async (person) => (await person.get('/journal')).items;

async function writer(server, timezone) {
  const me = await server.addPerson();
  const date = dayIn(timezone, Date.now());
  const { entry } = await me.post('/journal', { id: randomUUID(), date, gratitudes: ['Warm bread'] });
  return { me, entry };
}

async function deleteShown(page) {
  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
}

test('Acceptance 11: Offline journal entry syncs later', async ({ page, server }) => {
  const me = await server.addPerson();
  await signIn(page, me);
  await goOffline(page);

  await button(page, 'Log activity').click();
  await page.getByRole('radio', { name: 'Spirit' }).click();
  await page.getByRole('button', { name: /Three good things/ }).click();
  await field(page, 'Gratitude 1').fill('A seat on the train');
  await field(page, 'Reflection').fill('A slow, good day.');
  await expectAccessible(page);
  await button(page, 'Save entry').click();
  await expectEarned(page, { xp: 10, points: 1 });
  await button(page, 'Done').click();

  await openTab(page, 'Me');
  await page.getByRole('button', { name: /^Journal/ }).click();
  await expect(card(page, 'A seat on the train')).toContainText('Pending');
  await expectAccessible(page);
  expect(await entriesOf(me)).toEqual([]);

  await goOnline(page);
  await expect(card(page, 'A seat on the train')).not.toContainText('Pending');
  expect(await entriesOf(me)).toMatchObject([
    { gratitudes: ['A seat on the train', '', ''], reflection: 'A slow, good day.' },
  ]);
  expect((await me.get('/me')).xp).toBe(10);
});

test('a draft survives leaving and reloading, and goes once it is saved', async ({ page, server }) => {
  await signIn(page, await server.addPerson(), 'journal');
  await expect(page.getByText('Nothing written yet')).toBeVisible();
  await button(page, 'Write an entry').click();
  await button(page, 'Save entry').click();
  await expect(page.getByRole('alert')).toContainText('Write a gratitude or a reflection first.');

  await field(page, 'Gratitude 2').fill('Half a thou');
  await button(page, 'Close').click();
  await page.reload();
  await button(page, 'Write an entry').click();
  await expect(field(page, 'Gratitude 2')).toHaveValue('Half a thou');

  await button(page, 'Save entry').click();
  await expectEarned(page, { xp: 10, points: 1 });
  await page.goto('/app/journal/entry');
  await expect(field(page, 'Gratitude 2')).toHaveValue('');
});

test('from History, an edit earns nothing and a deletion takes the XP back', async ({
  page,
  server,
  timezoneId,
}) => {
  const { me } = await writer(server, timezoneId);
  await signIn(page, me, 'history');
  await historyRows(page).click();
  await button(page, 'Open the entry').click();
  await field(page, 'Gratitude 1').fill('Warm rye bread');
  await button(page, 'Save entry').click();
  await expect.poll(() => entriesOf(me)).toMatchObject([{ gratitudes: ['Warm rye bread', '', ''] }]);
  expect((await me.get('/me')).xp).toBe(10);

  await button(page, 'Open the entry').click();
  await expect(field(page, 'Gratitude 1')).toHaveValue('Warm rye bread');
  await deleteShown(page);
  await expect(page.getByRole('tab', { name: 'History' })).toBeVisible();
  await expect(historyRows(page)).toHaveCount(0);
  expect(await entriesOf(me)).toEqual([]);
  expect((await me.get('/me')).xp).toBe(0);
});

test('when its points are spent, the words can still be erased', async ({ page, server, timezoneId }) => {
  const { me } = await writer(server, timezoneId);
  const reward = await server.admin.post('/rewards', { title: 'Coffee', cost: 1 });
  await me.post('/redemptions', { rewardId: reward.id });
  await signIn(page, me, 'journal');
  await card(page, 'Warm bread').click();
  await deleteShown(page);
  await button(page, 'Erase the words').click();

  await expect(card(page, 'You erased the words')).toBeVisible();
  expect(await entriesOf(me)).toMatchObject([{ gratitudes: ['', '', ''] }]);
  expect((await me.get('/me')).xp).toBe(10);
});

test('words for an entry that was deleted elsewhere are kept as a new one', async ({
  page,
  server,
  timezoneId,
}) => {
  const { me, entry } = await writer(server, timezoneId);
  await signIn(page, me, 'journal');
  await card(page, 'Warm bread').click();
  await field(page, 'Reflection').fill('Worth keeping');
  await me.delete(`/journal/${entry.id}`);
  await button(page, 'Save entry').click();

  await button(page, 'Review').click();
  await expect(page.getByText('Warm bread Worth keeping')).toBeVisible();
  await page.getByRole('button', { name: /^Edit Journal entry/ }).click();
  await expect(field(page, 'Reflection')).toHaveValue('Worth keeping');
  await button(page, 'Save entry').click();
  await expectEarned(page, { xp: 10, points: 1 });
  await expect.poll(() => entriesOf(me)).toMatchObject([{ reflection: 'Worth keeping' }]);
});
