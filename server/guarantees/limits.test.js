// Past each limit the real server refuses, names the limit, and stays within bounded memory.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { dayAt } from '#rules/days';
import { challengeForm, picture, tryUpload } from '../testing/challenges.js';
import { addRunningChallenge, deploymentFor, walkNow } from '../testing/deployment.js';

const MB = 2 ** 20;
const JSON_TYPE = { 'content-type': 'application/json' };
const linuxOnly = { skip: process.platform !== 'linux' && 'reads peak memory from /proc' };

const peakMegabytes = ({ pid }) =>
  /VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1] / 1024;
const listOf = (count, json) => `[${`${json},`.repeat(count - 1)}${json}]`;
const routeOf = (count, point) => `{"activityId":"${randomUUID()}","points":${listOf(count, point)}}`;

function assertRefused({ status, body }, expected, limit) {
  assert.match(body.message, limit);
  assert.equal(status, expected);
}

// Sends the headers, so that the test decides whether and how the body follows.
function begin({ url }, { token }, path, headers) {
  const upload = request(url + path, {
    method: 'POST',
    agent: false,
    headers: { authorization: `Bearer ${token}`, connection: 'keep-alive', ...JSON_TYPE, ...headers },
  });
  upload.flushHeaders();
  upload.reply = once(upload, 'response').then(async ([reply]) => ({
    status: reply.statusCode,
    body: await json(reply),
  }));
  return upload;
}

test('each limit is refused by name', async (t) => {
  const deployment = await deploymentFor(t, { size: 2 });
  const server = await deployment.serve({ env: { REQUESTS_PER_MINUTE: '100' } });
  const admin = server.as(deployment.admin);
  const task = { prompt: 'Why?', answerKind: 'text' };
  const challenge = await addRunningChallenge(admin, { tasks: [task] });
  await challenge.join(admin);

  for (const [path, megabytes] of Object.entries({
    '/journal': 1,
    '/auth/start': 1,
    '/routes': 10,
    '/photos': 10,
    '/users/import': 20,
  })) {
    const limit = new RegExp(`limit is ${megabytes} MB`);
    await t.test(`${path} takes ${megabytes} MB, and refuses more before it has all been sent`, async () => {
      const declared = begin(server, admin, path, { 'content-length': megabytes * MB + 1 });
      assertRefused(await declared.reply, 413, limit);
      declared.destroy();
      const chunked = begin(server, admin, path);
      chunked.write(Buffer.alloc(megabytes * MB + 1, ' '));
      assertRefused(await chunked.reply, 413, limit);
      chunked.destroy();
      assert.equal((await admin.try.post(path, Buffer.alloc(megabytes * MB, ' '), JSON_TYPE)).status, 400);
    });
  }

  const long = (length) => 'a'.repeat(length);
  const entry = { id: randomUUID(), date: dayAt(Date.now()) };
  const refusals = [
    [400, /100,000 points/, 'post', '/routes', routeOf(100_001, '{"lat":1,"lng":1,"t":1}'), JSON_TYPE],
    [400, /500/, 'post', '/activities/import', { workouts: Array(501).fill({}) }],
    [
      413,
      /100,000 rows/,
      'post',
      '/users/import',
      Buffer.from(`email,name\n${'a@example.com,A\n'.repeat(100_001)}`),
    ],
    [400, /20,000/, 'post', '/journal', { ...entry, reflection: long(20_001) }],
    [400, /20,?000/, 'post', '/journal', { ...entry, gratitudes: [long(10_000)], reflection: long(10_001) }],
    [400, /1,000/, 'post', `/tasks/${challenge.tasks[0].id}/response`, { text: long(1001) }],
    [400, /120/, 'post', '/challenges', challengeForm({ title: long(121) })],
    [400, /120/, 'post', '/teams', { name: long(121) }],
    [400, /120/, 'post', '/users', { email: 'new@example.com', displayName: long(121) }],
    [400, /120/, 'post', '/rewards', { title: long(121), cost: 1 }],
    [400, /120/, 'patch', '/organisation', { name: long(121) }],
    [400, /50/, 'post', '/challenges', challengeForm({ tasks: Array(51).fill(task) })],
    [400, /200 rows/, 'get', '/activities?limit=201'],
  ];
  for (const [status, limit, method, path, ...rest] of refusals) {
    await t.test(`${path.split('/')[1]} names ${limit.source}`, async () =>
      assertRefused(await admin.try[method](path, ...rest), status, limit),
    );
  }

  await t.test("one person's rate is limited, and nobody else's with it", async () => {
    const replies = await Promise.all(
      Array.from({ length: 101 }, () => server.as(deployment.people[0]).try.get('/me')),
    );
    const [refused, ...others] = replies.filter(({ status }) => status !== 200);
    assertRefused(refused, 429, /100 requests a minute/);
    assert.deepEqual([others, refused.headers['retry-after'] > 0], [[], true]);
    await admin.get('/me');
  });

  await t.test('stalled uploads hold up only their sender, and only until they hang up', async () => {
    const photo = await picture().jpeg().toBuffer();
    const padded = Buffer.concat([photo, Buffer.alloc(MB)]);
    const stalled = Array.from({ length: 5 }, () =>
      begin(server, admin, '/photos', { 'content-length': 10 * MB }),
    );
    await admin.post('/activities', walkNow());
    assert.equal((await tryUpload(server.as(deployment.people[1]), padded)).status, 200);
    for (const upload of stalled) upload.destroy();
    await Promise.all(stalled.map(({ reply }) => assert.rejects(reply)));
    assert.equal((await tryUpload(admin, padded)).status, 200);
  });
});

test('many large requests at once stay within bounded memory', linuxOnly, async (t) => {
  const { people, serve } = await deploymentFor(t, { size: 40 });
  const server = await serve();
  const atStart = peakMegabytes(server);
  const manyPixels = await picture(8000, 7600).jpeg({ quality: 1 }).toBuffer();
  const floods = [
    [40, '/photos', Buffer.alloc(10 * MB), 400, /isn't a photo/],
    [8, '/photos', Buffer.alloc(11 * MB), 413, /10 MB/],
    [8, '/photos', manyPixels, 413, /60 megapixels/],
    [8, '/routes', Buffer.from(routeOf(3_000_000, '{}')), 413, /100,000/],
    [40, '/auth/start', Buffer.alloc(MB, '['), 413, /100,000/],
  ];
  for (const [senders, path, bytes, status, limit] of floods) {
    const replies = await Promise.all(
      people.slice(0, senders).map((person) => server.as(person).try.post(path, bytes, JSON_TYPE)),
    );
    for (const reply of replies) assertRefused(reply, status, limit);
  }
  // Held all at once, the bodies of the first flood alone would take 400 MB.
  const growth = peakMegabytes(server) - atStart;
  t.diagnostic(`Peak memory grew by ${Math.round(growth)} MB.`);
  assert.ok(growth < 300);
});
