import { isOffNormal, rulerAt, toPosition } from '@waterops/domain';
import type { Feature, FeatureCollection } from 'geojson';
import type {
  DrawnAssets,
  DrawnLine,
  DrawnLines,
  Marker,
} from '../database/map';
import { positionOf } from '../database/map/grid';
import type { Pixel } from '../database/map/grid';
import { feature, pointFeature } from './geojson';
import { markerImageOf } from './markerImages';
import type { Fix, Pin } from './types';

const CIRCLE_SIDES = 48;

export function markerFeature(marker: Marker): Feature {
  const { underMaintenance: locked, unsent, toVerify = false } = marker;
  const offNormal = isOffNormal(marker);
  return pointFeature(marker, {
    code: marker.code,
    image: markerImageOf(marker),
    offNormal,
    locked,
    toVerify,
    unsent: unsent ?? '',
    standsOut:
      offNormal ||
      locked ||
      toVerify ||
      unsent !== null ||
      marker.type === 'well',
  });
}

export function pinFeatures(pins: readonly Pin[]): Feature[] {
  return pins.map(pin =>
    pointFeature(pin, { image: `pin-${pin.kind}`, title: pin.title }),
  );
}

export function dotFeatures(dots: DrawnAssets['dots']): Feature[] {
  return dots.map(({ status, positions }) =>
    feature(
      { type: 'MultiPoint', coordinates: JSON.parse(positions) },
      { status },
    ),
  );
}

export function assetFeatures({ markers, clusters }: DrawnAssets): Feature[] {
  return [
    ...markers.map(markerFeature),
    ...clusters.map(cluster =>
      pointFeature(cluster, {
        count: cluster.count,
        offNormal: cluster.hasOffNormal,
        locked: cluster.hasLocked,
        unsent: cluster.unsent ?? '',
      }),
    ),
  ];
}

export function codeFeature(marker: Marker): Feature {
  return pointFeature(marker, { code: marker.code });
}

/** Text has a source of its own, so that a font that fails to load holds up no marker. */
export function labelFeatures({ markers, clusters }: DrawnAssets): Feature[] {
  return [
    ...markers.map(codeFeature),
    ...clusters.map(cluster => pointFeature(cluster, { count: cluster.count })),
  ];
}

export function lineFeature(line: DrawnLine): Feature {
  return feature(
    { type: 'LineString', coordinates: JSON.parse(line.points) },
    {
      code: line.code,
      diameter: line.diameterMm ?? 0,
      unsent: line.unsent ?? '',
    },
  );
}

export function lineFeatures({ lines, sketch }: DrawnLines): Feature[] {
  const strokes: Pixel[][] = JSON.parse(sketch);
  const coordinates = strokes.map(stroke => stroke.map(positionOf));
  const features = lines.map(lineFeature);
  return strokes.length > 0
    ? [
        feature({ type: 'MultiLineString', coordinates }, { sketch: true }),
        ...features,
      ]
    : features;
}

/** The user's position, and the circle that they are surely within. */
export function positionFeatures({ point, accuracyMetres }: Fix): Feature[] {
  const ring = Array.from({ length: CIRCLE_SIDES + 1 }, (_, side) =>
    rulerAt(point).destination(
      toPosition(point),
      accuracyMetres,
      (360 * (side % CIRCLE_SIDES)) / CIRCLE_SIDES,
    ),
  );
  return [
    feature({ type: 'Polygon', coordinates: [ring] }, {}),
    pointFeature(point, {}),
  ];
}

/** The sources in the form of the style specification. */
export function sourcesOf(
  shapes: Record<string, FeatureCollection>,
): Record<string, { type: 'geojson'; data: FeatureCollection }> {
  return Object.fromEntries(
    Object.entries(shapes).map(([id, data]) => [id, { type: 'geojson', data }]),
  );
}
