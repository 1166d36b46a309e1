const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps Node's own network classes aside, before the preset replaces them with stubs. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetwork = { fetch, FormData, Headers, Blob, URL, URLSearchParams, TextDecoder, structuredClone };
  }
};
