import type { Edit, ItemOf } from '../items';
import { can, coversZone } from '../permissions';
import type { Asset, Refusal, WaterLine } from '../records';
import { statusesOf } from './commands';
import { findSuperseding, stampFields } from './conflicts';
import type { Act, Ledger, Stamp } from './ledger';
import { revise, reviseAsset } from './revisions';
import type { Changes } from './revisions';

type EditAct = Act<ItemOf<'assetEdit'>>;

const collectionOf = { asset: 'assets', waterLine: 'waterLines' } as const;

function standingRecord(
  edit: Edit,
  ledger: Ledger,
): Asset | WaterLine | undefined {
  return ledger[collectionOf[edit.target]].get(edit.targetId);
}

/** The record that an edit creates, or none if a needed field is missing. */
function createdRecord({
  item,
  actor,
  at,
}: EditAct): Asset | WaterLine | undefined {
  const edit = item.payload;
  const { code, zoneId, retired = false } = edit.changes;
  if (!code || !zoneId) {
    return undefined;
  }
  const common = {
    id: edit.targetId,
    code,
    zoneId,
    retired,
    updatedAt: at,
    updatedBy: actor.id,
    version: 1,
  };
  if (edit.target === 'waterLine') {
    const { points, diameterMm = null } = edit.changes;
    return points && { points, diameterMm, ...common };
  }
  const { type, name = code, lat, lng, status = 'unknown' } = edit.changes;
  if (!type || lat === undefined || lng === undefined) {
    return undefined;
  }
  return {
    type,
    name,
    lat,
    lng,
    status,
    statusAt: null,
    statusBy: null,
    underMaintenance: false,
    ...common,
  };
}

function fitsType(edit: Edit, record: Asset | WaterLine): boolean {
  if (edit.target !== 'asset' || !('type' in record)) {
    return true;
  }
  const { type = record.type, status = record.status } = edit.changes;
  return type === record.type && statusesOf(type).includes(status);
}

export function editRefusal(act: EditAct, ledger: Ledger): Refusal | undefined {
  const edit = act.item.payload;
  const standing = standingRecord(edit, ledger);
  const creates = edit.baseVersion === 0;
  const record = creates ? createdRecord(act) : standing;
  if (!record) {
    return creates ? 'invalid' : 'not_found';
  }
  if (!fitsType(edit, record)) {
    return 'invalid';
  }
  if (standing?.retired) {
    return 'retired';
  }
  if (!can(act.actor, 'editNetwork')) {
    return 'role';
  }
  const { code, zoneId } = edit.changes;
  if (
    !coversZone(act.actor, record.zoneId) ||
    (zoneId && !coversZone(act.actor, zoneId))
  ) {
    return 'zone';
  }
  if ((creates && standing) || (zoneId && !ledger.zoneIds.has(zoneId))) {
    return 'invalid';
  }
  const codeOwner = code && ledger.codeOwners[edit.target].get(code);
  return codeOwner && codeOwner !== edit.targetId
    ? 'duplicate_code'
    : undefined;
}

export function editSuperseding(
  act: EditAct,
  ledger: Ledger,
): Stamp | undefined {
  const edit = act.item.payload;
  return findSuperseding(
    ledger.stamps[collectionOf[edit.target]].get(edit.targetId),
    Object.keys(edit.changes),
    act,
    edit.baseVersion,
    standingRecord(edit, ledger)?.version ?? 0,
  );
}

function revisedRecord(
  act: EditAct,
  standing: Asset | WaterLine,
  ledger: Ledger,
): Asset | WaterLine {
  const { target, changes } = act.item.payload;
  const next =
    'points' in standing
      ? revise<WaterLine>(standing, changes, act)
      : reviseAsset(ledger, standing, changes, act);
  stampFields(ledger, collectionOf[target], next, Object.keys(changes), act);
  ledger.codeOwners[target].delete(standing.code);
  return next;
}

export function applyEdit(act: EditAct, ledger: Ledger): Changes {
  const edit = act.item.payload;
  const standing = standingRecord(edit, ledger);
  // A device can learn of its own new record before it learns the verdict.
  const next =
    edit.baseVersion === 0
      ? (standing ?? createdRecord(act))
      : standing && revisedRecord(act, standing, ledger);
  if (!next) {
    return {};
  }
  ledger.codeOwners[edit.target].set(next.code, next.id);
  if ('points' in next) {
    ledger.waterLines.set(next.id, next);
    return { waterLines: [next] };
  }
  ledger.assets.set(next.id, next);
  return { assets: [next] };
}
