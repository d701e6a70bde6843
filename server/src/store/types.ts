import type { Cell, Collection } from '@waterops/domain';
import type {
  Compilable,
  Expression,
  Kysely,
  RawBuilder,
  SqlBool,
} from 'kysely';
import type { CounterRow, Tables } from './tables';

export type Dialect = 'sqlite' | 'postgres';
export type StoreLocation = { file: string } | { url: string };

/** A connection, with the few operations that each database spells its own way. */
export interface Reader {
  db: Kysely<Tables>;
  /** `column IN (...)` for any number of values, always as the same statement. */
  isAnyOf(column: string, values: Iterable<string>): Expression<SqlBool>;
  /** The query's rows as arrays, in the order of its columns. */
  selectCells(query: Compilable<object>): Promise<Cell[][]>;
  /** An aggregate: the JSON text of all rows, each an array of these columns. */
  cellsAsJson(columns: readonly string[]): RawBuilder<string>;
  /** An aggregate: the JSON text of one column's cells. */
  columnAsJson(column: string): RawBuilder<string>;
}

export interface Transaction extends Reader {
  /** Where a row's id exists already, its `overwrite` columns are replaced. */
  insertRows<T extends keyof Tables>(
    table: T,
    rows: readonly Tables[T][],
    overwrite?: readonly string[],
  ): Promise<void>;
}

/** What a change can be about. Running servers watch `signIns` for ones that ended. */
export type Topic = Collection | 'signIns' | 'accountEvents';

export interface Counter extends Omit<CounterRow, 'latest'> {
  latest: Partial<Record<Topic, number>>;
}

export interface Writer extends Transaction {
  /** As it stands within the transaction. Changes to it are stored with the commit. */
  counter: Counter;
  /** Raises the change counter, which is stored when the transaction commits. */
  nextSeq(topic: Topic): number;
}

/** One kind of database. */
export interface Backend {
  dialect: Dialect;
  reader: Reader;
  /** How often to look for other processes' writes. */
  pollMs: number;
  /** Settings that alter the database, held back until its version is known. */
  configure?(): Promise<void>;
  hasTable(reader: Reader, name: keyof Tables): Promise<boolean>;
  snapshot<T>(work: (reader: Reader) => Promise<T>): Promise<T>;
  /** Runs with every other writer, in any process, shut out. */
  exclusively<T>(work: (transaction: Transaction) => Promise<T>): Promise<T>;
  /** Hears of other processes' writes sooner than a poll. Returns a way to stop. */
  listen?(onChange: () => void): () => Promise<void>;
  close(): Promise<void>;
}

export interface Store extends Reader {
  location: StoreLocation;
  /** Several reads that see one moment. */
  read<T>(work: (reader: Reader) => Promise<T>): Promise<T>;
  /** All or nothing, and on disk when it resolves. Waits its turn behind other writers. */
  write<T>(work: (writer: Writer) => Promise<T>): Promise<T>;
  /** Why writes cannot be stored, if that is known. */
  storageFault(): Promise<string | undefined>;
  /** Calls back whenever any process may have written. Returns a way to stop. */
  watch(onChange: () => void): () => Promise<void>;
  close(): Promise<void>;
}
