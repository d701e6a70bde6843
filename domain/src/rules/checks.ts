import type { CheckPayload } from '../kinds/check';
import type { Rule } from '../kinds/entry';
import { refusalOn } from '../permissions';
import type { Check } from '../records';
import { cameAfter, stampFields } from './conflicts';
import { reviseAsset } from './revisions';

/** Every check is kept. The latest by time gives the asset its condition. */
export const checkRule: Rule<CheckPayload> = {
  refusal: ({ actor, item }, { assets }) =>
    refusalOn(assets.get(item.payload.assetId), actor, 'recordChecks'),
  apply(act, ledger) {
    const { assetId, condition, turns = null, note } = act.item.payload;
    const check: Check = {
      id: act.item.id,
      assetId,
      condition,
      turns,
      note: note || null,
      createdBy: act.actor.id,
      createdAt: act.at,
    };
    const asset = ledger.assets.get(assetId);
    const latest = ledger.stamps.assets.get(assetId)?.condition;
    if (!asset || (latest && cameAfter(latest, act))) {
      return { checks: [check] };
    }
    const next = reviseAsset(asset, { condition, checkedAt: act.at }, act);
    stampFields(ledger, 'assets', next, ['condition'], act);
    return { checks: [check], assets: [next] };
  },
};
