import type { Asset } from '../records';
import type { Act } from './act';
import { isTooFarAhead } from './timeOrder';

interface Versioned {
  version: number;
  updatedAt: string;
  updatedBy?: string;
}

/**
 * The record's next version. Work that arrives late does not turn "last change" back,
 * unless it is known to have come later: its `baseVersion` is the version that stands.
 */
export function revise<T extends Versioned>(
  record: T,
  changes: Partial<T>,
  { at, actor, arrival, lostAt }: Act<unknown>,
  baseVersion?: number,
): T {
  const next = { ...record, ...changes, version: record.version + 1 };
  if (
    at >= record.updatedAt ||
    (baseVersion === record.version && !lostAt) ||
    (arrival && isTooFarAhead(record.updatedAt, arrival.receivedAt))
  ) {
    next.updatedAt = at;
    if ('updatedBy' in next) {
      next.updatedBy = actor.id;
    }
  }
  return next;
}

export function reviseAsset(
  asset: Asset,
  changes: Partial<Asset>,
  act: Act<unknown>,
  baseVersion?: number,
): Asset {
  const next = revise(asset, changes, act, baseVersion);
  if (changes.status) {
    next.statusAt = act.at;
    next.statusBy = act.actor.id;
  }
  return next;
}
