import type {
  Act,
  FieldStamps,
  Ledger,
  Stamp,
  VersionedCollection,
} from './ledger';

/** Whether a change was made elsewhere after the version that the actor saw. */
export function isUnseen(
  stamp: Stamp,
  act: Act,
  baseVersion: number,
  recordVersion: number,
): boolean {
  // A version from the future, as after a restore, proves nothing was seen.
  const seenVersion = baseVersion > recordVersion ? 0 : baseVersion;
  return stamp.origin !== act.origin && stamp.version > seenVersion;
}

function isLater(stamp: Stamp, act: Act): boolean {
  return stamp.at === act.at ? stamp.itemId > act.item.id : stamp.at > act.at;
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
        isLater(stamp, act),
    );
}

export function stampFields(
  ledger: Ledger,
  collection: VersionedCollection,
  record: { id: string; version: number },
  fields: readonly string[],
  act: Act,
): void {
  const stamp: Stamp = {
    itemId: act.item.id,
    origin: act.origin,
    userId: act.actor.id,
    at: act.at,
    version: record.version,
  };
  const stamps = { ...ledger.stamps[collection].get(record.id) };
  for (const field of fields) {
    stamps[field] = stamp;
  }
  ledger.stamps[collection].set(record.id, stamps);
}
