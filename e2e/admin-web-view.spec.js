// The console's side of the phone's web view, with the test in the phone's place.
import { button, expect, expectAccessible, signIn, test } from './support/index.js';

async function openInWebView(page, getTicket) {
  const messages = [];
  await page.exposeFunction('toPhone', async (data) => {
    const message = JSON.parse(data);
    messages.push(message);
    if (message.type === 'ticket')
      await page.evaluate((ticket) => window.receiveConsoleTicket(ticket), await getTicket());
  });
  await page.addInitScript(
    () => (window.ReactNativeWebView = { postMessage: (data) => void window.toPhone(data) }),
  );
  await page.goto('/app/admin');
  return messages;
}

const ticketOf = async (admin) => (await admin.post('/auth/ticket', { purpose: 'console' })).ticket;

test('the page signs in by ticket, and hands downloads and leaving to the phone', async ({
  page,
  server,
}) => {
  const addresses = [];
  page.on('request', (request) => addresses.push(request.url()));
  const ticket = await ticketOf(server.admin);
  const messages = await openInWebView(page, () => ticket);

  await button(page, 'Programme report').click();
  await expect(page.getByText('Not enough people to report on')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Download CSV').click();
  await expect.poll(() => messages.at(-1)).toMatchObject({ type: 'csv', name: 'programme-report.csv' });
  await button(page, 'Back').click();
  await expect(button(page, 'Programme report')).toBeVisible();
  await button(page, 'Back').click();

  await expect.poll(() => messages.at(-1)).toEqual({ type: 'close' });
  expect(messages.slice(0, 2)).toEqual([{ type: 'ticket' }, { type: 'opened' }]);
  expect(addresses.join()).not.toContain(ticket);
});

test("someone else's sign-in left in the web view is replaced", async ({ page, server }) => {
  const other = await server.addCompany({ name: 'Previous Ltd' });
  await signIn(page, other.admin);
  await openInWebView(page, () => ticketOf(server.admin));
  await expect(page.getByRole('heading', { name: 'Example Co' })).toBeVisible();
});

test('a ticket that has been used is reported to the phone', async ({ page, server }) => {
  const ticket = await ticketOf(server.admin);
  await server.stranger.post('/auth/redeem', { ticket });
  const messages = await openInWebView(page, () => ticket);
  await expect.poll(() => messages.at(-1)).toMatchObject({ type: 'failed' });
});
