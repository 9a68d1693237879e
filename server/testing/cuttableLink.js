// A TCP relay in front of the test's database, which can go away and come back as a restarting server does.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

export async function cuttableLink(test, databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const relay = createServer({ noDelay: true }, (near) => {
    const far = connect({ host: target.hostname, port: target.port || 5432, noDelay: true });
    sockets.add(near);
    pipeline(near, far, near, () => sockets.delete(near));
  });
  const listen = (port) => once(relay.listen(port, '127.0.0.1'), 'listening');
  function cut() {
    relay.close();
    sockets.forEach((socket) => socket.destroy());
  }

  await listen(0);
  test.after(cut);
  const { port } = relay.address();
  const url = Object.assign(new URL(databaseUrl), { hostname: '127.0.0.1', port }).href;
  return { url, cut, mend: () => listen(port) };
}
