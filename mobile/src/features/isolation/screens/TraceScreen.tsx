import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { RouteProp } from '@react-navigation/native';
import { can } from '@waterops/domain';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useTracedSpotQuery } from '../../../services/jobs';
import type { TracedSpot } from '../../../services/jobs';
import { useUser } from '../../../services/state';
import { useSubmit } from '../../../services/sync';
import {
  ButtonRow,
  ListSkeleton,
  LoadFailure,
  Notice,
  Page,
  PushButton,
} from '../../../shared/components';
import type { StackRoutes } from '../../../shared/routes';
import { JobRow } from '../../job-links';
import { PlanSheet } from '../components/PlanSheet';
import { TraceFindings } from '../components/TraceFindings';
import { TracePage } from '../components/TracePage';
import { useDry } from '../hooks/useDry';
import type { Plan } from '../planForm';

interface SpotPageProps {
  place: StackRoutes['Trace'];
  spot: TracedSpot;
}

function SpotPage({ place, spot }: SpotPageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const dry = useDry(spot);
  const { submit, isSaving, problem } = useSubmit();
  const [isPlanning, setPlanning] = useState(false);
  const [jobId, setJobId] = useState<string>();
  const { trace, marks, existing } = spot;
  const underWay = existing.find(({ job }) => job.startedAt)?.job;
  const failure = problem && t(`common.block.${problem}`);

  // Only once the plan's sheet has closed, or it would ask about its note.
  useEffect(() => {
    if (jobId) {
      navigation.dispatch(StackActions.replace('Job', { jobId }));
    }
  }, [navigation, jobId]);
  const create = async (plan?: Plan): Promise<void> => {
    const submission = await submit({
      kind: 'job',
      payload: {
        type: 'isolation',
        ...place,
        ...plan,
        marks: plan ? [] : marks,
      },
    });
    if (submission?.ok) {
      setPlanning(false);
      setJobId(submission.id);
    }
  };

  const start = trace.outcome === 'traced' && (
    <>
      {failure && <Notice tone="danger" message={failure} />}
      <ButtonRow>
        {can(user, 'planJobs') && (
          <PushButton
            grow
            variant="outline"
            label={t('jobs.plan.action')}
            onPress={() => setPlanning(true)}
          />
        )}
        <PushButton
          grow
          label={t('isolation.begin')}
          busy={isSaving || jobId !== undefined}
          onPress={() => create()}
        />
      </ButtonRow>
    </>
  );
  return (
    <TracePage
      section={spot}
      dry={dry}
      title={
        trace.outcome === 'traced'
          ? t('jobs.queue.isolation', { title: trace.lineCode })
          : t('isolation.title')
      }
      subtitle={
        marks.length > 0
          ? t('isolation.toClose', { number: marks.length })
          : undefined
      }
      footer={
        underWay ? (
          <PushButton
            label={t('isolation.goToExisting')}
            onPress={() => setJobId(underWay.id)}
          />
        ) : (
          start
        )
      }
      lead={
        <>
          {underWay && (
            <Notice tone="warning" message={t('isolation.existing')} />
          )}
          {existing.map(view => (
            <JobRow key={view.job.id} view={view} />
          ))}
        </>
      }
    >
      <TraceFindings trace={trace} dry={dry} />
      <PlanSheet
        visible={isPlanning}
        isSaving={isSaving}
        failure={failure}
        onConfirm={create}
        onClose={() => setPlanning(false)}
      />
    </TracePage>
  );
}

/** A look at what a burst would take to isolate. It stores nothing until the user starts or plans the job. */
export function TraceScreen(): ReactElement {
  const { t } = useTranslation();
  const { params } = useRoute<RouteProp<StackRoutes, 'Trace'>>();
  const { lineId, lat, lng } = params;
  const { currentData, isError, refetch } = useTracedSpotQuery({
    lineId,
    at: { lat, lng },
  });
  // A list that could not be brought up to date is not shown.
  return currentData && !isError ? (
    <SpotPage place={params} spot={currentData} />
  ) : (
    <Page title={t('isolation.title')}>
      {isError ? <LoadFailure onRetry={refetch} /> : <ListSkeleton />}
    </Page>
  );
}
