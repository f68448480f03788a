const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
/** Jest's sandbox makes each look-up of a global slow. */
const sandboxInjectedGlobals = ['Math'];

/** Tests that draw or touch the device (`.test.tsx`) run as each phone. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  moduleNameMapper: {
    ...moduleNameMapper,
    // As Metro does. In the compiled copy Babel cannot find the worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/phoneSetup.ts'],
  sandboxInjectedGlobals,
});

module.exports = {
  // With a cold cache, the first test to draw a screen also compiles it.
  testTimeout: 240_000,
  projects: [
    {
      displayName: 'rules',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      moduleNameMapper,
      setupFiles: ['<rootDir>/test/seed.ts'],
      sandboxInjectedGlobals,
    },
    phone('ios'),
    phone('android'),
  ],
};
