import { Semaphore } from 'async-mutex';
import { migrations } from './migrations';
import { viewDefinitions } from './tables';
import type { LocalDatabase, SqlDriver, SqlRunner } from './types';

const MOST_READS_AT_ONCE = 16;

const settings = [
  'PRAGMA synchronous = FULL',
  'PRAGMA cache_size = -32768',
  'PRAGMA temp_store = MEMORY',
];

/** A later release of the app wrote this database. It has not been touched. */
export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';

  constructor(version: number) {
    super(
      `The data on this device has format ${version}, and this app knows only up to ${migrations.length}. Update the app.`,
    );
  }
}

export async function transact<Result>(
  driver: SqlRunner,
  work: (sql: SqlRunner) => Promise<Result>,
): Promise<Result> {
  await driver.execute([{ sql: 'BEGIN IMMEDIATE' }]);
  try {
    const result = await work(driver);
    await driver.execute([{ sql: 'COMMIT' }]);
    return result;
  } catch (error) {
    // After some faults, such as a full disk, SQLite has already rolled back.
    await driver.execute([{ sql: 'ROLLBACK' }]).catch(() => undefined);
    throw error;
  }
}

export async function formatVersion(sql: SqlRunner): Promise<number> {
  const [row] = await sql.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  return row.user_version;
}

async function migrate(driver: SqlDriver): Promise<void> {
  const version = await formatVersion(driver);
  if (version > migrations.length) {
    throw new NewerDatabaseError(version);
  }
  // Android runs a pragma that answers with a row only as a query.
  await driver.query('PRAGMA journal_mode = WAL');
  await driver.query('PRAGMA wal_autocheckpoint = 4096');
  await driver.execute(settings.map(sql => ({ sql })));
  if (version < migrations.length) {
    const steps = [
      ...migrations.slice(version).flat(),
      ...viewDefinitions(),
      `PRAGMA user_version = ${migrations.length}`,
    ];
    await transact(driver, async () => {
      for (const step of steps) {
        await (typeof step === 'string'
          ? driver.execute([{ sql: step }])
          : step(driver));
      }
    });
  }
}

/** Brings the database up to date. If that fails, the driver is closed. */
export async function openDatabase(driver: SqlDriver): Promise<LocalDatabase> {
  try {
    await migrate(driver);
  } catch (error) {
    await driver.close();
    throw error;
  }
  // Reads go to the driver together, so that a screen's queries are answered in one frame.
  const turn = new Semaphore(MOST_READS_AT_ONCE);
  const alone = <Result>(work: () => Promise<Result>): Promise<Result> =>
    turn.runExclusive(work, MOST_READS_AT_ONCE);
  return {
    query: (sql, params) => turn.runExclusive(() => driver.query(sql, params)),
    transaction: work => alone(() => transact(driver, work)),
    close: () => alone(() => driver.close()),
  };
}
