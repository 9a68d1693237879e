// Runs every test as iOS and as Android.
const path = require('node:path');

const lucideIcons = path.join(path.dirname(require.resolve('lucide-react-native')), 'icons');

const SOURCE = '\\.[jt]sx?$';

function sourceTransform(platform) {
  const [transformer, options] = require(`jest-expo/${platform}/jest-preset`).transform[SOURCE];
  return [transformer, { ...options, plugins: [require.resolve('./testing/importAsRequire.cjs')] }];
}

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: __dirname,
  testMatch: ['<rootDir>/**/*.test.js', `<rootDir>/**/*.test.${platform}.js`],
  testEnvironment: '<rootDir>/testing/environment.cjs',
  resolver: '<rootDir>/testing/resolver.cjs',
  moduleNameMapper: { '^lucide-react-native/icons/(.*)$': `${lucideIcons}/$1.js` },
  transform: { [SOURCE]: sourceTransform(platform) },
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
