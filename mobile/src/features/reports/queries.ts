import { readShown } from '../../services/database';
import { searchAssets } from '../../services/database/map';
import { localApi, localQuery } from '../../services/state';
import { readOpenReports, readReportPage } from './reportRows';
import type { ReportPage, ReportQuery } from './reportRows';
import { readSubject } from './subjects';

export const {
  useAssetChoicesQuery,
  useReportDetailQuery,
  useReportPagesInfiniteQuery,
} = localApi.injectEndpoints({
  endpoints: build => ({
    assetChoices: localQuery(
      build,
      ['assets'],
      (db, { text, withRetired }: { text: string; withRetired: boolean }) =>
        searchAssets(db, text, withRetired ? 'all' : 'inService'),
    ),
    reportPages: build.infiniteQuery<ReportPage, ReportQuery, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: page => page.next,
      },
      query:
        ({ queryArg, pageParam }) =>
        db =>
          readReportPage(db, queryArg, pageParam),
      providesTags: ['reports', 'assets', 'waterLines'],
    }),
    reportDetail: localQuery(
      build,
      ['reports', 'reportUpdates', 'assets', 'waterLines'],
      async (db, id: string) => {
        const [report] = await readShown(db, 'reports', 'WHERE id = ?', [id]);
        const subject = report && (await readSubject(db, report));
        if (!subject) {
          return null;
        }
        const [updates, openReports] = await Promise.all([
          readShown(
            db,
            'reportUpdates',
            'WHERE reportId = ? ORDER BY createdAt DESC, id DESC',
            [id],
          ),
          readOpenReports(db, subject.id, 2),
        ]);
        const isLastOpen = openReports.length === 1 && openReports[0].id === id;
        return { report, subject, updates, isLastOpen };
      },
    ),
  }),
});
