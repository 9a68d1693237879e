// Swaps each device library for the file of the same name under fakes/, and gives every test a fresh device.
import { configure } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';
import { installAppState } from './appState';
import { runCleanups } from './cleanup';
import { installNetwork } from './network';

const FAKES = path.join(__dirname, 'fakes');
const loadedFakes = new Set();

for (const file of readdirSync(FAKES, { recursive: true })) {
  const library = file.replaceAll(path.sep, '/').replace(/\.js$/, '');
  if (!(library in dependencies)) continue;
  jest.doMock(library, () => {
    const fake = require(path.join(FAKES, file));
    loadedFakes.add(fake);
    return fake;
  });
}

// A first render compiles every screen that it needs.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // A real server answers when it likes, so updates outside act() are expected. Wait for them with findBy.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  installNetwork();
  installAppState();
});

afterEach(async () => {
  jest.useRealTimers();
  await runCleanups();
  loadedFakes.forEach((fake) => fake.resetFake?.());
});
