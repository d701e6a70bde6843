import {
  marksToList,
  metresBetween,
  nearestPointOnLine,
  traceDry,
  traceLimits,
  traceSection,
} from '@waterops/domain';
import type {
  Asset,
  DryRequest,
  DryTrace,
  JobView,
  Mark,
  Trace,
  TracedSection,
  TraceRequest,
} from '@waterops/domain';
import type { LocalDatabase, Shown } from '../database';
import { localNetwork } from '../database/network';
import { localApi, localQuery } from '../state';
import type { AppThunk } from '../state';
import { jobTags, readJob, readOpenViews } from './records';
import type { ShownJob } from './records';

/** A trace of the map as it is now. */
export interface Section {
  request: TraceRequest;
  trace: Trace<Shown<Asset>>;
  /** What would make a job's list agree with the trace. */
  marks: Mark[];
}

export interface TracedSpot extends Section {
  /** The isolations whose sections hold the spot already. */
  existing: ShownJob[];
}

export interface TracedJob {
  view: ShownJob;
  /** Null for a run of a list, and for a job that has ended. */
  section: Section | null;
}

function requestOf({ job, steps }: JobView): TraceRequest {
  return {
    at: { lat: job.lat, lng: job.lng },
    lineId: job.lineId ?? undefined,
    stuck: steps.flatMap(step => (step.need === 'stuck' ? step.asset.id : [])),
  };
}

async function readSection(
  db: LocalDatabase,
  request: TraceRequest,
  steps: JobView['steps'],
  openJobs: readonly JobView[],
): Promise<Section> {
  const trace = await traceSection(localNetwork(db), request);
  const marks =
    trace.outcome === 'traced'
      ? marksToList(steps, [...trace.valves, ...trace.wells], openJobs)
      : [];
  return { request, trace, marks };
}

function readIsolations(db: LocalDatabase): Promise<ShownJob[]> {
  return readOpenViews(db, job => job.type === 'isolation');
}

/** A job's section may have grown past a stuck valve, so it is traced too. */
async function covers(
  db: LocalDatabase,
  view: JobView,
  { at, valves, stretches }: TracedSection<Asset>,
): Promise<boolean> {
  const isNear =
    stretches.some(({ lineId }) => lineId === view.job.lineId) ||
    view.steps.some(({ asset }) => valves.some(({ id }) => id === asset.id));
  const own = isNear && (await traceSection(localNetwork(db), requestOf(view)));
  return (
    own &&
    own.outcome === 'traced' &&
    own.stretches.some(
      ({ points }) =>
        metresBetween(at, nearestPointOnLine(points, at)) <=
        traceLimits.samePlaceMetres,
    ) &&
    // A burst on one of the job's own valves needs more than that job closes.
    !own.valves.some(
      valve => metresBetween(at, valve) <= traceLimits.joinMetres,
    )
  );
}

async function readTracedSpot(
  db: LocalDatabase,
  request: TraceRequest,
): Promise<TracedSpot> {
  const open = await readIsolations(db);
  const section = await readSection(db, request, [], open);
  const { trace } = section;
  const isCovering = await Promise.all(
    open.map(view => trace.outcome === 'traced' && covers(db, view, trace)),
  );
  return { ...section, existing: open.filter((_, at) => isCovering[at]) };
}

async function readTracedJob(
  db: LocalDatabase,
  id: string,
): Promise<TracedJob | null> {
  const open = await readIsolations(db);
  const own = open.find(({ job }) => job.id === id);
  const view = own ?? (await readJob(db, id));
  const section =
    own && (await readSection(db, requestOf(own), own.steps, open));
  return view && { view, section: section ?? null };
}

const tags = [...jobTags, 'waterLines'] as const;

export const sectionsApi = localApi.injectEndpoints({
  endpoints: build => ({
    tracedSpot: localQuery(build, tags, readTracedSpot),
    tracedJob: localQuery(build, tags, readTracedJob),
  }),
});

export const { useTracedJobQuery, useTracedSpotQuery } = sectionsApi;

/** Too slow in a large city to be a query that runs again at every change. */
export function findDry(
  request: DryRequest,
): AppThunk<Promise<DryTrace | { outcome: 'unreadable' }>> {
  return (_dispatch, _getState, { database, crashReporter }) =>
    traceDry(localNetwork(database), request).catch(error => {
      crashReporter.record(error);
      return { outcome: 'unreadable' };
    });
}

/** A valve's mark as stuck or as usable, with the changes to the list that follow. Null if the network cannot be read. */
export function marksAround(
  view: JobView,
  own: Mark,
): AppThunk<Promise<Mark[] | null>> {
  return async (_dispatch, _getState, { database, crashReporter }) => {
    const request = requestOf(view);
    request.stuck = request.stuck
      ?.filter(id => id !== own.assetId)
      .concat(own.mark === 'stuck' ? own.assetId : []);
    try {
      const open = await readIsolations(database);
      const { marks } = await readSection(database, request, view.steps, open);
      return [own, ...marks.filter(({ assetId }) => assetId !== own.assetId)];
    } catch (error) {
      crashReporter.record(error);
      return null;
    }
  };
}
