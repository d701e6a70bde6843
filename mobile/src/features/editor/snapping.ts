import {
  decodePoints,
  metresBetween,
  nearestPointOnLine,
} from '@waterops/domain';
import type { Point } from '@waterops/domain';
import type { Hits } from '../../services/map';

export interface Snap {
  point: Point;
  /** The code of the asset or line that the point now lies on. */
  joins?: string;
}

/** Nearer than this to a line's end, a tap means the end and not a tee beside it. */
const END_METRES = 5;

/** Moves a tap onto the nearest asset in reach, or else onto another line, so that the network has no gaps. */
export function snap(
  tap: Point,
  { assets: [asset], lines }: Hits,
  ownId: string,
): Snap {
  if (asset) {
    return { point: { lat: asset.lat, lng: asset.lng }, joins: asset.code };
  }
  const line = lines.find(({ id }) => id !== ownId);
  if (!line) {
    return { point: tap };
  }
  const points = decodePoints(line.points);
  const nearest = nearestPointOnLine(points, tap);
  const [end] = [points[0], points[points.length - 1]]
    .filter(point => metresBetween(point, nearest) <= END_METRES)
    .sort((a, b) => metresBetween(a, nearest) - metresBetween(b, nearest));
  return { point: end ?? nearest, joins: line.code };
}
