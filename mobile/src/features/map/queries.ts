import {
  assetsById,
  drawnAssets,
  drawnLines,
  hasAssets,
  homeBounds,
  searchAssets,
} from '../../services/database/map';
import type { MapFilter, MapWindow } from '../../services/database/map';
import { localApi, localQuery } from '../../services/state';

interface FilteredWindow {
  window: MapWindow;
  hidden: readonly MapFilter[];
}

/** What the view has left is dropped at once, or a long pan would gather the city in memory. */
const whileInView = { keepUnusedDataFor: 0 };

export const {
  useAssetsByIdQuery,
  useAssetSearchQuery,
  useDrawnAssetsQuery,
  useDrawnLinesQuery,
  useHasAssetsQuery,
  useHomeBoundsQuery,
} = localApi.injectEndpoints({
  endpoints: build => ({
    drawnAssets: {
      ...localQuery(
        build,
        ['assets'],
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
    assetSearch: localQuery(build, ['assets'], (db, text: string) =>
      searchAssets(db, text),
    ),
    hasAssets: localQuery(build, ['assets'], (db, _: void) => hasAssets(db)),
    homeBounds: localQuery(build, ['assets', 'waterLines'], homeBounds),
  }),
});
