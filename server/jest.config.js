module.exports = {
  ...require('../jest.node'),
  displayName: 'server',
  globalSetup: '<rootDir>/__tests__/support/buildBundle.js',
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/cleanUp.ts'],
  testPathIgnorePatterns: ['.postgres.test.ts$'],
  globals: { DIALECT: 'sqlite' },
};
