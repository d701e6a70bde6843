import { limits } from '@waterops/domain';
import { readShown } from '../../services/database';
import { localApi, localQuery, readAsset } from '../../services/state';
import { readOpenReports } from '../reports';

const MOST_REPORTS = 20;

export const { useAssetDetailQuery } = localApi.injectEndpoints({
  endpoints: build => ({
    assetDetail: localQuery(
      build,
      ['assets', 'reports', 'commands'],
      async (db, id: string) => {
        const [asset, openReports, commands] = await Promise.all([
          readAsset(db, id),
          readOpenReports(db, id, MOST_REPORTS + 1),
          readShown(
            db,
            'commands',
            `WHERE assetId = ? ORDER BY issuedAt DESC, id DESC LIMIT ${limits.recentCommands}`,
            [id],
          ),
        ]);
        return (
          asset && {
            asset,
            commands,
            openReports: openReports.slice(0, MOST_REPORTS),
            hasMoreReports: openReports.length > MOST_REPORTS,
          }
        );
      },
    ),
  }),
});
