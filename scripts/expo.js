// Bundles the app with Expo's command line, which then needs no account and no network.
import { APP, tool } from './run.js';

export function exportApp(args) {
  return tool('expo/bin/cli', ['export', ...args], {
    cwd: APP,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
