import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { Client } from 'pg';
import { openStore } from '../../src/store/openStore';
import { cleanUpLater } from './cleanUp';

export const onPostgres = globalThis.DIALECT === 'postgres';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'waterops-test-'));
  cleanUpLater(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs SQL as an outside program would. */
export async function runSql(location, text) {
  if (location.file) {
    const connection = new Database(location.file);
    connection.exec(text).close();
    return;
  }
  const client = new Client(location.url);
  await client.connect();
  await client.query(text).finally(() => client.end());
}

/** An empty database of this project's kind, and the environment that names it. */
export async function scratchDatabase() {
  const folder = scratchFolder();
  const env = {
    ...process.env,
    WATEROPS_DATA: folder,
    DATABASE_URL: '',
    // Given extra certificates, Node parses all of its own at every start.
    NODE_EXTRA_CA_CERTS: '',
  };
  if (!onPostgres) {
    return { folder, env, location: { file: join(folder, 'waterops.sqlite') } };
  }
  const cluster = { url: process.env.TEST_POSTGRES_URL };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(cluster, `create database ${name}`);
  const url = `${cluster.url}/${name}`;
  return { folder, env: { ...env, DATABASE_URL: url }, location: { url } };
}

export async function openScratchStore(database = undefined) {
  const store = await openStore(
    (database ?? (await scratchDatabase())).location,
  );
  cleanUpLater(() => store.close());
  return store;
}
