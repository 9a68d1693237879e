// Runs Expo's command line on the app, with the given environment settings.
const { execFileSync } = require('node:child_process');
const path = require('node:path');

function runExpo(command, settings) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const options = { cwd: path.join(__dirname, '..'), env, stdio: 'pipe' };
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...command], options);
}

// The app's config with the manifest and Info.plist that Expo would write.
const introspect = (settings) => JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], settings));

module.exports = { introspect, runExpo };
