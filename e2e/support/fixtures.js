// Gives each test a real server of its own, and fails the test if a page throws.
import { test as base, expect } from '@playwright/test';
import { MIDNIGHT_MARGIN_MS, waitOutMidnight } from '../../server/testing/midnight.js';
import { startTestServer } from '../../server/testing/testServer.js';
import { systemClock } from '../../server/time.js';
import { dropSocketsWhenOffline } from './network.js';

async function prepare(context, pageErrors) {
  context.on('weberror', (failure) => pageErrors.push(failure.error().stack));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) pageErrors.push(message.text());
  });
  await dropSocketsWhenOffline(context);
  return context;
}

export const test = base.extend({
  // With a timeout of its own, so that the wait takes none of the test's time.
  clearOfMidnight: [
    async ({ timezoneId }, use) => use(await waitOutMidnight(timezoneId)),
    { auto: true, timeout: 2 * MIDNIGHT_MARGIN_MS },
  ],

  // Passed to startTestServer. The browser runs on real time, so by default the server does too.
  serverOptions: [{}, { option: true }],

  async server({ serverOptions, timezoneId }, use) {
    const server = await startTestServer({ clock: systemClock, timezone: timezoneId, ...serverOptions });
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  async pageErrors({}, use) {
    const errors = [];
    await use(errors);
    expect(errors, 'errors on the page').toEqual([]);
  },

  context: async ({ context, pageErrors }, use) => use(await prepare(context, pageErrors)),

  // `await anotherDevice()` gives a page with storage and a connection of its own.
  async anotherDevice({ browser, baseURL, pageErrors }, use) {
    const contexts = [];
    await use(async () => {
      const context = await prepare(await browser.newContext({ baseURL }), pageErrors);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
