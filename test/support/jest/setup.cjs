require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// jest-expo replaces these with stubs.
globalThis.fetch = globalThis.nodeGlobals.fetch;
globalThis.AbortController = globalThis.nodeGlobals.AbortController;
