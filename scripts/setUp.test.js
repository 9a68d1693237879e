// What makes the set-up scripts install, rebuild, or leave things alone.
import assert from 'node:assert/strict';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { findChromium } from './chromium.js';
import { missingPackages } from './dependencies.js';
import { precompress, sourcesFingerprint } from './webBuild.js';

function folderWith(t, files) {
  const root = mkdtempSync(path.join(tmpdir(), 'scripts-'));
  t.after(() => rmSync(root, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(root, name)), { recursive: true });
    writeFileSync(path.join(root, name), typeof content === 'string' ? content : JSON.stringify(content));
  }
  return root;
}

const PROJECT = {
  'app/App.js': 'app',
  'rules/xp.js': 'xp',
  'package-lock.json': '{}',
  'scripts/webBuild.js': '',
};
const fingerprintWith = (t, changes) => sourcesFingerprint(folderWith(t, { ...PROJECT, ...changes }));

test('the web app is rebuilt when the app, an asset, the rules or the way it is built change', (t) => {
  const before = fingerprintWith(t, {});
  for (const file of [...Object.keys(PROJECT), 'app/assets/icon.png', 'app/src/health/ios/types.js']) {
    assert.notEqual(fingerprintWith(t, { [file]: 'changed' }), before, file);
  }
});

test("tests, the server, build output and files' dates cause no rebuild", (t) => {
  const before = fingerprintWith(t, {});
  for (const file of [
    'app/App.test.js',
    'app/testing/a.js',
    'app/dist/index.html',
    'app/.expo/a',
    'server/a.js',
  ]) {
    assert.equal(fingerprintWith(t, { [file]: 'changed' }), before, file);
  }
  const touched = folderWith(t, PROJECT);
  utimesSync(path.join(touched, 'app/App.js'), 0, 0);
  assert.equal(sourcesFingerprint(touched), before);
});

test('scripts get compressed twins and pictures do not', async (t) => {
  const build = folderWith(t, { 'js/index.js': 'start();', 'icon.png': 'picture' });
  await precompress(build);
  assert.equal(String(gunzipSync(readFileSync(path.join(build, 'js/index.js.gz')))), 'start();');
  assert.equal(String(brotliDecompressSync(readFileSync(path.join(build, 'js/index.js.br')))), 'start();');
  assert.equal(existsSync(path.join(build, 'icon.png.gz')), false);
});

test('only absent or outdated packages call for an install', (t) => {
  const root = folderWith(t, {
    'package-lock.json': {
      packages: {
        '': { version: '1.0.0' },
        'node_modules/current': { version: '1.0.0' },
        'node_modules/outdated': { version: '2.0.0' },
        'node_modules/absent': { version: '1.0.0' },
        'node_modules/other-system': { version: '1.0.0', optional: true },
        'node_modules/workspace': { link: true },
      },
    },
    'node_modules/current/package.json': { version: '1.0.0' },
    'node_modules/outdated/package.json': { version: '1.0.0' },
    'node_modules/workspace/package.json': { version: '1.0.0' },
  });
  assert.deepEqual(missingPackages(root), ['node_modules/outdated', 'node_modules/absent']);
});

test('Chromium comes from the setting, then from PATH', (t) => {
  const [empty, bin] = [folderWith(t, {}), folderWith(t, { chromium: '' })];
  const PATH = [empty, bin].join(path.delimiter);
  assert.equal(findChromium({ PATH, CHROMIUM_PATH: '/opt/edge' }), '/opt/edge');
  assert.equal(findChromium({ PATH }), path.join(bin, 'chromium'));
  assert.equal(findChromium({ PATH: empty }), undefined);
});
