const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** React Native's Jest environment, plus `nodeFetch`, since Expo replaces the global `fetch`. */
module.exports = class NetworkedNativeEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
    // The app's cache and retry timers must not keep Jest running after the last test.
    this.global.setTimeout = (...args) => setTimeout(...args).unref();
  }
};
