import { limits } from '@waterops/domain';
import type { Statement } from '../database/types';

/**
 * Runs before a reset deletes the rows. Every report then comes again, so those that each
 * user's alerts have looked at are muted by id. Older history is told by its time alone.
 */
export function rewindAlertMarks(lastSyncAt: string, now: number): Statement[] {
  const oldest = new Date(Date.parse(lastSyncAt) - limits.keptItemsMs);
  const mute = (
    table: string,
    aboutId: string,
    actorId: string,
  ): Statement => ({
    sql: `INSERT OR IGNORE INTO alerts (userId, id, kind, aboutId, actorId, at, state, raisedAt)
      SELECT userId, id, 'news', ${aboutId}, ${actorId}, createdAt, 'muted', ?
      FROM alertMarks AS marks CROSS JOIN ${table} AS known
      WHERE known.rowid <= marks.${table} AND createdAt > madeAfter`,
    params: [now],
  });
  return [
    {
      sql: 'UPDATE alertMarks SET madeAfter = COALESCE(madeAfter, ?)',
      params: [oldest.toISOString()],
    },
    mute('reports', 'id', 'createdBy'),
    mute('reportUpdates', 'reportId', 'authorId'),
    { sql: 'UPDATE alertMarks SET reports = 0, reportUpdates = 0' },
  ];
}
