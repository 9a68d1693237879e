// Run by npm after an install in the checkout and before packing, so that every package holds the web build.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { ensurePackages } from './dependencies.js';
import { repairGlobalGitInstall } from './globalInstall.js';
import { main, ROOT } from './run.js';
import { ensureWebBuild } from './webBuild.js';

await main(async () => {
  // Only in a bare clone: an install that left out the development tools on purpose stays as it is.
  if (!existsSync(path.join(ROOT, 'node_modules', 'expo'))) await ensurePackages();
  await ensureWebBuild();
  await repairGlobalGitInstall();
});
