// Installs the package outside the checkout, from a tarball and from a git URL, and runs its demo.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { listFiles } from '../../scripts/files.js';
import { npm, ROOT } from '../../scripts/run.js';

const TIME_LIMIT = { timeout: 20 * 60_000 };

function emptyFolder(t) {
  const folder = mkdtempSync(path.join(tmpdir(), 'wellbeing-install-'));
  t.after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

const install = (prefix, ...args) =>
  npm(['install', '--prefix', prefix, '--prefer-offline', '--no-audit', ...args]);

function assertHoldsOnlyWhatRuns(modules) {
  const matching = (pattern) => listFiles(modules).filter((file) => pattern.test(file));
  assert.deepEqual(matching(/\/node_modules\/(expo|react|react-native)\/package\.json$/), []);
  assert.deepEqual(
    matching(/\/node_modules\/wellbeing\/(?!node_modules).*(\.test\.js|\.spec\.js|testing)/),
    [],
  );
}

async function printedOrigin(demo) {
  for await (const line of createInterface(demo.stdout)) {
    const origin = line.match(/http:\/\/[\w.]+:\d+/);
    if (origin) return origin[0];
  }
  assert.fail('The demo ended without printing an address.');
}

async function get(origin, address) {
  const reply = await fetch(origin + address);
  assert.equal(reply.status, 200, address);
  return reply.text();
}

async function assertDemoServesTheApp(folder, bin) {
  const command = path.join(folder, bin, 'wellbeing');
  const demo = spawn(command, ['demo', '--port', '0'], { cwd: folder, stdio: ['ignore', 'pipe', 'inherit'] });
  const ended = once(demo, 'exit');
  try {
    const origin = await printedOrigin(demo);
    await get(origin, '/healthz');
    const page = await get(origin, '/');
    const script = await get(origin, page.match(/<script src="([^"]+\/index-[^"]+)"/)[1]);
    // npm leaves some folders out of a package, so ask for every screen, font and picture that the app names.
    const named = (page + script).match(/\/app\/(_expo|assets)\/[^"']+\.\w+/g);
    for (const address of new Set(named)) await get(origin, address);
  } finally {
    demo.kill();
    await ended;
  }
}

test('the packed tarball installs in a project and serves the app', TIME_LIMIT, async (t) => {
  const folder = emptyFolder(t);
  await npm(['pack', '--pack-destination', folder, '--loglevel', 'warn']);
  const [tarball] = readdirSync(folder);
  await install(folder, path.join(folder, tarball));
  assertHoldsOnlyWhatRuns(path.join(folder, 'node_modules'));
  await assertDemoServesTheApp(folder, 'node_modules/.bin');
});

test('the last commit installs globally from a git URL and serves the app', TIME_LIMIT, async (t) => {
  const folder = emptyFolder(t);
  await install(folder, '--global', `git+${pathToFileURL(path.resolve(ROOT))}`);
  assertHoldsOnlyWhatRuns(path.join(folder, 'lib/node_modules'));
  await assertDemoServesTheApp(folder, 'bin');
});
