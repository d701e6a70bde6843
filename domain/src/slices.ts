import type { Collection } from './collections';
import { columnsOf } from './columns';
import type { Columns } from './columns';
import { readerOf } from './packing/unpack';
import type { DenseTable } from './protocol';
import { inOwnTerms } from './releases/foreignRows';

/**
 * A table's rows in this release's terms, `size` at a time, whether or not they
 * came packed. The work for each slice is done only when it is asked for.
 */
export function* slicesOf(
  collection: Collection,
  { fields, rows, packed }: DenseTable,
  size: number,
): Generator<Columns> {
  for (let start = 0; start < rows.length; start += size) {
    const slice = columnsOf({ fields, rows: rows.slice(start, start + size) });
    yield inOwnTerms(collection, slice);
  }
  const readers = packed?.columns.map(readerOf) ?? [];
  for (let start = 0; packed && start < packed.count; start += size) {
    const end = Math.min(start + size, packed.count);
    const slice = fields.map((field, at) => [field, readers[at](start, end)]);
    yield inOwnTerms(collection, Object.fromEntries(slice));
  }
}
