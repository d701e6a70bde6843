import type { Bbox, Position } from '@waterops/domain';

/*
 * The spatial index. The earth is cut into bands of latitude and rows are
 * indexed by band and longitude, so a rectangle is one range in each band.
 * A line is filed under its first point, among lines of a like reach.
 */

const ASSET_BAND_DEGREES = 0.004;
/** The greatest reach in each class of lines, which is also its bands' height. */
const REACH_CLASSES = [0.002, 0.008, 0.032, 0.256, 360];
const BANDS_PER_CLASS = 100_000;
/** Past this many bands a view is so wide that longitude excludes little. */
const MOST_LISTED_BANDS = 200;

export interface Condition {
  sql: string;
  params: number[];
}

function bandAt(lat: number, degrees: number): number {
  return Math.floor((Math.min(Math.max(lat, -90), 90) + 90) / degrees);
}

function lineBandAt(lat: number, reachClass: number): number {
  return reachClass * BANDS_PER_CLASS + bandAt(lat, REACH_CLASSES[reachClass]);
}

function bandsBetween(first: number, last: number): string {
  const count = last - first + 1;
  return count > MOST_LISTED_BANDS
    ? `band BETWEEN ${first} AND ${last}`
    : `band IN (${Array.from({ length: count }, (_, step) => first + step)})`;
}

export function assetBand(lat: number): number {
  return bandAt(lat, ASSET_BAND_DEGREES);
}

/** How far, in degrees along either axis, a line strays from its first point. */
export function reachOf(positions: readonly Position[]): number {
  const [startLng, startLat] = positions[0];
  let reach = 0;
  for (const [lng, lat] of positions) {
    reach = Math.max(reach, Math.abs(lng - startLng), Math.abs(lat - startLat));
  }
  return reach;
}

export function lineBand(startLat: number, reach: number): number {
  return lineBandAt(
    startLat,
    REACH_CLASSES.findIndex(greatest => reach <= greatest),
  );
}

export function assetsWithin([west, south, east, north]: Bbox): Condition {
  return {
    sql: `${bandsBetween(assetBand(south), assetBand(north))}
      AND lng BETWEEN ? AND ? AND lat BETWEEN ? AND ? AND retired = 0`,
    params: [west, east, south, north],
  };
}

/** Every line that enters the rectangle, and some that pass within their own length of it. */
export function linesNear([west, south, east, north]: Bbox): Condition {
  const classes = REACH_CLASSES.map(
    (greatest, reachClass) =>
      `(${bandsBetween(
        lineBandAt(south - greatest, reachClass),
        lineBandAt(north + greatest, reachClass),
      )} AND startLng BETWEEN ? AND ?)`,
  );
  // Android binds text, which only a bare column turns back into a number.
  const edge = 'CAST(? AS REAL)';
  return {
    sql: `(${classes.join(' OR ')})
      AND startLng BETWEEN ${edge} - reach AND ${edge} + reach
      AND startLat BETWEEN ${edge} - reach AND ${edge} + reach
      AND retired = 0`,
    params: [
      ...REACH_CLASSES.flatMap(greatest => [west - greatest, east + greatest]),
      west,
      east,
      south,
      north,
    ],
  };
}
