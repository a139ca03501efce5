// Jest runs the tests that render screens (*.test.tsx). Vitest runs all others.
const untranspiledPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@noble',
  'lucide-react-native',
  'uuid',
  'preact',
  'color',
];

function buildProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/support/jest/environment.cjs',
    setupFiles: ['<rootDir>/test/support/jest/setup.cjs'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiledPackages.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
    clearMocks: true,
    // Reading a global of the test's vm context is slow, and React and Drizzle read these constantly.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Symbol'],
  };
}

module.exports = {
  projects: [buildProject('ios'), buildProject('android')],
  globalSetup: '<rootDir>/test/support/jest/globalSetup.cjs',
  globalTeardown: '<rootDir>/test/support/jest/globalTeardown.cjs',
  testTimeout: 120_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  // Releasing the memory of a worker, up to 2 GB, takes longer than the default of 500 ms.
  workerGracefulExitTimeout: 15_000,
};
