import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { zooms } from '../viewport';

type Size = ExpressionSpecification | number;

/** A size that passes smoothly through these three as the map zooms in. */
export function byZoom(
  town: Size,
  street: Size,
  asset: Size,
): ExpressionSpecification {
  return [
    'interpolate',
    ['linear'],
    ['zoom'],
    zooms.town,
    town,
    zooms.street,
    street,
    zooms.asset,
    asset,
  ];
}
