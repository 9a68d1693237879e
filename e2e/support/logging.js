// Steps that the logging and History tests share.
import { expect } from '@playwright/test';
import { button } from './controls.js';

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

export const historyRows = (page, text = /XP/) =>
  page
    .getByTestId('activity-list')
    .getByRole('button')
    .filter({ hasText: /\+\d+ XP/ })
    .filter({ hasText: text });

export async function openForm(page, typeName) {
  await button(page, 'Log activity').click();
  await page.getByRole('searchbox').fill(typeName);
  await page.getByRole('button', { name: new RegExp(`^${typeName} \\d XP a minute`) }).click();
}

export async function logByForm(page, typeName, duration) {
  await openForm(page, typeName);
  await page.getByRole('textbox', { name: 'Duration' }).fill(duration);
  await button(page, 'Save').click();
}

export async function expectEarned(page, { xp, points }) {
  await expect(page.getByRole('group', { name: `Toward your level: +${xp} XP` })).toBeVisible();
  await expect(page.getByRole('group', { name: `To spend on rewards: +${points} point` })).toBeVisible();
}
