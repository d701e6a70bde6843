import type { Cell } from '@waterops/domain';

export interface Statement {
  sql: string;
  params?: readonly Cell[];
}

/**
 * SQL here must suit SQLite 3.9, the oldest that a supported Android ships,
 * and bind at most 999 values to a statement.
 */
export interface SqlRunner {
  query<Row>(sql: string, params?: readonly Cell[]): Promise<Row[]>;
  /** Runs the statements in order, and rejects if any of them fails. */
  execute(statements: readonly Statement[]): Promise<void>;
}

/** One platform's open connection. It knows nothing of transactions. */
export interface SqlDriver extends SqlRunner {
  close(): Promise<void>;
}

/** The migrated database. A query never sees a transaction that is under way. */
export interface LocalDatabase {
  query: SqlRunner['query'];
  transaction<Result>(
    work: (sql: SqlRunner) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}
