import { boundsOf } from '@waterops/domain';
import type { Asset, Bbox, RecordOf, WaterLine } from '@waterops/domain';
import { readShown } from '../records';
import type { Shown } from '../records';
import { forList, LIST } from '../statements';
import type { LocalDatabase } from '../types';
import { assetsNear, linesNear } from './bands';
import { boxOf, positionOf } from './grid';

type Extent = Record<'west' | 'south' | 'east' | 'north' | 'inPixels', number>;

/** In the order of `ids`, however many they are. */
export async function recordsById<C extends 'assets' | 'waterLines'>(
  db: LocalDatabase,
  collection: C,
  ids: readonly string[],
): Promise<Shown<RecordOf<C>>[]> {
  const parts = await Promise.all(
    forList(`WHERE id IN ${LIST}`, ids).map(({ sql, params }) =>
      readShown(db, collection, sql, params),
    ),
  );
  const found = new Map(
    parts.flatMap(part => part.map(row => [row.id, row] as const)),
  );
  return ids.flatMap(id => found.get(id) ?? []);
}

export function assetsById(
  db: LocalDatabase,
  ids: readonly string[],
): Promise<Shown<Asset>[]> {
  return recordsById(db, 'assets', ids);
}

/** The assets in service inside a rectangle. */
export function assetsIn(
  db: LocalDatabase,
  bbox: Bbox,
): Promise<Shown<Asset>[]> {
  const [west, south, east, north] = bbox;
  return readShown(
    db,
    'assets',
    `WHERE ${assetsNear(boxOf(bbox))} AND lng BETWEEN ? AND ? AND lat BETWEEN ? AND ?`,
    [west, east, south, north],
  );
}

/** The lines in service whose bounds meet a rectangle. */
export async function linesIn(
  db: LocalDatabase,
  bbox: Bbox,
): Promise<Shown<WaterLine>[]> {
  const lines = await readShown(
    db,
    'waterLines',
    `WHERE ${linesNear(boxOf(bbox))}`,
  );
  return lines.filter(({ points }) => {
    const [west, south, east, north] = boundsOf(points);
    return (
      west <= bbox[2] && east >= bbox[0] && south <= bbox[3] && north >= bbox[1]
    );
  });
}

export async function hasAssets(db: LocalDatabase): Promise<boolean> {
  const rows = await db.query(
    'SELECT 1 FROM shownAssets WHERE retired = 0 LIMIT 1',
  );
  return rows.length > 0;
}

/** The bounds of the assets in some zones, or failing that of all assets, or of the lines. */
export async function homeBounds(
  db: LocalDatabase,
  zoneIds: readonly string[],
): Promise<Bbox | null> {
  const assets = `SELECT MIN(lng) AS west, MIN(lat) AS south, MAX(lng) AS east, MAX(lat) AS north,
    0 AS inPixels FROM shownAssets WHERE retired = 0`;
  const lines = `SELECT MIN(MIN(startX, endX)), MAX(MAX(startY, endY)),
      MAX(MAX(startX, endX)), MIN(MIN(startY, endY)), 1
    FROM shownWaterLines WHERE retired = 0`;
  // One statement, or a page stored in between could pass for zones with nothing in them.
  const [found] = await db.query<Extent>(
    `SELECT * FROM (
       ${assets} AND zoneId IN (${zoneIds.map(() => '?')})
       UNION ALL ${assets} UNION ALL ${lines})
     WHERE west IS NOT NULL LIMIT 1`,
    zoneIds,
  );
  if (!found) {
    return null;
  }
  const { west, south, east, north, inPixels } = found;
  return inPixels
    ? [...positionOf([west, south]), ...positionOf([east, north])]
    : [west, south, east, north];
}
