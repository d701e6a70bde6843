import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Theme } from '../../../theme/palette';
import type { Basemap } from '../../basemap';
import {
  clusterLayers,
  markerLayers,
  pinLayer,
  recedingDots,
  selectionHalo,
} from './assetLayers';
import { clusterCounts, codes, selectedCode } from './labelLayers';
import { lineLayers } from './lineLayers';
import { dotLayers, groundLayers } from './overlayLayers';
import { zoneNames, zoneOutlines } from './zoneLayers';

export { IMAGE_PIXELS } from './assetLayers';
export { lineClasses } from './lineLayers';

export const TAPPABLE_LAYERS = ['assets-marker', 'cluster', 'line', 'pin'];

/** Everything drawn over the basemap, bottom first, for both renderers. */
export function networkLayers(
  theme: Theme,
  { blankColour, labelFont }: Pick<Basemap, 'blankColour' | 'labelFont'>,
): LayerSpecification[] {
  return [
    {
      id: 'mask',
      type: 'fill',
      source: 'mask',
      paint: { 'fill-color': blankColour, 'fill-antialias': false },
    },
    zoneOutlines(theme),
    ...lineLayers(theme),
    recedingDots(theme),
    ...groundLayers(theme),
    // Upper layers are placed first, so codes beneath the markers keep clear of them.
    codes(theme, labelFont),
    ...zoneNames(theme, labelFont),
    ...clusterLayers(theme),
    clusterCounts(theme, labelFont),
    ...markerLayers('assets', theme),
    pinLayer,
    selectionHalo(theme),
    selectedCode(theme, labelFont),
    ...markerLayers('selectedAsset', theme),
    ...dotLayers(theme),
  ];
}
