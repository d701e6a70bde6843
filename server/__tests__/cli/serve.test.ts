import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { markAsDemo } from '../../src/store/counter';
import { Client, eventually, openSocket } from '../support/client';
import { openScratchStore, scratchDatabase } from '../support/database';
import { newAsset } from '../support/items';
import { spawnServer, waterops } from '../support/processes';
import { addNorthAndSouth, grantFor } from '../support/staff';

let database;
beforeEach(async () => {
  database = await scratchDatabase();
});

test('it listens on loopback, starts with no accounts, and closes a silent socket', async () => {
  const { url } = await spawnServer(database);
  const silent = await openSocket(url);
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
  expect((await waterops(database, ['user', 'list', '--json'])).stdout).toBe(
    '[]\n',
  );
  expect(await silent.closed).toBe(4401);
  expect(silent.messages).toEqual([]);
});

test('on a signal it finishes the work in hand, closes sockets and exits cleanly', async () => {
  const server = await spawnServer(database);
  const store = await openScratchStore(database);
  await addNorthAndSouth(store);
  const manager = new Client(
    server.url,
    await grantFor(store, 'manager', Date.now()),
  );
  const live = await manager.listen();
  let verdicts, exit;

  await store.write(async () => {
    verdicts = manager.verdicts(newAsset());
    await sleep(500);
    exit = server.stop();
    await eventually(() => expect(server.output).toContain('stopping'));
  });
  expect(await verdicts).toEqual(['accepted']);
  expect(await live.closed).toBe(1001);
  expect(await exit).toBe(0);
  expect(server.output).toContain('"msg":"stopped"');
});

test('it serves HTTPS from a certificate and key', async () => {
  const request =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=test';
  const output =
    '-addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out cert.pem';
  execFileSync('openssl', `${request} ${output}`.split(' '), {
    cwd: database.folder,
    stdio: 'pipe',
  });
  const { url } = await spawnServer(database, [
    'serve',
    '--tls-cert',
    'cert.pem',
    '--tls-key',
    'key.pem',
  ]);

  const ca = readFileSync(join(database.folder, 'cert.pem'));
  const [response] = await once(
    get(`${url}/health`, { ca, agent: false }),
    'response',
  );
  expect(response.statusCode).toBe(204);
  expect(response.headers['strict-transport-security']).toMatch(/max-age/);
});

test('what keeps it from starting is named', async () => {
  const refusal = async (args, env = {}) => {
    const result = await waterops(
      { ...database, env: { ...database.env, ...env } },
      ['serve', '--port', '0', ...args],
    );
    expect(result.code).toBe(1);
    return result.stderr;
  };
  const { url } = await spawnServer(database);

  expect(await refusal(['--port', new URL(url).port])).toMatch(
    /already in use/,
  );
  expect(await refusal(['--port', 'eighty'])).toMatch(/0 to 65535/);
  expect(await refusal(['--tls-cert', 'cert.pem'])).toMatch(
    /both --tls-cert and --tls-key/,
  );
  writeFileSync(join(database.folder, 'not.pem'), 'text');
  expect(await refusal(['--tls-cert=not.pem', '--tls-key=not.pem'])).toMatch(
    /not.pem must be a PEM certificate/,
  );
  expect(await refusal(['--host', ''])).toMatch(/Give an address/);
  expect(await refusal(['--trust-proxy', 'anyone'])).toMatch(
    /invalid IP address/,
  );
  expect(await refusal([], { DATABASE_URL: 'mysql://' })).toMatch(
    /postgres:\/\//,
  );
  await (await openScratchStore(database)).write(markAsDemo);
  expect(await refusal([])).toMatch(/demo/);
});
