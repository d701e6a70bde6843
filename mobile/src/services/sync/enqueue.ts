import { findBlock, itemSchema, statedTime, subjectOf } from '@waterops/domain';
import type {
  Actor,
  Block,
  Item,
  ItemKind,
  ItemOf,
  Ledger,
} from '@waterops/domain';
import { readShown } from '../database/records';
import { tablesChanged } from '../state/localApi';
import type { Services, Transaction } from '../state/types';
import { loadLedger } from './ledger';
import { UNSETTLED } from './outbox';
import type { OutboxRow } from './outbox';
import { layOver, localAct } from './overlay';
import { itemQueued } from '../state/syncSlice';

type Unstamped<Payload> = Payload extends unknown
  ? Omit<Payload, 'issuedAt' | 'createdAt' | 'baseVersion'>
  : never;

/** What the user did. The device adds the id, the time and the version. */
export type Draft = {
  [K in ItemKind]: { kind: K; payload: Unstamped<ItemOf<K>['payload']> };
}[ItemKind] & {
  /** The record's `version` when a form opened on it, or 0 to create it. By default, its version now. */
  baseVersion?: number;
  /** Lets a command state the status that is already shown. */
  confirmsStatus?: boolean;
};

export type Submission =
  { ok: true; id: string } | { ok: false; problem: Block | 'storage' };

/** After the user's previous item, whatever the clock has done since. */
async function nextStamp(
  tx: Transaction,
  userId: string,
  now: number,
): Promise<string> {
  const [last] = await tx.query<Pick<OutboxRow, 'madeAt'>>(
    `SELECT madeAt FROM outbox WHERE userId = ? AND ${UNSETTLED}
      ORDER BY seq DESC LIMIT 1`,
    [userId],
  );
  const earliest = last ? Date.parse(last.madeAt) + 1 : now;
  return new Date(Math.max(now, earliest)).toISOString();
}

/** The record whose version an item is based on, unless the item is a new report. */
function targetOf(item: Item, ledger: Ledger): { version: number } | undefined {
  const subjectId = subjectOf(item, ledger);
  return item.kind === 'reportUpdate'
    ? ledger.reports.get(item.payload.reportId)
    : (ledger.assets.get(subjectId) ?? ledger.waterLines.get(subjectId));
}

function reportTitleOf(item: Item, ledger: Ledger): string | null {
  const reportId =
    item.kind === 'reportUpdate' ? item.payload.reportId : item.id;
  return ledger.reports.get(reportId)?.title ?? null;
}

export async function enqueue(
  tx: Transaction,
  { serverClock, newId }: Services,
  actor: Actor,
  draft: Draft,
): Promise<Submission> {
  const at = await nextStamp(tx, actor.id, serverClock.now());
  // The schema keeps whichever of these the kind has.
  const { data: item } = itemSchema.safeParse({
    id: newId(),
    kind: draft.kind,
    payload: {
      ...draft.payload,
      issuedAt: at,
      createdAt: at,
      baseVersion: draft.baseVersion ?? 0,
    },
  });
  if (!item) {
    return { ok: false, problem: 'invalid' };
  }
  const ledger = await loadLedger(tx, readShown, [item]);
  if (item.kind !== 'report' && draft.baseVersion === undefined) {
    item.payload.baseVersion = targetOf(item, ledger)?.version ?? 1;
  }
  const block = findBlock(localAct(item, actor), ledger);
  if (block && !(draft.confirmsStatus && block.startsWith('already_'))) {
    return { ok: false, problem: block };
  }

  const subjectId = subjectOf(item, ledger);
  await layOver(tx, actor, [{ item, state: 'pending', subjectId }], ledger);
  const subject =
    ledger.assets.get(subjectId) ?? ledger.waterLines.get(subjectId);
  await tx.execute([
    {
      sql: `INSERT INTO outbox (id, userId, kind, payload, madeAt, subjectId,
        subjectCode, reportTitle) VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      params: [
        item.id,
        actor.id,
        item.kind,
        JSON.stringify(item.payload),
        statedTime(item),
        subjectId,
        subject?.code ?? '',
        reportTitleOf(item, ledger),
      ],
    },
  ]);
  tx.publish(tablesChanged(['outbox']));
  tx.publish(itemQueued());
  return { ok: true, id: item.id };
}
