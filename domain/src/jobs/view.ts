import type {
  Asset,
  AssetStatus,
  Command,
  CommandAction,
  Job,
  JobEvent,
  JobStep,
  KnownStatus,
} from '../records';
import { statusAfter } from '../rules/commands';
import { stepOn, wantedStatus } from './commands';
import { turnOf } from './events';
import { inOrder, isShut, stepRecords, upTo } from './record';
import type { StepRecord, Turn } from './record';

/** `ask`: it is shut, and no one has said whether for this job. `idle`: the job wants nothing of it. */
export type StepState =
  'due' | 'done' | 'ask' | 'stays' | 'passed' | 'left' | 'idle';

export interface StepView<A extends Asset = Asset> extends StepRecord {
  asset: A;
  listedAt: string;
  /** How it stands on site: a refused command turned it all the same. */
  status: AssetStatus;
  /** What the job calls for at its present stage. */
  action: CommandAction;
  state: StepState;
  /** The other isolations that need it shut. */
  heldBy: Job[];
}

export interface JobView<A extends Asset = Asset> {
  job: Job;
  steps: StepView<A>[];
  /** Those that count, and notes that came after its end. Oldest first. */
  events: JobEvent[];
  /** Of the steps of its present stage. */
  done: number;
  total: number;
}

type Facts = Omit<StepView, 'state'>;

export const actionTo = {
  open: 'open',
  closed: 'close',
  running: 'start',
  stopped: 'stop',
} as const satisfies Record<KnownStatus, CommandAction>;

export function jobsHolding(jobs: readonly Job[], assetId: string): Job[] {
  return jobs.filter(job => job.state === 'closing' && stepOn(job, assetId));
}

/** A refused command from before the job listed the asset, which the map's status leaves out. */
function refusedEarlier(
  job: Job,
  { id, statusAt }: Asset,
  commands: readonly Command[],
): Turn | undefined {
  const refused = commands.filter(
    ({ assetId, rejectDetail, issuedAt }) =>
      assetId === id &&
      rejectDetail === 'under_maintenance' &&
      issuedAt > (statusAt ?? '') &&
      issuedAt <= job.countsUntil,
  );
  return inOrder(refused.map(command => turnOf(job.id, command))).pop();
}

function statusOnSite(
  job: Job,
  { status, statusAt }: Asset,
  lastTurn: Turn | undefined,
): AssetStatus {
  if (job.endedAt) {
    return lastTurn ? statusAfter[lastTurn.what] : 'unknown';
  }
  return lastTurn?.refusal && lastTurn.createdAt >= (statusAt ?? '')
    ? statusAfter[lastTurn.what]
    : status;
}

function stateInList({ status, action, decision }: Facts, job: Job): StepState {
  if (status === statusAfter[action]) {
    return 'done';
  }
  return decision ? 'left' : job.endedAt ? 'idle' : 'due';
}

function stateInClosing({ status, need, isOwed, decision }: Facts): StepState {
  if (!isShut(status)) {
    return need === 'listed' ? 'due' : 'idle';
  }
  return isOwed ? 'done' : (decidedState(decision) ?? 'ask');
}

function stateInReopening(step: Facts, job: Job): StepState {
  if (step.isOwed) {
    return step.heldBy.length > 0 ? 'passed' : 'due';
  }
  const isOpen = step.status !== 'unknown' && !isShut(step.status);
  const undecided = !job.endedAt && isShut(step.status) ? 'ask' : 'idle';
  if (isOpen) {
    return step.wasOwed ? 'done' : 'idle';
  }
  return decidedState(step.decision) ?? undecided;
}

function decidedState(decision: JobEvent | undefined): StepState | undefined {
  const what = decision?.what;
  return what === 'stays' || what === 'passed' || what === 'left'
    ? what
    : undefined;
}

/** Passed to a job that has since let go of it. That crew may have gone home, so either may open it. */
function awaitsHeir(
  step: JobStep,
  { decision, heldBy }: Facts,
  allEvents: readonly JobEvent[],
): boolean {
  if (decision?.what !== 'passed' || heldBy.length > 0) {
    return false;
  }
  const events = allEvents.filter(({ jobId }) => jobId === decision.otherJobId);
  return stepRecords({ steps: [step] }, inOrder(events))[0].isOwed;
}

/**
 * A job as its crew sees it. A step whose asset has not arrived yet is left out.
 * `allEvents` also has those of the reopening jobs that share an asset with it.
 */
export function viewJob<A extends Asset>(
  job: Job,
  allEvents: readonly JobEvent[],
  assets: ReadonlyMap<string, A>,
  commands: readonly Command[],
  openJobs: readonly Job[],
): JobView<A> {
  const own = inOrder(allEvents.filter(({ jobId }) => jobId === job.id));
  const events = upTo(own, job.countsUntil);
  const lateNotes = own
    .slice(events.length)
    .filter(({ note, outside }) => note && !outside);
  const others = job.endedAt ? [] : openJobs.filter(({ id }) => id !== job.id);
  const isClosing = job.state === 'closing';
  const stateInIsolation = isClosing ? stateInClosing : stateInReopening;
  const stateOf = job.type === 'list' ? stateInList : stateInIsolation;
  const steps = stepRecords(job, events).flatMap((record, at) => {
    const step = job.steps[at];
    const asset = assets.get(step.assetId);
    if (!asset) {
      return [];
    }
    const lastTurn = record.lastTurn ?? refusedEarlier(job, asset, commands);
    const facts = {
      ...record,
      lastTurn,
      asset,
      listedAt: step.listedAt,
      status: statusOnSite(job, asset, lastTurn),
      action: actionTo[wantedStatus(job, step)],
      heldBy: jobsHolding(others, asset.id),
    };
    const isDueAgain =
      job.state === 'reopening' && awaitsHeir(step, facts, allEvents);
    const state: StepState = isDueAgain ? 'due' : stateOf(facts, job);
    return { ...facts, state };
  });
  const counted = steps.filter(({ need, state }) =>
    isClosing ? need === 'listed' : state === 'due' || state === 'done',
  );
  const missing = job.steps.length - steps.length;
  return {
    job,
    steps,
    events: [...events, ...lateNotes],
    done: counted.filter(step => step.state !== 'due').length,
    total: counted.length + missing,
  };
}
