import { readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import {
  checkSuitsOldestSqlite,
  checkVariableCount,
  keepsTypesOnAndroid,
} from '../../drivers/oldestSqlite';
import { platform, strict } from './nativeModule';

/** Follows SQLitePlugin.java. */
function bindAsAndroid(sql, params) {
  checkSuitsOldestSqlite(sql);
  checkVariableCount(params);
  return keepsTypesOnAndroid(sql)
    ? params.map(value => (Number.isInteger(value) ? BigInt(value) : value))
    : params.map(value => String(value ?? ''));
}

function run(database, { sql, params }) {
  if (sqlite.isFull && /^\s*INSERT/.test(sql)) {
    throw new Error('database or disk is full');
  }
  const isAndroid = platform() === 'android';
  // SQLite.m binds every number as a double, as better-sqlite3 does.
  const bound = isAndroid ? bindAsAndroid(sql, params) : params;
  const statement = database.prepare(sql);
  if (!statement.reader) {
    return { rowsAffected: statement.run(bound).changes };
  }
  const rows = statement.all(bound);
  return isAndroid && rows.length === 0 ? {} : { rows };
}

const overTheBridge = value => JSON.parse(JSON.stringify(value));
const answer = (callback, value) =>
  setImmediate(() => callback(overTheBridge(value)));

const CLOSING_MS = 50;
const PAGE_BYTES = 4096;

/** Android deletes a damaged file unless the library opens it with a handler of its own. */
const androidKeepsDamagedFiles =
  /SQLiteDatabase\.openDatabase\(.*openFlags,/.test(
    readFileSync(
      require.resolve('react-native-sqlite-storage/platforms/android/src/main/java/org/pgsqlite/SQLitePlugin.java'),
      'utf8',
    ),
  );

const connections = new Map();
const files = new Map();

/** Changes the first file while the app is closed. */
function rewrite(change) {
  const database = new Database(files.get('waterops.db'));
  files.set('waterops.db', change(database));
  database.close();
}

export const sqlite = {
  /** How many batches have crossed to native code. */
  batches: 0,
  isFull: false,
  isOpen: () => connections.size > 0,
  fileNames: () => [...files.keys()],
  alter: sql => rewrite(database => database.exec(sql).serialize()),
  /** Overwrites the page from which all of a table's rows are reached. */
  damage: table =>
    rewrite(database => {
      const rootOf = 'SELECT rootpage FROM sqlite_master WHERE name = ?';
      const end =
        (database.prepare(rootOf).pluck().get(table) ?? 1) * PAGE_BYTES;
      return database.serialize().fill(0xee, end - PAGE_BYTES, end);
    }),
  erase() {
    sqlite.isFull = false;
    connections.clear();
    files.clear();
  },
};

function meetFault(name, { code = '' }) {
  const isDamage = /CORRUPT|NOTADB/.test(code);
  if (isDamage && platform() === 'android' && !androidKeepsDamagedFiles) {
    files.delete(name);
  }
}

/** The native half of react-native-sqlite-storage, as patched, on real SQLite. */
export const SQLite = strict('SQLite', {
  open({ name, dblocation }, success, failure) {
    expect(dblocation).toBe('nosync');
    const connection = connections.get(name) ?? new Database(files.get(name));
    try {
      // Both phones read the schema on opening, and start with foreign keys off.
      connection.exec('SELECT 1 FROM sqlite_master; PRAGMA foreign_keys = OFF');
    } catch (error) {
      meetFault(name, error);
      answer(failure, `Can't open database. ${error.message}`);
      return;
    }
    connections.set(name, connection);
    files.set(name, files.get(name));
    answer(success, 'Database opened');
  },

  // Android queues the closing for the database's thread, and until then answers `open` with success.
  close({ path }, success) {
    setTimeout(() => {
      const connection = connections.get(path);
      if (connection.inTransaction) {
        connection.exec('ROLLBACK');
      }
      if (files.has(path)) {
        files.set(path, connection.serialize());
      }
      connection.close();
      connections.delete(path);
      success('Database closed');
    }, CLOSING_MS);
  },

  backgroundExecuteSqlBatch({ dbargs, executes }, success, failure) {
    const connection = connections.get(dbargs.dbname);
    sqlite.batches += 1;
    if (!connection) {
      answer(failure, 'database not open');
      return;
    }
    const results = [];
    for (const statement of overTheBridge(executes)) {
      try {
        results.push({ type: 'success', result: run(connection, statement) });
      } catch (error) {
        meetFault(dbargs.dbname, error);
        results.push({ type: 'error', result: { message: error.message } });
        break;
      }
    }
    answer(success, results);
  },
});
