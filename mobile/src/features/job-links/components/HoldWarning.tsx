import type { Job } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { AppText, Notice } from '../../../shared/components';
import { usePersonName } from '../usePersonName';
import { jobTitle } from '../wording';

const MOST_NAMES = 4;

export function HoldWarning({ jobs }: { jobs: readonly Job[] }): ReactElement {
  const { t } = useTranslation();
  const nameOf = usePersonName();
  return (
    <>
      {jobs.map(job => (
        <Notice
          key={job.id}
          testID="hold-warning"
          tone="danger"
          icon="hand-left"
          title={t('jobs.hold.title', { job: jobTitle(t, job) })}
          message={t('jobs.hold.message')}
        >
          {job.crew.slice(0, MOST_NAMES).map(userId => (
            <AppText key={userId} variant="strong" tone="danger">
              {nameOf(userId)}
            </AppText>
          ))}
        </Notice>
      ))}
    </>
  );
}
