import { limits } from '@waterops/domain';
import type { Actor } from '@waterops/domain';
import { LIST, queryList } from '../database/statements';
import { readBrokenHolds, readReleases } from '../jobs/records';
import { tablesChanged } from '../state/localApi';
import type { Transaction } from '../state/types';
import { storedPosition } from '../sync/position';
import { reportAlerts } from './reportAlerts';
import type { Alert, AlertState, Marks } from './types';

/** No one is still in the trench of a job that ended this long ago. */
const RELEASE_MATTERS_MS = 24 * 3_600_000;

async function jobAlerts(
  tx: Transaction,
  user: Actor,
  now: number,
): Promise<Alert[]> {
  const since = new Date(now - RELEASE_MATTERS_MS).toISOString();
  const [holds, releases] = await Promise.all([
    readBrokenHolds(tx, user.id),
    readReleases(tx, user.id, since),
  ]);
  return [
    ...holds.map(({ id, job, asset, by, at }): Alert => ({
      id: `${job.id}/${id}`,
      kind: 'hold',
      aboutId: job.id,
      assetId: asset.id,
      actorId: by,
      at,
    })),
    ...releases.map(({ id, jobId, createdBy, createdAt }): Alert => ({
      id,
      kind: 'released',
      aboutId: jobId,
      assetId: null,
      actorId: createdBy,
      at: createdAt,
    })),
  ];
}

async function storeAlerts(
  tx: Transaction,
  user: Actor,
  alerts: readonly Alert[],
  state: AlertState,
  now: number,
): Promise<void> {
  const stored = await queryList<Pick<Alert, 'id'>>(
    tx,
    `SELECT id FROM alerts WHERE userId = ? AND id IN ${LIST}`,
    alerts.map(({ id }) => id),
    [user.id],
  );
  const known = new Set(stored.map(({ id }) => id));
  const fresh = alerts.filter(({ id }) => !known.has(id));
  if (fresh.length > 0) {
    await tx.execute([
      {
        // A user who has yet to look at what a restore brought again still needs theirs.
        sql: `DELETE FROM alerts WHERE raisedAt < ?
          AND userId NOT IN (SELECT userId FROM alertMarks WHERE madeAfter IS NOT NULL)`,
        params: [now - limits.keptItemsMs],
      },
      ...fresh.map(({ id, kind, aboutId, assetId, actorId, at }) => ({
        sql: `INSERT OR IGNORE INTO alerts (userId, id, kind, aboutId, assetId,
          actorId, at, state, raisedAt) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        params: [user.id, id, kind, aboutId, assetId, actorId, at, state, now],
      })),
    ]);
    tx.publish(tablesChanged(['alerts']));
  }
}

async function moveMarks(
  tx: Transaction,
  user: Actor,
  from: Marks | undefined,
): Promise<void> {
  const [{ reports, reportUpdates }] = await tx.query<Marks>(
    `SELECT (SELECT COALESCE(MAX(rowid), 0) FROM reports) AS reports,
      (SELECT COALESCE(MAX(rowid), 0) FROM reportUpdates) AS reportUpdates`,
  );
  if (
    reports !== from?.reports ||
    reportUpdates !== from.reportUpdates ||
    from.madeAfter
  ) {
    await tx.execute([
      {
        sql: 'INSERT OR REPLACE INTO alertMarks (userId, reports, reportUpdates) VALUES (?, ?, ?)',
        params: [user.id, reports, reportUpdates],
      },
    ]);
  }
}

/**
 * Raises an alert for whatever has arrived that concerns the user. They have no
 * marks until their first sync has ended: that raises none.
 */
export async function reviewArrivals(
  tx: Transaction,
  user: Actor,
  now: number,
  hasPulled: boolean,
): Promise<void> {
  const [marks] = await tx.query<Marks | undefined>(
    'SELECT reports, reportUpdates, madeAfter FROM alertMarks WHERE userId = ?',
    [user.id],
  );
  // In mid-sync an update may be here before its report, and must be looked at again.
  const isWhole = hasPulled && (await storedPosition.read(tx))?.progress === 1;
  if (marks) {
    const alerts = await Promise.all([
      reportAlerts(tx, user, marks),
      jobAlerts(tx, user, now),
    ]);
    await storeAlerts(tx, user, alerts.flat(), 'new', now);
  } else if (isWhole) {
    await storeAlerts(tx, user, await jobAlerts(tx, user, now), 'muted', now);
  }
  if (isWhole) {
    await moveMarks(tx, user, marks);
  }
}
