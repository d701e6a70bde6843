import { statedAuthor } from '../items';
import type { ItemKind, ItemOf } from '../items';
import type { Actor } from '../permissions';
import type { Verdict } from '../protocol';
import type { Asset, Command, CommandAction, Refusal } from '../records';
import {
  applyCommand,
  commandRefusal,
  commandSuperseding,
  queuedCommand,
  statusAfter,
} from './commands';
import { applyEdit, editRefusal, editSuperseding } from './edits';
import type { Act, Ledger, Stamp } from './ledger';
import {
  applyReport,
  applyUpdate,
  applyUpdateText,
  reportRefusal,
  updateRefusal,
  updateSuperseding,
} from './reports';
import type { Changes } from './revisions';

interface KindRules<A> {
  refusal(act: A, ledger: Ledger): Refusal | undefined;
  superseding?(act: A, ledger: Ledger): Stamp | undefined;
  apply(act: A, ledger: Ledger): Changes;
  applySuperseded?(act: A, ledger: Ledger): Changes;
}

const rulesByKind: { [K in ItemKind]: KindRules<Act<ItemOf<K>>> } = {
  command: {
    refusal: ({ actor, item: { payload } }, { assets }) =>
      commandRefusal(actor, assets.get(payload.assetId), payload.action),
    superseding: commandSuperseding,
    apply: applyCommand,
  },
  report: {
    refusal: ({ actor, item: { payload } }, { assets }) =>
      reportRefusal(actor, assets.get(payload.assetId)),
    apply: applyReport,
  },
  reportUpdate: {
    refusal: updateRefusal,
    superseding: updateSuperseding,
    apply: applyUpdate,
    applySuperseded: applyUpdateText,
  },
  assetEdit: {
    refusal: editRefusal,
    superseding: editSuperseding,
    apply: applyEdit,
  },
};

function rulesFor(act: Act): KindRules<Act> {
  return rulesByKind[act.item.kind];
}

/** Why the device will not queue something. Only the device minds "already". */
export type Block = Refusal | `already_${(typeof statusAfter)[CommandAction]}`;

export function commandBlock(
  actor: Actor,
  asset: Asset | undefined,
  action: CommandAction,
): Block | undefined {
  const target = statusAfter[action];
  return (
    commandRefusal(actor, asset, action) ??
    (asset?.status === target ? `already_${target}` : undefined)
  );
}

/** The device's check, against a ledger of what it shows. */
export function findBlock(act: Act, ledger: Ledger): Block | undefined {
  const { item, actor } = act;
  return item.kind === 'command'
    ? commandBlock(
        actor,
        ledger.assets.get(item.payload.assetId),
        item.payload.action,
      )
    : rulesFor(act).refusal(act, ledger);
}

/** Applies an item unjudged, as the device does to show work that is still unsent. */
export function applyAct(act: Act, ledger: Ledger): Changes {
  return rulesFor(act).apply(act, ledger);
}

export function refusedFor(detail: Refusal): Verdict {
  return { status: 'rejected', reason: 'not permitted', detail };
}

export interface Judgement {
  verdict: Verdict;
  changes: Changes;
}

function decide(act: Act, ledger: Ledger): Judgement {
  const rules = rulesFor(act);
  const refusal = rules.refusal(act, ledger);
  if (refusal) {
    return { verdict: refusedFor(refusal), changes: {} };
  }
  const stamp = rules.superseding?.(act, ledger);
  if (stamp) {
    return {
      verdict: {
        status: 'rejected',
        reason: 'superseded',
        supersededBy: { userId: stamp.userId, at: stamp.at },
      },
      changes: rules.applySuperseded?.(act, ledger) ?? {},
    };
  }
  return { verdict: { status: 'accepted' }, changes: rules.apply(act, ledger) };
}

/** The server's verdict on an item. It updates the ledger and returns the rows to store. */
export function judgeAct(
  act: Act,
  ledger: Ledger,
  receivedAt: string,
): Judgement {
  const { item, actor } = act;
  if ((statedAuthor(item) ?? actor.id) !== actor.id) {
    return { verdict: refusedFor('invalid'), changes: {} };
  }
  const judgement = decide(act, ledger);
  if (item.kind === 'command' && ledger.assets.has(item.payload.assetId)) {
    const { status, reason, detail } = judgement.verdict;
    const entry: Command = {
      ...queuedCommand({ ...act, item }),
      receivedAt,
      state: status === 'accepted' ? 'accepted' : 'rejected',
      rejectReason: reason ?? null,
      rejectDetail: detail ?? null,
    };
    judgement.changes.commands = [entry];
  }
  return judgement;
}
