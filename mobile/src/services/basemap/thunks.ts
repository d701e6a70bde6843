import { basemapOfferSchema } from '@waterops/domain';
import { failureKind } from '../api/failure';
import { disk } from '../device';
import { tablesChanged } from '../state';
import type { AppThunk } from '../state';
import { addArea, removeArea, resumeArea } from './downloads';
import type { DownloadPorts } from './downloads';
import { packs } from './packs';
import { readAreas, storeOffer } from './records';
import { renderer } from './renderer';
import type { AreaPlan } from './tileGrid';
import type { OfflineArea } from './types';

type Services = Parameters<AppThunk<unknown>>[2];

/** Resolves false if the work failed. */
function attempt(
  work: (ports: DownloadPorts, services: Services) => Promise<void>,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, services) => {
    const onChange = (): void => {
      dispatch(tablesChanged(['offlineAreas']));
    };
    try {
      await work({ db: services.database, packs, disk, onChange }, services);
      return true;
    } catch (error) {
      if (!failureKind(error)) {
        services.crashReporter.record(error);
      }
      return false;
    }
  };
}

/** Asks the server which basemap to draw, and carries on with unfinished areas. */
export function refreshBasemap(mapToken: string): AppThunk<Promise<boolean>> {
  return attempt(async (ports, { api }) => {
    const offer = await api.get('/basemap', basemapOfferSchema);
    await storeOffer(ports.db, offer);
    ports.onChange();
    await renderer.authorise(offer, mapToken);
    if (renderer.problemOf(offer)) {
      return;
    }
    const sourceId = renderer.sourceOf(offer)?.id;
    const unfinished = (await readAreas(ports.db)).filter(
      area => area.state !== 'saved' && area.sourceId === sourceId,
    );
    await Promise.all(unfinished.map(({ id }) => resumeArea(ports, id)));
  });
}

export function resumeOfflineArea(id: string): AppThunk<Promise<boolean>> {
  return attempt(ports => resumeArea(ports, id));
}

/** Resolves once the area is recorded. Its download goes on behind every screen. */
export function saveOfflineArea(
  name: string,
  plan: AreaPlan,
): AppThunk<Promise<boolean>> {
  return dispatch =>
    dispatch(
      attempt(async (ports, { newId }) => {
        const id = newId();
        await addArea(ports, id, name, plan);
        // Some browsers ask the user, which must not hold up the download.
        void dispatch(attempt(() => disk.keepData()));
        void dispatch(resumeOfflineArea(id));
      }),
    );
}

export function deleteOfflineArea(
  area: OfflineArea,
): AppThunk<Promise<boolean>> {
  return attempt(ports => removeArea(ports, area));
}
