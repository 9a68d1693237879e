// The GPS screen on a phone: permissions, the signal, finishing, an interrupted recording and the map.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { setAppState } from '../../../testing/appState';
import { passSeconds, stopClock } from '../../../testing/deviceClock';
import { disk } from '../../../testing/fakes/@react-native-async-storage/async-storage';
import { locationSettings, registeredTasks, report } from '../../../testing/fakes/expo-location';
import { killApp, locationAt, runBetween } from '../../../testing/outdoors';
import { startServer, synced } from '../../../testing/phone';
import { openScreen, renderApp } from '../../../testing/renderApp';

let person;

beforeEach(async () => {
  stopClock();
  person = await (await startServer()).addPerson();
  await renderApp(person);
});

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function start(typeId) {
  await openScreen('GpsRecord', { typeId });
  await press('Start');
  await screen.findByText('Finding GPS…');
}

async function record(locations, clock) {
  await act(() => report(locations));
  await screen.findByLabelText(`Time: ${clock}`);
}

async function saved() {
  await screen.findByText('Nicely done');
  await synced();
  return (await person.get('/activities')).items;
}

test.each([
  [{ answer: 'denied' }, 'Location access is needed'],
  [{ answer: 'approximate' }, 'Precise location is needed'],
  [{ servicesOn: false }, 'Location is switched off'],
])('%j is explained, and putting it right in Settings is noticed', async (settings, explanation) => {
  const opensLocationSwitch = Platform.OS === 'android' && settings.servicesOn === false;
  const opener = jest.spyOn(Linking, opensLocationSwitch ? 'sendIntent' : 'openSettings').mockClear();
  Object.assign(locationSettings, settings);
  await openScreen('GpsRecord');
  await screen.findByText(explanation);
  expect(screen.getByRole('button', { name: 'Enter it manually' })).toBeOnTheScreen();

  await press('Open settings');
  expect(opener).toHaveBeenCalledTimes(1);
  Object.assign(locationSettings, { servicesOn: true, permission: 'precise' });
  await act(async () => setAppState('active'));
  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('location switched off just before Start starts nothing', async () => {
  await openScreen('GpsRecord');
  await screen.findByRole('button', { name: 'Start', disabled: false });
  locationSettings.servicesOn = false;
  await press('Start');

  await screen.findByText('Location is switched off');
  expect(registeredTasks.size).toBe(0);
});

test('with no map key a ride shows its line and speed, saves, and stops tracking', async () => {
  await start('cycling');
  await record(runBetween(0, 1000), '5:00');
  expect(screen.getByLabelText('Distance: 1.00 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average speed: 12.0 km/h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your route')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();

  await press('Finish');
  expect(await saved()).toMatchObject([{ typeId: 'cycling', distanceM: 1000, hasRoute: true }]);
  expect(registeredTasks.size).toBe(0);
});

test('a weak signal and a lost one are shown', async () => {
  await start();
  await act(() => report([locationAt(0, 80)]));
  await screen.findByText('Weak GPS signal');
  passSeconds(30);
  expect(await screen.findByText('No GPS signal')).toBeOnTheScreen();
});

test.each([
  [59, 200, 'Keep going'],
  [600, 40, 'Close'],
])('%i s and %i m ask about discarding, and the recording can go on', async (seconds, metres, keep) => {
  await start();
  const first = locationAt(0);
  passSeconds(seconds);
  await record([first, locationAt(metres)], seconds === 59 ? '0:59' : '10:00');
  await press('Finish');
  await screen.findByText('Discard this recording?');
  await press(keep);

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  expect(registeredTasks.size).toBe(1);
});

test('half an hour with no signal can be saved without a route', async () => {
  await start();
  passSeconds(1800);
  await screen.findByLabelText('Time: 30:00');
  await press('Finish');
  await press('Save the time anyway');

  expect(await saved()).toMatchObject([{ minutes: 30, distanceM: 0, hasRoute: false }]);
});

test('a save that fails says so and keeps the recording', async () => {
  await start();
  await record(runBetween(0, 400), '2:00');
  disk.writesFail = true;
  await press('Finish');
  await screen.findByText(/Your recording is kept/);
  disk.writesFail = false;

  await press('Finish');
  expect(await saved()).toMatchObject([{ distanceM: 400 }]);
});

describe('after the app was killed', () => {
  async function reopenAfter(seconds) {
    await start();
    await record(runBetween(0, 400), '2:00');
    await killApp();
    passSeconds(seconds);
    await renderApp(person);
    await press(/Running is paused/);
  }

  test('Home leads back to the recording, which can be resumed', async () => {
    await reopenAfter(3600);
    await screen.findByText('Recording was interrupted');
    await press('Resume');
    await screen.findByRole('button', { name: 'Pause' });
    await record(runBetween(5000, 5200), '3:00');
    await press('Finish');

    expect(await saved()).toMatchObject([{ durationSec: 180, distanceM: 600 }]);
  });

  test('a week later it can only be finished', async () => {
    await reopenAfter(7 * 24 * 3600);
    expect(await screen.findByRole('button', { name: 'Resume' })).toBeDisabled();
    await press('Finish');

    expect(await saved()).toMatchObject([{ durationSec: 120, distanceM: 400 }]);
  });
});

test('a locked phone records without drawing the route, which is there on unlocking', async () => {
  await start('running');
  await act(async () => setAppState('background'));
  await act(() => report(runBetween(0, 1000)));
  expect(screen.queryByLabelText('Your route')).toBeNull();

  await act(async () => setAppState('active'));
  expect(await screen.findByLabelText('Your route')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Time: 5:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 1.00 km')).toBeOnTheScreen();
});
