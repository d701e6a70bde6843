import type { Stored } from '@waterops/domain';
import type { LocalDatabase } from '../types';
import { assetsNear } from './bands';
import { CELL_PIXELS, cornerOf, pixelOf } from './grid';
import type { Pixel } from './grid';
import type {
  Cluster,
  DrawnAssets,
  MapFilter,
  MapWindow,
  Marker,
} from './types';

/** Groups nearer than this share of a cell would be drawn on top of each other. */
const CROWDED_SHARE = 0.72;

/** The marker's own fields mean something only in a group of one. */
interface Group extends Stored<Marker> {
  count: number;
  firstCell: number;
  lastCell: number;
  firstBand: number;
  lastBand: number;
  closed: number;
}

function toMarker(row: Stored<Marker>): Marker {
  const { id, code, type, status, lat, lng, unsent } = row;
  const underMaintenance = row.underMaintenance > 0;
  return { id, code, type, status, lat, lng, underMaintenance, unsent };
}

function toCluster(group: Group): Cluster {
  return {
    lat: group.lat,
    lng: group.lng,
    count: group.count,
    bounds: [
      ...cornerOf(group.firstCell, group.lastBand + 1),
      ...cornerOf(group.lastCell + 1, group.firstBand),
    ],
    hasClosed: group.closed > 0,
    hasLocked: group.underMaintenance > 0,
    unsent: group.unsent,
  };
}

/** The larger group keeps its place, so a merge never makes a new overlap. */
function absorb(host: Group, guest: Group): void {
  host.count += guest.count;
  host.closed += guest.closed;
  host.underMaintenance += guest.underMaintenance;
  host.firstCell = Math.min(host.firstCell, guest.firstCell);
  host.lastCell = Math.max(host.lastCell, guest.lastCell);
  host.firstBand = Math.min(host.firstBand, guest.firstBand);
  host.lastBand = Math.max(host.lastBand, guest.lastBand);
  if (host.unsent !== 'failed') {
    host.unsent = guest.unsent ?? host.unsent;
  }
}

function mergeCrowded(largestFirst: Group[], levelsOut: number): Group[] {
  const crowded = CROWDED_SHARE * CELL_PIXELS * 2 ** levelsOut;
  const kept: { group: Group; at: Pixel }[] = [];
  for (const group of largestFirst) {
    const [x, y] = pixelOf([group.lng, group.lat]);
    const host = kept.find(
      ({ at }) => Math.hypot(at[0] - x, at[1] - y) < crowded,
    );
    if (host) {
      absorb(host.group, group);
    } else {
      kept.push({ group, at: [x, y] });
    }
  }
  return kept.map(({ group }) => group);
}

/**
 * Counts a table by the grid's cells, which its index gives in order. Through
 * the view, or by larger cells at once, SQLite would sort every asset.
 */
function cellsOf(table: string, unsent: string, where: string): string {
  return `SELECT id, code, type, status, COUNT(*) AS members,
      SUM(lat) AS lats, SUM(lng) AS lngs, band, cell, ${unsent} AS unsent,
      SUM(status = 'closed') AS closed, SUM(underMaintenance) AS locked
    FROM ${table} WHERE ${where} GROUP BY band, cell`;
}

/** Every asset in the window that no filter hides, alone or counted in a cluster. */
export async function drawnAssets(
  db: LocalDatabase,
  { box, levelsOut }: MapWindow,
  hidden: readonly MapFilter[],
): Promise<DrawnAssets> {
  const where = [
    assetsNear(box),
    ...hidden.map(() => '? NOT IN (type, status)'),
  ].join(' AND ');

  if (levelsOut === null) {
    const rows = await db.query<Stored<Marker>>(
      `SELECT id, code, type, status, lat, lng, underMaintenance, unsent
       FROM shownAssets WHERE ${where} ORDER BY id`,
      hidden,
    );
    return { markers: rows.map(toMarker), clusters: [] };
  }

  const notReplaced = 'id NOT IN (SELECT id FROM pendingAssets)';
  // Of 'failed' and 'pending', MIN picks the one that needs attention.
  const groups = await db.query<Group>(
    `SELECT id, code, type, status, SUM(members) AS count, MIN(unsent) AS unsent,
       SUM(lats) / SUM(members) AS lat, SUM(lngs) / SUM(members) AS lng,
       MIN(cell) AS firstCell, MAX(cell) AS lastCell,
       MIN(band) AS firstBand, MAX(band) AS lastBand,
       SUM(closed) AS closed, SUM(locked) AS underMaintenance
     FROM (${cellsOf('assets', 'NULL', `${where} AND ${notReplaced}`)}
       UNION ALL ${cellsOf('pendingAssets', 'MIN(unsent)', where)})
     GROUP BY band >> ${levelsOut}, cell >> ${levelsOut}
     ORDER BY count DESC, firstCell, firstBand`,
    [...hidden, ...hidden],
  );
  const merged = mergeCrowded(groups, levelsOut);
  return {
    markers: merged.filter(group => group.count === 1).map(toMarker),
    clusters: merged.filter(group => group.count > 1).map(toCluster),
  };
}
