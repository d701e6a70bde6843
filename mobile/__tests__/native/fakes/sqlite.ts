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

let connection;
let file;

export const sqlite = {
  /** How many batches have crossed to native code. */
  batches: 0,
  isFull: false,
  isOpen: () => connection !== undefined,
  /** Changes the file while the app is closed. */
  alter(sql) {
    const database = new Database(file);
    database.exec(sql);
    file = database.serialize();
    database.close();
  },
  erase() {
    sqlite.isFull = false;
    connection = file = undefined;
  },
};

/** The native half of react-native-sqlite-storage, as patched, on real SQLite. */
export const SQLite = strict('SQLite', {
  open({ dblocation }, success) {
    expect(dblocation).toBe('nosync');
    connection ??= new Database(file);
    // Both phones start with this off.
    connection.pragma('foreign_keys = OFF');
    answer(success, 'Database opened');
  },

  // Android queues the closing for the database's thread, and until then answers `open` with success.
  close(_options, success) {
    setTimeout(() => {
      if (connection.inTransaction) {
        connection.exec('ROLLBACK');
      }
      file = connection.serialize();
      connection.close();
      connection = undefined;
      success('Database closed');
    }, CLOSING_MS);
  },

  backgroundExecuteSqlBatch({ executes }, success, failure) {
    sqlite.batches += 1;
    if (!connection) {
      answer(failure, 'database not open');
      return;
    }
    const results = [];
    for (const statement of overTheBridge(executes)) {
      try {
        results.push({ type: 'success', result: run(connection, statement) });
      } catch ({ message }) {
        results.push({ type: 'error', result: { message } });
        break;
      }
    }
    answer(success, results);
  },
});
