import { changedFields } from '../editableFields';
import type { Edit, EditTarget } from '../kinds/assetEdit';
import type { Rule } from '../kinds/entry';
import { can, coversZone } from '../permissions';
import type { Asset, Refusal, WaterLine } from '../records';
import { valveKindOf } from '../valves';
import type { Act } from './act';
import { statusesOf } from './commands';
import { findSuperseding, stampFields } from './conflicts';
import { findRows } from './ledger';
import type { Changes, Ledger, Lookup, Stamp } from './ledger';
import { revise, reviseAsset } from './revisions';

type EditAct = Act<Edit>;
type Edited = Asset | WaterLine;

export const editedCollection = {
  asset: 'assets',
  waterLine: 'waterLines',
} as const;

export const holdersOfCode: Record<EditTarget, Lookup> = {
  asset: { collection: 'assets', field: 'code' },
  waterLine: { collection: 'waterLines', field: 'code' },
};

function standingRecord(edit: Edit, ledger: Ledger): Edited | undefined {
  return ledger[editedCollection[edit.target]].get(edit.targetId);
}

/** The record that an edit creates, or none if a needed field is missing. */
function createdRecord({ item, actor, at }: EditAct): Edited | undefined {
  const { target, targetId: id, changes } = item.payload;
  const { code, zoneId, retired = false } = changes;
  const { diameterMm = null, attributes = {} } = changes;
  if (!code || !zoneId) {
    return undefined;
  }
  const common = {
    id,
    code,
    zoneId,
    diameterMm,
    attributes,
    retired,
    updatedAt: at,
    updatedBy: actor.id,
    version: 1,
  };
  if (target === 'waterLine') {
    const { points, inlet = false } = changes;
    return points && { points, inlet, ...common };
  }
  const { type, lat, lng, kind = null } = changes;
  if (!type || lat === undefined || lng === undefined) {
    return undefined;
  }
  return {
    type,
    name: changes.name ?? code,
    lat,
    lng,
    status: changes.status ?? 'unknown',
    statusAt: null,
    statusBy: null,
    underMaintenance: false,
    kind: kind ?? valveKindOf({ type, kind }),
    kindLabel: changes.kindLabel ?? null,
    normalStatus: changes.normalStatus ?? null,
    turns: changes.turns ?? null,
    closes: changes.closes ?? null,
    locationNote: changes.locationNote || null,
    condition: null,
    checkedAt: null,
    ...common,
  };
}

function fitsType(edit: Edit, record: Edited): boolean {
  if (edit.target !== 'asset' || !('type' in record)) {
    return true;
  }
  const { type = record.type, status, normalStatus, kind } = edit.changes;
  return (
    type === record.type &&
    (type === 'valve' || !kind) &&
    [status, normalStatus].every(one => !one || statusesOf(type).includes(one))
  );
}

function editRefusal(act: EditAct, ledger: Ledger): Refusal | undefined {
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
  if ((creates && standing) || (zoneId && !ledger.zones.has(zoneId))) {
    return 'invalid';
  }
  const holders = findRows(ledger, holdersOfCode[edit.target], code);
  return holders.some(({ id }) => id !== edit.targetId)
    ? 'duplicate_code'
    : undefined;
}

function supersedingOf(
  act: EditAct,
  standing: Edited,
  fields: readonly string[],
  ledger: Ledger,
): Stamp | undefined {
  const { target, baseVersion } = act.item.payload;
  const stamps = ledger.stamps[editedCollection[target]].get(standing.id);
  return findSuperseding(stamps, fields, act, baseVersion, standing.version);
}

/** Without the fields that someone set later, which keep that later time and author. */
function uncontestedChanges(
  act: EditAct,
  standing: Edited,
  ledger: Ledger,
): Edit['changes'] {
  return Object.fromEntries(
    Object.entries(act.item.payload.changes).filter(
      ([field]) => !supersedingOf(act, standing, [field], ledger),
    ),
  );
}

function revisedRecord(act: EditAct, standing: Edited, ledger: Ledger): Edited {
  const { target, baseVersion } = act.item.payload;
  const changes = uncontestedChanges(act, standing, ledger);
  const next =
    'points' in standing
      ? revise<WaterLine>(standing, changes, act, baseVersion)
      : reviseAsset(standing, changes, act, baseVersion);
  if ('kind' in next) {
    next.kind = valveKindOf(next);
  }
  stampFields(
    ledger,
    editedCollection[target],
    next,
    Object.keys(changes),
    act,
  );
  return next;
}

function asChanges(record: Edited | undefined): Changes {
  if (!record) {
    return {};
  }
  return 'points' in record ? { waterLines: [record] } : { assets: [record] };
}

export const editRule: Rule<Edit> = {
  refusal: editRefusal,
  superseding(act, ledger) {
    const edit = act.item.payload;
    const standing = standingRecord(edit, ledger);
    if (!standing) {
      return undefined;
    }
    const differing = changedFields<Edit['changes']>(standing, edit.changes);
    return supersedingOf(act, standing, Object.keys(differing), ledger);
  },
  apply(act, ledger) {
    const edit = act.item.payload;
    const standing = standingRecord(edit, ledger);
    // Sync can bring a device its own new record before the verdict does.
    return asChanges(
      edit.baseVersion === 0
        ? (standing ?? createdRecord(act))
        : standing && revisedRecord(act, standing, ledger),
    );
  },
  // After a restore, edits return in any order. One that had been accepted whole
  // must not lose its other fields to a later edit that came back sooner.
  applySuperseded(act, ledger) {
    const standing = standingRecord(act.item.payload, ledger);
    return act.lostAt &&
      standing &&
      Object.keys(uncontestedChanges(act, standing, ledger)).length > 0
      ? asChanges(revisedRecord(act, standing, ledger))
      : {};
  },
};
