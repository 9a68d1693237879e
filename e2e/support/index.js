// What a browser test imports.
export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility.js';
export { button, field } from './controls.js';
export { test } from './fixtures.js';
export { goOffline, goOnline } from './network.js';
export { signIn, signInWithCode } from './signIn.js';
