import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Theme } from '../../../theme/palette';
import { zooms } from '../viewport';

/** A soft band, as on a printed map, so that a border is never taken for a pipe. */
export function zoneOutlines({ colors }: Theme): LayerSpecification {
  return {
    id: 'zone-outline',
    type: 'line',
    source: 'zones',
    maxzoom: zooms.street,
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': colors.zone,
      'line-opacity': 0.22,
      'line-width': [
        'interpolate',
        ['linear'],
        ['zoom'],
        zooms.town - 2,
        2,
        zooms.town,
        6,
        zooms.street,
        10,
      ],
    },
  };
}

/** A name steps aside from the markers. If it cannot, a small zone's is left out, and a large one's lies beneath them. */
export function zoneNames(
  { colors }: Theme,
  font: string[],
): LayerSpecification[] {
  return [false, true].map(isLarge => ({
    id: isLarge ? 'zone-name-large' : 'zone-name',
    filter: [isLarge ? '>=' : '<', ['zoom'], ['get', 'largeFrom']],
    type: 'symbol',
    source: 'zoneNames',
    maxzoom: zooms.street,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': font,
      'text-size': 14,
      'text-max-width': 9,
      'text-variable-anchor': [
        'center',
        'top',
        'bottom',
        'left',
        'right',
        'top-left',
        'top-right',
        'bottom-left',
        'bottom-right',
      ],
      'text-radial-offset': 1,
      'text-allow-overlap': isLarge,
    },
    paint: {
      'text-color': colors.zone,
      'text-halo-color': colors.surface,
      'text-halo-width': 2.5,
    },
  }));
}
