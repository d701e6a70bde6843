import type { AssetType, ReportStatus } from '@waterops/domain';
import { forList, LIST } from '../database/statements';
import { localApi, localQuery, tablesChanged } from '../state/localApi';
import type { AppThunk } from '../state/types';
import { asUser } from '../sync/thunks';
import type { Alert, AlertState } from './types';

export interface ListedAlert extends Alert {
  state: AlertState;
  /** The report's or job's title, or the held asset's code. */
  label: string;
  assetType: AssetType | null;
  /** Of the update that caused it, if one did. */
  text: string | null;
  statusChange: ReportStatus | null;
  reopened: number | null;
}

const MOST_LISTED = 200;

export const alertQueries = localApi.injectEndpoints({
  endpoints: build => ({
    /** New ones first, and then the latest. */
    alerts: localQuery<ListedAlert[]>(
      build,
      ['alerts', 'reports'],
      (db, _, { user }) =>
        db.query(
          `SELECT alerts.id, alerts.kind, aboutId, alerts.assetId, actorId, at, state,
            COALESCE(title, code, (SELECT title FROM jobs WHERE id = aboutId)) AS label,
            type AS assetType, text, statusChange, reopened
          FROM alerts
          LEFT JOIN reports ON reports.id = aboutId
          LEFT JOIN assets ON assets.id = alerts.assetId
          LEFT JOIN reportUpdates ON reportUpdates.id = alerts.id
          WHERE userId = ? AND state <> 'muted' AND label IS NOT NULL
          ORDER BY state = 'new' DESC, at DESC LIMIT ${MOST_LISTED}`,
          [user.id],
        ),
    ),
  }),
});

export const { useAlertsQuery } = alertQueries;

export function markAlertsSeen(
  ids: readonly string[],
): AppThunk<Promise<void>> {
  return asUser(undefined, async (tx, user) => {
    await tx.execute(
      forList(
        `UPDATE alerts SET state = 'seen' WHERE userId = ? AND id IN ${LIST}`,
        ids,
        [user.id],
      ),
    );
    tx.publish(tablesChanged(['alerts']));
  });
}
