// The app's frame on a phone: signing in, the tab bar, links, and signing out.
import { act, screen, userEvent } from '@testing-library/react-native';
import { localDay, localInstant } from '@wellbeing/rules/days';
import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';
import { network } from '../../testing/network';
import { startServer } from '../../testing/phone';
import { renderApp } from '../../testing/renderApp';
import { refresh } from '../services/cache';
import { enqueue } from '../services/queue';
import { saveSignIn } from '../services/savedSignIn';
import { confirm } from '../stores/dialog';

const tab = (name) => screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name });
const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const launchByLink = (url) => Linking.getInitialURL.mockResolvedValueOnce(url);

function logWalk() {
  const now = new Date();
  const body = {
    id: randomUUID(),
    typeId: 'walking',
    startedAt: localInstant(now),
    durationSec: 1800,
    source: 'manual',
  };
  const meta = { activity: { ...body, pillar: 'body', day: localDay(now) } };
  return act(() =>
    enqueue({ kind: 'activity', label: 'Walk', method: 'POST', path: '/activities', body, meta }),
  );
}

test('Acceptance 1: New employee sees an empty start', async () => {
  const server = await startServer();
  const { email } = await server.invite();
  await renderApp();
  await userEvent.paste(await screen.findByLabelText('Work email'), email);
  await press('Continue');

  const code = await screen.findByLabelText('Six-digit code');
  expect(code.props).toMatchObject({ autoComplete: 'one-time-code', inputMode: 'numeric' });
  await userEvent.paste(code, server.codeFor(email));

  expect(await screen.findByText('Level 1')).toBeOnTheScreen();
  expect(screen.getByText('0 XP')).toBeOnTheScreen();
  expect(screen.getByText('0 points')).toBeOnTheScreen();
});

test('the open tab is announced, and Log is one tap from it', async () => {
  const server = await startServer();
  await renderApp(await server.addPerson());
  await userEvent.press(tab('Me'));
  expect(tab('Me')).toBeSelected();
  expect(tab('Home')).not.toBeSelected();

  await press('Log activity');
  expect(await screen.findByLabelText('Search activities')).toBeOnTheScreen();
});

test('a link that launches the app opens its screen, with Home beneath it', async () => {
  const server = await startServer();
  const { id, token } = await server.addPerson();
  await saveSignIn(id, token);
  launchByLink('trefoil://who-sees-what');
  await renderApp();

  expect(await screen.findByText('Only you')).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByText('Level 1')).toBeOnTheScreen();
});

test('XP logged offline shows as pending, and signing out warns of it', async () => {
  const server = await startServer();
  await renderApp(await server.addPerson());
  await act(async () => network.goOffline());
  await logWalk();
  expect(await screen.findByText('+60 XP pending')).toBeOnTheScreen();
  expect(screen.getByText('0 XP')).toBeOnTheScreen();

  await userEvent.press(tab('Me'));
  await press('Sign out');
  expect(await screen.findByText("1 item hasn't synced")).toBeOnTheScreen();
  await press('Sign out anyway');
  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
});

test('a question that is open when the sign-in ends is declined, and leaves the screen', async () => {
  const server = await startServer();
  const person = await server.addPerson();
  await renderApp(person);
  const answered = jest.fn();
  act(() => {
    confirm({ title: 'Remove your swim?' }).then(answered);
  });
  expect(screen.getByText('Remove your swim?')).toBeOnTheScreen();

  await person.post('/auth/sign-out');
  await act(() => refresh(['/home']));
  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
  expect(screen.queryByText('Remove your swim?')).toBeNull();
  expect(answered).toHaveBeenCalledWith(false);
});
