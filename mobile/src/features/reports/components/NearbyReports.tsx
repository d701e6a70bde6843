import { limits } from '@waterops/domain';
import type { Point } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { Field } from '../../../shared/components';
import { useNearbyReportsQuery } from '../placeQueries';
import { ReportRow } from './ReportRow';

interface NearbyReportsProps {
  place: Point;
}

export function NearbyReports({
  place: { lat, lng },
}: NearbyReportsProps): ReactElement | null {
  const { t } = useTranslation();
  const { currentData: reports = [] } = useNearbyReportsQuery({ lat, lng });
  return reports.length === 0 ? null : (
    <Field
      label={t('reports.form.nearby', limits)}
      hint={t('reports.form.nearbyHint')}
    >
      {reports.map(report => (
        <ReportRow
          key={report.id}
          report={report}
          subjectCode={report.subjectCode}
        />
      ))}
    </Field>
  );
}
