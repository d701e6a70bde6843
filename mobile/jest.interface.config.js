module.exports = {
  ...require('../jest.node'),
  displayName: 'interface',
  testMatch: ['<rootDir>/__tests__/interface/**/*.test.ts'],
};
