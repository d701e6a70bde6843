import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  LayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Theme } from '../../../theme/palette';
import type { SourceId } from '../types';
import { zooms } from '../viewport';

/** The side of each marker image. */
export const IMAGE_PIXELS = 96;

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

/** Open valves are most of a network, so they shrink the most and leave the exceptions standing out. */
const crowdedScale: ExpressionSpecification = [
  'case',
  ['any', isLocked, isUnsent, ['!=', ['get', 'image'], 'valve-open']],
  0.72,
  0.48,
];

/** Markers shrink where they crowd, around the zoom at which clusters end. */
function markerScale(atFullSize: number): ExpressionSpecification {
  return [
    'interpolate',
    ['linear'],
    ['zoom'],
    zooms.street,
    ['*', atFullSize, crowdedScale],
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

export function markerLayers(
  source: SourceId,
  theme: Theme,
): LayerSpecification[] {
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
        // Keeps codes from lying half under the selection's halo.
        'icon-padding':
          source === 'selectedAsset'
            ? ['step', ['zoom'], 1, zooms.asset, 12]
            : 2,
        // Where markers overlap, the exception is the one to see.
        'symbol-sort-key': [
          '+',
          crowdedScale,
          ['match', ['get', 'image'], 'valve-closed', 1, 0],
        ],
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

export function clusterLayers(theme: Theme): LayerSpecification[] {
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
        'circle-stroke-width': 2.5,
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

export function selectionHalo({ tones }: Theme): LayerSpecification {
  return {
    id: 'selectedAsset-halo',
    type: 'circle',
    source: 'selectedAsset',
    paint: {
      'circle-radius': markerScale(30),
      'circle-color': tones.brand.tint,
      'circle-opacity': 0.6,
      'circle-stroke-color': tones.brand.base,
      'circle-stroke-width': 3,
    },
  };
}
