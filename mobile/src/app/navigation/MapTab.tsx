import type { ReactElement } from 'react';
import { useJobsOnMap } from '../../features/jobs';
import { MapScreen } from '../../features/map';
import { useReportsOnMap } from '../../features/reports';

export function MapTab(): ReactElement {
  return <MapScreen addOns={[useJobsOnMap(), useReportsOnMap()]} />;
}
