// Installs the packages that the lock file lists, leaving alone whatever is already right.
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readIfPresent } from './files.js';
import { npm, ROOT } from './run.js';

// npm hands its own options down to scripts, and these would turn our install into something else.
const IN_THIS_FOLDER = ['--global=false', '--dry-run=false', '--prefix', ROOT];

export function missingPackages(root) {
  const { packages } = JSON.parse(readFileSync(path.join(root, 'package-lock.json'), 'utf8'));
  return Object.entries(packages)
    .filter(([folder, locked]) => {
      if (!folder.includes('node_modules/')) return false;
      const manifest = readIfPresent(path.join(root, folder, 'package.json'));
      // Optional packages are mostly other systems' binaries.
      if (manifest === null) return !locked.optional;
      return !locked.link && JSON.parse(manifest).version !== locked.version;
    })
    .map(([folder]) => folder);
}

export async function ensurePackages() {
  const missing = missingPackages(ROOT);
  if (missing.length === 0) return;
  console.error(`Installing packages (${missing.length} missing). A first install takes a few minutes.`);
  // Unlike `npm ci`, this keeps what is there. Only SQLite's driver needs an install script.
  const options = ['--no-save', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund'];
  await npm(['install', ...options, ...IN_THIS_FOLDER]);
}

// The driver is native code: absent after an install without scripts, and stale after a change of Node version.
async function ensureSqliteDriver() {
  const open = "new (require('better-sqlite3'))(':memory:')";
  if (spawnSync(process.execPath, ['--eval', open], { cwd: ROOT }).status === 0) return;
  console.error(
    'Setting up SQLite. Where its binary cannot be downloaded, compiling it takes about two minutes.',
  );
  await npm(['rebuild', 'better-sqlite3', '--ignore-scripts=false', ...IN_THIS_FOLDER]);
}

export async function ensureDependencies() {
  await ensurePackages();
  await ensureSqliteDriver();
}
