import { useNavigation } from '@react-navigation/native';
import { joinFacts, useTranslation } from '../../../i18n';
import { isAboutJob, useNewAlerts } from '../../../services/alerts';
import type { AlertKind, ListedAlert } from '../../../services/alerts';
import type { IconName } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import type { Tone } from '../../../theme';
import { useNames } from '../../reports';

interface AlertView {
  icon: IconName;
  tone: Tone;
  title: string;
  meta: string;
  onPress(): void;
}

const looks: Record<AlertKind, Pick<AlertView, 'icon' | 'tone'>> = {
  assigned: { icon: 'person-outline', tone: 'brand' },
  news: { icon: 'chatbox-outline', tone: 'brand' },
  urgent: { icon: 'warning', tone: 'danger' },
  hold: { icon: 'lock-open', tone: 'danger' },
  released: { icon: 'lock-open', tone: 'warning' },
};

/** How an alert reads, and where it leads. */
export function useAlertView(): (alert: ListedAlert) => AlertView {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const names = useNames();
  const { markSeen } = useNewAlerts();
  return alert => {
    const { kind, aboutId, label, actorId, at, statusChange, reopened } = alert;
    const wording = alert.assetType === 'well' ? 'heldWell' : kind;
    const change =
      kind === 'news' &&
      statusChange &&
      t(`common.reportStatus.${statusChange}`);
    return {
      ...looks[kind],
      title: t(`alerts.kind.${wording}`, { label }),
      meta: joinFacts(
        reopened ? t('reports.detail.reopened') : change,
        names.person(actorId),
        format.age(at),
      ),
      onPress: () => {
        markSeen(aboutId);
        if (isAboutJob(alert)) {
          navigation.navigate('Job', { jobId: aboutId });
        } else {
          navigation.navigate('ReportDetail', { reportId: aboutId });
        }
      },
    };
  };
}
