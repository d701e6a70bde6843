import { boundsOf, toPoint } from '@waterops/domain';
import type { Bbox, OutlinedZone, Position } from '@waterops/domain';
import type { Feature } from 'geojson';
import { feature } from './geojson';
import { zoomShowing } from './viewport';

type Boundary = OutlinedZone['boundary'];

/** A zone this wide on the screen has room for its name. */
const LARGE_PIXELS = 100;

export function outlineBounds(boundary: Boundary): Bbox {
  return boundsOf((boundary.flat(2) as Position[]).map(toPoint));
}

/** The middle of the widest stretch across a zone. Unlike a centroid, it is inside a zone of any shape. */
export function namePlace(boundary: Boundary): Position | undefined {
  let best: { width: number; place?: Position } = { width: 0 };
  for (const rings of boundary) {
    const [, south, , north] = outlineBounds([rings]);
    const lat = (south + north) / 2;
    const crossings = rings
      .flatMap(ring =>
        ring.slice(1).flatMap(([x, y], at) => {
          const [fromX, fromY] = ring[at];
          return y > lat === fromY > lat
            ? []
            : fromX + ((x - fromX) * (lat - fromY)) / (y - fromY);
        }),
      )
      .sort((a, b) => a - b);
    for (let at = 0; at < crossings.length; at += 2) {
      const width = crossings[at + 1] - crossings[at];
      if (width > best.width) {
        best = { width, place: [crossings[at] + width / 2, lat] };
      }
    }
  }
  return best.place;
}

export function zoneFeatures(zones: readonly OutlinedZone[]): Feature[] {
  return zones.map(({ name, boundary }) =>
    feature(
      { type: 'MultiLineString', coordinates: boundary.flat() },
      { name },
    ),
  );
}

export function zoneNameFeatures(zones: readonly OutlinedZone[]): Feature[] {
  return zones.flatMap(({ name, boundary }) => {
    const coordinates = namePlace(boundary);
    const [west, , east] = outlineBounds(boundary);
    const largeFrom = zoomShowing(east - west, LARGE_PIXELS);
    return coordinates
      ? feature({ type: 'Point', coordinates }, { name, largeFrom })
      : [];
  });
}
