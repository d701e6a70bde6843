import type { Asset, StaffMember, Zone } from '@waterops/domain';
import { readShown } from '../database/records';
import type { Shown } from '../database/records';
import type { LocalDatabase } from '../database/types';
import { localApi, localQuery } from './localApi';

export async function readAsset(
  db: LocalDatabase,
  id: string,
): Promise<Shown<Asset> | null> {
  return (await readShown(db, 'assets', 'WHERE id = ?', [id]))[0] ?? null;
}

export const { useAssetQuery, useStaffQuery, useZonesQuery } =
  localApi.injectEndpoints({
    endpoints: build => ({
      asset: localQuery(build, ['assets'], readAsset),
      staff: localQuery<StaffMember[]>(build, ['users'], db =>
        readShown(db, 'users', 'ORDER BY fullName'),
      ),
      zones: localQuery<Zone[]>(build, ['zones'], db =>
        db.query('SELECT id, name FROM zones ORDER BY name'),
      ),
    }),
  });
