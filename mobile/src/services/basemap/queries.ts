import type { BasemapOffer, Bbox } from '@waterops/domain';
import { localApi, localQuery } from '../state';
import { currentAreas } from './downloads';
import { readAreas, readOffer } from './records';
import { renderer } from './renderer';

export interface BasemapState {
  /** Null until the server has been asked once. */
  offer: BasemapOffer | null;
  /** The whole areas that hold the offered tiles. */
  saved: Bbox[];
}

export const { useBasemapStateQuery, useOfflineAreasQuery } =
  localApi.injectEndpoints({
    endpoints: build => ({
      offlineAreas: localQuery(build, ['offlineAreas'], db => currentAreas(db)),
      basemapState: localQuery(
        build,
        ['offlineAreas'],
        async (db): Promise<BasemapState> => {
          const offer = await readOffer(db);
          const sourceId = offer && renderer.sourceOf(offer)?.id;
          const saved = (await readAreas(db))
            .filter(
              area => area.state === 'saved' && area.sourceId === sourceId,
            )
            .map(({ bbox }) => bbox);
          return { offer, saved };
        },
      ),
    }),
  });
