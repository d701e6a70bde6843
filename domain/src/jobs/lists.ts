import type { Rule } from '../kinds/entry';
import type { SwitchListPayload } from '../kinds/switchList';
import { can, coversZone } from '../permissions';
import type { Actor } from '../permissions';
import type { Asset, ListStep, Refusal, SwitchList } from '../records';
import { statusesOf } from '../rules/commands';
import { findSuperseding, stampFields } from '../rules/conflicts';
import type { Ledger } from '../rules/ledger';
import { revise } from '../rules/revisions';
import { oppositeStatus } from './record';

export function assetsOf(
  steps: readonly { assetId: string }[],
  { assets }: Ledger,
): Asset[] {
  return steps.flatMap(({ assetId }) => assets.get(assetId) ?? []);
}

/** Undoes a list: the last step first, each to the other status. */
export function reverseOf(steps: readonly ListStep[]): ListStep[] {
  return steps
    .map(({ assetId, status }) => ({ assetId, status: oppositeStatus[status] }))
    .reverse();
}

export function stepsRefusal(
  steps: readonly ListStep[],
  ledger: Ledger,
): Refusal | undefined {
  const assets = assetsOf(steps, ledger);
  if (assets.length < steps.length) {
    return 'not_found';
  }
  const suits = ({ type }: Asset, at: number): boolean =>
    statusesOf(type).includes(steps[at].status);
  return assets.every(suits) ? undefined : 'wrong_action';
}

export function listRefusal(
  actor: Actor,
  assets: readonly Asset[],
): Refusal | undefined {
  if (!can(actor, 'saveLists')) {
    return 'role';
  }
  return assets.every(({ zoneId }) => coversZone(actor, zoneId))
    ? undefined
    : 'zone';
}

/** A list is saved whole, because a mix of two people's orders would be neither's. */
export const switchListRule: Rule<SwitchListPayload> = {
  refusal({ actor, item }, ledger) {
    const { listId, steps } = item.payload;
    const before = ledger.switchLists.get(listId)?.steps ?? [];
    return (
      stepsRefusal(steps, ledger) ??
      listRefusal(actor, assetsOf([...before, ...steps], ledger))
    );
  },
  superseding(act, { switchLists, stamps }) {
    const { listId, baseVersion } = act.item.payload;
    return findSuperseding(
      stamps.switchLists.get(listId),
      ['steps'],
      act,
      baseVersion,
      switchLists.get(listId)?.version ?? 0,
    );
  },
  apply(act, ledger) {
    const { listId: id, name, steps, retired } = act.item.payload;
    const saved = { name, steps, retired: Boolean(retired) };
    const before: SwitchList = ledger.switchLists.get(id) ?? {
      id,
      ...saved,
      updatedAt: act.at,
      updatedBy: act.actor.id,
      version: 0,
    };
    const list = revise(before, saved, act);
    stampFields(ledger, 'switchLists', list, ['steps'], act);
    return { switchLists: [list] };
  },
};
