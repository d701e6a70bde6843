import { brokenHolds } from '@waterops/domain';
import type { ReactElement } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import type { Section } from '../../../services/jobs';
import { useUser } from '../../../services/state';
import { Notice, PushButton } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { useNames } from '../../reports';
import type { JobModel } from '../hooks/useJob';

interface JobNoticesProps {
  model: JobModel;
  section: Section;
}

/** What has happened to an isolation behind its crew's back. */
export function JobNotices({
  model,
  section: { trace, marks },
}: JobNoticesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const user = useUser();
  const { job, steps, events } = model.view;
  const unlisted =
    trace.outcome === 'traced' && job.state === 'closing'
      ? [...trace.valves, ...trace.wells].filter(({ id }) =>
          marks.some(({ assetId }) => assetId === id),
        )
      : [];
  const wasEnded = events.some(
    ({ what }) => what === 'finished' || what === 'cancelled',
  );
  const mayJoin =
    job.state === 'closing' && !job.crew.includes(user.id) && !model.refusal();
  return (
    <>
      {brokenHolds(model.view, user.id).map(({ id, asset, by, at, note }) => (
        <Notice
          key={id}
          tone="danger"
          title={t(`jobs.hold.broken.${asset.type}`, { code: asset.code })}
          message={joinFacts(names.person(by), format.dateTime(at), note)}
        />
      ))}
      {unlisted.length > 0 && (
        <Notice
          tone="danger"
          title={t('jobs.outdated')}
          message={joinFacts(...unlisted.map(({ code }) => code))}
        >
          <PushButton
            label={t('jobs.update.grow.action')}
            onPress={() => model.ask({ what: 'grow', marks })}
          />
        </Notice>
      )}
      {steps.length < job.steps.length && (
        <Notice tone="danger" message={t('jobs.step.notSynced')} />
      )}
      {wasEnded && steps.some(step => step.isOwed) && (
        <Notice tone="warning" message={t('jobs.revived')} />
      )}
      {mayJoin && (
        <Notice message={t('jobs.notOnCrew.message')}>
          <PushButton
            variant="tinted"
            label={t('jobs.notOnCrew.action')}
            onPress={() => model.ask({ what: 'joined' })}
          />
        </Notice>
      )}
    </>
  );
}
