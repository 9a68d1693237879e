// The sync banner and the "Couldn't sync" screen, in the whole app.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { network } from '../../../testing/network';
import { quitApp, startServer, synced } from '../../../testing/phone';
import { press } from '../../../testing/press';
import { renderApp } from '../../../testing/renderApp';
import { saveActivity } from '../../services/activities';
import { refresh } from '../../services/cache';

let server;
let person;

const logWalk = () => act(() => saveActivity(person.activity()));

async function refuseWalk() {
  server.faults.push({ method: 'POST', path: '/activities', times: 1, status: 409, message: 'Not today.' });
  await logWalk();
  await screen.findByText("1 change couldn't sync");
  await press('Review');
  await screen.findByRole('button', { name: /^Retry Walking/ });
}

beforeEach(async () => {
  server = await startServer();
  person = await server.addPerson();
  await renderApp(person);
});

test('offline, Home counts what is pending until the network is back', async () => {
  act(network.goOffline);
  await logWalk();
  await logWalk();
  expect(screen.getByText('2 changes pending, safe on this device.')).toBeOnTheScreen();

  act(network.goOnline);
  await synced();
  expect(screen.queryByText(/pending|offline/)).toBeNull();
  expect((await person.get('/me')).xp).toBe(120);
});

test('with the server down, the app opens from its copy and offers a retry', async () => {
  await quitApp();
  server.faults.push({ drop: true });
  await renderApp();
  await screen.findByText("Can't reach the server");
  expect(screen.getByText('Level 1')).toBeOnTheScreen();

  server.faults.length = 0;
  await person.log();
  await press('Try again');
  await screen.findByText('Level 2');
  expect(screen.queryByText("Can't reach the server")).toBeNull();
});

test('a change that is held up shows as pending, and can be sent at once', async () => {
  server.faults.push({ method: 'POST', path: '/activities', status: 429 });
  await logWalk();
  await screen.findByText('1 change pending');
  server.faults.length = 0;
  await press('Sync now');
  await screen.findByText('Level 2');
  expect(screen.queryByText(/pending/)).toBeNull();
});

test('an activity of a type that this release lacks does not break Home', async () => {
  await person.log();
  network.intercept = async (_request, send) =>
    new Response((await (await send()).text()).replaceAll('"walking"', '"moonwalking"'));
  await refresh(['/home']);
  await screen.findByText('Level 2');
});

test('a refused change can be retried', async () => {
  await refuseWalk();
  await press(/^Retry Walking/);
  await screen.findByText('The server has everything that you saved.');
  expect((await person.get('/me')).xp).toBe(60);
});

test('a refused change is discarded only after a question', async () => {
  await refuseWalk();
  await press(/^Discard Walking/);
  await press('Cancel');
  await press(/^Discard Walking/);
  await screen.findByText('Discard this change?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));
  await screen.findByText('Nothing needs your attention');
  expect((await person.get('/me')).xp).toBe(0);
});
