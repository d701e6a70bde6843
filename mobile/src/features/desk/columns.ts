import type { SortOrder } from '@waterops/domain';
import type { ReactNode } from 'react';

export interface Sort<Key extends string> {
  by: Key;
  order: SortOrder;
}

/** One column of a table and of its CSV. */
export interface Column<Row, Key extends string = string> {
  title: string;
  /** What the CSV holds, and the table too unless there is a `cell`. */
  text(row: Row): string | number | null | undefined;
  cell?(row: Row): ReactNode;
  /** Its share of the table's width. Without one the column is only in the CSV. */
  share?: number;
  /** What the first press on its heading sorts by. */
  sort?: Sort<Key>;
}
