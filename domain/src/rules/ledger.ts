import { byCollection } from '../collections';
import type {
  Collection,
  RecordOf,
  RecordSet,
  WrittenCollection,
} from '../collections';
import type { Moment } from './timeOrder';

/** The change that a field's present value came from. */
export interface Stamp extends Moment {
  origin: string;
  userId: string;
  version: number;
}

export type FieldStamps = Record<string, Stamp | undefined>;

/** The rows that one item wrote. */
export type Changes = Partial<Pick<RecordSet, WrittenCollection>>;

/** A way to find rows other than by id. Both databases need an index for it. */
export interface Lookup<C extends Collection = Collection> {
  collection: C;
  field: string;
  /** Narrows them to those whose `field` holds one of these words. */
  only?: { field: string; values: readonly string[] };
  /** A field that holds a time. Rows from before the time that a need gives may go unread. */
  since?: string;
}

type Key = string | null | undefined;
/** A row by its id. With no id, it names nothing. */
export type RowKey<C extends Collection = Collection> = readonly [C, Key];
export type Need = RowKey | readonly [way: Lookup, key: Key, since?: string];

type Rows = { [C in Collection]: Map<string, RecordOf<C>> };
type AnyRow = Record<string, unknown> & { id: string };
type Index = Map<unknown, Set<string>>;

/**
 * The few rows that a run of items can read or change, by id. The server and the
 * device each load one from their own database, then run the same rules on it.
 */
export interface Ledger extends Rows {
  /** By record id. The server stores them; a device can only infer a few. */
  stamps: Record<Collection, Map<string, FieldStamps>>;
  indexes: Map<Lookup, Index>;
}

export function emptyLedger(): Ledger {
  return {
    ...byCollection(() => new Map()),
    stamps: byCollection(() => new Map()),
    indexes: new Map(),
  };
}

function rowsOf(ledger: Ledger, collection: Collection): Map<string, AnyRow> {
  return ledger[collection];
}

function addToIndex(index: Index, { field }: Lookup, row: AnyRow): void {
  index.set(row[field], (index.get(row[field]) ?? new Set()).add(row.id));
}

export function enterRow(
  ledger: Ledger,
  collection: Collection,
  row: AnyRow,
): void {
  rowsOf(ledger, collection).set(row.id, row);
  ledger.indexes.forEach((index, lookup) => {
    if (lookup.collection === collection) {
      addToIndex(index, lookup, row);
    }
  });
}

export function enterChanges(ledger: Ledger, changes: Changes): Changes {
  for (const collection of Object.keys(changes) as WrittenCollection[]) {
    changes[collection]?.forEach(row => enterRow(ledger, collection, row));
  }
  return changes;
}

export function findRow<C extends Collection>(
  ledger: Ledger,
  [collection, id]: RowKey<C>,
): RecordOf<C> | undefined {
  const rows: Rows[C] = ledger[collection];
  return id ? rows.get(id) : undefined;
}

/** The rows that a lookup finds now, with what earlier items in the run have changed. */
export function findRows<C extends Collection>(
  ledger: Ledger,
  lookup: Lookup<C>,
  key: Key,
): RecordOf<C>[] {
  const { field, only } = lookup;
  const rows = rowsOf(ledger, lookup.collection);
  const index: Index = ledger.indexes.get(lookup) ?? new Map();
  if (!ledger.indexes.has(lookup)) {
    rows.forEach(row => addToIndex(index, lookup, row));
    ledger.indexes.set(lookup, index);
  }
  // The index only grows, so it also lists rows that no longer match.
  return [...((key && index.get(key)) || [])]
    .flatMap(id => rows.get(id) ?? [])
    .filter(
      row =>
        row[field] === key &&
        (!only || only.values.includes(String(row[only.field]))),
    ) as RecordOf<C>[];
}
