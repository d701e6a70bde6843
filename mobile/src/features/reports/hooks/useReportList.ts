import { useNavigationState } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../services/state';
import { selectConnection, syncNow } from '../../../services/sync';
import { useReportPagesInfiniteQuery } from '../queries';
import type { ListedReport, ReportQuery } from '../reportRows';

interface ReportList {
  reports: ListedReport[];
  isLoading: boolean;
  isError: boolean;
  /** False while a first sync is still bringing older reports. */
  isComplete: boolean;
  loadMore(): void;
  refresh(): void;
}

export function useReportList(query: ReportQuery): ReportList {
  const dispatch = useAppDispatch();
  const hasSynced = useAppSelector(state => selectConnection(state).hasSynced);
  const isRefilling = useAppSelector(
    state => selectConnection(state).refillProgress !== null,
  );
  // A hidden tab stays mounted, and must not sort again at every change in the city.
  // Beneath an opened report it does keep up, or going back would lose the place.
  const isChosenTab = useNavigationState(
    ({ routes, index }) => routes[index].name === 'Reports',
  );
  const [search, setSearch] = useState(query.search);
  const { data, currentData, isError, isFetching, ...paging } =
    useReportPagesInfiniteQuery({ ...query, search }, { skip: !isChosenTab });
  // One search runs at a time, and the next takes all that was typed meanwhile.
  if (!isFetching && search !== query.search) {
    setSearch(query.search);
  }
  const pages = (isChosenTab ? currentData : data)?.pages;
  const reports = useMemo(() => {
    // A report that changes between the reading of two pages can be on both.
    const listed = pages?.flatMap(page => page.reports) ?? [];
    return [...new Map(listed.map(report => [report.id, report])).values()];
  }, [pages]);

  return {
    reports,
    isLoading: !isError && !(pages && hasSynced),
    isError,
    isComplete: hasSynced && !isRefilling,
    loadMore: () => isChosenTab && paging.hasNextPage && paging.fetchNextPage(),
    refresh: () => {
      dispatch(syncNow());
      paging.refetch();
    },
  };
}
