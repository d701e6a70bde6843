import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Theme } from '../../../theme/palette';
import { zooms } from '../viewport';

export function clusterCounts(
  { tones }: Theme,
  font: string[],
): LayerSpecification {
  return {
    id: 'cluster-count',
    type: 'symbol',
    source: 'labels',
    filter: ['has', 'count'],
    layout: {
      'text-field': ['to-string', ['get', 'count']],
      'text-font': font,
      'text-size': ['step', ['get', 'count'], 13, 10_000, 12],
      'text-allow-overlap': true,
    },
    paint: { 'text-color': tones.brand.onBase },
  };
}

/** Each takes whichever side of its marker is free, and is left out if none is. */
export function codes({ colors }: Theme, font: string[]): LayerSpecification {
  return {
    id: 'code',
    type: 'symbol',
    source: 'labels',
    minzoom: zooms.codes,
    filter: ['has', 'code'],
    layout: {
      'text-field': ['get', 'code'],
      'text-font': font,
      'text-size': 13,
      'text-max-width': 20,
      'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      'text-radial-offset': 1.75,
    },
    paint: {
      'text-color': colors.text,
      'text-halo-color': colors.surface,
      'text-halo-width': 2.2,
    },
  };
}

export function selectedCode(
  { colors, tones }: Theme,
  font: string[],
): LayerSpecification {
  return {
    id: 'selectedCode',
    type: 'symbol',
    source: 'selectedLabel',
    layout: {
      'text-field': ['get', 'code'],
      'text-font': font,
      'text-size': 16,
      'text-max-width': 20,
      'text-variable-anchor': ['left', 'right', 'bottom', 'top'],
      'text-radial-offset': [
        'interpolate',
        ['linear'],
        ['zoom'],
        zooms.street,
        1.7,
        zooms.asset,
        2.4,
      ],
    },
    paint: {
      'text-color': tones.brand.ink,
      'text-halo-color': colors.surface,
      'text-halo-width': 2.5,
    },
  };
}
