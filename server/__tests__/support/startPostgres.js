const buildBundle = require('./buildBundle');
const { startScratchPostgres } = require('./scratchPostgres');

module.exports = async () => {
  await buildBundle();
  // Autovacuum would visit each test's database every minute, until the run ends.
  globalThis.scratchPostgres = await startScratchPostgres({ vacuums: false });
  process.env.TEST_POSTGRES_URL = globalThis.scratchPostgres.url;
};
