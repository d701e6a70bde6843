import { isOffNormal } from '@waterops/domain';
import type { Stored } from '@waterops/domain';
import { CELL_PIXELS, pixelOf } from './grid';
import type { Pixel } from './grid';
import { traits } from './traits';
import type { Cluster, MarkerRow } from './types';

/** Markers nearer than this on the screen would hide each other. */
const TOUCHING_PIXELS = 16;
/** With this many groups in the window, clusters would pave over the network. */
const THRONG = 300;

/** One or more assets. The marker's own fields mean something only in a group of one. */
export interface Group extends Stored<MarkerRow> {
  count: number;
  offNormal: number;
  west: number;
  south: number;
  east: number;
  north: number;
}

export function groupOfOne(row: Stored<MarkerRow>): Group {
  const { lat, lng } = row;
  const offNormal = Number(isOffNormal(row));
  return {
    ...row,
    count: 1,
    offNormal,
    west: lng,
    south: lat,
    east: lng,
    north: lat,
  };
}

/** SQL that gathers the assets which share a quarter of a cell's side on the screen. */
export function groupsWhere(where: string, levelsOut: number): string {
  const shift = levelsOut - 2;
  return `SELECT id, code, type, kind, status, normalStatus, NULL AS unsent,
      COUNT(*) AS count, SUM(traits & ${traits.offNormal}) AS offNormal, SUM(underMaintenance) AS underMaintenance,
      AVG(lat) AS lat, AVG(lng) AS lng,
      MIN(lng) AS west, MIN(lat) AS south, MAX(lng) AS east, MAX(lat) AS north
    FROM assets WHERE ${where}
    GROUP BY ${shift < 0 ? '+id' : `band >> ${shift}, cell >> ${shift}`}`;
}

export function toCluster(group: Group): Cluster {
  const { lat, lng, count, west, south, east, north, unsent } = group;
  return {
    lat,
    lng,
    count,
    bounds: [west, south, east, north],
    hasOffNormal: group.offNormal > 0,
    hasLocked: group.underMaintenance > 0,
    unsent,
  };
}

/** The host keeps its place, so a merge never makes a new overlap. */
function absorb(host: Group, guest: Group): void {
  host.count += guest.count;
  host.offNormal += guest.offNormal;
  host.underMaintenance += guest.underMaintenance;
  host.west = Math.min(host.west, guest.west);
  host.south = Math.min(host.south, guest.south);
  host.east = Math.max(host.east, guest.east);
  host.north = Math.max(host.north, guest.north);
  if (host.unsent !== 'failed') {
    host.unsent = guest.unsent ?? host.unsent;
  }
}

/** A cluster's reach grows with its disc, and in a throng well beyond it. */
function reachOf({ count }: Group, groupCount: number): number {
  const perDoubling = 3 + 9 * Math.min(groupCount / THRONG, 1);
  return Math.min(
    TOUCHING_PIXELS + perDoubling * Math.log2(count),
    CELL_PIXELS,
  );
}

const AROUND = [-1, 0, 1].flatMap(east =>
  [-1, 0, 1].map(south => [east, south]),
);

export function mergeCrowded(groups: Group[], levelsOut: number): Group[] {
  const byCell = new Map<string, { group: Group; at: Pixel }[]>();
  const largestFirst = [...groups].sort(
    (a, b) => b.count - a.count || a.lng - b.lng || a.lat - b.lat,
  );
  return largestFirst.filter(group => {
    const [x, y] = pixelOf([group.lng, group.lat]).map(
      pixels => pixels / 2 ** levelsOut,
    );
    const cellAt = ([east, south]: number[]): string =>
      `${Math.floor(x / CELL_PIXELS) + east} ${Math.floor(y / CELL_PIXELS) + south}`;
    const [host] = AROUND.flatMap(step => byCell.get(cellAt(step)) ?? [])
      .map(kept => ({
        ...kept,
        away: Math.hypot(kept.at[0] - x, kept.at[1] - y),
      }))
      .filter(kept => kept.away < reachOf(kept.group, groups.length))
      .sort((a, b) => a.away - b.away);
    if (host) {
      absorb(host.group, group);
    } else {
      const cell = cellAt([0, 0]);
      byCell.set(cell, [...(byCell.get(cell) ?? []), { group, at: [x, y] }]);
    }
    return !host;
  });
}
