// How the web build is served: addresses, caching, compression and security headers.
import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import Fastify from 'fastify';
import site from './site.js';

const HASH = '0123456789abcdef0123456789abcdef';
const SCRIPT = `_expo/static/js/web/index-${HASH}.js`;
const FONT = `assets/__node_modules/@fonts/Sans.${HASH}.ttf`;
const BUILD = {
  'index.html': '<title>The app</title>',
  'favicon.ico': 'icon',
  '.sources': 'stamp',
  '../secret.txt': 'secret',
  [FONT]: 'font',
  [SCRIPT]: 'start();',
  [`${SCRIPT}.br`]: brotliCompressSync('start();'),
};

async function writeBuild(webRoot, files) {
  for (const [name, content] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(webRoot, name)), { recursive: true });
    await writeFile(path.join(webRoot, name), content);
  }
}

async function serve(t, files = BUILD) {
  const folder = await mkdtemp(path.join(tmpdir(), 'site-'));
  // Under a hidden folder, as it is when Node was installed by a version manager.
  const webRoot = path.join(folder, '.installed', 'dist');
  await writeBuild(webRoot, files);
  const app = Fastify();
  app.addHook('onRequest', async (request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'content-security-policy': "default-src 'none'" });
  });
  await app.register(site, { webRoot });
  app.get('/healthz', () => ({ ok: true }));
  t.after(() => app.close().then(() => rm(folder, { recursive: true })));
  return { app, webRoot };
}

test('the root leads to the app', async (t) => {
  const { app } = await serve(t);
  for (const url of ['/', '/app']) {
    const reply = await app.inject(url);
    assert.deepEqual([reply.statusCode, reply.headers.location], [302, '/app/']);
  }
});

test("every screen's address gets the page, which is never cached", async (t) => {
  const { app } = await serve(t);
  for (const url of ['/app/', '/app/challenges/1', '/app/log?type=a.b', '/app/assets/']) {
    const reply = await app.inject({ url, headers: { 'accept-encoding': 'gzip, br' } });
    assert.equal(reply.body, BUILD['index.html']);
    assert.match(reply.headers['content-type'], /^text\/html/);
    assert.equal(reply.headers['cache-control'], 'no-cache');
  }
});

test('only files named by their content are cached for long', async (t) => {
  const { app } = await serve(t);
  const caching = async (file) => (await app.inject(`/app/${file}`)).headers['cache-control'];
  assert.match(await caching(SCRIPT), /max-age=31536000, immutable/);
  assert.match(await caching(FONT), /immutable/);
  assert.equal(await caching('favicon.ico'), 'no-cache');
});

test('a script is sent compressed only to a browser that accepts it', async (t) => {
  const { app } = await serve(t);
  const compressed = await app.inject({ url: `/app/${SCRIPT}`, headers: { 'accept-encoding': 'gzip, br' } });
  assert.equal(brotliDecompressSync(compressed.rawPayload).toString(), 'start();');
  assert.equal(compressed.headers['content-encoding'], 'br');
  assert.equal(compressed.headers.vary, 'accept-encoding');
  assert.match(compressed.headers['content-type'], /javascript/);
  assert.match(compressed.headers['cache-control'], /immutable/);
  assert.equal((await app.inject(`/app/${SCRIPT}`)).body, 'start();');
});

test("an older release's script is not found, and that answer is not cached", async (t) => {
  const { app } = await serve(t);
  const reply = await app.inject(`/app/_expo/static/js/web/old-${HASH}.js`);
  assert.equal(reply.statusCode, 404);
  assert.equal(reply.headers['cache-control'], undefined);
});

test('hidden files, files outside the build and malformed names are refused', async (t) => {
  const { app } = await serve(t);
  for (const name of ['.sources', '..%2Fsecret.txt', 'a%00.js', 'index.html/a.js', `${'a'.repeat(300)}.js`]) {
    const { statusCode } = await app.inject(`/app/${name}`);
    assert.ok(statusCode >= 400 && statusCode < 500, `${name} got ${statusCode}`);
  }
});

test('the page may run only its own scripts, and works over plain HTTP', async (t) => {
  const { app } = await serve(t);
  const { headers } = await app.inject('/app/');
  const policy = headers['content-security-policy'];
  assert.match(policy, /default-src 'self';/);
  assert.match(policy, /img-src [^;]*blob:/);
  assert.doesNotMatch(policy, /script-src|upgrade-insecure-requests/);
  assert.equal(headers['x-content-type-options'], 'nosniff');
});

test('without a build the API works and the page says what to do, until one appears', async (t) => {
  const { app, webRoot } = await serve(t, {});
  assert.equal((await app.inject('/healthz')).statusCode, 200);
  const reply = await app.inject('/app/');
  assert.equal(reply.statusCode, 503);
  assert.match(reply.body, /npm run build:web/);

  await writeBuild(webRoot, BUILD);
  assert.equal((await app.inject('/app/')).body, BUILD['index.html']);
});
