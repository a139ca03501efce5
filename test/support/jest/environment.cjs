const NativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** jest-expo's environment, with what must run in Node itself: the server and a real `fetch`. */
module.exports = class AppEnvironment extends NativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeGlobals = {
      fetch,
      AbortController,
      startTestServer: async () => (await import('../startTestServer.ts')).startTestServer(),
    };
  }
};
