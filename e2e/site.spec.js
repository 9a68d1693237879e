// The web build as the real server serves it, and the conditions that the other browser tests rely on.
import {
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  signIn,
  signInWithCode,
  test,
} from './support/index.js';

test('the bare address opens the app, and a sign-in survives a reload', async ({ page, server }) => {
  await page.goto('/');
  await expect(page.getByRole('textbox', { name: 'Work email' })).toBeVisible();
  await expectAccessible(page);

  await signInWithCode(page, server, (await server.invite()).email);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the security policy lets photos and our socket through, and no inline script', async ({
  page,
  server,
  pageErrors,
}) => {
  await signIn(page, await server.addPerson());
  await page.evaluate(async () => {
    const canvas = new OffscreenCanvas(1, 1);
    canvas.getContext('2d');
    const photo = Object.assign(new Image(), { src: URL.createObjectURL(await canvas.convertToBlob()) });
    await Promise.all([photo.decode(), fetch(photo.src)]);
    const socket = new WebSocket(`ws://${location.host}/ws`);
    await new Promise((resolve) => socket.addEventListener('close', resolve));
  });
  expect(pageErrors).toEqual([]);

  await expect(page.addScriptTag({ content: 'window.injected = true' })).rejects.toThrow();
  expect(await page.evaluate(() => window.injected)).toBeUndefined();
  await expect.poll(() => pageErrors.splice(0)).toHaveLength(1);
});

test('one device goes offline while another stays connected', async ({ page, server, anotherDevice }) => {
  const other = await anotherDevice();
  await signIn(page, await server.addPerson());
  await signIn(other, await server.addPerson());
  const reachesServer = (device) => device.evaluate(() => fetch('/healthz').then(Boolean, () => false));

  await goOffline(page);
  expect([await reachesServer(page), await reachesServer(other)]).toEqual([false, true]);
  await goOnline(page);
  expect(await reachesServer(page)).toBe(true);
});
