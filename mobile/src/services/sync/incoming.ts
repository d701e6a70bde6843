import { collections, limits } from '@waterops/domain';
import type {
  Cell,
  Collection,
  DenseTable,
  DenseTables,
} from '@waterops/domain';
import { insertRows, layoutOf, updateRow } from '../database/rowWrites';
import type { NamedCells } from '../database/rowWrites';
import { forList, LIST, queryList } from '../database/statements';
import type { Statement } from '../database/types';
import { tablesChanged } from '../state/localApi';
import type { Transaction } from '../state/types';

/** The column that names the asset or line whose overlay a row lies under. */
const subjectColumn: Partial<Record<Collection, string>> = {
  assets: 'id',
  waterLines: 'id',
  reports: 'assetId',
};

/** What is read of a stored row: its version, and the indexed columns that an update should spare. */
const comparedColumns: Record<Collection, string> = {
  zones: '*',
  users: '*',
  assets: 'id, version, code, band, cell',
  waterLines: 'id, version',
  reports: 'id, version',
  reportUpdates: 'id',
  commands: 'id',
};

/** These have no version, but come only in pages, which arrive in order. Others without one never change. */
const alwaysNewer: Collection[] = ['zones', 'users'];

const TRIM_HISTORY = `DELETE FROM commands WHERE assetId IN (
    SELECT assetId FROM commands WHERE assetId IN ${LIST}
    GROUP BY assetId HAVING COUNT(*) > ${limits.recentCommands})
  AND id NOT IN (
    SELECT id FROM commands AS recent WHERE recent.assetId = commands.assetId
    ORDER BY issuedAt DESC, id DESC LIMIT ${limits.recentCommands})`;

function column({ fields, rows }: DenseTable, field: string): Cell[] {
  const position = fields.indexOf(field);
  return rows.map(row => row[position]);
}

/** Stores the rows that are new or newer, and returns them. */
async function storeTable(
  tx: Transaction,
  collection: Collection,
  table: DenseTable,
): Promise<DenseTable> {
  const { fields, rows } = table;
  const idAt = fields.indexOf('id');
  const versionAt = fields.indexOf('version');
  const layout = layoutOf(collection, table);
  const stored = await queryList<NamedCells>(
    tx,
    `SELECT ${comparedColumns[collection]} FROM ${collection} WHERE id IN ${LIST}`,
    column(table, 'id'),
  );
  const storedById = new Map(stored.map(row => [row.id, row]));
  const added: Cell[][] = [];
  const updates = new Map<Cell[], Statement>();
  for (const row of rows) {
    const old = storedById.get(row[idAt]);
    if (!old) {
      added.push(row);
    } else if (
      alwaysNewer.includes(collection) ||
      Number(row[versionAt]) > Number(old.version)
    ) {
      const update = updateRow(collection, layout, row, old);
      if (update) {
        updates.set(row, update);
      }
    }
  }
  await tx.execute([
    ...insertRows(collection, layout, added, 'FAIL'),
    ...updates.values(),
    ...(collection === 'commands'
      ? forList(
          TRIM_HISTORY,
          new Set(column({ fields, rows: added }, 'assetId')),
        )
      : []),
  ]);
  return { fields, rows: [...added, ...updates.keys()] };
}

/** Returns the assets and lines whose rows, or whose reports, changed. */
export async function storeTables(
  tx: Transaction,
  tables: DenseTables,
): Promise<string[]> {
  const changed: Collection[] = [];
  const subjects: Cell[][] = [];
  for (const name of collections.filter(one => tables[one].rows.length > 0)) {
    const written = await storeTable(tx, name, tables[name]);
    const subject = subjectColumn[name];
    if (written.rows.length > 0) {
      changed.push(name);
      subjects.push(subject ? column(written, subject) : []);
    }
  }
  if (changed.length > 0) {
    tx.publish(tablesChanged(changed));
  }
  return subjects.flat() as string[];
}
