// The step by which Xcode and Gradle bundle a release. No platform is involved, so it runs once.
const os = require('node:os');
const path = require('node:path');
const { runExpo } = require('../testing/expoCli');

test('a release that would talk to localhost fails to build', () => {
  const output = path.join(os.tmpdir(), 'refused.bundle');
  const command = ['export:embed', '--platform', 'android', '--dev', 'false', '--bundle-output', output];
  expect(() => runExpo(command, { SERVER_URL: ' ' })).toThrow('A release needs an https:// SERVER_URL');
});
