import { boundsOf } from '@waterops/domain';
import type { Asset, Bbox, WaterLine } from '@waterops/domain';
import { readShown } from '../records';
import type { Shown } from '../records';
import { forList, LIST } from '../statements';
import type { LocalDatabase } from '../types';
import { assetsWithin, linesNear } from './bands';

type Extent = Record<'west' | 'south' | 'east' | 'north', number>;

/** In the order of `ids`, however many they are. */
export async function assetsById(
  db: LocalDatabase,
  ids: readonly string[],
): Promise<Shown<Asset>[]> {
  const parts = await Promise.all(
    forList(`WHERE id IN ${LIST}`, ids).map(({ sql, params }) =>
      readShown(db, 'assets', sql, params),
    ),
  );
  const found = new Map(parts.flat().map(asset => [asset.id, asset]));
  return ids.flatMap(id => found.get(id) ?? []);
}

/** The assets in service inside a rectangle. */
export function assetsIn(
  db: LocalDatabase,
  bbox: Bbox,
): Promise<Shown<Asset>[]> {
  const { sql, params } = assetsWithin(bbox);
  return readShown(db, 'assets', `WHERE ${sql}`, params);
}

/** The lines in service whose bounds meet a rectangle. */
export async function linesIn(
  db: LocalDatabase,
  bbox: Bbox,
): Promise<Shown<WaterLine>[]> {
  const { sql, params } = linesNear(bbox);
  const lines = await readShown(db, 'waterLines', `WHERE ${sql}`, params);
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
  const assets = `SELECT MIN(lng) AS west, MIN(lat) AS south, MAX(lng) AS east, MAX(lat) AS north
    FROM shownAssets WHERE retired = 0`;
  const lines = `SELECT MIN(MIN(startLng, endLng)) AS west, MIN(MIN(startLat, endLat)) AS south,
      MAX(MAX(startLng, endLng)) AS east, MAX(MAX(startLat, endLat)) AS north
    FROM shownWaterLines WHERE retired = 0`;
  // One statement, or a page stored in between could pass for zones with nothing in them.
  const [found] = await db.query<Extent>(
    `SELECT * FROM (
       ${assets} AND zoneId IN (${zoneIds.map(() => '?')})
       UNION ALL ${assets} UNION ALL ${lines})
     WHERE west IS NOT NULL LIMIT 1`,
    zoneIds,
  );
  return found ? [found.west, found.south, found.east, found.north] : null;
}
