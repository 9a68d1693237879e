// Two ways into the app: through its sign-in screens, or straight in as a returning person.
import { expect } from '@playwright/test';

const expectTabs = (page) => expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

export async function signInWithCode(page, server, email) {
  await page.goto('/app/');
  await page.getByRole('textbox', { name: 'Work email' }).fill(email);
  await page.getByRole('button', { name: 'Continue' }).click();
  const code = page.getByRole('textbox', { name: 'Six-digit code' });
  await code.waitFor();
  await code.fill(server.codeFor(email));
  await expectTabs(page);
}

// Stores the sign-in as the app does, then opens a screen by its address under /app/.
export async function signIn(page, { id: userId, token }, screen = '') {
  await page.goto('/healthz');
  await page.evaluate(
    (saved) => {
      localStorage.setItem('session.token', JSON.stringify(saved));
      localStorage.setItem('session.user', saved.userId);
    },
    { userId, token },
  );
  await page.goto(`/app/${screen}`);
  if (!screen) await expectTabs(page);
}
