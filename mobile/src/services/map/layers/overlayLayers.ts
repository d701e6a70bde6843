import type {
  ExpressionSpecification,
  LayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Theme } from '../../../theme/palette';

function isGeometry(...types: string[]): ExpressionSpecification {
  return ['match', ['geometry-type'], types, true, false];
}

const isPoint = isGeometry('Point', 'MultiPoint');
const isPolygon = isGeometry('Polygon', 'MultiPolygon');
const isDoubt: ExpressionSpecification = ['==', ['get', 'look'], 'doubt'];
const isDry: ExpressionSpecification = ['==', ['get', 'look'], 'dry'];

function colourByLook({ tones }: Theme): ExpressionSpecification {
  return [
    'match',
    ['get', 'look'],
    'draft',
    tones.info.base,
    'warning',
    tones.danger.base,
    'highlight',
    tones.warning.base,
    tones.brand.base,
  ];
}

/** Areas and strokes, which lie beneath the markers. */
export function groundLayers(theme: Theme): LayerSpecification[] {
  return [
    {
      id: 'overlay-fill',
      type: 'fill',
      source: 'overlay',
      filter: isPolygon,
      paint: { 'fill-color': colourByLook(theme), 'fill-opacity': 0.12 },
    },
    {
      id: 'overlay-dry',
      type: 'line',
      source: 'overlay',
      filter: isDry,
      paint: {
        'line-color': theme.tones.danger.base,
        'line-width': 4,
        'line-dasharray': [1.5, 1],
      },
    },
    {
      id: 'overlay-line',
      type: 'line',
      source: 'overlay',
      filter: ['!', ['any', isPoint, isDry]],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': colourByLook(theme),
        'line-width': ['case', isPolygon, 2.5, 5],
      },
    },
    {
      id: 'position-accuracy',
      type: 'fill',
      source: 'position',
      filter: isPolygon,
      paint: { 'fill-color': theme.tones.info.base, 'fill-opacity': 0.14 },
    },
  ];
}

/** Dots, which stand above the markers. */
export function dotLayers(theme: Theme): LayerSpecification[] {
  const edge = {
    'circle-stroke-color': theme.colors.surface,
    'circle-stroke-width': 3,
  };
  return [
    // A ring, so that what is doubted shows through it.
    {
      id: 'overlay-ring',
      type: 'circle',
      source: 'overlay',
      filter: isDoubt,
      paint: {
        'circle-radius': 22,
        'circle-opacity': 0,
        'circle-stroke-color': theme.tones.warning.ink,
        'circle-stroke-width': 3,
      },
    },
    {
      id: 'overlay-point',
      type: 'circle',
      source: 'overlay',
      filter: ['all', isPoint, ['!', isDoubt]],
      paint: {
        ...edge,
        'circle-radius': 8,
        'circle-color': colourByLook(theme),
      },
    },
    {
      id: 'position',
      type: 'circle',
      source: 'position',
      filter: isPoint,
      paint: {
        ...edge,
        'circle-radius': 7,
        'circle-color': theme.tones.info.base,
      },
    },
  ];
}
