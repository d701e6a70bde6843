import type { Asset, JobEvent } from '../records';
import { isShut, isTurn, shuts } from './record';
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

function opens(event: JobEvent): boolean {
  return isTurn(event) && !shuts(event);
}

function openingBy(
  asset: Asset,
  {
    createdBy: by,
    createdAt: at,
    note,
  }: Pick<JobEvent, 'createdBy' | 'createdAt' | 'note'>,
): Opening {
  return { id: `${asset.id}/${at}`, asset, by, at, note };
}

function openingOf({ asset, lastTurn }: StepView): Opening | undefined {
  if (lastTurn && opens(lastTurn)) {
    return openingBy(asset, lastTurn);
  }
  // It was an edit, or a command from before the job that has only now arrived.
  const { statusBy: createdBy, statusAt: createdAt } = asset;
  return createdBy && createdAt
    ? openingBy(asset, { createdBy, createdAt, note: null })
    : undefined;
}

function firstWorkOf(
  userId: string,
  events: readonly JobEvent[],
): JobEvent | undefined {
  return events.find(one => one.createdBy === userId && !one.outside);
}

/** Only someone who knows that the hold is over does these. */
function windsUp(event: JobEvent): boolean {
  return (
    opens(event) ||
    ['reopening', 'finished', 'cancelled', 'passed', 'left'].includes(
      event.what,
    )
  );
}

/** What this user takes to be shut, but stands open or running. */
export function brokenHolds(
  { job, steps, events }: JobView,
  userId: string,
): Opening[] {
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
    const wasKnown = by === userId && at < began.createdAt;
    return wasTakenForShut && !wasKnown ? opening : [];
  });
}

/** Those, and what was opened and shut again since the user joined: the pipe may have filled meanwhile. */
export function openingsByOthers(view: JobView, userId: string): Opening[] {
  const { job, steps, events } = view;
  const joined = firstWorkOf(userId, events);
  const openings = brokenHolds(view, userId);
  const sinceJoining =
    job.state === 'closing' && joined
      ? events.slice(events.indexOf(joined))
      : [];
  let isExpected = false;
  for (const event of sinceJoining) {
    if (event.what === 'closing' || event.what === 'reopening') {
      isExpected = event.what === 'reopening' && event.createdBy === userId;
    }
    const step =
      opens(event) &&
      !isExpected &&
      steps.find(({ asset }) => asset.id === event.assetId);
    if (step && isShut(step.status)) {
      openings.push(openingBy(step.asset, event));
    }
  }
  return openings.filter(({ by }) => by !== userId);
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
  const joined = firstWorkOf(userId, events);
  // Someone who joined later may have done so before the release reached them.
  return release &&
    release.createdBy !== userId &&
    joined &&
    (joined.createdAt < release.createdAt || !windsUp(joined))
    ? release
    : undefined;
}
