import type { Asset, JobEvent } from '../records';
import { isShut, shuts } from './record';
import type { JobView, StepView } from './view';

export interface Opening {
  /** The same whether the asset's new status or the job's event arrives first. */
  id: string;
  asset: Asset;
  by: string;
  at: string;
  note: string | null;
}

function holdBegan(events: readonly JobEvent[]): JobEvent | undefined {
  return events.filter(({ what }) => what === 'closing').pop();
}

function openingOf({ asset, lastTurn: turn }: StepView): Opening | undefined {
  // With no such turn it was an edit, or a command from before the job that has only now arrived.
  const [by, at, note] =
    turn && !shuts(turn)
      ? [turn.createdBy, turn.createdAt, turn.note]
      : [asset.statusBy, asset.statusAt, null];
  return by && at
    ? { id: `${asset.id}/${at}`, asset, by, at, note }
    : undefined;
}

/** What the crew takes to be shut, but has been opened or started. */
export function brokenHolds({ job, steps, events }: JobView): Opening[] {
  const began = holdBegan(events);
  if (job.state !== 'closing' || !began) {
    return [];
  }
  return steps.flatMap(step => {
    const opening = isShut(step.status) ? undefined : openingOf(step);
    if (!opening) {
      return [];
    }
    const { by, at } = opening;
    const wasTakenForShut = step.isOwed || step.decision || at > step.listedAt;
    const wasKnown = by === began.createdBy && at < began.createdAt;
    return wasTakenForShut && !wasKnown ? opening : [];
  });
}

/** The move by which someone else ended the hold of a job that this user was working on. */
export function holdRelease(
  { job, events }: JobView,
  userId: string,
): JobEvent | undefined {
  const began = holdBegan(events);
  const since = began ? events.slice(events.indexOf(began) + 1) : [];
  const release = since.find(
    ({ what, createdAt }) =>
      what === 'reopening' || (what === job.state && createdAt === job.endedAt),
  );
  const joined = events.find(one => one.createdBy === userId && !one.outside);
  return release &&
    release.createdBy !== userId &&
    joined &&
    joined.createdAt < release.createdAt
    ? release
    : undefined;
}
