import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import {
  Chip,
  ChipStrip,
  EmptyView,
  LoadFailure,
  Page,
  PushButton,
  RecordList,
} from '../../../shared/components';
import { ReportRow } from '../components/ReportRow';
import { useReportList } from '../hooks/useReportList';
import { reportTabs } from '../reportRows';
import type { ReportTab } from '../reportRows';

export function ReportListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState<ReportTab>('open');
  const list = useReportList(tab);
  return (
    <Page
      title={t('reports.title')}
      scroll={false}
      actions={
        <PushButton
          icon="add"
          label={t('reports.newReport')}
          onPress={() => navigation.navigate('ReportForm')}
        />
      }
      toolbar={
        <ChipStrip bleed role="tablist" label={t('reports.title')}>
          {reportTabs.map(name => (
            <Chip
              key={name}
              role="tab"
              label={t(`reports.tabs.${name}`)}
              selected={name === tab}
              onPress={() => setTab(name)}
            />
          ))}
        </ChipStrip>
      }
    >
      <RecordList
        key={tab}
        testID="report-list"
        data={list.reports}
        renderItem={({ item }) => (
          <ReportRow report={item} subjectCode={item.subjectCode} />
        )}
        isLoading={list.isLoading}
        onEndReached={list.loadMore}
        onRefresh={list.refresh}
        empty={
          list.isError ? (
            <LoadFailure onRetry={list.refresh} />
          ) : (
            <EmptyView
              icon="clipboard-outline"
              title={t('reports.empty.title')}
              hint={t(`reports.empty.${tab}`)}
            />
          )
        }
      />
    </Page>
  );
}
