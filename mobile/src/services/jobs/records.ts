import {
  END_OF_TIME,
  holdRelease,
  openingsByOthers,
  viewJob,
} from '@waterops/domain';
import type { Asset, Job, JobEvent, JobView, Opening } from '@waterops/domain';
import { readShown } from '../database';
import type { Shown, SqlRunner } from '../database';

type Reader = Pick<SqlRunner, 'query'>;

export type ShownJob = JobView<Shown<Asset>> & { job: Shown<Job> };

type BrokenHold = Opening & { job: Job };

/** The tables that a `ShownJob` is read from. */
export const jobTags = ['jobs', 'jobEvents', 'assets', 'commands'] as const;

/** Those that are planned or under way, oldest first. */
export function readOpenJobs(db: Reader): Promise<Shown<Job>[]> {
  return readShown(db, 'jobs', 'WHERE countsUntil = ? ORDER BY createdAt, id', [
    END_OF_TIME,
  ]);
}

async function withSteps(
  db: Reader,
  job: Shown<Job>,
  openJobs: readonly Job[],
): Promise<ShownJob> {
  const assetIds = job.steps.map(step => step.assetId);
  const listed = `(${assetIds.map(() => '?')})`;
  const sharing = openJobs.filter(
    ({ state, steps }) =>
      state === 'reopening' &&
      steps.some(step => assetIds.includes(step.assetId)),
  );
  const jobIds = [job, ...sharing].map(({ id }) => id);
  const [events, assets, refused] = await Promise.all([
    readShown(
      db,
      'jobEvents',
      `WHERE jobId IN (${jobIds.map(() => '?')})`,
      jobIds,
    ),
    readShown(db, 'assets', `WHERE id IN ${listed}`, assetIds),
    readShown(
      db,
      'commands',
      `WHERE assetId IN ${listed} AND rejectDetail IS NOT NULL`,
      assetIds,
    ),
  ]);
  const byId = new Map(assets.map(asset => [asset.id, asset]));
  return { ...viewJob(job, events, byId, refused, openJobs), job };
}

export async function readOpenViews(
  db: Reader,
  isWanted: (job: Job) => boolean = () => true,
): Promise<ShownJob[]> {
  const jobs = await readOpenJobs(db);
  return Promise.all(
    jobs.filter(isWanted).map(job => withSteps(db, job, jobs)),
  );
}

export async function readJob(
  db: Reader,
  id: string,
): Promise<ShownJob | null> {
  const [[job], openJobs] = await Promise.all([
    readShown(db, 'jobs', 'WHERE id = ?', [id]),
    readOpenJobs(db),
  ]);
  return job ? withSteps(db, job, openJobs) : null;
}

/** What others have opened or started while a job of this user's holds it. */
export async function readBrokenHolds(
  db: Reader,
  userId: string,
): Promise<BrokenHold[]> {
  const own = await readOpenViews(
    db,
    job => job.state === 'closing' && job.crew.includes(userId),
  );
  return own.flatMap(view =>
    openingsByOthers(view, userId).map(opening => ({
      ...opening,
      job: view.job,
    })),
  );
}

/** How others have ended the holds of this user's jobs, leaving out jobs that were over before `since`. */
export async function readReleases(
  db: Reader,
  userId: string,
  since: string,
): Promise<JobEvent[]> {
  const jobs = await readShown(
    db,
    'jobs',
    "WHERE countsUntil >= ? AND type = 'isolation' AND state <> 'closing'",
    [since],
  );
  const own = jobs.filter(job => job.crew.includes(userId));
  const views = await Promise.all(own.map(job => withSteps(db, job, [])));
  return views.flatMap(view => holdRelease(view, userId) ?? []);
}
