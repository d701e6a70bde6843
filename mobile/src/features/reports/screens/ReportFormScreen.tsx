import { useRoute } from '@react-navigation/native';
import type { RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useRejectedItem } from '../../../services/sync';
import { ListSkeleton, Page } from '../../../shared/components';
import type { StackRoutes } from '../../../shared/routes';
import { ReportFormPage } from '../components/ReportFormPage';
import type { Preset } from '../hooks/useReportForm';

export function ReportFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { params = {} } = useRoute<RouteProp<StackRoutes, 'ReportForm'>>();
  const rejected = useRejectedItem('report', params.resend);
  // Fixed once known: saving discards the rejected report while the form is still in view.
  const [preset, setPreset] = useState<Preset>();
  if (!preset && rejected !== undefined) {
    setPreset(rejected?.payload ?? params);
  }
  return preset ? (
    <ReportFormPage preset={preset} replaces={params.resend} />
  ) : (
    <Page title={t('reports.newReport')}>
      <ListSkeleton />
    </Page>
  );
}
