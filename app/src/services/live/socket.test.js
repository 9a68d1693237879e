// When the socket connects, gives up on a connection and tries again, on a clock that the test moves.
import { CLOSE_CODES, HEARTBEAT_MS } from '@wellbeing/rules/challenges/live';
import Constants from 'expo-constants';
import { setAppState } from '../../../testing/appState';
import { afterThisTest } from '../../../testing/cleanup';
import { installFakeSocket } from '../../../testing/fakeSocket';
import { connectionLost, network } from '../../../testing/network';
import { useConnection } from '../connection';
import { keepSocketOpen } from './socket';

let sockets;
let heard;
let stop;

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const giveTicket = () => ({
  ok: true,
  status: 200,
  text: async () => JSON.stringify({ ticket: `ticket-${network.requests.length}` }),
});

beforeEach(async () => {
  jest.useFakeTimers();
  Constants.expoConfig.extra.serverUrl = 'https://127.0.0.1';
  network.intercept = giveTicket;
  sockets = installFakeSocket();
  heard = { onOpen: jest.fn(), onEvent: jest.fn() };
  stop = keepSocketOpen(heard);
  afterThisTest(stop);
  await pass(0);
  sockets[0].open();
});

test('each connection has a ticket of its own, and says when it opens', async () => {
  sockets[0].close(CLOSE_CODES.outOfStep);
  await pass(2000);
  sockets[1].open();
  expect(sockets.map(({ url }) => url)).toEqual([
    'wss://127.0.0.1/ws?token=ticket-1',
    'wss://127.0.0.1/ws?token=ticket-2',
  ]);
  expect(heard.onOpen).toHaveBeenCalledTimes(2);
});

test('the wait doubles while sockets are dropped, and starts over once one carries a message', async () => {
  for (const longestWait of [2000, 4000, 8000]) {
    const count = sockets.length;
    sockets.at(-1).close();
    await pass(longestWait / 2 - 1);
    expect(sockets).toHaveLength(count);
    await pass(longestWait / 2 + 1);
    expect(sockets).toHaveLength(count + 1);
  }
  sockets[3].emit({ type: 'heartbeat' });
  sockets[3].close();
  await pass(2000);
  expect(sockets).toHaveLength(5);
});

test('it keeps trying while no ticket can be had', async () => {
  network.intercept = () => Promise.reject(connectionLost());
  sockets[0].close();
  await pass(10 * 60_000);
  expect(network.requests.length).toBeLessThan(30);
  network.intercept = giveTicket;
  await pass(60_000);
  expect(sockets).toHaveLength(2);
});

test('heartbeats keep a connection, and silence ends it', async () => {
  for (let beat = 0; beat < 5; beat += 1) {
    await pass(HEARTBEAT_MS);
    sockets[0].emit({ type: 'heartbeat' });
  }
  expect(sockets[0].isClosed).toBe(false);
  await pass(3 * HEARTBEAT_MS);
  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test.each([
  ['in the background', () => setAppState('background'), () => setAppState('active')],
  [
    'offline',
    () => useConnection.setState({ online: false }),
    () => useConnection.setState({ online: true }),
  ],
  [
    'once replaced by a newer socket',
    () => sockets[0].close(CLOSE_CODES.replaced),
    () => setAppState('active'),
  ],
])('it rests %s, and comes back at once', async (_when, leave, comeBack) => {
  leave();
  await pass(10 * 60_000);
  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
  comeBack();
  await pass(0);
  expect(sockets).toHaveLength(2);
});

test('once stopped, nothing more is heard or tried', async () => {
  stop();
  sockets[0].emit({ type: 'heartbeat' });
  setAppState('active');
  await pass(10 * 60_000);
  expect(heard.onEvent).not.toHaveBeenCalled();
  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
});
