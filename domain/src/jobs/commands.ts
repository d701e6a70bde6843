import type { CommandPayload } from '../kinds/command';
import type { Rule } from '../kinds/entry';
import { jobTypes } from '../records';
import type { Job, JobStep, KnownStatus } from '../records';
import type { Act, Sent } from '../rules/act';
import { commandRule, statusAfter } from '../rules/commands';
import type { Changes, Ledger, Lookup, Need, RowKey } from '../rules/ledger';
import {
  eventsOfJob,
  jobNeeds,
  together,
  turnId,
  turnsFor,
  withEvents,
} from './events';
import { jobLimits } from './limits';
import { latestEventOf, timeInJob } from './order';
import { oppositeStatus } from './record';

/** One small read for a whole batch, however many jobs ended before it. */
const jobsCounting: Lookup<'jobs'> = {
  collection: 'jobs',
  field: 'type',
  since: 'countsUntil',
};

const stepIndexes = new WeakMap<Job['steps'], Map<string, JobStep>>();

export function stepOn({ steps }: Job, assetId: string): JobStep | undefined {
  if (!stepIndexes.has(steps)) {
    stepIndexes.set(steps, new Map(steps.map(step => [step.assetId, step])));
  }
  return stepIndexes.get(steps)?.get(assetId);
}

/** The status that the job calls for at its present stage. */
export function wantedStatus({ state }: Job, step: JobStep): KnownStatus {
  return state === 'reopening' ? oppositeStatus[step.status] : step.status;
}

function listings(
  { assetId, issuedAt, jobIds }: CommandPayload,
  ledger: Ledger,
): { job: Job; step: JobStep }[] {
  const found = [];
  for (const job of ledger.jobs.values()) {
    const step = stepOn(job, assetId);
    if (step && (issuedAt <= job.countsUntil || jobIds?.includes(job.id))) {
      found.push({ job, step });
    }
  }
  return found;
}

/** The jobs that call for this command, and how far they had got, as the device knows them. */
export function commandContext(
  payload: CommandPayload,
  ledger: Ledger,
): Pick<CommandPayload, 'jobIds' | 'follows'> | undefined {
  const underWay = listings(payload, ledger).filter(({ job }) => !job.endedAt);
  const following = latestEventOf(
    underWay.map(({ job }) => job.id),
    ledger,
  );
  const jobIds = underWay
    .filter(
      ({ job, step }) =>
        wantedStatus(job, step) === statusAfter[payload.action],
    )
    .map(({ job }) => job.id)
    .slice(0, jobLimits.jobsOfCommand);
  return jobIds.length > 0 ? { jobIds, ...following } : following;
}

export function commandJobNeeds(
  payload: CommandPayload,
  ledger: Ledger,
): Need[] {
  const { issuedAt, jobIds } = payload;
  const needs = jobTypes.map((type): Need => [jobsCounting, type, issuedAt]);
  jobIds?.forEach(id => needs.push(['jobs', id]));
  for (const { job } of listings(payload, ledger)) {
    needs.push([eventsOfJob, job.id]);
    if (job.endedAt) {
      needs.push(...jobNeeds(job.id, issuedAt, ledger));
    }
  }
  return needs;
}

export function commandJobRows(
  { id, payload }: Sent<CommandPayload>,
  ledger: Ledger,
): RowKey[] {
  return listings(payload, ledger).flatMap(({ job }): RowKey[] => [
    ['jobs', job.id],
    ['jobEvents', turnId(id, job.id)],
  ]);
}

function countForJobs(
  act: Act<CommandPayload>,
  ledger: Ledger,
  changes: Changes = {},
): Changes {
  const issuedAt = timeInJob(act, ledger);
  const commands = (changes.commands ?? []).map(command =>
    issuedAt === act.at
      ? command
      : { ...command, issuedAt, clampedFrom: act.item.payload.issuedAt },
  );
  const counted = listings(act.item.payload, ledger).flatMap(
    ({ job, step }) => {
      const turns = turnsFor(job, step, commands);
      // A job that had ended has missed the commands since.
      return turns.length > 0
        ? withEvents(job, turns, act, ledger, job.endedAt !== null)
        : [];
    },
  );
  return counted.length > 0 ? { ...changes, ...together(counted) } : changes;
}

function countOnDevice(
  act: Act<CommandPayload>,
  ledger: Ledger,
  changes: Changes = {},
): Changes {
  return act.arrival ? changes : countForJobs(act, ledger, changes);
}

/** A command counts for the jobs that list its asset: at once on a device, and with its verdict on the server. */
export const countedCommandRule: Rule<CommandPayload> = {
  ...commandRule,
  apply: (act, ledger) =>
    countOnDevice(act, ledger, commandRule.apply(act, ledger)),
  applySuperseded: (act, ledger) =>
    countOnDevice(act, ledger, commandRule.applySuperseded?.(act, ledger)),
  afterVerdict: (act, ledger, verdict) =>
    countForJobs(act, ledger, commandRule.afterVerdict?.(act, ledger, verdict)),
};
