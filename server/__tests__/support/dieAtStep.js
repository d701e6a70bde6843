// Preloaded into a command, this kills it just before its nth change to the file system.
const fs = require('node:fs');

let stepsLeft = Number(process.env.DIE_AT_STEP);
for (const name of ['linkSync', 'renameSync', 'fsyncSync', 'rmSync']) {
  const step = fs[name];
  fs[name] = (...args) =>
    --stepsLeft === 0 ? process.kill(process.pid, 'SIGKILL') : step(...args);
}
