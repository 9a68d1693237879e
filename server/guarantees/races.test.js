// Every write is sent several times at once, and at the moment that its sender signs out.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '../subjects.js';
import { EVERY_ROUTE, rightfulCaller, tryRoute } from '../testing/everyRoute.js';
import { assertTotalsEqualRecount } from '../testing/recount.js';
import { setScene } from '../testing/scene.js';
import { serverFor } from '../testing/testServer.js';

const nameOf = ({ method, url }) => `${method} ${url.replace(/:(\w+)/, '{$1}')}`;

test('writes that race never fail, and copies with one key get one answer', async (t) => {
  const server = await serverFor(t);

  for (const route of routes.filter(({ method, url }) => method !== 'GET' && url !== '/auth/sign-out')) {
    await t.test(nameOf(route), async () => {
      const [expected, example] = EVERY_ROUTE[nameOf(route)];
      const name = rightfulCaller(expected);
      const scene = await setScene(server);
      const copiesOf = (request) =>
        Array.from({ length: 3 }, () => tryRoute(request[name] ?? scene[name], nameOf(route), request));

      if (route.transaction !== false) {
        const keyed = { ...(await example(scene)), headers: { 'idempotency-key': 'once' } };
        const replies = (await Promise.all(copiesOf(keyed))).map(({ status, body }) => ({ status, body }));
        assert.deepEqual(replies, Array(3).fill({ status: expected[name], body: replies[0].body }));
      }
      const [plain, last] = [await example(scene), await example(scene)];
      const replies = [
        ...(await Promise.all(copiesOf(plain))),
        ...(await Promise.all([scene[name].try.post('/auth/sign-out'), ...copiesOf(last)])),
      ];
      for (const { status } of replies) assert.ok(status < 500, server.logLines.at(-1));
    });
  }
  await assertTotalsEqualRecount(server.database.db);
});
