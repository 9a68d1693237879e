// The console on a phone: a web view that is signed in by a ticket and kept to our own server.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Linking } from 'react-native';
import { shared } from '../../../testing/fakes/expo-sharing';
import { webPage } from '../../../testing/fakes/react-native-webview';
import { network } from '../../../testing/network';
import { startServer } from '../../../testing/phone';
import { openScreen, renderApp } from '../../../testing/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

const say = (message, from) => act(async () => webPage.postMessage(JSON.stringify(message), from));

async function openConsole() {
  const server = await startServer();
  await renderApp(server.admin);
  await openScreen('Admin');
  await screen.findByTestId('web-view');
  webPage.window.receiveConsoleTicket = jest.fn();
  return server;
}

async function ticketForPage() {
  await say({ type: 'ticket' });
  await waitFor(() => expect(webPage.window.receiveConsoleTicket).toHaveBeenCalled());
  return webPage.window.receiveConsoleTicket.mock.lastCall[0];
}

test("the page gets a ticket that works once, and its sign-in ends with the phone's", async () => {
  const server = await openConsole();
  expect(webPage.address()).toBe(`${server.url}/app/admin`);

  const ticket = await ticketForPage();
  const inWebView = server.callerWith((await server.stranger.post('/auth/redeem', { ticket })).token);

  expect((await inWebView.get('/me')).id).toBe(server.admin.id);
  expect((await server.stranger.try.post('/auth/redeem', { ticket })).status).toBe(401);
  await server.admin.post('/auth/sign-out');
  expect((await inWebView.try.get('/me')).status).toBe(401);
});

test('other sites are not loaded, opened or given a ticket', async () => {
  const { url } = await openConsole();
  const canOpenURL = jest.spyOn(Linking, 'canOpenURL');

  expect(webPage.mayLoad(`${url}/app/admin/people`)).toBe(true);
  for (const other of ['https://example.org/', `${url}@example.org/`, `${url}0/app/`, 'tel:123']) {
    expect(webPage.mayLoad(other)).toBe(false);
  }
  expect(canOpenURL).not.toHaveBeenCalled();

  await say({ type: 'ticket' }, 'https://example.org/app/admin');
  await ticketForPage();
  expect(webPage.window.receiveConsoleTicket).toHaveBeenCalledTimes(1);
});

test('a page that fails to load, or to get its ticket, offers another try', async () => {
  await openConsole();
  await act(async () => webPage.failToLoad());
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await screen.findByTestId('web-view');

  await act(async () => network.goOffline());
  await say({ type: 'ticket' });
  expect(await screen.findByText("Couldn't open the console")).toBeOnTheScreen();
});

test("the phone's back button steps back inside the console, and the console's own leaves it", async () => {
  await openConsole();
  await say({ type: 'opened' });
  await act(async () => webPage.pushHistory());

  await act(async () => navigationRef.goBack());
  expect(webPage.stepsBack).toBe(1);
  expect(screen.getByTestId('web-view')).toBeOnTheScreen();

  await say({ type: 'close' });
  expect(screen.queryByTestId('web-view')).toBeNull();
});

test('a download goes to the share sheet', async () => {
  await openConsole();
  await say({ type: 'csv', name: '../report.csv', text: 'Team\r\nZoë\r\n' });

  await waitFor(() => expect(shared).toHaveLength(1));
  expect(shared[0].uri).toMatch(/\/\.\.-report\.csv$/);
  expect(await new File(shared[0].uri).text()).toBe('\uFEFFTeam\r\nZoë\r\n');
});

test('a manager is refused, and no web view opens', async () => {
  const server = await startServer();
  await renderApp(await server.addPerson({ role: 'manager' }));
  await openScreen('Admin');

  expect(await screen.findByText('This is for admins only')).toBeOnTheScreen();
  expect(screen.queryByTestId('web-view')).toBeNull();
});
