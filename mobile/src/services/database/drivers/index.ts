import type { Cell } from '@waterops/domain';
import SQLite, {
  type ResultSet,
  type SQLError,
  type SQLiteDatabase,
} from 'react-native-sqlite-storage';
import type { SqlDriver, Statement } from '../types';
import { connectionSettings, fileName } from './connection';

export { DatabaseUnavailableError } from './DatabaseUnavailableError';

/** The part of the library's transaction object that its typings leave out. */
interface Batch {
  addStatement(
    sql: string,
    params: readonly Cell[],
    onResult: (batch: Batch, result: ResultSet) => void,
  ): void;
}

function toError(failure: SQLError): Error {
  return new Error(failure.message);
}

/**
 * Runs the statements in one crossing to native code and gives the last one's
 * result. The library's `sqlBatch` would wrap them in a transaction of its
 * own. Its `executeSql` crosses once a statement, and never answers if the
 * crossing fails. `readTransaction` does neither, and `addStatement` takes writes.
 */
function runBatch(
  database: SQLiteDatabase,
  statements: readonly Statement[],
): Promise<ResultSet | undefined> {
  return new Promise((resolve, reject) => {
    let last: ResultSet | undefined;
    const keep = (_batch: Batch, result: ResultSet): void => {
      last = result;
    };
    database.readTransaction(
      batch => {
        for (const { sql, params = [] } of statements) {
          (batch as unknown as Batch).addStatement(sql, params, keep);
        }
      },
      failure => reject(toError(failure)),
      () => resolve(last),
    );
  });
}

// The library's promise mode resolves early and swallows errors, so its callbacks are wrapped.
export async function openDriver(file = 1): Promise<SqlDriver> {
  const database = await new Promise<SQLiteDatabase>((resolve, reject) => {
    SQLite.openDatabase(
      // On iOS this location stays out of iCloud backups.
      { name: fileName(file), location: 'default' },
      resolve,
      failure => reject(toError(failure)),
    );
  });

  const driver: SqlDriver = {
    async query<Row>(sql: string, params?: readonly Cell[]): Promise<Row[]> {
      const result = await runBatch(database, [{ sql, params }]);
      return result?.rows.raw() ?? [];
    },
    async execute(statements) {
      await runBatch(database, statements);
    },
    close: () =>
      new Promise((resolve, reject) =>
        database.close(
          () => resolve(),
          () => reject(new Error('The database did not close.')),
        ),
      ),
  };
  try {
    await driver.execute(connectionSettings);
  } catch (error) {
    await driver.close();
    throw error;
  }
  return driver;
}
