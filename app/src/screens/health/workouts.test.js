// The list of recent workouts, and the question about a typed twin.
import { screen, waitFor } from '@testing-library/react-native';
import { localInstant } from '@wellbeing/rules/days';
import {
  comeToTheFront,
  daysAgoAt,
  openSettings,
  store,
  syncEnded,
  turnOnSync,
} from '../../../testing/healthSync';
import { network } from '../../../testing/network';
import { startServer, synced } from '../../../testing/phone';
import { press } from '../../../testing/press';

const start = daysAgoAt(1, 7);
let person;

const xp = async () => (await person.get('/me')).xp;

beforeEach(async () => {
  person = await (await startServer()).addPerson();
  store.save({ id: 'watch', start, minutes: 30, app: 'com.garmin.connect.mobile' });
  await openSettings(person);
});

test('each workout says what became of it, and why', async () => {
  store.save({ id: 'copy', start: start + 8000, minutes: 29 });
  store.save({ id: 'slip', start: daysAgoAt(2, 7), minutes: 0.5 });
  await turnOnSync();
  await screen.findByText('1 workout, +120 XP');
  await press(/^Recent workouts/);

  expect(await screen.findByText('Same workout as your run from Garmin Connect.')).toBeOnTheScreen();
  expect(screen.getByText('+120 XP')).toBeOnTheScreen();
  expect(screen.getByText('It had less than a minute of active time.')).toBeOnTheScreen();
});

test('a copy of a deleted workout can be counted instead', async () => {
  store.save({ id: 'copy', start: start + 8000, minutes: 29 });
  await turnOnSync();
  await syncEnded();
  await person.delete(`/activities/${(await person.get('/activities')).items[0].id}`);

  await press(/^Recent workouts/);
  await screen.findByText('Same workout as your run from Garmin Connect, which you deleted.');
  await press('Count this one');
  await screen.findByText('+116 XP');
  expect(await xp()).toBe(116);
});

test.each([
  ['Remove the typed one', 120],
  ['Keep both', 232],
])('"%s" answers the question about a typed twin for good', async (answer, xpAfter) => {
  await person.log({ typeId: 'running', minutes: 28, startedAt: localInstant(new Date(start)) });
  await turnOnSync();
  await screen.findByText(/You typed 28 min, and Garmin Connect recorded 30 min/);
  await press(answer);
  await waitFor(async () => expect((await person.get('/imports/twins')).items).toEqual([]));
  await waitFor(async () => expect(await xp()).toBe(xpAfter));
  await synced();

  await comeToTheFront();
  await waitFor(() =>
    expect(network.requests.filter(({ path }) => path === '/imports/twins')).toHaveLength(2),
  );
  expect(screen.queryByText('You also typed this one')).toBeNull();
});
