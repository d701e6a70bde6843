import type { SqlRunner, Statement } from './types';

/** One JSON value that the device keeps about itself. */
export interface MetaEntry<Value> {
  read(db: Pick<SqlRunner, 'query'>): Promise<Value | null>;
  write(value: Value | null): Statement;
}

export function metaEntry<Value>(key: string): MetaEntry<Value> {
  return {
    async read(db) {
      const [row] = await db.query<{ value: string }>(
        'SELECT value FROM meta WHERE key = ?',
        [key],
      );
      return row ? JSON.parse(row.value) : null;
    },
    write: value => ({
      sql: 'INSERT OR REPLACE INTO meta (key, value) VALUES (?, ?)',
      params: [key, JSON.stringify(value)],
    }),
  };
}
