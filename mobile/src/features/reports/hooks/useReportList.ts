import { useMemo } from 'react';
import { useAppDispatch, useAppSelector } from '../../../services/state';
import { selectConnection, syncNow } from '../../../services/sync';
import { useReportPagesInfiniteQuery } from '../queries';
import type { ListedReport, ReportTab } from '../reportRows';

interface ReportList {
  reports: ListedReport[];
  isLoading: boolean;
  isError: boolean;
  loadMore(): void;
  refresh(): void;
}

export function useReportList(tab: ReportTab): ReportList {
  const dispatch = useAppDispatch();
  const hasSynced = useAppSelector(state => selectConnection(state).hasSynced);
  const { currentData, isError, hasNextPage, fetchNextPage, refetch } =
    useReportPagesInfiniteQuery(tab);
  const reports = useMemo(() => {
    // A report that changes between the reading of two pages can be on both.
    const listed = currentData?.pages.flatMap(page => page.reports) ?? [];
    return [...new Map(listed.map(report => [report.id, report])).values()];
  }, [currentData]);

  return {
    reports,
    isLoading: !isError && !(currentData && hasSynced),
    isError,
    loadMore: () => hasNextPage && fetchNextPage(),
    refresh: () => {
      dispatch(syncNow());
      refetch();
    },
  };
}
