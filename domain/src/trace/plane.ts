import { boundsAround } from '../geometry';
import type { Point } from '../records';

/** Metres east and north of the break. */
export type Xy = readonly [x: number, y: number];

export interface Plane {
  toXy(point: Point): Xy;
  toPoint(xy: Xy): Point;
}

export function planeAround(origin: Point): Plane {
  const [, , east, north] = boundsAround(origin, 1);
  const lngPerMetre = east - origin.lng;
  const latPerMetre = north - origin.lat;
  return {
    toXy: ({ lat, lng }) => [
      (lng - origin.lng) / lngPerMetre,
      (lat - origin.lat) / latPerMetre,
    ],
    toPoint: ([x, y]) => ({
      lat: origin.lat + y * latPerMetre,
      lng: origin.lng + x * lngPerMetre,
    }),
  };
}

export function distance(a: Xy, b: Xy): number {
  return Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);
}

export function between(a: Xy, b: Xy, share: number): Xy {
  return [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share];
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}

/** Whether the bounds of a segment come within `reach` of a point along both axes. */
export function isWithinReach(
  a: Xy,
  b: Xy,
  centre: Xy,
  reach: number,
): boolean {
  return (
    spansZero(a[0] - centre[0], b[0] - centre[0], reach) &&
    spansZero(a[1] - centre[1], b[1] - centre[1], reach)
  );
}

function spansZero(one: number, other: number, slack: number): boolean {
  return (one <= slack || other <= slack) && (one >= -slack || other >= -slack);
}
