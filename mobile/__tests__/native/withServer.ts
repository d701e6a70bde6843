import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { accounts, PASSWORD, RunningServer } from '../../../e2e/support/server';
import { network } from './fakes/network';
import { sqlite } from './fakes/sqlite';
import { preferences } from './fakes/storage';
import { imitateHermes } from './hermes';
import { failOnWarnings, quit, tap, type } from './phone';

const OWN_TILES = ['--mapbox-token', 'pk.test', '--phone-basemap', 'own'];

/** A real server for a file's tests, and a freshly installed app for each. */
export function appWithServer(options = OWN_TILES) {
  const folder = mkdtempSync(path.join(tmpdir(), 'waterops-phone-'));
  const server = new RunningServer(folder, ['serve', ...options]);
  jest.doMock('../../src/config', () => ({ serverUrl: server.url }));
  jest.setTimeout(240_000);

  beforeAll(async () => {
    cpSync(process.env.PREPARED_SERVER_DATA, folder, { recursive: true });
    await server.start();
    imitateHermes();
  });

  afterAll(async () => {
    await server.stop();
    rmSync(folder, { recursive: true });
  });

  afterEach(async () => {
    await quit();
    sqlite.erase();
    preferences.clear();
    network.mend();
  });
  failOnWarnings();
  return server;
}

export async function signIn(account) {
  await type('E-mail', accounts[account].email);
  await type('Password', PASSWORD);
  await tap('Sign in');
}
