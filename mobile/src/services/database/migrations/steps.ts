import type { Cell } from '@waterops/domain';
import type { SqlRunner } from '../types';

/** A statement, or code for what SQL alone cannot do. */
export type Step = string | ((sql: SqlRunner) => Promise<void>);

export function addColumns(tables: string[], columns: string[]): string[] {
  return tables.flatMap(table =>
    columns.map(column => `ALTER TABLE ${table} ADD COLUMN ${column}`),
  );
}

const ROWS_AT_ONCE = 2_000;

/** Fills `columns` in every row, from the columns that `sources` lists. */
export function deriveColumns<Row>(
  tables: string[],
  columns: string[],
  sources: string,
  derive: (row: Row) => Cell[],
): Step[] {
  return tables.map(table => async sql => {
    for (let after: number | undefined = 0; after !== undefined;) {
      const rows: (Row & { position: number })[] = await sql.query(
        `SELECT rowid AS position, ${sources} FROM ${table}
         WHERE rowid > ${after} ORDER BY rowid LIMIT ${ROWS_AT_ONCE}`,
      );
      await sql.execute(
        rows.map(row => ({
          sql: `UPDATE ${table} SET ${columns.join(' = ?, ')} = ? WHERE rowid = ?`,
          params: [...derive(row), row.position],
        })),
      );
      after = rows.at(-1)?.position;
    }
  });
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
