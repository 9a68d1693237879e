// Keeps the web build in app/dist in step with its sources.
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { exportApp } from './expo.js';
import { fingerprint, listFiles, readIfPresent } from './files.js';
import { APP, ROOT } from './run.js';

const WEB_ROOT = path.join(APP, 'dist');
// Expo exports only to a folder inside the app's.
const STAGING = path.join(APP, '.expo', `web-${process.pid}`);
const STAMP = '.sources';

const NOT_A_SOURCE = /^(dist|android|ios|testing|node_modules|\.expo|jest\.config\.js)$|\.test\./;
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|otf|ico)$/;
// The two levels above take ten times as long and save a few percent.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

export function sourcesFingerprint(root) {
  const sources = ['app', 'rules'].flatMap((folder) =>
    listFiles(path.join(root, folder), (name) => NOT_A_SOURCE.test(name)),
  );
  const recipe = ['package-lock.json', 'scripts/webBuild.js'].map((file) => path.join(root, file));
  return fingerprint(root, [...sources, ...recipe]);
}

export async function precompress(folder) {
  const files = listFiles(folder).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      await writeFile(`${file}.gz`, await promisify(zlib.gzip)(content, { level: 9 }));
      await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(content, BROTLI));
    }),
  );
}

// Expo loads what on-demand screens share before Home. The app fetches it later instead, from this address.
async function deferSharedChunk(folder) {
  const page = path.join(folder, 'index.html');
  const script = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/;
  const html = await readFile(page, 'utf8');
  await writeFile(page, html.replace(script, '<meta name="shared-chunk" content="$1">'));
}

export async function ensureWebBuild() {
  const sources = sourcesFingerprint(ROOT);
  if (readIfPresent(path.join(WEB_ROOT, STAMP)) === sources) return;

  console.error('Building the web app. The first build takes a minute or two, later ones seconds.');
  // Built aside and then moved, so a failed or interrupted build leaves the last good one in place.
  try {
    await exportApp(['--platform', 'web', '--output-dir', STAGING]);
    await deferSharedChunk(STAGING);
    await precompress(STAGING);
    await writeFile(path.join(STAGING, STAMP), sources);
    await rm(WEB_ROOT, { recursive: true, force: true });
    await rename(STAGING, WEB_ROOT);
  } finally {
    await rm(STAGING, { recursive: true, force: true });
  }
}
