import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../services/state';
import { selectOnline, syncNow } from '../../../services/sync';
import type { HistoryFilter } from '../filter';
import type { HistoryEntry } from '../historyPages';
import { useHistoryInfiniteQuery } from '../queries';

interface History {
  filter: HistoryFilter;
  isFiltered: boolean;
  entries: HistoryEntry[];
  /** Why the list holds only what the device has, if it does. */
  fallback: 'offline' | 'serverFault' | null;
  isLoading: boolean;
  isError: boolean;
  hasMore: boolean;
  setFilter(filter: HistoryFilter): void;
  loadMore(): void;
  reload(): void;
}

export function useHistory(): History {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectOnline);
  // A hidden tab stays mounted, and must not ask the server again at every command in the city.
  const isFocused = useIsFocused();
  const [filter, setFilter] = useState<HistoryFilter>({});

  const asksServer = isFocused && isOnline;
  const server = useHistoryInfiniteQuery(
    { source: 'server', filter },
    { skip: !asksServer, refetchOnMountOrArgChange: true },
  );
  const fallback = isOnline
    ? server.isError
      ? 'serverFault'
      : null
    : 'offline';
  const device = useHistoryInfiniteQuery(
    { source: 'device', filter },
    { skip: !isFocused || !fallback },
  );
  const shown = fallback ? device : server;
  // While skipped, a query has no current data, and the list would lose its place.
  const pages = (isFocused ? shown.currentData : shown.data)?.pages;
  const entries = useMemo(
    () => pages?.flatMap(page => page.entries) ?? [],
    [pages],
  );

  return {
    filter,
    isFiltered: Object.values(filter).some(Boolean),
    entries,
    fallback,
    isLoading: !pages && !shown.isError,
    isError: shown.isError,
    hasMore: shown.hasNextPage,
    setFilter,
    loadMore: () => {
      if (isFocused && shown.hasNextPage && !shown.isFetching) {
        shown.fetchNextPage();
      }
    },
    reload: () => {
      dispatch(syncNow());
      [server, device].forEach(
        query => query.isUninitialized || query.refetch(),
      );
    },
  };
}
