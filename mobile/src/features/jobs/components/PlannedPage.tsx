import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import type { Section } from '../../../services/jobs';
import { PushButton } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { TraceFindings, TracePage, useDry } from '../../isolation';
import { jobFacts, jobTitle } from '../../job-links';
import type { JobModel } from '../hooks/useJob';
import { JobRecord } from './JobRecord';
import { ShareSummary } from './ShareSummary';

interface PlannedPageProps {
  model: JobModel;
  section: Section;
}

export function PlannedPage({
  model,
  section,
}: PlannedPageProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dry = useDry(section);
  const { view } = model;
  const { trace, marks } = section;
  return (
    <TracePage
      title={jobTitle(t, view.job)}
      subtitle={jobFacts(t, format, view)}
      section={section}
      dry={dry}
      lead={<ShareSummary view={view} section={section} dry={dry} />}
      footer={
        trace.outcome === 'traced' && (
          <PushButton
            label={t('jobs.update.start.action')}
            onPress={() =>
              model.ask({ what: 'start', stage: 'closing', marks })
            }
          />
        )
      }
    >
      <TraceFindings trace={trace} dry={dry} />
      <JobRecord model={model} />
    </TracePage>
  );
}
