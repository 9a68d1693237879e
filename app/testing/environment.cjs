// React Native's test environment, plus what must live outside Jest's sandbox: the network and the real server.
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const WebSocket = require('ws');

const importServer = (file) => import(`../../server/${file}`);

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.outsideJest = { fetch, WebSocket, importServer };
    // Before the test file loads, since some work out their dates as they do.
    const { waitOutMidnight } = await importServer('testing/midnight.js');
    await waitOutMidnight(Intl.DateTimeFormat().resolvedOptions().timeZone);
  }
};
