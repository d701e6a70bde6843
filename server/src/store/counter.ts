import { randomBytes } from 'node:crypto';
import { isoTime } from '../clock';
import type { Counter, Reader, Topic, Transaction, Writer } from './types';

const MARK_BYTES = 9;

export async function readCounter({ db }: Reader): Promise<Counter> {
  const row = await db
    .selectFrom('counter')
    .selectAll()
    .executeTakeFirstOrThrow();
  return { ...row, latest: JSON.parse(row.latest) };
}

export function changedSince(
  counter: Counter,
  topic: Topic,
  seq: number,
): boolean {
  return (counter.latest[topic] ?? 0) > seq;
}

/**
 * The counter is raised under the write lock and commits with the rows, so a
 * reader who sees a number has also seen every smaller one. A sequence would
 * not promise that.
 */
export async function withCounter<T>(
  transaction: Transaction,
  work: (writer: Writer) => Promise<T>,
): Promise<T> {
  const counter = await readCounter(transaction);
  const { head: headBefore, latest } = counter;
  const before = JSON.stringify(counter);
  // Every counter value that this transaction takes goes under a new mark.
  const nextSeq = (topic: Topic): number => {
    if (counter.head === headBefore) {
      counter.mark = randomBytes(MARK_BYTES).toString('base64url');
    }
    return (latest[topic] = ++counter.head);
  };
  const result = await work({ ...transaction, counter, nextSeq });
  const { head, mark } = counter;
  if (head > headBefore) {
    await transaction.insertRows('commits', [{ head, mark }]);
  }
  if (JSON.stringify(counter) !== before) {
    await transaction.db
      .updateTable('counter')
      .set({ ...counter, latest: JSON.stringify(latest) })
      .execute();
  }
  return result;
}

/** Makes every device sign in again and sync from the beginning. */
export async function markAsRestored(
  writer: Writer,
  now = Date.now(),
): Promise<void> {
  await writer.db.deleteFrom('commits').execute();
  await writer.db.deleteFrom('signIns').execute();
  writer.counter.restoredAt = isoTime(now);
  writer.nextSeq('signIns');
}

export async function markAsDemo({ counter }: Writer): Promise<void> {
  counter.demo = 1;
}

export async function isDemo(reader: Reader): Promise<boolean> {
  return (await readCounter(reader)).demo === 1;
}
