import { useEffect, useState } from 'react';
import { useTranslation } from '../../../i18n';
import {
  deleteOfflineArea,
  isShortOfSpace,
  resumeOfflineArea,
  useOfflineAreasQuery,
  useTileSource,
} from '../../../services/basemap';
import type { OfflineArea, TileSource } from '../../../services/basemap';
import { disk } from '../../../services/device';
import { useAppDispatch } from '../../../services/state';
import { useToast } from '../../../shared/components';

export type AreaStanding = OfflineArea['state'] | 'waiting' | 'outdated';
type Blocker = 'noBasemap' | 'missingToken' | 'noSpace' | 'offline';

interface OfflineMaps {
  /** Undefined while loading. */
  areas: OfflineArea[] | undefined;
  hasFailed: boolean;
  source: TileSource | null | undefined;
  /** Why no area can be saved now. */
  blocker: Blocker | undefined;
  usedBytes: number;
  freeBytes: number | null;
  standingOf(area: OfflineArea): AreaStanding;
  reload(): void;
  resume(area: OfflineArea): void;
  remove(area: OfflineArea): Promise<void>;
}

export function useOfflineMaps(): OfflineMaps {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { t } = useTranslation();
  const { data: areas, isError, refetch } = useOfflineAreasQuery(undefined);
  const { source, problem, isOnline } = useTileSource();
  const [freeBytes, setFreeBytes] = useState<number | null>(null);

  useEffect(() => {
    void disk.freeBytes().then(setFreeBytes);
  }, [areas]);

  const blockers: [Blocker, boolean][] = [
    ['missingToken', problem === 'missingToken'],
    ['noBasemap', source === null],
    ['noSpace', isShortOfSpace(freeBytes)],
    ['offline', !isOnline],
  ];

  return {
    areas,
    hasFailed: isError,
    source,
    blocker: blockers.find(([, applies]) => applies)?.[0],
    usedBytes: areas?.reduce((sum, { bytes }) => sum + bytes, 0) ?? 0,
    freeBytes,
    standingOf({ sourceId, state }) {
      if (source !== undefined && sourceId !== source?.id) {
        return 'outdated';
      }
      return (isOnline && !problem) || state === 'saved' ? state : 'waiting';
    },
    reload: refetch,
    resume: ({ id }) => dispatch(resumeOfflineArea(id)),
    async remove(area) {
      if (!(await dispatch(deleteOfflineArea(area)))) {
        toast(t('offlineMaps.deleteFailed'), 'danger');
      }
    },
  };
}
