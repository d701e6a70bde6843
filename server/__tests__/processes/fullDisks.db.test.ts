import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, openSync } from 'node:fs';
import files from 'node:fs/promises';
import { serverBundle } from '../../../scripts/build';
import { cleanUpLater } from '../support/cleanUp';
import { call, eventually, outcome } from '../support/client';
import { onPostgres, runSql, scratchDatabase } from '../support/database';
import { newAsset } from '../support/items';
import { freePort } from '../support/scratchPostgres';
import { startTestServer } from '../support/testServer';

const notReady = {
  status: 503,
  body: { code: 'unavailable', message: 'The data disk is full.' },
};

if (onPostgres) {
  test('the server is not ready while PostgreSQL has no room for its rows', async () => {
    const server = await startTestServer();
    const manager = await server.signIn('manager');
    const { location } = server.database;
    await runSql(
      location,
      `create function fail() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
      create trigger no_room before insert on assets execute function fail()`,
    );
    expect(await manager.verdicts(newAsset())).toEqual(['error']);
    expect(await server.call('/ready')).toMatchObject(notReady);
    await runSql(location, 'drop trigger no_room on assets');
    await manager.save(newAsset());
    expect(outcome(await server.call('/ready'))).toBe('204');
  });
} else {
  test('the server is not ready while the data disk is full, before any write has failed', async () => {
    const server = await startTestServer();
    jest
      .spyOn(files, 'statfs')
      .mockResolvedValueOnce({ bavail: 3, bsize: 4_096 });
    expect(await server.call('/ready')).toMatchObject(notReady);
    expect(outcome(await server.call('/ready'))).toBe('204');
  });
}

if (!onPostgres && existsSync('/dev/full')) {
  test('a server whose log is on a full disk serves on, and stops when told', async () => {
    const { env } = await scratchDatabase();
    const port = await freePort();
    const log = openSync('/dev/full', 'w');
    const server = spawn(
      process.execPath,
      [serverBundle, 'serve', '--port', port],
      {
        env,
        stdio: ['ignore', log, log],
      },
    );
    cleanUpLater(() => server.kill('SIGKILL'));
    const ask = async path =>
      outcome(await call(`http://127.0.0.1:${port}${path}`));
    await eventually(() => ask('/health'));
    for (let logged = 0; logged < 20; logged++) {
      expect(await ask('/sync')).toBe('401 unauthorized');
    }
    expect(await ask('/ready')).toBe('204');
    server.kill();
    expect(await once(server, 'exit')).toEqual([0, null]);
  });
}
