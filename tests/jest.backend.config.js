module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/tests/rules', '<rootDir>/tests/functions'],
  testEnvironment: 'node',
  transform: { '\\.ts$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }] },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  testTimeout: 120_000,
};
