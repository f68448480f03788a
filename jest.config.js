const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

/** Tests that draw or touch the device (`.test.tsx`) run as each phone. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  moduleNameMapper,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/phoneSetup.ts'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'rules',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      moduleNameMapper,
      setupFiles: ['<rootDir>/test/seed.ts'],
    },
    phone('ios'),
    phone('android'),
  ],
};
