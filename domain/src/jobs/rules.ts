import type { Rule } from '../kinds/entry';
import type { JobPayload } from '../kinds/job';
import type { JobUpdatePayload, Mark } from '../kinds/jobUpdate';
import { can, coversZone } from '../permissions';
import type { Actor } from '../permissions';
import type { Asset, Job, JobEvent, JobStage, Refusal } from '../records';
import type { Act } from '../rules/act';
import type { Ledger } from '../rules/ledger';
import { stepOn } from './commands';
import { eventOf, together, withEvents } from './events';
import type { JobChanges } from './events';
import { jobLimits } from './limits';
import { assetsOf, stepsRefusal } from './lists';
import { timeInJob } from './order';
import { END_OF_TIME, summarise } from './summary';

/** What one item says of a job. */
interface Entry {
  what: JobEvent['what'] | undefined;
  marks: readonly Mark[];
  note: string | null | undefined;
}

/** An asset is listed from the earliest time that anyone marked it. */
function withMarked(
  job: Job,
  marks: readonly Mark[],
  { at }: Act,
  ledger: Ledger,
): Job {
  const added = new Map(
    assetsOf(marks, ledger)
      .filter(({ id }) => (stepOn(job, id)?.listedAt ?? END_OF_TIME) > at)
      .map(({ id, type }) => {
        const status = type === 'valve' ? 'closed' : 'stopped';
        return [id, { assetId: id, status, listedAt: at } as const];
      }),
  );
  if (job.type === 'list' || added.size === 0) {
    return job;
  }
  const kept = job.steps.filter(step => !added.has(step.assetId));
  const steps = [...kept, ...added.values()];
  return {
    ...job,
    steps: steps.sort((a, b) => (a.assetId < b.assetId ? -1 : 1)),
  };
}

export function heirsOf(marks: readonly Mark[]): string[] {
  const passed = marks.filter(({ mark }) => mark === 'passed');
  return [...new Set(passed.flatMap(({ jobId }) => jobId ?? []))];
}

function enter(
  job: Job,
  { what, marks, note }: Entry,
  act: Act,
  ledger: Ledger,
): JobChanges {
  const events: JobEvent[] = [];
  const add = (fields: Parameters<typeof eventOf>[2]): number =>
    events.push(eventOf(act, events.length, fields));
  for (const { assetId, mark, jobId: otherJobId = null } of marks) {
    const own = ((mark === 'left' || !what) && note) || null;
    add({ jobId: job.id, what: mark, assetId, otherJobId, note: own });
    if (mark === 'passed' && otherJobId) {
      const from = { assetId, otherJobId: job.id, outside: true };
      add({ jobId: otherJobId, what: 'inherited', ...from });
    }
  }
  if (what) {
    add({ jobId: job.id, what, note: note || null });
  }
  const heirs = heirsOf(marks).flatMap(id => ledger.jobs.get(id) ?? []);
  return together(
    [withMarked(job, marks, act, ledger), ...heirs].map(one => {
      const own = events.filter(event => event.jobId === one.id);
      return withEvents(one, own, act, ledger);
    }),
  );
}

function marksRefusal(
  job: Pick<Job, 'id' | 'type' | 'steps'>,
  marks: readonly Mark[],
  ledger: Ledger,
): Refusal | undefined {
  const isKnown = ({ assetId, mark, jobId }: Mark): boolean => {
    const heir = ledger.jobs.get(jobId ?? '');
    return mark === 'passed'
      ? heir?.type === 'isolation' && stepOn(heir, assetId) !== undefined
      : ledger.assets.has(assetId);
  };
  const listed = new Set([...job.steps, ...marks].map(one => one.assetId));
  const most = job.type === 'list' ? job.steps.length : jobLimits.steps;
  if (listed.size > most || heirsOf(marks).includes(job.id)) {
    return 'invalid';
  }
  return marks.every(isKnown) ? undefined : 'not_found';
}

/** Where a new job is: on its line, or at its first asset. */
function placeOf(
  payload: JobPayload,
  ledger: Ledger,
): Pick<Job, 'title' | 'zoneId' | 'lat' | 'lng'> | undefined {
  if (payload.type === 'list') {
    const first = ledger.assets.get(payload.steps[0].assetId);
    const title = payload.name;
    return (
      first && { title, zoneId: first.zoneId, lat: first.lat, lng: first.lng }
    );
  }
  const { lineId, lat, lng } = payload;
  const line = ledger.waterLines.get(lineId);
  return line && { title: line.code, zoneId: line.zoneId, lat, lng };
}

/** A job is in the zone of its line, and in those of all its assets. */
function zonesRefusal(
  actor: Actor,
  places: readonly { zoneId: string }[],
): Refusal | undefined {
  return places.some(({ zoneId }) => coversZone(actor, zoneId))
    ? undefined
    : 'zone';
}

// A record that was retired meanwhile refuses no job: the crew has shut its valves all the same.
export const jobRule: Rule<JobPayload> = {
  refusal({ actor, item: { id, payload } }, ledger) {
    const place = placeOf(payload, ledger);
    if (!place) {
      return 'not_found';
    }
    if (payload.type === 'list') {
      return (
        stepsRefusal(payload.steps, ledger) ??
        zonesRefusal(actor, assetsOf(payload.steps, ledger))
      );
    }
    const { type, marks, plannedFor } = payload;
    return (
      marksRefusal({ id, type, steps: [] }, marks, ledger) ??
      (plannedFor && !can(actor, 'planJobs') ? 'role' : undefined) ??
      zonesRefusal(actor, [place, ...assetsOf(marks, ledger)])
    );
  },
  apply(act, ledger) {
    const { item, actor, at } = act;
    const { payload } = item;
    const place = placeOf(payload, ledger);
    // A device can get the job in a sync before it gets the answer to its item.
    if (!place || ledger.jobs.has(item.id)) {
      return {};
    }
    const burst = payload.type === 'isolation' ? payload : undefined;
    const run = payload.type === 'list' ? payload : undefined;
    const listing = {
      type: payload.type,
      steps: run?.steps.map(step => ({ ...step, listedAt: at })) ?? [],
    };
    const job: Job = {
      id: item.id,
      ...listing,
      ...place,
      lineId: burst?.lineId ?? null,
      reportId: burst?.reportId ?? null,
      plannedFor: burst?.plannedFor ?? null,
      plannedUntil: burst?.plannedUntil ?? null,
      listId: run?.listId ?? null,
      reversed: run?.reversed ?? false,
      createdBy: actor.id,
      createdAt: at,
      ...summarise(listing, []),
      updatedAt: at,
      version: 0,
    };
    const what = run ? 'running' : job.plannedFor ? 'planned' : 'closing';
    const entry = {
      what,
      marks: burst?.marks ?? [],
      note: payload.note,
    } as const;
    return enter(job, entry, act, ledger);
  },
};

export function jobRefusal(
  actor: Actor,
  job: Job,
  assets: readonly Asset[],
  stage?: JobStage | null,
): Refusal | undefined {
  if (
    stage === 'cancelled' &&
    job.createdBy !== actor.id &&
    !can(actor, 'cancelJobs')
  ) {
    return 'role';
  }
  return zonesRefusal(actor, [job, ...assets]);
}

// Nothing is refused for the stage that the job is at, so the order of arrival does not matter.
export const jobUpdateRule: Rule<JobUpdatePayload> = {
  refusal({ actor, item }, ledger) {
    const { jobId, stage, marks } = item.payload;
    const job = ledger.jobs.get(jobId);
    if (!job) {
      return 'not_found';
    }
    const suitsList =
      stage !== 'closing' &&
      stage !== 'reopening' &&
      marks.every(({ mark }) => mark === 'left');
    return job.type === 'list' && !suitsList
      ? 'invalid'
      : (jobRefusal(actor, job, assetsOf(job.steps, ledger), stage) ??
          marksRefusal(job, marks, ledger));
  },
  apply(act, ledger) {
    const { jobId, stage, marks, note } = act.item.payload;
    const job = ledger.jobs.get(jobId);
    const what = stage ?? (marks.length === 0 ? 'joined' : undefined);
    const timed = { ...act, at: timeInJob(act, ledger) };
    return job ? enter(job, { what, marks, note }, timed, ledger) : {};
  },
};
