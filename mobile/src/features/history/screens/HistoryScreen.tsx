import { useNavigation } from '@react-navigation/native';
import { limits } from '@waterops/domain';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import {
  EmptyView,
  ListSkeleton,
  LoadFailure,
  Notice,
  Page,
  PushButton,
  RecordList,
} from '../../../shared/components';
import { useWideLayout } from '../../../shared/utils';
import { CsvButton, DeskTable } from '../../desk';
import { SummaryButton } from '../../summary';
import { FilterBar } from '../components/FilterBar';
import { HistoryRow } from '../components/HistoryRow';
import type { HistoryFilter, HistoryQuery } from '../filter';
import { fetchAllEntries } from '../historyPages';
import type { HistoryEntry } from '../historyPages';
import { useHistory } from '../hooks/useHistory';
import { useHistoryColumns } from '../hooks/useHistoryColumns';

const NEWEST_FIRST: HistoryQuery['sort'] = { by: 'time', order: 'desc' };

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useWideLayout();
  const columns = useHistoryColumns();
  const [filter, setFilter] = useState<HistoryFilter>({});
  const [sort, setSort] = useState(NEWEST_FIRST);
  const query = { filter, sort: isWide ? sort : NEWEST_FIRST };
  const { fallback, ...history } = useHistory(query);
  const isFiltered = Object.values(filter).some(Boolean);
  const emptiness = isFiltered ? 'noMatch' : 'empty';
  const open = useCallback(
    ({ assetId }: HistoryEntry) =>
      navigation.navigate('AssetDetail', { assetId }),
    [navigation],
  );

  const notice = fallback ? (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={t(`history.fallback.${fallback}`)}
      message={t('history.fallback.hint', {
        recent: limits.recentCommands,
      })}
    >
      {fallback === 'serverFault' && (
        <PushButton
          variant="outline"
          label={t('common.retry')}
          onPress={history.reload}
        />
      )}
    </Notice>
  ) : undefined;
  const rows = {
    data: history.entries,
    isLoading: history.isLoading,
    onRefresh: history.reload,
    onEndReached: history.loadMore,
    empty: history.isError ? (
      <LoadFailure onRetry={history.reload} />
    ) : (
      <EmptyView
        icon={isFiltered ? 'funnel-outline' : 'time-outline'}
        title={t(`history.${emptiness}.title`)}
        hint={t(`history.${emptiness}.hint`)}
      />
    ),
  };

  return (
    <Page
      title={t('history.title')}
      actions={
        <>
          {isFiltered && (
            <PushButton
              variant="plain"
              label={t('history.filter.clear')}
              onPress={() => setFilter({})}
            />
          )}
          <SummaryButton />
          {isWide && (
            <CsvButton
              name="commands"
              columns={columns}
              disabled={fallback !== null}
              readAll={({ database, api }, take) =>
                fetchAllEntries(database, api, query, take)
              }
            />
          )}
        </>
      }
      toolbar={<FilterBar filter={filter} onChange={setFilter} />}
      scroll={false}
      wide={isWide}
    >
      {isWide ? (
        <DeskTable
          {...rows}
          label={t('history.title')}
          rowTestID="history-row"
          columns={columns}
          notice={notice}
          sort={sort}
          onSort={setSort}
          onOpen={open}
        />
      ) : (
        <RecordList
          {...rows}
          renderItem={({ item }) => (
            <HistoryRow entry={item} onPress={() => open(item)} />
          )}
          ListHeaderComponent={notice}
          ListFooterComponent={
            history.hasMore ? <ListSkeleton rows={1} /> : undefined
          }
        />
      )}
    </Page>
  );
}
