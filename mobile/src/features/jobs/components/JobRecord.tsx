import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import { useReportsOfJobQuery } from '../../../services/jobs';
import {
  AppText,
  FactRow,
  ListRow,
  Panel,
  PushButton,
  Section,
} from '../../../shared/components';
import { useFormat, useNow } from '../../../shared/utils';
import { useNames } from '../../reports';
import type { JobModel } from '../hooks/useJob';

/** The end of every job's page: how long the water was off, who did what, and the rarer actions. */
export function JobRecord({ model }: { model: JobModel }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const names = useNames();
  const { job, steps, events } = model.view;
  const { waterOffAt, waterBackAt, endedAt } = job;
  const { currentData: reports = [] } = useReportsOfJobQuery(job.id);
  const codes = new Map(steps.map(({ asset }) => [asset.id, asset.code]));
  const told = events.filter(
    ({ what, createdAt }) => what !== 'listed' || createdAt !== job.startedAt,
  );
  const off = waterOffAt
    ? Math.max(
        0,
        differenceInMinutes(waterBackAt ?? endedAt ?? now(), waterOffAt),
      )
    : 0;
  return (
    <>
      {waterOffAt && (
        <Panel testID="job-outage">
          <FactRow
            icon="time-outline"
            label={t('jobs.waterOff')}
            value={joinFacts(
              format.dateTime(waterOffAt),
              t('jobs.duration', {
                hours: Math.floor(off / 60),
                minutes: off % 60,
              }),
            )}
          />
          {waterBackAt && (
            <FactRow
              icon="water-outline"
              label={t('jobs.waterBack')}
              value={format.dateTime(waterBackAt)}
            />
          )}
        </Panel>
      )}
      {reports.map(({ id: reportId, title }) => (
        <ListRow
          key={reportId}
          icon="clipboard-outline"
          title={t('jobs.report')}
          meta={title}
          onPress={() => navigation.navigate('ReportDetail', { reportId })}
        />
      ))}
      <Section title={t('jobs.groups.history')}>
        <Panel flush>
          {told.map(event => (
            <ListRow
              key={event.id}
              bare
              testID="job-event"
              title={t(`jobs.event.${event.what}`, {
                code: codes.get(event.assetId ?? '') ?? '',
              })}
              meta={joinFacts(
                names.person(event.createdBy),
                format.dateTime(event.createdAt),
                event.refusal && t(`common.block.${event.refusal}`),
              )}
            >
              {event.note && <AppText>{event.note}</AppText>}
            </ListRow>
          ))}
        </Panel>
      </Section>
      {!job.endedAt && (
        <PushButton
          variant="tinted"
          label={t('jobs.update.joined.action')}
          onPress={() => model.ask({ what: 'joined' })}
        />
      )}
      {job.state === 'reopening' && (
        <PushButton
          variant="outline"
          label={t('jobs.update.closing.action')}
          onPress={() => model.move('closing')}
        />
      )}
      {!job.endedAt && model.refusal('cancelled') !== 'role' && (
        <PushButton
          variant="plain"
          tone="danger"
          label={t('jobs.update.cancelled.action')}
          onPress={() => model.move('cancelled')}
        />
      )}
    </>
  );
}
