import type { Cell, Codec } from './codecs';
import { byCollection, collectionEntry, fieldsOf } from './collections';
import type { Collection, RecordOf, RecordSet } from './collections';
import type { DenseTable, DenseTables } from './protocol';

/**
 * A record as both databases and the dense sync page hold it, so that a first
 * sync converts nothing: booleans are 0 or 1, and lists and objects JSON text.
 */
export type Stored<T> = {
  [F in keyof T]: T[F] extends Cell
    ? T[F]
    : T[F] extends boolean
      ? number
      : F extends 'points' | 'zoneIds'
        ? string
        : string | null;
};

function convert(
  collection: Collection,
  source: object,
  direction: keyof Codec,
): unknown {
  // V8 is slow to add a column to a copy that was made by spreading.
  const converted = Object.assign({}, source) as Record<string, unknown>;
  const { codecs } = collectionEntry(collection);
  for (const field in codecs) {
    converted[field] = codecs[field][direction](converted[field] as Cell);
  }
  return converted;
}

export function toStored<C extends Collection>(
  collection: C,
  record: RecordOf<C>,
): Stored<RecordOf<C>> {
  return convert(collection, record, 'encode') as Stored<RecordOf<C>>;
}

/** Other columns of the row pass through: select only what may be seen. */
export function fromStored<C extends Collection>(
  collection: C,
  row: Stored<RecordOf<C>>,
): RecordOf<C> {
  return convert(collection, row, 'decode') as RecordOf<C>;
}

function codecsFor(
  collection: Collection,
  fields: readonly string[],
): (Codec | undefined)[] {
  const { codecs } = collectionEntry(collection);
  return fields.map(field => codecs[field]);
}

export function toDense<C extends Collection>(
  collection: C,
  records: readonly RecordOf<C>[],
  otherFields: readonly string[] = [],
): DenseTable {
  const fields = [...fieldsOf(collection), ...otherFields];
  const codecs = codecsFor(collection, fields);
  const rows = records.map((record: Record<string, unknown>) =>
    codecs.map((codec, at) =>
      codec ? codec.encode(record[fields[at]]) : record[fields[at]],
    ),
  );
  return { fields, rows: rows as Cell[][] };
}

/** Each row begins with the collection's fields, in order. */
export function fromDense<C extends Collection>(
  collection: C,
  rows: readonly Cell[][],
): RecordOf<C>[] {
  const fields = fieldsOf(collection);
  const codecs = codecsFor(collection, fields);
  // Copies of one object share its layout. Built field by field, a wide record becomes a slow hash table.
  const blank = Object.fromEntries<unknown>(fields.map(field => [field, null]));
  return rows.map(row => {
    const record = { ...blank };
    codecs.forEach((codec, at) => {
      record[fields[at]] = codec ? codec.decode(row[at]) : row[at];
    });
    return record as RecordOf<C>;
  });
}

export function reachesDevices(
  collection: Collection,
  record: Record<string, unknown>,
): boolean {
  return collectionEntry(collection).recent?.admits?.(record) ?? true;
}

/** Those of the records that devices keep, in the form that they store. */
export function denseTablesOf(records: RecordSet): DenseTables {
  return byCollection(name =>
    toDense<Collection>(
      name,
      records[name].filter(record => reachesDevices(name, record)),
    ),
  );
}
