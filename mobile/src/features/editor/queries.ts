import { connectionsOf, openReportStatuses } from '@waterops/domain';
import type { EditTarget, WaterLine } from '@waterops/domain';
import { readShown } from '../../services/database';
import { localNetwork } from '../../services/database/network';
import { localApi, localQuery } from '../../services/state';
import type { EditedRecord } from './formValues';
import { doubtAbout, nearestLine } from './surroundings';

interface RecordKey {
  target: EditTarget;
  id: string;
}

export const {
  useConnectionsQuery,
  useEditedRecordQuery,
  useLazyPlaceDoubtQuery,
  useNearestLineQuery,
  useReportsOpenOnQuery,
} = localApi.injectEndpoints({
  endpoints: build => ({
    editedRecord: localQuery<EditedRecord | null, RecordKey>(
      build,
      ['assets', 'waterLines'],
      async (db, { target, id }) => {
        const collection = target === 'waterLine' ? 'waterLines' : 'assets';
        return (
          (await readShown(db, collection, 'WHERE id = ?', [id]))[0] ?? null
        );
      },
    ),
    reportsOpenOn: localQuery(
      build,
      ['reports'],
      (db, { target, id }: RecordKey) =>
        readShown(
          db,
          'reports',
          // The plus keeps SQLite to the index by asset.
          `WHERE ${target === 'asset' ? 'assetId = ? AND +status' : 'lineId = ? AND status'}
          IN (${openReportStatuses.map(() => '?')}) ORDER BY createdAt DESC`,
          [id, ...openReportStatuses],
        ),
    ),
    nearestLine: localQuery(build, ['waterLines'], nearestLine),
    placeDoubt: localQuery(build, [], doubtAbout),
    connections: localQuery(
      build,
      ['assets', 'waterLines'],
      (db, line: Pick<WaterLine, 'id' | 'points'>) =>
        connectionsOf(localNetwork(db), line),
    ),
  }),
});
