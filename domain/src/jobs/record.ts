import { commandActions } from '../records';
import type {
  AssetStatus,
  CommandAction,
  Job,
  JobEvent,
  KnownStatus,
} from '../records';

export type Turn = JobEvent & { what: CommandAction };

/** What a job's events say of one of its assets. */
export interface StepRecord {
  need: 'listed' | 'stuck' | 'spare';
  /** It was shut for the job, and has not been put back, passed on or left. */
  isOwed: boolean;
  wasOwed: boolean;
  firstShutAt?: string;
  lastTurn?: Turn;
  /** The standing answer to who reopens it, or why no one does. */
  decision?: JobEvent;
}

export const oppositeStatus = {
  open: 'closed',
  closed: 'open',
  running: 'stopped',
  stopped: 'running',
} as const satisfies Record<KnownStatus, KnownStatus>;

export function isShut(status: AssetStatus): boolean {
  return status === 'closed' || status === 'stopped';
}

export function isTurn(event: JobEvent): event is Turn {
  return commandActions.some(action => action === event.what);
}

export function shuts({ what }: JobEvent): boolean {
  return what === 'close' || what === 'stop';
}

/** A refused Open leaves the map saying closed, so someone with the right must still confirm it. */
export function putsBack(turn: Turn | undefined): turn is Turn {
  return turn !== undefined && !shuts(turn) && !turn.refusal;
}

/** Events that were clamped share a time, so the times that they stated break the tie. */
function orderKey({ createdAt, clampedFrom, id }: JobEvent): string {
  return createdAt + (clampedFrom ?? createdAt) + id;
}

export function inOrder<E extends JobEvent>(events: readonly E[]): E[] {
  return [...events].sort((a, b) => (orderKey(a) < orderKey(b) ? -1 : 1));
}

export function upTo(events: readonly JobEvent[], time: string): JobEvent[] {
  return events.filter(event => event.createdAt <= time);
}

function changeBy(event: JobEvent, record: StepRecord): Partial<StepRecord> {
  const owed = { isOwed: true, wasOwed: true };
  if (isTurn(event)) {
    const turned = { lastTurn: event, decision: undefined };
    if (shuts(event)) {
      const firstShutAt = record.firstShutAt ?? event.createdAt;
      return { ...turned, ...owed, firstShutAt };
    }
    return event.refusal ? { lastTurn: event } : { ...turned, isOwed: false };
  }
  switch (event.what) {
    case 'listed':
    case 'stuck':
    case 'spare':
      return { need: event.what };
    case 'claimed':
      return { ...owed, decision: event };
    case 'inherited':
      return putsBack(record.lastTurn) ? {} : { ...owed, decision: event };
    case 'stays':
      // Whoever answered had not seen that it was shut for the job.
      return record.isOwed ? {} : { decision: event };
    case 'passed':
    case 'left':
      return { isOwed: false, decision: event };
    default:
      return {};
  }
}

/** One for each of the job's steps. `events` must be in order. */
export function stepRecords(
  { steps }: Pick<Job, 'steps'>,
  events: readonly JobEvent[],
): StepRecord[] {
  const records = new Map<string | null, StepRecord>(
    steps.map(({ assetId }) => [
      assetId,
      { need: 'listed', isOwed: false, wasOwed: false },
    ]),
  );
  for (const event of events) {
    const record = records.get(event.assetId);
    if (record) {
      Object.assign(record, changeBy(event, record));
    }
  }
  return [...records.values()];
}
