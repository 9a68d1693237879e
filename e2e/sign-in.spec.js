// Signing in and out in a browser, and what a new employee finds.
import { PERSONAS } from '../server/demo/personas.js';
import { runningChallenge } from './support/challenges.js';
import { button, expect, expectAccessible, signIn, signInWithCode, test } from './support/index.js';

const emailField = (page) => page.getByRole('textbox', { name: 'Work email' });
const codeField = (page) => page.getByRole('textbox', { name: 'Six-digit code' });

async function sendEmail(page, email, screen = '') {
  await page.goto(`/app/${screen}`);
  await emailField(page).fill(email);
  await emailField(page).press('Enter');
}

test('Acceptance 1: New employee sees an empty start', async ({ page, server }) => {
  await runningChallenge(server.admin);
  const { email } = await server.invite({ displayName: 'Noor Haddad' });
  await signInWithCode(page, server, email);

  await expect(page.getByRole('heading', { name: /^Good \w+, Noor$/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Level 1', exact: true })).toBeVisible();
  await expect(page.getByText('0 XP', { exact: true })).toBeVisible();
  await expect(page.getByText('0 points', { exact: true })).toBeVisible();
  await expect(page.getByText('No challenges joined')).toBeVisible();
  await expectAccessible(page);
});

test('an email that is missing, mistyped or not invited is explained, and stays typed', async ({ page }) => {
  await sendEmail(page, '');
  await expect(page.getByRole('alert')).toHaveText('Enter your work email.');

  await sendEmail(page, 'noor');
  await expect(emailField(page)).toHaveAttribute('aria-invalid', 'true');

  await sendEmail(page, 'stranger@example.org');
  await expect(page.getByText("Your employer hasn't added you yet.")).toBeVisible();
  await expect(emailField(page)).toHaveValue('stranger@example.org');
  await expectAccessible(page);
});

test('a wrong code is refused, and a new one can be sent and pasted', async ({ page, server }) => {
  const { email } = await server.invite();
  await sendEmail(page, ` ${email.toUpperCase()} `);
  await expect(codeField(page)).toBeFocused();
  await page.keyboard.type(server.codeFor(email) === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText("That code isn't right");
  await expect(codeField(page)).toHaveValue('');
  await expectAccessible(page);

  await button(page, 'Send a new code').click();
  await expect(page.getByText('We sent you a new code.')).toBeVisible();
  await codeField(page).fill(`Your code: ${server.codeFor(email)}`);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('going back from the code keeps the email', async ({ page, server }) => {
  const { email } = await server.invite();
  await sendEmail(page, email);
  await button(page, 'Back').click();
  await expect(emailField(page)).toHaveValue(email);
});

test('each step can be tried again when the server is out of reach', async ({ page, server }) => {
  const { email } = await server.invite();
  server.faults.push({ path: '/auth/start', status: 502, foreign: true, times: 1 });
  server.faults.push({ path: '/home', status: 502, foreign: true, times: 1 });
  await sendEmail(page, email);
  await expect(page.getByRole('alert')).toContainText('The server is having trouble');
  await button(page, 'Try again').click();

  await codeField(page).waitFor();
  await codeField(page).fill(server.codeFor(email));
  await button(page, 'Try again').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a link followed while signed out opens after signing in, and only then', async ({ page, server }) => {
  const [first, second] = [await server.invite(), await server.invite()];
  await sendEmail(page, first.email, 'settings');
  await codeField(page).waitFor();
  await codeField(page).fill(server.codeFor(first.email));
  await expect(page.getByRole('heading', { name: 'Settings', exact: true })).toBeVisible();

  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await emailField(page).fill(second.email);
  await button(page, 'Continue').click();
  await codeField(page).waitFor();
  await codeField(page).fill(server.codeFor(second.email));
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('signing out asks first, and ends the sign-in on the server', async ({ page, server }) => {
  const person = await server.addPerson();
  await signIn(page, person, 'me');
  await button(page, 'Sign out').click();
  await expectAccessible(page);
  await button(page, 'Stay signed in').click();
  expect((await person.try.get('/me')).status).toBe(200);

  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(emailField(page)).toBeVisible();
  expect((await person.try.get('/me')).status).toBe(401);
});

test('a sign-in that the server has ended returns to Sign in, saying why', async ({ page, server }) => {
  const person = await server.addPerson();
  await person.post('/auth/sign-out');
  await signIn(page, person, 'me');
  await expect(page.getByText('Your sign-in has ended.')).toBeVisible();
  await expect(emailField(page)).toBeVisible();
});

test.describe('in the demo', () => {
  test.use({ serverOptions: { settings: { demo: true } } });

  test('each of its people is offered, and one tap signs in', async ({ page, server }) => {
    const { email, displayName } = PERSONAS.manager;
    await server.invite({ email, displayName });
    await page.goto('/app/');
    for (const persona of Object.values(PERSONAS))
      await expect(button(page, `${persona.label} ${persona.displayName}`)).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Manager Priya Nair').click();
    await expect(page.getByRole('heading', { name: /^Good \w+, Priya$/ })).toBeVisible();
  });
});
