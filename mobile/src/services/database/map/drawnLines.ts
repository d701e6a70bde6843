import type { LocalDatabase } from '../types';
import { linesNear } from './bands';
import { CELL_PIXELS } from './grid';
import { readSketch } from './sketch';
import type { DrawnLine, DrawnLines, MapWindow } from './types';

/** About how many lines a zoomed-out view draws one by one, widest first. */
const LINE_BUDGET = 4_000;
/** A prime, so that the sample falls in with no pattern of the rows. */
const SAMPLE_EVERY = 13;
const COLUMNS = 'id, code, zoneId, diameterMm, points';
/** By rowid, which the index holds. The view goes by id, and so reads the row of every line. */
const NOT_REPLACED = `rowid NOT IN (
  SELECT rowid FROM waterLines WHERE id IN (SELECT id FROM pendingWaterLines))`;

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

/** The lines in the window. Where they are too many, the narrow and short ones become a sketch. */
export async function drawnLines(
  db: LocalDatabase,
  { box, levelsOut }: MapWindow,
): Promise<DrawnLines> {
  const near = linesNear(box);
  const diameter = levelsOut === null ? null : await widestLeftOut(db, near);
  if (levelsOut === null || diameter === null) {
    const lines = await db.query<DrawnLine>(
      `SELECT ${COLUMNS}, unsent FROM shownWaterLines WHERE ${near}`,
    );
    return { lines, sketch: '[]' };
  }
  const minor = `IFNULL(diameterMm, 0) <= ${diameter}
    AND reach < ${CELL_PIXELS * 2 ** levelsOut}`;
  const [lines, sketch] = await Promise.all([
    db.query<DrawnLine>(
      `SELECT ${COLUMNS}, NULL AS unsent FROM waterLines WHERE rowid IN (
         SELECT rowid FROM waterLines WHERE NOT (${minor}) AND ${near} AND ${NOT_REPLACED})
       UNION ALL SELECT ${COLUMNS}, unsent FROM pendingWaterLines WHERE ${near}`,
    ),
    readSketch(db, `${minor} AND ${near} AND ${NOT_REPLACED}`, levelsOut),
  ]);
  return { lines, sketch: JSON.stringify(sketch) };
}
