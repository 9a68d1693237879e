// `npm start`: installs and builds what is missing, then runs `wellbeing demo` with any further arguments.
import { ensureDependencies } from './dependencies.js';
import { main } from './run.js';
import { ensureWebBuild } from './webBuild.js';

await main(async () => {
  await ensureDependencies();
  await ensureWebBuild();
  // In this process rather than a child, so that a signal to stop reaches the server itself.
  process.argv.splice(2, 0, 'demo');
  await import('../server/cli/wellbeing.js');
});
