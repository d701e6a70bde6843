import { fieldsOf } from '@waterops/domain';
import type { Cell, Collection, DenseTable } from '@waterops/domain';
import { derivedColumns } from './derivedColumns';
import { MAX_VARIABLES, placeholders } from './statements';
import { derivedNames } from './tables';
import type { Statement } from './types';

export type NamedCells = Record<string, Cell>;

/** How the rows of a dense table fill a table's columns, the derived ones too. */
export interface RowLayout {
  columns: readonly string[];
  appendCells(row: readonly Cell[], cells: Cell[]): void;
}

/** `columns` are those of the table's fields that are to be written. */
export function layoutOf(
  collection: Collection,
  { fields }: DenseTable,
  columns: readonly string[] = fieldsOf(collection),
): RowLayout {
  const positions = columns.map(field => fields.indexOf(field));
  const derive = derivedColumns[collection]?.compute as
    ((row: NamedCells) => Cell[]) | undefined;
  const named = Object.fromEntries<Cell>(fields.map(field => [field, null]));
  return {
    columns: [...columns, ...derivedNames(collection)],
    appendCells(row, cells) {
      for (let column = 0; column < columns.length; column++) {
        const cell = row[positions[column]];
        named[columns[column]] = cell;
        cells.push(cell);
      }
      if (derive) {
        cells.push(...derive(named));
      }
    },
  };
}

/**
 * There are only two shapes of statement, full and single, so that a driver
 * prepares each once. `FAIL` spares SQLite a journal for each of them.
 */
export function insertRows(
  table: string,
  { columns, appendCells }: RowLayout,
  rows: readonly Cell[][],
  onConflict: 'FAIL' | 'REPLACE',
): Statement[] {
  const fullSize = Math.floor(MAX_VARIABLES / columns.length);
  const tuple = placeholders(columns.length);
  const single = `INSERT OR ${onConflict} INTO ${table} (${columns}) VALUES ${tuple}`;
  const full = single + `,${tuple}`.repeat(fullSize - 1);

  const statements: Statement[] = [];
  for (let next = 0; next < rows.length;) {
    const isFull = rows.length - next >= fullSize;
    const params: Cell[] = [];
    for (const end = next + (isFull ? fullSize : 1); next < end; next++) {
      appendCells(rows[next], params);
    }
    statements.push({ sql: isFull ? full : single, params });
  }
  return statements;
}

/** Sets only the columns that differ, which leaves the others' indexes alone. */
export function updateRow(
  table: string,
  { columns, appendCells }: RowLayout,
  row: readonly Cell[],
  stored: NamedCells,
): Statement | undefined {
  const cells: Cell[] = [];
  appendCells(row, cells);
  const differs = (_: unknown, at: number): boolean =>
    cells[at] !== stored[columns[at]];
  const names = columns.filter(differs);
  return names.length === 0
    ? undefined
    : {
        sql: `UPDATE ${table} SET ${names.join(' = ?, ')} = ? WHERE id = ?`,
        params: [...cells.filter(differs), stored.id],
      };
}
