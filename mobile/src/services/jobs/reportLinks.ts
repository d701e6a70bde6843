import { END_OF_TIME } from '@waterops/domain';
import type { Job, Report } from '@waterops/domain';
import { readShown } from '../database';
import type { LocalDatabase, Shown } from '../database';

/** A job that was not started from a report still belongs with those that were open on its line while it ran. */
function areLinked(job: Job, report: Report): boolean {
  const { id, lineId, createdAt, resolvedAt } = report;
  return (
    job.reportId === id ||
    (lineId === job.lineId &&
      job.startedAt !== null &&
      job.startedAt <= (resolvedAt ?? END_OF_TIME) &&
      createdAt <= job.countsUntil)
  );
}

export async function readJobsOfReport(
  db: LocalDatabase,
  id: string,
): Promise<Shown<Job>[]> {
  const [report] = await readShown(db, 'reports', 'WHERE id = ?', [id]);
  const jobs = await readShown(
    db,
    'jobs',
    'WHERE reportId = ? OR lineId = ? ORDER BY createdAt',
    [id, report?.lineId ?? ''],
  );
  return jobs.filter(job => report && areLinked(job, report));
}

export async function readReportsOfJob(
  db: LocalDatabase,
  id: string,
): Promise<Shown<Report>[]> {
  const [job] = await readShown(db, 'jobs', 'WHERE id = ?', [id]);
  if (!job?.lineId) {
    return [];
  }
  const reports = await readShown(
    db,
    'reports',
    'WHERE id = ? OR lineId = ? ORDER BY +createdAt',
    [job.reportId ?? '', job.lineId],
  );
  return reports.filter(report => areLinked(job, report));
}
