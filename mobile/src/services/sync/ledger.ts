import { loadLedger } from '@waterops/domain';
import type { Item, Ledger, RowSource, Stamp } from '@waterops/domain';
import { readShown, readStored } from '../database/records';
import { forList, LIST } from '../database/statements';
import type { SqlRunner } from '../database/types';

function rowSource(sql: SqlRunner, read: typeof readStored): RowSource {
  return async ({ collection, field, only, since }, keys, _ledger, time) => {
    // The plus keeps SQLite from preferring an index on the words to the one on the keys.
    const among = only
      ? `+${only.field} IN ('${only.values.join("','")}') AND`
      : '';
    const recent = since ? `${since} >= ? AND` : '';
    const clause = `WHERE ${among} ${recent} ${field} IN ${LIST}`;
    const parts = [];
    for (const part of forList(clause, keys, since ? [time] : [])) {
      parts.push(await read(sql, collection, part.sql, part.params));
    }
    return parts.flat();
  };
}

function inferredStamp(
  at: string | null,
  userId: string | null,
  version: number,
): Stamp | undefined {
  const origin = userId ?? '';
  return at ? { itemId: '', origin, userId: origin, at, version } : undefined;
}

/**
 * Sync carries no stamps, but it tells when each status and condition was set. That
 * is enough to show a colleague's later change in place of the user's unsent one.
 */
async function inferStamps(sql: SqlRunner, ledger: Ledger): Promise<void> {
  for (const asset of ledger.assets.values()) {
    ledger.stamps.assets.set(asset.id, {
      status: inferredStamp(asset.statusAt, asset.statusBy, asset.version),
      condition: inferredStamp(asset.checkedAt, null, asset.version),
    });
  }
  const clause = `WHERE statusChange IS NOT NULL AND reportId IN ${LIST} ORDER BY createdAt`;
  for (const part of forList(clause, ledger.reports.keys())) {
    const updates = await readStored(
      sql,
      'reportUpdates',
      part.sql,
      part.params,
    );
    for (const { reportId, createdAt, authorId } of updates) {
      const version = ledger.reports.get(reportId)?.version ?? 0;
      const status = inferredStamp(createdAt, authorId, version);
      ledger.stamps.reports.set(reportId, { status });
    }
  }
}

/** The rows that the rules need for these items, as the screens show them. */
export function shownLedger(
  sql: SqlRunner,
  items: readonly Item[],
): Promise<Ledger> {
  return loadLedger(rowSource(sql, readShown), items);
}

/** The same rows as the server last gave them. */
export async function storedLedger(
  sql: SqlRunner,
  items: readonly Item[],
): Promise<Ledger> {
  const ledger = await loadLedger(rowSource(sql, readStored), items);
  await inferStamps(sql, ledger);
  return ledger;
}
