import { localApi } from '../../services/state';
import type { HistoryQuery } from './filter';
import { fetchServerPage, readDevicePage, withAssets } from './historyPages';
import type { EntryPage } from './historyPages';

interface HistoryRequest extends HistoryQuery {
  source: 'server' | 'device';
}

export const { useHistoryInfiniteQuery } = localApi.injectEndpoints({
  endpoints: build => ({
    history: build.infiniteQuery<EntryPage, HistoryRequest, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.next,
      },
      query:
        ({ queryArg: { source, ...query }, pageParam }) =>
        async (db, { api, user }) =>
          withAssets(
            db,
            await (source === 'server'
              ? fetchServerPage(api, query, pageParam)
              : readDevicePage(db, user, query, pageParam)),
          ),
      providesTags: ['commands', 'assets'],
    }),
  }),
});
