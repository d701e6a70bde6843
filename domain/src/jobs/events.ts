import type { Command, Job, JobEvent, JobStep } from '../records';
import { statedTime } from '../rules/act';
import type { Act } from '../rules/act';
import { findRows } from '../rules/ledger';
import type { Ledger, Lookup, Need, RowKey } from '../rules/ledger';
import { revise } from '../rules/revisions';
import { upTo } from './record';
import type { Turn } from './record';
import { summarise } from './summary';

export const eventsOfJob: Lookup<'jobEvents'> = {
  collection: 'jobEvents',
  field: 'jobId',
};

const commandsOnAsset: Lookup<'commands'> = {
  collection: 'commands',
  field: 'assetId',
  since: 'issuedAt',
};

export interface JobChanges {
  jobs: Job[];
  jobEvents: JobEvent[];
}

/** `place` keeps the events of one item apart, and in order. */
export function eventOf(
  { item, actor, at }: Act,
  place: number,
  fields: Pick<JobEvent, 'jobId' | 'what'> & Partial<JobEvent>,
): JobEvent {
  const stated = statedTime(item);
  return {
    id: `${item.id}/${String(place).padStart(4, '0')}`,
    assetId: null,
    note: null,
    otherJobId: null,
    refusal: null,
    outside: false,
    createdBy: actor.id,
    createdAt: at,
    clampedFrom: stated === at ? null : stated,
    ...fields,
  };
}

export function turnId(commandId: string, jobId: string): string {
  return `${commandId}/${jobId}`;
}

/** A job keeps its own copy of each command, since devices hold only an asset's last few. */
export function turnOf(jobId: string, command: Command): Turn {
  return {
    id: turnId(command.id, jobId),
    jobId,
    assetId: command.assetId,
    what: command.action,
    note: command.note,
    otherJobId: null,
    refusal: command.rejectDetail,
    outside: !command.jobIds.includes(jobId),
    createdBy: command.issuedBy,
    createdAt: command.issuedAt,
    clampedFrom: command.clampedFrom,
  };
}

/** Those of an asset's commands that count for the job. */
export function turnsFor(
  { id, startedAt }: Job,
  { listedAt }: JobStep,
  commands: readonly Command[],
): JobEvent[] {
  const counts = ({ jobIds, issuedAt, rejectDetail }: Command): boolean =>
    rejectDetail !== 'wrong_action' &&
    (jobIds.includes(id) ||
      (startedAt !== null && issuedAt >= startedAt && issuedAt >= listedAt));
  return commands.filter(counts).map(command => turnOf(id, command));
}

/**
 * The job's next version, with the events added. `looksBack` also takes in commands
 * that arrived before the job did, or before it listed their asset.
 */
export function withEvents(
  job: Job,
  added: readonly JobEvent[],
  act: Act,
  ledger: Ledger,
  looksBack = true,
): JobChanges {
  const known = [...findRows(ledger, eventsOfJob, job.id), ...added];
  const next = revise(job, summarise(job, known), act);
  if (!looksBack) {
    return { jobs: [next], jobEvents: [...added] };
  }
  const ids = new Set(known.map(event => event.id));
  const missed = job.steps
    .flatMap(step =>
      turnsFor(next, step, findRows(ledger, commandsOnAsset, step.assetId)),
    )
    .filter(turn => !ids.has(turn.id));
  const summary = summarise(job, [...known, ...missed]);
  return {
    jobs: [{ ...next, ...summary }],
    jobEvents: [...added, ...upTo(missed, summary.countsUntil)],
  };
}

export function together(changes: readonly JobChanges[]): JobChanges {
  return {
    jobs: changes.flatMap(change => change.jobs),
    jobEvents: changes.flatMap(change => change.jobEvents),
  };
}

export function commandsSince(
  steps: readonly { assetId: string }[],
  time: string,
): Need[] {
  return steps.map(({ assetId }) => [commandsOnAsset, assetId, time]);
}

/** What `withEvents` reads, for an item made at `time`. */
export function jobNeeds(jobId: string, time: string, ledger: Ledger): Need[] {
  const { steps = [], startedAt } = ledger.jobs.get(jobId) ?? {};
  return [
    ['jobs', jobId],
    [eventsOfJob, jobId],
    ...commandsSince(steps, startedAt && startedAt < time ? startedAt : time),
  ];
}

export function jobRows(jobId: string, ledger: Ledger): RowKey[] {
  return [
    ['jobs', jobId],
    ...findRows(ledger, eventsOfJob, jobId).map(({ id }): RowKey => [
      'jobEvents',
      id,
    ]),
  ];
}
