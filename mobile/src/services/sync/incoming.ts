import { collections, isSyncedCommand, limits } from '@waterops/domain';
import type { Cell, Collection, DenseTable, RecordSet } from '@waterops/domain';
import { toDense } from '../database/records';
import { forList, LIST, queryList, replaceRows } from '../database/statements';
import { tablesChanged } from '../state/localApi';
import type { Transaction } from '../state/types';

export type DenseTables = Record<Collection, DenseTable>;

/** The column that names the asset or line whose overlay a row lies under. */
const subjectColumn: Partial<Record<Collection, string>> = {
  assets: 'id',
  waterLines: 'id',
  reports: 'assetId',
};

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

/** Commands and updates never change, so one that is stored is as new as any. */
async function newerRows(
  tx: Transaction,
  collection: Collection,
  table: DenseTable,
): Promise<DenseTable> {
  // These come only in pages, which arrive in order.
  if (collection === 'zones' || collection === 'users') {
    return table;
  }
  const { fields, rows } = table;
  const idAt = fields.indexOf('id');
  const versionAt = fields.indexOf('version');
  const stored = await queryList<{ id: Cell; version: number }>(
    tx,
    `SELECT id, ${versionAt < 0 ? 1 : 'version'} AS version
      FROM ${collection} WHERE id IN ${LIST}`,
    column(table, 'id'),
  );
  if (stored.length === 0) {
    return table;
  }
  const versions = new Map(stored.map(({ id, version }) => [id, version]));
  return {
    fields,
    rows: rows.filter(
      row => Number(row[versionAt] ?? 1) > (versions.get(row[idAt]) ?? 0),
    ),
  };
}

/** Stores those rows that are newer than the device's. Returns the assets and lines that changed. */
export async function storeTables(
  tx: Transaction,
  tables: DenseTables,
): Promise<string[]> {
  const changed: Collection[] = [];
  let subjects: Cell[] = [];
  for (const collection of collections) {
    const table = await newerRows(tx, collection, tables[collection]);
    if (table.rows.length === 0) {
      continue;
    }
    await tx.execute([
      ...replaceRows(collection, collection, table),
      ...(collection === 'commands'
        ? forList(TRIM_HISTORY, new Set(column(table, 'assetId')))
        : []),
    ]);
    changed.push(collection);
    const subject = subjectColumn[collection];
    subjects = subject ? subjects.concat(column(table, subject)) : subjects;
  }
  if (changed.length > 0) {
    tx.publish(tablesChanged(changed));
  }
  return subjects as string[];
}

/** Records from a result or an event, where one may come twice: the last must be the newest. */
export function denseTablesOf(records: RecordSet): DenseTables {
  const kept: RecordSet = {
    ...records,
    zones: [],
    users: [],
    commands: records.commands.filter(isSyncedCommand),
  };
  return Object.fromEntries(
    collections.map(name => [name, toDense(name, kept[name])]),
  ) as DenseTables;
}
