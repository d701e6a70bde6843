import type { CommandPayload } from '../kinds/command';
import type { Block, Rule } from '../kinds/entry';
import { can, refusalOn } from '../permissions';
import type { Actor, Permission } from '../permissions';
import type { Verdict } from '../protocol';
import type {
  Asset,
  AssetStatus,
  AssetType,
  Command,
  CommandAction,
  Refusal,
} from '../records';
import type { Act } from './act';
import { findSuperseding, stampFields } from './conflicts';
import { reviseAsset } from './revisions';

type CommandAct = Act<CommandPayload>;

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
  const isLockedOut =
    asset.underMaintenance && !can(actor, 'operateUnderMaintenance');
  return (
    refusalOn(asset, actor, permissionByType[asset.type]) ??
    (isLockedOut ? 'under_maintenance' : undefined)
  );
}

function alreadyDone(
  asset: Asset | undefined,
  action: CommandAction,
): Block | undefined {
  const target = statusAfter[action];
  return asset?.status === target ? `already_${target}` : undefined;
}

export function commandBlock(
  actor: Actor,
  asset: Asset | undefined,
  action: CommandAction,
): Block | undefined {
  return commandRefusal(actor, asset, action) ?? alreadyDone(asset, action);
}

/** The history entry of a command that has not been judged yet. */
function queuedCommand({ item, actor, at }: CommandAct): Command {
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
    duplicateOf: null,
    jobIds: item.payload.jobIds ?? [],
  };
}

function judgedCommand(act: CommandAct, verdict: Verdict): Command {
  const { status, reason, detail, duplicate, supersededBy } = verdict;
  return {
    ...queuedCommand(act),
    receivedAt: act.arrival?.receivedAt ?? null,
    state: status === 'accepted' ? 'accepted' : 'rejected',
    rejectReason: reason ?? null,
    rejectDetail: detail ?? null,
    duplicateOf: (duplicate && supersededBy?.userId) || null,
  };
}

export const commandRule: Rule<CommandPayload> = {
  refusal: ({ actor, item: { payload } }, { assets }) =>
    commandRefusal(actor, assets.get(payload.assetId), payload.action),
  deviceBlock: ({ item: { payload } }, { assets }) =>
    alreadyDone(assets.get(payload.assetId), payload.action),
  superseding(act, { assets, stamps }) {
    const { assetId, baseVersion } = act.item.payload;
    return findSuperseding(
      stamps.assets.get(assetId),
      ['status'],
      act,
      baseVersion,
      assets.get(assetId)?.version ?? 0,
    );
  },
  isDuplicate: ({ item: { payload } }, { assets }) =>
    alreadyDone(assets.get(payload.assetId), payload.action) !== undefined,
  apply(act, ledger) {
    const { assetId, action, baseVersion } = act.item.payload;
    const asset = ledger.assets.get(assetId);
    if (!asset) {
      return {};
    }
    const status = statusAfter[action];
    const next = reviseAsset(asset, { status }, act, baseVersion);
    stampFields(ledger, 'assets', next, ['status'], act);
    return { assets: [next], commands: [queuedCommand(act)] };
  },
  applySuperseded: act => ({ commands: [queuedCommand(act)] }),
  afterVerdict: (act, { assets }, verdict) =>
    assets.has(act.item.payload.assetId)
      ? { commands: [judgedCommand(act, verdict)] }
      : {},
};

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
