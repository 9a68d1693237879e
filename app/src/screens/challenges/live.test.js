// What the socket's events make the app fetch: the whole app and the real server, with a fake socket between.
import { act, screen, waitFor } from '@testing-library/react-native';
import { joinedChallenge } from '../../../testing/challenges';
import { installFakeSocket } from '../../../testing/fakeSocket';
import { network } from '../../../testing/network';
import { openScreen, renderApp } from '../../../testing/renderApp';
import { navigationRef } from '../../navigation/navigationRef';
import { POLL_MS } from './hooks/useLiveData';

let challenge;
let person;
let sockets;

const emit = (type) => sockets.at(-1).emit({ type, challengeId: challenge.id });
const fetchesOf = (part) => network.requests.filter(({ path }) => path.includes(part)).length;
const ownRowAt = (percent) =>
  screen.findAllByLabelText(new RegExp(`^${percent > 0 ? '1st' : 'Unranked'}, Ada, you, .*\\b${percent}%`));

// The server's board trails a write by a moment, and it sends its event only after that.
async function walk(minutes, total = minutes) {
  await person.log({ minutes });
  await waitFor(async () => expect((await challenge.board(person)).me.progress).toBe(total));
}

async function openBoard() {
  await openScreen('Leaderboard', { id: challenge.id });
  await ownRowAt(0);
  network.requests.length = 0;
}

beforeEach(async () => {
  ({ challenge, person } = await joinedChallenge());
  sockets = installFakeSocket();
  await renderApp(person);
  await waitFor(() => expect(sockets).toHaveLength(1));
  await act(async () => sockets[0].open());
});

test('a burst of events fetches the open board twice at most, and nothing else', async () => {
  await openBoard();
  await walk(30);
  for (let count = 0; count < 200; count += 1) emit('leaderboard.updated');
  await ownRowAt(30);
  await waitFor(() => expect(fetchesOf('/leaderboard')).toBe(2));
  expect(fetchesOf('/challenges') + fetchesOf('/home')).toBe(2);
});

test('a change during a slow fetch is fetched after it', async () => {
  await openBoard();
  const held = [];
  network.intercept = async (_request, send) => {
    const reply = await send();
    return new Promise((resolve) => held.push(() => resolve(reply)));
  };
  emit('leaderboard.updated');
  await waitFor(() => expect(held).toHaveLength(1));
  network.restore();
  await walk(30);
  emit('leaderboard.updated');
  held[0]();
  expect(await ownRowAt(30)).not.toEqual([]);
});

test('a covered board is left alone until it is in front again', async () => {
  await openBoard();
  await openScreen('WhatCounted', { id: challenge.id });
  await screen.findByText('Nothing logged on these dates');
  await walk(30);
  emit('leaderboard.updated');
  emit('progress.updated');
  await screen.findByText('+30 Body minutes');
  expect(fetchesOf('/leaderboard')).toBe(0);

  await act(async () => navigationRef.goBack());
  await ownRowAt(30);
});

test('progress made on another device reaches Home', async () => {
  await walk(30);
  emit('progress.updated');
  expect(await screen.findByText('70 more Body minutes')).toBeOnTheScreen();
});

test('what was missed while disconnected is fetched on reconnecting', async () => {
  await openBoard();
  sockets[0].close();
  await screen.findByText(/^As of /);
  await walk(30);
  await waitFor(() => expect(sockets).toHaveLength(2));
  sockets[1].open();
  await ownRowAt(30);
  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('without a socket, the board is polled over HTTP', async () => {
  await openBoard();
  const intervals = jest.spyOn(global, 'setInterval');
  sockets[0].close();
  await screen.findByText(/^As of /);
  await walk(30);
  intervals.mock.calls.filter(([, ms]) => ms === POLL_MS).forEach(([poll]) => poll());
  intervals.mockRestore();
  expect(await ownRowAt(30)).not.toEqual([]);
});
