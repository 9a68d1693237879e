// A test's end of the live socket.
import { once } from 'node:events';
import WebSocket from 'ws';

export const openSocket = (url, ticket, options) =>
  new WebSocket(`${url.replace('http', 'ws')}/ws?token=${ticket}`, options);

// `heard` holds every message so far. `next(fields)` waits for the next one that has those fields.
export async function listenAs({ url }, person, options) {
  const socket = openSocket(url, (await person.post('/auth/ticket')).ticket, options);
  const heard = [];
  let taken = 0;
  socket.on('message', (text) => heard.push(JSON.parse(text)));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  async function next(fields) {
    for (;;) {
      if (taken === heard.length) await once(socket, 'message');
      const message = heard[taken++];
      if (Object.entries(fields).every(([name, value]) => message[name] === value)) return message;
    }
  }
  return { heard, next, closed };
}
