import type { Verdict } from '../protocol';
import type { Refusal } from '../records';

export function refusedFor(detail: Refusal): Verdict {
  return { status: 'rejected', reason: 'not permitted', detail };
}

interface Outcome {
  status: string;
  reason?: string | null;
  detail?: string | null;
}

/**
 * Whether a judged item tells of work that someone with a right to it did: it was
 * accepted, or only came too late, or met a lock that they may not have known of.
 */
export function isFieldWork({ status, reason, detail }: Outcome): boolean {
  return (
    status === 'accepted' ||
    reason === 'superseded' ||
    detail === 'under_maintenance'
  );
}
