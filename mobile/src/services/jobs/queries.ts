import {
  END_OF_TIME,
  isShut,
  jobsHolding,
  statusAfter,
} from '@waterops/domain';
import type { CommandAction, Job } from '@waterops/domain';
import { readShown } from '../database';
import { assetsById } from '../database/map';
import { localApi, localQuery } from '../state';
import { jobTags, readOpenJobs, readOpenViews } from './records';
import { readJobsOfReport, readReportsOfJob } from './reportLinks';

export const {
  useEndedJobsQuery,
  useJobsOfAssetQuery,
  useJobsOfReportQuery,
  useLazyListedAssetsQuery,
  useListedAssetsQuery,
  useOpenJobsQuery,
  useOpenViewsQuery,
  useReportsOfJobQuery,
  useSwitchListQuery,
  useSwitchListsQuery,
} = localApi.injectEndpoints({
  endpoints: build => ({
    openJobs: localQuery(build, ['jobs'], (db, _: void) => readOpenJobs(db)),
    openViews: localQuery(build, jobTags, (db, _: void) => readOpenViews(db)),
    jobsOfAsset: localQuery(build, jobTags, (db, assetId: string) =>
      readOpenViews(db, job => job.steps.some(one => one.assetId === assetId)),
    ),
    jobsOfReport: localQuery(build, ['jobs', 'reports'], readJobsOfReport),
    reportsOfJob: localQuery(build, ['jobs', 'reports'], readReportsOfJob),
    endedJobs: localQuery(build, ['jobs'], (db, count: number) =>
      readShown(
        db,
        'jobs',
        'WHERE countsUntil < ? ORDER BY countsUntil DESC LIMIT ?',
        [END_OF_TIME, count],
      ),
    ),
    switchLists: localQuery(build, ['switchLists'], (db, _: void) =>
      readShown(db, 'switchLists', 'WHERE NOT retired ORDER BY name'),
    ),
    switchList: localQuery(build, ['switchLists'], async (db, id: string) => {
      const clause = 'WHERE id = ? AND NOT retired';
      return (await readShown(db, 'switchLists', clause, [id])).pop() ?? null;
    }),
    listedAssets: localQuery(build, ['assets'], (db, ids: string[]) =>
      assetsById(db, ids),
    ),
  }),
});

/** The jobs that this action would go against. Undefined until that is known. */
export function useHolds(
  assetId: string,
  action: CommandAction | undefined,
): Job[] | undefined {
  const { data, isError } = useOpenJobsQuery();
  if (!action || isShut(statusAfter[action])) {
    return [];
  }
  return data && !isError ? jobsHolding(data, assetId) : undefined;
}
