import { useRoute } from '@react-navigation/native';
import type { RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { Page, RecordFallback } from '../../../shared/components';
import type { StackRoutes } from '../../../shared/routes';
import { ReportPage } from '../components/ReportPage';
import { useReportDetailQuery } from '../queries';

export function ReportDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { params } = useRoute<RouteProp<StackRoutes, 'ReportDetail'>>();
  const query = useReportDetailQuery(params.reportId);
  return query.currentData ? (
    <ReportPage key={params.reportId} records={query.currentData} />
  ) : (
    <Page title={t('reports.detail.title')}>
      <RecordFallback query={query} missing={t('reports.detail.missing')} />
    </Page>
  );
}
