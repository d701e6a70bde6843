import { decodePoints } from '@waterops/domain';
import type {
  Asset,
  Bbox,
  Point,
  Stored,
  SuppliedNetwork,
  TraceAsset,
  TraceLine,
} from '@waterops/domain';
import { assetsIn } from './map';
import { assetsNear, linesNear } from './map/bands';
import { boxOf } from './map/grid';
import type { Shown } from './records';
import type { LocalDatabase } from './types';

// A trace may read a whole city, so these two fetch only the columns that it uses.
async function bareLines(
  db: LocalDatabase,
  inService: string,
): Promise<TraceLine[]> {
  const rows = await db.query<Stored<Omit<TraceLine, 'retired'>>>(
    `SELECT id, code, zoneId, points, inlet FROM shownWaterLines WHERE ${inService}`,
  );
  return rows.map(({ id, code, zoneId, points, inlet }) => ({
    id,
    code,
    zoneId,
    points: decodePoints(points!),
    inlet: Boolean(inlet),
    retired: false,
  }));
}

function bareAssets(db: LocalDatabase, bbox: Bbox): Promise<TraceAsset[]> {
  const [west, south, east, north] = bbox;
  return db.query(
    `SELECT id, code, type, lat, lng, retired, kind, status, statusAt, normalStatus, condition
       FROM shownAssets
      WHERE ${assetsNear(boxOf(bbox))} AND lng BETWEEN ? AND ? AND lat BETWEEN ? AND ?`,
    [west, east, south, north],
  );
}

/** The network as a trace reads it, with the user's unsent work laid over it. */
export function localNetwork(db: LocalDatabase): SuppliedNetwork<Shown<Asset>> {
  return {
    linesIn: bbox => bareLines(db, linesNear(boxOf(bbox))),
    assetsIn: bbox => assetsIn(db, bbox),
    bareAssetsIn: bbox => bareAssets(db, bbox),
    pause: () => new Promise(resume => setTimeout(resume)),
    async sources() {
      const [wells, inlets] = await Promise.all([
        db.query<Point>(
          `SELECT lat, lng FROM shownAssets
            WHERE type = 'well' AND status != 'stopped' AND retired = 0`,
        ),
        bareLines(db, 'inlet = 1 AND retired = 0'),
      ]);
      return [...wells, ...inlets.map(({ points }) => points[0])];
    },
  };
}
