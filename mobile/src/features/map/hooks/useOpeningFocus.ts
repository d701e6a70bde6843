import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import type { Basemap } from '../../../services/basemap';
import { zooms } from '../../../services/map';
import type { Camera, Focus } from '../../../services/map';
import { selectUser } from '../../../services/session';
import { useAppSelector } from '../../../services/state';
import { useHomeBoundsQuery } from '../queries';
import { useIsFilling } from './useIsFilling';
import { useRemembered } from './useRemembered';

const WORLD: Focus = { centre: { lat: 25, lng: 20 }, zoom: zooms.world };

/**
 * Where the user left the map, or else their zones as soon as those hold
 * anything. Undefined until the device has answered.
 */
export function useOpeningFocus(
  basemap: Basemap | undefined,
): Focus | undefined {
  const [left] = useRemembered<Camera>('view');
  const user = useAppSelector(selectUser);
  const isFilling = useIsFilling();
  const [home, setHome] = useState<Focus>();
  const { data: bounds, isLoading } = useHomeBoundsQuery(
    user && left === null && !home && !isFilling ? user.zoneIds : skipToken,
  );
  if (bounds && !home) {
    setHome({ bounds });
  }

  const covered = basemap?.bounds;
  const fallback = useMemo(
    () => (covered ? { bounds: covered } : WORLD),
    [covered],
  );
  return left === null ? (home ?? (isLoading ? undefined : fallback)) : left;
}
