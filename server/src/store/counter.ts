import { randomUUID } from 'node:crypto';
import type { Reader, Topic, Transaction, Writer } from './types';

export interface Counter {
  epoch: string;
  head: number;
  latest: Partial<Record<Topic, number>>;
}

export async function readCounter({ db }: Reader): Promise<Counter> {
  const { epoch, head, latest } = await db
    .selectFrom('counter')
    .selectAll()
    .executeTakeFirstOrThrow();
  return { epoch, head, latest: JSON.parse(latest) };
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
  const { head: before, latest } = await readCounter(transaction);
  let head = before;
  const result = await work({
    ...transaction,
    nextSeq: topic => (latest[topic] = ++head),
  });
  if (head > before) {
    await transaction.db
      .updateTable('counter')
      .set({ head, latest: JSON.stringify(latest) })
      .execute();
  }
  return result;
}

/** Makes every device sign in again and sync from the beginning. */
export async function markAsRestored(writer: Writer): Promise<void> {
  await writer.db.updateTable('counter').set({ epoch: randomUUID() }).execute();
  await writer.db.deleteFrom('signIns').execute();
  writer.nextSeq('signIns');
}

export async function markAsDemo({ db }: Writer): Promise<void> {
  await db.updateTable('counter').set({ demo: 1 }).execute();
}

export async function isDemo({ db }: Reader): Promise<boolean> {
  const { demo } = await db
    .selectFrom('counter')
    .select('demo')
    .executeTakeFirstOrThrow();
  return demo === 1;
}
