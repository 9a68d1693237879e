// Breathing and focus on a phone: the phases, haptics, the screen kept on, and a locked phone.
import { act, screen } from '@testing-library/react-native';
import { setAppState } from '../../../testing/appState';
import { passSeconds, stopClock } from '../../../testing/deviceClock';
import { disk } from '../../../testing/fakes/@react-native-async-storage/async-storage';
import { felt } from '../../../testing/fakes/expo-haptics';
import { isKeptAwake } from '../../../testing/fakes/expo-keep-awake';
import { killApp } from '../../../testing/outdoors';
import { startServer, synced } from '../../../testing/phone';
import { press } from '../../../testing/press';
import { openScreen, renderApp } from '../../../testing/renderApp';
// Loaded ahead, because compiling Reanimated takes longer than a query waits.
import './BreathingScreen';
import { PATTERNS, phaseAt } from './patterns';

async function start(name, length) {
  stopClock();
  const person = await (await startServer()).addPerson();
  await renderApp(person);
  await openScreen(name);
  await press(length, 'radio');
  await press('Start');
  await screen.findByRole('button', { name: 'Pause' });
  return person;
}

async function saved(person) {
  await screen.findByText('Toward your level');
  await synced();
  return (await person.get('/activities')).items;
}

test.each([
  ['relax', [0, 4, 11, 18.9, 19], ['Breathe in', 'Hold', 'Breathe out', 'Breathe out', 'Breathe in']],
  ['box', [3.9, 4, 8, 12, 16], ['Breathe in', 'Hold', 'Breathe out', 'Hold', 'Breathe in']],
])('the %s pattern keeps its counts', (id, seconds, cues) => {
  expect(seconds.map((second) => phaseAt(PATTERNS[id], second * 1000).cue)).toEqual(cues);
});

test('breathing taps at each phase, keeps the screen on, and is logged when complete', async () => {
  const person = await start('Breathing', '1 min');
  passSeconds(4);
  await screen.findByText('Hold');
  passSeconds(7);
  await screen.findByText('Breathe out');
  expect(felt).toEqual(['light', 'light', 'light']);
  expect(isKeptAwake()).toBe(true);

  passSeconds(49);
  expect(await saved(person)).toMatchObject([{ typeId: 'breathing', durationSec: 60, xp: 2 }]);
  expect(isKeptAwake()).toBe(false);
});

test('locking the phone pauses breathing', async () => {
  await start('Breathing', '3 min');
  passSeconds(30);
  await act(async () => setAppState('background'));
  passSeconds(600);
  await act(async () => setAppState('active'));
  expect(isKeptAwake()).toBe(false);

  await press('Resume');
  passSeconds(1);
  expect(await screen.findByText('2:29')).toBeOnTheScreen();
});

test('a focus session that ran out while the app was dead is logged at its length', async () => {
  const person = await start('Focus', '50 min');
  expect(isKeptAwake()).toBe(true);
  await killApp();
  passSeconds(2 * 3600);
  await renderApp(person);
  await press(/Focus session in progress/);

  expect(await saved(person)).toMatchObject([{ typeId: 'focus', durationSec: 3000, xp: 100 }]);
});

test('a focus session that could not be saved can be saved again', async () => {
  const person = await start('Focus', '15 min');
  disk.writesFail = true;
  passSeconds(15 * 60);
  await screen.findByText(/couldn't save/);
  disk.writesFail = false;
  await press('Try saving again');

  expect(await saved(person)).toMatchObject([{ typeId: 'focus', minutes: 15 }]);
});
