// Answering a challenge's tasks in a browser, online and off.
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { LIMITS } from '#rules/limits';
import { picture } from '../server/testing/challenges.js';
import {
  attachPhoto,
  expectPercent,
  expectPhotoShown,
  pageOf,
  runningChallenge,
} from './support/challenges.js';
import { button, expect, expectAccessible, goOffline, goOnline, signIn, test } from './support/index.js';

const viewTask = (page, state = '') =>
  page.getByRole('button', { name: new RegExp(`^Share a view ${state}`) });
const smallPhoto = () => picture().jpeg().toBuffer();

async function openChallenge(page, server) {
  const tasks = [
    { prompt: 'Share a view', answerKind: 'textOrPhoto' },
    { prompt: 'Stretch', answerKind: 'tick' },
  ];
  const challenge = await runningChallenge(server.admin, { targets: {}, tasks });
  const me = await server.addPerson({ displayName: 'Ada' });
  await challenge.join(me);
  await signIn(page, me, pageOf(challenge));
  await expectPercent(page, 'Your progress', 0);
  return { challenge, savedAnswer: async () => (await me.get(challenge.path)).tasks[0].response };
}

test('Acceptance 7: Photo answer completes a task', async ({ page, server, anotherDevice }) => {
  const { challenge } = await openChallenge(page, server);
  await viewTask(page).click();
  await expect(page.getByText(/who runs this challenge, can see your answer/)).toBeVisible();
  await button(page, 'Mark as done').click();
  await expect(page.getByText('Write an answer or add a photo.')).toBeVisible();
  await attachPhoto(page, await smallPhoto());
  await expectPhotoShown(page, 'Your photo');
  await expectAccessible(page);
  await button(page, 'Mark as done').click();

  await expect(viewTask(page, 'Done$')).toBeVisible();
  await expectPercent(page, 'Your progress', 50);

  const desk = await anotherDevice();
  await signIn(desk, server.admin, pageOf(challenge, '/results'));
  await desk.getByRole('button', { name: 'Share a view Done by 1 of 1' }).click();
  await expectPhotoShown(desk, 'Photo from Ada');
  await expectAccessible(desk);
});

test('an answer can be changed and undone, and text that is too long is kept', async ({ page, server }) => {
  const { savedAnswer } = await openChallenge(page, server);
  const answer = page.getByRole('textbox', { name: 'Your answer' });
  await viewTask(page).click();
  await answer.fill('a'.repeat(1001));
  await button(page, 'Mark as done').click();
  await expect(page.getByText('Keep your answer to 1,000 characters.')).toBeVisible();
  await expect(answer).toHaveValue('a'.repeat(1001));
  await answer.fill('The canal');
  await button(page, 'Mark as done').click();

  await viewTask(page, 'Done$').click();
  await expect(answer).toHaveValue('The canal');
  await answer.fill('The river');
  await button(page, 'Save changes').click();
  await expect.poll(savedAnswer).toMatchObject({ text: 'The river' });

  await viewTask(page, 'Done$').click();
  await button(page, 'Undo this task').click();
  await button(page, 'Undo').click();
  await expect.poll(savedAnswer).toBeNull();
  await expectPercent(page, 'Your progress', 0);
});

test('tasks done offline are pending, then sync and finish the challenge once', async ({ page, server }) => {
  await openChallenge(page, server);
  await goOffline(page);
  await page.getByRole('checkbox', { name: /^Stretch/ }).click();
  await viewTask(page).click();
  await attachPhoto(page, await smallPhoto());
  await button(page, 'Mark as done').click();
  await expect(page.getByText('Done · Pending')).toHaveCount(2);
  await viewTask(page).click();
  await expectPhotoShown(page, 'Your photo');
  await button(page, 'Back').click();

  await goOnline(page);
  await expect(page.getByRole('heading', { name: 'You finished!' })).toBeVisible();
  await expectAccessible(page);
  const noted = page.waitForResponse(/finish-seen$/);
  await button(page, 'Continue').click();
  await noted;
  await page.reload();
  await expectPercent(page, 'Your progress', 100);
  await expect(page.getByRole('heading', { name: 'You finished!' })).toBeHidden();
});

test('a photo over 10 MB is compressed, and a file that is no photo is turned away', async ({
  page,
  server,
}) => {
  const { savedAnswer } = await openChallenge(page, server);
  const raw = { width: 2200, height: 1700, channels: 3 };
  const large = await sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .png()
    .toBuffer();
  expect(large.length).toBeGreaterThan(LIMITS.photoBytes);

  await viewTask(page).click();
  await attachPhoto(page, Buffer.from('minutes of the meeting'));
  await expect(page.getByText(/couldn't be opened as a photo/)).toBeVisible();
  await attachPhoto(page, large, 'image/png');
  await button(page, 'Remove photo').waitFor();
  await button(page, 'Mark as done').click();
  await expect.poll(savedAnswer).toMatchObject({ photoId: expect.any(String) });
});
