const { postgresPrograms } = require('./__tests__/support/scratchPostgres');

// In CI a missing PostgreSQL fails the set-up instead.
const skipped = !postgresPrograms && !process.env.CI;
if (skipped) {
  console.warn('PostgreSQL is not installed, so its tests are skipped.');
}

/** Runs every `*.db.test.ts` a second time, on PostgreSQL. */
module.exports = {
  ...require('./jest.config'),
  displayName: 'server-postgres',
  testMatch: ['<rootDir>/__tests__/**/*.{db,postgres}.test.ts'],
  testPathIgnorePatterns: skipped ? ['.'] : [],
  globalSetup: '<rootDir>/__tests__/support/startPostgres.js',
  globalTeardown: '<rootDir>/__tests__/support/stopPostgres.js',
  globals: { DIALECT: 'postgres' },
};
