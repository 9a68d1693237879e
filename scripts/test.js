// `npm test [suite [arguments]]`: installs what is missing, then runs every suite or the one named.
import path from 'node:path';
import { ensureChromium } from './chromium.js';
import { ensureDependencies } from './dependencies.js';
import { listFiles } from './files.js';
import { APP, main, node, ROOT, StepFailed, tool } from './run.js';
import { ensureWebBuild } from './webBuild.js';

// The files are listed here because Node 20 takes no patterns and later versions take no folders.
const nodeTestsIn = (folder) => (args) => {
  const options = args.filter((arg) => arg.startsWith('-'));
  const filters = args.filter((arg) => !arg.startsWith('-')).map((filter) => path.normalize(filter));
  const files = listFiles(path.join(ROOT, folder))
    .map((file) => path.relative(ROOT, file))
    .filter((file) => file.endsWith('.test.js'))
    .filter((file) => filters.length === 0 || filters.some((filter) => file.includes(filter)));
  if (files.length === 0) throw new StepFailed(`No test file in ${folder} matches.`);
  return node(['--test', '--test-reporter=spec', ...options, ...files]);
};

const SUITES = {
  rules: nodeTestsIn('rules'),
  server: nodeTestsIn('server'),
  scripts: nodeTestsIn('scripts'),
  app: (args) => tool('jest/bin/jest', args, { cwd: APP }),
  async e2e(args) {
    await ensureChromium();
    await ensureWebBuild();
    await tool('@playwright/test/cli', ['test', ...args]);
  },
};
// These take minutes and need the npm registry, so they run only when named.
const ON_REQUEST = { packaging: nodeTestsIn('e2e/packaging') };

await main(async () => {
  const [chosen, ...args] = process.argv.slice(2);
  const suites = { ...SUITES, ...ON_REQUEST };
  if (chosen && !Object.hasOwn(suites, chosen)) {
    throw new StepFailed(`There is no suite "${chosen}". Choose from: ${Object.keys(suites).join(', ')}.`);
  }
  await ensureDependencies();

  const names = chosen ? [chosen] : Object.keys(SUITES);
  // A suite that fails ends the run, which leaves its list of failures at the end of the output.
  for (const name of names) {
    console.log(`\n=== Tests: ${name} ===\n`);
    await suites[name](args);
  }
  console.log(`\nPassed: ${names.join(', ')}.`);
});
