// React Native's test environment, plus what must live outside Jest's sandbox: the network and the real server.
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const WebSocket = require('ws');

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.outsideJest = { fetch, WebSocket, importServer: (file) => import(`../../server/${file}`) };
  }
};
