import {
  collectionEntry,
  collections,
  fieldsOf,
  slicesOf,
} from '@waterops/domain';
import type {
  Cell,
  Collection,
  DenseTable,
  DenseTables,
} from '@waterops/domain';
import { insertRows, layoutOf, updateRow } from '../database/rowWrites';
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

function column({ fields, rows }: DenseTable, field: string): Cell[] {
  const position = fields.indexOf(field);
  return rows.map(row => row[position]);
}

function trimToRecent(collection: Collection, added: DenseTable): Statement[] {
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
        new Set(column(added, field)),
      )
    : [];
}

/** Alerts take a row with a rowid above their mark for news, so a refill's rows go below all others. */
async function asOldest(
  tx: Transaction,
  collection: Collection,
  { fields, rows }: DenseTable,
): Promise<DenseTable> {
  const [{ lowest }] = await tx.query<{ lowest: number | null }>(
    `SELECT MIN(rowid) AS lowest FROM ${collection}`,
  );
  const first = Math.min(lowest ?? 1, 1) - rows.length;
  return {
    fields: [...fields, 'rowid'],
    rows: rows.map((row, at) => row.concat(first + at)),
  };
}

/** Many fields are empty in a whole page, and each one that is left out saves a bound value in every row. */
function insertNew(collection: Collection, table: DenseTable): Statement[] {
  const filled = [...fieldsOf(collection), 'rowid'].filter(field => {
    const at = table.fields.indexOf(field);
    return at >= 0 && table.rows.some(row => row[at] !== null);
  });
  const layout = layoutOf(collection, table, filled);
  return filled.length > 0
    ? insertRows(collection, layout, table.rows, 'FAIL')
    : [];
}

/** Stores the rows that are new or newer, and returns them. */
async function storeTable(
  tx: Transaction,
  collection: Collection,
  table: DenseTable,
  source: Source,
): Promise<DenseTable> {
  const { fields, rows } = table;
  const { nature } = collectionEntry(collection);
  const idAt = fields.indexOf('id');
  const versionAt = fields.indexOf('version');
  const layout = layoutOf(collection, table);
  const stored = await queryList<NamedCells>(
    tx,
    `SELECT ${comparedColumns(collection)} FROM ${collection} WHERE id IN ${LIST}`,
    column(table, 'id'),
  );
  const storedById = new Map(stored.map(row => [row.id, row]));
  // A directory's rows have no version, but come only in pages, which arrive in order.
  const leastGain = source !== 'changes' || nature === 'directory' ? 0 : 1;
  const added: DenseTable = { fields, rows: [] };
  const updates = new Map<Cell[], Statement>();
  for (const row of rows) {
    const old = storedById.get(row[idAt]);
    if (!old) {
      added.rows.push(row);
    } else if (
      Number(row[versionAt] ?? 0) - Number(old.version ?? 0) >=
      leastGain
    ) {
      const update = updateRow(collection, layout, row, old);
      if (update) {
        updates.set(row, update);
      }
    }
  }
  await tx.execute([
    ...insertNew(
      collection,
      source === 'refill' ? await asOldest(tx, collection, added) : added,
    ),
    ...updates.values(),
    ...trimToRecent(collection, added),
  ]);
  return { fields, rows: [...added.rows, ...updates.keys()] };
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
      const written = await storeTable(tx, name, slice, source);
      if (written.rows.length > 0) {
        changed.add(name);
        for (const field of collectionEntry(name).subject) {
          subjects.push(column(written, field));
        }
      }
    }
  }
  if (changed.size > 0) {
    tx.publish(tablesChanged([...changed]));
  }
  return subjects.flat() as string[];
}
