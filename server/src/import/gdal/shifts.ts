import type { Position } from '@waterops/domain';
import { FileProblem } from '../readers/source';
import { unknownCrs } from './crs';
import { outputOf } from './run';

/** One published way from a coordinate system to WGS 84. */
export interface Shift {
  /** Whether the system counts in metres or feet, and not in degrees. */
  isGrid: boolean;
  covers(position: Position): boolean;
}

const AREA = /BBOX\[([^\]]+)\]/g;
/** A grid on WGS 84 itself needs no shift, so it holds beyond its own zone too. */
const NO_SHIFT = /^CONVERSION\[/m;

function shiftOf(operation: string): Shift {
  // The operation's own area follows those of its steps.
  const area = [...operation.matchAll(AREA)].at(-1)?.[1];
  const [south, west, north, east] = area?.split(',').map(Number) ?? [];
  const isAnywhere = !area || NO_SHIFT.test(operation);
  return {
    isGrid: /PROJCRS\[|"False easting"/.test(operation),
    covers: ([lng, lat]) =>
      isAnywhere ||
      (lat >= south &&
        lat <= north &&
        (west <= east
          ? lng >= west && lng <= east
          : lng >= west || lng <= east)),
  };
}

/** Where none of these covers a place, PROJ silently applies no shift, which it calls "ballpark". */
export async function knownShifts(crs: string): Promise<Shift[]> {
  const listing = await outputOf('projinfo', [
    ...['-s', crs, '-t', 'EPSG:4326', '-o', 'WKT2:2019', '--single-line'],
    ...['--spatial-test', 'intersects', '--grid-check', 'discard_missing'],
    '--hide-ballpark',
  ]).catch(error => {
    throw error instanceof FileProblem ? error : unknownCrs(crs);
  });
  return listing
    .split(/^Operation No\. /m)
    .slice(1)
    .map(shiftOf);
}
