import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from '../../../i18n';
import { useOpenViewsQuery } from '../../../services/jobs';
import { answerOnly, useUser } from '../../../services/state';
import { PushButton } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { jobFacts, jobTitle } from '../../job-links';
import { floatingPill } from '../../map';
import type { MapAddOn, Pin } from '../../map';

export function useJobsOnMap(): MapAddOn {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const user = useUser();
  const { data: views } = useOpenViewsQuery(undefined, {
    selectFromResult: answerOnly,
  });
  const pins = useMemo(
    () =>
      views?.map((view): Pin => {
        const { id, lat, lng, zoneId, state } = view.job;
        return {
          id,
          kind: 'job',
          isPlanned: state === 'planned',
          lat,
          lng,
          title: jobTitle(t, view.job),
          meta: jobFacts(t, format, view),
          zoneIds: [zoneId, ...view.steps.map(step => step.asset.zoneId)],
          open: () => navigation.navigate('Job', { jobId: id }),
        };
      }),
    [views, t, format, navigation],
  );
  const own = (views ?? [])
    .map(view => view.job)
    .filter(job => job.startedAt && job.crew.includes(user.id));

  return {
    pins,
    nowAction: {
      label: t('jobs.all'),
      icon: 'list-outline',
      onPress: () => navigation.navigate('Jobs'),
    },
    lineActions: ({ line, at: { lat, lng } }) => [
      {
        label: t('isolation.start'),
        icon: 'valve',
        isMain: true,
        onPress: () =>
          navigation.navigate('Trace', { lineId: line.id, lat, lng }),
      },
    ],
    // The way back to the user's own work.
    footer: own.length > 0 && (
      <PushButton
        tone="warning"
        icon="valve"
        style={floatingPill}
        label={
          own.length === 1
            ? jobTitle(t, own[0])
            : t('jobs.underWay', { number: own.length })
        }
        onPress={() =>
          own.length === 1
            ? navigation.navigate('Job', { jobId: own[0].id })
            : navigation.navigate('Jobs')
        }
      />
    ),
  };
}
