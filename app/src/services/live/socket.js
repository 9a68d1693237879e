// Keeps one socket to the server open while the app is in front and online, reconnecting with backoff.
import { CLOSE_CODES, HEARTBEAT_MS } from '@wellbeing/rules/challenges/live';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { useConnection } from '../connection';
import { api } from '../http';
import { retrying } from '../queue/retrying';
import { serverUrl } from '../serverUrl';

// A network that vanishes closes nothing, so only the missing heartbeats give it away.
const LONGEST_SILENCE_MS = 2.5 * HEARTBEAT_MS;

const useSocket = create(() => ({ isOpen: false }));

export const useIsLive = () => useSocket(({ isOpen }) => isOpen);

// One connection's life. `ended` resolves with the server's close code, if it gave one.
function connect(ticket, { onOpen, onEvent }) {
  const socket = new WebSocket(
    `${serverUrl().replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(ticket)}`,
  );
  let silence;
  let resolveEnded;

  function end(code) {
    clearTimeout(silence);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    useSocket.setState({ isOpen: false });
    resolveEnded(code);
  }

  function expectMore() {
    clearTimeout(silence);
    silence = setTimeout(end, LONGEST_SILENCE_MS);
  }

  socket.onopen = () => {
    useSocket.setState({ isOpen: true });
    onOpen();
  };
  socket.onmessage = ({ data }) => {
    expectMore();
    onEvent(JSON.parse(data));
  };
  socket.onclose = ({ code }) => end(code);
  // Every error is followed by a close.
  socket.onerror = () => {};
  expectMore();
  return { end, ended: new Promise((resolve) => (resolveEnded = resolve)) };
}

// `onOpen` is called on each connection, before which events may have been missed. Gives a function that stops it.
export function keepSocketOpen({ onOpen, onEvent }) {
  let connection = null;
  let isStopped = false;
  const isWanted = () =>
    !isStopped && useConnection.getState().online && AppState.currentState !== 'background';

  // Only a message resets the backoff: a proxy may accept each socket and drop it at once.
  function hear(event) {
    attempts.reset();
    onEvent(event);
  }

  const attempts = retrying(async () => {
    if (!isWanted()) return true;
    const reply = await api.post('/auth/ticket', {}).catch(() => null);
    if (!reply || !isWanted()) return !isWanted();
    connection = connect(reply.ticket, { onOpen, onEvent: hear });
    const code = await connection.ended;
    connection = null;
    // Coming straight back would push out the person's next oldest socket, and so on for ever.
    return code === CLOSE_CODES.replaced || !isWanted();
  });

  function review() {
    if (isWanted()) {
      if (!connection) attempts.now();
      return;
    }
    attempts.reset();
    connection?.end();
  }

  const stopWatchingNetwork = useConnection.subscribe(
    (now, before) => now.online !== before.online && review(),
  );
  const appState = AppState.addEventListener('change', review);
  review();

  return function stop() {
    isStopped = true;
    stopWatchingNetwork();
    appState.remove();
    review();
  };
}
