import { useIsFocused, useRoute } from '@react-navigation/native';
import type { RouteProp } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useNewAlerts } from '../../../services/alerts';
import { Page, RecordFallback } from '../../../shared/components';
import type { StackRoutes } from '../../../shared/routes';
import { ReportPage } from '../components/ReportPage';
import { useReportDetailQuery } from '../queries';

export function ReportDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { params } = useRoute<RouteProp<StackRoutes, 'ReportDetail'>>();
  const query = useReportDetailQuery(params.reportId);
  // Whoever has the report in view has read its news.
  const isFocused = useIsFocused();
  const { alerts, markSeen } = useNewAlerts();
  const read = useEffectEvent(() => isFocused && markSeen(params.reportId));
  useEffect(() => {
    read();
  }, [isFocused, alerts.length, params.reportId]);
  return query.currentData ? (
    <ReportPage
      key={params.reportId}
      records={query.currentData}
      resend={params.resend}
    />
  ) : (
    <Page title={t('reports.detail.title')}>
      <RecordFallback query={query} missing={t('reports.detail.missing')} />
    </Page>
  );
}
