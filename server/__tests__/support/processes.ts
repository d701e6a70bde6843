import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { serverBundle } from '../../../scripts/build';
import { cleanUpLater } from './cleanUp';

/** Runs the built command on a scratch database. Never rejects: look at `code`. */
export function waterops({ env, folder }, args, input = '') {
  return new Promise(resolve => {
    const child = execFile(
      process.execPath,
      [serverBundle, ...args],
      { env, cwd: folder, maxBuffer: 2 ** 30 },
      (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
    child.stdin.on('error', () => {}).end(input);
  });
}

/** A real server process. `launcher` is a command to start it through. */
export async function spawnServer(
  { env, folder },
  args = ['serve'],
  launcher = [],
) {
  const [program, ...rest] = [
    ...launcher,
    process.execPath,
    serverBundle,
    ...args,
    '--port',
    '0',
  ];
  const child = spawn(program, rest, { env, cwd: folder });
  const exited = once(child, 'close');
  const server = {
    url: '',
    output: '',
    /** Resolves with the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
  cleanUpLater(() => server.stop('SIGKILL'));
  child.stderr.on('data', text => (server.output += text));
  server.url = await new Promise((resolve, reject) => {
    exited.then(() =>
      reject(new Error(`The server stopped: ${server.output}`)),
    );
    child.stdout.on('data', text => {
      server.output += text;
      const [, url] = /^Listening on (\S+)\n/m.exec(server.output) ?? [];
      if (url) {
        resolve(url);
      }
    });
  });
  return server;
}
