// What holds for every route: errors, limits, receipts and the description.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '../subjects.js';
import { serverFor } from '../testing/testServer.js';

const keyed = (key) => ({ 'idempotency-key': key });
const JSON_TYPE = { 'content-type': 'application/json' };

test('a resent write gets the first result and is applied once, even when the copies race', async (t) => {
  const { admin } = await serverFor(t);
  const walk = admin.activity();
  const replies = await Promise.all([1, 2, 3, 4].map(() => admin.post('/activities', walk, keyed('first'))));
  for (const { earned } of replies) assert.deepEqual(earned, { xp: 60, points: 6 });
  assert.equal((await admin.get('/me')).xp, 60);
});

test('a key belongs to one person and one request', async (t) => {
  const server = await serverFor(t);
  const colleague = await server.addPerson();
  await server.admin.post('/activities', server.admin.activity(), keyed('same'));
  assert.equal(
    (await colleague.post('/activities', colleague.activity({ minutes: 5 }), keyed('same'))).earned.xp,
    10,
  );
  assert.equal(
    (await colleague.try.post('/activities', colleague.activity(), keyed('same'))).body.code,
    'key_reused',
  );
});

test('every refusal has our shape and echoes the key', async (t) => {
  const { admin, stranger } = await serverFor(t);
  const cases = [
    [401, 'signed_out', stranger, '/activities', {}],
    [400, 'invalid', admin, '/activities', {}],
    [400, 'invalid', admin, '/activities', '{"id":', JSON_TYPE],
    [415, 'unsupported_type', admin, '/activities', 'a=b', { 'content-type': 'text/plain' }],
    [413, 'too_large', admin, '/activities', { id: 'x'.repeat(2 ** 20) }],
    [404, 'not_found', admin, '/nowhere', {}],
  ];
  for (const [status, code, caller, url, body, headers] of cases) {
    const reply = await caller.try.post(url, body, { ...keyed('echo'), ...headers });
    assert.deepEqual(
      [reply.status, reply.body.code, reply.headers['idempotency-key']],
      [status, code, 'echo'],
    );
    assert.ok(reply.body.message);
  }
});

test('bad input names its field and changes nothing', async (t) => {
  const { admin } = await serverFor(t);
  const bad = {
    typeId: 'levitating',
    startedAt: '2027-01-13T12:00',
    durationSec: '30',
    distanceM: -1,
    id: '7',
    source: 'health',
  };
  for (const [field, value] of Object.entries(bad)) {
    const { status, body } = await admin.try.post('/activities', admin.activity({ [field]: value }));
    assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
    assert.ok(body.message.startsWith(field));
  }
  assert.match((await admin.try.get('/activities?limit=201')).body.message, /200 rows/);
  assert.match((await admin.try.get('/activities?cursor=abc')).body.message, /cursor/);
  assert.deepEqual((await admin.get('/activities')).items, []);
});

test('a null in an optional field is read as leaving it out, and in a required one is refused', async (t) => {
  const { admin } = await serverFor(t);
  const { activity } = await admin.log({ buddy: null, distanceM: 900 });
  assert.equal(activity.buddy, false);
  const edited = await admin.patch(`/activities/${activity.id}`, { buddy: null, distanceM: null });
  assert.equal(edited.activity.distanceM, null);
  const { body } = await admin.try.post('/activities', admin.activity({ buddy: null, typeId: null }));
  assert.deepEqual(body.fields, { typeId: 'typeId is required.' });
});

test('a time may leave out its seconds, or the colon in its offset', async (t) => {
  const { admin } = await serverFor(t);
  for (const startedAt of ['2027-01-12T23:30-08:00', '2027-01-12T23:30:00-0800']) {
    assert.equal((await admin.log({ startedAt })).activity.startedAt, '2027-01-12T23:30:00-08:00');
  }
});

test('request rates are limited for each person', async (t) => {
  const server = await serverFor(t, { settings: { requestsPerMinute: 3 } });
  for (let count = 0; count < 3; count += 1) await server.admin.get('/me');
  const { status, headers } = await server.admin.try.get('/me');
  assert.equal(status, 429);
  assert.ok(Number(headers['retry-after']) > 0);
  assert.equal((await (await server.addPerson()).try.get('/me')).status, 200);
});

test('/openapi.json describes every route', async (t) => {
  const { stranger } = await serverFor(t);
  const { paths } = await stranger.get('/openapi.json');
  const operations = Object.values(paths).flatMap(Object.values);
  assert.equal(
    operations.filter(({ summary, responses }) => summary && responses.default).length,
    routes.length,
  );
  assert.ok(
    paths['/activities'].post.requestBody.content['application/json'].schema.required.includes('durationSec'),
  );
  assert.equal(paths['/activities/{id}'].delete.parameters[0].in, 'path');
});

test('/openapi.json offers the key on every write but those under /auth', async (t) => {
  const { stranger } = await serverFor(t);
  const { paths } = await stranger.get('/openapi.json');
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, { parameters }] of Object.entries(operations)) {
      const isOffered = parameters.some(({ name }) => name === 'Idempotency-Key');
      assert.equal(isOffered, method !== 'get' && !path.startsWith('/auth/'), `${method} ${path}`);
    }
  }
});

test('a long reply is compressed for a client that accepts it', async (t) => {
  const server = await serverFor(t);
  const headers = { authorization: `Bearer ${server.admin.token}`, 'accept-encoding': 'gzip' };
  const reply = await fetch(`${server.url}/activity-types`, { headers });
  assert.equal(reply.headers.get('content-encoding'), 'gzip');
  assert.ok((await reply.json()).items.length > 140);
});
