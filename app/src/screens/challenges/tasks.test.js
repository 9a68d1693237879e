// Answering a task with a photo on a phone: the camera, compression, failed uploads and the offline queue.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { LIMITS } from '@wellbeing/rules/limits';
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { joinedChallenge } from '../../../testing/challenges';
import { picker } from '../../../testing/fakes/expo-image-picker';
import { network } from '../../../testing/network';
import { quitApp, synced } from '../../../testing/phone';
import { press } from '../../../testing/press';
import { openScreen, renderApp } from '../../../testing/renderApp';
import { useQueue } from '../../services/queue/items';

let server;
let challenge;
let person;

async function photoOf(width, height, format = 'jpeg') {
  const pixels = sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
  return { bytes: await pixels.toFormat(format).toBuffer(), width, height, mimeType: `image/${format}` };
}

// Only a phone can decode HEIC, so its label stands in for it.
const heicPhoto = async () => ({ ...(await photoOf(40, 30, 'png')), mimeType: 'image/heic' });

async function answerWith(photo, source = 'Library') {
  picker.photo = photo;
  await press(/^Share a view/);
  await press(source);
  await screen.findByRole('button', { name: 'Remove photo' });
  await press('Mark as done');
  await screen.findByText('Your targets');
}

const uploads = () =>
  network.requests.filter(({ method, path }) => method === 'POST' && path.startsWith('/photos'));
const savedAnswer = async () => (await person.get(challenge.path)).tasks[0].response;

async function failAnUpload() {
  server.faults.push({ method: 'POST', path: '/photos', times: 1, status: 409, message: 'Not this one.' });
  await answerWith(await photoOf(40, 30));
  await press(/Couldn't sync/);
  await screen.findByText('Not this one.');
}

beforeEach(async () => {
  ({ server, challenge, person } = await joinedChallenge({
    tasks: [{ prompt: 'Share a view', answerKind: 'textOrPhoto' }],
  }));
  await renderApp(person);
  await openScreen('ChallengeDetail', { id: challenge.id });
  await screen.findByText('Share a view');
});

test('a photo from the camera is sent as it is, and completes the task', async () => {
  const photo = await photoOf(40, 30);
  await answerWith(photo, 'Camera');
  await synced();
  expect(Buffer.from(uploads()[0].body).equals(photo.bytes)).toBe(true);
  expect(await challenge.mine(person)).toMatchObject({ progress: 50 });
});

test.each([
  ['over 10 MB', () => photoOf(1700, 2200, 'png'), { format: 'jpeg', height: 1600 }],
  ['in a format that the server does not read', heicPhoto, { format: 'jpeg', width: 40 }],
])('a photo %s is converted on the phone', async (_what, original, sent) => {
  await answerWith(await original());
  await synced();
  const [{ body }] = uploads();
  expect(body.length).toBeLessThan(LIMITS.photoBytes);
  expect(await sharp(Buffer.from(body)).metadata()).toMatchObject(sent);
  expect((await savedAnswer()).photoId).toBeTruthy();
});

test('a refused camera explains itself, and cancelling the library changes nothing', async () => {
  picker.allowsCamera = false;
  await press(/^Share a view/);
  await press('Camera');
  expect(await screen.findByText(/may not use the camera/)).toBeOnTheScreen();
  await press('Library');
  await press('Mark as done');
  expect(await screen.findByText('Write an answer or add a photo.')).toBeOnTheScreen();
});

test('a failed upload can be retried', async () => {
  await failAnUpload();
  expect(await savedAnswer()).toBeNull();
  await press('Retry');
  await waitFor(async () => expect((await savedAnswer()).photoId).toBeTruthy());
});

test('words in place of a failed photo leave nothing behind that could overwrite them', async () => {
  await failAnUpload();
  await press('Remove photo');
  fireEvent.changeText(screen.getByLabelText('Your answer'), 'The canal');
  await press('Save changes');
  await waitFor(async () => expect(await savedAnswer()).toMatchObject({ text: 'The canal', photoId: null }));
  await waitFor(() => expect(useQueue.getState().items).toEqual([]));
});

test('an answer changed offline keeps its photo, and survives a restart', async () => {
  act(network.goOffline);
  await answerWith(await photoOf(40, 30));
  await press(/Pending/);
  fireEvent.changeText(await screen.findByLabelText('Your answer'), 'At dawn');
  await press('Save changes');
  await screen.findByText('Your targets');

  await quitApp();
  network.goOnline();
  await renderApp(person);
  await synced();
  expect(await savedAnswer()).toMatchObject({ text: 'At dawn', photoId: expect.any(String) });
  expect(uploads()).toHaveLength(1);
});

test('a photo undone before it was sent never leaves the phone', async () => {
  act(network.goOffline);
  await answerWith(await photoOf(40, 30));
  await press(/Pending/);
  await press('Undo this task');
  await press('Undo');
  await screen.findByText('Your targets');
  act(network.goOnline);
  await synced();
  expect(uploads()).toEqual([]);
  expect(await savedAnswer()).toBeNull();
});
