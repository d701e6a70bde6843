import Database from 'better-sqlite3';
import {
  checkSuitsOldestSqlite,
  checkVariableCount,
  keepsTypesOnAndroid,
} from './oldestSqlite';

function asAndroidText(value) {
  if (value === null) {
    throw new Error('Android binds null as "" here. Write IS NULL instead.');
  }
  return String(value);
}

function checkCell(value) {
  if (value !== null && !['string', 'number'].includes(typeof value)) {
    throw new Error(`A ${typeof value} cannot be bound.`);
  }
}

/**
 * The driver for tests, as unforgiving as both phones together: it refuses SQL
 * that the oldest Android lacks, binds a read's values as text like Android,
 * and a write's numbers as doubles like iOS.
 */
export function openNodeDriver(file = ':memory:') {
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = OFF');
  const prepared = new Map();

  function run(sql, params = []) {
    if (!prepared.has(sql)) {
      checkSuitsOldestSqlite(sql);
      prepared.set(sql, database.prepare(sql));
    }
    checkVariableCount(params);
    params.forEach(checkCell);
    const statement = prepared.get(sql);
    const bound = keepsTypesOnAndroid(sql) ? params : params.map(asAndroidText);
    if (statement.reader) {
      // Rows made by native code belong to another realm than Jest's.
      return Array.from(statement.all(bound), row => ({ ...row }));
    }
    statement.run(bound);
    return [];
  }

  function query(sql, params) {
    try {
      return run(sql, params);
    } catch (error) {
      // Jest does not take native code's errors for errors.
      throw new Error(`${error.message}\n${sql}`);
    }
  }

  return {
    query: async (sql, params = undefined) => query(sql, params),
    async execute(statements) {
      statements.forEach(({ sql, params }) => query(sql, params));
    },
    /** Its bytes, which can stand for `file` to open a copy. */
    image: () => database.serialize(),
    async close() {
      database.close();
    },
  };
}
