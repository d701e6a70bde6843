import type { Asset, Stored } from '@waterops/domain';
import { restoreNetworkIndexes } from '../indexes';
import { searchTextOf, traitsOf } from '../map/traits';
import { addColumns, deriveColumns } from './steps';
import type { Step } from './steps';

/** Each index holds all that a zoomed-out view reads, which spares it the tables' long rows. */
export const overviewSchema: readonly Step[] = [
  // A first sync that was cut short has left the indexes off.
  restoreNetworkIndexes,
  ...addColumns(['assets', 'pendingAssets'], ['traits INTEGER']),
  ...deriveColumns<Stored<Asset>>(
    ['assets', 'pendingAssets'],
    ['searchText', 'traits'],
    'code, name, type, kind, status, normalStatus, underMaintenance, retired',
    row => [searchTextOf(row), traitsOf(row)],
  ),
  `CREATE INDEX assetsWithTraits ON assets (band, cell, traits, retired, id, code, type, kind,
    status, normalStatus, underMaintenance, lat, lng, zoneId, statusAt) WHERE traits > 0`,
  'DROP INDEX waterLinesByPlace',
  `CREATE INDEX waterLinesByPlace ON waterLines (band, startX, straddle, diameterMm, reach,
    startY, endX, endY, retired)`,
  `CREATE INDEX commandsLockedOut ON commands (assetId) WHERE rejectDetail = 'under_maintenance'`,
];
