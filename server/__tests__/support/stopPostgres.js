module.exports = async () => globalThis.scratchPostgres.stop();
