module.exports = {
  ...require('./jest.config'),
  displayName: 'native-android',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  testMatch: ['<rootDir>/__tests__/native/**/*.test.{ts,tsx}'],
};
