import type { Cell, Collection, Columns } from '@waterops/domain';
import { derivedColumns } from './derivedColumns';
import { MAX_VARIABLES, placeholders } from './statements';
import type { Statement } from './types';

export type NamedCells = Record<string, Cell>;

/** All that a collection's table holds of these rows: their own columns, and the derived ones. */
export function withDerived(collection: Collection, rows: Columns): Columns {
  const derived = derivedColumns[collection];
  if (!derived) {
    return rows;
  }
  const compute = derived.compute as (rows: Columns, at: number) => Cell[];
  const computed = rows.id.map((_, at) => compute(rows, at));
  const all = { ...rows };
  derived.names.forEach((name, at) => {
    all[name] = computed.map(cells => cells[at]);
  });
  return all;
}

/** The cells of the rows from `start` up to `end`, row after row. */
function cellsOf(columns: Cell[][], start: number, end: number): Cell[] {
  const cells: Cell[] = [];
  for (let row = start; row < end; row++) {
    for (let column = 0; column < columns.length; column++) {
      cells.push(columns[column][row]);
    }
  }
  return cells;
}

/**
 * There are only two shapes of statement, full and single, so that a driver
 * prepares each once. `FAIL` spares SQLite a journal for each of them.
 */
export function insertRows(
  table: string,
  rows: Columns,
  onConflict: 'FAIL' | 'REPLACE',
): Statement[] {
  // Many fields are empty in a whole page, and each one that is left out saves a bound value in every row.
  const names = Object.keys(rows).filter(name =>
    rows[name].some(cell => cell !== null),
  );
  if (names.length === 0) {
    return [];
  }
  const columns = names.map(name => rows[name]);
  const fullSize = Math.floor(MAX_VARIABLES / names.length);
  const tuple = placeholders(names.length);
  const single = `INSERT OR ${onConflict} INTO ${table} (${names}) VALUES ${tuple}`;
  const full = single + `,${tuple}`.repeat(fullSize - 1);

  const statements: Statement[] = [];
  for (let next = 0; next < rows.id.length;) {
    const isFull = rows.id.length - next >= fullSize;
    const end = next + (isFull ? fullSize : 1);
    const params = cellsOf(columns, next, end);
    statements.push({ sql: isFull ? full : single, params });
    next = end;
  }
  return statements;
}

/** Leaves out the columns that hold what `stored` does in every row, which spares their indexes. */
export function updateRows(
  table: string,
  rows: Columns,
  stored: readonly NamedCells[],
): Statement[] {
  const names = Object.keys(rows).filter(name =>
    rows[name].some((cell, at) => cell !== stored[at][name]),
  );
  const columns = [...names, 'id'].map(name => rows[name]);
  const sql = `UPDATE ${table} SET ${names.join(' = ?, ')} = ? WHERE id = ?`;
  return rows.id.map((_, at) => ({
    sql,
    params: cellsOf(columns, at, at + 1),
  }));
}
