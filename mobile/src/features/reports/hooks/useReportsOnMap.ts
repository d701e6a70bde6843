import { useNavigation } from '@react-navigation/native';
import { coversZone } from '@waterops/domain';
import { useMemo } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import { answerOnly, useUser } from '../../../services/state';
import { useToast } from '../../../shared/components';
import type { MapAddOn, Pin } from '../../map';
import { usePinnedReportsQuery } from '../placeQueries';

/** A pin for each open report on a line, and "Report here" on a line's sheet. */
export function useReportsOnMap(): MapAddOn {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const user = useUser();
  const { data: reports } = usePinnedReportsQuery(undefined, {
    selectFromResult: answerOnly,
  });
  const pins = useMemo(
    () =>
      reports?.map(({ id, title, lat, lng, zoneId, ...facts }): Pin => ({
        id,
        kind: 'report',
        title,
        lat,
        lng,
        meta: joinFacts(
          facts.code,
          t(`common.priority.${facts.priority}`),
          t(`common.reportStatus.${facts.status}`),
          facts.unsent && t(`common.unsent.${facts.unsent}`),
        ),
        zoneIds: zoneId ? [zoneId] : [],
        open: () => navigation.navigate('ReportDetail', { reportId: id }),
      })),
    [navigation, reports, t],
  );

  return {
    pins,
    lineActions: ({ line, at }) => [
      {
        label: t('reports.reportHere'),
        icon: 'clipboard-outline',
        onPress: () =>
          coversZone(user, line.zoneId)
            ? navigation.navigate('ReportForm', { lineId: line.id, ...at })
            : toast(t('common.block.zone'), 'warning'),
      },
    ],
  };
}
