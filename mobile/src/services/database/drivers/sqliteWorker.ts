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
import { connectionSettings, fileName } from './connection';
import { holdLock } from './holdLock';

const PREPARED_LIMIT = 200;
const OPEN_ATTEMPTS = 20;
const OPEN_RETRY_MS = 250;
/** The database, its journal and its log. */
const FILES_PER_DATABASE = 3;

const poolOptions = {
  name: 'waterops',
  // Without this, a failed open deletes the database.
  preserveOnInitFailure: true,
  forceReinitIfPreviouslyFailed: true,
};

interface Connection {
  database: Database;
  prepared: Map<string, PreparedStatement>;
}

let sqlite: Sqlite3Static;
let pool: SAHPoolUtil;
const connections = new Map<number, Connection>();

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

function prepare(
  { database, prepared }: Connection,
  sql: string,
): PreparedStatement {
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

function query(
  file: number,
  sql: string,
  params: readonly Cell[] = [],
): unknown[] {
  const connection = connections.get(file)!;
  const statement = prepare(connection, sql);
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
    connection.prepared.delete(sql);
    statement.finalize();
    throw error;
  }
  return rows;
}

function execute(file: number, statements: readonly Statement[]): void {
  statements.forEach(({ sql, params }) => query(file, sql, params));
}

async function start(): Promise<void> {
  // The last page's worker can outlive that page and its tab lock.
  [sqlite] = await Promise.all([loadSqlite(), holdLock('waterops-files')]);
  pool = await openFiles();
}

async function open(file: number): Promise<void> {
  await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE);
  const database = new pool.OpfsSAHPoolDb(fileName(file));
  connections.set(file, { database, prepared: new Map() });
  execute(file, [
    // This comes first: with no shared memory, a file in WAL mode opens no other way.
    { sql: 'PRAGMA locking_mode = EXCLUSIVE' },
    ...connectionSettings,
    { sql: 'PRAGMA journal_mode = WAL' },
  ]);
}

function close(file: number): void {
  connections.get(file)?.database.close();
  connections.delete(file);
}

const workerFiles = { start, open, query, execute, close };

export type WorkerFiles = typeof workerFiles;

expose(workerFiles);
