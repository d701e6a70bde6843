import { limits } from '@waterops/domain';
import { readShown } from '../../services/database';
import { localApi, localQuery, readAsset } from '../../services/state';
import { readOpenReports } from '../reports';

const MOST_REPORTS = 20;
const NEWEST_FIRST = 'ORDER BY issuedAt DESC, id DESC';

export const { useAssetDetailQuery } = localApi.injectEndpoints({
  endpoints: build => ({
    assetDetail: localQuery(
      build,
      ['assets', 'reports', 'commands', 'checks'],
      async (db, id: string) => {
        const [asset, openReports, commands, [lastUnsent], checks] =
          await Promise.all([
            readAsset(db, id),
            readOpenReports(db, id, MOST_REPORTS + 1),
            readShown(
              db,
              'commands',
              `WHERE assetId = ? ${NEWEST_FIRST} LIMIT ${limits.recentCommands}`,
              [id],
            ),
            readShown(
              db,
              'commands',
              `WHERE assetId = ? AND unsent IS NOT NULL ${NEWEST_FIRST} LIMIT 1`,
              [id],
            ),
            readShown(
              db,
              'checks',
              `WHERE assetId = ? ORDER BY createdAt DESC, id DESC LIMIT ${limits.recentChecks}`,
              [id],
            ),
          ]);
        return (
          asset && {
            asset,
            commands,
            lastUnsent,
            checks,
            openReports: openReports.slice(0, MOST_REPORTS),
            hasMoreReports: openReports.length > MOST_REPORTS,
          }
        );
      },
    ),
  }),
});
