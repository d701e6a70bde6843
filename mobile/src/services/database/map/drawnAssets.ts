import type { Stored } from '@waterops/domain';
import type { LocalDatabase } from '../types';
import { assetsNear } from './bands';
import { groupOfOne, groupsWhere, mergeCrowded, toCluster } from './crowds';
import type { Group } from './crowds';
import { assetsToVerify } from './toVerify';
import { traits, withAnyOf } from './traits';
import type {
  Dots,
  DrawnAssets,
  MapFilter,
  MapWindow,
  Marker,
  MarkerRow,
} from './types';

/** So few ordinary assets hide nothing, and keep their markers at any zoom. */
const MOST_ORDINARY_MARKERS = 24;
const MOST_DOTS = 2_500;

const MARKER_COLUMNS =
  'id, code, type, kind, status, normalStatus, lat, lng, underMaintenance';

type Query = <Row>(sql: string) => Promise<Row[]>;

function toMarker(row: Stored<MarkerRow>, toVerify: Set<string>): Marker {
  const { id, code, type, kind, status, normalStatus, lat, lng, unsent } = row;
  return {
    id,
    code,
    type,
    kind,
    status,
    normalStatus,
    lat,
    lng,
    unsent,
    underMaintenance: row.underMaintenance > 0,
    toVerify: toVerify.has(id),
  };
}

/** Whoever hides the mass of valves wants to see what is left. */
function traitsThatStandOut(hidden: readonly MapFilter[]): number {
  return (
    traits.offNormal |
    traits.locked |
    traits.stopped |
    (hidden.includes('open') ? traits.closed : 0) |
    (hidden.includes('valve') ? traits.well : 0)
  );
}

async function idsToVerify(db: LocalDatabase): Promise<Set<string>> {
  return new Set((await assetsToVerify(db)).map(({ asset }) => asset.id));
}

/**
 * The assets that stand as they should: markers if they are few, and dots if many.
 * Thousands would bury the lines, so they are left out, or thinned where there are no lines.
 */
async function readOrdinary(
  query: Query,
  near: string,
  where: string,
  showsLines: boolean,
): Promise<{ rows: Stored<MarkerRow>[]; dots: Dots[] }> {
  const [{ count, hasLines }] = await query<Record<string, number>>(
    `SELECT COUNT(*) AS count, EXISTS (SELECT 1 FROM waterLines WHERE retired = 0) AS hasLines
     FROM (SELECT 1 FROM assets WHERE ${where} LIMIT ${MOST_DOTS + 1})`,
  );
  if (count <= MOST_ORDINARY_MARKERS) {
    const rows = await query<Stored<MarkerRow>>(
      `SELECT ${MARKER_COLUMNS}, NULL AS unsent FROM assets WHERE ${where}`,
    );
    return { rows, dots: [] };
  }
  if (count > MOST_DOTS && hasLines && showsLines) {
    return { rows: [], dots: [] };
  }
  const oneIn =
    count > MOST_DOTS
      ? `(SELECT COUNT(*) / ${MOST_DOTS} + 1 FROM assets WHERE ${near})`
      : 1;
  const dots = await query<Dots>(
    `SELECT status, '[' || group_concat('[' || lng || ',' || lat || ']') || ']' AS positions
     FROM assets WHERE rowid % ${oneIn} = 0 AND ${where} GROUP BY status`,
  );
  return { rows: [], dots };
}

/**
 * The assets in the window that no filter hides. At street zoom each has a
 * marker. Further out the exceptions keep theirs, unless they crowd.
 */
export async function drawnAssets(
  db: LocalDatabase,
  { box, levelsOut }: MapWindow,
  hidden: readonly MapFilter[],
): Promise<DrawnAssets> {
  const near = assetsNear(box);
  const where = [near, ...hidden.map(() => '? NOT IN (type, status)')].join(
    ' AND ',
  );
  const query: Query = sql => db.query(sql, hidden);
  const readMarkers = (from: string): Promise<Stored<MarkerRow>[]> =>
    query(`SELECT ${MARKER_COLUMNS}, unsent FROM ${from} ORDER BY id`);

  if (levelsOut === null) {
    const [rows, ids] = await Promise.all([
      readMarkers(`shownAssets WHERE ${where}`),
      idsToVerify(db),
    ]);
    return {
      markers: rows.map(row => toMarker(row, ids)),
      clusters: [],
      dots: [],
    };
  }

  const standingOut = traitsThatStandOut(hidden);
  const toVerify = await idsToVerify(db);
  // Written out, since there may be more than SQLite can bind.
  const isToVerify = `id IN (${[...toVerify].map(id => `'${id.replace(/'/g, "''")}'`)})`;
  const stored = `${where} AND id NOT IN (SELECT id FROM pendingAssets)`;
  // With the mass of valves hidden, the small index holds all that is left.
  const hidesMass =
    hidden.includes('valve') ||
    (hidden.includes('open') && hidden.includes('unknown'));
  const plain = `${hidesMass ? 'traits > 0 AND' : ''} NOT traits & ${standingOut} AND ${stored}`;
  const [groups, unsent, doubted, ordinary] = await Promise.all([
    query<Group>(
      groupsWhere(`${withAnyOf(standingOut)} AND ${stored}`, levelsOut),
    ),
    readMarkers(`pendingAssets WHERE ${where}`),
    toVerify.size > 0
      ? readMarkers(`shownAssets WHERE ${isToVerify} AND ${plain}`)
      : [],
    readOrdinary(
      query,
      near,
      `${plain} AND NOT ${isToVerify}`,
      !hidden.includes('waterLine'),
    ),
  ]);
  const merged = mergeCrowded(
    [...groups, ...[...unsent, ...doubted].map(groupOfOne)],
    levelsOut,
  );
  return {
    markers: [
      ...ordinary.rows,
      ...merged.filter(({ count }) => count === 1),
    ].map(row => toMarker(row, toVerify)),
    clusters: merged.filter(({ count }) => count > 1).map(toCluster),
    dots: ordinary.dots,
  };
}
