// The activity form and its summary, in the whole app against the real server.
import { addDays, localDay } from '@wellbeing/rules/days';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { disk } from '../../../testing/fakes/@react-native-async-storage/async-storage';
import { startServer, synced } from '../../../testing/phone';
import { press } from '../../../testing/press';
import { openScreen, renderApp } from '../../../testing/renderApp';
import { refresh } from '../../services/cache';

let server;
let person;

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const saved = async () => (await person.get('/activities')).items;

async function openForm(params = { typeId: 'running' }) {
  await renderApp(person);
  await openScreen('LogForm', params);
  await screen.findByLabelText('Duration');
}

async function saveAndSync() {
  await press('Save');
  await screen.findByText('Done');
  await synced();
}

beforeEach(async () => {
  server = await startServer();
  person = await server.addPerson();
});

test('hours, a decimal comma, miles and yesterday are saved as meant', async () => {
  await person.patch('/me', { units: 'mi' });
  await openForm();
  type('Duration', '1h 30');
  type('Distance (optional)', '9,5');
  await press('Yesterday', 'radio');
  expect(screen.getByText('360 XP')).toBeOnTheScreen();
  expect(screen.getByText('9.50 mi · 9:28 /mi')).toBeOnTheScreen();

  await saveAndSync();
  const day = addDays(localDay(new Date()), -1);
  expect(await saved()).toMatchObject([{ day, minutes: 90, distanceM: 15_289, xp: 360 }]);
  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
});

test('each problem shows beside its field after a try, and the text stays', async () => {
  await openForm();
  type('Duration', '1.30');
  type('Distance (optional)', 'far');
  expect(screen.queryByText(/^Enter/)).toBeNull();

  await press('Save');
  expect(screen.getByText(/^Enter a length/)).toBeOnTheScreen();
  expect(screen.getByText(/^Enter a number/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Duration')).toHaveDisplayValue('1.30');

  type('Duration', '25h');
  expect(screen.getByText('An activity lasts 24 hours at most.')).toBeOnTheScreen();
  type('Duration', '30');
  type('Distance (optional)', '1500');
  expect(screen.getByText(/^1500.00 km in 30 min is too fast/)).toBeOnTheScreen();
  expect(await saved()).toEqual([]);
});

test('a day can’t be filled past 24 hours', async () => {
  await person.log({ minutes: 23 * 60 });
  await openForm();
  type('Duration', '61');
  await press('Save');
  expect(await screen.findByText(/^That makes 24 h 1 min of typed activity/)).toBeOnTheScreen();
});

test('declining "Are you sure?" saves nothing, and the form still works', async () => {
  await openForm();
  type('Duration', '241');
  await press('Save');
  await press('Change it');
  await screen.findByRole('button', { name: 'Save', disabled: false });
  type('Duration', '240');
  await saveAndSync();
  expect(await saved()).toMatchObject([{ minutes: 240 }]);
});

test('two taps in the same instant save once', async () => {
  await openForm();
  const save = screen.getByRole('button', { name: 'Save' });
  act(() => {
    fireEvent.press(save);
    fireEvent.press(save);
  });
  await screen.findByText('You reached level 2');
  await synced();
  expect(await saved()).toHaveLength(1);
});

test('when the device can’t store it, the form says so and can try again', async () => {
  await openForm();
  type('Duration', '42');
  disk.writesFail = true;
  await press('Save');
  await screen.findByText(/This device couldn't save that/);

  disk.writesFail = false;
  await saveAndSync();
  expect(await saved()).toMatchObject([{ minutes: 42 }]);
});

test('leaving asks before typed text is lost', async () => {
  await openForm();
  type('Distance (optional)', '7');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Distance (optional)')).toHaveDisplayValue('7');
});

test('an edit that the server refuses is explained on the form, and not left in the queue', async () => {
  const { activity } = await person.log();
  await server.database.write((db) => db.updateTable('standings').set({ pointsSpent: 6 }).execute());
  await openForm({ activityId: activity.id });
  type('Duration', '10');
  await press('Save changes');

  await screen.findByText(/already spent the points/);
  expect(screen.getByLabelText('Duration')).toHaveDisplayValue('10');
  expect([...disk.values.keys()].filter((key) => key.startsWith('queue'))).toEqual([]);
  expect(await saved()).toMatchObject([{ minutes: 30 }]);
});

test('the buddy switch is offered only during a challenge that the person has joined', async () => {
  const today = localDay(new Date());
  async function addChallenge(startsAt) {
    const { id } = await server.admin.post('/challenges', {
      title: 'Hundred minutes',
      scope: 'company',
      status: 'active',
      startsAt,
      endsAt: addDays(today, 10),
      targets: { bodyMin: 100 },
      tasks: [],
    });
    return `/challenges/${id}`;
  }
  const [running, upcoming] = [await addChallenge(today), await addChallenge(addDays(today, 2))];
  await person.post(`${upcoming}/join`, {});
  await openForm({ typeId: 'walking' });
  expect(screen.queryByRole('switch')).toBeNull();

  await person.post(`${running}/join`, {});
  await act(() => refresh(['/home']));
  await press(/^Buddy workout/, 'switch');
  type('Duration', '20');
  await saveAndSync();
  expect(await saved()).toMatchObject([{ buddy: true, xp: 40 }]);
  expect((await person.get(running)).mine.parts.body).toBe(40);
});
