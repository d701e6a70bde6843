import { guardFormulas } from '@waterops/domain';
import { unparse } from 'papaparse';
import type { Column } from './columns';

/** Without it Excel reads the file in the system's old encoding, which garbles Arabic. */
const BYTE_ORDER_MARK = '\ufeff';

function lines(rows: unknown[][]): string {
  const guarded = rows.map(row =>
    row.map(cell => (typeof cell === 'string' ? guardFormulas(cell) : cell)),
  );
  return rows.length > 0 ? `${unparse(guarded)}\r\n` : '';
}

export function csvHeading<Row>(columns: readonly Column<Row>[]): string {
  return BYTE_ORDER_MARK + lines([columns.map(column => column.title)]);
}

export function csvRows<Row>(
  columns: readonly Column<Row>[],
  rows: readonly Row[],
): string {
  return lines(rows.map(row => columns.map(column => column.text(row))));
}
