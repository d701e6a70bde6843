const buildBundle = require('./buildBundle');
const { startScratchPostgres } = require('./scratchPostgres');

module.exports = async () => {
  await buildBundle();
  globalThis.scratchPostgres = await startScratchPostgres();
  process.env.TEST_POSTGRES_URL = globalThis.scratchPostgres.url;
};
