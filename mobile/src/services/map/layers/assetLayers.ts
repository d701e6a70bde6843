import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  LayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Theme } from '../../../theme/palette';
import { IMAGE_PIXELS } from '../markerImages';
import type { SourceId } from '../types';
import { zooms } from '../viewport';

const isCluster: ExpressionSpecification = ['has', 'count'];
const isMarker: ExpressionSpecification = ['has', 'image'];
const isLocked: ExpressionSpecification = ['==', ['get', 'locked'], true];
const isUnsent: ExpressionSpecification = ['!=', ['get', 'unsent'], ''];
const unsentImage: ExpressionSpecification = [
  'concat',
  'unsent-',
  ['get', 'unsent'],
];

/** Nothing that stands for an asset is ever dropped to make room. */
const alwaysDrawn = { 'icon-allow-overlap': true } as const;
const BADGE_SIZE = 20 / IMAGE_PIXELS;

/** Markers shrink where they crowd, around the zoom at which clusters end. */
function markerScale(atFullSize: number): ExpressionSpecification {
  return [
    'interpolate',
    ['linear'],
    ['zoom'],
    zooms.street,
    atFullSize * 0.75,
    zooms.asset,
    atFullSize,
  ];
}

function clusterRadius(extra: number): ExpressionSpecification {
  return [
    'step',
    ['get', 'count'],
    15 + extra,
    100,
    18 + extra,
    1000,
    21 + extra,
  ];
}

/** Amber alone is lost on a pale map, so the ring has a dark edge. */
function ringPaint({ tones }: Theme): CircleLayerSpecification['paint'] {
  return {
    'circle-color': tones.warning.base,
    'circle-stroke-color': tones.warning.onBase,
    'circle-stroke-opacity': 0.55,
    'circle-stroke-width': 1,
  };
}

function markerLayers(source: SourceId, theme: Theme): LayerSpecification[] {
  return [
    {
      id: `${source}-ring`,
      type: 'circle',
      source,
      filter: ['all', isMarker, isLocked],
      paint: { ...ringPaint(theme), 'circle-radius': markerScale(23) },
    },
    {
      id: `${source}-marker`,
      type: 'symbol',
      source,
      filter: isMarker,
      layout: {
        ...alwaysDrawn,
        'icon-image': ['get', 'image'],
        'icon-size': markerScale(34 / IMAGE_PIXELS),
        // Where markers overlap, a closed valve is the one to see.
        'symbol-sort-key': ['match', ['get', 'image'], 'valve-closed', 1, 0],
      },
    },
    {
      id: `${source}-unsent`,
      type: 'symbol',
      source,
      filter: isUnsent,
      layout: {
        ...alwaysDrawn,
        'icon-image': unsentImage,
        'icon-size': BADGE_SIZE,
        'icon-offset': [
          'case',
          isCluster,
          ['literal', [-80, -80]],
          ['literal', [66, -66]],
        ],
      },
    },
  ];
}

function clusterLayers(theme: Theme): LayerSpecification[] {
  return [
    {
      id: 'cluster-ring',
      type: 'circle',
      source: 'assets',
      filter: ['all', isCluster, isLocked],
      paint: { ...ringPaint(theme), 'circle-radius': clusterRadius(6) },
    },
    {
      id: 'cluster',
      type: 'circle',
      source: 'assets',
      filter: isCluster,
      paint: {
        'circle-radius': clusterRadius(0),
        'circle-color': theme.tones.brand.base,
        'circle-stroke-color': theme.colors.surface,
        'circle-stroke-width': 2,
      },
    },
    {
      id: 'cluster-closed',
      type: 'symbol',
      source: 'assets',
      filter: ['==', ['get', 'closed'], true],
      layout: {
        ...alwaysDrawn,
        'icon-image': 'valve-closed',
        'icon-size': BADGE_SIZE,
        'icon-offset': [80, -80],
      },
    },
  ];
}

function labelLayers(theme: Theme, font: string[]): LayerSpecification[] {
  return [
    {
      id: 'cluster-count',
      type: 'symbol',
      source: 'labels',
      filter: isCluster,
      layout: {
        'text-field': ['to-string', ['get', 'count']],
        'text-font': font,
        'text-size': ['step', ['get', 'count'], 14, 10_000, 12],
        'text-allow-overlap': true,
      },
      paint: {
        'text-color': theme.tones.brand.onBase,
        'text-halo-color': theme.tones.brand.onBase,
        'text-halo-width': 0.25,
      },
    },
    {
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
        'text-color': theme.colors.text,
        'text-halo-color': theme.colors.surface,
        'text-halo-width': 1.6,
      },
    },
  ];
}

/** Renderers place the upper layers first, so codes go beneath the markers and keep clear of them. */
export function assetLayers(
  theme: Theme,
  font: string[],
): LayerSpecification[] {
  const [counts, codes] = labelLayers(theme, font);
  return [
    codes,
    ...clusterLayers(theme),
    counts,
    ...markerLayers('assets', theme),
    {
      id: 'selectedAsset-halo',
      type: 'circle',
      source: 'selectedAsset',
      paint: {
        'circle-radius': markerScale(31),
        'circle-color': theme.tones.brand.base,
        'circle-opacity': 0.2,
        'circle-stroke-color': theme.tones.brand.base,
        'circle-stroke-width': 3,
      },
    },
    ...markerLayers('selectedAsset', theme),
  ];
}
