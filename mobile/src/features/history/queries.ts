import { localApi } from '../../services/state';
import type { HistoryFilter } from './filter';
import { fetchServerPage, readDevicePage, withAssets } from './historyPages';
import type { EntryPage } from './historyPages';

interface HistoryRequest {
  source: 'server' | 'device';
  filter: HistoryFilter;
}

export const { useHistoryInfiniteQuery } = localApi.injectEndpoints({
  endpoints: build => ({
    history: build.infiniteQuery<EntryPage, HistoryRequest, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.next,
      },
      query:
        ({ queryArg: { source, filter }, pageParam }) =>
        async (db, { api, user }) =>
          withAssets(
            db,
            await (source === 'server'
              ? fetchServerPage(api, filter, pageParam)
              : readDevicePage(db, user, filter, pageParam)),
          ),
      providesTags: ['commands', 'assets'],
    }),
  }),
});
