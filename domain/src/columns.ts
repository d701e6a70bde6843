import type { Cell } from './codecs';
import type { Position } from './geometry';

/** Stored rows, held by field. Every column is as long as `id`. */
export type Columns = Record<string, Cell[]>;

export function columnsOf(table: {
  fields: readonly string[];
  rows: readonly Cell[][];
}): Columns {
  return Object.fromEntries(
    table.fields.map((field, at) => [field, table.rows.map(row => row[at])]),
  );
}

/** The rows at these places, which must be in order. */
export function rowsAt(columns: Columns, places: readonly number[]): Columns {
  return places.length === columns.id.length
    ? columns
    : Object.fromEntries(
        Object.entries(columns).map(([field, cells]) => [
          field,
          places.map(at => cells[at]),
        ]),
      );
}

/** Reading the text back would cost as much as writing it did. */
const linesByColumn = new WeakMap<readonly Cell[], Position[][]>();

export function pointsColumnOf(lines: Position[][]): Cell[] {
  const column = lines.map(line => JSON.stringify(line));
  linesByColumn.set(column, lines);
  return column;
}

/** The positions of every line in a column of points. */
export function linesIn(column: readonly Cell[]): Position[][] {
  let lines = linesByColumn.get(column);
  if (!lines) {
    lines = JSON.parse(`[${column}]`) as Position[][];
    linesByColumn.set(column, lines);
  }
  return lines;
}
