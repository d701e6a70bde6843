import {
  decodePoints,
  metresBetween,
  nearestPointOnLine,
  rulerAt,
  toPoint,
  toPosition,
} from '@waterops/domain';
import type { Point, Position } from '@waterops/domain';
import type { DrawnAssets, DrawnLine, Marker } from '../database/map';
import type { Hits, Pin } from './types';
import { metresPerPixel, zooms } from './viewport';

/** Half of a 56-point target, whatever the size that a thing is drawn at. */
const REACH_PIXELS = 28;
/** A pin is tapped on its head, which stands above its place. */
const PIN_HEAD_PIXELS = 20;

export interface Drawn extends DrawnAssets {
  lines: readonly DrawnLine[];
  /** Drawn whatever the filters and the zoom. */
  selected: readonly Marker[];
  pins: readonly Pin[];
}

/** Finds what a tap meant among the things drawn, the same way on every platform. */
export function hitsAt(
  tap: Point,
  zoom: number,
  { markers, clusters, dots, lines, selected, pins }: Drawn,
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

  const headOf = (pin: Pin): Point =>
    toPoint(
      rulerAt(pin).offset(
        toPosition(pin),
        0,
        PIN_HEAD_PIXELS * metresPerPixel(tap, zoom),
      ),
    );

  const assets = [
    ...selected,
    ...markers.filter(({ id }) => !selected.some(one => one.id === id)),
  ];
  const [nearest] = within([...assets, ...pins, ...clusters], place => place);
  return {
    assets: within(assets, asset => asset),
    pins: within(pins, headOf),
    hasDots: dots.some(
      ({ positions }) =>
        within<Position>(JSON.parse(positions), toPoint).length > 0,
    ),
    lines: within(lines, line =>
      nearestPointOnLine(decodePoints(line.points), tap),
    ),
    cluster: nearest && 'count' in nearest ? nearest : undefined,
    isOverview: zoom < zooms.street,
  };
}
