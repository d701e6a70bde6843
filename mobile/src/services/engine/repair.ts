import { collections } from '@waterops/domain';
import { openDatabase } from '../database';
import { isDamage } from '../database/damage';
import { salvage } from '../database/salvage';
import type { SqlDriver, SqlRunner } from '../database/types';
import { storedSession } from '../state/storedSession';
import { firstPosition } from '../state/syncSlice';
import { rebuildOverlay } from '../sync/overlay';
import { latestSeen, storedPosition } from '../sync/position';

export interface Repair {
  /** Whether the outbox or a photo lay in the damaged part. */
  lostWork: boolean;
  /** Whether the map lacks rows until the next sync. */
  lostRecords: boolean;
}

type Lost = (table: string) => boolean;

async function copyWhatReads(
  openDamaged: () => Promise<SqlDriver>,
  fresh: SqlDriver,
): Promise<Lost> {
  const earlierCopy = await fresh.query(
    "SELECT 1 FROM sqlite_master WHERE name = 'outbox'",
  );
  // The app died in an earlier repair, and what that one lost is no longer known.
  if (earlierCopy.length > 0) {
    return table => table !== 'meta';
  }
  try {
    const damaged = await openDamaged();
    const incomplete = await salvage(damaged, fresh).finally(damaged.close);
    return table => incomplete.includes(table);
  } catch (error) {
    if (!isDamage(error)) {
      throw error;
    }
    return () => true;
  }
}

/** Makes the rows that are left agree with each other. */
async function reconcile(sql: SqlRunner, lost: Lost): Promise<void> {
  await sql.execute([
    // A new item must not take the place in the order of one that is kept.
    { sql: "DELETE FROM sqlite_sequence WHERE name = 'outbox'" },
    {
      sql: `INSERT INTO sqlite_sequence SELECT 'outbox', IFNULL(MAX(seq), 0)
        FROM (SELECT seq FROM outbox UNION ALL SELECT seq FROM keptItems)`,
    },
  ]);
  const position = await storedPosition.read(sql);
  if (position && collections.some(lost)) {
    const seen = latestSeen(position) ?? undefined;
    await sql.execute([storedPosition.write({ ...firstPosition, seen })]);
  }
  const session = await storedSession.read(sql);
  if (lost('meta')) {
    // Signing in writes the device's id and clock again.
    await sql.execute([storedSession.write(null)]);
  } else if (session) {
    await rebuildOverlay({ ...sql, publish() {} }, session.user);
  }
}

/** Fills a new database from a damaged one, and closes both. */
export async function repairDatabase(
  openDamaged: () => Promise<SqlDriver>,
  fresh: SqlDriver,
): Promise<Repair> {
  const lost = await copyWhatReads(openDamaged, fresh).catch(async error => {
    await fresh.close();
    throw error;
  });
  const database = await openDatabase(fresh);
  await database
    .transaction(sql => reconcile(sql, lost))
    .finally(database.close);
  return {
    lostWork: ['outbox', 'photos', 'photoData'].some(lost),
    lostRecords: collections.some(lost),
  };
}
