// `npm run build:web`: builds the web app if its sources have changed. npm also runs it before packing.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { ensurePackages } from './dependencies.js';
import { main, ROOT } from './run.js';
import { ensureWebBuild } from './webBuild.js';

await main(async () => {
  // Only in a bare clone: an install that left out the development tools on purpose stays as it is.
  if (!existsSync(path.join(ROOT, 'node_modules', 'expo'))) await ensurePackages();
  await ensureWebBuild();
});
