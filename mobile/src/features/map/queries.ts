import type { OutlinedZone } from '@waterops/domain';
import { readShown } from '../../services/database';
import {
  assetsById,
  countNow,
  drawnAssets,
  drawnLines,
  hasAssets,
  homeBounds,
  readNow,
  recordsById,
  searchNetwork,
} from '../../services/database/map';
import type {
  ByConcern,
  MapFilter,
  MapWindow,
  ZoneScope,
} from '../../services/database/map';
import { outlineBounds } from '../../services/map';
import { localApi, localQuery } from '../../services/state';

interface FilteredWindow {
  window: MapWindow;
  hidden: readonly MapFilter[];
}

interface NowPage {
  zoneIds: ZoneScope;
  limits: ByConcern<number>;
}

/** What the view has left is dropped at once, or a long pan would gather the city in memory. */
const whileInView = { keepUnusedDataFor: 0 };

export const {
  useAssetsByIdQuery,
  useDrawnAssetsQuery,
  useDrawnLinesQuery,
  useHasAssetsQuery,
  useHomeBoundsQuery,
  useLazyZoneBoundsQuery,
  useMapLineQuery,
  useNetworkSearchQuery,
  useNowCountsQuery,
  useNowEntriesQuery,
  useZoneOutlinesQuery,
} = localApi.injectEndpoints({
  endpoints: build => ({
    drawnAssets: {
      ...localQuery(
        build,
        ['assets', 'commands'],
        (db, { window, hidden }: FilteredWindow) =>
          drawnAssets(db, window, hidden),
      ),
      ...whileInView,
    },
    drawnLines: {
      ...localQuery(build, ['waterLines'], drawnLines),
      ...whileInView,
    },
    assetsById: localQuery(build, ['assets'], assetsById),
    zoneOutlines: localQuery<OutlinedZone[]>(build, ['zones'], db =>
      readShown(db, 'zones', 'WHERE boundary IS NOT NULL'),
    ),
    zoneBounds: localQuery(build, [], async (db, id: string) => {
      const [zone] = await readShown(db, 'zones', 'WHERE id = ?', [id]);
      return zone?.boundary.flat(2).length
        ? outlineBounds(zone.boundary)
        : homeBounds(db, [id]);
    }),
    mapLine: localQuery(
      build,
      ['waterLines'],
      async (db, id: string) =>
        (await recordsById(db, 'waterLines', [id])).at(0) ?? null,
    ),
    networkSearch: localQuery(
      build,
      ['assets', 'waterLines', 'zones'],
      searchNetwork,
    ),
    nowCounts: localQuery(build, ['assets', 'commands'], countNow),
    nowEntries: localQuery(
      build,
      ['assets', 'commands', 'reports'],
      (db, { zoneIds, limits }: NowPage) => readNow(db, zoneIds, limits),
    ),
    hasAssets: localQuery(build, ['assets'], (db, _: void) => hasAssets(db)),
    homeBounds: localQuery(build, ['assets', 'waterLines'], homeBounds),
  }),
});
