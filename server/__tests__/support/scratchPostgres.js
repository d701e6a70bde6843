const { execFileSync } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const os = require('node:os');
const path = require('node:path');

const DEBIAN_FOLDER = '/usr/lib/postgresql';
const debianFolders = fs.existsSync(DEBIAN_FOLDER)
  ? fs.readdirSync(DEBIAN_FOLDER).map(v => path.join(DEBIAN_FOLDER, v, 'bin'))
  : [];

/** The folder that holds initdb and pg_ctl, if PostgreSQL is installed. */
const postgresPrograms = [
  ...process.env.PATH.split(path.delimiter),
  ...debianFolders,
].find(folder => fs.existsSync(path.join(folder, 'initdb')));

async function freePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await new Promise(resolve => probe.close(resolve));
  return port;
}

/** PostgreSQL refuses to run as root. */
function owner() {
  const idOf = flag => Number(execFileSync('id', [flag, 'postgres']));
  return process.getuid() === 0
    ? { uid: idOf('-u'), gid: idOf('-g') }
    : { uid: process.getuid(), gid: process.getgid() };
}

/** A cluster of its own on loopback. It skips fsync unless asked to be `durable`. */
async function startScratchPostgres({ durable = false, vacuums = true } = {}) {
  if (!postgresPrograms) {
    throw new Error('PostgreSQL is not installed: apt-get install postgresql');
  }
  const { uid, gid } = owner();
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'waterops-postgres-'));
  fs.chownSync(folder, uid, gid);
  const run = (program, args) =>
    execFileSync(
      path.join(postgresPrograms, program),
      ['-D', 'data', ...args],
      {
        uid,
        gid,
        cwd: folder,
        stdio: 'pipe',
      },
    );
  const port = await freePort();
  const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -c fsync=${durable} -c autovacuum=${vacuums}`;
  run('initdb', [
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  ]);
  run('pg_ctl', ['-l', 'log', '-o', settings, 'start']);
  return {
    url: `postgres://postgres@127.0.0.1:${port}`,
    stop() {
      run('pg_ctl', ['-m', 'immediate', 'stop']);
      fs.rmSync(folder, { recursive: true });
    },
  };
}

module.exports = { freePort, postgresPrograms, startScratchPostgres };
