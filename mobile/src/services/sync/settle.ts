import type { Actor, DenseAnswer } from '@waterops/domain';
import { forList, LIST } from '../database/statements';
import type { Statement } from '../database/types';
import type { Services, Transaction } from '../state/types';
import { storeTables } from './incoming';
import { publishQueue } from './outbox';
import type { OutboxRow, SendError } from './outbox';
import { refreshOverlay } from './overlay';
import { backOffMs, MAX_ATTEMPTS } from './schedule';

export type BatchRow = Pick<
  OutboxRow,
  | 'seq'
  | 'id'
  | 'kind'
  | 'payload'
  | 'subjectId'
  | 'state'
  | 'attempts'
  | 'nextAttemptAt'
>;

function spentAttempt(row: BatchRow, error: SendError, now: number): Statement {
  const attempts = row.attempts + 1;
  const failed = attempts >= MAX_ATTEMPTS;
  return {
    sql: 'UPDATE outbox SET state = ?, attempts = ?, nextAttemptAt = ?, lastError = ? WHERE seq = ?',
    params: [
      failed ? 'failed' : 'pending',
      attempts,
      failed ? null : now + backOffMs(attempts),
      error,
      row.seq,
    ],
  };
}

async function conclude(
  tx: Transaction,
  actor: Actor,
  batch: readonly BatchRow[],
  outcomes: readonly Statement[],
): Promise<void> {
  await tx.execute(outcomes);
  await refreshOverlay(
    tx,
    actor,
    batch.map(row => row.subjectId),
  );
  await publishQueue(tx, actor.id);
}

export function spendAttempts(
  tx: Transaction,
  { serverClock }: Services,
  actor: Actor,
  batch: readonly BatchRow[],
  error: SendError,
): Promise<void> {
  const now = serverClock.now();
  const outcomes = batch.map(row => spentAttempt(row, error, now));
  return conclude(tx, actor, batch, outcomes);
}

/** The verdicts and the rows that they touched are stored together, so no marker flickers back. */
export async function settleBatch(
  tx: Transaction,
  { serverClock }: Services,
  actor: Actor,
  batch: readonly BatchRow[],
  { results, changed }: DenseAnswer,
): Promise<void> {
  const now = serverClock.now();
  const accepted: number[] = [];
  const outcomes = [serverClock.save()];
  batch.forEach((row, index) => {
    const result = results[index];
    if (result.status === 'accepted') {
      accepted.push(row.seq);
    } else if (result.status === 'error') {
      outcomes.push(spentAttempt(row, 'server', now));
    } else {
      outcomes.push({
        sql: `UPDATE outbox SET state = 'rejected', verdict = ?,
          nextAttemptAt = NULL, lastError = NULL WHERE seq = ?`,
        params: [JSON.stringify(result), row.seq],
      });
    }
  });
  outcomes.push(
    ...forList(`DELETE FROM outbox WHERE seq IN ${LIST}`, accepted),
  );
  await storeTables(tx, changed);
  await conclude(tx, actor, batch, outcomes);
}
