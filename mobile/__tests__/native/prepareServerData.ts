import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addZonesAndAccounts } from '../../../e2e/support/server';
import { buildServer } from '../../../scripts/build';

/** Builds the server, and fills a data folder once for every file to copy. */
export default async function prepareServerData() {
  buildServer();
  const folder = mkdtempSync(path.join(tmpdir(), 'waterops-accounts-'));
  process.once('exit', () => rmSync(folder, { recursive: true }));
  await addZonesAndAccounts(folder);
  process.env.PREPARED_SERVER_DATA = folder;
}
