import {
  collectionEntry,
  collections,
  rowsAt,
  slicesOf,
} from '@waterops/domain';
import type { Cell, Collection, Columns, DenseTables } from '@waterops/domain';
import { insertRows, updateRows, withDerived } from '../database/rowWrites';
import type { NamedCells } from '../database/rowWrites';
import {
  forList,
  LIST,
  MAX_VARIABLES,
  queryList,
} from '../database/statements';
import type { Statement } from '../database/types';
import { tablesChanged } from '../state/localApi';
import type { Transaction } from '../state/types';

/** Changes replace only older rows. The other two also replace those that they repeat. */
type Source = 'changes' | 'firstSync' | 'refill';

const FEW_ROWS = 100;

/**
 * What is read of a stored row. An update leaves out the columns that it finds unchanged,
 * so reading the assets' indexed ones stores changes of status a fifth faster.
 */
function comparedColumns(collection: Collection): string {
  if (collection === 'assets') {
    return 'id, version, type, code, band, cell';
  }
  return collectionEntry(collection).nature === 'versioned'
    ? 'id, version'
    : 'id';
}

/** The rows that the device has under these ids. */
async function storedAmong(
  tx: Transaction,
  collection: Collection,
  ids: readonly Cell[],
): Promise<Map<Cell, NamedCells>> {
  // An import numbers its records in order, so one look rules out a whole slice of new ones.
  // A zone's id can be any text, which SQLite may sort in another way.
  if (ids.length > FEW_ROWS && collection !== 'zones') {
    const inOrder = [...ids].sort();
    const between = await tx.query(
      `SELECT 1 FROM ${collection} WHERE id BETWEEN ? AND ? LIMIT 1`,
      [inOrder[0], inOrder[ids.length - 1]],
    );
    if (between.length === 0) {
      return new Map();
    }
  }
  const stored = await queryList<NamedCells>(
    tx,
    `SELECT ${comparedColumns(collection)} FROM ${collection} WHERE id IN ${LIST}`,
    ids,
  );
  return new Map(stored.map(row => [row.id, row]));
}

function trimToRecent(collection: Collection, added: Columns): Statement[] {
  const { recent, subject } = collectionEntry(collection);
  const [field] = subject;
  return recent
    ? forList(
        `DELETE FROM ${collection} WHERE ${field} IN (
          SELECT ${field} FROM ${collection} WHERE ${field} IN ${LIST}
          GROUP BY ${field} HAVING COUNT(*) > ${recent.count})
        AND id NOT IN (
          SELECT id FROM ${collection} AS recent
          WHERE recent.${field} = ${collection}.${field}
          ORDER BY ${recent.by} DESC, id DESC LIMIT ${recent.count})`,
        new Set(added[field]),
      )
    : [];
}

/** Alerts take a row with a rowid above their mark for news, so a refill's rows go below all others. */
async function asOldest(
  tx: Transaction,
  collection: Collection,
  rows: Columns,
): Promise<Columns> {
  const [{ lowest }] = await tx.query<{ lowest: number | null }>(
    `SELECT MIN(rowid) AS lowest FROM ${collection}`,
  );
  const first = Math.min(lowest ?? 1, 1) - rows.id.length;
  return { ...rows, rowid: rows.id.map((_, at) => first + at) };
}

/** Stores the rows that are new or newer, and returns their places. */
async function storeSlice(
  tx: Transaction,
  collection: Collection,
  slice: Columns,
  source: Source,
): Promise<number[]> {
  const stored = await storedAmong(tx, collection, slice.id);
  // A directory's rows have no version, but come only in pages, which arrive in order.
  const leastGain =
    source !== 'changes' || collectionEntry(collection).nature === 'directory'
      ? 0
      : 1;
  const added: number[] = [];
  const revised: number[] = [];
  const replaced: NamedCells[] = [];
  slice.id.forEach((id, at) => {
    const old = stored.get(id);
    if (!old) {
      added.push(at);
    } else if (
      Number(slice.version?.[at] ?? 0) - Number(old.version ?? 0) >=
      leastGain
    ) {
      revised.push(at);
      replaced.push(old);
    }
  });
  const toWrite = (places: number[]): Columns =>
    withDerived(collection, rowsAt(slice, places));
  const statements: Statement[][] = [];
  if (revised.length > 0) {
    statements.push(updateRows(collection, toWrite(revised), replaced));
  }
  if (added.length > 0) {
    const rows = toWrite(added);
    const placed =
      source === 'refill' ? await asOldest(tx, collection, rows) : rows;
    statements.push(
      insertRows(collection, placed, 'FAIL'),
      trimToRecent(collection, rows),
    );
  }
  if (statements.length > 0) {
    await tx.execute(statements.flat());
  }
  return added.concat(revised);
}

/** Returns the subjects of the rows that changed. */
export async function storeTables(
  tx: Transaction,
  tables: DenseTables,
  source: Source = 'changes',
): Promise<string[]> {
  const changed = new Set<Collection>();
  const subjects: Cell[][] = [];
  for (const name of collections) {
    // A slice at a time, so that the screen gets its turn while SQLite stores each.
    for (const slice of slicesOf(name, tables[name], MAX_VARIABLES)) {
      const written = await storeSlice(tx, name, slice, source);
      if (written.length > 0) {
        changed.add(name);
        for (const field of collectionEntry(name).subject) {
          subjects.push(written.map(at => slice[field][at]));
        }
      }
    }
  }
  if (changed.size > 0) {
    tx.publish(tablesChanged([...changed]));
  }
  return subjects.flat() as string[];
}
