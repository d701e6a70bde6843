import { fieldsOf, fromStored, writtenCollections } from '@waterops/domain';
import type { Cell, Collection, RecordOf, Stored } from '@waterops/domain';
import { overlayOf } from './tables';
import type { SqlRunner } from './types';

/** Whether a row on screen rests on work that the server has not answered for. */
export type Unsent = 'pending' | 'failed' | null;

/** A record with the user's unsent work laid over it. `version` is still the server's. */
export type Shown<T> = T & { unsent: Unsent };

type Reader = Pick<SqlRunner, 'query'>;

/** The server's rows alone. `clause` follows the table's name: `WHERE … ORDER BY …`. */
export async function readStored<C extends Collection>(
  db: Reader,
  collection: C,
  clause = '',
  params: readonly Cell[] = [],
): Promise<RecordOf<C>[]> {
  const rows = await db.query<Stored<RecordOf<C>>>(
    `SELECT ${fieldsOf(collection)} FROM ${collection} ${clause}`,
    params,
  );
  return rows.map(row => fromStored(collection, row));
}

/** What the screens show. Zones and users have no unsent work. */
export async function readShown<C extends Collection>(
  db: Reader,
  collection: C,
  clause = '',
  params: readonly Cell[] = [],
): Promise<Shown<RecordOf<C>>[]> {
  const overlaid = writtenCollections.find(name => name === collection);
  const source = overlaid
    ? `unsent FROM ${overlayOf(overlaid).view}`
    : `NULL AS unsent FROM ${collection}`;
  const rows = await db.query<Stored<RecordOf<C>>>(
    `SELECT ${fieldsOf(collection)}, ${source} ${clause}`,
    params,
  );
  return rows.map(row => fromStored(collection, row) as Shown<RecordOf<C>>);
}
