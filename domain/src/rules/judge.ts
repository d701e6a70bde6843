import { kindEntry } from '../kinds';
import type { Block } from '../kinds/entry';
import { limits } from '../limits';
import type { Verdict } from '../protocol';
import type { Act } from './act';
import { enterChanges } from './ledger';
import type { Changes, Ledger } from './ledger';
import { refusedFor } from './verdicts';

/** The device's check, against a ledger of what it shows. */
export function findBlock(act: Act, ledger: Ledger): Block | undefined {
  const { rule } = kindEntry(act.item.kind);
  return rule.refusal(act, ledger) ?? rule.deviceBlock?.(act, ledger);
}

export interface Judgement {
  verdict: Verdict;
  changes: Changes;
}

/**
 * Applies an item that is taken to be permitted, or what is kept of it if it was
 * superseded. Devices call it directly, to show work that is still unsent.
 */
export function applyAct(act: Act, ledger: Ledger): Judgement {
  const { rule } = kindEntry(act.item.kind);
  const stamp = rule.superseding?.(act, ledger);
  if (!stamp) {
    const changes = enterChanges(ledger, rule.apply(act, ledger));
    return { verdict: { status: 'accepted' }, changes };
  }
  const verdict: Verdict = {
    status: 'rejected',
    reason: 'superseded',
    supersededBy: { userId: stamp.userId, at: stamp.at },
    ...(rule.isDuplicate?.(act, ledger) && { duplicate: true }),
  };
  const kept = rule.applySuperseded?.(act, ledger) ?? {};
  return { verdict, changes: enterChanges(ledger, kept) };
}

/** After a restore, another device may yet bring back what the item is about. */
function mayAwaitSubject({ lostAt, arrival }: Act): boolean {
  return Boolean(
    lostAt &&
    arrival &&
    Date.parse(arrival.receivedAt) - Date.parse(lostAt) <
      limits.missingSubjectMs,
  );
}

/** The server's verdict on an item. The rows to store are entered in the ledger. */
export function judgeAct(act: Act, ledger: Ledger): Verdict {
  const { item, actor } = act;
  const { rule, author } = kindEntry(item.kind);
  if ((author?.(item.payload) ?? actor.id) !== actor.id) {
    return refusedFor('invalid');
  }
  const refusal = rule.refusal(act, ledger);
  if (refusal === 'not_found' && mayAwaitSubject(act)) {
    return { status: 'error', waitsFor: 'subject' };
  }
  const verdict = refusal ? refusedFor(refusal) : applyAct(act, ledger).verdict;
  enterChanges(ledger, rule.afterVerdict?.(act, ledger, verdict) ?? {});
  return verdict;
}
