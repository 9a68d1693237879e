// `npm run build:web`: builds the web app if its sources have changed.
import { ensurePackages } from './dependencies.js';
import { main } from './run.js';
import { ensureWebBuild } from './webBuild.js';

await main(async () => {
  await ensurePackages();
  await ensureWebBuild();
});
