import type { Statement } from '../types';

export function fileName(file: number): string {
  return file === 1 ? 'waterops.db' : `waterops-${file}.db`;
}

/** SQLite forgets these when a connection closes. */
export const connectionSettings: readonly Statement[] = [
  { sql: 'PRAGMA synchronous = FULL' },
  { sql: 'PRAGMA foreign_keys = ON' },
];
