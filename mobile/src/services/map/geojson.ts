import { toPosition } from '@waterops/domain';
import type { Point } from '@waterops/domain';
import type {
  Feature,
  FeatureCollection,
  GeoJsonProperties,
  Geometry,
} from 'geojson';

export function collectionOf(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export function feature(
  geometry: Geometry,
  properties: GeoJsonProperties,
): Feature {
  return { type: 'Feature', geometry, properties };
}

export function pointFeature(
  point: Point,
  properties: GeoJsonProperties,
): Feature {
  return feature({ type: 'Point', coordinates: toPosition(point) }, properties);
}
