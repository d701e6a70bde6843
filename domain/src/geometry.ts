import CheapRuler from 'cheap-ruler';
import type { Point } from './records';

export type Bbox = [west: number, south: number, east: number, north: number];
export type Position = [lng: number, lat: number];

export const toPosition = ({ lat, lng }: Point): Position => [lng, lat];
export const toPoint = ([lng, lat]: Position): Point => ({ lat, lng });

/** Measures in metres, to within 0.1% across a city. */
export function rulerAt(point: Point): CheapRuler {
  return new CheapRuler(point.lat, 'meters');
}

export function metresBetween(from: Point, to: Point): number {
  return rulerAt(from).distance(toPosition(from), toPosition(to));
}

export function lengthInMetres(points: readonly Point[]): number {
  return rulerAt(points[0]).lineDistance(points.map(toPosition));
}

export function nearestPointOnLine(
  points: readonly Point[],
  target: Point,
): Point {
  return toPoint(
    rulerAt(target).pointOnLine(points.map(toPosition), toPosition(target))
      .point,
  );
}

export function boundsOf(points: readonly Point[]): Bbox {
  const bounds: Bbox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of points) {
    bounds[0] = Math.min(bounds[0], lng);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], lng);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
}

export function boundsAround(centre: Point, metres: number): Bbox {
  return rulerAt(centre).bufferPoint(toPosition(centre), metres);
}
