import {
  findBlock,
  findRow,
  firstVocabulary,
  itemSchema,
  kindEntry,
  statedTime,
  subjectOf,
  understands,
} from '@waterops/domain';
import type {
  Actor,
  Block,
  Item,
  ItemKind,
  ItemOf,
  Ledger,
} from '@waterops/domain';
import { tablesChanged } from '../state/localApi';
import type { Services, Transaction } from '../state/types';
import { shownLedger } from './ledger';
import { discardRejected, publishQueue, UNSETTLED } from './outbox';
import type { OutboxRow } from './outbox';
import { layOver, localAct } from './twins';
import { storedVocabulary } from './vocabulary';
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
  /** The id of a rejected item that this one corrects, which is discarded with it. */
  replaces?: string;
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

/** The queue keeps the code and title of what an item is about, since the records may go. */
function labelOf(
  item: Item,
  ledger: Ledger,
  field: 'code' | 'title',
): string | undefined {
  return kindEntry(item.kind)
    .touches(item, ledger)
    .map(key => Object(findRow(ledger, key))[field])
    .find(Boolean);
}

/** An item must not wait for a newer server over fields that it can do without. */
async function addContext(
  tx: Transaction,
  item: Item,
  ledger: Ledger,
): Promise<void> {
  const context = kindEntry(item.kind).context?.(item.payload, ledger);
  if (context) {
    const server = (await storedVocabulary.read(tx)) ?? firstVocabulary;
    const payload = { ...item.payload, ...context } as Item['payload'];
    if (understands(server, { kind: item.kind, payload })) {
      item.payload = payload;
    }
  }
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
  const ledger = await shownLedger(tx, [item]);
  const base = kindEntry(item.kind).basedOn?.(item.payload);
  if (base && draft.baseVersion === undefined) {
    const baseVersion = findRow(ledger, base)?.version ?? 1;
    Object.assign(item.payload, { baseVersion });
  }
  const block = findBlock(localAct(item, actor), ledger);
  if (block && !(draft.confirmsStatus && block.startsWith('already_'))) {
    return { ok: false, problem: block };
  }

  await addContext(tx, item, ledger);
  const subjectId = subjectOf(item, ledger);
  await layOver(tx, actor, [{ item, state: 'pending', subjectId }], ledger);
  if (draft.replaces) {
    await discardRejected(tx, actor.id, draft.replaces);
    await publishQueue(tx, actor.id);
  }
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
        labelOf(item, ledger, 'code') ?? '',
        labelOf(item, ledger, 'title') ?? null,
      ],
    },
  ]);
  tx.publish(tablesChanged(['outbox']));
  tx.publish(itemQueued());
  return { ok: true, id: item.id };
}
