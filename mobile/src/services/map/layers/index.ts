import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Theme } from '../../../theme/palette';
import type { Basemap } from '../../basemap';
import { assetLayers } from './assetLayers';
import { lineLayers } from './lineLayers';
import { dotLayers, groundLayers } from './overlayLayers';

export { lineClasses } from './lineLayers';

export const TAPPABLE_LAYERS = ['assets-marker', 'cluster', 'line'];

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
    ...lineLayers(theme),
    ...groundLayers(theme),
    ...assetLayers(theme, labelFont),
    ...dotLayers(theme),
  ];
}
