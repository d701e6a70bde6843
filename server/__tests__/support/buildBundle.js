const { buildServer } = require('../../../scripts/build');

module.exports = async () => buildServer();
