module.exports = {
  ...require('../jest.node'),
  displayName: 'services',
  testMatch: ['<rootDir>/__tests__/services/**/*.test.ts'],
};
