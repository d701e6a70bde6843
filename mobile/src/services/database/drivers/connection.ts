import type { Statement } from '../types';

export const DATABASE_NAME = 'waterops.db';

/** SQLite forgets these when a connection closes. */
export const connectionSettings: readonly Statement[] = [
  { sql: 'PRAGMA synchronous = FULL' },
  { sql: 'PRAGMA foreign_keys = ON' },
];
