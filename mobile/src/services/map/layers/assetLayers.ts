import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  LayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Theme } from '../../../theme/palette';
import type { SourceId } from '../types';
import { zooms } from '../viewport';
import { byZoom } from './byZoom';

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

const standsOut: ExpressionSpecification = ['==', ['get', 'standsOut'], true];
const isOffNormal: ExpressionSpecification = ['==', ['get', 'offNormal'], true];

/** Markers shrink as the map zooms out, and those that stand as they should shrink the most. */
function markerScale(atFullSize: number): ExpressionSpecification {
  const scaled = (
    exception: number,
    usual: number,
  ): ExpressionSpecification => [
    'case',
    standsOut,
    atFullSize * exception,
    atFullSize * usual,
  ];
  return byZoom(scaled(0.62, 0.4), scaled(0.76, 0.46), atFullSize);
}

function clusterRadius(extra: number): ExpressionSpecification {
  return [
    'step',
    ['get', 'count'],
    12 + extra,
    10,
    14 + extra,
    100,
    17 + extra,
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
  const { danger } = theme.tones;
  return [
    {
      id: `${source}-offNormal`,
      type: 'circle',
      source,
      filter: ['all', isMarker, isOffNormal],
      paint: {
        'circle-radius': markerScale(28),
        'circle-color': danger.base,
        'circle-opacity': 0.18,
        'circle-stroke-color': danger.base,
        'circle-stroke-width': 1.5,
      },
    },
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
        'symbol-sort-key': ['case', isOffNormal, 2, standsOut, 1, 0],
      },
    },
    {
      id: `${source}-verify`,
      type: 'symbol',
      source,
      filter: ['==', ['get', 'toVerify'], true],
      layout: {
        ...alwaysDrawn,
        'icon-image': 'to-verify',
        'icon-size': BADGE_SIZE * 1.1,
        'icon-offset': [-58, -58],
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
        'icon-offset': [66, -66],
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
        'circle-color': [
          'case',
          isOffNormal,
          theme.tones.danger.base,
          theme.tones.brand.base,
        ],
        'circle-stroke-color': theme.colors.surface,
        'circle-stroke-width': 2,
      },
    },
  ];
}

/** Assets that stand as they should, seen from afar. A closed one is no alarm, so it is not red. */
export function recedingDots({ tones, colors }: Theme): LayerSpecification {
  const radius = (ofValve: number): ExpressionSpecification => [
    'match',
    ['get', 'status'],
    'running',
    ofValve + 2,
    ofValve,
  ];
  return {
    id: 'dots',
    type: 'circle',
    source: 'dots',
    paint: {
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        zooms.town,
        radius(0.8),
        zooms.street,
        radius(3.5),
      ],
      'circle-opacity': 0.8,
      'circle-color': [
        'match',
        ['get', 'status'],
        'open',
        tones.success.base,
        'running',
        tones.info.base,
        'closed',
        colors.text,
        tones.neutral.base,
      ],
    },
  };
}

export const pinLayer: LayerSpecification = {
  id: 'pin',
  type: 'symbol',
  source: 'pins',
  layout: {
    ...alwaysDrawn,
    'icon-image': ['get', 'image'],
    'icon-anchor': 'bottom',
    'icon-size': 38 / IMAGE_PIXELS,
  },
};

export function selectionHalo({ tones }: Theme): LayerSpecification {
  return {
    id: 'selectedAsset-halo',
    type: 'circle',
    source: 'selectedAsset',
    paint: {
      'circle-radius': markerScale(32),
      'circle-color': tones.brand.tint,
      'circle-opacity': 0.6,
      'circle-stroke-color': tones.brand.base,
      'circle-stroke-width': 3,
    },
  };
}
