// How much script a browser needs before it can show Home.
import { gzipSync } from 'node:zlib';
import { runningChallenge } from './support/challenges.js';
import { button, expect, signIn, test } from './support/index.js';

const BUDGET_BYTES = 400_000;

test('Home shows with at most 400 kB of gzipped script', async ({ page, request, server }) => {
  const person = await server.addPerson();
  const challenge = await runningChallenge(server.admin);
  await person.post(`/challenges/${challenge.id}/join`, {});
  await person.log();

  // Only the scripts that the page itself names are answered, so Home can't lean on any other.
  const html = await (await request.get('/app/')).text();
  const named = [...html.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
  await page.route(
    ({ pathname }) => pathname.endsWith('.js') && !named.includes(pathname),
    () => {},
  );
  await signIn(page, person);
  await expect(page.getByRole('heading', { name: 'Level 2' })).toBeVisible();
  await expect(button(page, 'Repeat Walking, 30 min')).toBeVisible();
  await expect(page.getByText(challenge.title)).toBeVisible();

  let bytes = 0;
  for (const path of named) bytes += gzipSync(await (await request.get(path)).body()).length;
  expect(bytes).toBeLessThanOrEqual(BUDGET_BYTES);
});
