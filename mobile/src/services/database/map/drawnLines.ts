import type { LocalDatabase } from '../types';
import { linesNear } from './bands';
import { CELL_PIXELS } from './grid';
import { readSketch } from './sketch';
import type { DrawnLine, DrawnLines, MapWindow } from './types';

/** About how many lines a zoomed-out view draws one by one, widest first. */
const LINE_BUDGET = 4_000;
/** A prime, so that the sample falls in with no pattern of the rows. */
const SAMPLE_EVERY = 13;

/** The widest diameter that no longer fits the budget (0 for unknown), or null if all do. */
async function widestLeftOut(
  db: LocalDatabase,
  near: string,
): Promise<number | null> {
  const [first] = await db.query<{ diameter: number }>(
    `SELECT IFNULL(diameterMm, 0) AS diameter FROM waterLines
     WHERE rowid % ${SAMPLE_EVERY} = 0 AND ${near} ORDER BY diameter DESC
     LIMIT 1 OFFSET ${Math.round(LINE_BUDGET / SAMPLE_EVERY)}`,
  );
  return first?.diameter ?? null;
}

function readLines(db: LocalDatabase, where: string): Promise<DrawnLine[]> {
  return db.query(
    `SELECT id, code, zoneId, diameterMm, points, unsent FROM shownWaterLines WHERE ${where}`,
  );
}

/** The lines in the window. Where they are too many, the narrow and short ones become a sketch. */
export async function drawnLines(
  db: LocalDatabase,
  { box, levelsOut }: MapWindow,
): Promise<DrawnLines> {
  const near = linesNear(box);
  const diameter = levelsOut === null ? null : await widestLeftOut(db, near);
  if (levelsOut === null || diameter === null) {
    return { lines: await readLines(db, near), sketch: '[]' };
  }
  const minor = `IFNULL(diameterMm, 0) <= ${diameter}
    AND reach < ${CELL_PIXELS * 2 ** levelsOut}`;
  const [lines, sketch] = await Promise.all([
    readLines(db, `NOT (${minor} AND unsent IS NULL) AND ${near}`),
    readSketch(db, `${minor} AND ${near}`, levelsOut),
  ]);
  return { lines, sketch: JSON.stringify(sketch) };
}
