// The journal on a phone: across a restart, and when the device can't keep a draft.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { disk } from '../../../testing/fakes/@react-native-async-storage/async-storage';
import { network } from '../../../testing/network';
import { quitApp, startServer, synced } from '../../../testing/phone';
import { press } from '../../../testing/press';
import { openScreen, renderApp } from '../../../testing/renderApp';

let person;

async function write(text) {
  fireEvent.changeText(await screen.findByLabelText('Reflection'), text);
}

beforeEach(async () => {
  person = await (await startServer()).addPerson();
  await renderApp(person);
  await openScreen('JournalEntry');
});

test('a draft is still there after the app is killed', async () => {
  await write('Half a thought');
  await screen.findByText('Your draft is kept on this device.');
  await quitApp();
  await renderApp();
  await screen.findByText('Level 1');
  await openScreen('JournalEntry');
  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('an entry written and then edited offline arrives once, as edited', async () => {
  act(network.goOffline);
  await write('First words');
  await press('Save entry');
  await screen.findByText('Saved on this device');
  await openScreen('Journal');
  await press(/First words/);
  await write('Better words');
  await press('Save entry');
  await screen.findByText('Entry saved');

  act(network.goOnline);
  await synced();
  expect((await person.get('/journal')).items).toMatchObject([{ reflection: 'Better words' }]);
  expect((await person.get('/me')).xp).toBe(10);
});

test("leaving asks first when the draft couldn't be kept", async () => {
  await screen.findByLabelText('Reflection');
  disk.writesFail = true;
  await write('Precious');
  await screen.findByText("This device couldn't keep a draft.");
  await press('Close');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Precious')).toBeOnTheScreen();
});
