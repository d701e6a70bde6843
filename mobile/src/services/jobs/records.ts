import { brokenHolds, END_OF_TIME, viewJob } from '@waterops/domain';
import type { Asset, Job, JobView, Opening } from '@waterops/domain';
import { readShown } from '../database';
import type { Shown, SqlRunner } from '../database';

type Reader = Pick<SqlRunner, 'query'>;

export type ShownJob = JobView<Shown<Asset>> & { job: Shown<Job> };

export type BrokenHold = Opening & { job: Job };

/** The tables that a `ShownJob` is read from. */
export const jobTags = ['jobs', 'jobEvents', 'assets'] as const;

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
  const [events, assets] = await Promise.all([
    readShown(db, 'jobEvents', 'WHERE jobId = ?', [job.id]),
    readShown(
      db,
      'assets',
      `WHERE id IN (${assetIds.map(() => '?')})`,
      assetIds,
    ),
  ]);
  const byId = new Map(assets.map(asset => [asset.id, asset]));
  return { ...viewJob(job, events, byId, openJobs), job };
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
    brokenHolds(view)
      .filter(({ by }) => by !== userId)
      .map(opening => ({ ...opening, job: view.job })),
  );
}
