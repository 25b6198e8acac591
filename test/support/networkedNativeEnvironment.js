const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const { JSDOM } = require("jsdom");

/** React Native's Jest environment, with stand-ins for the native networking that it lacks. */
module.exports = class NetworkedNativeEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // Expo replaces the global `fetch`.
    this.global.nodeFetch = fetch;
    this.global.XMLHttpRequest = new JSDOM("", { url: "http://127.0.0.1" }).window.XMLHttpRequest;
    // The app's cache and retry timers must not keep Jest running after the last test.
    this.global.setTimeout = (...args) => setTimeout(...args).unref();
  }
};
