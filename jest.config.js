const { availableParallelism } = require('node:os');

module.exports = {
  maxWorkers: Math.min(availableParallelism(), 8),
  testTimeout: 60_000,
  projects: ['<rootDir>/{domain,server,mobile}/jest*.config.js'],
};
