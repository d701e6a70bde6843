import type { Stored } from '@waterops/domain';
import type { LocalDatabase } from '../types';
import { assetsWithin } from './bands';
import { cellNumber } from './grid';
import type { CellSize } from './grid';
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
  west: number;
  south: number;
  east: number;
  north: number;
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
    bounds: [group.west, group.south, group.east, group.north],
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
  host.west = Math.min(host.west, guest.west);
  host.south = Math.min(host.south, guest.south);
  host.east = Math.max(host.east, guest.east);
  host.north = Math.max(host.north, guest.north);
  if (host.unsent !== 'failed') {
    host.unsent = guest.unsent ?? host.unsent;
  }
}

function mergeCrowded(largestFirst: Group[], cell: CellSize): Group[] {
  const kept: Group[] = [];
  for (const group of largestFirst) {
    const host = kept.find(
      other =>
        Math.hypot(
          (other.lng - group.lng) / cell.width,
          (other.lat - group.lat) / cell.height,
        ) < CROWDED_SHARE,
    );
    if (host) {
      absorb(host, group);
    } else {
      kept.push(group);
    }
  }
  return kept;
}

/** Every asset in the window that no filter hides, alone or counted in a cluster. */
export async function drawnAssets(
  db: LocalDatabase,
  { bbox, cell }: MapWindow,
  hidden: readonly MapFilter[],
): Promise<DrawnAssets> {
  const within = assetsWithin(bbox);
  const slots = hidden.map(() => '?');
  const source = `FROM shownAssets WHERE ${within.sql}
    AND type NOT IN (${slots}) AND status NOT IN (${slots})`;
  const params = [...within.params, ...hidden, ...hidden];

  if (!cell) {
    const rows = await db.query<Stored<Marker>>(
      `SELECT id, code, type, status, lat, lng, underMaintenance, unsent
       ${source} ORDER BY id`,
      params,
    );
    return { markers: rows.map(toMarker), clusters: [] };
  }

  // Of 'failed' and 'pending', MIN picks the one that needs attention.
  const groups = await db.query<Group>(
    `SELECT id, code, type, status, COUNT(*) AS count,
       AVG(lat) AS lat, AVG(lng) AS lng, MIN(unsent) AS unsent,
       MIN(lng) AS west, MIN(lat) AS south, MAX(lng) AS east, MAX(lat) AS north,
       SUM(status = 'closed') AS closed, SUM(underMaintenance) AS underMaintenance
     ${source} GROUP BY ${cellNumber('lng', 'lat', cell)}
     ORDER BY count DESC, west, south`,
    params,
  );
  const merged = mergeCrowded(groups, cell);
  return {
    markers: merged.filter(group => group.count === 1).map(toMarker),
    clusters: merged.filter(group => group.count > 1).map(toCluster),
  };
}
