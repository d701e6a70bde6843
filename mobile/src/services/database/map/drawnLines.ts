import type { Position } from '@waterops/domain';
import type { LocalDatabase } from '../types';
import { linesNear } from './bands';
import type { Condition } from './bands';
import { cellNumber } from './grid';
import type { CellSize } from './grid';
import type { DrawnLine, DrawnLines, MapWindow } from './types';

/** How many lines a zoomed-out view draws one by one, widest first. */
const LINE_BUDGET = 4_000;
const SKETCH_CELLS_PER_CLUSTER_CELL = 6;

interface SketchEdge {
  startCell: number;
  endCell: number;
  startLng: number;
  startLat: number;
  endLng: number;
  endLat: number;
}

/** The widest diameter that no longer fits the budget (0 for unknown), or null if all do. */
async function widestLeftOut(
  db: LocalDatabase,
  near: Condition,
): Promise<number | null> {
  const [first] = await db.query<{ diameter: number }>(
    `SELECT IFNULL(diameterMm, 0) AS diameter FROM shownWaterLines
     WHERE ${near.sql} ORDER BY diameter DESC LIMIT 1 OFFSET ${LINE_BUDGET}`,
    near.params,
  );
  return first?.diameter ?? null;
}

/**
 * Joins the line ends within each small cell into one junction and keeps one
 * stroke between two junctions. What was connected stays connected, and the
 * number of strokes depends on the screen, not on the network.
 */
async function sketchOf(
  db: LocalDatabase,
  lines: Condition,
  clusterCell: CellSize,
): Promise<Position[][]> {
  const cell = {
    width: clusterCell.width / SKETCH_CELLS_PER_CLUSTER_CELL,
    height: clusterCell.height / SKETCH_CELLS_PER_CLUSTER_CELL,
  };
  const edges = await db.query<SketchEdge>(
    `SELECT ${cellNumber('startLng', 'startLat', cell)} AS startCell,
       ${cellNumber('endLng', 'endLat', cell)} AS endCell,
       startLng, startLat, endLng, endLat
     FROM shownWaterLines WHERE ${lines.sql} AND startCell <> endCell
     GROUP BY startCell, endCell`,
    lines.params,
  );
  const junctions = new Map<number, Position>();
  for (const edge of edges) {
    junctions.set(edge.startCell, [edge.startLng, edge.startLat]);
    junctions.set(edge.endCell, [edge.endLng, edge.endLat]);
  }
  return edges.map(({ startCell, endCell }) => [
    junctions.get(startCell)!,
    junctions.get(endCell)!,
  ]);
}

function readLines(db: LocalDatabase, where: Condition): Promise<DrawnLine[]> {
  return db.query(
    `SELECT id, code, zoneId, diameterMm, points, unsent FROM shownWaterLines WHERE ${where.sql}`,
    where.params,
  );
}

/** The lines in the window. Where they are too many, the narrow and short ones become a sketch. */
export async function drawnLines(
  db: LocalDatabase,
  { bbox, cell }: MapWindow,
): Promise<DrawnLines> {
  const near = linesNear(bbox);
  const diameter = cell && (await widestLeftOut(db, near));
  if (!cell || diameter === null) {
    return { lines: await readLines(db, near), sketch: '[]' };
  }
  const minor = `IFNULL(diameterMm, 0) <= ${diameter}
    AND reach < ${cell.height} AND unsent IS NULL`;
  const [lines, sketch] = await Promise.all([
    readLines(db, { ...near, sql: `${near.sql} AND NOT (${minor})` }),
    sketchOf(db, { ...near, sql: `${near.sql} AND ${minor}` }, cell),
  ]);
  return { lines, sketch: JSON.stringify(sketch) };
}
