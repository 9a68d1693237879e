// A test's end of the live socket.
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import WebSocket from 'ws';

const PATIENCE_MS = 30_000;

async function giveUpOn(what) {
  await sleep(PATIENCE_MS, null, { ref: false });
  throw new Error(`Waited ${PATIENCE_MS / 1000} s for ${what}.`);
}

export const openSocket = (url, ticket, options) =>
  new WebSocket(`${url.replace('http', 'ws')}/ws?token=${ticket}`, options);

// `heard` holds every message so far. `next(fields)` waits for the next one that has those fields.
export async function listenAs({ url }, person, options) {
  const socket = openSocket(url, (await person.post('/auth/ticket')).ticket, options);
  const heard = [];
  let taken = 0;
  socket.on('message', (text) => heard.push(JSON.parse(text)));
  const closeCode = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  async function take(fields) {
    for (;;) {
      if (taken === heard.length) await once(socket, 'message');
      const message = heard[taken++];
      if (Object.entries(fields).every(([name, value]) => message[name] === value)) return message;
    }
  }
  return {
    heard,
    next: (fields) => Promise.race([take(fields), giveUpOn(`a message with ${JSON.stringify(fields)}`)]),
    get closed() {
      return Promise.race([closeCode, giveUpOn('the socket to close')]);
    },
  };
}
