// Lint rules: Expo's for the app, Node's for everything else, and the project's own boundaries.
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP_TESTS = ['app/**/*.test.js', 'app/**/*.test.{ios,android}.js', 'app/testing/**'];
const APP_SETTINGS = ['app/*.config.js', 'app/config/**'];
const WEB_ONLY = ['app/**/*.web.js', 'app/public/**'];

// What React Native and Expo provide of the browser's globals.
const PHONE_GLOBALS =
  `AbortController AbortSignal Blob FileReader FormData Headers Request Response TextDecoder
  TextEncoder URL URLSearchParams WebSocket XMLHttpRequest atob btoa cancelAnimationFrame cancelIdleCallback
  clearInterval clearTimeout console fetch performance queueMicrotask requestAnimationFrame requestIdleCallback
  setInterval setTimeout structuredClone`.split(/\s+/);
const browserOnlyGlobals = Object.keys(globals.browser)
  .filter((name) => !PHONE_GLOBALS.includes(name))
  .map((name) => ({ name, message: 'Phones lack it. Move this code to a .web.js file.' }));

const COLOUR = String.raw`/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\(|(white|black)$)/i`;
const colourLiterals = [`Literal[value=${COLOUR}]`, `TemplateElement[value.raw=${COLOUR}]`].map(
  (selector) => ({
    selector,
    message: 'Take colours from src/theme.',
  }),
);

// `load: () => import(…)` and `const loadName = () => import(…)` are the forms that `preload` is given.
const bareImport = {
  selector: `ImportExpression:not(:matches(Property[key.name='load'], VariableDeclarator[id.name=/^load[A-Z]/]) > ArrowFunctionExpression > ImportExpression)`,
  message: 'On the web it needs the shared chunk first. Give a `load` function to useOnDemand or a route.',
};

const everywhere = {
  eqeqeq: ['error', 'smart'],
  'no-unused-vars': ['error', { ignoreRestSiblings: true }],
  'no-var': 'error',
  'prefer-const': 'error',
};

export default defineConfig([
  globalIgnores(['app/{dist,android,ios,.expo}/', '.cache/', 'test-results/']),
  js.configs.recommended,
  {
    ignores: ['app/**'],
    rules: everywhere,
  },
  {
    ignores: ['app/**', 'rules/**/!(*.test).js'],
    languageOptions: { globals: globals.nodeBuiltin },
  },
  {
    // Functions handed to `page.evaluate` run in the browser.
    files: ['e2e/**'],
    languageOptions: { globals: globals.browser },
    // Playwright reads a fixture's needs from its first parameter, which may be `{}`.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['app/**/*.js'],
    extends: [expo],
    settings: {
      'import/resolver': {
        node: { extensions: ['.js', '.native.js', '.ios.js', '.android.js', '.web.js'] },
      },
    },
    rules: { ...everywhere, 'import/named': 'error' },
  },
  {
    files: ['app/**/*.js'],
    ignores: [...APP_TESTS, ...APP_SETTINGS],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: "It adds every icon: import 'lucide-react-native/icons/<name>'.",
        },
        {
          name: 'react-native',
          importNames: ['Alert'],
          message: 'It does nothing on the web: use the dialog store.',
        },
        { name: 'zod', message: "It is the server's. Rules for input are in @wellbeing/rules." },
      ],
    },
  },
  {
    files: ['app/**/*.js'],
    ignores: [...APP_TESTS, ...APP_SETTINGS, ...WEB_ONLY],
    rules: { 'no-restricted-globals': ['error', ...browserOnlyGlobals] },
  },
  {
    files: ['app/**/*.js'],
    ignores: [...APP_TESTS, ...APP_SETTINGS, 'app/src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...colourLiterals, bareImport] },
  },
  {
    files: [...APP_TESTS, ...APP_SETTINGS],
    languageOptions: { globals: globals.node },
  },
  {
    files: APP_TESTS,
    languageOptions: { globals: globals.jest },
  },
]);
