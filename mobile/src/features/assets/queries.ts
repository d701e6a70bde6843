import { limits } from '@waterops/domain';
import { readShown } from '../../services/database';
import { localApi, localQuery, readAsset } from '../../services/state';
import { readOpenReports } from '../reports';

export const { useAssetDetailQuery } = localApi.injectEndpoints({
  endpoints: build => ({
    assetDetail: localQuery(
      build,
      ['assets', 'reports', 'commands'],
      async (db, id: string) => {
        const [asset, openReports, commands] = await Promise.all([
          readAsset(db, id),
          readOpenReports(db, id),
          readShown(
            db,
            'commands',
            `WHERE assetId = ? ORDER BY issuedAt DESC, id DESC LIMIT ${limits.recentCommands}`,
            [id],
          ),
        ]);
        return asset && { asset, openReports, commands };
      },
    ),
  }),
});
