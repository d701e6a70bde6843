import type { Item, Wait } from '@waterops/domain';
import type { EncodedItem } from '../api/serverApi';
import { metaEntry } from '../database/meta';
import { forList, LIST } from '../database/statements';
import type { SqlRunner } from '../database/types';
import { tablesChanged } from '../state/localApi';
import type { Transaction } from '../state/types';
import { queueCounted } from '../state/syncSlice';
import type { QueueCounts } from '../state/syncSlice';

export type ItemState = 'pending' | 'sending' | 'failed' | 'rejected';

/** What cost an item its last attempt. */
export type SendError = 'timeout' | 'server' | 'too_large';

export interface OutboxRow extends EncodedItem {
  seq: number;
  madeAt: string;
  subjectId: string;
  subjectCode: string;
  reportTitle: string | null;
  state: ItemState;
  attempts: number;
  nextAttemptAt: number | null;
  /** Why its last try came to nothing. */
  lastError: SendError | Wait | null;
  verdict: string | null;
  acknowledged: number;
  /** Set on an item that is sent again after a restore: how it was judged before. */
  earlierOutcome: string | null;
  /** 1 once it has waited in a way that lets later items go ahead. */
  late: number;
}

export const UNSETTLED = "state <> 'rejected'";

export const storedDeviceId = metaEntry<string>('deviceId');

export function itemOf({
  id,
  kind,
  payload,
}: Omit<EncodedItem, 'lostAt'>): Item {
  return { id, kind, payload: JSON.parse(payload) };
}

export async function countQueue(
  db: Pick<SqlRunner, 'query'>,
  userId: string,
): Promise<QueueCounts> {
  const [counts] = await db.query<QueueCounts>(
    `SELECT TOTAL(state IN ('pending', 'sending')) AS queued,
      TOTAL(state = 'failed') AS failed,
      TOTAL(state = 'rejected') AS rejected,
      TOTAL(state = 'rejected' AND NOT acknowledged) AS unacknowledged
    FROM outbox WHERE userId = ?`,
    [userId],
  );
  return counts;
}

export async function publishQueue(
  tx: Transaction,
  userId: string,
): Promise<void> {
  tx.publish(queueCounted(await countQueue(tx, userId)));
  tx.publish(tablesChanged(['outbox']));
}

/** What the server had once and lost is not the user's to throw away. It waits for their next sign-in. */
export function removeItemsOf(tx: Transaction, userId: string): Promise<void> {
  return tx.execute([
    {
      sql: 'DELETE FROM outbox WHERE userId = ? AND earlierOutcome IS NULL',
      params: [userId],
    },
  ]);
}

export function discardRejected(
  tx: Transaction,
  userId: string,
  id: string,
): Promise<void> {
  return tx.execute([
    {
      sql: "DELETE FROM outbox WHERE id = ? AND userId = ? AND state = 'rejected'",
      params: [id, userId],
    },
  ]);
}

export async function markSending(
  tx: Transaction,
  ids: readonly string[],
  sending: boolean,
): Promise<void> {
  await tx.execute([
    ...forList(`UPDATE outbox SET state = ? WHERE id IN ${LIST}`, ids, [
      sending ? 'sending' : 'pending',
    ]),
    ...forList(
      `UPDATE pendingCommands SET state = ? WHERE id IN ${LIST}`,
      ids,
      [sending ? 'sent' : 'queued'],
    ),
  ]);
  tx.publish(tablesChanged(['outbox', 'commands']));
}

/** For items that a crash, or a change of network, left `sending`. */
export async function unmarkSending(
  tx: Transaction,
  userId: string,
): Promise<void> {
  const rows = await tx.query<Pick<OutboxRow, 'id'>>(
    "SELECT id FROM outbox WHERE userId = ? AND state = 'sending'",
    [userId],
  );
  if (rows.length > 0) {
    await markSending(
      tx,
      rows.map(row => row.id),
      false,
    );
  }
}
