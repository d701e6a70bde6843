import { fieldsOf, fromDense } from '@waterops/domain';
import type { Collection, RecordOf } from '@waterops/domain';
import type { Kysely, SelectQueryBuilder } from 'kysely';
import type { Reader } from './types';

/** Kysely cannot follow a table chosen at run time, so such queries see only this much. */
type AnyCollection = Record<string, Record<string, unknown>>;

export type CollectionQuery<Row = object> = SelectQueryBuilder<
  AnyCollection,
  string,
  Row
>;

export function fromCollection(
  { db }: Reader,
  collection: Collection,
): CollectionQuery {
  return (db as unknown as Kysely<AnyCollection>).selectFrom(
    collection as string,
  );
}

/** Selects the fields that every device may see, and none of the server's own columns. */
export function selectFields(
  query: CollectionQuery,
  collection: Collection,
): CollectionQuery {
  return query.select<string>(fieldsOf(collection));
}

export async function recordsOf<C extends Collection>(
  reader: Reader,
  collection: C,
  query: CollectionQuery,
): Promise<RecordOf<C>[]> {
  const rows = await reader.selectCells(selectFields(query, collection));
  return fromDense(collection, rows);
}

export function readRecords<C extends Collection>(
  reader: Reader,
  collection: C,
  narrow: (query: CollectionQuery) => CollectionQuery = query => query,
): Promise<RecordOf<C>[]> {
  return recordsOf(
    reader,
    collection,
    narrow(fromCollection(reader, collection)),
  );
}

/** The records whose `column` holds one of `values`. */
export async function findRecords<C extends Collection>(
  reader: Reader,
  collection: C,
  column: keyof RecordOf<C> & string,
  values: Iterable<string>,
): Promise<RecordOf<C>[]> {
  const wanted = [...values];
  return wanted.length === 0
    ? []
    : readRecords(reader, collection, query =>
        query.where(reader.isAnyOf(column, wanted)),
      );
}
