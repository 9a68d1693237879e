// Notifications in the whole app: registering, the switches, and where a message leads.
import { screen, waitFor } from '@testing-library/react-native';
import { quitApp, startServer } from '../../../testing/phone';
import { press } from '../../../testing/press';
import { openScreen, renderApp } from '../../../testing/renderApp';
import { navigationRef } from '../../navigation/navigationRef';
import { pushGateway } from '../../services/push';
import { TOPICS } from './topics';

let server;
let register;

async function launchToSettings(person) {
  register.mockClear();
  await renderApp(person);
  await waitFor(() => expect(register).toHaveBeenCalled());
  await waitFor(() => Promise.allSettled([register.mock.results[0].value]));
  await openScreen('Settings');
}

beforeEach(async () => {
  server = await startServer();
  register = jest.spyOn(pushGateway, 'register');
});

test('a test message is shown, and leads to the screen for its topic', async () => {
  await launchToSettings(await server.addPerson());
  for (const { title, opens } of Object.values(TOPICS)) {
    await openScreen('Settings');
    await press(`Send a test: ${title}`);
    await screen.findByText(`${title}: a test`);
    await press('Open');
    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(opens[1]?.screen ?? opens[0]));
  }
});

test('a topic that is turned off stays hidden after a restart, and the others still show', async () => {
  await launchToSettings(await server.addPerson());
  await press('Rewards', 'switch');
  await quitApp();
  await launchToSettings();
  await screen.findByRole('switch', { name: 'Rewards', checked: false });

  await press('Send a test: Rewards');
  await screen.findByText('Rewards is off, so the test stayed hidden.');
  await press('Send a test: Challenges');
  await screen.findByText('Challenges: a test');
  expect(screen.queryByText('Rewards: a test')).toBeNull();
});

test('when registration fails, the app goes on without notifications', async () => {
  server.faults.push({ method: 'POST', path: '/push-tokens', status: 500 });
  await launchToSettings(await server.addPerson());
  await press('Send a test: Rewards');
  await screen.findByText(/couldn't register for notifications/);
  expect(screen.queryByText('Rewards: a test')).toBeNull();

  await openScreen('Tabs');
  expect(screen.getByText('Level 1')).toBeOnTheScreen();
  expect(screen.queryByText("Can't reach the server")).toBeNull();
});
