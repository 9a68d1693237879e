// What Settings says and does when a health store can't be read.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { nativeError, openHealthConnectSettings } from '../../../testing/fakes/react-native-health-connect';
import {
  batchesSent,
  comeToTheFront,
  openSettings,
  saveDailyRuns,
  store,
  syncEnded,
  syncSwitch,
  turnOnSync,
} from '../../../testing/healthSync';
import { startServer } from '../../../testing/phone';
import { press } from '../../../testing/press';

let person;

const lastSync = async () => (await person.get('/me')).lastHealthSync;

async function expectStuckButOn(title) {
  await turnOnSync();
  await screen.findByText(title);
  await syncEnded();
  expect(syncSwitch()).toBeChecked();
  expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
  expect(await lastSync()).toBeNull();
}

async function expectOff(title) {
  await turnOnSync();
  await screen.findByText(title);
  expect(syncSwitch()).not.toBeChecked();
  expect((await person.get('/me')).healthSync).toBe(false);
}

function failReadsWhen(matches, error) {
  store.beforeRead.mockImplementation((...read) => {
    if (matches(...read)) throw error;
  });
}

beforeEach(async () => {
  person = await (await startServer()).addPerson();
  saveDailyRuns('a', 'b', 'c');
  await openSettings(person);
});

if (Platform.OS === 'android') {
  test('a refused permission leaves the switch off, with a way to Health Connect', async () => {
    store.willAllow = [];
    await expectOff('Sync is off on this phone');
    await press('Open Health Connect');
    expect(openHealthConnectSettings).toHaveBeenCalled();
  });

  test('a revoked permission turns off this phone alone', async () => {
    await turnOnSync();
    await syncEnded();
    store.granted = [];
    await comeToTheFront();
    await screen.findByText('Sync is off on this phone');
    expect(syncSwitch()).not.toBeChecked();
    expect((await person.get('/me')).healthSync).toBe(true);
  });

  test('without Health Connect, it offers Google Play', async () => {
    store.status = 2;
    await expectOff('Health Connect is missing or out of date');
    await press('Open Google Play');
    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining('id=com.google.android.apps.healthdata'),
    );
  });

  test('in a work profile, it says where to install the app', async () => {
    store.status = 1;
    await expectOff(/work profile. Install Trefoil in your personal profile/);
  });

  test('when page 2 fails, sync stays on and the next run completes', async () => {
    store.pageSize = 2;
    failReadsWhen((_, { pageToken }) => pageToken, nativeError('IO_EXCEPTION', 'Disk error'));
    await expectStuckButOn("Couldn't read Health Connect");

    store.beforeRead.mockReset();
    await comeToTheFront();
    await screen.findByText('3 workouts, +360 XP');
  });

  test('running out of quota keeps what was read, and the next run sends the rest', async () => {
    let distanceReads = 0;
    failReadsWhen(
      (type) => type === 'Distance' && ++distanceReads > 2,
      nativeError('UNDERLYING_ERROR', 'API call quota exceeded'),
    );
    await expectStuckButOn('Health Connect is busy');

    store.beforeRead.mockReset();
    await comeToTheFront();
    expect(batchesSent()).toEqual([['a', 'b'], ['c']]);
  });

  test('a long first run shows its progress, and turning sync off stops it', async () => {
    saveDailyRuns(...'abcdefghijklmnopqrstuvwxyz');
    let release;
    const held = new Promise((resolve) => (release = resolve));
    store.beforeRead.mockImplementation(() => store.beforeRead.mock.calls.length === 15 && held);
    await turnOnSync();
    await screen.findByText('Reading 14 of 26 workouts…');
    expect(screen.getByRole('progressbar', { name: 'Sync progress' })).toHaveAccessibilityValue({ now: 50 });

    await act(async () => void fireEvent.press(syncSwitch()));
    release();
    await syncEnded();
    expect(batchesSent()).toEqual([]);
    expect(store.beforeRead).toHaveBeenCalledTimes(15);
  });

  test("a distance that couldn't be read holds no workout back, and the next run brings it", async () => {
    const distances = async () => (await person.get('/activities')).items.map(({ distanceM }) => distanceM);
    saveDailyRuns(...'abcde');
    failReadsWhen((type) => type === 'Distance', nativeError('PERMISSION_ERROR', 'Not in the foreground'));
    await turnOnSync();
    await syncEnded();
    expect(await distances()).toEqual(Array(5).fill(null));

    store.beforeRead.mockReset();
    await comeToTheFront();
    await screen.findByText('5 workouts updated');
    expect(await distances()).toEqual(Array(5).fill(5000));
  });

  test('distances are read again only for the last few days', async () => {
    saveDailyRuns(...'abcdefgh');
    await turnOnSync();
    await syncEnded();
    store.beforeRead.mockClear();
    store.records.Distance[0].distance.inMeters = 5200;
    await comeToTheFront();
    expect(store.beforeRead.mock.calls.filter(([type]) => type === 'Distance').length).toBeLessThan(4);
    expect(batchesSent().at(-1)).toEqual(['a']);
  });
} else {
  test('a silent refusal leaves sync on, and says where to check access', async () => {
    store.willAllow = false;
    await turnOnSync();
    await screen.findByText('No workouts found');
    expect(syncSwitch()).toBeChecked();
    await press('Open Health');
    expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');

    store.willAllow = true;
    await comeToTheFront();
    await screen.findByText('3 workouts, +360 XP');
    expect(screen.queryByText('No workouts found')).toBeNull();
  });

  test('a device without Apple Health leaves the switch off', async () => {
    store.available = false;
    await expectOff("Apple Health isn't available on this device");
  });

  test('when the phone is locked, sync stays on and the next run completes', async () => {
    store.locked = true;
    await expectStuckButOn('Your phone was locked');

    store.locked = false;
    await comeToTheFront();
    await screen.findByText('3 workouts, +360 XP');
  });
}
