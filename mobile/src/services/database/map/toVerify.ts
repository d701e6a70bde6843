import { commandToVerify } from '@waterops/domain';
import type { Asset, Command } from '@waterops/domain';
import { readStored } from '../records';
import type { Shown } from '../records';
import type { LocalDatabase } from '../types';
import { assetsById } from './lookups';

export interface ToVerify {
  asset: Shown<Asset>;
  /** The refused command that casts doubt on its status. */
  command: Command;
}

/** The assets in service that say "Verify on site". */
export async function assetsToVerify(db: LocalDatabase): Promise<ToVerify[]> {
  const byAsset = new Map<string, Command[]>();
  for (const command of await readStored(
    db,
    'commands',
    "WHERE rejectDetail = 'under_maintenance'",
  )) {
    const { assetId } = command;
    byAsset.set(assetId, [...(byAsset.get(assetId) ?? []), command]);
  }
  const assets = await assetsById(db, [...byAsset.keys()]);
  return assets.flatMap(asset => {
    const command = commandToVerify(asset, byAsset.get(asset.id) ?? []);
    return command && !asset.retired ? { asset, command } : [];
  });
}
