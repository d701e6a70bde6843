const fs = require('node:fs');
const path = require('node:path');
const { root, run, toStandardError } = require('./run');

// npm's own record of what is installed, written when an install finishes.
const installedList = path.join(root, 'node_modules/.package-lock.json');

function matchesLockfile() {
  const installed = require(installedList).packages;
  return Object.entries(require('../package-lock.json').packages).every(
    ([location, wanted]) =>
      !location ||
      wanted.optional ||
      installed[location]?.version === wanted.version,
  );
}

function installIfMissing() {
  const isFresh = !fs.existsSync(installedList);
  if (isFresh || !matchesLockfile()) {
    console.error(
      'Installing dependencies. The first time takes a few minutes.',
    );
    run(
      'npm',
      [
        isFresh ? 'ci' : 'install',
        '--include=dev',
        '--no-audit',
        '--no-fund',
        '--loglevel=warn',
      ],
      toStandardError,
    );
  }
}

module.exports = { installIfMissing };
