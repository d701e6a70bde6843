const { spawnSync } = require('node:child_process');
const path = require('node:path');

const root = path.resolve(__dirname, '..');

/** Runs a command from the repository's root, and exits as it did if it fails. */
function run(command, args, options = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: root,
    stdio: 'inherit',
    ...options,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

// Keeps standard output clean for commands such as `waterops export`.
const toStandardError = { stdio: ['ignore', 2, 2] };

module.exports = { root, run, toStandardError };
