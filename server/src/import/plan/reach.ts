import { boundsAround, boundsOf } from '@waterops/domain';
import type { Bbox, Point } from '@waterops/domain';
import { importLimits } from '../options';
import { RowProblem } from '../problems';

function isWithin([west, south, east, north]: Bbox, at: Point): boolean {
  return at.lng >= west && at.lng <= east && at.lat >= south && at.lat <= north;
}

export function cornersOf([west, south, east, north]: Bbox): Point[] {
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

/** The range that holds all values but the stray ones: Tukey's outer fences. */
function usualRange(values: number[]): [low: number, high: number] {
  const sorted = Float64Array.from(values).sort();
  const skipped = Math.floor(sorted.length / 4);
  const [lower, upper] = [sorted[skipped], sorted[sorted.length - 1 - skipped]];
  const margin = 3 * (upper - lower);
  const usual = sorted.filter(
    value => value >= lower - margin && value <= upper + margin,
  );
  return [usual[0], usual[usual.length - 1]];
}

function usualCorners(points: readonly Point[]): Point[] {
  const [west, east] = usualRange(points.map(({ lng }) => lng));
  const [south, north] = usualRange(points.map(({ lat }) => lat));
  return cornersOf([west, south, east, north]);
}

function farCause(reach: Bbox, { lat, lng }: Point): string {
  if (isWithin(reach, { lat: lng, lng: lat })) {
    return 'Latitude and longitude are probably swapped. If this row is the right one, give --allow-far';
  }
  return lat === 0 && lng === 0
    ? 'The position was probably never recorded'
    : 'Check its signs and the coordinate system (--crs), or give --allow-far if it is right';
}

/**
 * A check that refuses points far from the network. The first file of a new
 * city has no network to be near, so its rows are held against each other.
 */
export function reachCheck(
  network: readonly Point[],
  fileSample: readonly Point[],
): (points: readonly Point[]) => void {
  const isFirstFile = network.length === 0;
  const reference = isFirstFile ? usualCorners(fileSample) : network;
  const reach = boundsOf(
    cornersOf(boundsOf(reference)).flatMap(corner =>
      cornersOf(boundsAround(corner, importLimits.distanceKm * 1000)),
    ),
  );
  const neighbours = isFirstFile ? 'the other rows' : 'the existing network';
  return points => {
    const far = points.find(point => !isWithin(reach, point));
    if (far) {
      throw new RowProblem(
        `latitude ${far.lat}, longitude ${far.lng} is more than ${importLimits.distanceKm} km from ${neighbours}. ${farCause(reach, far)}`,
      );
    }
  };
}
