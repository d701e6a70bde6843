import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Cell } from '@waterops/domain';
import Database from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import { MINUTE_MS } from '../clock';
import { columnList, insertSql } from './sqlText';
import type { Tables } from './tables';
import type { Backend, Transaction } from './types';

const LOCK_RETRY_MS = 10;
const LOCK_PATIENCE_MS = 30 * MINUTE_MS;
const KEPT_STATEMENTS = 500;

export function isLocked(error: unknown): boolean {
  return /^SQLITE_BUSY/.test(Object(error).code);
}

/** SQLite's own waiting would block the event loop, and every read with it. */
async function whenUnlocked(step: () => void): Promise<void> {
  for (let waited = 0; ; waited += LOCK_RETRY_MS) {
    try {
      return step();
    } catch (error) {
      if (!isLocked(error) || waited >= LOCK_PATIENCE_MS) {
        throw error;
      }
      await sleep(LOCK_RETRY_MS);
    }
  }
}

function sessionOn(connection: Database.Database): Transaction {
  const statements = new Map<string, Database.Statement<unknown[]>>();
  const prepare = (text: string): Database.Statement<unknown[]> => {
    if (statements.size > KEPT_STATEMENTS) {
      statements.clear();
    }
    const statement = statements.get(text) ?? connection.prepare(text);
    statements.set(text, statement);
    return statement;
  };
  const database = {
    prepare,
    close: () => connection.close(),
    get inTransaction(): boolean {
      return connection.inTransaction;
    },
  };
  return {
    db: new Kysely<Tables>({ dialect: new SqliteDialect({ database }) }),
    isAnyOf: (column, values) =>
      sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify([...values])}))`,
    cellsAsJson: columns =>
      sql`json_group_array(json_array(${sql.raw(columnList(columns))}))`,
    columnAsJson: column => sql`json_group_array(${sql.ref(column)})`,
    async selectCells(query) {
      const compiled = query.compile();
      const statement = prepare(compiled.sql).raw();
      try {
        return statement.all(compiled.parameters) as Cell[][];
      } finally {
        statement.raw(false);
      }
    },
    async insertRows(table, rows, overwrite) {
      if (rows.length === 0) {
        return;
      }
      const columns = Object.keys(rows[0]) as (keyof (typeof rows)[0] &
        string)[];
      const values = `values (${columns.map(() => '?').join(', ')})`;
      const insert = prepare(insertSql(table, columns, values, overwrite));
      for (const row of rows) {
        insert.run(...columns.map(column => row[column]));
      }
    },
  };
}

/** Reads have a connection of their own, so that they never wait for a write. */
export function openSqlite(file: string): Backend {
  if (!existsSync(file)) {
    mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
    closeSync(openSync(file, 'a', 0o600));
  }
  const writing = new Database(file, { timeout: 0 });
  const reading = new Database(file);
  reading.pragma('query_only = on');
  const writer = sessionOn(writing);
  const reader = sessionOn(reading);

  return {
    dialect: 'sqlite',
    reader,
    pollMs: 100,
    configure: () =>
      whenUnlocked(() =>
        writing.exec(`
          pragma journal_mode = wal;
          pragma synchronous = full;
          pragma foreign_keys = on;
          pragma cache_size = -65536;
          pragma wal_autocheckpoint = 8192;
          pragma journal_size_limit = 67108864;
        `),
      ),
    async hasTable({ db }, name) {
      const found =
        await sql`select 1 from sqlite_master where name = ${name}`.execute(db);
      return found.rows.length > 0;
    },
    snapshot: work =>
      reader.db.transaction().execute(db => work({ ...reader, db })),
    async exclusively(work) {
      await whenUnlocked(() => writing.exec('begin immediate'));
      try {
        const result = await work(writer);
        writing.exec('commit');
        return result;
      } finally {
        // A full disk has already rolled back by itself.
        if (writing.inTransaction) {
          writing.exec('rollback');
        }
      }
    },
    async close() {
      reading.close();
      writing.close();
    },
  };
}
