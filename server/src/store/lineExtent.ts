import { boundsOf } from '@waterops/domain';
import type { Point } from '@waterops/domain';

/** Columns kept beside a line's points, so that an index finds the lines around a place. */
export interface LineExtent {
  west: number;
  south: number;
  east: number;
  north: number;
  /** The line's place in `HEIGHT_CLASSES`, which bounds how far south a search must look. */
  heightClass: number;
}

export const extentColumns: readonly (keyof LineExtent)[] = [
  'west',
  'south',
  'east',
  'north',
  'heightClass',
];

/** The greatest span of latitude, in degrees, in each class of lines. */
export const HEIGHT_CLASSES = [0.002, 0.016, 0.128, 180];

export function lineExtent(points: readonly Point[]): LineExtent {
  const [west, south, east, north] = boundsOf(points);
  const heightClass = HEIGHT_CLASSES.findIndex(most => north - south <= most);
  return { west, south, east, north, heightClass };
}
