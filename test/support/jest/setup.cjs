// renderApp cleans up after each test itself.
require('@testing-library/react-native/dont-cleanup-after-each');
require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// jest-expo replaces these with stubs.
globalThis.fetch = globalThis.nodeGlobals.fetch;
globalThis.AbortController = globalThis.nodeGlobals.AbortController;
