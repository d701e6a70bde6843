import { isFieldWork } from '@waterops/domain';
import type { Actor, DenseAnswer, ItemResult, Wait } from '@waterops/domain';
import { forList, LIST } from '../database/statements';
import type { Statement } from '../database/types';
import type { Services, Transaction } from '../state/types';
import { storeTables } from './incoming';
import { keepItems } from './keptItems';
import { publishQueue } from './outbox';
import type { OutboxRow, SendError } from './outbox';
import { refreshOverlay } from './overlay';
import { noteSeen } from './position';
import { backOffMs, MAX_ATTEMPTS, recheckMs } from './schedule';

export const batchColumns = [
  'seq',
  'id',
  'kind',
  'payload',
  'lostAt',
  'subjectId',
  'state',
  'attempts',
  'nextAttemptAt',
  'lastError',
  'earlierOutcome',
  'late',
] as const;

export type BatchRow = Pick<OutboxRow, (typeof batchColumns)[number]> & {
  /** Sent before its back-off was over, so that a failure costs it nothing. */
  isEarly?: boolean;
};

function failedTry(row: BatchRow, error: SendError, now: number): Statement {
  if (row.isEarly) {
    return {
      sql: "UPDATE outbox SET state = 'pending' WHERE seq = ?",
      params: [row.seq],
    };
  }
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

function waiting(row: BatchRow, wait: Wait, now: number): Statement {
  return {
    sql: `UPDATE outbox SET state = 'pending', nextAttemptAt = ?, lastError = ?,
      late = 1 WHERE seq = ?`,
    params: [now + recheckMs[wait], wait, row.seq],
  };
}

function rejected(row: BatchRow, result: ItemResult): Statement {
  return {
    sql: `UPDATE outbox SET state = 'rejected', verdict = ?, nextAttemptAt = NULL,
      lastError = NULL, earlierOutcome = NULL WHERE seq = ?`,
    params: [JSON.stringify(result), row.seq],
  };
}

function outcomeOf({ detail, reason, status }: ItemResult): string {
  return detail ?? reason ?? status;
}

/** A command is history whatever the verdict: the valve was turned, and a job may have to reopen it. */
function isWorthKeeping({ kind }: BatchRow, result: ItemResult): boolean {
  return (
    isFieldWork(result) || (kind === 'command' && result.status === 'rejected')
  );
}

/** Items return from a restore in any order, so being superseded then is no news. */
function concernsUser(
  { earlierOutcome }: BatchRow,
  result: ItemResult,
): boolean {
  const expected = earlierOutcome ? [earlierOutcome, 'superseded'] : [];
  return (
    result.status === 'rejected' &&
    !result.duplicate &&
    !expected.includes(outcomeOf(result))
  );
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
  const outcomes = batch.map(row => failedTry(row, error, now));
  return conclude(tx, actor, batch, outcomes);
}

export function awaitNewerServer(
  tx: Transaction,
  { serverClock }: Services,
  actor: Actor,
  rows: readonly BatchRow[],
): Promise<void> {
  const now = serverClock.now();
  const outcomes = rows.map(row => waiting(row, 'newer_server', now));
  return conclude(tx, actor, rows, outcomes);
}

/** The verdicts and the rows that they touched are stored together, so no marker flickers back. */
export async function settleBatch(
  tx: Transaction,
  services: Services,
  actor: Actor,
  batch: readonly BatchRow[],
  { results, changed, checkpoint }: DenseAnswer,
): Promise<void> {
  const now = services.serverClock.now();
  const outcomes = [services.serverClock.save()];
  const toKeep: Record<string, number[]> = {};
  const finished: number[] = [];
  batch.forEach((row, index) => {
    const result = results[index];
    if (isWorthKeeping(row, result)) {
      (toKeep[outcomeOf(result)] ??= []).push(row.seq);
    }
    if (result.status === 'error') {
      outcomes.push(
        result.waitsFor
          ? waiting(row, result.waitsFor, now)
          : failedTry(row, 'server', now),
      );
    } else if (concernsUser(row, result)) {
      outcomes.push(rejected(row, result));
    } else {
      finished.push(row.seq);
    }
  });
  outcomes.push(
    ...Object.entries(toKeep).flatMap(([outcome, seqs]) =>
      keepItems(services, outcome, seqs),
    ),
    ...forList(`DELETE FROM outbox WHERE seq IN ${LIST}`, finished),
  );
  await storeTables(tx, changed);
  await noteSeen(tx, checkpoint);
  await conclude(tx, actor, batch, outcomes);
}
