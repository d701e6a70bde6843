import { collectionEntry, collections } from '@waterops/domain';
import type { Collection } from '@waterops/domain';
import { sql } from 'kysely';
import type { Expression } from 'kysely';
import { changedSince } from '../store/counter';
import { fromCollection } from '../store/records';
import type { CollectionQuery } from '../store/records';
import type { Counter, Reader } from '../store/types';
import { openWork } from './openWork';

/** A stretch of the change counter: above `after`, up to and including `through`. */
export interface Span {
  after: number;
  through: number;
  withoutHistory?: boolean;
}

const PAGE_TEXT_BYTES = 2 * 1024 * 1024;
/** So few rows are a small page, however long their text. */
const FEW_ROWS = 16;

export function collectionsChanged(
  counter: Counter,
  after: number,
): Collection[] {
  return collections.filter(name => changedSince(counter, name, after));
}

export function within<Row>(
  query: CollectionQuery<Row>,
  { after, through }: Span,
): CollectionQuery<Row> {
  return query.where('seq', '>', after).where('seq', '<=', through);
}

/** The rows of a collection that sync carries. */
export function syncedRows(
  reader: Reader,
  collection: Collection,
  span: Span,
): CollectionQuery {
  const all = within(fromCollection(reader, collection), span);
  const isOpen = span.withoutHistory && openWork[collection];
  const rows = isOpen ? all.where(isOpen) : all;
  // A literal, because a partial index does not serve a bound value.
  return collectionEntry(collection).recent
    ? rows.where('recent', '=', sql.lit(1))
    : rows;
}

/** Counts rows rather than numbers, since most old numbers have been overwritten. */
async function lastOfRows(
  reader: Reader,
  names: Collection[],
  span: Span,
  rows: number,
): Promise<number> {
  if (span.through - span.after <= rows || names.length === 0) {
    return span.through;
  }
  // Without a limit on each part, PostgreSQL would read every later row for each page.
  const firstRows = (name: Collection): Expression<object> =>
    syncedRows(reader, name, span)
      .select('seq')
      .orderBy('seq')
      .limit(rows + 1);
  const parts = names.map(
    name => sql`select seq from ${firstRows(name)} as part`,
  );
  const edge = await sql<{ seq: number }>`
    ${sql.join(parts, sql` union all `)} order by seq limit 2 offset ${rows - 1}
  `.execute(reader.db);
  const [last, next] = edge.rows;
  return next ? last.seq : span.through;
}

async function textBytes(
  reader: Reader,
  names: Collection[],
  span: Span,
): Promise<number> {
  let total = 0;
  for (const name of names) {
    const sums = collectionEntry(name).longText?.map(column =>
      sql`sum(octet_length(${sql.ref(column)}))`.as(column),
    );
    if (sums) {
      const [bytes] = await reader.selectCells(
        syncedRows(reader, name, span).select(sums),
      );
      bytes.forEach(sum => (total += Number(sum)));
    }
  }
  return total;
}

/** The next page's stretch: at most `rows` rows, and fewer where they are long. */
export async function nextSpan(
  reader: Reader,
  names: Collection[],
  rest: Span,
  rows: number,
): Promise<Span> {
  const span = {
    ...rest,
    through: await lastOfRows(reader, names, rest, rows),
  };
  const fits =
    Math.min(rows, span.through - span.after) <= FEW_ROWS ||
    (await textBytes(reader, names, span)) <= PAGE_TEXT_BYTES;
  return fits ? span : nextSpan(reader, names, rest, Math.ceil(rows / 2));
}
