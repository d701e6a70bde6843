import type { Item } from '@waterops/domain';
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
  lastError: SendError | null;
  verdict: string | null;
  acknowledged: number;
}

export const UNSETTLED = "state <> 'rejected'";

export const storedDeviceId = metaEntry<string>('deviceId');

export function itemOf({ id, kind, payload }: EncodedItem): Item {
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

export function removeItemsOf(tx: Transaction, userId: string): Promise<void> {
  return tx.execute([
    { sql: 'DELETE FROM outbox WHERE userId = ?', params: [userId] },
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

/** Makes due every item that waits on its back-off, or that a crash left `sending`. */
export async function releaseWaiting(
  tx: Transaction,
  userId: string,
): Promise<void> {
  const waiting = await tx.query<Pick<OutboxRow, 'id'>>(
    `SELECT id FROM outbox WHERE userId = ? AND (state = 'sending'
      OR state = 'pending' AND nextAttemptAt IS NOT NULL)`,
    [userId],
  );
  const ids = waiting.map(row => row.id);
  if (ids.length > 0) {
    await tx.execute(
      forList(
        `UPDATE outbox SET nextAttemptAt = NULL WHERE id IN ${LIST}`,
        ids,
      ),
    );
    await markSending(tx, ids, false);
  }
}
