import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runSql, scratchDatabase, scratchFolder } from './database';

const fixture = name => join(__dirname, '../fixtures/0.1.0', name);

export const clients = JSON.parse(readFileSync(fixture('clients.json')));

/** Even reading a database in place could change it. */
export function copyOfFixture(name, copy = join(scratchFolder(), name)) {
  copyFileSync(fixture(name), copy);
  return copy;
}

/** A scratch database as the first release left it. */
export async function firstReleaseDatabase() {
  const database = await scratchDatabase();
  const { location } = database;
  if (location.file) {
    copyOfFixture('server.sqlite', location.file);
  } else {
    await runSql(
      location,
      readFileSync(fixture('server.postgres.sql'), 'utf8'),
    );
  }
  return database;
}
