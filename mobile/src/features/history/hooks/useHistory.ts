import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppDispatch, useAppSelector } from '../../../services/state';
import { selectOnline, syncNow } from '../../../services/sync';
import type { HistoryQuery } from '../filter';
import type { HistoryEntry } from '../historyPages';
import { useHistoryInfiniteQuery } from '../queries';

interface History {
  entries: HistoryEntry[];
  /** Why the list holds only what the device has, if it does. */
  fallback: 'offline' | 'serverFault' | null;
  isLoading: boolean;
  isError: boolean;
  hasMore: boolean;
  loadMore(): void;
  reload(): void;
}

export function useHistory(request: HistoryQuery): History {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectOnline);
  // A hidden tab stays mounted, and must not ask the server again at every command in the city.
  const isFocused = useIsFocused();

  const asksServer = isFocused && isOnline;
  const server = useHistoryInfiniteQuery(
    { source: 'server', ...request },
    { skip: !asksServer, refetchOnMountOrArgChange: true },
  );
  const fallback = isOnline
    ? server.isError
      ? 'serverFault'
      : null
    : 'offline';
  const device = useHistoryInfiniteQuery(
    { source: 'device', ...request },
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
    entries,
    fallback,
    isLoading: !pages && !shown.isError,
    isError: shown.isError,
    hasMore: shown.hasNextPage,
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
