// The app's config with the manifest and Info.plist that Expo would write, given these environment settings.
const { execFileSync } = require('node:child_process');
const path = require('node:path');

module.exports = function introspect(settings) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  return JSON.parse(execFileSync(process.execPath, command, { cwd: path.join(__dirname, '..'), env }));
};
