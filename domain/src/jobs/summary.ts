import type { Job, JobEvent, JobState } from '../records';
import { jobLimits } from './limits';
import { inOrder, putsBack, shuts, stepRecords, upTo } from './record';

export const END_OF_TIME = '9999-12-31T23:59:59.999Z';

type Listing = Pick<Job, 'type' | 'steps'>;
type Outage = Pick<Job, 'waterOffAt' | 'waterBackAt'>;
type Summary = Outage &
  Pick<Job, 'state' | 'crew' | 'startedAt' | 'endedAt' | 'countsUntil'>;

function movesTo<State extends JobState>(
  events: readonly JobEvent[],
  states: readonly State[],
): (JobEvent & { what: State })[] {
  return events.filter((event): event is JobEvent & { what: State } =>
    states.some(state => state === event.what),
  );
}

function latest(floor: string, times: readonly (string | undefined)[]): string {
  return times.reduce<string>(
    (last, time) => (time && time > last ? time : last),
    floor,
  );
}

/** A crew that has not heard of the end works on, and that work counts. */
function reachOf(end: JobEvent, events: readonly JobEvent[]): string {
  const work = events.filter(
    ({ assetId, outside, what }) =>
      assetId && (!outside || what === 'inherited'),
  );
  return latest(end.createdAt, [work.pop()?.createdAt]);
}

/** An end has no effect if a crew went on closing, or if it would leave something shut and on no reopening list. */
function endStands(
  end: JobEvent,
  job: Listing,
  events: readonly JobEvent[],
): boolean {
  if (job.type === 'list') {
    return true;
  }
  const later = events.slice(events.indexOf(end));
  const records = stepRecords(job, upTo(events, reachOf(end, events)));
  return (
    !later.some(
      one => one.what === 'closing' || (shuts(one) && !one.outside),
    ) && !records.some(record => record.isOwed)
  );
}

/** From the last valve being shut to the last one being opened again. */
function outageOf(
  job: Listing,
  events: readonly JobEvent[],
  state: JobState,
  startedAt: string | null,
): Outage {
  const records = job.type === 'isolation' ? stepRecords(job, events) : [];
  const shut = records.filter(record => record.wasOwed);
  const isStillClosing =
    state === 'closing' &&
    records.some(one => one.need === 'listed' && !one.wasOwed && !one.decision);
  if (!startedAt || shut.length === 0 || isStillClosing) {
    return { waterOffAt: null, waterBackAt: null };
  }
  const reopeningAt = movesTo(events, ['reopening']).pop()?.createdAt;
  const waterOffAt = latest(
    startedAt,
    shut
      .map(record => record.firstShutAt)
      .filter(at => at && at <= (reopeningAt ?? END_OF_TIME)),
  );
  const opened = shut.map(record => record.lastTurn).filter(putsBack);
  if (
    state === 'closing' ||
    opened.length === 0 ||
    shut.some(record => record.isOwed)
  ) {
    return { waterOffAt, waterBackAt: null };
  }
  const times = opened.map(turn => turn.createdAt);
  return { waterOffAt, waterBackAt: latest(waterOffAt, times) };
}

/** The fields of a job that follow from its events, in whatever order those arrived. */
export function summarise(job: Listing, all: readonly JobEvent[]): Summary {
  const events = inOrder(all);
  const stages = movesTo(events, ['running', 'closing', 'reopening']);
  const startedAt = stages[0]?.createdAt ?? null;
  const end = movesTo(
    events,
    startedAt ? ['finished', 'cancelled'] : ['cancelled'],
  ).find(one => endStands(one, job, events));
  const state = (end ?? stages.pop())?.what ?? 'planned';
  const countsUntil = end ? reachOf(end, events) : END_OF_TIME;
  const workers = events.filter(one => !one.outside).map(one => one.createdBy);
  return {
    state,
    crew: [...new Set(workers.reverse())].slice(0, jobLimits.crew),
    startedAt,
    endedAt: end?.createdAt ?? null,
    countsUntil,
    ...outageOf(job, upTo(events, countsUntil), state, startedAt),
  };
}
