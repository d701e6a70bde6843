import { useNavigation } from '@react-navigation/native';
import { limits } from '@waterops/domain';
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
import { FilterBar } from '../components/FilterBar';
import { HistoryRow } from '../components/HistoryRow';
import { useHistory } from '../hooks/useHistory';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const history = useHistory();
  const { fallback, isFiltered } = history;
  const emptiness = isFiltered ? 'noMatch' : 'empty';

  return (
    <Page
      title={t('history.title')}
      actions={
        isFiltered && (
          <PushButton
            variant="plain"
            label={t('history.filter.clear')}
            onPress={() => history.setFilter({})}
          />
        )
      }
      toolbar={
        <FilterBar filter={history.filter} onChange={history.setFilter} />
      }
      scroll={false}
    >
      <RecordList
        data={history.entries}
        isLoading={history.isLoading}
        onRefresh={history.reload}
        onEndReached={history.loadMore}
        renderItem={({ item }) => (
          <HistoryRow
            entry={item}
            onPress={() =>
              navigation.navigate('AssetDetail', { assetId: item.assetId })
            }
          />
        )}
        ListHeaderComponent={
          fallback ? (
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
          ) : undefined
        }
        ListFooterComponent={
          history.hasMore ? <ListSkeleton rows={1} /> : undefined
        }
        empty={
          history.isError ? (
            <LoadFailure onRetry={history.reload} />
          ) : (
            <EmptyView
              icon={isFiltered ? 'funnel-outline' : 'time-outline'}
              title={t(`history.${emptiness}.title`)}
              hint={t(`history.${emptiness}.hint`)}
            />
          )
        }
      />
    </Page>
  );
}
