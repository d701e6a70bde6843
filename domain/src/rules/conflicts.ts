import type { VersionedCollection } from '../collections';
import { statedTime } from './act';
import type { Act } from './act';
import type { FieldStamps, Ledger, Stamp } from './ledger';
import { isLater } from './timeOrder';
import type { Moment } from './timeOrder';

/** Whether a change was made elsewhere after the version that the actor saw. */
export function isUnseen(
  stamp: Stamp,
  act: Act,
  baseVersion: number,
  recordVersion: number,
): boolean {
  // Version numbers are used again after a restore, so one from before it proves nothing.
  const isOfLostHistory = act.lostAt || baseVersion > recordVersion;
  const seenVersion = isOfLostHistory ? 0 : baseVersion;
  return stamp.origin !== act.origin && stamp.version > seenVersion;
}

function momentOf({ item, at, arrival }: Act): Moment {
  const stated = statedTime(item);
  const isClampInDoubt = stated !== at && arrival?.clockBehindSince;
  return { itemId: item.id, at, statedAt: isClampInDoubt ? stated : undefined };
}

export function cameAfter(stamp: Stamp, act: Act): boolean {
  return isLater(stamp, momentOf(act), act.arrival);
}

/** The unseen, later change to one of the fields that an item sets, if there is one. */
export function findSuperseding(
  stamps: FieldStamps | undefined,
  fields: readonly string[],
  act: Act,
  baseVersion: number,
  recordVersion: number,
): Stamp | undefined {
  return fields
    .map(field => stamps?.[field])
    .find(
      stamp =>
        stamp &&
        isUnseen(stamp, act, baseVersion, recordVersion) &&
        cameAfter(stamp, act),
    );
}

export function stampFields(
  ledger: Ledger,
  collection: VersionedCollection,
  record: { id: string; version: number },
  fields: readonly string[],
  act: Act,
): void {
  const { itemId, at, statedAt } = momentOf(act);
  const stamp: Stamp = {
    itemId,
    origin: act.origin,
    userId: act.actor.id,
    at,
    statedAt,
    version: record.version,
  };
  const stamps = { ...ledger.stamps[collection].get(record.id) };
  for (const field of fields) {
    stamps[field] = stamp;
  }
  ledger.stamps[collection].set(record.id, stamps);
}
