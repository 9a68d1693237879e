// `npm start`: installs and builds what is missing, then runs `wellbeing demo` with any further arguments.
import { ensureDependencies } from './dependencies.js';
import { main } from './run.js';
import { ensureWebBuild } from './webBuild.js';

// npm passes a signal to stop only as far as its shell, and Debian's shell dies without passing it on.
function stopWithParent() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 250).unref();
}

await main(async () => {
  stopWithParent();
  await ensureDependencies();
  await ensureWebBuild();
  // In this process rather than a child, so that a signal to stop reaches the server itself.
  process.argv.splice(2, 0, 'demo');
  await import('../server/cli/wellbeing.js');
});
