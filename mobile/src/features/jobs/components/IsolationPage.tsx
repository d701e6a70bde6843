import { metresBetween } from '@waterops/domain';
import type { Job, StepView } from '@waterops/domain';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import type { Section as TracedSection } from '../../../services/jobs';
import { Section } from '../../../shared/components';
import {
  SectionPage,
  TraceFindings,
  TraceNotices,
  useDry,
} from '../../isolation';
import { jobTitle, progressText } from '../../job-links';
import type { JobModel } from '../hooks/useJob';
import { JobNotices } from './JobNotices';
import { JobRecord } from './JobRecord';
import { NextStageButton } from './NextStageButton';
import { ShareSummary } from './ShareSummary';
import { StepRow } from './StepRow';

interface IsolationPageProps {
  model: JobModel;
  section: TracedSection;
}

const groups = ['listed', 'stuck', 'spare', 'owed', 'untouched'] as const;

function groupOf(job: Job, step: StepView): (typeof groups)[number] {
  if (job.state === 'closing') {
    return step.need;
  }
  return step.wasOwed || step.state === 'ask' ? 'owed' : 'untouched';
}

export function IsolationPage({
  model,
  section,
}: IsolationPageProps): ReactElement {
  const { t } = useTranslation();
  const { view } = model;
  const { job, steps } = view;
  const dry = useDry(
    section,
    steps.flatMap(step =>
      step.wasOwed || step.state === 'ask' ? step.asset.id : [],
    ),
  );
  const nearestFirst = [...steps].sort(
    (a, b) => metresBetween(job, a.asset) - metresBetween(job, b.asset),
  );
  const toVisit = useMemo(
    () =>
      steps.flatMap(step =>
        step.need === 'listed' || step.isOwed ? step.asset : [],
      ),
    [steps],
  );
  return (
    <SectionPage
      title={progressText(t, view)}
      subtitle={jobTitle(t, job)}
      action={<NextStageButton model={model} />}
      section={section}
      dry={dry}
      toVisit={toVisit}
    >
      <JobNotices model={model} section={section} />
      <TraceNotices trace={section.trace} />
      {groups.map(group => {
        const own = nearestFirst.filter(step => groupOf(job, step) === group);
        return (
          own.length > 0 && (
            <Section key={group} title={t(`jobs.groups.${group}`)}>
              {own.map(step => (
                <StepRow key={step.asset.id} step={step} model={model} />
              ))}
            </Section>
          )
        );
      })}
      <TraceFindings trace={section.trace} dry={dry}>
        <ShareSummary view={view} section={section} dry={dry} />
      </TraceFindings>
      <JobRecord model={model} />
    </SectionPage>
  );
}
