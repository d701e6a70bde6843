import type { Position } from '@waterops/domain';
import { cellAt, pixelOf } from './grid';
import type { PixelBox } from './grid';

/*
 * The spatial index. The grid is cut into bands and rows are indexed by band
 * and then eastwards, so a rectangle is one range in each band. A line is filed
 * under its first point, among lines of a like reach.
 */

/** The greatest reach in each class of lines, which is also its bands' height. */
const REACH_CLASSES = [48, 192, 768, 6_144, 2 ** 24];
const BANDS_PER_CLASS = 1_000_000;
/** Past this many bands a view is so wide that its sides exclude little. */
const MOST_LISTED_BANDS = 200;

function lineBandAt(y: number, reachClass: number): number {
  return (
    reachClass * BANDS_PER_CLASS + Math.floor(y / REACH_CLASSES[reachClass])
  );
}

function bandsBetween(first: number, last: number): string {
  const count = last - first + 1;
  return count > MOST_LISTED_BANDS
    ? `band BETWEEN ${first} AND ${last}`
    : `band IN (${Array.from({ length: count }, (_, step) => first + step)})`;
}

/**
 * `reach` is how far a line strays from its first point along either axis.
 * `straddle` holds the bits in which its points differ, so a line leaves its
 * square of 2ⁿ pixels exactly when that is 2ⁿ or more.
 */
export const linePlaceColumns = [
  'band',
  'reach',
  'straddle',
  'startX',
  'startY',
  'endX',
  'endY',
];

export function linePlace(positions: readonly Position[]): number[] {
  const pixels = positions.map(pixelOf);
  const [startX, startY] = pixels[0];
  const [endX, endY] = pixels[pixels.length - 1];
  let reach = 0;
  let straddle = 0;
  for (const [x, y] of pixels) {
    reach = Math.max(reach, Math.abs(x - startX), Math.abs(y - startY));
    straddle |= (x ^ startX) | (y ^ startY);
  }
  const reachClass = REACH_CLASSES.findIndex(greatest => reach <= greatest);
  const band = lineBandAt(startY, reachClass);
  return [band, reach, straddle, startX, startY, endX, endY];
}

/** SQL for the assets in service in every cell that the box touches. */
export function assetsNear(box: PixelBox): string {
  const [left, top, right, bottom] = box.map(cellAt);
  return `${bandsBetween(top, bottom)}
    AND cell BETWEEN ${left} AND ${right} AND retired = 0`;
}

/** SQL for every line in service that enters the box, and some that pass within their own length of it. */
export function linesNear([left, top, right, bottom]: PixelBox): string {
  const classes = REACH_CLASSES.map(
    (greatest, reachClass) =>
      `(${bandsBetween(
        lineBandAt(top - greatest, reachClass),
        lineBandAt(bottom + greatest, reachClass),
      )} AND startX BETWEEN ${left - greatest} AND ${right + greatest})`,
  );
  return `(${classes.join(' OR ')})
    AND startX BETWEEN ${left} - reach AND ${right} + reach
    AND startY BETWEEN ${top} - reach AND ${bottom} + reach
    AND retired = 0`;
}
