import type { ReactElement } from 'react';
import { MapScreen, useIsolationsOnMap } from '../../features/map';
import { useReportsOnMap } from '../../features/reports';

export function MapTab(): ReactElement {
  return <MapScreen addOns={[useIsolationsOnMap(), useReportsOnMap()]} />;
}
