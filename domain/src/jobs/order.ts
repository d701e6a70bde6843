import type { Act } from '../rules/act';
import { findRow, findRows } from '../rules/ledger';
import type { Ledger } from '../rules/ledger';
import { eventsOfJob } from './events';
import { inOrder } from './record';

// A job is read in order of time, and clocks can be wrong. So an item names the latest
// event that its author had seen, and counts as coming after it.

export interface Following {
  follows?: string | null;
}

export function latestEventOf(
  jobIds: readonly string[],
  ledger: Ledger,
): Following | undefined {
  const events = jobIds.flatMap(id => findRows(ledger, eventsOfJob, id));
  const latest = inOrder(events).pop();
  return latest && { follows: latest.id };
}

/** The act's own time, unless that is not after the event that it follows. */
export function timeInJob(
  { item, at }: Act<Following>,
  ledger: Ledger,
): string {
  const seen = findRow(ledger, ['jobEvents', item.payload.follows]);
  return seen && seen.createdAt >= at
    ? new Date(Date.parse(seen.createdAt) + 1).toISOString()
    : at;
}
