// The picker, in the whole app against the real server.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { network } from '../../../testing/network';
import { startServer, synced } from '../../../testing/phone';
import { press } from '../../../testing/press';
import { openScreen, renderApp } from '../../../testing/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

let person;

const search = (text) => fireEvent.changeText(screen.getByLabelText('Search activities'), text);
const currentScreen = () => navigationRef.getCurrentRoute();

async function openPicker() {
  await renderApp(person);
  await openScreen('Log');
}

beforeEach(async () => {
  person = await (await startServer()).addPerson();
});

test('recents are the latest of each type, and repeat a typed distance only', async () => {
  const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();
  await person.log({ minutes: 15, startedAt: hoursAgo(50) });
  await person.log({ minutes: 40, distanceM: 3000, startedAt: hoursAgo(26) });
  const run = { typeId: 'running', source: 'gps', durationSec: 1234, distanceM: 4017 };
  await person.log({ ...run, startedAt: hoursAgo(2), endedAt: hoursAgo(1) });
  await openPicker();

  const repeats = await screen.findAllByRole('button', { name: /^Repeat/ });
  expect(repeats).toHaveLength(2);
  expect(repeats[0]).toHaveAccessibleName('Repeat Running, 20 min');
  expect(repeats[1]).toHaveAccessibleName('Repeat Walking, 40 min · 3.00 km');
});

test('a search with a typo leads to the form, with no connection', async () => {
  await openPicker();
  act(network.goOffline);
  search('swiming');
  await press(/^Swimming/);
  expect(currentScreen()).toMatchObject({ name: 'LogForm', params: { typeId: 'swimming' } });
});

test('a search that finds nothing still has a way to log', async () => {
  await openPicker();
  search('xyzzy');
  await press(/Other workout/);
  expect(currentScreen().params).toEqual({ typeId: 'other-workout' });
});

test('a category lists adapted types beside their counterparts', async () => {
  await openPicker();
  await press(/^Racket sports/);
  const [first, second] = await screen.findAllByRole('button', { name: /XP a minute/ });
  expect(first).toHaveTextContent('Tennis3 XP a minute');
  expect(second).toHaveTextContent('Wheelchair tennis3 XP a minute');
});

test('stars given and taken offline show at once, and sync later', async () => {
  await openPicker();
  act(network.goOffline);
  search('tennis');
  for (const [name, checked] of [
    ['Padel', true],
    ['Tennis', true],
    ['Padel', false],
  ]) {
    await press(`Favourite: ${name}`, 'checkbox');
    await screen.findByRole('checkbox', { name: `Favourite: ${name}`, checked });
  }
  search('');
  expect(screen.getByText('Favourites')).toBeOnTheScreen();

  act(network.goOnline);
  await synced();
  expect((await person.get('/me')).favouriteTypeIds).toEqual(['tennis']);
});

test.each([
  ['Body', /Record with GPS/, 'GpsRecord'],
  ['Mind', /Focus session/, 'Focus'],
])('%s leads to its own screen', async (pillar, choice, name) => {
  await openPicker();
  await press(pillar, 'radio');
  await press(choice);
  expect(currentScreen().name).toBe(name);
});
