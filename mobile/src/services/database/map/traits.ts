import { isOffNormal, searchForm } from '@waterops/domain';
import type { Asset, Stored } from '@waterops/domain';

/**
 * What sets an asset apart from the mass of open valves, as bits of its `traits`
 * column. Only assets that have any are indexed, so finding them costs the same
 * in a city of any size.
 */
export const traits = {
  offNormal: 1,
  locked: 2,
  stopped: 4,
  closed: 8,
  well: 16,
} as const;

type Traited = Pick<
  Stored<Asset>,
  'type' | 'kind' | 'status' | 'normalStatus' | 'underMaintenance' | 'retired'
>;

export function traitsOf(asset: Traited): number {
  return asset.retired
    ? 0
    : (isOffNormal(asset) ? traits.offNormal : 0) |
        (asset.underMaintenance ? traits.locked : 0) |
        (asset.status === 'stopped' ? traits.stopped : 0) |
        (asset.status === 'closed' ? traits.closed : 0) |
        (asset.type === 'well' ? traits.well : 0);
}

/** SQLite uses a partial index only if the query repeats its condition. */
export function withAnyOf(wanted: number): string {
  return `traits > 0 AND traits & ${wanted}`;
}

/** The code, a space and the name. Neither holds a space of its own. */
export function searchTextOf({
  code,
  name,
}: Pick<Asset, 'code' | 'name'>): string {
  return `${searchForm(code)} ${searchForm(name)}`;
}
