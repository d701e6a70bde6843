import type { ItemOf } from '../items';
import { can, coversZone } from '../permissions';
import type { Actor, Permission } from '../permissions';
import type {
  Asset,
  AssetStatus,
  AssetType,
  Command,
  CommandAction,
  Refusal,
} from '../records';
import { findSuperseding, stampFields } from './conflicts';
import type { Act, Ledger, Stamp } from './ledger';
import { reviseAsset } from './revisions';
import type { Changes } from './revisions';

type CommandAct = Act<ItemOf<'command'>>;

export const statusAfter = {
  open: 'open',
  close: 'closed',
  start: 'running',
  stop: 'stopped',
} as const satisfies Record<CommandAction, AssetStatus>;

const actionsByType: Record<AssetType, readonly CommandAction[]> = {
  valve: ['open', 'close'],
  well: ['start', 'stop'],
};

const permissionByType: Record<AssetType, Permission> = {
  valve: 'operateValves',
  well: 'operateWells',
};

export function statusesOf(type: AssetType): AssetStatus[] {
  return [...actionsByType[type].map(action => statusAfter[action]), 'unknown'];
}

/** The buttons to show: those that the role can ever use on this type. */
export function actionsOffered(
  actor: Actor,
  type: AssetType,
): readonly CommandAction[] {
  return can(actor, permissionByType[type]) ? actionsByType[type] : [];
}

export function commandRefusal(
  actor: Actor,
  asset: Asset | undefined,
  action: CommandAction,
): Refusal | undefined {
  if (!asset) {
    return 'not_found';
  }
  if (!actionsByType[asset.type].includes(action)) {
    return 'wrong_action';
  }
  if (asset.retired) {
    return 'retired';
  }
  if (!can(actor, permissionByType[asset.type])) {
    return 'role';
  }
  if (!coversZone(actor, asset.zoneId)) {
    return 'zone';
  }
  if (asset.underMaintenance && !can(actor, 'operateUnderMaintenance')) {
    return 'under_maintenance';
  }
  return undefined;
}

export function commandSuperseding(
  act: CommandAct,
  ledger: Ledger,
): Stamp | undefined {
  const { assetId, baseVersion } = act.item.payload;
  const version = ledger.assets.get(assetId)?.version ?? 0;
  return findSuperseding(
    ledger.stamps.assets.get(assetId),
    ['status'],
    act,
    baseVersion,
    version,
  );
}

/** The history entry of a command that has not been judged yet. */
export function queuedCommand({ item, actor, at }: CommandAct): Command {
  const { assetId, action, note, issuedAt, baseVersion } = item.payload;
  return {
    id: item.id,
    assetId,
    action,
    note: note || null,
    issuedBy: actor.id,
    issuedAt: at,
    clampedFrom: at === issuedAt ? null : issuedAt,
    receivedAt: null,
    state: 'queued',
    rejectReason: null,
    rejectDetail: null,
    baseVersion,
  };
}

export function applyCommand(act: CommandAct, ledger: Ledger): Changes {
  const { assetId, action } = act.item.payload;
  const asset = ledger.assets.get(assetId);
  if (!asset) {
    return {};
  }
  const next = reviseAsset(ledger, asset, { status: statusAfter[action] }, act);
  stampFields(ledger, 'assets', next, ['status'], act);
  return { assets: [next], commands: [queuedCommand(act)] };
}

/** Someone with no right to an asset must not push its real history off devices. */
export function isSyncedCommand({
  rejectDetail,
}: Pick<Command, 'rejectDetail'>): boolean {
  return rejectDetail !== 'role' && rejectDetail !== 'zone';
}

/**
 * The latest command that the maintenance lock refused and that contradicts
 * the standing status: its author may have turned the valve all the same.
 */
export function commandToVerify(
  asset: Asset,
  recent: readonly Command[],
): Command | undefined {
  return recent
    .filter(
      command =>
        command.rejectDetail === 'under_maintenance' &&
        command.issuedAt > (asset.statusAt ?? '') &&
        statusAfter[command.action] !== asset.status,
    )
    .sort((a, b) => (a.issuedAt < b.issuedAt ? 1 : -1))[0];
}
