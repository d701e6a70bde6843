import { sql } from 'kysely';
import type { Backend, Dialect, Reader } from '../types';
import { initialSchema } from './001-initial';
import { checkpointsSchema } from './002-checkpoints';
import { valvesSchema } from './003-valves';
import { importsSchema } from './004-imports';
import { openWorkSchema } from './005-open-work';
import { reportsSchema } from './006-reports';
import { jobsSchema } from './007-jobs';
import { historySchema } from './008-history';

/** Append only: a database's version is the number of these that it has run. */
const migrations: ((dialect: Dialect) => string[])[] = [
  initialSchema,
  checkpointsSchema,
  valvesSchema,
  importsSchema,
  openWorkSchema,
  reportsSchema,
  jobsSchema,
  historySchema,
];

const SCHEMA_VERSION = migrations.length;

async function knownVersion(backend: Backend, reader: Reader): Promise<number> {
  if (!(await backend.hasTable(reader, 'schemaVersion'))) {
    return 0;
  }
  const { version } = await reader.db
    .selectFrom('schemaVersion')
    .select('version')
    .executeTakeFirstOrThrow();
  if (version > SCHEMA_VERSION) {
    throw new Error(
      `This database was written by a newer WaterOps (schema ${version}; this one knows ${SCHEMA_VERSION}). ` +
        'It has not been changed. Upgrade WaterOps to use it.',
    );
  }
  return version;
}

/** An up-to-date database is only read, so opening one never waits for a writer. */
export async function migrate(backend: Backend): Promise<void> {
  const found = await knownVersion(backend, backend.reader);
  await backend.configure?.();
  if (found === SCHEMA_VERSION) {
    return;
  }
  await backend.exclusively(async transaction => {
    // Another process may have got here first.
    const pending = migrations.slice(await knownVersion(backend, transaction));
    for (const statement of pending.flatMap(step => step(backend.dialect))) {
      await sql.raw(statement).execute(transaction.db);
    }
    await transaction.db
      .updateTable('schemaVersion')
      .set({ version: SCHEMA_VERSION })
      .execute();
  });
}
