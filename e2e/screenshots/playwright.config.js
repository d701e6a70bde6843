module.exports = {
  ...require('../../playwright.config'),
  testDir: '.',
  testMatch: 'guides.ts',
  workers: 1,
  timeout: 600_000,
};
