import type { Asset, RecordSet } from '../records';
import type { Act, Ledger } from './ledger';

/** The rows that one item wrote. */
export type Changes = Partial<Omit<RecordSet, 'zones' | 'users'>>;

interface Versioned {
  version: number;
  updatedAt: string;
  updatedBy?: string;
}

/** A change to the very version that stands came after it, whatever the clocks say. */
function followsVersion({ item }: Act, version: number): boolean {
  const isDirect = item.kind === 'command' || item.kind === 'assetEdit';
  return isDirect && item.payload.baseVersion === version;
}

/** The record's next version. Work that arrives late does not turn "last change" back. */
export function revise<T extends Versioned>(
  record: T,
  changes: Partial<T>,
  act: Act,
): T {
  const next = { ...record, ...changes, version: record.version + 1 };
  if (act.at >= record.updatedAt || followsVersion(act, record.version)) {
    next.updatedAt = act.at;
    if ('updatedBy' in next) {
      next.updatedBy = act.actor.id;
    }
  }
  return next;
}

export function reviseAsset(
  ledger: Ledger,
  asset: Asset,
  changes: Partial<Asset>,
  act: Act,
): Asset {
  const next = revise(asset, changes, act);
  if (changes.status) {
    next.statusAt = act.at;
    next.statusBy = act.actor.id;
  }
  ledger.assets.set(next.id, next);
  return next;
}
