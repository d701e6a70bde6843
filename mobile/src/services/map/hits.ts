import {
  decodePoints,
  metresBetween,
  nearestPointOnLine,
} from '@waterops/domain';
import type { Point } from '@waterops/domain';
import type { DrawnAssets, DrawnLine } from '../database/map';
import type { Hits } from './types';
import { metresPerPixel, zooms } from './viewport';

/** Half of a 56-point target, whatever the size that a thing is drawn at. */
const REACH_PIXELS = 28;

/** Finds what a tap meant among the things drawn, the same way on every platform. */
export function hitsAt(
  tap: Point,
  zoom: number,
  { markers, clusters }: DrawnAssets,
  lines: readonly DrawnLine[],
): Hits {
  const reach = REACH_PIXELS * metresPerPixel(tap, zoom);
  const within = <Thing>(
    things: readonly Thing[],
    placeOf: (thing: Thing) => Point,
  ): Thing[] =>
    things
      .map(thing => ({ thing, metres: metresBetween(tap, placeOf(thing)) }))
      .filter(({ metres }) => metres <= reach)
      .sort((a, b) => a.metres - b.metres)
      .map(({ thing }) => thing);

  const [nearest] = within([...clusters, ...markers], place => place);
  return {
    assets: within(markers, marker => marker),
    lines: within(lines, line =>
      nearestPointOnLine(decodePoints(line.points), tap),
    ),
    cluster: nearest && 'count' in nearest ? nearest : undefined,
    isOverview: zoom < zooms.street,
  };
}
