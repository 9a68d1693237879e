// SIGTERM lets requests under way finish, closes sockets, and ends the process with code 0.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { deploymentFor, eventually, walkNow } from '../testing/deployment.js';
import { listenAs } from '../testing/sockets.js';

test('a write that is half sent at SIGTERM is answered and kept', async (t) => {
  const { people, serve } = await deploymentFor(t);
  const server = await serve();
  const listener = await listenAs(server, server.as(people[0]));
  const upload = request(`${server.url}/activities`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${people[0].token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');

  const exited = server.stop('SIGTERM');
  await listener.closed;
  await eventually(() => assert.rejects(fetch(`${server.url}/healthz`)));
  const [reply] = await once(upload.end(JSON.stringify(walkNow())), 'response');
  const { activity } = await json(reply);
  assert.equal(reply.statusCode, 200);
  assert.equal(await exited, 0);
  assert.doesNotMatch(server.output(), /error|still busy/i);

  assert.deepEqual((await (await serve()).as(people[0]).get('/activities')).items, [activity]);
});
