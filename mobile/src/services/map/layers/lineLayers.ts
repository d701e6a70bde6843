import type {
  ExpressionSpecification,
  LayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Theme } from '../../../theme/palette';
import { byZoom } from './byZoom';

/** Widths at street zoom, each from its diameter upwards. An unknown diameter counts as 0. */
export const lineClasses = [
  { fromMm: 0, width: 2 },
  { fromMm: 150, width: 3.5 },
  { fromMm: 300, width: 6 },
] as const;

const [narrow, medium, wide] = lineClasses;
/** Some networks are narrow pipes throughout, and must still show their shape. */
const THINNEST_WIDTH = 1;
const rounded = { 'line-cap': 'round', 'line-join': 'round' } as const;
const isSent: ExpressionSpecification = ['==', ['get', 'unsent'], ''];

function lineWidth(extra: number): ExpressionSpecification {
  const scaled = (scale: number): ExpressionSpecification => [
    'step',
    ['get', 'diameter'],
    Math.max(narrow.width * scale, THINNEST_WIDTH) + extra,
    medium.fromMm,
    medium.width * scale + extra,
    wide.fromMm,
    wide.width * scale + extra,
  ];
  return byZoom(scaled(0.3), scaled(0.7), scaled(1.1));
}

export function lineLayers({ colors, tones }: Theme): LayerSpecification[] {
  const colour = tones.brand.base;
  return [
    {
      id: 'line-sketch',
      type: 'line',
      source: 'lines',
      filter: ['has', 'sketch'],
      paint: { 'line-color': colour, 'line-opacity': 0.35, 'line-width': 0.8 },
    },
    {
      id: 'selectedLine-halo',
      type: 'line',
      source: 'selectedLine',
      layout: rounded,
      paint: {
        'line-color': colour,
        'line-opacity': 0.3,
        'line-width': lineWidth(14),
      },
    },
    {
      id: 'line',
      type: 'line',
      source: 'lines',
      filter: isSent,
      layout: rounded,
      paint: {
        // Narrow lines are paler, not translucent, or every joint would show as a dark dot.
        'line-color': [
          'interpolate',
          ['linear'],
          ['get', 'diameter'],
          -wide.fromMm,
          colors.surface,
          wide.fromMm,
          colour,
        ],
        'line-width': lineWidth(0),
      },
    },
    {
      id: 'line-unsent',
      type: 'line',
      source: 'lines',
      filter: ['all', ['has', 'unsent'], ['!', isSent]],
      paint: {
        'line-color': [
          'match',
          ['get', 'unsent'],
          'failed',
          tones.danger.base,
          colors.text,
        ],
        'line-width': lineWidth(1),
        'line-dasharray': [2, 1.5],
      },
    },
  ];
}
