import type { SqlRunner } from '../types';

/** A statement, or code for what SQL alone cannot do. */
export type Step = string | ((sql: SqlRunner) => Promise<void>);

export function addColumns(tables: string[], columns: string[]): string[] {
  return tables.flatMap(table =>
    columns.map(column => `ALTER TABLE ${table} ADD COLUMN ${column}`),
  );
}

export const ID = 'id TEXT NOT NULL PRIMARY KEY';

/** A table for the server's rows, and its twin for unsent work. `name` is capitalised. */
export function tableWithTwin(name: string, columns: string): string[] {
  return [
    `CREATE TABLE ${name[0].toLowerCase()}${name.slice(1)} (${ID}, ${columns})`,
    `CREATE TABLE pending${name} (${ID}, ${columns},
      unsent TEXT NOT NULL, subjectId TEXT NOT NULL)`,
    `CREATE INDEX pending${name}BySubject ON pending${name} (subjectId)`,
  ];
}
