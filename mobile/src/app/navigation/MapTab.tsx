import type { ReactElement } from 'react';
import { MapScreen } from '../../features/map';

export function MapTab(): ReactElement {
  return <MapScreen />;
}
