const moduleNameMapper = { '^@/assets/(.*)$': '<rootDir>/assets/$1', '^@/(.*)$': '<rootDir>/src/$1' };

/** Component tests (`.test.tsx`) run once for each native platform. */
function buildNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup-component-tests.ts'],
    moduleNameMapper,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/src', '<rootDir>/functions/src', '<rootDir>/dev/emulators'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.ts$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }] },
      moduleNameMapper,
    },
    buildNativeProject('android'),
    buildNativeProject('ios'),
  ],
};
