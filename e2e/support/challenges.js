// Steps that the challenge tests share.
import { expect } from '@playwright/test';
import { addDays } from '#rules/days';
import { addChallenge } from '../../server/testing/challenges.js';
import { dayIn } from '../../server/time.js';

export const dayFromToday = (days) => addDays(dayIn('Europe/London', Date.now()), days);

// Ten days that began yesterday, with a target of 100 Body minutes unless the fields say otherwise.
export const runningChallenge = (organiser, fields) =>
  addChallenge(organiser, {
    title: 'Keep moving',
    startsAt: dayFromToday(-1),
    endsAt: dayFromToday(8),
    ...fields,
  });

export const pageOf = (challenge, rest = '') => `challenges/${challenge.id}${rest}`;

export const expectPercent = (page, name, percent) =>
  expect(page.getByRole('progressbar', { name })).toHaveAttribute('aria-valuenow', String(percent));

export const place = (page, name) => page.getByRole('group', { name }).first();

export const ownPlace = (page) => page.getByTestId('own-place');

export async function attachPhoto(page, buffer, mimeType = 'image/jpeg') {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Library' }).click();
  await (await choosing).setFiles({ name: 'photo', mimeType, buffer });
}

export const expectPhotoShown = (page, name) =>
  expect
    .poll(() =>
      page
        .getByRole('img', { name })
        .last()
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
