import type { EditTarget, Item } from '../items';
import type { Actor } from '../permissions';
import type { Asset, Report, StaffMember, WaterLine } from '../records';

/** The change that a field's present value came from. */
export interface Stamp {
  itemId: string;
  origin: string;
  userId: string;
  at: string;
  version: number;
}

export type FieldStamps = Record<string, Stamp | undefined>;
export type VersionedCollection = 'assets' | 'waterLines' | 'reports';

/**
 * The few rows that a run of items can read or change. The server and the
 * device each load one from their own database, then run the same rules on it.
 * Rules replace its rows and never alter one in place.
 */
export interface Ledger {
  assets: Map<string, Asset>;
  waterLines: Map<string, WaterLine>;
  reports: Map<string, Report>;
  users: Map<string, StaffMember>;
  zoneIds: Set<string>;
  /** The id of the record that holds each code. */
  codeOwners: Record<EditTarget, Map<string, string>>;
  /** By record id. Only the server has any to load. */
  stamps: Record<VersionedCollection, Map<string, FieldStamps>>;
}

/** An item together with who did it, when, and from where. */
export interface Act<I extends Item = Item> {
  item: I;
  actor: Actor;
  /** The time to believe. */
  at: string;
  /** One user on one device: their items never supersede each other. */
  origin: string;
}

export function emptyLedger(): Ledger {
  return {
    assets: new Map(),
    waterLines: new Map(),
    reports: new Map(),
    users: new Map(),
    zoneIds: new Set(),
    codeOwners: { asset: new Map(), waterLine: new Map() },
    stamps: { assets: new Map(), waterLines: new Map(), reports: new Map() },
  };
}

/**
 * What to load for some items. With each of `reportIds` the rules also need
 * the report's asset and all of that asset's open reports.
 */
export interface LedgerNeeds {
  assetIds: Set<string>;
  lineIds: Set<string>;
  reportIds: Set<string>;
  userIds: Set<string>;
  zoneIds: Set<string>;
  codes: Record<EditTarget, Set<string>>;
}

export function ledgerNeeds(items: Iterable<Item>): LedgerNeeds {
  const needs: LedgerNeeds = {
    assetIds: new Set(),
    lineIds: new Set(),
    reportIds: new Set(),
    userIds: new Set(),
    zoneIds: new Set(),
    codes: { asset: new Set(), waterLine: new Set() },
  };
  for (const { kind, payload } of items) {
    if (kind === 'assetEdit') {
      const { target, targetId, changes } = payload;
      needs[target === 'asset' ? 'assetIds' : 'lineIds'].add(targetId);
      addIfGiven(needs.zoneIds, changes.zoneId);
      addIfGiven(needs.codes[target], changes.code);
    } else if (kind === 'reportUpdate') {
      needs.reportIds.add(payload.reportId);
      addIfGiven(needs.userIds, payload.assigneeId);
    } else {
      needs.assetIds.add(payload.assetId);
    }
  }
  return needs;
}

function addIfGiven(set: Set<string>, value: string | null | undefined): void {
  if (value) {
    set.add(value);
  }
}

/** The line, or the asset with its reports, within which items keep their order. */
export function subjectOf({ kind, payload }: Item, ledger: Ledger): string {
  if (kind === 'assetEdit') {
    return payload.targetId;
  }
  if (kind === 'reportUpdate') {
    return ledger.reports.get(payload.reportId)?.assetId ?? payload.reportId;
  }
  return payload.assetId;
}
