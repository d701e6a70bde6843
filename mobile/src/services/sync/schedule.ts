import type { Wait } from '@waterops/domain';
import type { OutboxRow } from './outbox';

export const MAX_ATTEMPTS = 10;

const BACK_OFF_MS = [5_000, 30_000, 120_000, 600_000];
const CATCH_UP_MS = { least: 5_000, most: 30_000 };

/** How soon to ask again about an item that waits at no cost. */
export const recheckMs: Record<Wait, number> = {
  subject: 60_000,
  newer_server: 600_000,
};

type Scheduled = Pick<
  OutboxRow,
  'subjectId' | 'state' | 'nextAttemptAt' | 'lastError'
>;

export interface Schedule<Row> {
  due: Row[];
  /** Behind an earlier item about the same asset or line that waits or has failed. */
  heldBack: Set<Row>;
  /** Until the next item falls due. Infinite when none will by itself. */
  waitMs: number;
}

export function backOffMs(attempts: number): number {
  return BACK_OFF_MS[Math.min(attempts, BACK_OFF_MS.length) - 1];
}

/** Every device hears an event at the same moment, so the syncs that follow are spread out. */
export function catchUpDelay(random: number): number {
  return CATCH_UP_MS.least + random * (CATCH_UP_MS.most - CATCH_UP_MS.least);
}

export function waitOf(
  { state, nextAttemptAt }: Scheduled,
  now: number,
): number {
  if (state === 'failed') {
    return Infinity;
  }
  const wait = (nextAttemptAt ?? now) - now;
  // Only a clock that has since been put right can have set a later deadline.
  return wait > backOffMs(MAX_ATTEMPTS) ? 0 : wait;
}

/** A wait for an upgrade or for another device can last days, so the rest of the work goes ahead. */
function holdsBack({ lastError }: Scheduled): boolean {
  return !(lastError && lastError in recheckMs);
}

/** `rows` are one user's unsettled items, in the order that they were made. */
export function scheduleOf<Row extends Scheduled>(
  rows: readonly Row[],
  now: number,
): Schedule<Row> {
  const schedule: Schedule<Row> = {
    due: [],
    heldBack: new Set(),
    waitMs: Infinity,
  };
  const blocked = new Set<string>();
  for (const row of rows) {
    const wait = waitOf(row, now);
    if (blocked.has(row.subjectId)) {
      schedule.heldBack.add(row);
    } else if (wait > 0) {
      if (holdsBack(row)) {
        blocked.add(row.subjectId);
      }
      schedule.waitMs = Math.min(schedule.waitMs, wait);
    } else {
      schedule.due.push(row);
    }
  }
  return schedule;
}
