import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../i18n';
import { useUser } from '../../../services/state';
import {
  Chip,
  ChipStrip,
  EmptyView,
  LoadFailure,
  Page,
  PushButton,
  RecordList,
  SearchField,
  WrapRow,
} from '../../../shared/components';
import { useWideLayout } from '../../../shared/utils';
import { CsvButton, DeskTable } from '../../desk';
import { SummaryButton } from '../../summary';
import { ReportFilters } from '../components/ReportFilters';
import { ReportRow } from '../components/ReportRow';
import { useReportColumns } from '../hooks/useReportColumns';
import { useReportList } from '../hooks/useReportList';
import { readAllReports, reportTabs } from '../reportRows';
import type {
  ListedReport,
  ReportFilter,
  ReportQuery,
  ReportTab,
} from '../reportRows';

export function ReportListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useWideLayout();
  const [tab, setTab] = useState<ReportTab>('open');
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<ReportFilter>({});
  const [sort, setSort] = useState<ReportQuery['sort']>();
  const query: ReportQuery = {
    tab,
    userId: useUser().id,
    search,
    ...(isWide && { filter, sort }),
  };
  const list = useReportList(query);
  const columns = useReportColumns(tab);
  const open = useCallback(
    ({ id }: ListedReport) =>
      navigation.navigate('ReportDetail', { reportId: id }),
    [navigation],
  );

  const isNarrowed = search || Object.values(query.filter ?? {}).some(Boolean);
  const rows = {
    data: list.reports,
    isLoading: list.isLoading,
    onEndReached: list.loadMore,
    onRefresh: list.refresh,
    empty: list.isError ? (
      <LoadFailure onRetry={list.refresh} />
    ) : (
      <EmptyView
        icon={isNarrowed ? 'search-outline' : 'clipboard-outline'}
        title={t(
          isNarrowed ? 'desk.noReportsMatch.title' : 'reports.empty.title',
        )}
        hint={t(
          isNarrowed ? 'desk.noReportsMatch.hint' : `reports.empty.${tab}`,
        )}
      />
    ),
  };
  const tabs = (
    <ChipStrip bleed role="tablist" label={t('reports.title')}>
      {reportTabs.map(name => (
        <Chip
          key={name}
          role="tab"
          label={t(`reports.tabs.${name}`)}
          selected={name === tab}
          onPress={() => {
            setTab(name);
            // Each tab has its own statuses and its own order.
            setFilter({ ...filter, status: undefined });
            setSort(undefined);
          }}
        />
      ))}
    </ChipStrip>
  );

  return (
    <Page
      title={t('reports.title')}
      scroll={false}
      wide={isWide}
      actions={
        <>
          <SummaryButton />
          {isWide && (
            <CsvButton
              name="reports"
              columns={columns}
              disabled={!list.isComplete}
              readAll={({ database }, take) =>
                readAllReports(database, query, take)
              }
            />
          )}
          <PushButton
            icon="add"
            label={t('reports.newReport')}
            onPress={() => navigation.navigate('ReportForm')}
          />
        </>
      }
      toolbar={
        <>
          <SearchField
            label={t('desk.searchReports')}
            value={search}
            onChangeText={setSearch}
          />
          {isWide ? (
            <WrapRow style={styles.choices}>
              {tabs}
              <ReportFilters tab={tab} filter={filter} onChange={setFilter} />
            </WrapRow>
          ) : (
            tabs
          )}
        </>
      }
    >
      {isWide ? (
        <DeskTable
          key={tab}
          {...rows}
          label={t('reports.title')}
          rowTestID="report-row"
          columns={columns}
          sort={sort}
          onSort={setSort}
          onOpen={open}
        />
      ) : (
        <RecordList
          testID="report-list"
          key={tab}
          {...rows}
          renderItem={({ item }) => (
            <ReportRow report={item} subjectCode={item.subjectCode} />
          )}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  choices: { justifyContent: 'space-between' },
});
