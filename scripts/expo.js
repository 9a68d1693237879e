// Bundles the app with Expo's command line, which then needs no account and no network.
import { APP, AS_PROGRESS, tool } from './run.js';

export function exportApp(args) {
  return tool('expo/bin/cli', ['export', ...args], {
    cwd: APP,
    stdio: AS_PROGRESS,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
