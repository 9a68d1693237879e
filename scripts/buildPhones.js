// `npm run build:phones`: bundles the app's script for iOS and Android, which catches web-only imports.
import path from 'node:path';
import { ensurePackages } from './dependencies.js';
import { exportApp } from './expo.js';
import { APP, main } from './run.js';

await main(async () => {
  await ensurePackages();
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const output = path.join(APP, '.expo', 'phones');
  await exportApp(['--platform', 'ios', '--platform', 'android', ...bytecode, '--output-dir', output]);
});
