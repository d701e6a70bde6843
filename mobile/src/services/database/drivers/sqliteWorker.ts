import loadSqlite, {
  type Database,
  type PreparedStatement,
  type SAHPoolUtil,
  type Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';
import type { Cell } from '@waterops/domain';
import { expose } from 'comlink';
import type { Statement } from '../types';
import { bindCells } from './bindCells';
import { connectionSettings, DATABASE_NAME } from './connection';
import { holdLock } from './holdLock';

const PREPARED_LIMIT = 200;
const OPEN_ATTEMPTS = 20;
const OPEN_RETRY_MS = 250;

const poolOptions = {
  name: 'waterops',
  // Without this, a failed open deletes the database.
  preserveOnInitFailure: true,
  forceReinitIfPreviouslyFailed: true,
};

let sqlite: Sqlite3Static;
let database: Database;
const prepared = new Map<string, PreparedStatement>();

/** The browser may free a dead worker's files a moment after its lock. */
async function openFiles(): Promise<SAHPoolUtil> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await sqlite.installOpfsSAHPoolVfs(poolOptions);
    } catch (error) {
      if (attempt === OPEN_ATTEMPTS) {
        throw error;
      }
      await new Promise(resume => setTimeout(resume, OPEN_RETRY_MS));
    }
  }
}

function prepare(sql: string): PreparedStatement {
  let statement = prepared.get(sql);
  if (!statement) {
    if (prepared.size === PREPARED_LIMIT) {
      prepared.forEach(old => old.finalize());
      prepared.clear();
    }
    statement = database.prepare(sql);
    prepared.set(sql, statement);
  }
  return statement;
}

function query(sql: string, params: readonly Cell[] = []): unknown[] {
  const statement = prepare(sql);
  const rows = [];
  try {
    bindCells(sqlite, statement, params);
    let columns: string[] | undefined;
    while (statement.step()) {
      columns ??= statement.getColumnNames();
      const row: Record<string, unknown> = {};
      columns.forEach((column, index) => (row[column] = statement.get(index)));
      rows.push(row);
    }
    statement.reset();
  } catch (error) {
    // Resetting a statement that failed would throw the same error again.
    prepared.delete(sql);
    statement.finalize();
    throw error;
  }
  return rows;
}

function execute(statements: readonly Statement[]): void {
  statements.forEach(({ sql, params }) => query(sql, params));
}

async function open(): Promise<void> {
  // The last page's worker can outlive that page and its tab lock.
  [sqlite] = await Promise.all([loadSqlite(), holdLock('waterops-files')]);
  const files = await openFiles();
  database = new files.OpfsSAHPoolDb(DATABASE_NAME);
  execute([
    // This comes first: with no shared memory, a file in WAL mode opens no other way.
    { sql: 'PRAGMA locking_mode = EXCLUSIVE' },
    ...connectionSettings,
    { sql: 'PRAGMA journal_mode = WAL' },
  ]);
}

const workerDatabase = { open, query, execute, close: () => database.close() };

export type WorkerDatabase = typeof workerDatabase;

expose(workerDatabase);
