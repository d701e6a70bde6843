import type { LocalDatabase } from '../types';
import type { Pixel } from './grid';

/** A sketch's squares are 2⁴ pixels across on the screen. */
const SQUARE_BITS = 4;
/** More than the grid's width in pixels. */
const SQUARES_PER_ROW = 2 ** 24;
/**
 * Joins the line ends within each small square into one junction and keeps one
 * stroke between two junctions. What was connected stays connected, and the
 * number of strokes depends on the screen, not on the network.
 */
export async function readSketch(
  db: LocalDatabase,
  where: string,
  levelsOut: number,
): Promise<Pixel[][]> {
  const side = 2 ** (SQUARE_BITS + levelsOut);
  const square = (end: string): string =>
    `${end}Y / ${side} * ${SQUARES_PER_ROW} + ${end}X / ${side}`;
  const both = `${square('start')}, ${square('end')}`;
  // One text crosses from SQLite far more quickly than thousands of rows.
  const [{ ends }] = await db.query<{ ends: string | null }>(
    `SELECT group_concat(printf('[[%d,%d],[%d,%d]]', startX, startY, endX, endY)) AS ends
     FROM (SELECT startX, startY, endX, endY FROM waterLines
       WHERE straddle >= ${side} AND ${square('start')} <> ${square('end')} AND ${where}
       GROUP BY MIN(${both}), MAX(${both}))`,
  );
  const junctions = new Map<number, Pixel>();
  const junctionAt = (pixel: Pixel): Pixel => {
    const key =
      Math.trunc(pixel[1] / side) * SQUARES_PER_ROW +
      Math.trunc(pixel[0] / side);
    const junction = junctions.get(key) ?? pixel;
    junctions.set(key, junction);
    return junction;
  };
  const strokes: Pixel[][] = JSON.parse(`[${ends ?? ''}]`);
  return strokes.map(stroke => stroke.map(junctionAt));
}
