module.exports = {
  testTimeout: 60_000,
  projects: ['<rootDir>/{domain,server,mobile}/jest*.config.js'],
};
