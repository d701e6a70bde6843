import { isShut } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import {
  useJobsOfAssetQuery,
  useJobsOfReportQuery,
} from '../../../services/jobs';
import { Badge } from '../../../shared/components';
import { JobRow } from './JobRow';

/** The jobs under way that list an asset. */
export function AssetJobs({ assetId }: { assetId: string }): ReactElement {
  const { t } = useTranslation();
  const { currentData: views = [] } = useJobsOfAssetQuery(assetId);
  return (
    <>
      {views.map(view => (
        <JobRow key={view.job.id} view={view}>
          {view.job.state === 'closing' &&
            view.steps.some(
              ({ asset, status }) => asset.id === assetId && isShut(status),
            ) && (
              <Badge
                icon="hand-left"
                tone="danger"
                label={t('jobs.hold.held')}
              />
            )}
        </JobRow>
      ))}
    </>
  );
}

/** The jobs that came from a report, or ran on its line while it was open. */
export function ReportJobs({ reportId }: { reportId: string }): ReactElement {
  const { currentData: jobs = [] } = useJobsOfReportQuery(reportId);
  return (
    <>
      {jobs.map(job => (
        <JobRow key={job.id} view={{ job }} />
      ))}
    </>
  );
}
