import type { Asset, Stored } from '@waterops/domain';
import { restoreNetworkIndexes } from '../indexes';
import { searchTextOf, traitsOf } from '../map/traits';
import { addColumns } from './steps';
import type { Step } from './steps';

const ROWS_AT_ONCE = 2_000;

function deriveAgain(table: string): Step {
  return async sql => {
    for (let after: number | undefined = 0; after !== undefined;) {
      const rows: (Stored<Asset> & { position: number })[] = await sql.query(
        `SELECT rowid AS position, code, name, type, kind, status, normalStatus, underMaintenance, retired
         FROM ${table} WHERE rowid > ${after} ORDER BY rowid LIMIT ${ROWS_AT_ONCE}`,
      );
      await sql.execute(
        rows.map(row => ({
          sql: `UPDATE ${table} SET searchText = ?, traits = ? WHERE rowid = ?`,
          params: [searchTextOf(row), traitsOf(row), row.position],
        })),
      );
      after = rows.at(-1)?.position;
    }
  };
}

/** Each index holds all that a zoomed-out view reads, which spares it the tables' long rows. */
export const overviewSchema: readonly Step[] = [
  // A first sync that was cut short has left the indexes off.
  restoreNetworkIndexes,
  ...addColumns(['assets', 'pendingAssets'], ['traits INTEGER']),
  deriveAgain('assets'),
  deriveAgain('pendingAssets'),
  `CREATE INDEX assetsWithTraits ON assets (band, cell, traits, retired, id, code, type, kind,
    status, normalStatus, underMaintenance, lat, lng, zoneId, statusAt) WHERE traits > 0`,
  'DROP INDEX waterLinesByPlace',
  `CREATE INDEX waterLinesByPlace ON waterLines (band, startX, straddle, diameterMm, reach,
    startY, endX, endY, retired)`,
  `CREATE INDEX commandsLockedOut ON commands (assetId) WHERE rejectDetail = 'under_maintenance'`,
];
