import { useRoute } from '@react-navigation/native';
import type { RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useTracedJobQuery } from '../../../services/jobs';
import type { TracedJob } from '../../../services/jobs';
import { Page, RecordFallback, Section } from '../../../shared/components';
import type { StackRoutes } from '../../../shared/routes';
import { useFormat } from '../../../shared/utils';
import { jobFacts, jobTitle, progressText } from '../../job-links';
import { IsolationPage } from '../components/IsolationPage';
import { JobRecord } from '../components/JobRecord';
import { JobSheets } from '../components/JobSheets';
import { NextStageButton } from '../components/NextStageButton';
import { PlannedPage } from '../components/PlannedPage';
import { StepRow } from '../components/StepRow';
import { useJob } from '../hooks/useJob';
import type { JobModel } from '../hooks/useJob';

function RunPage({ model }: { model: JobModel }): ReactElement {
  const { t } = useTranslation();
  const { view } = model;
  return (
    <Page
      title={progressText(t, view)}
      subtitle={jobTitle(t, view.job)}
      actions={<NextStageButton model={model} />}
    >
      <Section title={t('jobs.groups.steps')}>
        {view.steps.map((step, at) => (
          <StepRow
            key={step.asset.id}
            step={step}
            model={model}
            number={at + 1}
          />
        ))}
      </Section>
      <JobRecord model={model} />
    </Page>
  );
}

function EndedPage({ model }: { model: JobModel }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { view } = model;
  return (
    <Page title={jobTitle(t, view.job)} subtitle={jobFacts(t, format, view)}>
      <JobRecord model={model} />
    </Page>
  );
}

function JobPage({ view, section }: TracedJob): ReactElement {
  const model = useJob(view);
  const WithMap = view.job.startedAt ? IsolationPage : PlannedPage;
  const Plain = view.job.endedAt ? EndedPage : RunPage;
  return (
    <>
      {section ? (
        <WithMap model={model} section={section} />
      ) : (
        <Plain model={model} />
      )}
      <JobSheets model={model} />
    </>
  );
}

export function JobScreen(): ReactElement {
  const { t } = useTranslation();
  const { params } = useRoute<RouteProp<StackRoutes, 'Job'>>();
  const query = useTracedJobQuery(params.jobId);
  // A list that could not be brought up to date is not shown.
  return query.currentData && !query.isError ? (
    <JobPage key={params.jobId} {...query.currentData} />
  ) : (
    <Page title={t('jobs.one')}>
      <RecordFallback query={query} missing={t('jobs.missing')} />
    </Page>
  );
}
